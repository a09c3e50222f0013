import {
  boolean,
  date,
  index,
  integer,
  json,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import type { InsightDetails } from "../../modules/insights/insights.schemas.ts";
import { createdAt, id, MONEY } from "./columns.ts";
import { users } from "./users.ts";

export const insightKindEnum = pgEnum("insight_kind", [
  "overlap",
  "difference",
  "saving",
  "renewal_change",
]);
export const insightStateEnum = pgEnum("insight_state", ["open", "dismissed", "acted"]);

export const insights = pgTable(
  "insights",
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Identifies the finding across runs of the analysis. */
    key: text().notNull(),
    /** False when the newest run did not find it. The row stays so that its state survives. */
    isCurrent: boolean().notNull(),
    sortIndex: integer().notNull(),
    kind: insightKindEnum().notNull(),
    policyIds: uuid().array().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    estSavingYearly: numeric(MONEY),
    currency: text(),
    details: json().$type<InsightDetails>().notNull(),
    state: insightStateEnum().notNull().default("open"),
    createdAt,
  },
  (table) => [
    unique("insights_user_key_unique").on(table.userId, table.key),
    index().using("gin", table.policyIds),
  ],
);
export type InsightRow = typeof insights.$inferSelect;

/** The users whose insights are out of date from `dueOn` (UTC). */
export const pendingAnalyses = pgTable("pending_analyses", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  dueOn: date().notNull().defaultNow(),
});

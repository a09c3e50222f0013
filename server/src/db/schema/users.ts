import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, id, WITH_TIME_ZONE } from "./columns.ts";

export const planEnum = pgEnum("plan", ["free", "trial", "premium"]);

export const users = pgTable(
  "users",
  {
    id,
    email: text().notNull().unique(),
    /** The last verified plan. It applies only until `planRenewsAt`. */
    plan: planEnum().notNull().default("free"),
    planRenewsAt: timestamp(WITH_TIME_ZONE),
    trialUsed: boolean().notNull().default(false),
    subscriptionId: text().unique("users_subscription_id_unique"),
    receipt: text(),
    createdAt,
  },
  (table) => [index().on(table.planRenewsAt)],
);
export type UserRow = typeof users.$inferSelect;

export const usageCounters = pgTable(
  "usage_counters",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** `YYYY-MM` in UTC. */
    month: text().notNull(),
    questionsUsed: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

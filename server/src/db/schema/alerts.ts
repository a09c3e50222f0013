import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, id, WITH_TIME_ZONE } from "./columns.ts";
import { insights } from "./insights.ts";
import { policies, policyChains } from "./policies.ts";
import { users } from "./users.ts";

export const alertKindEnum = pgEnum("alert_kind", [
  "policy_ready",
  "policy_failed",
  "policy_ending",
  "reminder",
  "overlap",
  "renewal_change",
]);

export const alerts = pgTable(
  "alerts",
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Identifies the event, so that it raises one alert however often it is detected. */
    key: text().notNull(),
    kind: alertKindEnum().notNull(),
    policyId: uuid().references(() => policies.id, { onDelete: "cascade" }),
    insightId: uuid().references(() => insights.id, { onDelete: "cascade" }),
    title: text().notNull(),
    body: text().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt,
  },
  (table) => [
    unique("alerts_user_key_unique").on(table.userId, table.key),
    index().on(table.policyId),
    index().on(table.insightId),
  ],
);

export const REMINDER_LEAD_DAYS = [7, 14, 30] as const;

/** A reminder belongs to the chain, so it follows the policy to each renewal. */
export const reminders = pgTable(
  "reminders",
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    chainId: uuid()
      .notNull()
      .references(() => policyChains.id, { onDelete: "cascade" }),
    leadDays: integer().$type<(typeof REMINDER_LEAD_DAYS)[number]>().notNull(),
    enabled: boolean().notNull(),
    timeZone: text().notNull(),
    updatedAt: timestamp(WITH_TIME_ZONE)
      .notNull()
      .$onUpdate(() => new Date()),
  },
  (table) => [
    unique("reminders_user_chain_unique").on(table.userId, table.chainId),
    index().on(table.chainId),
  ],
);
export type ReminderRow = typeof reminders.$inferSelect;

import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAt, id, WITH_TIME_ZONE } from "./columns.ts";
import { users } from "./users.ts";

export const households = pgTable("households", {
  id,
  ownerId: uuid()
    .notNull()
    .unique("households_owner_id_unique")
    .references(() => users.id, { onDelete: "cascade" }),
  createdAt,
});

/** Includes the owner. The primary key keeps a user in at most one household. */
export const householdMembers = pgTable(
  "household_members",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    householdId: uuid()
      .notNull()
      .references(() => households.id, { onDelete: "cascade" }),
    joinedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.householdId)],
);

export const invites = pgTable(
  "invites",
  {
    code: text().primaryKey(),
    householdId: uuid()
      .notNull()
      .references(() => households.id, { onDelete: "cascade" }),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.householdId)],
);

import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { createdAt, id, WITH_TIME_ZONE } from "./columns.ts";
import { users } from "./users.ts";

/** The newest sign-in mail of each address. */
export const signInChallenges = pgTable("sign_in_challenges", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tokenHash: text().notNull().unique("sign_in_challenges_token_hash_unique"),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    createdAt,
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    /** A rotated token stays until it expires, so that its reuse can be detected. */
    rotatedAt: timestamp(WITH_TIME_ZONE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** The columns, and their order, that rate-limiter-flexible requires. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

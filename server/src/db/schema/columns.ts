import { timestamp, uuid } from "drizzle-orm/pg-core";

export const WITH_TIME_ZONE = { withTimezone: true, precision: 3 } as const;
export const MONEY = { precision: 16, scale: 2, mode: "number" } as const;

export const id = uuid().primaryKey().defaultRandom();
export const createdAt = timestamp(WITH_TIME_ZONE)
  .notNull()
  .$defaultFn(() => new Date());

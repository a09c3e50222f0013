import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { DOCUMENT_KINDS } from "../../analysis/extraction/fields/fields.types.ts";
import {
  POLICY_SUBTYPES,
  POLICY_TYPES,
  PREMIUM_PERIODS,
  SUMMARY_FIELD_NAMES,
} from "../../analysis/policy.types.ts";
import { createdAt, id, MONEY, WITH_TIME_ZONE } from "./columns.ts";
import { households } from "./households.ts";
import { users } from "./users.ts";

export const policyTypeEnum = pgEnum("policy_type", POLICY_TYPES);
export const premiumPeriodEnum = pgEnum("premium_period", PREMIUM_PERIODS);
export const policyStatusEnum = pgEnum("policy_status", ["processing", "ready", "failed"]);
export const failureReasonEnum = pgEnum("failure_reason", [
  "unreadable",
  "unreadable_pages",
  "not_english",
  "not_insurance",
  "too_many_scanned_pages",
  "processing_error",
]);
export type FailureReason = (typeof failureReasonEnum.enumValues)[number];

export interface PageReference {
  documentId: string;
  page: number;
}

/** A policy with its renewals. Ownership, sharing and reminders apply to the whole chain. */
export const policyChains = pgTable(
  "policy_chains",
  {
    id,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The household that the chain is shared with; null when it is private. */
    householdId: uuid().references(() => households.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.ownerId), index().on(table.householdId)],
);

export const policies = pgTable(
  "policies",
  {
    id,
    chainId: uuid()
      .notNull()
      .references(() => policyChains.id, { onDelete: "cascade" }),
    /** Orders the versions of a chain. A deletion leaves a gap. */
    versionNumber: integer().notNull(),
    name: text().notNull(),
    hasCustomName: boolean().notNull().default(false),
    locale: text(),

    type: policyTypeEnum().notNull().default("other"),
    subtype: text({ enum: POLICY_SUBTYPES }),
    insurer: text(),
    policyNumber: text(),
    startDate: date(),
    endDate: date(),
    premiumAmount: numeric(MONEY),
    premiumPeriod: premiumPeriodEnum(),
    currency: text(),
    excessAmount: numeric(MONEY),
    selectedTier: text(),
    hasCustomTier: boolean().notNull().default(false),
    /** The summary columns that the user set, which extraction never overwrites. */
    correctedFields: text({ enum: SUMMARY_FIELD_NAMES }).array().notNull().default([]),

    status: policyStatusEnum().notNull().default("processing"),
    failureReason: failureReasonEnum(),
    unreadablePages: jsonb().$type<PageReference[]>().notNull().default([]),
    skipUnreadablePages: boolean().notNull().default(false),
    /** Selects the job slots that OCR may use. A scanned PDF gets it during its first attempt. */
    needsOcr: boolean().notNull().default(false),
    pageCount: integer().notNull().default(0),
    processedPageCount: integer().notNull().default(0),
    queuedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
    /** Identifies the one job that may write this policy's result. */
    leaseId: uuid(),
    heartbeatAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
    attemptCount: integer().notNull().default(0),
    /** Changes with every stored extraction, so it keys the caches of derived data. */
    extractionId: uuid().notNull().defaultRandom(),
    extractorVersion: integer(),
    documentKinds: text({ enum: DOCUMENT_KINDS }).array().notNull().default([]),

    createdAt,
    updatedAt: timestamp(WITH_TIME_ZONE)
      .notNull()
      .$onUpdate(() => new Date()),
  },
  (table) => [
    unique("policies_chain_version_unique").on(table.chainId, table.versionNumber),
    index().on(table.endDate),
    index()
      .on(table.heartbeatAt)
      .where(sql`${table.status} = 'processing'`),
  ],
);
export type PolicyRow = typeof policies.$inferSelect;

/** Accepted uploads: the daily limit counts them, and a retry finds its first result here. */
export const uploads = pgTable(
  "uploads",
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    policyId: uuid().references(() => policies.id, { onDelete: "set null" }),
    idempotencyKey: text(),
    createdAt,
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.policyId)],
);

import {
  bigint,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { VERDICTS } from "../../analysis/answering/answering.types.ts";
import type { Citation } from "../../modules/questions/questions.schemas.ts";
import { id, WITH_TIME_ZONE } from "./columns.ts";
import { documents } from "./documents.ts";
import { policies } from "./policies.ts";
import { users } from "./users.ts";

export const verdictEnum = pgEnum("verdict", VERDICTS);

/** Answered questions. A pending or failed question exists only in the app, so it never counts. */
export const questions = pgTable(
  "questions",
  {
    id,
    /** Orders the history and serves as its paging cursor. */
    sequence: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    scopePolicyId: uuid().references(() => policies.id, { onDelete: "cascade" }),
    /** The scope, and each policy that the answer quotes or describes. Losing any one hides the question. */
    policyIds: uuid().array().notNull().default([]),
    idempotencyKey: text(),
    text: text().notNull(),
    answer: text().notNull(),
    verdict: verdictEnum(),
    subject: text(),
    followUpQuestions: text().array().notNull(),
    askedAt: timestamp(WITH_TIME_ZONE)
      .notNull()
      .$defaultFn(() => new Date()),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.scopePolicyId),
    index().using("gin", table.policyIds),
  ],
);
export type QuestionRow = typeof questions.$inferSelect;

type CitationDetails = Omit<Citation, "policyId" | "policyName" | "documentId" | "page" | "quote">;

/** A citation keeps its own text and boxes, so re-extraction cannot move it. */
export const citations = pgTable(
  "citations",
  {
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: "cascade" }),
    sortIndex: integer().notNull(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id, { onDelete: "cascade" }),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    page: integer().notNull(),
    quote: text().notNull(),
    details: json().$type<CitationDetails>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.questionId, table.sortIndex] }),
    index().on(table.policyId),
    index().on(table.documentId),
  ],
);

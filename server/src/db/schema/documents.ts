import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { WordPosition } from "../../analysis/layout/layout.types.ts";
import { DOCUMENT_MIME_TYPES, type ImageCorrection } from "../../analysis/parsing/parsing.types.ts";
import { WITH_TIME_ZONE } from "./columns.ts";
import { policies } from "./policies.ts";

export const documents = pgTable(
  "documents",
  {
    /** Also the file's key in storage. */
    id: uuid().primaryKey(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id, { onDelete: "cascade" }),
    sortIndex: integer().notNull(),
    fileName: text().notNull(),
    mimeType: text({ enum: DOCUMENT_MIME_TYPES }).notNull(),
    pageCount: integer().notNull(),
    sizeBytes: integer().notNull(),
    contentHash: text().notNull(),
    uploadedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.policyId)],
);
export type DocumentRow = typeof documents.$inferSelect;

export const documentPages = pgTable(
  "document_pages",
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    page: integer().notNull(),
    width: real().notNull(),
    height: real().notNull(),
    text: text().notNull(),
    words: json().$type<WordPosition[]>().notNull(),
    correction: json().$type<ImageCorrection>(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.page] })],
);

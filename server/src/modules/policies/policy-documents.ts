import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { documents, type DocumentRow } from "../../db/schema/documents.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import type { PolicyDocument } from "./policies.schemas.ts";

export function listDocumentRows(db: Database, policyId: string): Promise<DocumentRow[]> {
  return db
    .select()
    .from(documents)
    .where(eq(documents.policyId, policyId))
    .orderBy(documents.sortIndex);
}

export function isPdf(document: Pick<DocumentRow, "mimeType">): boolean {
  return document.mimeType === "application/pdf";
}

export function countPages(documentRows: Pick<DocumentRow, "pageCount">[]): number {
  return documentRows.reduce((total, document) => total + document.pageCount, 0);
}

const queryDocumentsWithFirstCopy = definePreparedQuery("documents_with_first_copy", (db) => {
  const copies = alias(documents, "copies");
  const firstCopy = db
    .select({ documentId: copies.id, policyId: copies.policyId, policyName: policies.name })
    .from(copies)
    .innerJoin(policies, eq(policies.id, copies.policyId))
    .innerJoin(policyChains, eq(policyChains.id, policies.chainId))
    .where(
      and(
        eq(policyChains.ownerId, sql.placeholder("userId")),
        eq(copies.contentHash, documents.contentHash),
      ),
    )
    .orderBy(copies.uploadedAt, copies.sortIndex)
    .limit(1)
    .as("first_copy");
  const { documentId, policyId, policyName } = firstCopy;
  return db
    .select({ document: documents, firstCopy: { documentId, policyId, policyName } })
    .from(documents)
    .leftJoinLateral(firstCopy, sql`true`)
    .where(eq(documents.policyId, sql.placeholder("policyId")))
    .orderBy(documents.sortIndex);
});

/** Lists a policy's documents, and marks each file that the account of `userId` already had. */
export async function listPolicyDocuments(
  db: Database,
  userId: string,
  policyId: string,
): Promise<PolicyDocument[]> {
  const rows = await queryDocumentsWithFirstCopy(db, { userId, policyId });
  return rows.map(({ document, firstCopy }) => ({
    id: document.id,
    fileName: document.fileName,
    mimeType: document.mimeType,
    isPdf: isPdf(document),
    pageCount: document.pageCount,
    sizeBytes: document.sizeBytes,
    uploadedAt: document.uploadedAt.toISOString(),
    duplicateOf:
      firstCopy && firstCopy.documentId !== document.id
        ? { policyId: firstCopy.policyId, policyName: firstCopy.policyName }
        : null,
  }));
}

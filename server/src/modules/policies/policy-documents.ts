import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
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

/** Lists a policy's documents, and marks each file that the account of `userId` already had. */
export async function listPolicyDocuments(
  db: Database,
  userId: string,
  policyId: string,
): Promise<PolicyDocument[]> {
  const documentRows = await listDocumentRows(db, policyId);
  const firstCopies = await db
    .selectDistinctOn([documents.contentHash], {
      documentId: documents.id,
      contentHash: documents.contentHash,
      policy: { policyId: policies.id, policyName: policies.name },
    })
    .from(documents)
    .innerJoin(policies, eq(policies.id, documents.policyId))
    .innerJoin(policyChains, eq(policyChains.id, policies.chainId))
    .where(
      and(
        eq(policyChains.ownerId, userId),
        inArray(
          documents.contentHash,
          documentRows.map((row) => row.contentHash),
        ),
      ),
    )
    .orderBy(documents.contentHash, documents.uploadedAt, documents.sortIndex);

  return documentRows.map((row) => ({
    id: row.id,
    fileName: row.fileName,
    mimeType: row.mimeType,
    isPdf: isPdf(row),
    pageCount: row.pageCount,
    sizeBytes: row.sizeBytes,
    uploadedAt: row.uploadedAt.toISOString(),
    duplicateOf:
      firstCopies.find((copy) => copy.contentHash === row.contentHash && copy.documentId !== row.id)
        ?.policy ?? null,
  }));
}

import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { documents, type DocumentRow } from "../../db/schema/documents.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertWithinQuotas } from "../limits/limits.service.ts";
import { getOwnedPolicy, selectVisiblePolicyIds } from "../policies/policy-access.ts";
import { runPolicyChange } from "../policies/run-policy-change.ts";
import { queueProcessing } from "../processing/processing-queue.ts";
import { deleteCitingQuestions } from "../questions/question-history.service.ts";
import type { User } from "../users/users.service.ts";

export async function getVisibleDocument(
  db: Database,
  user: User,
  documentId: string,
): Promise<DocumentRow> {
  const [document] = await db
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.id, documentId),
        inArray(documents.policyId, selectVisiblePolicyIds(db, user)),
      ),
    );
  if (!document) throw new ApiError("not_found", `document ${documentId} does not exist`);
  return document;
}

export async function deleteDocumentRow(transaction: Database, documentId: string): Promise<void> {
  await deleteCitingQuestions(transaction, documentId);
  await transaction.delete(documents).where(eq(documents.id, documentId));
}

/** Deletes the files of those `documentIds` that have no row. */
export async function deleteUnreferencedFiles(
  { db, storage }: Dependencies,
  documentIds: string[],
): Promise<void> {
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(inArray(documents.id, documentIds));
  const referencedIds = new Set(rows.map((row) => row.id));
  await storage.deleteDocuments(documentIds.filter((documentId) => !referencedIds.has(documentId)));
}

/** Removes a document, queues its policy for processing again, and returns the policy's id. */
export async function deleteDocument(
  { db, storage }: Dependencies,
  userId: string,
  documentId: string,
): Promise<string> {
  const policyId = await runPolicyChange(db, userId, async (transaction, user) => {
    const document = await getVisibleDocument(transaction, user, documentId);
    const { policy } = await getOwnedPolicy(transaction, user, document.policyId);
    if ((await transaction.$count(documents, eq(documents.policyId, policy.id))) === 1) {
      throw new ApiError("last_document", `policy ${policy.id} has no other document`);
    }
    await deleteDocumentRow(transaction, documentId);
    await queueProcessing(transaction, policy.id);
    if (policy.status === "failed")
      await assertWithinQuotas(transaction, user, ["policies", "pdfs"]);
    return policy.id;
  });
  await storage.deleteDocuments([documentId]);
  return policyId;
}

import type { Database } from "../../db/database.ts";
import { documents } from "../../db/schema/documents.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertWithinQuotas } from "../limits/limits.service.ts";
import { countPages, listDocumentRows } from "../policies/policy-documents.ts";
import { runPolicyChange } from "../policies/run-policy-change.ts";
import { queueProcessing } from "../processing/processing-queue.ts";
import type { InspectedFile } from "./inspect-files.ts";
import { MAX_POLICY_PAGE_COUNT } from "./upload-limits.ts";
import { findUploadedPolicyId, recordUpload } from "./upload-records.ts";
import { prepareExistingPolicy, prepareNewPolicy, type UploadTarget } from "./upload-targets.ts";
import type { DocumentFields, PolicyFields } from "./uploads.schemas.ts";

/** With `policyId`, the files join that policy. Without it, they make a new one. */
export type UploadFields = PolicyFields | (DocumentFields & { policyId: string });

async function insertDocuments(
  transaction: Database,
  { policyId, firstSortIndex }: UploadTarget,
  files: InspectedFile[],
): Promise<void> {
  await transaction
    .insert(documents)
    .values(files.map((file, index) => ({ ...file, policyId, sortIndex: firstSortIndex + index })));
  const pageCount = countPages(await listDocumentRows(transaction, policyId));
  if (pageCount > MAX_POLICY_PAGE_COUNT) {
    throw new ApiError("too_many_pages", `pageCount ${pageCount} exceeds ${MAX_POLICY_PAGE_COUNT}`);
  }
}

/** Stores the files' rows and queues their policy in one transaction. Returns the policy's id. */
export async function acceptUpload(
  { db, storage }: Dependencies,
  userId: string,
  files: InspectedFile[],
  fields: UploadFields,
): Promise<string> {
  const { idempotencyKey } = fields;
  const { policyId, replacedDocumentIds } = await runPolicyChange(
    db,
    userId,
    async (transaction, user) => {
      const uploadedPolicyId =
        idempotencyKey && (await findUploadedPolicyId(transaction, userId, idempotencyKey));
      if (uploadedPolicyId) return { policyId: uploadedPolicyId, replacedDocumentIds: [] };

      const target =
        "policyId" in fields
          ? await prepareExistingPolicy(transaction, user, fields, files.length)
          : await prepareNewPolicy(transaction, user, fields);
      await insertDocuments(transaction, target, files);
      await queueProcessing(transaction, target.policyId, { skipUnreadablePages: false });
      await assertWithinQuotas(transaction, user, ["policies", "pdfs"]);
      await recordUpload(transaction, { userId, policyId: target.policyId, idempotencyKey });
      return target;
    },
  );
  await storage.deleteDocuments(replacedDocumentIds);
  return policyId;
}

import { and, eq, gt, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { documents } from "../../db/schema/documents.ts";
import { policies } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import { deleteDocumentRow } from "../documents/documents.service.ts";
import { getOwnedPolicy } from "../policies/policy-access.ts";
import { createChain } from "../policies/policy-chains.ts";
import { deletePolicyRows } from "../policies/policy-deletion.service.ts";
import { listDocumentRows } from "../policies/policy-documents.ts";
import type { User } from "../users/users.service.ts";
import type { DocumentFields, PolicyFields } from "./uploads.schemas.ts";

/** Where an upload's files go. */
export interface UploadTarget {
  policyId: string;
  firstSortIndex: number;
  /** Documents that the upload replaced. Their files are deleted after the commit. */
  replacedDocumentIds: string[];
}

type NewPolicy = typeof policies.$inferInsert;

async function buildFirstVersion(
  transaction: Database,
  { id, household }: User,
): Promise<NewPolicy> {
  // A household owner's policies are shared by default, and a member's are private.
  const chainId = await createChain(
    transaction,
    id,
    household?.role === "owner" ? household.id : null,
  );
  return { chainId, versionNumber: 1, name: "New policy" };
}

async function buildRenewal(
  transaction: Database,
  user: User,
  previousVersionId: string,
): Promise<NewPolicy> {
  const { chain } = await getOwnedPolicy(transaction, user, previousVersionId);
  const { versionNumber, name, hasCustomName, type, subtype, selectedTier, correctedFields } =
    chain.versions[0];
  return {
    chainId: chain.id,
    versionNumber: versionNumber + 1,
    name,
    hasCustomName,
    type,
    subtype,
    selectedTier,
    correctedFields: correctedFields.filter((field) => field === "type"),
  };
}

async function deleteFailedPolicy(
  transaction: Database,
  user: User,
  policyId: string,
): Promise<string[]> {
  const { policy } = await getOwnedPolicy(transaction, user, policyId);
  if (policy.status !== "failed") {
    throw new ApiError(
      "policy_not_failed",
      `replacePolicyId ${policyId} has status ${policy.status}`,
    );
  }
  return deletePolicyRows(transaction, [policy]);
}

export async function prepareNewPolicy(
  transaction: Database,
  user: User,
  fields: PolicyFields,
): Promise<UploadTarget> {
  const { previousVersionId, replacePolicyId, locale } = fields;
  const values = previousVersionId
    ? await buildRenewal(transaction, user, previousVersionId)
    : await buildFirstVersion(transaction, user);
  const policy = getFirstRow(
    await transaction
      .insert(policies)
      .values({ ...values, locale })
      .returning({ id: policies.id }),
  );
  return {
    policyId: policy.id,
    firstSortIndex: 0,
    replacedDocumentIds: replacePolicyId
      ? await deleteFailedPolicy(transaction, user, replacePolicyId)
      : [],
  };
}

export async function prepareExistingPolicy(
  transaction: Database,
  user: User,
  { policyId, replaceDocumentId }: DocumentFields & { policyId: string },
  fileCount: number,
): Promise<UploadTarget> {
  await getOwnedPolicy(transaction, user, policyId);
  const documentRows = await listDocumentRows(transaction, policyId);
  if (!replaceDocumentId) {
    return {
      policyId,
      firstSortIndex: (documentRows.at(-1)?.sortIndex ?? 0) + 1,
      replacedDocumentIds: [],
    };
  }

  const replacedDocument = documentRows.find((document) => document.id === replaceDocumentId);
  if (!replacedDocument)
    throw new ApiError("not_found", `policy ${policyId} has no document ${replaceDocumentId}`);
  await deleteDocumentRow(transaction, replaceDocumentId);
  await transaction
    .update(documents)
    .set({ sortIndex: sql`${documents.sortIndex} + ${fileCount}` })
    .where(
      and(eq(documents.policyId, policyId), gt(documents.sortIndex, replacedDocument.sortIndex)),
    );
  return {
    policyId,
    firstSortIndex: replacedDocument.sortIndex,
    replacedDocumentIds: [replaceDocumentId],
  };
}

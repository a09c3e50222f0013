import { randomUUID } from "node:crypto";
import { eq, inArray, sql } from "drizzle-orm";
import { EXTRACTOR_VERSION } from "../../analysis/extraction/extract-policy.ts";
import type { PolicyExtraction } from "../../analysis/extraction/extraction.types.ts";
import { SUMMARY_FIELD_NAMES } from "../../analysis/policy.types.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { documentPages } from "../../db/schema/documents.ts";
import { extractions } from "../../db/schema/extractions.ts";
import { policies, type PolicyRow } from "../../db/schema/policies.ts";
import { createSourceResolver } from "../documents/sources.ts";
import { runPolicyChange } from "../policies/run-policy-change.ts";
import { buildPolicyContent } from "./policy-content.ts";
import { matchLease, type Lease } from "./processing-lease.ts";
import { notifyOwner } from "./processing-notices.ts";
import type { ProcessingOutcome, ReadyOutcome } from "./read-policy.ts";

/** Returns the policy's columns after `extraction`. What the user set stays as it is. */
function getExtractedColumns(policy: PolicyRow, extraction: PolicyExtraction): Partial<PolicyRow> {
  const uncorrectedFields = SUMMARY_FIELD_NAMES.filter(
    (field) => !policy.correctedFields.includes(field),
  );
  const chosenTier = extraction.tiers.find((tier) => tier === policy.selectedTier) ?? null;
  const detectedType = policy.correctedFields.includes("type")
    ? undefined
    : extraction.fields.type?.value;
  return {
    ...Object.fromEntries(
      uncorrectedFields.map((field) => [field, extraction.fields[field]?.value ?? null]),
    ),
    type: detectedType ?? policy.type,
    subtype: extraction.subtype,
    name: policy.hasCustomName ? policy.name : extraction.suggestedName,
    selectedTier: policy.hasCustomTier ? chosenTier : (extraction.scheduledTier ?? chosenTier),
    documentKinds: [...new Set(extraction.documents.flatMap((document) => document.kinds))],
    extractionId: randomUUID(),
    extractorVersion: EXTRACTOR_VERSION,
  };
}

/** LZ4 compresses a booklet's JSON several times faster than the default. Not every build has it. */
async function preferLz4Compression(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    select set_config(name, 'lz4', true) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)
  `);
}

async function insertExtraction(
  transaction: Database,
  policyId: string,
  { pages, extraction }: ReadyOutcome,
): Promise<void> {
  const documentIds = [...new Set(pages.map((page) => page.documentId))];
  await transaction.delete(documentPages).where(inArray(documentPages.documentId, documentIds));
  await preferLz4Compression(transaction);
  await transaction.insert(documentPages).values(pages);

  const { clauses, items, tiers, scheduledTier, ...facts } = extraction;
  const content = buildPolicyContent(
    extraction,
    createSourceResolver(pages.map((page) => ({ ...page, policyId }))),
  );
  await transaction
    .insert(extractions)
    .values({ policyId, facts, coverage: { items, tiers, scheduledTier }, clauses, content });
}

/** Stores the outcome in one transaction, unless the lease was withdrawn in the meantime. */
export function saveOutcome(db: Database, lease: Lease, outcome: ProcessingOutcome): Promise<void> {
  return runPolicyChange(db, lease.policy.ownerId, async (transaction) => {
    // The row is read again because the user can correct a field during processing.
    const [policy] = await transaction
      .select()
      .from(policies)
      .where(matchLease(lease))
      .for("no key update");
    if (!policy) return;

    if (outcome.status === "ready") await insertExtraction(transaction, policy.id, outcome);
    const columns =
      outcome.status === "ready"
        ? getExtractedColumns(policy, outcome.extraction)
        : { failureReason: outcome.reason, unreadablePages: outcome.unreadablePages };
    const savedRows = await transaction
      .update(policies)
      .set({ ...columns, status: outcome.status, leaseId: null })
      .where(eq(policies.id, policy.id))
      .returning();
    await notifyOwner(transaction, lease.policy.ownerId, getFirstRow(savedRows));
  });
}

import type { Policy, Source, SummaryFieldName } from "@/api/generated";

export function getFieldSources(policy: Policy, field: SummaryFieldName): Source[] {
  return policy.fieldEvidence.find((evidence) => evidence.field === field)?.sources ?? [];
}

/** Whether the value of any of `fields` rests on the device locale and not on the documents. */
export function needsCheck(policy: Policy, ...fields: SummaryFieldName[]): boolean {
  return policy.fieldEvidence.some(
    (evidence) => evidence.needsCheck && fields.includes(evidence.field),
  );
}

import { formatDate } from "../../format.ts";
import { hasEnded } from "../../policy-rules.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { Finding, FindingEvidence, FindingSide } from "../comparison.types.ts";
import { describeCover, formatFigure, getExcess } from "./cover-figures.ts";
import type { Cover, IndexedPolicy } from "./cover-index.ts";

export type EvidenceEntry = FindingEvidence["entries"][number];

/** `policies` must be in order of chain identifier, which keeps the key stable. */
export function identifyFinding(
  kind: Finding["kind"],
  policies: IndexedPolicy[],
  today: IsoDate,
): Pick<Finding, "key" | "kind" | "policyIds" | "involvesEndedPolicy"> {
  return {
    key: [kind, ...policies.map((policy) => policy.chainId)].join(":"),
    kind,
    policyIds: policies.map((policy) => policy.id),
    involvesEndedPolicy: policies.some((policy) => hasEnded(policy, today)),
  };
}

export function createPeriodNotes(policies: IndexedPolicy[], today: IsoDate): string[] {
  if (policies.length > 1 && policies.every(hasNoDates)) {
    return ["Neither policy has dates, so both count as current."];
  }
  return policies.flatMap((policy) => {
    const { name, endDate } = policy;
    if (endDate !== null && hasEnded(policy, today))
      return `${name} ended on ${formatDate(endDate)}.`;
    return hasNoDates(policy) ? `${name} has no dates, so it counts as current.` : [];
  });
}

function hasNoDates({ startDate, endDate }: IndexedPolicy): boolean {
  return startDate === null && endDate === null;
}

export function createCoverSide(policy: IndexedPolicy, cover: Cover): FindingSide {
  const excess = getExcess(policy, cover);
  return {
    policyId: policy.id,
    policyName: policy.name,
    headline: describeCover(policy, cover),
    caption: excess ? `Excess ${formatFigure(excess)}` : null,
    uniqueCover: [],
  };
}

/** Quotes the limit when there is one, so that the figure shown is in the quote. */
export function createCoverEntry(policy: IndexedPolicy, cover: Cover): EvidenceEntry {
  const { quote } = cover.limit ?? cover.item;
  return { policyId: policy.id, value: describeCover(policy, cover), quote };
}

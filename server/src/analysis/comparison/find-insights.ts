import { selectCurrentVersion } from "../policy-rules.ts";
import type { IsoDate } from "../policy.types.ts";
import type { ComparablePolicy, Finding } from "./comparison.types.ts";
import { groupBy } from "../group-by.ts";
import { type IndexedPolicy, indexPolicy } from "./insights/cover-index.ts";
import { findDifference } from "./insights/difference-finding.ts";
import { findInstalmentSaving } from "./insights/instalment-finding.ts";
import { matchCover, type PolicyPair } from "./insights/match-cover.ts";
import { findOverlaps } from "./insights/overlap-findings.ts";
import { canComparePolicies } from "./insights/pair-rules.ts";

/**
 * Finds the overlaps, savings and differences among one person's ready policies. A chain counts
 * once, and a pair of chains gives at most one overlap and one difference.
 */
export function findInsights(policies: ComparablePolicy[], today: IsoDate): Finding[] {
  const indexedPolicies = disambiguateNames(selectCurrentVersions(policies, today)).map(
    indexPolicy,
  );
  const pairs = pairPolicies(indexedPolicies, today);
  const savings = indexedPolicies.flatMap((policy) => findInstalmentSaving(policy, today) ?? []);
  const savingAmounts = new Map(
    savings.flatMap(({ policyIds, estimate }) =>
      policyIds.map((id) => [id, estimate?.amount ?? 0]),
    ),
  );
  return [
    ...findOverlaps(pairs, savingAmounts, today),
    ...savings,
    ...pairs.flatMap((pair) => findDifference(pair, today) ?? []),
  ];
}

/** Returns one version of each chain, in order of chain identifier. */
function selectCurrentVersions(policies: ComparablePolicy[], today: IsoDate): ComparablePolicy[] {
  const sortedPolicies = policies.toSorted(
    (first, second) =>
      first.chainId.localeCompare(second.chainId) ||
      (first.startDate ?? today).localeCompare(second.startDate ?? today),
  );
  const chains = groupBy(sortedPolicies, (policy) => policy.chainId);
  return [...chains.values()].flatMap((versions) => selectCurrentVersion(versions, today) ?? []);
}

/** Adds the insurer to a name that two policies share, so that a sentence can tell them apart. */
function disambiguateNames(policies: ComparablePolicy[]): ComparablePolicy[] {
  return policies.map((policy) => {
    const { name, insurer } = policy;
    const isAmbiguous = policies.some((other) => other.name === name && other.insurer !== insurer);
    return isAmbiguous && insurer ? { ...policy, name: `${name} (${insurer})` } : policy;
  });
}

function pairPolicies(policies: IndexedPolicy[], today: IsoDate): PolicyPair[] {
  return policies.flatMap((first, index) =>
    policies
      .slice(index + 1)
      .filter((second) => canComparePolicies(first, second, today))
      .map((second) => matchCover(first, second)),
  );
}

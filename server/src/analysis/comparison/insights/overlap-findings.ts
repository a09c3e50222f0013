import { hasEnded } from "../../policy-rules.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { Finding, FindingEvidence } from "../comparison.types.ts";
import { formatList, lowerFirst } from "../phrasing.ts";
import type { IndexedPolicy } from "./cover-index.ts";
import {
  createCoverEntry,
  createCoverSide,
  createPeriodNotes,
  identifyFinding,
} from "./finding-parts.ts";
import { getOwnCover, getSharedPart, type PolicyPair, type SharedCover } from "./match-cover.ts";
import { type CountedAmounts, estimateOverlap } from "./overlap-estimate.ts";
import { ACTIVITY_CONDITIONS, canShareCategory, isNarrowerProduct } from "./pair-rules.ts";

const MAX_SHARED_TITLE_COUNT = 3;
const MAX_UNIQUE_TITLE_COUNT = 2;
const MAX_EVIDENCE_ROW_COUNT = 12;

/** Returns one overlap for each pair with shared cover, largest estimate first. */
export function findOverlaps(
  pairs: PolicyPair[],
  savingAmounts: CountedAmounts,
  today: IsoDate,
): Finding[] {
  const countedAmounts = new Map(savingAmounts);
  const findings: Finding[] = [];
  for (const pair of sortByPriority(pairs, today)) {
    const [mainMatch] = pair.shared;
    if (!mainMatch) continue;
    const finding = describeOverlap(pair, mainMatch, today);
    const result = estimateOverlap(pair, countedAmounts);
    if ("reason" in result) {
      findings.push({ ...finding, notes: [result.reason, ...finding.notes] });
      continue;
    }
    const { estimate, smallerPolicyId } = result;
    countedAmounts.set(
      smallerPolicyId,
      (countedAmounts.get(smallerPolicyId) ?? 0) + estimate.amount,
    );
    findings.push({ ...finding, estimate });
  }
  return findings;
}

/** A premium is counted towards current overlaps before ended ones, and large before small. */
function sortByPriority(pairs: PolicyPair[], today: IsoDate): PolicyPair[] {
  return pairs
    .map((pair) => {
      const result = estimateOverlap(pair, new Map());
      const isEnded = pair.policies.some((policy) => hasEnded(policy, today));
      return { pair, isEnded, amount: "estimate" in result ? result.estimate.amount : 0 };
    })
    .sort(
      (one, another) =>
        Number(one.isEnded) - Number(another.isEnded) || another.amount - one.amount,
    )
    .map(({ pair }) => pair);
}

function describeOverlap(pair: PolicyPair, mainMatch: SharedCover, today: IsoDate): Finding {
  const { policies, shared } = pair;
  const { category } = mainMatch.cover;
  return {
    ...identifyFinding("overlap", policies, today),
    title: category.isFixedBenefit
      ? "Two policies would both pay out"
      : `Two policies cover ${lowerFirst(category.title)}`,
    body: composeBody(pair),
    estimate: null,
    notes: [...createPeriodNotes(policies, today), ...createScopeNotes(pair)],
    sides: policies.map((policy) => ({
      ...createCoverSide(policy, getOwnCover(mainMatch, policy)),
      uniqueCover: getUniqueTitles(pair, policy),
    })),
    evidence: shared.slice(0, MAX_EVIDENCE_ROW_COUNT).map((match) => createEvidence(pair, match)),
  };
}

/** Names the own cover of the policy that is more fully shared; the other's is long and obvious. */
function composeBody(pair: PolicyPair): string {
  const sharedTitles = new Set(pair.shared.map(({ cover }) => lowerFirst(cover.category.title)));
  const sharedList = formatList([...sharedTitles], MAX_SHARED_TITLE_COUNT);
  const sharedSentence = pair.shared.every(({ cover }) => cover.category.isFixedBenefit)
    ? `Each pays its own set amount: ${sharedList}.`
    : `Both cover ${sharedList}.`;
  const [first, second] = pair.policies;
  const narrower =
    getSharedPart(first, pair.shared) >= getSharedPart(second, pair.shared) ? first : second;
  const uniqueTitles = getUniqueTitles(pair, narrower).map(lowerFirst);
  if (uniqueTitles.length === 0) return sharedSentence;
  // "Lists", because the other policy's silence doesn't show that it lacks the cover.
  return `${sharedSentence} Only ${narrower.name} lists ${formatList(uniqueTitles, MAX_UNIQUE_TITLE_COUNT)}.`;
}

function getUniqueTitles({ policies, shared }: PolicyPair, policy: IndexedPolicy): string[] {
  const other = policies[0] === policy ? policies[1] : policies[0];
  const sharedCovers = new Set(shared.map((match) => getOwnCover(match, policy)));
  const otherSubjects = new Set([...other.covers.values()].map(({ category }) => category.subject));
  const titles = [...policy.covers.values()]
    .filter((cover) => !sharedCovers.has(cover))
    // A limit or partial exclusion for a category suggests that the other policy covers it too.
    .filter(({ category: { id } }) => !other.mentionedIds.has(id) || other.exclusions.has(id))
    // Cover for two homes or cars that may not be the same one was not compared.
    .filter(
      ({ category }) =>
        canShareCategory(policy, other, category) || !otherSubjects.has(category.subject),
    )
    .map(({ category }) => category.title);
  return [...new Set(titles)];
}

function createScopeNotes({ policies }: PolicyPair): string[] {
  return policies.flatMap((policy) => {
    const notes: string[] = [];
    if (policies.some((other) => isNarrowerProduct(policy, other))) {
      notes.push(`${policy.name} applies only ${ACTIVITY_CONDITIONS[policy.product]}.`);
    }
    if (!policy.facts.documents.some(({ kinds }) => kinds.includes("booklet"))) {
      notes.push(`The full booklet of ${policy.name} may have more cover and exclusions.`);
    }
    return notes;
  });
}

function createEvidence({ policies }: PolicyPair, match: SharedCover): FindingEvidence {
  return {
    title: match.cover.category.title,
    entries: policies.map((policy) => createCoverEntry(policy, getOwnCover(match, policy))),
  };
}

import type { CoverageItem } from "../../extraction/items/items.types.ts";
import type { CoverageCategory } from "../../lexicon/categories/categories.types.ts";
import { CATEGORY_INCLUSIONS } from "../../lexicon/category-inclusions.ts";
import type { Cover, IndexedPolicy } from "./cover-index.ts";
import { canShareCategory, isMotorLegalPolicy, isNarrowerProduct } from "./pair-rules.ts";

const MAX_INCIDENTAL_WEIGHT = 3;
const PARTIAL_COVER_FACTOR = 0.5;

/** `policy` has `cover`, and `other` gives it too, by the same category or a wider one. */
export interface SharedCover {
  policy: IndexedPolicy;
  cover: Cover;
  other: IndexedPolicy;
  otherCover: Cover;
}

/** `policy` has `cover`, and `other` excludes it outright. */
export interface ExcludedCover {
  policy: IndexedPolicy;
  cover: Cover;
  other: IndexedPolicy;
  exclusion: CoverageItem;
}

export interface PolicyPair {
  /** In order of chain identifier. */
  policies: [IndexedPolicy, IndexedPolicy];
  /** Most important first. Empty when the policies share nothing that matters. */
  shared: SharedCover[];
  excluded: ExcludedCover[];
}

export function matchCover(first: IndexedPolicy, second: IndexedPolicy): PolicyPair {
  const matches = [...findMatches(first, second), ...findMatches(second, first)].sort(
    (one, another) => compareImportance(one.cover.category, another.cover.category),
  );
  const shared = matches
    .filter((match) => "otherCover" in match)
    // A category that both policies have is found from each side.
    .filter(
      (match) => match.policy === first || match.cover.category !== match.otherCover.category,
    );
  return {
    policies: [first, second],
    shared: isMaterial([first, second], shared) ? shared : [],
    excluded: matches.filter((match) => "exclusion" in match),
  };
}

/** True for the extras that most policies bundle, which would link nearly every pair. */
export function isIncidental({ id, subject, weight, isFixedBenefit }: CoverageCategory): boolean {
  const isLegalCover = subject === "liability" || id === "legal_expenses";
  return isFixedBenefit || isLegalCover || weight <= MAX_INCIDENTAL_WEIGHT;
}

/** Incidental cover alone matters only to someone who bought a policy for it. */
function isMaterial(policies: IndexedPolicy[], shared: SharedCover[]): boolean {
  return (
    shared.some(({ cover }) => !isIncidental(cover.category)) ||
    policies.some(isPersonalLegalPolicy) ||
    policies.every(({ product }) => product === "life")
  );
}

function isPersonalLegalPolicy(policy: IndexedPolicy): boolean {
  const { product } = policy;
  return product === "liability" || (product === "legal_expenses" && !isMotorLegalPolicy(policy));
}

/** Returns the side of `match` that belongs to `policy`. */
export function getOwnCover(match: SharedCover, policy: IndexedPolicy): Cover {
  return match.policy === policy ? match.cover : match.otherCover;
}

/** Returns how much of each shared cover of `policy` the other policy duplicates, from 0 to 1. */
export function getDuplicateFactors(
  policy: IndexedPolicy,
  shared: SharedCover[],
): Map<Cover, number> {
  const factors = new Map<Cover, number>();
  for (const match of shared) {
    const cover = getOwnCover(match, policy);
    factors.set(cover, Math.max(factors.get(cover) ?? 0, getDuplicateFactor(policy, match)));
  }
  return factors;
}

/** Returns the mean of `getFactor` over the cover of `policy`, weighted by category. */
export function getWeightedShare(
  policy: IndexedPolicy,
  getFactor: (cover: Cover) => number,
): number {
  let totalWeight = 0;
  let sharedWeight = 0;
  for (const cover of policy.covers.values()) {
    totalWeight += cover.category.weight;
    sharedWeight += cover.category.weight * getFactor(cover);
  }
  return totalWeight === 0 ? 0 : sharedWeight / totalWeight;
}

function getDuplicateFactor(policy: IndexedPolicy, match: SharedCover): number {
  const { category } = getOwnCover(match, policy);
  if (category.isFixedBenefit) return 0;
  const other = match.policy === policy ? match.other : match.policy;
  const isWider = category !== match.cover.category || isNarrowerProduct(other, policy);
  return isWider ? PARTIAL_COVER_FACTOR : 1;
}

/** Returns the weighted part of the cover of `policy` that is in `shared`, from 0 to 1. */
export function getSharedPart(policy: IndexedPolicy, shared: SharedCover[]): number {
  const sharedCovers = new Set(shared.map((match) => getOwnCover(match, policy)));
  return getWeightedShare(policy, (cover) => Number(sharedCovers.has(cover)));
}

function compareImportance(first: CoverageCategory, second: CoverageCategory): number {
  return Number(isIncidental(first)) - Number(isIncidental(second)) || second.weight - first.weight;
}

function findMatches(policy: IndexedPolicy, other: IndexedPolicy): (SharedCover | ExcludedCover)[] {
  return [...policy.covers.values()]
    .flatMap((cover) => findMatch(policy, cover, other) ?? [])
    .filter(({ cover }) => canShareCategory(policy, other, cover.category));
}

/** The most specific category decides: excluded phones outrank cover for belongings in general. */
function findMatch(
  policy: IndexedPolicy,
  cover: Cover,
  other: IndexedPolicy,
): SharedCover | ExcludedCover | undefined {
  const { includedBy = [], peril } = CATEGORY_INCLUSIONS[cover.category.id] ?? {};
  for (const id of [cover.category.id, ...includedBy]) {
    if (other.unconfirmedIds.has(id)) return undefined;
    const exclusion = other.exclusions.get(id);
    if (exclusion) return { policy, cover, other, exclusion };
    const otherCover = other.covers.get(id);
    if (!otherCover) continue;
    const hasPeril = !peril || otherCover.perils.length === 0 || otherCover.perils.includes(peril);
    if (hasPeril) return { policy, cover, other, otherCover };
  }
  return undefined;
}

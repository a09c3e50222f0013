import { groupBy } from "../../group-by.ts";
import type { Provision } from "./provisions.ts";
import type { VersionIndex } from "./version-index.ts";
import { isContentWord, joinStems } from "./wording.ts";

/** The Dice coefficient of content words from which two provisions are versions of each other. */
const MIN_SIMILARITY = 0.6;
const NAME_TOKEN_COUNT = 3;
const SAME_CATEGORY_BONUS = 0.25;
const DIFFERENT_CATEGORY_PENALTY = 0.15;

export interface ProvisionPair {
  previous: Provision;
  current: Provision;
}

interface Alignment {
  pairs: ProvisionPair[];
  /** The provisions that only the previous version has. */
  removed: Set<Provision>;
  /** The provisions that only the current version has. */
  added: Set<Provision>;
}

/** Pairs the provisions of two versions whatever their order, from the surest evidence down. */
export function alignProvisions(previous: VersionIndex, current: VersionIndex): Alignment {
  const alignment: Alignment = {
    pairs: [],
    removed: new Set(previous.provisions),
    added: new Set(current.provisions),
  };
  pairByKey(alignment, ({ clause, wording, status }) => `${clause.subject}|${status}|${wording}`);
  pairByKey(alignment, ({ clause, wording }) => `${clause.subject}|${wording}`);
  pairByTemplate(alignment);
  pairByKey(alignment, ({ wording }) => wording);
  pairBySimilarity(alignment);
  pairByKey(alignment, getOpeningKey);
  pairCoverWithExclusion(alignment, previous, current);
  pairByKey(alignment, getCategoryKey);
  return alignment;
}

/** An item that opens with several content words opens with its name, as in "Hired golf clubs". */
function getOpeningKey({ tokens, status }: Provision): string | undefined {
  const opening = tokens.slice(0, NAME_TOKEN_COUNT).filter(isContentWord);
  return status && opening.length === NAME_TOKEN_COUNT
    ? `${status}|${joinStems(opening)}`
    : undefined;
}

/** Two exclusions that each narrow one category in their own way are not the same provision. */
function getCategoryKey({ category, item }: Provision): string | undefined {
  return category && item && !item.isPartial ? `${category.id}|${item.kind}` : undefined;
}

/** Pairs a category that only one version covers with the other version's exclusion of it. */
function pairCoverWithExclusion(
  alignment: Alignment,
  previous: VersionIndex,
  current: VersionIndex,
): void {
  pairByKey(alignment, (provision) => {
    const { category, status } = provision;
    if (!category || !status) return undefined;
    const wasCovered = previous.coveredCategoryIds.has(category.id);
    if (wasCovered === current.coveredCategoryIds.has(category.id)) return undefined;
    const isInCoveringVersion = alignment.removed.has(provision) === wasCovered;
    return isInCoveringVersion === (status === "covered") ? category.id : undefined;
  });
}

function addPair(alignment: Alignment, pair: ProvisionPair): void {
  alignment.pairs.push(pair);
  alignment.removed.delete(pair.previous);
  alignment.added.delete(pair.current);
}

function pairByKey(
  alignment: Alignment,
  getKey: (provision: Provision) => string | undefined,
): void {
  const candidatesByKey = groupBy(alignment.added, getKey);
  candidatesByKey.delete(undefined);
  for (const previous of alignment.removed) {
    const current = candidatesByKey.get(getKey(previous))?.shift();
    if (current) addPair(alignment, { previous, current });
  }
}

/** Pairs sentences that differ only in figures, where both versions have equally many of them. */
function pairByTemplate(alignment: Alignment): void {
  const getKey = ({ clause, template }: Provision): string => `${clause.subject}|${template}`;
  const previousGroups = groupBy(alignment.removed, getKey);
  const currentGroups = groupBy(alignment.added, getKey);
  pairByKey(alignment, (provision) => {
    const key = getKey(provision);
    return previousGroups.get(key)?.length === currentGroups.get(key)?.length ? key : undefined;
  });
}

function pairBySimilarity(alignment: Alignment): void {
  const postings = groupBy(
    [...alignment.added].flatMap((current) =>
      [...current.contentStems].map((stem) => ({ stem, current })),
    ),
    ({ stem }) => stem,
  );
  const candidates = [...alignment.removed].flatMap((previous) => {
    const hits = [...previous.contentStems].flatMap((stem) => postings.get(stem) ?? []);
    return [...groupBy(hits, ({ current }) => current)]
      .map(([current, { length }]) => ({
        pair: { previous, current },
        similarity: getSimilarity(previous, current, length),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  });
  for (const { pair } of candidates.sort((first, second) => second.similarity - first.similarity)) {
    if (alignment.removed.has(pair.previous) && alignment.added.has(pair.current)) {
      addPair(alignment, pair);
    }
  }
}

function getSimilarity(previous: Provision, current: Provision, sharedStemCount: number): number {
  const dice = (2 * sharedStemCount) / (previous.contentStems.size + current.contentStems.size);
  if (!previous.category || !current.category) return dice;
  if (previous.category !== current.category) return dice - DIFFERENT_CATEGORY_PENALTY;
  return previous.status === current.status ? dice + SAME_CATEGORY_BONUS : dice;
}

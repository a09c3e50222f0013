import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { buildDetailLine } from "./detail-line.ts";
import { isGeneralExcess, type ItemDraft } from "./item-draft.ts";
import type { ItemTitle } from "./item-titles.ts";
import { COVERAGE_ITEM_KINDS, type CoverageItem } from "./items.types.ts";

const KEY_ITEM_COUNT = 10;
/** A list that is barely longer than the key items is shown whole. */
const MAX_UNSPLIT_ITEM_COUNT = 12;
const UNCATEGORIZED_WEIGHT = 3.5;
const NARROW_TITLE_FACTOR = 0.4;
const GENERAL_EXCESS_WEIGHT = 12;
const FALLBACK_TOPIC = "Other";

const BARE_LIMIT_TITLE = /^(?:sub.?|other )?limit$/i;

const TITLE_BONUSES: Record<ItemTitle["titleSource"], number> = {
  name: 1.5,
  phrase: 0.5,
  category: 0,
  fragment: -1.5,
  fallback: -2,
};

function getWeight(draft: ItemDraft): number {
  const { kind, categories, isPartial, isBroad, amount } = draft;
  if (isGeneralExcess(draft)) return GENERAL_EXCESS_WEIGHT;
  if (amount === 0) return 0;
  const circumstances = categories.filter(({ isCircumstance }) => isCircumstance);
  if (kind === "excluded" && circumstances.length > 0)
    return Math.max(...circumstances.map(({ weight }) => weight));
  const isRow = draft.clause.form === "table_row";
  const [category] = categories;
  if (!category) return UNCATEGORIZED_WEIGHT;
  // A heading that joins several benefits is a main section.
  if (
    kind === "covered" &&
    draft.titleSource === "name" &&
    categories.length - circumstances.length > 1 &&
    !isRow
  )
    return category.weight - 1;
  if (isBroad && !isPartial && !category.isCircumstance) return category.weight;
  // "Theft of keys" and "theft by a lodger" matter less than theft itself.
  return (category.weight + UNCATEGORIZED_WEIGHT) * NARROW_TITLE_FACTOR;
}

/** What raises or lowers an item's importance, besides its category and its title. */
const ADJUSTMENTS: [applies: (draft: ItemDraft) => boolean, points: number][] = [
  [({ isBroad }) => isBroad, 1],
  [({ kind, clause }) => kind !== "excluded" && clause.form === "table_row", 1],
  [({ kind, scopes, tiers }) => kind === "excluded" && scopes.length + tiers.length === 0, 1],
  [
    ({ kind, titleSource, documentKind }) =>
      kind === "covered" && titleSource === "category" && documentKind === "booklet",
    -3,
  ],
  [
    ({ kind, amount, amountText }) =>
      kind === "limit" && amount === null && amountText !== "Unlimited",
    -3,
  ],
  [({ kind, scopes }) => (kind === "limit" || kind === "excess") && scopes.length > 0, -5],
  [({ kind, title }) => kind === "limit" && BARE_LIMIT_TITLE.test(title), -3],
  [({ isOptional }) => isOptional, -3],
];

function scoreDraft(draft: ItemDraft): number {
  return ADJUSTMENTS.reduce(
    (score, [applies, points]) => (applies(draft) ? score + points : score),
    getWeight(draft) + TITLE_BONUSES[draft.titleSource],
  );
}

/** Takes the best item of each category first, so that one subject doesn't fill the list. */
function selectKeyDrafts(rankedDrafts: ItemDraft[]): Set<ItemDraft> {
  if (rankedDrafts.length <= MAX_UNSPLIT_ITEM_COUNT) return new Set(rankedDrafts);
  const getSubject = ({ categories, title }: ItemDraft): string => categories[0]?.title ?? title;
  const leaders = new Map<string, ItemDraft>();
  for (const draft of rankedDrafts) {
    if (leaders.size === KEY_ITEM_COUNT) break;
    // Buildings and contents can each have a "Theft".
    const isRepeated = [...leaders.values()].some(({ title }) => title === draft.title);
    if (!isRepeated && !leaders.has(getSubject(draft))) leaders.set(getSubject(draft), draft);
  }
  // The same row's figures for the other cover levels are key too, since the user sees one level.
  return new Set(
    rankedDrafts.filter((draft) => {
      const leader = leaders.get(getSubject(draft));
      return draft === leader || (draft.tiers.length > 0 && draft.clause === leader?.clause);
    }),
  );
}

function findTopic({ categories, clause }: ItemDraft, product: Product): string {
  const findBenefit = (text: string): CoverageCategory | undefined =>
    matchCategories(text, product, clause.headingPath).find(
      ({ isCircumstance }) => !isCircumstance,
    );
  const [category] = categories;
  if (category && !category.isCircumstance && clause.role !== "exclusion") return category.topic;
  const sectionBenefit =
    clause.subject === null
      ? undefined
      : findBenefit([clause.subject, ...clause.headingPath.slice(1).toReversed()].join(". "));
  return (sectionBenefit ?? category)?.topic ?? FALLBACK_TOPIC;
}

function toItem(draft: ItemDraft, isKey: boolean, product: Product): CoverageItem {
  const { kind, title, amount, amountText, currency, isPartial, isOptional, tiers, quote } = draft;
  const [category = null, ...otherCategories] = draft.categories.map(({ id }) => id);
  const detail = buildDetailLine(draft.detail, draft.scopes);
  const topic = findTopic(draft, product);
  return {
    kind,
    title,
    detail,
    amount,
    amountText,
    currency,
    category,
    otherCategories,
    isPartial,
    topic,
    isKey,
    isOptional,
    tiers,
    quote,
  };
}

/** Orders the items of each kind by importance, with the key items first. */
export function rankItems(drafts: ItemDraft[], product: Product): CoverageItem[] {
  return COVERAGE_ITEM_KINDS.flatMap((kind) => {
    const rankedDrafts = drafts
      .filter((draft) => draft.kind === kind)
      .map((draft) => ({ draft, score: scoreDraft(draft) }))
      .sort(
        (left, right) =>
          right.score - left.score || left.draft.clause.index - right.draft.clause.index,
      )
      .map(({ draft }) => draft);
    const keyDrafts = selectKeyDrafts(rankedDrafts);
    const otherDrafts = rankedDrafts.filter((draft) => !keyDrafts.has(draft));
    return [...keyDrafts, ...otherDrafts].map((draft) =>
      toItem(draft, keyDrafts.has(draft), product),
    );
  });
}

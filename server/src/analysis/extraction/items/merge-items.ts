import { groupBy } from "../../group-by.ts";
import { isSectionHeading } from "../clauses/labels.ts";
import type { DocumentKind, PolicyFacts } from "../fields/fields.types.ts";
import { isUnderCoverHeading } from "./covered-items.ts";
import { TIER_DEPENDENT_DETAIL } from "./cell-details.ts";
import { isGeneralExcess, type ItemDraft } from "./item-draft.ts";
import { containsQuote } from "./quote-ranges.ts";

/** Where documents disagree, the one whose kind comes first wins. */
const KIND_PRECEDENCE: DocumentKind[] = [
  "amendment",
  "schedule",
  "renewal_notice",
  "summary",
  "booklet",
];

/** A shorter statement, such as "We'll put things right", only introduces its benefit. */
const MIN_FULL_STATEMENT_LENGTH = 120;

/** Exclusions whose details agree this far would read as the same line. */
const MAX_COMPARED_DETAIL_LENGTH = 120;

const OVERVIEW_HEADING = /\b(?:summary|overview|glance|introduction|faqs?)\b/i;

/** Maps each document to its rank, from 0 for the most authoritative. Equal documents share one. */
function rankDocuments({ documents }: PolicyFacts): Map<string, number> {
  return new Map(
    documents.map(({ documentId, kinds, issueDate }) => {
      const kindRank = KIND_PRECEDENCE.findIndex((kind) => kinds.includes(kind));
      const newerAmendments = documents.filter(
        (other) => other.kinds.includes("amendment") && (other.issueDate ?? "") > (issueDate ?? ""),
      );
      return [documentId, kindRank === 0 ? newerAmendments.length : documents.length + kindRank];
    }),
  );
}

function isRow({ clause }: ItemDraft): boolean {
  return clause.form === "table_row";
}

function getFigure({ kind, amount, clause }: ItemDraft): number | null {
  return kind === "covered"
    ? (clause.amounts.find(({ meaning }) => meaning === "limit")?.value ?? null)
    : amount;
}

/** Rates how well a draft explains its benefit. Each signal outweighs all later ones. */
function rateCover(draft: ItemDraft): number {
  const { clause, titleSource, detail, quote } = draft;
  // The promise right under "Benefit" or "Insuring agreement" grants the cover that it names.
  const isGrant =
    clause.subject === null &&
    clause.separator === null &&
    clause.roleSource === "wording" &&
    isUnderCoverHeading(clause);
  const signals = [
    !isRow(draft) && detail !== "" && (titleSource !== "category" || isGrant),
    titleSource === "name" || isGrant,
    isGrant || (clause.subject !== null && isUnderCoverHeading(clause)),
    titleSource !== "category",
    !clause.headingPath.slice(-2).some((heading) => OVERVIEW_HEADING.test(heading)),
    clause.headingPath.some(isSectionHeading),
    clause.roleSource !== "heading" || clause.label !== null,
    quote.text.length >= MIN_FULL_STATEMENT_LENGTH,
  ];
  return signals.reduce((rating, signal) => 2 * rating + Number(signal), 0);
}

/** A row that gives the figure for the user's own cover level says more than the wording does. */
function hasScheduledFigure({ clause, detail }: ItemDraft): boolean {
  return (
    detail !== TIER_DEPENDENT_DETAIL &&
    new Set(clause.amounts.flatMap(({ tiers, value }) => (tiers.length > 0 ? [value] : []))).size >
      1
  );
}

function mergeCover(drafts: ItemDraft[]): ItemDraft[] {
  const best =
    drafts.find(hasScheduledFigure) ??
    drafts.toSorted((left, right) => rateCover(right) - rateCover(left))[0];
  if (!best) return [];
  const { title, titleSource } =
    [best, ...drafts].find((draft) => draft.titleSource === "name") ?? best;
  const row = drafts.find(isRow) ?? best;
  return [
    {
      ...best,
      title,
      titleSource,
      tiers: row.tiers,
      isOptional: row.isOptional || best.isOptional,
    },
  ];
}

function mergeAmounts(drafts: ItemDraft[]): ItemDraft[] {
  const groups = groupBy(
    drafts,
    ({ amount, amountText, detail }) => amount ?? amountText ?? detail,
  );
  return [...groups.values()].flatMap((equals) => {
    const [first] = equals;
    if (!first) return [];
    const tiers =
      first.tiers.length === 0 ? [] : [...new Set(equals.flatMap((draft) => draft.tiers))];
    // A table gives the figure, and the wording what it is for.
    const wording = equals.find((draft) => !isRow(draft) && draft.clause.amounts.length === 1);
    return { ...first, tiers, detail: first.detail || (wording?.detail ?? "") };
  });
}

/** An exclusion that several sections repeat is listed once, as the policy-wide one if there is one. */
function mergeExclusions(drafts: ItemDraft[]): ItemDraft[] {
  const outerDrafts = drafts.filter(
    (draft) => !drafts.some((other) => other !== draft && containsQuote(other.quote, draft.quote)),
  );
  const groups = groupBy(
    outerDrafts,
    ({ detail, tiers }) =>
      `${tiers.join()} ${detail.slice(0, MAX_COMPARED_DETAIL_LENGTH).toLowerCase()}`,
  );
  return [...groups.values()].flatMap((repeats) => {
    const [first] = repeats;
    const scopes = [...new Set(repeats.flatMap((draft) => draft.scopes))];
    return (
      repeats.find((draft) => draft.scopes.length === 0) ?? (first ? { ...first, scopes } : [])
    );
  });
}

/** Two rows or two sections of one document are two benefits, however alike their names are. */
function areListedApart(left: ItemDraft, right: ItemDraft): boolean {
  if (left.quote.documentId !== right.quote.documentId) return false;
  const isSection = (draft: ItemDraft): boolean =>
    draft.kind === "covered" &&
    draft.titleSource === "name" &&
    !isRow(draft) &&
    draft.detail !== "";
  return (
    (isRow(left) && isRow(right)) ||
    (isSection(left) && isSection(right) && left.clause.sectionIndex !== right.clause.sectionIndex)
  );
}

/** "Baggage | £1,500" in a table and "Baggage and money: up to £1,500" are one benefit. */
function isSameBenefit(left: ItemDraft, right: ItemDraft): boolean {
  if (left.title === right.title) return true;
  if (isGeneralExcess(left)) return left.quote.documentId !== right.quote.documentId;
  if (areListedApart(left, right)) return false;
  const isMention = left.titleSource === "category" || right.titleSource === "category";
  if (
    left.isBroad &&
    right.isBroad &&
    (isMention || left.categories.length === right.categories.length)
  )
    return true;
  return (
    (isRow(left) || isRow(right)) &&
    getFigure(left) !== null &&
    getFigure(left) === getFigure(right)
  );
}

/** Only drafts with equal keys can be duplicates. Buildings and contents each have their own "Fire". */
function getBucketKey(draft: ItemDraft): string {
  const { kind, categories, title } = draft;
  if (isGeneralExcess(draft)) return kind;
  return `${kind} ${kind === "excluded" ? title : (categories[0]?.id ?? title)}`;
}

function groupByBenefit(drafts: ItemDraft[]): ItemDraft[][] {
  return [...groupBy(drafts, getBucketKey).values()].flatMap((bucket) => {
    const groups: ItemDraft[][] = [];
    for (const draft of bucket) {
      const group = groups.find((members) =>
        members.some((member) => isSameBenefit(member, draft)),
      );
      if (group) group.push(draft);
      else groups.push([draft]);
    }
    return groups;
  });
}

/** Merges the items that say the same, and drops those that a more authoritative document replaces. */
export function mergeDuplicates(drafts: ItemDraft[], facts: PolicyFacts): ItemDraft[] {
  const ranks = rankDocuments(facts);
  const getRank = ({ quote }: ItemDraft): number => ranks.get(quote.documentId) ?? Infinity;
  const inReadingOrder = drafts.toSorted((left, right) => left.clause.index - right.clause.index);
  return groupByBenefit(inReadingOrder).flatMap((group) => {
    const kind = group[0]?.kind;
    if (kind === "excluded") return mergeExclusions(group);
    const bestFigureRank = Math.min(
      ...group.filter((draft) => getFigure(draft) !== null).map(getRank),
    );
    const prevailing = group.filter((draft) => getRank(draft) <= bestFigureRank);
    return kind === "covered" ? mergeCover(prevailing) : mergeAmounts(prevailing);
  });
}

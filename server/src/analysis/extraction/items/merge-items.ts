import { groupBy } from "../../group-by.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { isSectionHeading } from "../clauses/labels.ts";
import type { DocumentKind, PolicyFacts } from "../fields/fields.types.ts";
import type { ItemDraft } from "./item-draft.ts";

/** Where documents disagree, the one whose kind comes first wins. */
const KIND_PRECEDENCE: DocumentKind[] = [
  "amendment",
  "schedule",
  "renewal_notice",
  "summary",
  "booklet",
];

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

/** A benefit's own section explains it better than a table row, a summary or a mention does. Each signal outweighs all later ones. */
function rateCover({ clause, titleSource, detail }: ItemDraft): number {
  const isExplained = clause.form !== "table_row" && detail !== "" && titleSource !== "category";
  const signals = [
    isExplained,
    titleSource === "name",
    clause.subject !== null && findHeadingRole(clause.headingPath.at(-1) ?? "") === "cover",
    !clause.headingPath.slice(-2).some((heading) => OVERVIEW_HEADING.test(heading)),
    clause.headingPath.some(isSectionHeading),
    clause.roleSource !== "heading" || clause.label !== null,
  ];
  return signals.reduce((rating, signal) => 2 * rating + Number(signal), 0);
}

function mergeCover(drafts: ItemDraft[]): ItemDraft[] {
  const [best] = drafts.toSorted((left, right) => rateCover(right) - rateCover(left));
  if (!best) return [];
  const name = [best, ...drafts].find(({ titleSource }) => titleSource === "name");
  const row = drafts.find(({ clause }) => clause.form === "table_row");

  return [
    {
      ...best,
      ...(name && { title: name.title, titleSource: name.titleSource }),
      tiers: row?.tiers ?? best.tiers,
      isOptional: row?.isOptional === true || best.isOptional,
    },
  ];
}

function mergeAmounts(drafts: ItemDraft[]): ItemDraft[] {
  return [
    ...groupBy(drafts, ({ amount, amountText, detail }) => amount ?? amountText ?? detail).values(),
  ].flatMap((equals) => {
    const [first] = equals;
    if (!first) return [];
    const tiers =
      first.tiers.length === 0 ? [] : [...new Set(equals.flatMap((draft) => draft.tiers))];
    // A table gives the name, and the wording the basis of the figure.
    const wording = equals.find(
      ({ clause }) => clause.form !== "table_row" && clause.amounts.length === 1,
    );
    const isBare = first.detail === `Up to ${first.amountText}`;
    return { ...first, tiers, detail: isBare && wording ? wording.detail : first.detail };
  });
}

/** An exclusion that several sections repeat is listed once, as the policy-wide one if there is one. */
function mergeExclusions(drafts: ItemDraft[]): ItemDraft[] {
  const isQuotedBy = ({ quote }: ItemDraft, other: ItemDraft): boolean =>
    other.quote.page === quote.page &&
    other.quote.documentId === quote.documentId &&
    other.quote.startOffset < quote.startOffset &&
    other.quote.endOffset >= quote.endOffset;
  const outerDrafts = drafts.filter((draft) => !drafts.some((other) => isQuotedBy(draft, other)));
  const groups = groupBy(
    outerDrafts,
    ({ detail, tiers }) => `${tiers.join()} ${detail.toLowerCase()}`,
  );
  return [...groups.values()].flatMap((repeats) => {
    const [first] = repeats;
    const policyWide = repeats.find(({ scopes }) => scopes.length === 0);
    return (
      policyWide ??
      (first ? { ...first, scopes: [...new Set(repeats.flatMap(({ scopes }) => scopes))] } : [])
    );
  });
}

function getLimit({ kind, amount, clause }: ItemDraft): number | null {
  return kind === "covered"
    ? (clause.amounts.find(({ meaning }) => meaning === "limit")?.value ?? null)
    : amount;
}

/** "Baggage | £1,500" in a table and "Baggage and money: up to £1,500" are one benefit. */
function isSameBenefit(left: ItemDraft, right: ItemDraft): boolean {
  if (left.title === right.title) return true;
  if (left.kind === "excluded" || !left.categories[0] || left.categories[0] !== right.categories[0])
    return false;
  if (
    left.clause.form === "table_row" &&
    right.clause.form === "table_row" &&
    left.quote.documentId === right.quote.documentId
  )
    return false;
  // Two headings of one document's wording name two benefits, however alike they are.
  const areSections = [left, right].every(
    ({ kind, titleSource, clause, detail }) =>
      kind === "covered" && titleSource === "name" && clause.form !== "table_row" && detail !== "",
  );
  if (
    areSections &&
    left.clause.sectionIndex !== right.clause.sectionIndex &&
    left.quote.documentId === right.quote.documentId
  )
    return false;
  const areEquallyBroad =
    left.isBroad && right.isBroad && left.categories.length === right.categories.length;
  const isMention = left.titleSource === "category" || right.titleSource === "category";
  return (
    areEquallyBroad ||
    (isMention && left.isBroad && right.isBroad) ||
    (getLimit(left) !== null && getLimit(left) === getLimit(right))
  );
}

function groupByBenefit(drafts: ItemDraft[]): ItemDraft[][] {
  // A home policy's buildings and contents sections each have a "Fire" of their own.
  const getBucket = ({ kind, categories, title }: ItemDraft): string =>
    `${kind} ${kind === "excluded" ? title : (categories[0]?.id ?? title)}`;
  return [...groupBy(drafts, getBucket).values()].flatMap((bucket) => {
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
    const bestRank = Math.min(...group.map(getRank));
    const prevails = (draft: ItemDraft): boolean => getRank(draft) === bestRank;
    if (kind !== "covered") return mergeAmounts(group.filter(prevails));
    return mergeCover(group.filter((draft) => prevails(draft) || getLimit(draft) === null));
  });
}

import { getBenefitKey } from "../../lexicon/categories/match-categories.ts";
import { getProduct } from "../clauses/apply-schedule.ts";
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

function groupBy(drafts: ItemDraft[], getKey: (draft: ItemDraft) => string): ItemDraft[][] {
  const groups = new Map<string, ItemDraft[]>();
  for (const draft of drafts) {
    const key = getKey(draft);
    groups.set(key, [...(groups.get(key) ?? []), draft]);
  }
  return [...groups.values()];
}

/** Wording explains a benefit better than a table row does, and its own section better than a mention. */
function rateCover({ clause, titleSource, detail }: ItemDraft): number {
  const isWording = clause.form !== "table_row" && clause.roleSource !== "heading";
  return 4 * Number(titleSource === "name") + 2 * Number(isWording) + Number(detail !== "");
}

function mergeCover(drafts: ItemDraft[]): ItemDraft[] {
  const [best] = drafts.toSorted((left, right) => rateCover(right) - rateCover(left));
  if (!best) return [];
  const row = drafts.find(({ clause }) => clause.form === "table_row");
  const namesakes = drafts.filter(({ title }) => title === best.title);
  return [
    {
      ...best,
      tiers: row?.tiers ?? best.tiers,
      isOptional: row?.isOptional === true || (best.isOptional && namesakes.length > 0),
    },
  ];
}

function mergeAmounts(drafts: ItemDraft[]): ItemDraft[] {
  return groupBy(drafts, ({ amount, amountText }) => `${amount ?? amountText}`).flatMap(
    (equals) => {
      const [first] = equals;
      if (!first) return [];
      const tiers =
        first.tiers.length === 0 ? [] : [...new Set(equals.flatMap((draft) => draft.tiers))];
      return { ...first, tiers };
    },
  );
}

/** An exclusion that several sections repeat is listed once, as the policy-wide one if there is one. */
function mergeExclusions(drafts: ItemDraft[]): ItemDraft[] {
  const getWording = ({ titleSource, title, quote, tiers }: ItemDraft): string =>
    `${tiers.join()} ${titleSource === "phrase" || titleSource === "name" ? title : quote.text}`.toLowerCase();
  return groupBy(drafts, getWording).flatMap(
    (repeats) => repeats.find(({ clause }) => clause.subject === null) ?? repeats.slice(0, 1),
  );
}

/** Merges the items that say the same, and drops those that a more authoritative document replaces. */
export function mergeDuplicates(drafts: ItemDraft[], facts: PolicyFacts): ItemDraft[] {
  const product = getProduct(facts);
  const ranks = rankDocuments(facts);
  const getRank = ({ quote }: ItemDraft): number => ranks.get(quote.documentId) ?? Infinity;
  const getKey = ({ kind, title, titleSource, categories }: ItemDraft): string => {
    const isCategoryTitle = titleSource === "category" || title === categories[0]?.title;
    return `${kind} ${isCategoryTitle ? categories[0]?.id : `${getBenefitKey(title, product, [categories[0]?.subject ?? ""]) || title}`}`;
  };
  const inReadingOrder = drafts.toSorted((left, right) => left.clause.index - right.clause.index);
  return groupBy(inReadingOrder, getKey).flatMap((group) => {
    const kind = group[0]?.kind;
    if (kind === "excluded") return mergeExclusions(group);
    const bestRank = Math.min(...group.map(getRank));
    const prevailing = group.filter((draft) => getRank(draft) === bestRank);
    return kind === "covered" ? mergeCover(prevailing) : mergeAmounts(prevailing);
  });
}

import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import type { CoverageItem } from "../../extraction/items/items.types.ts";
import { findCategory } from "../../lexicon/categories/categories.ts";
import type { CoverageCategory } from "../../lexicon/categories/categories.types.ts";
import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { Span } from "../../quote.types.ts";
import type { PolicyVersion } from "../comparison.types.ts";
import { groupBy } from "../../group-by.ts";
import { type Figure, findFigures } from "./figures.ts";
import { isContentWord, joinStems } from "./wording.ts";

export type CoverStatus = "covered" | "optional" | "excluded";

/** A clause together with the items that were read from it: the unit that renewals compare. */
export interface Provision {
  clause: Clause;
  /** The item that names the provision. A condition or definition has none. */
  item: CoverageItem | undefined;
  items: CoverageItem[];
  category: CoverageCategory | undefined;
  status: CoverStatus | undefined;
  title: string;
  /** True when a summary field, which is compared separately, was read from the clause. */
  isSummaryField: boolean;
  figures: Figure[];
  tokens: Token[];
  /** The text without case, inflection, punctuation and line breaks. */
  wording: string;
  /** `wording` without its figures. */
  template: string;
  contentStems: Set<string>;
}

export function buildProvisions(version: PolicyVersion): Provision[] {
  const items = version.items.filter((item) => isApplicable(item, version.selectedTier));
  const itemsByPage = groupBy(items, ({ quote }) => quote.page);
  const { premiumAmount, excessAmount } = version.facts.fields;
  const fieldQuotes = [premiumAmount, excessAmount].flatMap((field) => field?.quotes ?? []);
  return version.clauses.map((clause) => {
    const isInClause = (span: Span): boolean => doSpansIntersect(span, clause.quote);
    const pageItems = itemsByPage.get(clause.quote.page) ?? [];
    return {
      ...describeItems(
        clause,
        pageItems.filter(({ quote }) => isInClause(quote)),
      ),
      ...describeWording(clause, findFigures(clause, version)),
      clause,
      isSummaryField: fieldQuotes.some(isInClause),
    };
  });
}

/** While no tier is selected, one tier's "Not covered" says nothing about the user's cover. */
function isApplicable({ kind, tiers }: CoverageItem, selectedTier: string | null): boolean {
  if (selectedTier === null && kind === "excluded") return tiers.length === 0;
  return appliesToTier(tiers, selectedTier);
}

function doSpansIntersect(first: Span, second: Span): boolean {
  return (
    first.documentId === second.documentId &&
    first.page === second.page &&
    first.startOffset < second.endOffset &&
    second.startOffset < first.endOffset
  );
}

function describeItems(
  clause: Clause,
  items: CoverageItem[],
): Pick<Provision, "item" | "items" | "category" | "status" | "title"> {
  const item = items.find(({ kind }) => kind === "covered") ?? items[0];
  const clauseTitle = clause.definedTerm ?? clause.label ?? clause.subject ?? "Conditions";
  return {
    item,
    items,
    category: findCategory(item?.category ?? null),
    status: item && getStatus(item),
    title: item?.title ?? clauseTitle,
  };
}

function getStatus({ kind, isOptional }: CoverageItem): CoverStatus | undefined {
  if (kind === "excess") return undefined;
  if (kind === "excluded") return "excluded";
  return isOptional ? "optional" : "covered";
}

function describeWording(
  { quote, amounts }: Clause,
  figures: Figure[],
): Pick<Provision, "figures" | "tokens" | "wording" | "template" | "contentStems"> {
  const tokens = tokenizeText(quote.text);
  const figureRanges = [...amounts, ...figures];
  const words = tokens.filter(({ startOffset }) =>
    figureRanges.every(
      (range) => startOffset < range.startOffset || startOffset >= range.endOffset,
    ),
  );
  return {
    figures,
    tokens,
    wording: joinStems(tokens),
    template: joinStems(words),
    contentStems: new Set(words.filter(isContentWord).map(({ stem }) => stem)),
  };
}

import { formatMoney } from "../../format.ts";
import { COST_SHARE, EXCESS_WORD } from "../../lexicon/amount-cues.ts";
import { isStatedLimit } from "../clauses/amount-meanings.ts";
import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { describeAmount, isTotalExcess } from "./amount-details.ts";
import { findProseAmountTitle, findRowAmountTitle, SPECIAL_LIMIT_SUFFIX } from "./amount-titles.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import { createTitle, findNameTitle, type ItemTitle } from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { capitalize } from "./plain-text.ts";

const BARE_FIGURE = /^[\d,]+$/;
/** Captures what a figure is counted per, from the words after it. */
const UNIT =
  /^(?: ?\/ ?| (?:per|an?|each|for (?:each|any one)) (?:full |complete )?)(individual|person|couple|family|item|day|night|week|month|year|trip|visit|\d+ hours)\b/i;
const ITEM_LIMIT_PREFIX = /\b(?:single|any one) (?:item|article)\b[^.\d]{0,20}$/i;

interface AmountItemOptions {
  /** The titles of the covered items, by clause index. */
  benefitTitles: Map<number, ItemTitle>;
  /** The documents' own word: "excess" or "deductible". */
  excessTerm: string;
  currency: string | null;
}

/** A table that names its currency in a header prints bare figures. */
function formatAmount({ kind, text, value }: ClauseAmount, currency: string | null): string {
  if (kind === "unlimited") return "Unlimited";
  return value !== null && BARE_FIGURE.test(text) ? formatMoney(value, currency) : text;
}

/** A total stands for its parts, and a service's cost share is the detail of that service's cover. */
function isListedExcess({ amounts, role }: Clause, amount: ClauseAmount): boolean {
  if (role === "cover" && COST_SHARE.test(amount.cell?.text ?? "")) return false;
  return isTotalExcess(amount) || !amounts.some(isTotalExcess);
}

/** In "£1,500 (£300 an item)" the later figure qualifies the first and is no item of its own. */
function isListedLimit(
  { amounts }: Clause,
  amount: ClauseAmount,
  statedLimits: Set<ClauseAmount>,
): boolean {
  const { kind, cell, value } = amount;
  if (value === 0) return false;
  if (statedLimits.has(amount)) return true;
  const neighbours = amounts.filter(
    (other) => other.meaning === "limit" && (kind === "percentage" || other.cell === cell),
  );
  if (!cell && neighbours.some((other) => statedLimits.has(other))) return false;
  return amount === (neighbours.find((other) => other.kind !== "percentage") ?? neighbours[0]);
}

function findTitle(
  passage: Passage,
  amount: ClauseAmount,
  options: AmountItemOptions,
): ItemTitle | null {
  const { clause } = passage;
  const title =
    clause.form === "table_row"
      ? findRowAmountTitle(passage, amount)
      : findProseAmountTitle(passage, amount, options.benefitTitles.get(clause.index) ?? null);
  if (amount.meaning !== "excess" || (title && EXCESS_WORD.test(title.title))) return title;
  const [, nextWord = ""] = clause.quote.text.slice(amount.endOffset).split(" ", 2);
  const term = COST_SHARE.exec(nextWord)?.[0].toLowerCase() ?? options.excessTerm;
  return title
    ? { ...title, title: `${title.title.replace(SPECIAL_LIMIT_SUFFIX, ": special")} ${term}` }
    : createTitle(capitalize(term), "name", passage);
}

/** Returns the unit that tells a figure from its neighbour, or from its benefit's overall limit. */
function findUnit(
  { quote }: Clause,
  amount: ClauseAmount,
  { isBroad }: ItemTitle,
  listedAmounts: ClauseAmount[],
): string | null {
  const unit = UNIT.exec(quote.text.slice(amount.endOffset))?.[1]?.toLowerCase() ?? null;
  const isItemLimit =
    unit === "item" || ITEM_LIMIT_PREFIX.test(quote.text.slice(0, amount.startOffset));
  if (isBroad && isItemLimit) return "item";
  const hasNeighbour = listedAmounts.some(
    ({ meaning, value }) => meaning === amount.meaning && value !== amount.value,
  );
  return hasNeighbour && amount.tiers.length === 0 ? unit : null;
}

/** A figure that is titled by its own words applies only within the benefit that it stands under. */
function findScopes(passage: Passage, { titleSource, categories }: ItemTitle): string[] {
  const hasOwnWords = titleSource === "phrase" || titleSource === "fragment";
  const benefit =
    hasOwnWords && passage.documentKind === "booklet"
      ? findNameTitle(passage, passage.clause.subject)
      : null;
  return benefit?.categories[0] &&
    !categories.some((category) => benefit.categories.includes(category))
    ? [benefit.title]
    : [];
}

function buildPassageItems(passage: Passage, options: AmountItemOptions): ItemDraft[] {
  const { clause } = passage;
  const statedLimits = new Set(
    clause.amounts.filter(
      (amount) => amount.meaning === "limit" && isStatedLimit(clause.quote.text, amount),
    ),
  );
  const amounts = clause.amounts.filter((amount) =>
    amount.meaning === "excess"
      ? isListedExcess(clause, amount)
      : amount.meaning === "limit" && isListedLimit(clause, amount, statedLimits),
  );
  return amounts.flatMap((amount) => {
    const title = findTitle(passage, amount, options);
    if (!title) return [];
    const unit = findUnit(clause, amount, title, amounts);
    return createItemDraft(passage, title, {
      kind: amount.meaning === "excess" ? "excess" : "limit",
      title: unit ? `${title.title}, per ${unit}` : title.title,
      isBroad: title.isBroad && unit === null,
      scopes: findScopes(passage, title),
      detail: describeAmount(passage, amount, title.title),
      amount: amount.kind === "money" ? amount.value : null,
      amountText: formatAmount(amount, options.currency),
      currency: amount.currency,
      tiers: amount.tiers,
      quote: clause.quote,
    });
  });
}

/** Returns the items of the kinds `limit` and `excess` that have a figure. */
export function buildAmountItems(passages: Passage[], options: AmountItemOptions): ItemDraft[] {
  return passages.flatMap((passage) => buildPassageItems(passage, options));
}

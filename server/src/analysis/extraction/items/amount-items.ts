import { formatMoney } from "../../format.ts";
import { EXCESS_WORD } from "../../lexicon/amount-cues.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { BASIS_LABEL } from "../../lexicon/table-cues.ts";
import { findAmountMeaning } from "../clauses/amount-meanings.ts";
import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { findAmountSentence, findProseAmountTitle, findRowAmountTitle } from "./amount-titles.ts";
import { describeCellAmount, getDescription } from "./details.ts";
import { createItemDraft, type ItemDraft, type ItemTitle } from "./item-draft.ts";
import type { Passage } from "./passages.ts";
import { capitalize, formatDetail, toSentenceCase } from "./plain-text.ts";

/** A longer run-up is dropped from a detail line, so that the figure stays visible. */
const MAX_RUN_UP_LENGTH = 90;

const FIGURE_INTRODUCTION =
  /\b(?:up to|a maximum of|not (?:more than|exceeding)|limited to|an? (?:\w+ ){0,2}(?:limit|excess|deductible) of|the first) $/i;
const LAST_PHRASE = /(?:[,;:]| or| and| for) (.{15,})$/;
const BARE_FIGURE = /^[\d,]+$/;
const COST_SHARE_TERM = /^ (co-?insurance|co-?pay(?:ment)?)\b/i;
const BASIS =
  /^(?: ?\/ ?| (?:per|an?|each|for (?:each|any one)) )(individual|person|couple|family|item|day|night|week|month|year|trip|visit)\b/i;
const TOTAL_COLUMN = /^total\b/i;
/** A header that says when its column's figure applies. */
const TELLING_COLUMN =
  /\b(?:per|each|annual|lifetime|single|item|repair|replace\w*|network|individual|family|couple|adult|child\w*|compulsory|voluntary|aged?|driver|veh\w*)\b/i;

export interface AmountItemOptions {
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

function describeRowAmount(
  { amounts, label }: Clause,
  amount: ClauseAmount,
  title: string,
): string {
  const header = amount.cell?.header ?? "";
  if (TOTAL_COLUMN.test(header)) {
    const parts = amounts.filter((part) => part !== amount && part.meaning === amount.meaning);
    if (parts.length > 0)
      return parts
        .map(({ text, cell }) => `${text} ${cell?.header.toLowerCase() ?? ""}`)
        .join(" + ");
  }
  const description = describeCellAmount(amount);
  if (label && BASIS_LABEL.test(label))
    return `${toSentenceCase(label)}: ${description.replace("Up to ", "")}`;
  const isHeaderTelling =
    amount.tiers.length === 0 &&
    header.length <= 30 &&
    TELLING_COLUMN.test(header) &&
    toSentenceCase(header) !== title;
  return isHeaderTelling
    ? `${toSentenceCase(header)}: ${description.replace("Up to ", "")}`
    : description;
}

/** Keeps the last phrase before a figure that ends its sentence, and else only "up to". */
function shortenRunUp(before: string, after: string): string {
  const lastPhrase =
    countContentWords(after) < 2
      ? LAST_PHRASE.exec(before.slice(-MAX_RUN_UP_LENGTH))?.[1]
      : undefined;
  return lastPhrase ?? FIGURE_INTRODUCTION.exec(before)?.[0] ?? "";
}

function describeProseAmount(
  { clause, text: passageText }: Passage,
  amount: ClauseAmount,
  title: string,
): string {
  const text = clause.form === "table_row" ? (clause.cells[0]?.text ?? "") : clause.quote.text;
  const { before, after } = findAmountSentence(text, amount);
  const list =
    text.endsWith(after) && clause.form !== "table_row" ? (passageText.split(text)[1] ?? "") : "";
  const runUp = before.length <= MAX_RUN_UP_LENGTH ? before : shortenRunUp(before, after);
  return formatDetail(getDescription(runUp + amount.text + after + list, clause.label ?? title));
}

/** In "£1,500 (£300 an item)" the later figure qualifies the first and is no item of its own. */
function selectAmounts({ amounts, quote, role }: Clause): ClauseAmount[] {
  const hasTotal = amounts.some(
    ({ cell, meaning }) => meaning === "excess" && TOTAL_COLUMN.test(cell?.header ?? ""),
  );
  return amounts.filter((amount) => {
    const { meaning, cell, kind, value } = amount;
    if (meaning === "excess") {
      // A health plan's cost share for one service is the detail of that service's cover.
      const isCostShare = role === "cover" && /co-?insurance|co-?pay/i.test(cell?.text ?? "");
      return !isCostShare && (!hasTotal || TOTAL_COLUMN.test(cell?.header ?? ""));
    }
    if (meaning === "other" || value === 0) return false;
    const siblings = amounts.filter(
      (other) =>
        other.meaning === "limit" &&
        (kind === "percentage" ||
          (other.cell?.text === cell?.text && other.cell?.header === cell?.header)),
    );
    const isStatedLimit = (other: ClauseAmount): boolean =>
      other.kind === "money" && findAmountMeaning(quote.text, other) === "limit";
    const main =
      (cell ? undefined : siblings.find(isStatedLimit)) ??
      siblings.find((other) => other.kind !== "percentage") ??
      siblings[0];
    return amount === main || isStatedLimit(amount);
  });
}

function buildAmountItem(
  passage: Passage,
  amount: ClauseAmount,
  options: AmountItemOptions,
): ItemDraft | null {
  const { clause } = passage;
  const kind = amount.meaning === "excess" ? "excess" : "limit";
  const after = clause.quote.text.slice(amount.endOffset);
  const excessTerm = COST_SHARE_TERM.exec(after)?.[1]?.toLowerCase() ?? options.excessTerm;
  const generalExcess: ItemTitle = {
    title: capitalize(excessTerm),
    titleSource: "name",
    categories: [],
    isBroad: false,
  };
  const ownTitle =
    clause.form === "table_row"
      ? findRowAmountTitle(passage, amount)
      : findProseAmountTitle(passage, amount, options.benefitTitles.get(clause.index) ?? null);
  const title = ownTitle ?? (kind === "excess" ? generalExcess : null);
  if (!title) return null;
  const name =
    kind === "excess" && !EXCESS_WORD.test(title.title)
      ? `${title.title} ${excessTerm}`
      : title.title;
  const hasSibling =
    amount.tiers.length === 0 &&
    selectAmounts(clause).some((other) => other.meaning === kind && other.value !== amount.value);
  const basis = hasSibling ? BASIS.exec(after)?.[1] : undefined;
  const detail = amount.cell
    ? describeRowAmount(clause, amount, title.title)
    : describeProseAmount(passage, amount, title.title);
  return createItemDraft(passage, {
    quote: clause.quote,
    kind,
    title: basis ? `${name}, per ${basis.toLowerCase()}` : name,
    titleSource: title.titleSource,
    categories: title.categories,
    isBroad: title.isBroad,
    detail: detail.toLowerCase() === amount.text.toLowerCase() ? "" : detail,
    amount: amount.kind === "money" ? amount.value : null,
    amountText: formatAmount(amount, options.currency),
    currency: amount.currency,
    tiers: amount.tiers,
  });
}

/** Returns the items of the kinds `limit` and `excess`. */
export function buildAmountItems(passages: Passage[], options: AmountItemOptions): ItemDraft[] {
  return passages.flatMap((passage) =>
    selectAmounts(passage.clause).flatMap(
      (amount) => buildAmountItem(passage, amount, options) ?? [],
    ),
  );
}

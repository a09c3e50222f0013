import { FIGURE_PREAMBLE } from "../../lexicon/detail-wording.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { applyRewrites, type Rewrite } from "../../lexicon/rewrites.ts";
import { BASIS_LABEL } from "../../lexicon/table-cues.ts";
import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { cleanLabel } from "../clauses/labels.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import {
  describeCellAmount,
  getCellText,
  hasUnnamedAlternative,
  TIER_DEPENDENT_DETAIL,
} from "./cell-details.ts";
import { getDescription } from "./description.ts";
import { formatDetail } from "./detail-line.ts";
import type { Passage } from "./passages.ts";
import { capitalize, toSentenceCase } from "./plain-text.ts";

/** More text before a figure is dropped from a detail line, so that the figure stays visible. */
const MAX_PREFIX_LENGTH = 90;
const MAX_BASIS_HEADER_LENGTH = 30;

const FIGURE_INTRODUCTION =
  /\b(?:up to|a maximum of|not (?:more than|exceeding)|limited to|an? (?:\w+ ){0,2}(?:limit|excess|deductible) of|the first) $/i;
const LAST_PHRASE = /(?:[,;:]| or| and| for) (.{15,})$/;
const MAXIMUM_WITH_OBJECT = /^the most .{2,20}? (?:pay|claim) ((?:for|under|in|on) .+) is $/i;
const FIGURE_LABEL = /^([^:]{3,40}): $/;
const FIGURE_NOUN = /^ (?:excess|deductible|limit)(?: (?:that )?applies(?! to))?/i;
const FIGURE_BASIS = /^(?:$| (?:per|an?|for|of|on|in|if|when|where|towards|to|following|each)\b)/i;
const MONEY_BASIS_REWRITES: Rewrite[] = [
  [/^ of (?!th)/, " for "],
  [/^ an? (?=day|night|week|month|year|item)/, " per "],
];
const TOTAL_COLUMN = /^total\b/i;
/** A header that says when its column's figure applies. */
const BASIS_COLUMN =
  /\b(?:per|each|annual|lifetime|single|item|repair|replace\w*|network|individual|family|couple|adult|child\w*|compulsory|voluntary|aged?|driver|veh\w*)\b/i;

/** The words of a figure's sentence on either side of it. */
export interface AmountSentence {
  before: string;
  after: string;
}

export function findAmountSentence(text: string, amount: ClauseAmount): AmountSentence {
  return {
    before: splitSentenceTexts(text.slice(0, amount.startOffset)).at(-1) ?? "",
    after: splitSentenceTexts(text.slice(amount.endOffset))[0] ?? "",
  };
}

export function isTotalExcess({ meaning, cell }: ClauseAmount): boolean {
  return meaning === "excess" && TOTAL_COLUMN.test(cell?.header ?? "");
}

function findRowBasis(
  { label, amounts }: Clause,
  { cell, tiers, value }: ClauseAmount,
): string | null {
  if (label && BASIS_LABEL.test(label)) return label;
  const isSameEverywhere = amounts.length > 2 && amounts.every((other) => other.value === value);
  const header = tiers.reduce((text, tier) => text.replace(tier, ""), cell?.header ?? "").trim();
  return !isSameEverywhere && header.length <= MAX_BASIS_HEADER_LENGTH && BASIS_COLUMN.test(header)
    ? header
    : null;
}

function describeRowAmount(clause: Clause, amount: ClauseAmount): string {
  const parts = clause.amounts.filter((part) => part !== amount && part.meaning === "excess");
  if (isTotalExcess(amount) && parts.length > 0) {
    return parts.map(({ text, cell }) => `${text} ${cell?.header.toLowerCase() ?? ""}`).join(" + ");
  }
  if (hasUnnamedAlternative(clause, amount)) return TIER_DEPENDENT_DETAIL;
  const basis = findRowBasis(clause, amount);
  return basis
    ? formatDetail(`${toSentenceCase(basis)}: ${getCellText(amount)}`)
    : describeCellAmount(amount);
}

/** Keeps the last phrase before a figure that ends its sentence, and else only "up to". */
function shortenPrefix({ before, after }: AmountSentence): string {
  if (before.length <= MAX_PREFIX_LENGTH) return before;
  const lastPhrase =
    countContentWords(after) < 2
      ? LAST_PHRASE.exec(before.slice(-MAX_PREFIX_LENGTH))?.[1]
      : undefined;
  return lastPhrase ?? FIGURE_INTRODUCTION.exec(before)?.[0] ?? "";
}

function describeProseAmount(
  { clause, text }: Passage,
  amount: ClauseAmount,
  title: string,
): string {
  const isRow = clause.form === "table_row";
  const ownText = isRow ? (clause.cells[0]?.text ?? "") : clause.quote.text;
  const sentence = findAmountSentence(ownText, amount);
  const list = !isRow && ownText.endsWith(sentence.after) ? (text.split(ownText)[1] ?? "") : "";
  const statement = shortenPrefix(sentence) + amount.text + sentence.after + list;
  return formatDetail(
    getDescription(isRow ? cleanLabel(statement) : statement, clause.label ?? title),
  );
}

/** The figure stands beside the title, so "Up to £500 for each person" becomes "For each person". */
function removeFigure(detail: string, { text, kind }: ClauseAmount): string {
  const offset = detail.toLowerCase().indexOf(text.toLowerCase());
  if (offset < 0) return detail;
  const before = detail.slice(0, offset);
  const after = detail.slice(offset + text.length).replace(FIGURE_NOUN, "");
  const object = (MAXIMUM_WITH_OBJECT.exec(before) ?? FIGURE_LABEL.exec(before))?.[1];
  if (object && after === "") return capitalize(object);
  if (!FIGURE_PREAMBLE.test(before) || !FIGURE_BASIS.test(after)) return detail;
  return capitalize(
    (kind === "money" ? applyRewrites(after, MONEY_BASIS_REWRITES) : after).trimStart(),
  );
}

/** Returns the detail of a limit or an excess. It is empty when it would only repeat the figure. */
export function describeAmount(passage: Passage, amount: ClauseAmount, title: string): string {
  const detail = amount.cell
    ? describeRowAmount(passage.clause, amount)
    : describeProseAmount(passage, amount, title);
  return removeFigure(detail, amount);
}

import { formatList } from "../../comparison/phrasing.ts";
import type {
  AmountMeaning,
  Clause,
  ClauseAmount,
} from "../../extraction/clauses/clauses.types.ts";
import { formatMoney } from "../../format.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { toPlainLanguage } from "./plain-language.ts";
import { describeLocation, findBenefitName } from "./topics.ts";

const MAX_CELL_COUNT = 4;
const MAX_CELL_LENGTH = 160;
const MAX_HEADER_LENGTH = 40;
const BARE_NUMBER = /^[\d,.]+$/;
/** Marks a figure that the user pays, which "pays up to" would turn around. */
const COST_SHARE_WORD = /\b(?:ded\w*|excess|co-?pay\w*|pocket)\b/;
/** The space between two amounts of one cell. */
const AMOUNT_GAP = /(?<=[$£€][\d,.]*\d) (?=[$£€]\d)/g;
const PARENTHESIS = / ?\([^()]*\)/g;

/** Returns the clause's amounts with this meaning that apply to the user's cover level. */
export function selectAmounts(
  clause: Clause,
  meaning: AmountMeaning,
  search: Search,
): ClauseAmount[] {
  return clause.amounts.filter(
    (amount) =>
      amount.meaning === meaning && appliesToTier(amount.tiers, search.profile.selectedTier),
  );
}

/** Returns the amounts that answer the question. A price beside a cover row is never its limit. */
export function selectAskedAmounts(clause: Clause, search: Search): ClauseAmount[] {
  const { intent } = search.question;
  const isCoverRow =
    clause.form === "table_row" && ["cover", "limit", "excess"].includes(clause.role);
  const meanings: AmountMeaning[] =
    intent === "excess" || intent === "price" ? ["excess"] : ["limit", "excess"];
  if (!isCoverRow && (intent !== "excess" || clause.role === "excess")) meanings.push("other");
  return (
    meanings
      .map((meaning) => selectAmounts(clause, meaning, search))
      .find((amounts) => amounts.length > 0) ?? []
  );
}

/** A table often names its currency once, in a header, and prints bare numbers. */
function addCurrency({ kind, value, currency, text }: ClauseAmount, { profile }: Search): string {
  return kind === "money" && value !== null && BARE_NUMBER.test(text)
    ? formatMoney(value, currency ?? profile.currency)
    : text;
}

function describeCell(amount: ClauseAmount, needsHeader: boolean, search: Search): string {
  const { cell, text, tiers } = amount;
  const cellText = cell && cell.text.length <= MAX_CELL_LENGTH ? cell.text : text;
  const value = toPlainLanguage(cellText.replace(text, () => addCurrency(amount, search)))
    .replaceAll(". ", "; ")
    .replace(AMOUNT_GAP, " or ");
  if (tiers.length > 0) return `${value} on ${search.profile.selectedTier ?? tiers.join(" or ")}`;
  const header = cell?.header.replace(PARENTHESIS, "") ?? "";
  const showsHeader = needsHeader && header !== "" && header.length <= MAX_HEADER_LENGTH;
  return showsHeader ? `${value} (${toPlainLanguage(header)})` : value;
}

/** Describes a table row's amounts, to follow "Your policy": "pays up to £500 for personal money". */
export function describeRow(clause: Clause, search: Search): string | null {
  const amounts = selectAskedAmounts(clause, search);
  const needsHeader = new Set(amounts.map((amount) => amount.cell?.text)).size > 1;
  const cells = [...new Set(amounts.map((amount) => describeCell(amount, needsHeader, search)))];
  const [first] = amounts;
  if (!first || cells.length > MAX_CELL_COUNT) return null;

  const isLevelUnknown =
    cells.length > 1 &&
    amounts.every(({ tiers, cell }) => tiers.length === 0 && !cell?.header) &&
    first.meaning === "limit";
  const values = isLevelUnknown
    ? `${cells.join(" or ")}, depending on your cover level,`
    : formatList(cells);
  const label = clause.label && isNounPhrase(clause.label) ? toPlainLanguage(clause.label) : null;
  const name = findBenefitName(clause, search) ?? label;
  if (!name) return `lists ${values} ${describeLocation(clause, search)}`;

  const isBareFigure =
    first.kind === "money" &&
    values.startsWith(addCurrency(first, search)) &&
    !COST_SHARE_WORD.test(`${values} ${name}`);
  const verbs = {
    limit: "pays up to",
    excess: `has ${search.index.excessTerm === "excess" ? "an excess" : "a deductible"} of`,
    other: "lists",
  };
  if (first.meaning === "limit" && values.startsWith("up to ")) return `pays ${values} for ${name}`;
  return `${isBareFigure ? verbs[first.meaning] : "lists"} ${values} for ${name}`;
}

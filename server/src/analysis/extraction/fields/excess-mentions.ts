import { containsMoney } from "../../layout/text-patterns.ts";
import { EXCESS_LABELS } from "../../lexicon/field-labels.ts";
import type { Quote, Span } from "../../quote.types.ts";
import { type Fragment, listLeftNeighbors } from "./fragments.ts";
import { createLabelReader, type LabelMeanings } from "./label-meanings.ts";
import { buildFieldQuote, type LabelledValue, type QuoteLabels } from "./labelled-values.ts";
import { findChangeSubject, findLabelledMoney, type Money } from "./page-amounts.ts";
import type { SourceDocument } from "./source-document.types.ts";

const EXCESS_WORD_PATTERN =
  /\b(?:excess(?:es)?|xs|deductibles?|ded|first amount payable|retained limit|retention|pay the first)\b/i;
const SUFFIX_END_PATTERN = /[,;](?![^()]{0,60}\))| (?:and|which|but|unless|except) /;
const STATED_EXCESS_PATTERN =
  /\d0 (?:deductible|excess)\b|\b(?:deductible|excess)(?: of|:)? [$£€]\d/i;

const readLabel = createLabelReader(EXCESS_LABELS);
type ExcessLabel = LabelMeanings<keyof typeof EXCESS_LABELS>;

export interface ExcessMention {
  amount: number;
  /** `general` applies to every claim, `mainCover` to the policy's main cover and `section` to anything narrower. */
  scope: "general" | "mainCover" | "section";
  part: "compulsory" | "voluntary" | "total" | null;
  /** True when a word such as "standard" says that the excess is the general one. */
  isExplicit: boolean;
  isPersonal: boolean;
  quote: Quote;
}

export function findExcessMentions({
  pages,
  personalPages,
  kinds,
}: SourceDocument): ExcessMention[] {
  return pages
    .filter((page) => EXCESS_WORD_PATTERN.test(page.span.text))
    .flatMap((page) => {
      const isPersonal = personalPages.includes(page);
      const isForm = isPersonal || kinds[0] === "summary";
      return findLabelledMoney(page, { includesBareFigures: isPersonal })
        .filter(canBeExcess)
        .flatMap((money) => readMention(money, isForm) ?? [])
        .map((mention) => ({ ...mention, isPersonal }));
    });
}

/** A figure with cents, or beside a label that holds the excess itself, is that row's premium. */
function canBeExcess({ value, prefix, row }: LabelledValue<Money>): boolean {
  const rowText = row.label?.span.text ?? "";
  const followsExcess = prefix === "" && STATED_EXCESS_PATTERN.test(rowText);
  return Number.isInteger(value.value) && !followsExcess;
}

/** `isForm` is true for a schedule or summary, where the figures under an "Excess" heading are excesses. */
function readMention(
  money: LabelledValue<Money>,
  isForm: boolean,
): Omit<ExcessMention, "isPersonal"> | null {
  const { texts, labels } = selectLabels(money);
  const label = readLabel(...texts);
  const headingSpan = findExcessCorner(money) ?? money.page.getHeading(money.fragment.block);
  const heading = readLabel(headingSpan?.text);
  const part = findPart(label);
  const headerTexts = labels.column ? listHeaderTexts(money, labels.column) : [];
  const headerRow = readLabel(...headerTexts);

  const namesExcess = label.has("excess") && EXCESS_WORD_PATTERN.test(texts.join(" "));
  // A price table without a heading of its own can follow the excesses.
  const isUnderExcessHeading =
    heading.has("excess") &&
    !heading.has("unrelated") &&
    !headerRow.has("unrelated") &&
    part !== "total";
  const isPartColumn = part !== null && headerRow.has("compulsory", "voluntary");
  const isPartRow = label.has("compulsory", "voluntary") && label.unknownWordCount === 0;
  const isExcess = isForm
    ? namesExcess || isUnderExcessHeading || isPartColumn || isPartRow
    : namesExcess && !heading.has("unrelated");
  if (!isExcess || label.has("unrelated")) return null;
  return {
    amount: money.value.value,
    scope: isPartColumn ? getTableScope(label, readLabel(headerTexts.at(-1))) : getScope(label),
    part,
    isExplicit: label.has("general"),
    quote: buildFieldQuote(money.page, money.sentence, {
      ...labels,
      heading: namesExcess ? null : headingSpan,
    }),
  };
}

function selectLabels(money: LabelledValue<Money>): { texts: string[]; labels: QuoteLabels } {
  const { prefix, suffix, leadIn, row, column } = money;
  const [suffixPhrase = ""] = suffix.split(SUFFIX_END_PATTERN);
  const texts = [prefix, suffixPhrase, findChangeSubject(money) ?? ""];
  const ownLabel = readLabel(...texts);
  if (findPart(ownLabel) && EXCESS_WORD_PATTERN.test(leadIn)) texts.push("excess");

  const rowFragment = findRowLabel(money);
  const rowLabel = readLabel(rowFragment?.span.text);
  const columnLabel = readLabel(column.label?.span.text);
  // In a grid of labels over values, and beside a whole entry, the text to the left is another value.
  const isGridCell = columnLabel.has("excess") && !column.hasSiblings;
  const isWholeEntry = ownLabel.has("excess") && prefix.includes(":");
  const usesRow =
    !(isGridCell || isWholeEntry) || rowLabel.has("section", "mainCover", "excess", "unrelated");
  const isHeader =
    row.hasSiblings ||
    !rowFragment ||
    columnLabel.has("excess", "unrelated") ||
    findPart(columnLabel) !== null;
  const usesColumn =
    isHeader && !ownLabel.has("excess") && (row.hasSiblings || !rowLabel.has("excess"));
  const labels = { row: usesRow ? rowFragment : null, column: usesColumn ? column.label : null };
  return { texts: [...texts, labels.row?.span.text ?? "", labels.column?.span.text ?? ""], labels };
}

/** Returns the header of the row labels when it says that they are excesses, as in "Excess | Amount". */
function findExcessCorner({ fragment: { block } }: LabelledValue<Money>): Span | undefined {
  const labelCell =
    block.kind === "table_row" && block.cells.length === 2 ? block.cells[0] : undefined;
  if (!labelCell || containsMoney(labelCell.span.text)) return undefined;
  return labelCell.columnHeaders.find(({ text }) => EXCESS_WORD_PATTERN.test(text));
}

/** "Total (compulsory + voluntary)" is the total, and "Total voluntary excess" is a part. */
function findPart(label: ExcessLabel): ExcessMention["part"] {
  if (label.has("compulsory") && label.has("voluntary")) return "total";
  return (["compulsory", "voluntary", "total"] as const).find((part) => label.has(part)) ?? null;
}

/** Returns the text of `header` and of the headers to its left, the table's corner last. */
function listHeaderTexts({ page }: LabelledValue<Money>, header: Fragment): string[] {
  return [header, ...listLeftNeighbors(page.getFragments(), header)].map(({ span }) => span.text);
}

/** Passes over a limit in words, as in "Collision | Actual cash value | $500". */
function findRowLabel({ page, row }: LabelledValue<Money>): Fragment | null {
  if (
    !row.label ||
    readLabel(row.label.span.text).has("excess", "compulsory", "voluntary", "total")
  )
    return row.label;
  const cells = [row.label, ...listLeftNeighbors(page.getFragments(), row.label).slice(0, 1)];
  return cells.find(({ span }) => readLabel(span.text).has("section", "mainCover")) ?? row.label;
}

function getScope(label: ExcessLabel): ExcessMention["scope"] {
  if (label.has("section")) return "section";
  if (label.has("mainCover")) return "mainCover";
  return label.unknownWordCount === 0 || label.has("general", "compulsory", "voluntary")
    ? "general"
    : "section";
}

/** The rows of a table of compulsory and voluntary excesses can be drivers' names, which narrow nothing. */
function getTableScope(label: ExcessLabel, corner: ExcessLabel): ExcessMention["scope"] {
  const narrowest = label.has("mainCover", "section") ? label : corner;
  if (narrowest.has("mainCover")) return "mainCover";
  return narrowest.has("section") ? "section" : "general";
}

import { EXCESS_LABELS } from "../../lexicon/field-labels.ts";
import type { Quote } from "../../quote.types.ts";
import { findNeighbor, type Fragment } from "./fragments.ts";
import { createLabelReader, type LabelMeanings } from "./label-meanings.ts";
import { buildFieldQuote, type LabelledValue, type QuoteLabels } from "./labelled-values.ts";
import { findLabelledMoney, type Money } from "./page-amounts.ts";
import type { SourceDocument } from "./source-document.types.ts";

const EXCESS_WORD_PATTERN =
  /\b(?:excess(?:es)?|deductibles?|ded|first amount payable|retained limit|retention)\b/i;
const SUPERSEDED_PATTERN = /\bfrom\s*$/i;
const REPLACEMENT_PATTERN = /^\s*to\s*$/i;
const CHANGE_VERB_PATTERN = /\b(?:(?:in|de)creas|reduc|chang|ris|go)\w* (?:up |down )?from\s*$/i;
const SUFFIX_END_PATTERN = /[,;]| (?:and|which|but|unless|except) /;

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

export function findExcessMentions({ pages, personalPages }: SourceDocument): ExcessMention[] {
  return pages
    .filter((page) => EXCESS_WORD_PATTERN.test(page.span.text))
    .flatMap((page) => {
      const isPersonal = personalPages.includes(page);
      return findLabelledMoney(page, { includesBareFigures: isPersonal }).flatMap(
        (money) => readMention(money, isPersonal) ?? [],
      );
    });
}

function readMention(money: LabelledValue<Money>, isPersonal: boolean): ExcessMention | null {
  if (SUPERSEDED_PATTERN.test(money.prefix)) return null;
  const { texts, labels } = selectLabels(money);
  const label = readLabel(...texts);
  const headingSpan = money.page.getHeading(money.fragment.block);
  const heading = readLabel(headingSpan?.text);
  const part =
    (["total", "voluntary", "compulsory"] as const).find((meaning) => label.has(meaning)) ?? null;
  const tableHeader = readLabel(
    ...(part && labels.column ? listRowTexts(money, labels.column) : []),
  );

  const namesExcess = label.has("excess") && EXCESS_WORD_PATTERN.test(texts.join(" "));
  const isUnderExcessHeading = heading.has("excess") && !heading.has("unrelated") && isPersonal;
  const isPartColumn = isPersonal && tableHeader.has("compulsory", "voluntary");
  if (label.has("unrelated") || !(namesExcess || isUnderExcessHeading || isPartColumn)) return null;
  if (!isPersonal && heading.has("unrelated")) return null;
  return {
    amount: money.value.value,
    scope: isPartColumn ? getTableScope(label, tableHeader) : getScope(label),
    part,
    isExplicit: label.has("general"),
    isPersonal,
    quote: buildFieldQuote(money.page, money.sentence, {
      ...labels,
      heading: namesExcess ? null : headingSpan,
    }),
  };
}

function selectLabels({ prefix, suffix, leadIn, row, column }: LabelledValue<Money>): {
  texts: string[];
  labels: QuoteLabels;
} {
  const [suffixPhrase = ""] = suffix.split(SUFFIX_END_PATTERN);
  const texts = [prefix, suffixPhrase];
  if (REPLACEMENT_PATTERN.test(prefix) && CHANGE_VERB_PATTERN.test(leadIn))
    texts.push(leadIn.replace(CHANGE_VERB_PATTERN, ""));
  const ownLabel = readLabel(...texts);
  const isPart = ownLabel.has("compulsory", "voluntary", "total");
  if (isPart && EXCESS_WORD_PATTERN.test(leadIn)) texts.push("excess");

  const rowLabel = readLabel(row.label?.span.text);
  const columnLabel = readLabel(column.label?.span.text);
  const namesPart = columnLabel.has("compulsory", "voluntary", "total");
  const isOwnEntry = ownLabel.has("excess") && prefix.includes(":");
  // In a grid of labels over values, the text to the left is another label's value.
  const isGridCell = columnLabel.has("excess") && !column.hasSiblings;
  const isRowRelevant = rowLabel.has("section", "mainCover", "excess", "unrelated");
  const needsColumn = !ownLabel.has("excess") && (row.hasSiblings || !rowLabel.has("excess"));
  const labels = {
    row: (isGridCell || isOwnEntry) && !isRowRelevant ? null : row.label,
    column:
      needsColumn &&
      (row.hasSiblings || namesPart || columnLabel.has("excess", "unrelated") || !row.label)
        ? column.label
        : null,
  };
  return { texts: [...texts, labels.row?.span.text ?? "", labels.column?.span.text ?? ""], labels };
}

/** Returns the texts of `cell` and of the cells to its left. */
function listRowTexts({ page }: LabelledValue<Money>, cell: Fragment): string[] {
  const texts: string[] = [];
  for (
    let current: Fragment | null = cell;
    current;
    current = findNeighbor(page.getFragments(), current, "left")
  ) {
    texts.push(current.span.text);
  }
  return texts;
}

function getScope(label: ExcessLabel): ExcessMention["scope"] {
  if (label.has("section")) return "section";
  if (label.has("mainCover")) return "mainCover";
  return label.unknownWordCount === 0 || label.has("general") ? "general" : "section";
}

/** The rows of a table of compulsory and voluntary excesses can be drivers' names, which narrow nothing. */
function getTableScope(label: ExcessLabel, header: ExcessLabel): ExcessMention["scope"] {
  if (label.has("mainCover") || header.has("mainCover")) return "mainCover";
  return label.has("section") || header.has("section") ? "section" : "general";
}

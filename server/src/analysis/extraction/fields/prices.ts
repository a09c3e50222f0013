import { PRICE_LABELS } from "../../lexicon/field-labels.ts";
import type { PremiumPeriod } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import { createLabelReader, type LabelMeanings } from "./label-meanings.ts";
import { buildFieldQuote, type LabelledValue, type QuoteLabels } from "./labelled-values.ts";
import { findChangeSubject, findLabelledMoney, type Money } from "./page-amounts.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_SUFFIX_WORD_COUNT = 5;
const MAX_HEADING_LENGTH = 60;

/** "including tax at 12%" says what a price holds and not what it is. */
const INCLUSION_PATTERN =
  /\b(?:(?:(?:vat|gst|ipt|tax(?:es)?) )?incl?(?:\b\.?|ud(?:ing|e[sd])|usive)|after (?:all )?(?:\w+ )?(?=discount|rebate)|(?:and|with|plus|&) (?=fees|tax|charges|gst|vat|surcharges))(?:(?! is | per | a month| a year| will be )[^):])*/gi;
/** The words before the £36 of "£336 including tax of £36". */
const COMPONENT_PATTERN =
  /\b(?:incl?|includ(?:ing|es)|inclusive|of which|(?:and|with|plus) (?:fees|tax(?:es)?|charges|gst|vat|surcharges))\b(?:(?! or )[^),])*$/i;
const TAX_PATTERN = /\b(?:tax(?:es)?|i\.?p\.?t|[cis]?gst|vat|levy|duty)\b/i;
const TAX_RELIEF_PATTERN = /\btax (?:relief|credit)\b/i;
const SUFFIX_END_PATTERN = /[,;]| (?:and|which|but|so|because|compared|including) /;
const INSTALMENT_COUNT_PATTERN =
  /\b(\d\d?) ?(?:[x×](?![a-z])|(?:(?:further|equal|monthly|subsequent|remaining) )*(?:instal?lments|(?:re)?payments|direct debits))/i;

const readLabel = createLabelReader(PRICE_LABELS);

type PriceLabel = LabelMeanings<keyof typeof PRICE_LABELS>;
export type PriceFrequency = PremiumPeriod | "otherFrequency";

/** A figure that the customer pays for this term's insurance, or a part of it. */
export interface Price {
  amount: Money;
  label: PriceLabel;
  /** What the heading above the figure says, such as "Pay monthly". */
  heading: PriceLabel;
  frequency: PriceFrequency | null;
  includesTax: boolean;
  /** True when tax is still to be added, or tax relief taken off. */
  isSubtotal: boolean;
  /** The 11 of "11 monthly payments of £40". */
  instalmentCount: number | null;
  quote: Quote;
}

/** Finds the prices on `pages`, without last year's, taxes, fees, discounts, limits and examples. */
export function findPrices(pages: SourcePage[]): Price[] {
  return pages
    .flatMap((page) => findLabelledMoney(page, { includesBareFigures: true }))
    .flatMap((money) => readPrice(money) ?? []);
}

/** Returns how often `text` says that something is paid. */
export function findFrequency(text: string): PriceFrequency | null {
  const label = readLabel(text);
  return (
    (["otherFrequency", "half_year", "month", "once", "year"] as const).find((frequency) =>
      label.has(frequency),
    ) ?? null
  );
}

function readPrice(money: LabelledValue<Money>): Price | null {
  const isComponent = money.leadIn !== "" && COMPONENT_PATTERN.test(money.prefix);
  if (money.value.value === 0 || isComponent) return null;
  const { texts: printedTexts, labels } = selectLabels(money);
  const texts = printedTexts.map((text) => text.replace(INCLUSION_PATTERN, ""));
  const label = readLabel(...texts);
  const headingText = money.page.getHeading(money.fragment.block)?.text ?? "";
  const heading = readLabel(headingText.slice(0, MAX_HEADING_LENGTH));
  const isUnderPreviousHeading =
    heading.has("previous") && !heading.has("current") && !label.has("current");
  if (label.has("unrelated", "charge", "previous") || isUnderPreviousHeading) return null;

  const frequency = texts.map(findFrequency).find(Boolean) ?? null;
  const instalmentCount = Number(INSTALMENT_COUNT_PATTERN.exec(texts.join("\n"))?.[1]) || null;
  const isPriceUnit = (frequency ?? instalmentCount) !== null && label.unknownWordCount === 0;
  if (!namesPrice(label) && !isPriceUnit) return null;
  return {
    amount: money.value,
    label,
    heading,
    frequency,
    instalmentCount,
    includesTax: texts.some((text, index) => text !== printedTexts[index]),
    isSubtotal: isSubtotal(label, money.page),
    quote: buildFieldQuote(money.page, money.sentence, labels),
  };
}

/** A net premium is what the customer pays, unless the page adds tax to it. */
function isSubtotal(label: PriceLabel, { span: { text } }: SourcePage): boolean {
  if (label.has("subtotal")) return true;
  if (label.has("gross")) return TAX_RELIEF_PATTERN.test(text);
  return label.has("net") && TAX_PATTERN.test(text) && !TAX_RELIEF_PATTERN.test(text);
}

/** Returns the texts that describe a figure, nearest first. */
function selectLabels(money: LabelledValue<Money>): { texts: string[]; labels: QuoteLabels } {
  const [suffixPhrase = ""] = money.suffix.split(SUFFIX_END_PATTERN);
  const texts = [
    suffixPhrase.trim().split(" ").slice(0, MAX_SUFFIX_WORD_COUNT).join(" "),
    money.prefix,
  ];
  const ownLabel = readLabel(...texts);
  const changeSubject = findChangeSubject(money);
  if (changeSubject) texts.push(changeSubject, "new");
  else if (!namesPrice(ownLabel) && !ownLabel.has("current")) texts.push(money.leadIn);

  const labels = readLabel(money.prefix, money.leadIn).has("premium", "total")
    ? {}
    : selectNeighborLabels(money, namesPrice(ownLabel));
  return { texts: [...texts, labels.row?.span.text ?? "", labels.column?.span.text ?? ""], labels };
}

/** In a grid of labels over values the text to the left is another value, and in a list the text above is. */
function selectNeighborLabels(
  { row, column }: LabelledValue<Money>,
  hasOwnLabel: boolean,
): QuoteLabels {
  const rowLabel = readLabel(row.label?.span.text);
  const columnLabel = readLabel(column.label?.span.text);
  const isGridCell =
    namesPrice(columnLabel) &&
    !column.hasSiblings &&
    !namesPrice(rowLabel) &&
    !rowLabel.has("charge", "unrelated", "previous");
  const isColumnTotal =
    !rowLabel.has("premium", "payable") && columnLabel.has("premium", "unrelated", "previous");
  const isListEntry = !row.hasSiblings && (hasOwnLabel || (namesPrice(rowLabel) && !isColumnTotal));
  return { row: isGridCell ? null : row.label, column: isListEntry ? null : column.label };
}

function namesPrice(label: PriceLabel): boolean {
  return label.has("premium", "payable", "total", "instalment", "deposit", "once", "inFull");
}

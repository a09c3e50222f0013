import { sumBy } from "../../statistics.ts";
import type { Price } from "./prices.ts";
import { filterHighest } from "./ranking.ts";

const LABEL_SCORES = {
  premium: 4,
  payable: 3,
  total: 3,
  current: 2,
  includesTax: 2,
  frequency: 2,
  priceHeading: 2,
  subtotal: -4,
  unknownWord: -1,
};
const MAX_UNKNOWN_WORD_COUNT = 3;
const MIN_PRICE_SCORE = 4;
/** Taxes, fees and add-ons raise a premium by less than this factor. */
const MAX_GRAND_TOTAL_RATIO = 1.6;

/** Returns the price for the whole policy, or null when no label is convincing or equal labels disagree. */
export function choosePrice(prices: Price[]): Price | null {
  const bestPrices = filterHighest(prices, scorePrice);
  const [first] = bestPrices;
  if (!first || scorePrice(first) < MIN_PRICE_SCORE) {
    const parts = prices.filter(({ label }) => label.has("premium"));
    return (
      prices.findLast(
        (price) => price.label.has("total", "payable") && isGrandTotal(price, parts),
      ) ?? null
    );
  }
  const grandTotal = prices
    .slice(prices.indexOf(first))
    .findLast((price) => price.label.has("total") && isGrandTotal(price, bestPrices));
  if (grandTotal) return grandTotal;
  return bestPrices.every((price) => price.amount.value === first.amount.value) ? first : null;
}

function scorePrice(price: Price): number {
  const { label, heading, includesTax, isSubtotal, frequency, instalmentCount } = price;
  const isBareFrequency = frequency !== null && label.unknownWordCount === 0;
  const isPayable =
    label.has("payable", "instalment", "inFull") || instalmentCount !== null || isBareFrequency;
  const nounScore = label.has("premium", "once")
    ? LABEL_SCORES.premium
    : Number(isPayable) * LABEL_SCORES.payable;
  return (
    nounScore +
    Number(nounScore === 0 && heading.has("premium", "payable")) * LABEL_SCORES.priceHeading +
    Number(label.has("total")) * LABEL_SCORES.total +
    Number(label.has("current")) * LABEL_SCORES.current +
    Number(isSubtotal) * LABEL_SCORES.subtotal +
    Number(includesTax || label.has("gross")) * LABEL_SCORES.includesTax +
    Number((frequency ?? instalmentCount) !== null || label.has("inFull")) *
      LABEL_SCORES.frequency +
    Math.min(label.unknownWordCount, MAX_UNKNOWN_WORD_COUNT) * LABEL_SCORES.unknownWord
  );
}

/** True for a price on the same page that adds taxes, fees or other sections to `parts`. */
function isGrandTotal({ label, amount, isSubtotal, quote }: Price, parts: Price[]): boolean {
  if (isSubtotal || label.unknownWordCount > 0) return false;
  const values = new Set(
    parts
      .filter((part) => part.quote.page === quote.page && part.amount.value < amount.value)
      .map((part) => part.amount.value),
  );
  const sum = sumBy([...values], (value) => value);
  return amount.value <= sum * MAX_GRAND_TOTAL_RATIO;
}

import type { PremiumPeriod } from "../../policy.types.ts";
import { roundMoney } from "../amounts.ts";
import type { PaymentOption } from "./fields.types.ts";
import { choosePrice } from "./price-choice.ts";
import type { Price } from "./prices.ts";
import type { SourcePage } from "./source-pages.ts";
import { MONTHS_PER_PERIOD } from "./terms.ts";

/** Nine to twelve instalments in a term are monthly, whether or not the label says so. */
export const MIN_MONTHLY_INSTALMENT_COUNT = 9;
const MAX_ROUNDING_DIFFERENCE = 0.15;

const INTEREST_PATTERN =
  /(?<!\b0% |\bno )\b(?:apr|interest)\b(?![ -]free| 0%)|\b(?:charge for|cost of) credit\b|\b(?:credit|finance) charge\b/i;

export interface InstalmentPlan {
  price: Price;
  option: PaymentOption;
  /** The printed totals of paying this way, which are not the price of paying at once. */
  creditTotals: Price[];
}

export function findInstalmentPlan(
  pages: SourcePage[],
  prices: Price[],
  termPeriod: PremiumPeriod | null,
): InstalmentPlan | null {
  const monthlyPrices = prices.filter(isMonthlyPrice);
  const price = choosePrice(
    monthlyPrices.filter(
      (candidate) => !monthlyPrices.some((other) => isPlanTotal(candidate, other)),
    ),
  );
  if (!price) return null;

  const computedTotal = computeTotal(price, prices, termPeriod);
  const planTotals = prices.filter((candidate) => {
    const equalsComputedTotal =
      computedTotal !== null &&
      Math.abs(candidate.amount.value - computedTotal) <= MAX_ROUNDING_DIFFERENCE;
    return equalsComputedTotal || isPlanTotal(candidate, price);
  });
  const totalAmount = planTotals[0]?.amount.value ?? computedTotal;
  // Without interest the instalments add up to the premium itself.
  const chargesInterest = pages.some((page) => INTEREST_PATTERN.test(page.span.text));
  const creditTotals = planTotals.filter((total) => {
    const isInPlanSentence = total.quote.text === price.quote.text && !total.label.has("premium");
    const isCreditPrice = chargesInterest || isInPlanSentence;
    return isPlanTotal(total, price) || (isCreditPrice && !total.label.has("year"));
  });
  return {
    price,
    creditTotals,
    option: { period: "month", amount: price.amount.value, totalAmount, quote: price.quote },
  };
}

function isMonthlyPrice({ frequency, instalmentCount, label }: Price): boolean {
  if (label.has("deposit")) return false;
  const count = instalmentCount ?? 0;
  return (
    frequency === "month" ||
    (count >= MIN_MONTHLY_INSTALMENT_COUNT && count <= MONTHS_PER_PERIOD.year)
  );
}

/** True for a figure such as "Total if you pay monthly", which is about a year of `instalment`. */
function isPlanTotal({ label, heading, amount }: Price, instalment: Price): boolean {
  const ratio = amount.value / instalment.amount.value;
  const isAboutInstalments =
    label.has("month", "instalment") ||
    (heading.has("month", "instalment") && !label.has("year", "inFull"));
  return (
    label.has("total") &&
    isAboutInstalments &&
    ratio >= MIN_MONTHLY_INSTALMENT_COUNT &&
    ratio < 2 * MONTHS_PER_PERIOD.year
  );
}

/** An instalment without a printed count has no computable total, since a term can have 9 to 12. */
function computeTotal(
  price: Price,
  prices: Price[],
  termPeriod: PremiumPeriod | null,
): number | null {
  const { value } = price.amount;
  const deposit = prices.find(({ label }) => label.has("deposit"))?.amount.value ?? 0;
  const count = prices.find(
    (other) => other.amount.value === value && other.instalmentCount,
  )?.instalmentCount;
  if (count) return roundMoney(deposit + count * value);
  if (deposit > 0 || price.label.has("instalment") || !termPeriod || termPeriod === "once")
    return null;
  return roundMoney(MONTHS_PER_PERIOD[termPeriod] * value);
}

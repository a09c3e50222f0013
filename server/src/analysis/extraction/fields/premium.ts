import type { PolicyType, PremiumPeriod } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import type { PaymentOption } from "./fields.types.ts";
import { findInstalmentPlan } from "./instalments.ts";
import { findLabelledTexts } from "./labelled-text.ts";
import type { Money } from "./page-amounts.ts";
import type { Period } from "./period.ts";
import { choosePrice } from "./price-choice.ts";
import { findFrequency, findPrices, type Price, type PriceFrequency } from "./prices.ts";
import type { SourceDocument } from "./source-document.types.ts";
import { countDays, findTermPeriod } from "./terms.ts";

const MAX_SINGLE_TRIP_DAYS = 360;
const MAX_FREQUENCY_TEXT_LENGTH = 40;
/** These are priced by the term, so "Paid monthly" beside a premium doesn't make it a monthly figure. */
const TERM_PRICED_TYPES: PolicyType[] = ["car", "home", "contents", "travel", "liability"];

const FREQUENCY_LABEL_PATTERN =
  /\b(?:(?:payment|premium|billing|instal?lment) (?:frequency|mode|method|plan|interval|basis|type)|(?:frequency|mode|method) of (?:premium )?payments?|^frequency|^payable|premiums? (?:is |are )?(?:payable|paid|due)|how you pay)\b/i;

export interface Premium {
  amount: Money;
  period: PremiumPeriod | null;
  quote: Quote;
  paymentOptions: PaymentOption[];
}

interface PremiumContext {
  period: Period;
  type: PolicyType;
}

export function extractPremium(
  documents: SourceDocument[],
  context: PremiumContext,
): Premium | null {
  return documents.map((document) => readPremium(document, context)).find(Boolean) ?? null;
}

/** The price of the whole term comes first, and the monthly price when that is all that is printed. */
function readPremium(document: SourceDocument, context: PremiumContext): Premium | null {
  const prices = findPrices(document.personalPages);
  const termPeriod = getTermPeriod(context);
  const plan = findInstalmentPlan(prices, termPeriod);
  const termPrices = prices.filter(isTermPrice);
  const termPrice =
    choosePrice(termPrices.filter((price) => !plan?.creditTotals.includes(price))) ??
    choosePrice(termPrices);
  const monthlyOptions = plan ? [plan.option] : [];

  if (!termPrice || (plan && termPrice.amount.value <= plan.option.amount)) {
    return (
      plan && {
        amount: plan.price.amount,
        period: "month",
        quote: plan.price.quote,
        paymentOptions: monthlyOptions,
      }
    );
  }
  const hasInstalments = prices.some(
    (price) => !isTermPrice(price) && price.amount.value < termPrice.amount.value,
  );
  const period =
    termPrice.frequency ??
    (hasInstalments ? termPeriod : inferFrequency(document, termPrice, context));
  if (period === "otherFrequency") return null;
  const { amount, quote } = termPrice;
  const termOptions = period
    ? [
        {
          period,
          amount: amount.value,
          totalAmount: period === "month" ? null : amount.value,
          quote,
        },
      ]
    : [];
  return { amount, period, quote, paymentOptions: [...termOptions, ...monthlyOptions] };
}

function isTermPrice({ frequency, label, instalmentCount }: Price): boolean {
  if (frequency === "month" || frequency === "otherFrequency" || label.has("deposit")) return false;
  return label.has("total") || (!label.has("instalment") && (instalmentCount ?? 1) === 1);
}

/** Decides what a price whose label names no period pays for, from the payment frequency and the term. */
function inferFrequency(
  document: SourceDocument,
  price: Price,
  context: PremiumContext,
): PriceFrequency | null {
  const termPeriod = getTermPeriod(context);
  const [payment] = findLabelledTexts(document.personalPages, FREQUENCY_LABEL_PATTERN, (text) =>
    findFrequency(text.slice(0, MAX_FREQUENCY_TEXT_LENGTH)),
  );
  if (!payment || payment.value === termPeriod) return termPeriod;
  if (!termPeriod) return payment.value;
  return price.label.has("total") && TERM_PRICED_TYPES.includes(context.type) ? termPeriod : null;
}

function getTermPeriod({
  period: { startDate, endDate },
  type,
}: PremiumContext): PremiumPeriod | null {
  if (!startDate || !endDate) return null;
  const isSingleTrip =
    type === "travel" && countDays(startDate.value, endDate.value) <= MAX_SINGLE_TRIP_DAYS;
  return isSingleTrip ? "once" : findTermPeriod(startDate.value, endDate.value);
}

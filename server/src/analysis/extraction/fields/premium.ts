import type { PolicyType, PremiumPeriod } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import type { PaymentOption } from "./fields.types.ts";
import {
  findInstalmentPlan,
  type InstalmentPlan,
  MIN_MONTHLY_INSTALMENT_COUNT,
} from "./instalments.ts";
import { findLabelledTexts } from "./labelled-text.ts";
import type { Money } from "./page-amounts.ts";
import type { Period } from "./period.ts";
import { choosePrice } from "./price-choice.ts";
import { findFrequency, findPrices, type Price, type PriceFrequency } from "./prices.ts";
import type { SourceDocument } from "./source-document.types.ts";
import { countDays, findTermPeriod, YEARLY_TERM_PATTERN } from "./terms.ts";

const MAX_SINGLE_TRIP_DAYS = 360;
const MAX_TEMPORARY_COVER_DAYS = 26;
const MAX_ISSUE_DELAY_DAYS = 28;
const MAX_FREQUENCY_TEXT_LENGTH = 40;
const MIN_INSTALMENTS_PER_TERM = 4;
/** A deposit lifts a year above twelve instalments. Beyond this, a total is for several years. */
const MAX_INSTALMENTS_PER_TERM = 18;
const MAX_CREDIT_COST_RATIO = 1.4;
/** These are priced by the term, so "Paid monthly" beside a premium doesn't make it a monthly figure. */
const TERM_PRICED_TYPES: PolicyType[] = ["car", "home", "contents", "travel", "liability"];

const FREQUENCY_LABEL_PATTERN =
  /\b(?:(?:payment|premium|billing|instal?lment) (?:frequency|mode|method|plan|interval|basis|type)|(?:frequency|mode|method) of (?:premium )?payments?|^frequency|^payable|premiums? (?:is |are )?(?:payable|paid|due)|how (?:often )?you pay)\b/i;

interface Premium {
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
  const prices = findPolicyPrices(document, context.period);
  const plan = findInstalmentPlan(document.personalPages, prices, getTermPeriod(context));
  const termPrice = chooseTermPrice(prices, plan);
  const monthlyOptions = plan ? [plan.option] : [];
  if (!termPrice) {
    return (
      plan && {
        amount: plan.price.amount,
        period: "month",
        quote: plan.price.quote,
        paymentOptions: monthlyOptions,
      }
    );
  }

  const { amount, quote } = termPrice;
  const hasInstalments = prices.some(
    (price) => !isTermPrice(price) && price.amount.value < amount.value,
  );
  const termPeriod =
    getTermPeriod(context) ?? (isYearlyPrice(termPrice, plan, document) ? "year" : null);
  const period =
    termPrice.frequency ??
    (hasInstalments ? termPeriod : inferFrequency(document, termPrice, termPeriod, context.type));
  if (period === "otherFrequency") return null;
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

/** During the term, an amount to pay that is not called the premium is a balance or the cost of a change. */
function findPolicyPrices(
  { personalPages, kinds, issueDate }: SourceDocument,
  { startDate }: Period,
): Price[] {
  const elapsedDays = startDate && issueDate ? countDays(startDate.value, issueDate) : 0;
  const isMidTerm = kinds[0] === "amendment" || elapsedDays > MAX_ISSUE_DELAY_DAYS;
  return findPrices(personalPages).filter(
    ({ label, frequency }) => !isMidTerm || label.has("premium") || frequency !== null,
  );
}

/** Prefers the price of paying at once to the total of the instalments, which includes interest. */
function chooseTermPrice(prices: Price[], plan: InstalmentPlan | null): Price | null {
  const termPrices = prices.filter(isTermPrice);
  if (!plan) return choosePrice(termPrices);
  const wholePrices = termPrices.filter(({ amount }) => {
    const instalmentCount = amount.value / plan.option.amount;
    return (
      instalmentCount >= MIN_INSTALMENTS_PER_TERM && instalmentCount <= MAX_INSTALMENTS_PER_TERM
    );
  });
  const minCashPrice = (plan.option.totalAmount ?? 0) / MAX_CREDIT_COST_RATIO;
  const cashPrices = wholePrices.filter(
    (price) => !plan.creditTotals.includes(price) && price.amount.value >= minCashPrice,
  );
  return choosePrice(cashPrices) ?? choosePrice(wholePrices);
}

/** Without dates, a price is yearly when it is about twelve instalments or the letter speaks of years. */
function isYearlyPrice(
  { amount }: Price,
  plan: InstalmentPlan | null,
  { personalPages }: SourceDocument,
): boolean {
  if (plan) return amount.value >= MIN_MONTHLY_INSTALMENT_COUNT * plan.option.amount;
  return personalPages.some((page) => YEARLY_TERM_PATTERN.test(page.span.text));
}

function isTermPrice({ frequency, label, instalmentCount }: Price): boolean {
  if (frequency === "month" || frequency === "otherFrequency" || label.has("deposit")) return false;
  return label.has("total") || (!label.has("instalment") && (instalmentCount ?? 1) === 1);
}

/** Decides what a price whose label names no period pays for, from the payment frequency and the term. */
function inferFrequency(
  document: SourceDocument,
  price: Price,
  termPeriod: PremiumPeriod | null,
  type: PolicyType,
): PriceFrequency | null {
  const [payment] = findLabelledTexts(document.personalPages, FREQUENCY_LABEL_PATTERN, (text) =>
    findFrequency(text.slice(0, MAX_FREQUENCY_TEXT_LENGTH)),
  );
  // South African policies are monthly contracts, although their schedules show an anniversary.
  if (!termPeriod || document.market?.region === "ZA") return payment?.value ?? null;
  if (!payment || payment.value === termPeriod) return termPeriod;
  return price.label.has("total") && TERM_PRICED_TYPES.includes(type) ? termPeriod : null;
}

function getTermPeriod({
  period: { startDate, endDate },
  type,
}: PremiumContext): PremiumPeriod | null {
  if (!startDate || !endDate) return null;
  const maxOneOffDays = type === "travel" ? MAX_SINGLE_TRIP_DAYS : MAX_TEMPORARY_COVER_DAYS;
  return countDays(startDate.value, endDate.value) <= maxOneOffDays
    ? "once"
    : findTermPeriod(startDate.value, endDate.value);
}

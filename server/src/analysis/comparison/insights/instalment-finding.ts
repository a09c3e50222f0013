import { roundMoney } from "../../extraction/amounts.ts";
import type { PaymentOption } from "../../extraction/fields/fields.types.ts";
import { formatMoney } from "../../format.ts";
import { PAYMENTS_PER_YEAR } from "../../policy-rules.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { Finding } from "../comparison.types.ts";
import type { IndexedPolicy } from "./cover-index.ts";
import { createPeriodNotes, identifyFinding } from "./finding-parts.ts";

/** Returns a saving when the documents price monthly instalments above a single payment. */
export function findInstalmentSaving(policy: IndexedPolicy, today: IsoDate): Finding | undefined {
  const { id: policyId, name, currency, facts } = policy;
  const monthly = facts.paymentOptions.find(({ period }) => period === "month");
  const single = findCheapestSinglePayment(facts.paymentOptions);
  if (!monthly?.totalAmount || !single || currency === null || isPaidInFull(policy)) {
    return undefined;
  }
  const surcharge = roundMoney(monthly.totalAmount - single.amount);
  const termsPerYear = PAYMENTS_PER_YEAR[single.period];
  const amount = Math.round(surcharge * termsPerYear);
  if (amount <= 0) return undefined;

  const monthlyPrice = formatMoney(monthly.totalAmount, currency);
  const singlePrice = formatMoney(single.amount, currency);
  const prices = [
    { title: "Paid monthly", value: monthlyPrice, quote: monthly.quote },
    { title: "Paid in one go", value: singlePrice, quote: single.quote },
  ];
  const calculation = [
    `Instalments of ${formatMoney(monthly.amount, currency)} come to ${monthlyPrice} in all.`,
    `${monthlyPrice} less ${singlePrice} is ${formatMoney(surcharge, currency)}${termsPerYear > 1 ? " every six months" : ""}.`,
    `That is about ${formatMoney(amount, currency)} a year.`,
  ];
  return {
    ...identifyFinding("saving", [policy], today),
    title: `${name} costs more when paid monthly`,
    body: `Monthly payments add up to ${monthlyPrice}. The price in one payment is ${singlePrice}.`,
    estimate: { amount, currency, calculation },
    notes: [
      ...(policy.premiumPeriod === "month" ? [] : ["This applies only if you pay monthly."]),
      ...createPeriodNotes([policy], today),
    ],
    sides: [
      {
        policyId,
        policyName: name,
        headline: `${monthlyPrice} in instalments`,
        caption: `${singlePrice} in one payment`,
        uniqueCover: [],
      },
    ],
    evidence: prices.map(({ title, ...entry }) => ({ title, entries: [{ policyId, ...entry }] })),
  };
}

function findCheapestSinglePayment(options: PaymentOption[]): PaymentOption | undefined {
  return options
    .filter(({ period }) => period !== "month")
    .sort((first, second) => first.amount - second.amount)[0];
}

/** Documents print both prices, so only the user's own correction shows which one they pay. */
function isPaidInFull({ premiumPeriod, correctedFields }: IndexedPolicy): boolean {
  return correctedFields.includes("premiumPeriod") && premiumPeriod !== "month";
}

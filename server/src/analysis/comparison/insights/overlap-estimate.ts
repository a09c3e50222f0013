import { formatMoney } from "../../format.ts";
import { COVERAGE_CATEGORIES } from "../../lexicon/categories/categories.ts";
import { PAYMENTS_PER_YEAR } from "../../policy-rules.ts";
import type { Finding } from "../comparison.types.ts";
import { formatList } from "../phrasing.ts";
import type { IndexedPolicy } from "./cover-index.ts";
import { getDuplicateFactors, getWeightedShare, type PolicyPair } from "./match-cover.ts";

const MIN_MAIN_COVER_WEIGHT = 9;

interface OverlapEstimate {
  estimate: NonNullable<Finding["estimate"]>;
  /** The policy against whose premium the estimate counts. */
  smallerPolicyId: string;
}

/** The amounts that other findings already count against each policy, by policy identifier. */
export type CountedAmounts = ReadonlyMap<string, number>;

type PricedPolicy = IndexedPolicy & { annualPremium: number; currency: string };

/** Returns the smaller annualised premium times the overlap share, or why there is no estimate. */
export function estimateOverlap(
  { policies, shared }: PolicyPair,
  countedAmounts: CountedAmounts,
): OverlapEstimate | { reason: string } {
  if (shared.every(({ cover }) => cover.category.isFixedBenefit)) {
    return { reason: "These benefits pay on top of each other, so there is no saving." };
  }
  const [first, second] = policies;
  if (!isPriced(first) || !isPriced(second)) {
    const names = policies.filter((policy) => !isPriced(policy)).map(({ name }) => name);
    return { reason: `There is no estimate without the price of ${formatList(names)}.` };
  }
  if (first.currency !== second.currency) {
    return { reason: "There is no estimate because the prices are in different currencies." };
  }
  return first.annualPremium <= second.annualPremium
    ? calculateEstimate(first, second, shared, countedAmounts)
    : calculateEstimate(second, first, shared, countedAmounts);
}

function isPriced(policy: IndexedPolicy): policy is PricedPolicy {
  return policy.annualPremium !== null && policy.currency !== null;
}

function calculateEstimate(
  smaller: PricedPolicy,
  larger: PricedPolicy,
  shared: PolicyPair["shared"],
  countedAmounts: CountedAmounts,
): OverlapEstimate | { reason: string } {
  const { annualPremium, currency, name } = smaller;
  if (lacksMainCover(smaller)) {
    return {
      reason: `There is no estimate because the main cover of ${name} wasn't found in its documents.`,
    };
  }
  const factors = getDuplicateFactors(smaller, shared);
  // Rounded first, so that the calculation shown gives the amount shown.
  const percentage = Math.round(
    100 * getWeightedShare(smaller, (cover) => factors.get(cover) ?? 0),
  );
  const fullAmount = Math.round((annualPremium * percentage) / 100);
  if (fullAmount === 0) return { reason: `The shared part of ${name} costs too little to count.` };

  const countedAmount = countedAmounts.get(smaller.id) ?? 0;
  const amount = Math.min(fullAmount, Math.floor(annualPremium) - countedAmount);
  if (amount <= 0) return { reason: `Other insights already count the whole price of ${name}.` };

  const hasPartialCover = [...factors.values()].some((factor) => factor > 0 && factor < 1);
  const calculation = [
    `${name} has the lower price: ${describePremium(smaller)}.`,
    `${percentage}% of what ${name} covers is also in ${larger.name}, with main cover counting for more than extras.`,
    ...(hasPartialCover ? ["Cover that is only partly shared counts as half."] : []),
    `${percentage}% of ${formatMoney(annualPremium, currency)} is about ${formatMoney(fullAmount, currency)} a year.`,
  ];
  if (amount < fullAmount) {
    calculation.push(
      `Estimates for ${name} can't add up to more than its price, which leaves ${formatMoney(amount, currency)}.`,
    );
  }
  return { estimate: { amount, currency, calculation }, smallerPolicyId: smaller.id };
}

/** Without the cover that most of the premium pays for, a shared extra would count as most of the policy. */
function lacksMainCover({ product, covers }: IndexedPolicy): boolean {
  const mainCategories = COVERAGE_CATEGORIES.filter(
    ({ weight, products, isCircumstance }) =>
      weight >= MIN_MAIN_COVER_WEIGHT && products.includes(product) && !isCircumstance,
  );
  return mainCategories.length > 0 && !mainCategories.some(({ id }) => covers.has(id));
}

function describePremium({ annualPremium, premiumPeriod, currency }: PricedPolicy): string {
  const yearlyPrice = `${formatMoney(annualPremium, currency)} a year`;
  const paymentCount = PAYMENTS_PER_YEAR[premiumPeriod ?? "year"];
  if (paymentCount === 1) return yearlyPrice;
  return `${paymentCount} × ${formatMoney(annualPremium / paymentCount, currency)} = ${yearlyPrice}`;
}

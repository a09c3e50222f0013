import { formatDate, formatMoney } from "../../format.ts";
import type { PremiumPeriod, SummaryFieldName } from "../../policy.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Draft, Source } from "./composition.types.ts";
import { toSentence } from "./plain-language.ts";
import { removeRepeatedSources } from "./sources.ts";

const VISIBLE_POLICY_NUMBER_LENGTH = 4;

const PERIOD_PHRASES: Record<PremiumPeriod, string> = {
  month: "a month",
  half_year: "every six months",
  year: "a year",
  once: "as a single payment",
};

export function isCorrected(fieldName: SummaryFieldName, { profile }: Search): boolean {
  return profile.correctedFields.includes(fieldName);
}

/** Marks a value that the user typed, because no quote supports it. */
export function markCorrection(value: string, fieldName: SummaryFieldName, search: Search): string {
  return isCorrected(fieldName, search) ? `${value} (as you entered it)` : value;
}

export function getFieldSources(fieldName: SummaryFieldName, search: Search): Source[] {
  const quotes = isCorrected(fieldName, search)
    ? []
    : search.index.extraction.fields[fieldName]?.quotes;
  return (quotes ?? []).map((quote) => ({
    quote,
    role: fieldName === "excessAmount" ? "excess" : "other",
  }));
}

/** Builds a draft without a verdict. A quote that supports two values is shown once. */
export function createFactDraft(sentences: string[], sources: Source[]): Draft {
  return {
    verdict: null,
    sentences: sentences.map(toSentence),
    sources: removeRepeatedSources(sources),
    matchedShare: 1,
    isDirect: true,
    coverScope: null,
    unmatchedFacets: [],
  };
}

export function draftPrice(search: Search): Draft | null {
  const { premiumAmount, premiumPeriod, currency } = search.profile;
  if (premiumAmount === null) return null;
  const formatPrice = (amount: number, period: PremiumPeriod | null): string =>
    formatMoney(amount, currency) + (period ? ` ${PERIOD_PHRASES[period]}` : "");
  const price = markCorrection(formatPrice(premiumAmount, premiumPeriod), "premiumAmount", search);
  const alternative = search.index.extraction.paymentOptions.find(
    (option) => option.period !== premiumPeriod,
  );
  const sources = getFieldSources("premiumAmount", search);
  if (!alternative || isCorrected("premiumAmount", search))
    return createFactDraft([`${search.policyLabel} costs ${price}`], sources);
  return createFactDraft(
    [
      `${search.policyLabel} costs ${price}, or ${formatPrice(alternative.amount, alternative.period)}`,
    ],
    [...sources, { quote: alternative.quote, role: "other" }],
  );
}

export function draftDates(search: Search): Draft | null {
  const [start, end] = (["startDate", "endDate"] as const).map((fieldName) => {
    const date = search.profile[fieldName];
    return date && markCorrection(formatDate(date), fieldName, search);
  });
  if (!start && !end) return null;
  const period = [start && `from ${start}`, end && `until ${end}`].filter(Boolean).join(" ");
  return createFactDraft(
    [`${search.policyLabel} runs ${period}`],
    [...getFieldSources("endDate", search), ...getFieldSources("startDate", search)],
  );
}

export function draftInsurer(search: Search): Draft | null {
  const { insurer } = search.profile;
  if (insurer === null) return null;
  return createFactDraft(
    [`${search.policyLabel} is with ${markCorrection(insurer, "insurer", search)}`],
    getFieldSources("insurer", search),
  );
}

export function draftPolicyNumber(search: Search): Draft | null {
  const lastCharacters = search.profile.policyNumber?.slice(-VISIBLE_POLICY_NUMBER_LENGTH);
  if (!lastCharacters) return null;
  return createFactDraft(
    [
      `the number of ${search.policyLabel} ends in ${markCorrection(lastCharacters, "policyNumber", search)}`,
    ],
    getFieldSources("policyNumber", search),
  );
}

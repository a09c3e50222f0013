import { formatDate, formatMoney } from "../../format.ts";
import type { PremiumPeriod, SummaryFieldName } from "../../policy.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Draft, Source } from "./composition.types.ts";

import { toSentence } from "./plain-language.ts";
import { removeRepeatedSources } from "./sources.ts";

const MAX_SENTENCE_COUNT = 3;
const VISIBLE_POLICY_NUMBER_LENGTH = 4;

const PERIOD_PHRASES: Record<PremiumPeriod, string> = {
  month: "a month",
  half_year: "every six months",
  year: "a year",
  once: "as a single payment",
};

function isCorrected(fieldName: SummaryFieldName, { profile }: Search): boolean {
  return profile.correctedFields.includes(fieldName);
}

/** Marks a value that the user typed, because no quote supports it. */
function markCorrection(value: string, fieldName: SummaryFieldName, search: Search): string {
  return isCorrected(fieldName, search) ? `${value} (as you entered it)` : value;
}

function getFieldSources(fieldName: SummaryFieldName, search: Search): Source[] {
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

export function draftExcess(search: Search): Draft | null {
  const { excessAmount, currency } = search.profile;
  if (excessAmount === null) return null;
  const { excessParts, items } = search.index.extraction;
  const term = search.index.excessTerm;
  const amount = markCorrection(formatMoney(excessAmount, currency), "excessAmount", search);
  const parts = isCorrected("excessAmount", search) ? [] : excessParts;
  const sum = parts
    .map((part) => `${formatMoney(part.amount, currency)} ${part.kind}`)
    .join(" plus ");
  const hasOtherExcesses = items.some(
    (item) =>
      item.kind === "excess" &&
      item.amount !== excessAmount &&
      parts.every((part) => part.amount !== item.amount),
  );
  return createFactDraft(
    [
      `the ${term} on ${search.policyLabel} is ${amount}${sum && `: ${sum}`}`,
      "that's the part of a claim you pay yourself",
      ...(hasOtherExcesses ? [`some kinds of claim have a different ${term}`] : []),
    ],
    [
      ...getFieldSources("excessAmount", search),
      ...parts.map(({ quote }): Source => ({ quote, role: "excess" })),
    ],
  );
}

/** Adds the general excess to a cover answer that has room for it and states none of its own. */
export function appendGeneralExcess(draft: Draft, search: Search): Draft {
  const { excessAmount, currency } = search.profile;
  const { excessTerm } = search.index;
  const isStated = draft.sources.some(
    ({ role, quote }) => role === "excess" || quote.text.toLowerCase().includes(excessTerm),
  );
  // Services and liability often have no excess, so it is only mentioned for a loss.
  const isLoss = search.facets.some(({ kind }) => kind === "event" || kind === "object");
  if (
    !excessAmount ||
    isStated ||
    !isLoss ||
    draft.coverScope === null ||
    draft.sentences.length >= MAX_SENTENCE_COUNT
  )
    return draft;

  const amount = markCorrection(formatMoney(excessAmount, currency), "excessAmount", search);
  return {
    ...draft,
    sentences: draft.sentences.toSpliced(1, 0, toSentence(`you usually pay the first ${amount}`)),
    sources: [...draft.sources, ...getFieldSources("excessAmount", search)],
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

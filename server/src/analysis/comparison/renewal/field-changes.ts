import { findAmounts, roundMoney } from "../../extraction/amounts.ts";
import { formatMoney } from "../../format.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import { getAnnualPremium } from "../../policy-rules.ts";
import type { SummaryFieldName } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import type { ChangeSide, PolicyVersion } from "../comparison.types.ts";
import type { DetectedChange } from "./detected-change.ts";
import { describeDifference } from "./figures.ts";
import { joinStems } from "./wording.ts";

const FIELD_CHANGE: Pick<DetectedChange, "type" | "change" | "subjects" | "weight"> = {
  type: "summary_field",
  change: "changed",
  subjects: [],
  weight: 0,
};

/** Compares the premium, excess and insurer. A value that one version lacks is not a change. */
export function findFieldChanges(
  previous: PolicyVersion,
  current: PolicyVersion,
): DetectedChange[] {
  return [comparePremiums, compareExcesses, compareInsurers].flatMap(
    (compare) => compare(previous, current) ?? [],
  );
}

function comparePremiums(previous: PolicyVersion, current: PolicyVersion): DetectedChange | null {
  const previousAmount = getAnnualPremium(previous);
  const currentAmount = getAnnualPremium(current);
  if (previousAmount === null || currentAmount === null) return null;
  const isSameCurrency = previous.currency === current.currency;
  if (isSameCurrency && previousAmount === currentAmount) return null;

  const isOneOff = current.premiumPeriod === "once";
  const size = formatMoney(roundMoney(Math.abs(currentAmount - previousAmount)), current.currency);
  const phrase = `you pay ${size} ${currentAmount > previousAmount ? "more" : "less"}`;
  return {
    ...FIELD_CHANGE,
    field: isOneOff ? "Premium" : "Yearly premium",
    difference: describeMoneyDifference(previous, previousAmount, current, currentAmount),
    previous: createPremiumSide(previous, previousAmount, currentAmount),
    current: createPremiumSide(current, currentAmount, previousAmount),
    summaryPhrase: isSameCurrency
      ? `${phrase}${isOneOff ? "" : " a year"}`
      : "your premium is in a different currency",
  };
}

function compareExcesses(previous: PolicyVersion, current: PolicyVersion): DetectedChange | null {
  const { excessAmount: previousAmount } = previous;
  const { excessAmount: currentAmount } = current;
  if (previousAmount === null || currentAmount === null) return null;
  const isSameCurrency = previous.currency === current.currency;
  if (isSameCurrency && previousAmount === currentAmount) return null;

  const size = formatMoney(roundMoney(Math.abs(currentAmount - previousAmount)), current.currency);
  const direction = currentAmount > previousAmount ? "higher" : "lower";
  return {
    ...FIELD_CHANGE,
    field: "Excess",
    difference: describeMoneyDifference(previous, previousAmount, current, currentAmount),
    previous: createExcessSide(previous, previousAmount, current),
    current: createExcessSide(current, currentAmount, previous),
    summaryPhrase: isSameCurrency ? `your excess is ${size} ${direction}` : null,
  };
}

/** One insurer's name is printed in longer and shorter forms, so only its first word is compared. */
export function hasInsurerChanged(previous: PolicyVersion, current: PolicyVersion): boolean {
  if (previous.insurer === null || current.insurer === null) return false;
  return getFirstWord(previous.insurer) !== getFirstWord(current.insurer);
}

function compareInsurers(previous: PolicyVersion, current: PolicyVersion): DetectedChange | null {
  if (!previous.insurer || !current.insurer || !hasInsurerChanged(previous, current)) return null;
  return {
    ...FIELD_CHANGE,
    field: "Insurer",
    difference: null,
    previous: createInsurerSide(previous, previous.insurer),
    current: createInsurerSide(current, current.insurer),
    summaryPhrase: `your insurer is now ${current.insurer}`,
  };
}

function getFirstWord(name: string): string {
  const words = tokenizeText(name).filter(({ word }) => word !== "the");
  return joinStems(words.slice(0, 1));
}

function describeMoneyDifference(
  previous: PolicyVersion,
  previousAmount: number,
  current: PolicyVersion,
  currentAmount: number,
): string | null {
  return describeDifference(
    { unit: "money", value: previousAmount, currency: previous.currency },
    { unit: "money", value: currentAmount, currency: current.currency },
  );
}

/** Returns null for a value that the user typed, which no quote supports. */
function getFieldQuote(version: PolicyVersion, name: SummaryFieldName): Quote | null {
  if (version.correctedFields.includes(name)) return null;
  return version.facts.fields[name]?.quotes[0] ?? null;
}

function createPremiumSide(
  version: PolicyVersion,
  annualPremium: number,
  otherPremium: number,
): ChangeSide {
  const value = formatMoney(annualPremium, version.currency, otherPremium);
  return createAmountSide(value, getFieldQuote(version, "premiumAmount"), version.premiumAmount);
}

/** For a sum of compulsory and voluntary parts, quotes the part that differs from `other`. */
function createExcessSide(version: PolicyVersion, total: number, other: PolicyVersion): ChangeSide {
  const value = formatMoney(total, version.currency);
  const quote = getFieldQuote(version, "excessAmount");
  const changedPart = version.facts.excessParts.find(({ kind, amount }) =>
    other.facts.excessParts.every((part) => part.kind !== kind || part.amount !== amount),
  );
  return quote && changedPart
    ? createAmountSide(value, changedPart.quote, changedPart.amount)
    : createAmountSide(value, quote, total);
}

function createAmountSide(
  value: string,
  quote: Quote | null,
  printedAmount: number | null,
): ChangeSide {
  const highlights = findAmounts(quote?.text ?? "")
    .filter((amount) => amount.value === printedAmount)
    .map(({ startOffset, endOffset }) => ({ startOffset, endOffset }));
  return { value, quote, highlights };
}

function createInsurerSide(version: PolicyVersion, value: string): ChangeSide {
  const quote = getFieldQuote(version, "insurer");
  const startOffset = quote?.text.indexOf(value) ?? -1;
  const highlights =
    startOffset < 0 ? [] : [{ startOffset, endOffset: startOffset + value.length }];
  return { value, quote, highlights };
}

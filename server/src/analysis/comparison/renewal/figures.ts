import { roundMoney } from "../../extraction/amounts.ts";
import type {
  AmountMeaning,
  Clause,
  ClauseAmount,
} from "../../extraction/clauses/clauses.types.ts";
import { CHANGE_PATTERN } from "../../extraction/fields/page-amounts.ts";
import { capitalize } from "../../extraction/items/plain-text.ts";
import { formatMoney } from "../../format.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { TextRange } from "../../quote.types.ts";
import type { PolicyVersion } from "../comparison.types.ts";
import { formatCount } from "../phrasing.ts";

const DURATION = /\b(\d{1,3})[ -](?:consecutive |working |full )?(hour|day|week|month|year)s?\b/gi;

/** An amount or a duration. Its range is relative to its clause's quote. */
export interface Figure extends TextRange {
  /** "money", "percentage" or a unit of time. */
  unit: string;
  meaning: AmountMeaning;
  /** Infinity for "Unlimited". */
  value: number;
  currency: string | null;
  /** Formatted for display. */
  text: string;
  /** The figure's tiers while none is selected, else empty. */
  tierLabel: string;
}

/** Returns the current amounts of `clause` for the selected tier, then its durations. */
export function findFigures(clause: Clause, version: PolicyVersion): Figure[] {
  const amounts = clause.amounts
    .filter(({ tiers }) => appliesToTier(tiers, version.selectedTier))
    .filter(({ startOffset }) => !CHANGE_PATTERN.test(clause.quote.text.slice(0, startOffset)))
    .map((amount) => convertAmount(amount, version));
  return [...amounts, ...findDurations(clause.quote.text)];
}

export function findDurations(text: string): Figure[] {
  return [...text.matchAll(DURATION)].map(({ 0: match, 1: count, 2: unit = "", index }) => ({
    unit: unit.toLowerCase(),
    meaning: "other",
    value: Number(count),
    currency: null,
    text: formatCount(Number(count), unit.toLowerCase()),
    tierLabel: "",
    startOffset: index,
    endOffset: index + match.length,
  }));
}

/** Returns "up £25" or "down 10 days", or null when the two figures can't be subtracted. */
export function describeDifference(
  previous: Pick<Figure, "unit" | "value" | "currency">,
  current: Pick<Figure, "unit" | "value" | "currency">,
): string | null {
  const { unit, currency } = current;
  const size = roundMoney(Math.abs(current.value - previous.value));
  if (!Number.isFinite(size) || previous.currency !== currency) return null;
  const direction = current.value > previous.value ? "up" : "down";
  if (unit === "money") return `${direction} ${formatMoney(size, currency)}`;
  return `${direction} ${formatCount(size, unit === "percentage" ? "point" : unit)}`;
}

function convertAmount(amount: ClauseAmount, version: PolicyVersion): Figure {
  const { kind, value, meaning, startOffset, endOffset } = amount;
  const currency = amount.currency ?? version.currency;
  return {
    unit: kind === "percentage" ? "percentage" : "money",
    meaning,
    value: value ?? Infinity,
    currency,
    text:
      kind === "money" && value !== null && currency
        ? formatMoney(value, currency)
        : capitalize(amount.text),
    tierLabel: version.selectedTier === null ? amount.tiers.join(", ") : "",
    startOffset,
    endOffset,
  };
}

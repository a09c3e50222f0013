import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import { SPELLED_OUT_NUMBER } from "../figures.ts";

export type ThresholdOutcome = "met" | "unmet" | null;

type Dimension = "duration" | "age" | "engineSize" | "length";

interface Quantity {
  dimension: Dimension;
  /** In hours, cubic centimetres or metres. */
  value: number;
  /** `lower` for "more than 30 days", `upper` for "under 15 years old", and null for a bare quantity. */
  bound: "lower" | "upper" | null;
}

/** Quantities that differ by more than this factor are taken to measure different things. */
const MAX_COMPARABLE_RATIO = 8;
const BOUND_WORD_COUNT = 3;

/** Keyed by the singular. */
const UNITS = new Map<string, { dimension: Dimension; size: number }>([
  ["hour", { dimension: "duration", size: 1 }],
  ["hr", { dimension: "duration", size: 1 }],
  ["day", { dimension: "duration", size: 24 }],
  ["night", { dimension: "duration", size: 24 }],
  ["week", { dimension: "duration", size: 7 * 24 }],
  ["month", { dimension: "duration", size: (365 * 24) / 12 }],
  ["year", { dimension: "duration", size: 365 * 24 }],
  ["cc", { dimension: "engineSize", size: 1 }],
  ["metre", { dimension: "length", size: 1 }],
  ["meter", { dimension: "length", size: 1 }],
]);
/** Each word's index is its value. */
const NUMBER_WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(
  " ",
);
const UNIT_MODIFIERS = new Set(["consecutive", "continuous", "complete", "full", "calendar"]);

const PLURAL_ENDING = /s$/;
const AGE_SUFFIX = /^(?:old|ago|of age)\b/;
const LOWER_BOUND_PREFIX =
  /\b(?:(?:more|longer|older|greater|deeper) than|over|exceed(?:s|ing)?|at least|excess of|beyond|after|for each|for every)$/;
const UPPER_BOUND_PREFIX =
  /\b(?:(?:less|shorter|younger|not? more|no longer) than|under|up to|not exceed(?:ing)?)$/;
const LOWER_BOUND_SUFFIX = /\bor (?:more|longer|over|older)\b/;
const UPPER_BOUND_SUFFIX = /\bor (?:less|under|younger)\b/;

function findBound(prefix: string, suffix: string): Quantity["bound"] {
  if (UPPER_BOUND_PREFIX.test(prefix) || UPPER_BOUND_SUFFIX.test(suffix)) return "upper";
  return LOWER_BOUND_PREFIX.test(prefix) || LOWER_BOUND_SUFFIX.test(suffix) ? "lower" : null;
}

function findQuantities(tokens: Token[]): Quantity[] {
  const words = tokens.map(({ word }) => word).filter((word) => !UNIT_MODIFIERS.has(word));
  return words.flatMap((word, index) => {
    const count = NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : Number(word);
    const unit = UNITS.get(words[index + 1]?.replace(PLURAL_ENDING, "") ?? "");
    if (!count || !unit) return [];

    const prefix = words.slice(0, index).slice(-BOUND_WORD_COUNT).join(" ");
    const suffix = words.slice(index + 2, index + 2 + BOUND_WORD_COUNT).join(" ");
    return {
      dimension: AGE_SUFFIX.test(suffix) ? "age" : unit.dimension,
      value: count * unit.size,
      bound: findBound(prefix, suffix),
    };
  });
}

/** Equal values are not compared, because people round: "a month" may be on either side of 30 days. */
function isComparable(left: Quantity, right: Quantity): boolean {
  const ratio = Math.max(left.value / right.value, right.value / left.value);
  return left.dimension === right.dimension && ratio > 1 && ratio <= MAX_COMPARABLE_RATIO;
}

/**
 * Compares the question's quantities ("away for 2 months") with the thresholds of `clauseText`
 * ("more than 30 days"). One failed threshold gives `unmet`. Returns null when nothing is comparable.
 */
export function compareThresholds(questionTokens: Token[], clauseText: string): ThresholdOutcome {
  const outcomes = findQuantities(questionTokens).flatMap((quantity) =>
    findQuantities(tokenizeText(clauseText.replace(SPELLED_OUT_NUMBER, "$1$2")))
      .filter((threshold) => threshold.bound !== null && isComparable(quantity, threshold))
      .map(({ bound, value }) =>
        bound === "lower" ? quantity.value > value : quantity.value < value,
      ),
  );
  if (outcomes.length === 0) return null;
  return outcomes.every(Boolean) ? "met" : "unmet";
}

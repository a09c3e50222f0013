import { AMOUNT_CUES } from "../../lexicon/amount-cues.ts";
import { normalizeCueText } from "../../lexicon/cue-text.ts";
import type { Amount } from "../amount.types.ts";
import { findAmounts } from "../amounts.ts";
import type { AmountMeaning, ClauseAmount, ClauseRole } from "./clauses.types.ts";

const MAX_LOOKBEHIND_LENGTH = 280;
const MAX_LOOKAHEAD_LENGTH = 40;

const DEFAULT_MEANINGS: Partial<Record<ClauseRole, AmountMeaning>> = {
  cover: "limit",
  limit: "limit",
  excess: "excess",
};

/** Returns the meaning that the words around `amount` in `text` give it, or null. */
export function findAmountMeaning(text: string, amount: Amount): AmountMeaning | null {
  // Limits and excesses are round sums, so a figure with cents is a price.
  if (amount.kind === "money" && !Number.isInteger(amount.value)) return "other";
  const sides = {
    before: normalizeCueText(text.slice(0, amount.startOffset).slice(-MAX_LOOKBEHIND_LENGTH)),
    after: normalizeCueText(text.slice(amount.endOffset, amount.endOffset + MAX_LOOKAHEAD_LENGTH)),
  };
  return AMOUNT_CUES.find(({ side, pattern }) => pattern.test(sides[side]))?.meaning ?? null;
}

/** A sum of money without a cue takes its meaning from `role`; a percentage needs a cue. */
export function readProseAmounts(text: string, role: ClauseRole): ClauseAmount[] {
  return findAmounts(text).map((amount) => {
    const defaultMeaning = amount.kind === "percentage" ? undefined : DEFAULT_MEANINGS[role];
    const meaning = findAmountMeaning(text, amount) ?? defaultMeaning ?? "other";
    return { ...amount, meaning, tiers: [], cell: null };
  });
}

/** Returns true for a sum of money that its own words make a limit, as "up to" does. */
export function isStatedLimit(text: string, amount: Amount): boolean {
  return amount.kind === "money" && findAmountMeaning(text, amount) === "limit";
}

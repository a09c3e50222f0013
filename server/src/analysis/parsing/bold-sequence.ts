import { clampValue } from "../statistics.ts";

/**
 * Decides which of a line's consecutive words are bold. `evidence` is positive for bold and negative
 * for regular, and each change of weight costs `changeCost`, so an ambiguous word follows its
 * neighbours. This is the Viterbi algorithm for two states.
 */
export function decodeBoldSequence(evidence: number[], changeCost: number): boolean[] {
  let score = 0;
  const scores = evidence.map((value) => {
    score = clampValue(score, -changeCost, changeCost) + value;
    return score;
  });

  let successorBias = 0;
  const reversedFlags = scores.reverse().map((value) => {
    const isBold = value + successorBias > 0;
    successorBias = isBold ? changeCost : -changeCost;
    return isBold;
  });
  return reversedFlags.reverse();
}

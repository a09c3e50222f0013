import { diffArrays } from "diff";
import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import type { TextRange } from "../../quote.types.ts";

/** Words whose change leaves a clause's meaning alone. Negations and "unless" are not among them. */
const FILLER_WORDS: ReadonlySet<string> = new Set(
  "a an and any are as at be been by do does for from has have in is it its of on or our shall that the their these this those to us was we were which who will with you your".split(
    " ",
  ),
);

/** False for filler and for bare numbers, which change whenever sections or pages are renumbered. */
export function isContentWord({ word }: Token): boolean {
  return word.length > 1 && Number.isNaN(Number.parseFloat(word)) && !FILLER_WORDS.has(word);
}

export function joinStems(tokens: Token[]): string {
  return tokens.map(({ stem }) => stem).join(" ");
}

/** Returns `text` without case, inflection, punctuation and line breaks. */
export function toWording(text: string): string {
  return joinStems(tokenizeText(text));
}

/** Returns the runs of consecutive tokens that only one side has. */
export function diffTokens(
  previous: Token[],
  current: Token[],
): { removed: Token[][]; added: Token[][] } {
  // Matching from the end marks "car keys" in "car keys, car seats", and not "keys, car".
  const parts = diffArrays(previous.toReversed(), current.toReversed(), {
    comparator: (first, second) => first.stem === second.stem,
  }).reverse();
  return {
    removed: parts.filter((part) => part.removed).map((part) => part.value.reverse()),
    added: parts.filter((part) => part.added).map((part) => part.value.reverse()),
  };
}

export function getRunRange(run: Token[]): TextRange {
  return { startOffset: run[0]?.startOffset ?? 0, endOffset: run.at(-1)?.endOffset ?? 0 };
}

import type { Word } from "../parsing/parsing.types.ts";
import { getCenterY, getRight, isOnSameLine } from "./geometry.ts";
import { areSeparated, type Separators } from "./separators.ts";
import { createTextLine, type TextLine } from "./text-line.ts";

/** Narrower than any column gap. Justified lines that break here are joined again per column. */
const MAX_WORD_GAP_EM = 0.7;
const MAX_WORD_OVERLAP_EM = 1;
const MAX_FONT_HEIGHT_RATIO = 2.5;
const BUCKET_HEIGHT_PT = 2;
const MAX_BUCKET_DISTANCE = 3;
const DOT_LEADER = /[.·]{4,}|[.…]*…[.…]+|_{3,}|-{4,}/;
const LEADER_CHARACTER_WIDTH_EM = 0.5;
const LEADER_DOTS = new Set([".", "..", "...", "…", "·"]);

/** Chains words into lines that stop at a wide gap, a dot leader or a vertical separator. */
export function buildLines(words: Word[], separators: Separators): TextLine[] {
  const chains: Word[][] = [];
  const chainByBucket = new Map<number, Word[]>();
  for (const word of removeLeaders(words).sort((first, second) => first.x - second.x)) {
    const bucket = Math.round(getCenterY(word) / BUCKET_HEIGHT_PT);
    let chain: Word[] | undefined;
    for (let distance = 0; !chain && distance <= MAX_BUCKET_DISTANCE; distance++) {
      const upperChain = chainByBucket.get(bucket - distance);
      const lowerChain = chainByBucket.get(bucket + distance);
      if (canAppend(upperChain, word, separators)) chain = upperChain;
      else if (canAppend(lowerChain, word, separators)) chain = lowerChain;
    }
    if (!chain) {
      chain = [];
      chains.push(chain);
    }
    chain.push(word);
    chainByBucket.set(bucket, chain);
  }
  return chains.map((chain) => createTextLine(chain));
}

function canAppend(chain: Word[] | undefined, word: Word, separators: Separators): boolean {
  const previous = chain?.at(-1);
  if (!previous) return false;
  const smallerHeight = Math.min(previous.fontHeight, word.fontHeight);
  const largerHeight = Math.max(previous.fontHeight, word.fontHeight);
  const gap = word.x - getRight(previous);
  return (
    gap <= MAX_WORD_GAP_EM * largerHeight &&
    gap >= -MAX_WORD_OVERLAP_EM * smallerHeight &&
    largerHeight <= MAX_FONT_HEIGHT_RATIO * smallerHeight &&
    isOnSameLine(previous, word) &&
    !areSeparated(previous, word, separators)
  );
}

/** Turns leaders into white space, so that their label and value read as table cells. */
function removeLeaders(words: Word[]): Word[] {
  const remainingWords: Word[] = [];
  const isDot = (index: number): boolean => LEADER_DOTS.has(words[index]?.text ?? "");
  words.forEach((word, index) => {
    if (DOT_LEADER.test(word.text)) remainingWords.push(...splitAtLeader(word));
    else if (!isDot(index) || !(isDot(index - 1) || isDot(index + 1))) remainingWords.push(word);
  });
  return remainingWords;
}

function splitAtLeader(word: Word): Word[] {
  const [label = "", ...otherParts] = word.text.split(DOT_LEADER);
  const value = otherParts.join("");
  const estimateWidth = (text: string): number =>
    Math.min(text.length * LEADER_CHARACTER_WIDTH_EM * word.fontHeight, word.width);
  return [
    { ...word, text: label, width: estimateWidth(label) },
    { ...word, text: value, x: getRight(word) - estimateWidth(value), width: estimateWidth(value) },
  ].filter((part) => part.text !== "");
}

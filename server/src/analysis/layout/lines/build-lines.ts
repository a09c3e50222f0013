import type { Word } from "../../parsing/parsing.types.ts";
import { getCenterY, getRight, isOnSameLine } from "../geometry.ts";
import { isSectionTitle } from "../heading-text.ts";
import { isValueText } from "../text-patterns.ts";
import { areSeparated, type Separators } from "./separators.ts";
import { createTextLine, type TextLine } from "./text-line.ts";

/** Narrower than any column gap. Justified lines that break here are joined again per column. */
const MAX_WORD_GAP_EM = 0.7;
/** A rule through an ordinary word space is hidden behind a merged cell. */
const MIN_RULED_GAP_EM = 0.35;
const MAX_TAB_GAP_EM = 4;
const MAX_WORD_OVERLAP_EM = 1;
const MAX_FONT_HEIGHT_RATIO = 2.5;
const BUCKET_HEIGHT_PT = 2;
const MAX_BUCKET_DISTANCE = 3;
const DOT_LEADER = /[.·]{4,}|[.…]*…[.…]+|_{3,}|-{4,}/;
const LEADER_CHARACTER_WIDTH_EM = 0.5;
const ATTACHED_BULLET = /^[•●▪✓✔✗✘\uF000-\uF0FF][\p{L}\d$£€]/u;
const LEADER_DOTS = new Set([".", "..", "...", "…", "·"]);

/** Chains words into lines that stop at a wide gap, a dot leader or a vertical separator. */
export function buildLines(words: Word[], separators: Separators): TextLine[] {
  const chains: Word[][] = [];
  const chainByBucket = new Map<number, Word[]>();
  for (const word of cleanWords(words).sort((first, second) => first.x - second.x)) {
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
  return chains.map((chain) => createTextLine(joinMarkerPunctuation(chain)));
}

function canAppend(chain: Word[] | undefined, word: Word, separators: Separators): boolean {
  const previous = chain?.at(-1);
  if (!chain || !previous) return false;
  const smallerHeight = Math.min(previous.fontHeight, word.fontHeight);
  const largerHeight = Math.max(previous.fontHeight, word.fontHeight);
  const gap = word.x - getRight(previous);
  if (gap > MAX_WORD_GAP_EM * largerHeight) {
    const followsLoneColon = chain.length === 1 && previous.text === ":";
    if (
      gap > MAX_TAB_GAP_EM * largerHeight ||
      !(followsLoneColon || continuesSectionTitle(chain, word))
    )
      return false;
  }
  return (
    gap >= -MAX_WORD_OVERLAP_EM * smallerHeight &&
    largerHeight <= MAX_FONT_HEIGHT_RATIO * smallerHeight &&
    isOnSameLine(previous, word) &&
    (gap < MIN_RULED_GAP_EM * smallerHeight || !areSeparated(previous, word, separators))
  );
}

/** Turns leaders into white space, so that label and value read as cells, and detaches bullets. */
function cleanWords(words: Word[]): Word[] {
  const remainingWords: Word[] = [];
  const isDot = (index: number): boolean => LEADER_DOTS.has(words[index]?.text ?? "");
  words.forEach((word, index) => {
    if (DOT_LEADER.test(word.text)) remainingWords.push(...splitAtLeader(word));
    else if (ATTACHED_BULLET.test(word.text)) remainingWords.push(...splitAfterBullet(word));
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

/** True for the tab in "Section 4 <tab> Baggage". */
function continuesSectionTitle([label, number, ...otherWords]: Word[], word: Word): boolean {
  if (!label || !number || otherWords.length > 0 || !label.isBold) return false;
  return (
    isSectionTitle(`${label.text} ${number.text}`) &&
    !isValueText(word.text) &&
    word.text !== label.text
  );
}

function splitAfterBullet(word: Word): Word[] {
  const bulletWidth = word.width / word.text.length;
  return [
    { ...word, text: word.text.slice(0, 1), width: bulletWidth },
    { ...word, text: word.text.slice(1), x: word.x + bulletWidth, width: word.width - bulletWidth },
  ];
}

/** Loose kerning splits a list number such as "(f)" or "2." before its last character. */
function joinMarkerPunctuation(words: Word[]): Word[] {
  const [first, second] = words;
  if (!first || !second || (second.text !== "." && second.text !== ")")) return words;
  return [
    { ...first, text: first.text + second.text, width: getRight(second) - first.x },
    ...words.slice(2),
  ];
}

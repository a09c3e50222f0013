import {
  CAUSE_OPENING,
  DANGLING_ENDING,
  FILLER_OPENING,
  FORMULAIC_WORDS,
  LIMIT_OPENING,
  PROMISE_OPENING,
  QUALIFIER,
} from "../../lexicon/item-wording.ts";

const MAX_DETAIL_LENGTH = 150;
const MIN_QUALIFIER_LENGTH = 60;

const WORD = /[A-Za-z][A-Za-z'’]*/g;
const CAPITALIZED_WORD = /\b[A-Z][a-z]+\b|\bA(?= [A-Za-z])/g;
const PROPER_NOUN =
  /^(?:Europe(?:an)?|Australian?|Zealand|Ireland|Britain|United|Kingdom|States|Canada|Mexico|Hong|Kong|Singapore|Malaysia|India|Africa|China|Medicare|Christmas)$/;
const LIST_ENDING = /(?:[\s,;:.]+|[,;] (?:and\/or|and|or)\b|\s(?:and|or)$)+$/;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns "Loss Of Use" and "LOSS OF USE" into "Loss of use", and keeps acronyms such as "MRI". */
export function toSentenceCase(text: string): string {
  const isUpperCase = text.length > 4 && text === text.toUpperCase();
  const lowerCased = isUpperCase
    ? text.toLowerCase()
    : text.replace(CAPITALIZED_WORD, (word) =>
        PROPER_NOUN.test(word) ? word : word.toLowerCase(),
      );
  return capitalize(
    lowerCased.replace(
      /\bnew(?= Zealand)|\bgreat(?= Britain)|\bnorthern(?= Ireland)|\bsouth(?= Africa)/g,
      capitalize,
    ),
  );
}

/** Counts the words that say what is or isn't covered. */
export function countContentWords(text: string): number {
  const words = text.toLowerCase().match(WORD) ?? [];
  return words.filter(
    (word) => word.length > 2 && !/['’](?:t|ll|re|ve)$/.test(word) && !FORMULAIC_WORDS.has(word),
  ).length;
}

export function trimListEnding(text: string): string {
  return text.replace(LIST_ENDING, "");
}

export function removePromise(text: string): string {
  return text.replace(PROMISE_OPENING, "");
}

/** Reduces "We will not pay for any loss caused by frost" to "frost". */
export function removeFormulaicOpening(text: string): string {
  return removePromise(text)
    .replace(LIMIT_OPENING, "")
    .replace(CAUSE_OPENING, "")
    .replace(FILLER_OPENING, "");
}

function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, text.lastIndexOf(" ", maxLength - 1)).replace(DANGLING_ENDING, "")}…`;
}

/** Shortens `text` to one line. A qualifier that the cut would drop is kept after an ellipsis. */
export function formatDetail(text: string): string {
  const detail = capitalize(trimListEnding(text).replaceAll('"', ""));
  const qualifierOffset = detail.search(QUALIFIER);
  const maxHeadLength = MAX_DETAIL_LENGTH - MIN_QUALIFIER_LENGTH;
  if (detail.length <= MAX_DETAIL_LENGTH || qualifierOffset <= maxHeadLength) {
    return truncateAtWord(detail, MAX_DETAIL_LENGTH);
  }
  const head = truncateAtWord(detail, maxHeadLength);
  return `${head} ${truncateAtWord(detail.slice(qualifierOffset), MAX_DETAIL_LENGTH - head.length)}`;
}

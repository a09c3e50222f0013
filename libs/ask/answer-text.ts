import type { TextRange } from "@/api/generated";
import { COMMON_CURRENCIES } from "@/libs/currencies";

/** The sentence that ends every answer. The app shows it below the quotes. */
export const ANSWER_NOTICE = "Explanation of your document, not advice.";

const NUMBER_SOURCE = String.raw`\d+(?:[., \u00A0]\d{3}(?!\d))*(?:[.,]\d+)?(?: million| billion|(?:m|k|bn)\b)?`;
const CURRENCY_SOURCE = String.raw`(?:\b[A-Z]{1,2})?[£$€¥₹]|\b(?:R|RM|(?:${COMMON_CURRENCIES.join("|")})\s?)`;
const UNIT_SOURCE = String.raw`%|\s?€| (?:hour|day|week|month|year)s?\b| [A-Z][a-z]+ \d{4}\b`;
/** Money, a percentage, a length of time or a date. */
const FIGURE_PATTERN = new RegExp(
  `(?:${CURRENCY_SOURCE})${NUMBER_SOURCE}|\\b${NUMBER_SOURCE}(?:${UNIT_SOURCE})`,
  "g",
);

/** The space between two sentences. A full stop after one or two letters ends an abbreviation. */
const SENTENCE_BOUNDARY_PATTERN = /(?<=(?:[^\s.]{3}|\d)\.)\s+(?=[A-Z])/;
/** About six lines on a phone. */
const MAX_PARAGRAPH_LENGTH = 240;
const MAX_PARAGRAPH_SENTENCE_COUNT = 3;

/** A long answer, as across several policies, gets one paragraph for each sentence. */
export function splitParagraphs(answer: string): string[] {
  const sentences = answer.split(SENTENCE_BOUNDARY_PATTERN);
  const isLong =
    answer.length > MAX_PARAGRAPH_LENGTH || sentences.length > MAX_PARAGRAPH_SENTENCE_COUNT;
  return isLong ? sentences : [answer];
}

export function removeNotice(answer: string): string {
  return answer.endsWith(ANSWER_NOTICE) ? answer.slice(0, -ANSWER_NOTICE.length).trimEnd() : answer;
}

export function findFigures(text: string): TextRange[] {
  return [...text.matchAll(FIGURE_PATTERN)].map((match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}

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

export function removeNotice(answer: string): string {
  return answer.endsWith(ANSWER_NOTICE) ? answer.slice(0, -ANSWER_NOTICE.length).trimEnd() : answer;
}

export function findFigures(text: string): TextRange[] {
  return [...text.matchAll(FIGURE_PATTERN)].map((match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}

import type { Amount } from "../extraction/amount.types.ts";
import { findPhoneNumbers } from "../extraction/fields/claim-phone-numbers.ts";
import type { Quote, TextRange } from "../quote.types.ts";
import type { FigureKind } from "./question/question.types.ts";

const NUMBER_WORD =
  "(?:(?:one|two|three) hundred (?:and )?)?(?:(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?:[ -](?:one|two|four|five|six|eight))?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|fourteen|fifteen|eighteen)";
/** "14", "fourteen", "fourteen (14)" and "14 (fourteen)". */
const NUMBER = `\\b(?:${NUMBER_WORD}(?: ?\\(\\d+\\))?|\\d[\\d,]*(?: ?\\(${NUMBER_WORD}\\))?)`;

/** "thirty (30)" and "30 (thirty)", with the digits in group 1 or 2. */
export const SPELLED_OUT_NUMBER = new RegExp(
  `\\b${NUMBER_WORD} ?\\((\\d+)\\)|(\\d+) ?\\(${NUMBER_WORD}\\)`,
  "gi",
);

export interface Figure extends TextRange {
  text: string;
}

const FIGURE_PATTERNS: Record<Exclude<FigureKind, "money" | "phone">, RegExp> = {
  duration: new RegExp(
    `${NUMBER}[ -]?(?:(?:full|complete|consecutive|continuous|calendar|working|business|clear) )*(?:hour|day|night|week|month|year)s?\\b(?! a (?:day|week|year)| old| of age)`,
    "gi",
  ),
  age: /\b(?:(?:\d+|[a-z-]+ \(\d+\)) (?:weeks|years?) (?:old|of age)|(?:aged?|age of|under|over)(?: of| under| over| is|:)? \d{1,3}\b(?! ?(?:%|hours?|days?|months?|met|[,.]\d))|\d+(?:st|nd|rd|th) birthday)/gi,
  count: new RegExp(
    `(?<![$£€,.\\d])${NUMBER} ?(?:[a-z]+ )?(?:claims?|visits?|sessions?|passengers?|people|persons|drivers|children|pets|items|times|call.?outs|treatments|trips|met(?:re|er)s?|miles|km|kilomet(?:re|er)s|feet)\\b`,
    "gi",
  ),
};

/** Returns the ranges of the clause's quote that state a figure of this kind. */
export function findFigures(
  clause: { quote: Quote; amounts: Amount[] },
  kind: FigureKind,
): Figure[] {
  if (kind === "money") return clause.amounts;
  if (kind === "phone") return findPhoneNumbers(clause.quote.text);
  return [...clause.quote.text.matchAll(FIGURE_PATTERNS[kind])].map((match) => ({
    text: match[0],
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}

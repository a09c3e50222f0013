import { findDates } from "../dates.ts";
import { findLabelledTexts, type LabelledText } from "./labelled-text.ts";
import type { SourcePage } from "./source-pages.ts";

const MIN_CHARACTER_COUNT = 5;
const MIN_DIGIT_COUNT = 3;

const NUMBER_WORD = String.raw`(?:(?:reference |ref |id )?(?:number|num|nbr|no)\b|n[º°]|#|id\b|ref(?:erence)?\b)`;
const OTHER_POLICY_QUALIFIER = String.raw`(?<!\b(?:previous|prev\.?|prior|old|expiring|replaces|master|group|underlying|other|tp) )`;

/** "under contract reference B0123" in a sentence is the insurer's own contract. */
const PROSE_QUALIFIER = String.raw`(?<!\b(?:under|this|the) )`;

/** The most specific label comes first. */
const LABEL_PATTERNS = [
  String.raw`pol(?:icy)?(?: ?/ ?certificate| or certificate| schedule)?[ ._]?${NUMBER_WORD}`,
  String.raw`${PROSE_QUALIFIER}(?:certificate|cover note|plan|contract|schedule|insurance|cover)[ .]?${NUMBER_WORD}`,
  String.raw`(?:member(?:ship)?|confirmation|subscriber)[ .]?${NUMBER_WORD}|^policy(?=:|$)|(?:^|your )policy(?= [A-Z/-]{0,8}\d{6})`,
  String.raw`^(?:your ref(?:erence)?(?: number| no)?\b|agreement ${NUMBER_WORD})`,
].map((source) => new RegExp(String.raw`\b${OTHER_POLICY_QUALIFIER}(?:${source})`, "im"));

/** Up to five groups: "HM-204417", "PC 4410 2291" or "482 1937-C14-22". Every group after the first has a digit. */
const POLICY_NUMBER_PATTERN =
  /^(?:[A-Z]{1,5} ){0,2}[A-Za-z/.-]{0,12}\d[A-Za-z\d/.-]{0,30}(?: (?:[/-] |[A-Z]{1,3} (?=\d{5}))?[A-Z/-]{0,4}\d[A-Z\d/-]{0,15}(?![a-z\d:])){0,5}/;
const PLACEHOLDER_PATTERN = /x{4}$|^[^1-9]*$/i;
const TRAILING_PUNCTUATION_PATTERN = /[\s/.-]{1,4}$/;
const DIGIT_PATTERN = /\d/g;

/** Returns the policy numbers that `pages` print, the best-labelled first. */
export function findPolicyNumbers(pages: SourcePage[]): LabelledText<string>[] {
  return LABEL_PATTERNS.flatMap((pattern) =>
    findLabelledTexts(
      // The page's text hides a label that is a whole cell, so the first page is always searched.
      pages.filter((page, index) => index === 0 || pattern.test(page.span.text)),
      pattern,
      parsePolicyNumber,
    ),
  );
}

function parsePolicyNumber(text: string): string | null {
  const separateDate = findDates(text).find(
    (date) => date.startOffset === 0 || text[date.startOffset - 1] === " ",
  );
  const [match = ""] = POLICY_NUMBER_PATTERN.exec(text.slice(0, separateDate?.startOffset)) ?? [];
  const policyNumber = match.replace(TRAILING_PUNCTUATION_PATTERN, "");
  const digitCount = policyNumber.match(DIGIT_PATTERN)?.length ?? 0;
  const isLongEnough = policyNumber.length >= MIN_CHARACTER_COUNT && digitCount >= MIN_DIGIT_COUNT;
  return isLongEnough && !PLACEHOLDER_PATTERN.test(policyNumber) ? policyNumber : null;
}

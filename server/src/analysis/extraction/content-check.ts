import type { DocumentLayout } from "../layout/layout.types.ts";
import {
  COMMON_ENGLISH_WORDS,
  DECISIVE_POLICY_CUES,
  INSURANCE_WORDS,
  OTHER_DOCUMENT_CUES,
  POLICY_CUES,
} from "../lexicon/document-cues.ts";
import { createPhraseMatcher, type PhraseMatcher } from "../lexicon/phrase-matcher.ts";
import { type Token, tokenizeText } from "../lexicon/tokens.ts";
import type { ContentRejectionReason } from "./extraction.types.ts";

const MAX_SAMPLE_PAGE_COUNT = 8;
const MIN_LETTER_COUNT = 40;
/** English prose is about 35% common words, a form 15% and a bilingual form half of that. */
const MIN_ENGLISH_WORD_RATIO = 0.06;
const MIN_INSURANCE_WORD_RATIO = 0.008;
const MIN_POLICY_CUE_COUNT = 2;
const MIN_OTHER_CUE_COUNT = 2;
/** Other papers borrow insurance phrases far more often than policies borrow theirs. */
const OTHER_CUE_WEIGHT = 3;
/** Whole policies have 3% insurance words or more, and single pages can have fewer. */
const DENSE_INSURANCE_WORD_RATIO = 0.02;
/** Counting words by letters treats scripts without spaces, such as Chinese, like the others. */
const LETTERS_PER_WORD = 5;

const NON_LETTER_PATTERN = /\P{L}+/gu;

const policyCueMatcher = createCueMatcher(POLICY_CUES);
const insuranceWordMatcher = createCueMatcher(INSURANCE_WORDS);
const decisiveCueMatcher = createCueMatcher(DECISIVE_POLICY_CUES);
const otherDocumentMatchers = OTHER_DOCUMENT_CUES.map(createCueMatcher);

/** Returns why the documents can't be read as a policy, or null when any one of them can. */
export function findRejectionReason(layouts: DocumentLayout[]): ContentRejectionReason | null {
  const reasons = layouts.map(checkDocument);
  if (reasons.includes(null)) return null;
  return reasons.find((reason) => reason !== "unreadable") ?? "unreadable";
}

function checkDocument(layout: DocumentLayout): ContentRejectionReason | null {
  const text = sampleText(layout);
  const letterCount = text.replace(NON_LETTER_PATTERN, "").length;
  if (letterCount < MIN_LETTER_COUNT) return "unreadable";

  const tokens = tokenizeText(text);
  const englishWordCount = tokens.filter((token) => COMMON_ENGLISH_WORDS.has(token.word)).length;
  if (englishWordCount < (MIN_ENGLISH_WORD_RATIO * letterCount) / LETTERS_PER_WORD)
    return "not_english";
  return isAboutInsurance(tokens) ? null : "not_insurance";
}

/** Samples pages evenly, since a bilingual booklet can have its English half last. */
function sampleText({ pages }: DocumentLayout): string {
  const texts = pages.map((page) => page.text).filter(Boolean);
  const step = Math.ceil(texts.length / MAX_SAMPLE_PAGE_COUNT);
  return texts.filter((_, index) => index % step === 0).join("\n");
}

function isAboutInsurance(tokens: Token[]): boolean {
  const wordRatio = insuranceWordMatcher.findMatches(tokens).length / tokens.length;
  const policyCueCount = countDistinctCues(policyCueMatcher, tokens);
  const otherCueCount = Math.max(
    ...otherDocumentMatchers.map((matcher) => countDistinctCues(matcher, tokens)),
  );
  const hasDecisiveCue = countDistinctCues(decisiveCueMatcher, tokens) > 0;
  if (otherCueCount >= MIN_OTHER_CUE_COUNT) {
    return (
      wordRatio >= DENSE_INSURANCE_WORD_RATIO &&
      (hasDecisiveCue || policyCueCount > otherCueCount * OTHER_CUE_WEIGHT)
    );
  }
  if (hasDecisiveCue) return true;
  return policyCueCount >= MIN_POLICY_CUE_COUNT
    ? wordRatio >= MIN_INSURANCE_WORD_RATIO
    : policyCueCount > 0 && wordRatio >= DENSE_INSURANCE_WORD_RATIO;
}

function createCueMatcher(cues: string[]): PhraseMatcher<string> {
  return createPhraseMatcher(cues.map((cue) => ({ phrases: [cue], value: cue })));
}

function countDistinctCues(matcher: PhraseMatcher<string>, tokens: Token[]): number {
  return new Set(matcher.findMatches(tokens).map((match) => match.value)).size;
}

import { ADVICE_CUE, FIGURE_CUES, FOLLOW_UP_CUE, INTENT_CUES } from "../../lexicon/intent-cues.ts";
import { isSubjectWord } from "../../lexicon/stop-words.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import type { AnswerRequest } from "../answering.types.ts";
import { correctSpelling } from "./correct-spelling.ts";
import type { Intent, ParsedQuestion } from "./question.types.ts";

const MAX_FOLLOW_UP_SUBJECT_WORD_COUNT = 2;
const MONEY_INTENTS: Intent[] = ["limit", "excess", "price"];

function findCue<Value>(cues: [Value, RegExp][], cueText: string): Value | null {
  return cues.find(([, pattern]) => pattern.test(cueText))?.[0] ?? null;
}

export function parseQuestion({
  question,
  previousSubject,
  policies,
  wordVectors,
}: AnswerRequest): ParsedQuestion {
  const isPolicyStem = (stem: string): boolean =>
    policies.some(({ index }) => index.wordsByStem.has(stem));
  const tokens = tokenizeText(question).map((token) =>
    correctSpelling(token, wordVectors, isPolicyStem),
  );
  const cueText = tokens.map((token) => token.word).join(" ");
  const figure = findCue(FIGURE_CUES, cueText);
  const intent = findCue(INTENT_CUES, cueText) ?? (figure ? "general" : "coverage");

  const subjectWordCount = tokens.filter((token) => isSubjectWord(token.word)).length;
  const isFollowUp =
    (FOLLOW_UP_CUE.test(cueText) && subjectWordCount <= MAX_FOLLOW_UP_SUBJECT_WORD_COUNT) ||
    (intent === "limit" && subjectWordCount === 0);

  return {
    tokens,
    inheritedTokens: isFollowUp ? tokenizeText(previousSubject ?? "") : [],
    intent,
    expectedFigure: MONEY_INTENTS.includes(intent) ? "money" : figure,
    asksForAdvice: ADVICE_CUE.test(cueText),
  };
}

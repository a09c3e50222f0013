import type { Answer, AnswerRequest } from "./answering.types.ts";
import { NOT_FOUND_ANSWER, NOTICE } from "./fixed-answers.ts";
import { parseQuestion } from "./question/parse-question.ts";
import { createSearch } from "./retrieval/create-search.ts";
import { isEvidence } from "./retrieval/match-clauses.ts";
import { rankClauses } from "./retrieval/rank-clauses.ts";

export function answerQuestion({
  question: text,
  previousSubject,
  policies,
  wordVectors,
}: AnswerRequest): Answer {
  const isPolicyStem = (stem: string): boolean =>
    policies.some(({ index }) => index.wordsByStem.has(stem));
  const question = parseQuestion(text, { previousSubject, wordVectors, isPolicyStem });
  const citations = policies.flatMap(({ profile, index }) =>
    rankClauses(createSearch(question, profile, index, wordVectors))
      .filter(({ matches }) => matches.some(isEvidence))
      .slice(0, 2)
      .map(({ clause }) => ({
        policyId: profile.id,
        quote: clause.quote,
        role: clause.role,
        highlights: [],
        definedTerms: [],
        isFromPreviousVersion: false,
      })),
  );
  if (citations.length === 0) return NOT_FOUND_ANSWER;
  return { ...NOT_FOUND_ANSWER, text: `These passages deal with it. ${NOTICE}`, citations };
}

import { GENERAL_QUESTIONS, STARTER_QUESTIONS } from "../lexicon/starter-questions.ts";
import type { AnswerCitation, AnswerScope } from "./answering.types.ts";
import type { PolicyDraft } from "./composition/composition.types.ts";
import { toPlainLanguage } from "./composition/plain-language.ts";
import { findDrafts } from "./find-drafts.ts";

const PRODUCT_QUESTION_COUNT = 3;
const SUGGESTION_COUNT = 5;
const FOLLOW_UP_COUNT = 2;
/** Shorter defined terms are everyday words such as "home" and "trip". */
const MIN_TERM_LENGTH = 8;

/** Returns the first `count` of `questions` that get a direct answer, by answering each in turn. */
function selectAnswerable(
  questions: string[],
  count: number,
  scope: AnswerScope,
  isUseful: (draft: PolicyDraft) => boolean = () => true,
): string[] {
  const selected: string[] = [];
  for (const question of new Set(questions)) {
    if (selected.length === count) break;
    const [draft] = findDrafts({ ...scope, question, previousSubject: null }).drafts;
    if (draft?.isDirect && isUseful(draft)) selected.push(question);
  }
  return selected;
}

/** Suggests first questions that the documents in scope answer, taking the policies in turn. */
export function suggestQuestions(scope: AnswerScope): string[] {
  const starterQuestions = scope.policies
    .flatMap(({ profile }) => [...STARTER_QUESTIONS[profile.subtype ?? profile.type].entries()])
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .map(([, question]) => question);
  const productQuestions = selectAnswerable(starterQuestions, PRODUCT_QUESTION_COUNT, scope);
  return [
    ...productQuestions,
    ...selectAnswerable(GENERAL_QUESTIONS, SUGGESTION_COUNT - productQuestions.length, scope),
  ];
}

/** Returns a question on the longest defined term that the answer uses. */
function findDefinitionQuestions(answerText: string, citations: AnswerCitation[]): string[] {
  return citations
    .flatMap((citation) => citation.definedTerms)
    .filter(
      ({ term }) => term.length >= MIN_TERM_LENGTH && answerText.includes(toPlainLanguage(term)),
    )
    .sort((left, right) => right.term.length - left.term.length)
    .slice(0, 1)
    .map(({ term }) => `What does “${toPlainLanguage(term)}” mean?`);
}

/** Suggests next questions that the policy behind `draft` answers. */
export function suggestFollowUps(
  { search, verdict, sentences }: PolicyDraft,
  citations: AnswerCitation[],
  scope: AnswerScope,
): string[] {
  const policies = scope.policies.filter(({ profile }) => profile.id === search.profile.id);
  const generalQuestions =
    verdict === "excluded"
      ? ["What am I covered for?", "What else isn't covered?"]
      : GENERAL_QUESTIONS;
  return selectAnswerable(
    [...findDefinitionQuestions(sentences.join(" "), citations), ...generalQuestions],
    FOLLOW_UP_COUNT,
    { ...scope, policies },
    (followUp) => followUp.search.question.intent !== search.question.intent,
  );
}

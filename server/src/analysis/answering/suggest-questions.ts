import { answerQuestion } from "./answer-question.ts";
import type { AnswerScope } from "./answering.types.ts";

export function suggestQuestions(scope: AnswerScope): string[] {
  return ["What's my excess?", "How do I claim?"].filter(
    (question) =>
      answerQuestion({ ...scope, question, previousSubject: null }).citations.length > 0,
  );
}

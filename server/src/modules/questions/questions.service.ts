import { and, eq } from "drizzle-orm";
import { answerQuestion } from "../../analysis/answering/answer-question.ts";
import { suggestQuestions } from "../../analysis/answering/suggest-questions.ts";
import { formatUtcDate } from "../../dates.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { citations, questions, type QuestionRow } from "../../db/schema/questions.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { getQuota, consumeQuestionQuota } from "../limits/limits.service.ts";
import { runWithUserLock, type User } from "../users/users.service.ts";
import { groundAnswer, type GroundedAnswer } from "./ground-answer.ts";
import {
  findPreviousSubject,
  matchVisibleQuestions,
  serializeQuestions,
} from "./question-history.service.ts";
import { loadQuestionScope } from "./question-scope.ts";
import type { AskedQuestion, QuestionInput } from "./questions.schemas.ts";

const MAX_QUESTION_LENGTH = 500;

async function findRepeatedQuestion(
  db: Database,
  user: User,
  idempotencyKey: string,
): Promise<QuestionRow | undefined> {
  const [question] = await db
    .select()
    .from(questions)
    .where(and(matchVisibleQuestions(db, user), eq(questions.idempotencyKey, idempotencyKey)));
  return question;
}

async function insertQuestion(
  transaction: Database,
  userId: string,
  input: QuestionInput,
  answer: GroundedAnswer,
): Promise<QuestionRow> {
  const { verdict, subject, followUpQuestions } = answer;
  const citedPolicyIds = answer.citations.map((citation) => citation.policyId);
  const policyIds = [input.scopePolicyId ?? [], answer.policyIds, citedPolicyIds].flat();
  const question = getFirstRow(
    await transaction
      .insert(questions)
      .values({
        ...input,
        userId,
        policyIds,
        answer: answer.text,
        verdict,
        subject,
        followUpQuestions,
      })
      .returning(),
  );
  const citationRows = answer.citations.map(
    ({ policyId, documentId, page, quote, ...details }, sortIndex) => ({
      questionId: question.id,
      sortIndex,
      policyId,
      documentId,
      page,
      quote,
      details,
    }),
  );
  if (citationRows.length > 0) await transaction.insert(citations).values(citationRows);
  return question;
}

/** The question is counted in the transaction that stores its answer, so a failed one costs nothing. */
export async function askQuestion(
  dependencies: Dependencies,
  user: User,
  input: QuestionInput,
): Promise<AskedQuestion> {
  const { db, wordVectors } = dependencies;
  if (input.text.length > MAX_QUESTION_LENGTH) {
    throw new ApiError("question_too_long", `text exceeds ${MAX_QUESTION_LENGTH} characters`);
  }
  const today = formatUtcDate(new Date());
  const { policies, isPaidByHousehold } = await loadQuestionScope(
    dependencies,
    user,
    input.scopePolicyId,
    today,
  );
  if (policies.length === 0)
    throw new ApiError("no_ready_policy", "the question's scope has no ready policy");

  const previousSubject = await findPreviousSubject(db, user.id);
  const answer = await groundAnswer(
    db,
    answerQuestion({ question: input.text, previousSubject, policies, today, wordVectors }),
  );

  return runWithUserLock(db, user.id, async (transaction, lockedUser) => {
    let question = input.idempotencyKey
      ? await findRepeatedQuestion(transaction, lockedUser, input.idempotencyKey)
      : undefined;
    if (!question) {
      if (!isPaidByHousehold) await consumeQuestionQuota(transaction, lockedUser);
      question = await insertQuestion(transaction, user.id, input, answer);
    }
    const { used, limit } = await getQuota(transaction, lockedUser, "questions");
    return {
      ...getFirstRow(await serializeQuestions(transaction, [question])),
      remainingQuestionCount: limit === null ? null : limit - used,
    };
  });
}

/** Also loads the scope's search indexes, so that the first question does not wait for them. */
export async function listSuggestedQuestions(
  dependencies: Dependencies,
  user: User,
  scopePolicyId: string | undefined,
): Promise<string[]> {
  const today = formatUtcDate(new Date());
  const { policies } = await loadQuestionScope(dependencies, user, scopePolicyId, today);
  return suggestQuestions({ policies, today, wordVectors: dependencies.wordVectors });
}

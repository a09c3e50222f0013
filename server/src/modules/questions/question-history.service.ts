import { and, desc, eq, inArray, lt, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { policies } from "../../db/schema/policies.ts";
import { citations, questions, type QuestionRow } from "../../db/schema/questions.ts";
import { matchVisiblePolicyIds } from "../policies/policy-access.ts";
import type { User } from "../users/users.service.ts";
import type { Question, QuestionPage } from "./questions.schemas.ts";

const DEFAULT_PAGE_SIZE = 20;

interface HistoryQuery {
  scopePolicyId?: string;
  cursor?: number;
  pageSize?: number;
}

/** The user's own questions, less those about a policy that they can no longer see. */
export function matchVisibleQuestions(db: Database, user: User): SQL | undefined {
  return and(eq(questions.userId, user.id), matchVisiblePolicyIds(db, user, questions.policyIds));
}

export async function serializeQuestions(db: Database, rows: QuestionRow[]): Promise<Question[]> {
  const citationRows = await db
    .select({ citation: citations, policyName: policies.name })
    .from(citations)
    .innerJoin(policies, eq(policies.id, citations.policyId))
    .where(
      inArray(
        citations.questionId,
        rows.map((row) => row.id),
      ),
    )
    .orderBy(citations.sortIndex);
  return rows.map((row) => ({
    id: row.id,
    text: row.text,
    scopePolicyId: row.scopePolicyId,
    askedAt: row.askedAt.toISOString(),
    answer: row.answer,
    verdict: row.verdict,
    followUpQuestions: row.followUpQuestions,
    citations: citationRows
      .filter(({ citation }) => citation.questionId === row.id)
      .map(({ citation: { policyId, documentId, page, quote, details }, policyName }) => ({
        policyId,
        policyName,
        documentId,
        page,
        quote,
        ...details,
      })),
  }));
}

export async function listQuestions(
  db: Database,
  user: User,
  { scopePolicyId, cursor, pageSize = DEFAULT_PAGE_SIZE }: HistoryQuery,
): Promise<QuestionPage> {
  const rows = await db
    .select()
    .from(questions)
    .where(
      and(
        matchVisibleQuestions(db, user),
        scopePolicyId ? eq(questions.scopePolicyId, scopePolicyId) : undefined,
        cursor ? lt(questions.sequence, cursor) : undefined,
      ),
    )
    .orderBy(desc(questions.sequence))
    .limit(pageSize + 1);
  const pageRows = rows.slice(0, pageSize);
  return {
    questions: await serializeQuestions(db, pageRows),
    nextCursor: rows.length > pageSize ? (pageRows.at(-1)?.sequence ?? null) : null,
  };
}

export async function findPreviousSubject(db: Database, userId: string): Promise<string | null> {
  const [question] = await db
    .select({ subject: questions.subject })
    .from(questions)
    .where(eq(questions.userId, userId))
    .orderBy(desc(questions.sequence))
    .limit(1);
  return question?.subject ?? null;
}

/** Deletes every user's questions that cite the document, since their answers restate it. */
export async function deleteCitingQuestions(
  transaction: Database,
  documentId: string,
): Promise<void> {
  const questionIds = transaction
    .select({ id: citations.questionId })
    .from(citations)
    .where(eq(citations.documentId, documentId));
  await transaction.delete(questions).where(inArray(questions.id, questionIds));
}

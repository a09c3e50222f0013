import type { Answer } from "../../analysis/answering/answering.types.ts";
import { NOT_FOUND_ANSWER } from "../../analysis/answering/fixed-answers.ts";
import type { Database } from "../../db/database.ts";
import { loadSourceResolver } from "../documents/sources.ts";
import type { Citation } from "./questions.schemas.ts";

export interface GroundedAnswer extends Omit<Answer, "citations"> {
  citations: Omit<Citation, "policyName">[];
}

/**
 * Checks every quote against the stored page text. The answer's sentences rest on all its quotes,
 * so one that is not verbatim turns the whole answer into the "couldn't find" reply.
 */
export async function groundAnswer(db: Database, answer: Answer): Promise<GroundedAnswer> {
  const quotes = answer.citations.flatMap(({ quote, definedTerms }) => [
    quote,
    ...definedTerms.map((term) => term.definition),
  ]);
  const { isVerbatim, createSource } = await loadSourceResolver(db, quotes);
  if (!quotes.every(isVerbatim)) return { ...NOT_FOUND_ANSWER, citations: [] };

  return {
    ...answer,
    citations: answer.citations.map(
      ({ quote, role, highlights, definedTerms, isFromPreviousVersion }) => ({
        ...createSource(quote),
        role,
        highlights,
        definedTerms: definedTerms.map((term) => ({
          ...term,
          definition: createSource(term.definition),
        })),
        isFromPreviousVersion,
      }),
    ),
  };
}

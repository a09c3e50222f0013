import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idSchema } from "../../http/input.ts";
import { listQuestions } from "./question-history.service.ts";
import {
  askedQuestionSchema,
  questionInputSchema,
  questionPageSchema,
} from "./questions.schemas.ts";
import { askQuestion, listSuggestedQuestions } from "./questions.service.ts";

const scopeQuerySchema = z.object({ scopePolicyId: idSchema.optional() });

export const questionRoutes: Route[] = [
  defineRoute(
    {
      method: "post",
      path: "/questions",
      operationId: "askQuestion",
      summary: "Answer a question with quotes from one policy or all",
      body: questionInputSchema,
      response: askedQuestionSchema,
    },
    ({ dependencies, user, body }) => askQuestion(dependencies, user, body),
  ),
  defineRoute(
    {
      method: "get",
      path: "/questions",
      operationId: "listQuestions",
      summary: "List the caller's questions: all, or those asked about one policy",
      query: scopeQuerySchema.extend({ cursor: z.coerce.number().int().optional() }),
      response: questionPageSchema,
    },
    ({ dependencies: { db }, user, query }) => listQuestions(db, user, query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/questions/suggestions",
      operationId: "listSuggestedQuestions",
      summary: "Suggest questions that the documents can answer",
      query: scopeQuerySchema,
      response: z.object({ questions: z.array(z.string()) }),
    },
    async ({ dependencies, user, query }) => ({
      questions: await listSuggestedQuestions(dependencies, user, query.scopePolicyId),
    }),
  ),
];

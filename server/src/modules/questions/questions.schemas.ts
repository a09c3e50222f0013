import { z } from "zod";
import { VERDICTS } from "../../analysis/answering/answering.types.ts";
import { CLAUSE_ROLES } from "../../analysis/extraction/clauses/clauses.types.ts";
import { idempotencyKeySchema, idSchema, lineSchema } from "../../http/input.ts";
import { sourceSchema, textRangeSchema } from "../documents/sources.schemas.ts";

const definedTermSchema = z
  .object({ ...textRangeSchema.shape, term: z.string(), definition: sourceSchema })
  .meta({ id: "DefinedTerm", description: "A word of the quote that the policy defines." });

const citationSchema = z
  .object({
    ...sourceSchema.shape,
    policyName: z.string(),
    role: z.enum(CLAUSE_ROLES).meta({ id: "ClauseRole" }),
    highlights: z.array(textRangeSchema),
    definedTerms: z.array(definedTermSchema),
    isFromPreviousVersion: z.boolean(),
  })
  .meta({ id: "Citation" });
export type Citation = z.infer<typeof citationSchema>;

const questionSchema = z
  .object({
    id: z.uuid(),
    text: z.string(),
    scopePolicyId: z.uuid().nullable(),
    askedAt: z.iso.datetime(),
    answer: z.string(),
    verdict: z.enum(VERDICTS).meta({ id: "Verdict" }).nullable(),
    citations: z
      .array(citationSchema)
      .meta({ description: "Best first. Empty when nothing was found." }),
    followUpQuestions: z.array(z.string()),
  })
  .meta({ id: "Question" });
export type Question = z.infer<typeof questionSchema>;

export const questionPageSchema = z
  .object({
    questions: z.array(questionSchema).meta({ description: "Newest first." }),
    nextCursor: z.int().nullable(),
  })
  .meta({ id: "QuestionPage" });
export type QuestionPage = z.infer<typeof questionPageSchema>;

export const askedQuestionSchema = z
  .object({
    ...questionSchema.shape,
    remainingQuestionCount: z.int().nullable().meta({ description: "Null when unlimited." }),
  })
  .meta({ id: "AskedQuestion" });
export type AskedQuestion = z.infer<typeof askedQuestionSchema>;

export const questionInputSchema = z.object({
  text: lineSchema,
  scopePolicyId: idSchema.nullish(),
  idempotencyKey: idempotencyKeySchema.optional(),
});
export type QuestionInput = z.infer<typeof questionInputSchema>;

import { z } from "zod";
import { insightKindEnum, insightStateEnum } from "../../db/schema/insights.ts";
import { sourceSchema } from "../documents/sources.schemas.ts";
import { policySubtypeSchema, policyTypeSchema } from "../policies/policies.schemas.ts";

export const insightStateSchema = z.enum(insightStateEnum.enumValues).meta({ id: "InsightState" });

const insightSideSchema = z
  .object({
    policyId: z.uuid(),
    policyName: z.string(),
    type: policyTypeSchema,
    subtype: policySubtypeSchema.nullable(),
    headline: z.string(),
    caption: z.string().nullable(),
    uniqueCover: z
      .array(z.string())
      .meta({ description: "The cover that only this policy gives." }),
  })
  .meta({ id: "InsightSide", description: "One policy's column on an insight card." });

const insightEvidenceSchema = z
  .object({
    title: z.string(),
    entries: z.array(z.object({ policyId: z.uuid(), value: z.string(), source: sourceSchema })),
  })
  .meta({ id: "InsightEvidence", description: "A subject, with what each document says on it." });

const insightDetailsSchema = z.object({
  sides: z.array(insightSideSchema),
  evidence: z.array(insightEvidenceSchema),
  calculation: z
    .array(z.string())
    .meta({ description: "The estimate's working, one sentence a step." }),
  notes: z.array(z.string()),
});
export type InsightDetails = z.infer<typeof insightDetailsSchema>;

export const insightSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    kind: z.enum(insightKindEnum.enumValues).meta({ id: "InsightKind" }),
    policyIds: z
      .array(z.uuid())
      .meta({ description: "For a renewal change: the new version, then the old." }),
    title: z.string(),
    body: z.string(),
    estSavingYearly: z.number().nullable(),
    currency: z.string().nullable(),
    state: insightStateSchema,
    createdAt: z.iso.datetime(),
    ...insightDetailsSchema.shape,
  })
  .meta({ id: "Insight" });
export type Insight = z.infer<typeof insightSchema>;

const currencyTotalSchema = z
  .object({ currency: z.string(), amount: z.number() })
  .meta({ id: "CurrencyTotal" });

const foundSavingsSchema = z
  .object({
    ...currencyTotalSchema.shape,
    months: z
      .array(z.object({ month: z.string(), amount: z.number() }))
      .meta({ description: "The running total by `YYYY-MM`, oldest first." }),
  })
  .meta({ id: "FoundSavings" });

const savingsTrackerSchema = z
  .object({
    totals: z.array(currencyTotalSchema).meta({ description: "The estimates of acted insights." }),
    found: z
      .array(foundSavingsSchema)
      .meta({ description: "The estimates of open and acted insights." }),
  })
  .meta({ id: "SavingsTracker" });
export type SavingsTracker = z.infer<typeof savingsTrackerSchema>;

export const insightListSchema = z
  .object({ insights: z.array(insightSchema), savingsTracker: savingsTrackerSchema.nullable() })
  .meta({ id: "InsightList", description: "`savingsTracker` is null on the free plan." });
export type InsightList = z.infer<typeof insightListSchema>;

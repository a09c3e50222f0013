import { z } from "zod";
import { COVERAGE_ITEM_KINDS } from "../../analysis/extraction/items/items.types.ts";
import { SUMMARY_FIELD_NAMES } from "../../analysis/policy.types.ts";
import { sourceSchema } from "../documents/sources.schemas.ts";

export const summaryFieldNameSchema = z.enum(SUMMARY_FIELD_NAMES).meta({ id: "SummaryFieldName" });

const coverageItemSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(COVERAGE_ITEM_KINDS).meta({ id: "CoverageItemKind" }),
    title: z.string(),
    detail: z.string(),
    amount: z.number().nullable(),
    amountText: z
      .string()
      .nullable()
      .meta({ description: 'The figure as printed: "10%", "Unlimited".' }),
    currency: z
      .string()
      .nullable()
      .meta({ description: "Null when the policy's currency applies." }),
    category: z.string().nullable(),
    topic: z.string(),
    isKey: z.boolean().meta({ description: "One of the items of its kind that matter most." }),
    isOptional: z.boolean(),
    tiers: z.array(z.string()).meta({ description: "Empty when the item applies to every tier." }),
    ...sourceSchema.shape,
  })
  .meta({ id: "CoverageItem" });

const fieldEvidenceSchema = z
  .object({
    field: summaryFieldNameSchema,
    sources: z.array(sourceSchema),
    needsCheck: z.boolean().meta({ description: "The value rests on the device locale." }),
  })
  .meta({ id: "FieldEvidence" });

const excessPartSchema = z
  .object({ kind: z.enum(["compulsory", "voluntary"]), amount: z.number(), source: sourceSchema })
  .meta({ id: "ExcessPart" });

const claimInstructionsSchema = z
  .object({
    phoneNumbers: z.array(
      z.object({ label: z.string(), number: z.string(), source: sourceSchema }),
    ),
    deadlines: z.array(z.object({ label: z.string(), period: z.string(), source: sourceSchema })),
  })
  .meta({ id: "ClaimInstructions" });

export const policyContentSchema = z.object({
  coverageItems: z
    .array(coverageItemSchema)
    .meta({ description: "Most important first, for every tier." }),
  tiers: z.array(z.string()),
  fieldEvidence: z
    .array(fieldEvidenceSchema)
    .meta({ description: "Omits unknown and corrected fields." }),
  excessParts: z
    .array(excessPartSchema)
    .meta({ description: "The parts of `excessAmount` when it is a sum." }),
  claimInstructions: claimInstructionsSchema,
});
export type PolicyContent = z.infer<typeof policyContentSchema>;

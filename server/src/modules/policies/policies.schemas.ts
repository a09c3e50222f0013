import { z } from "zod";
import { DOCUMENT_KINDS } from "../../analysis/extraction/fields/fields.types.ts";
import { DOCUMENT_MIME_TYPES } from "../../analysis/parsing/parsing.types.ts";
import { POLICY_SUBTYPES, POLICY_TYPES, PREMIUM_PERIODS } from "../../analysis/policy.types.ts";
import { failureReasonEnum, policyStatusEnum } from "../../db/schema/policies.ts";
import { idSchema, lineSchema } from "../../http/input.ts";
import { policyContentSchema, summaryFieldNameSchema } from "./policy-content.schemas.ts";

const MAX_NAME_LENGTH = 60;
const MAX_INSURER_LENGTH = 100;
const MAX_POLICY_NUMBER_LENGTH = 60;
export const MAX_AMOUNT = 1_000_000_000;

export const policyTypeSchema = z.enum(POLICY_TYPES).meta({ id: "PolicyType" });
export const policySubtypeSchema = z.enum(POLICY_SUBTYPES).meta({ id: "PolicySubtype" });
const premiumPeriodSchema = z.enum(PREMIUM_PERIODS).meta({ id: "PremiumPeriod" });

const policyVersionSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    status: z.enum(policyStatusEnum.enumValues).meta({ id: "PolicyStatus" }),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    premiumAmount: z.number().nullable(),
    premiumPeriod: premiumPeriodSchema.nullable(),
    currency: z.string().nullable(),
    isCurrent: z
      .boolean()
      .meta({ description: "The ready version in force today, else the newest ready one." }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "PolicyVersion" });
export type PolicyVersion = z.infer<typeof policyVersionSchema>;

const progressSchema = z
  .object({ processedPageCount: z.int(), pageCount: z.int(), startedAt: z.iso.datetime() })
  .meta({ id: "ProcessingProgress" });

const failureSchema = z
  .object({
    reason: z.enum(failureReasonEnum.enumValues).meta({ id: "FailureReason" }),
    unreadablePages: z.array(z.object({ documentId: z.uuid(), page: z.int() })),
  })
  .meta({ id: "ProcessingFailure" });

export const policyOverviewSchema = z
  .object({
    ...policyVersionSchema.shape,
    ownerId: z.uuid(),
    ownerEmail: z.string(),
    isOwner: z.boolean(),
    householdId: z.uuid().nullable().meta({ description: "Null when the policy is private." }),
    type: policyTypeSchema,
    subtype: policySubtypeSchema.nullable(),
    insurer: z.string().nullable(),
    policyNumberLast4: z.string().nullable(),
    excessAmount: z.number().nullable(),
    progress: progressSchema.nullable(),
    failure: failureSchema.nullable(),
    previousVersionId: z.uuid().nullable(),
    versions: z.array(policyVersionSchema).meta({ description: "The whole chain, newest first." }),
  })
  .meta({ id: "PolicyOverview" });
export type PolicyOverview = z.infer<typeof policyOverviewSchema>;

const policyDocumentSchema = z
  .object({
    id: z.uuid(),
    fileName: z.string(),
    mimeType: z.enum(DOCUMENT_MIME_TYPES),
    isPdf: z.boolean(),
    pageCount: z.int(),
    sizeBytes: z.int(),
    uploadedAt: z.iso.datetime(),
    duplicateOf: z.object({ policyId: z.uuid(), policyName: z.string() }).nullable().meta({
      description: "The caller's policy that already had this file. It can be this policy.",
    }),
  })
  .meta({ id: "PolicyDocument" });
export type PolicyDocument = z.infer<typeof policyDocumentSchema>;

export const policySchema = z
  .object({
    ...policyOverviewSchema.shape,
    ...policyContentSchema.shape,
    documents: z.array(policyDocumentSchema),
    documentKinds: z.array(z.enum(DOCUMENT_KINDS)),
    selectedTier: z.string().nullable(),
    correctedFields: z.array(summaryFieldNameSchema),
  })
  .meta({ id: "Policy" });
export type Policy = z.infer<typeof policySchema>;

const amountInputSchema = z.number().min(0).max(MAX_AMOUNT);
const dateInputSchema = z.iso
  .date()
  .refine((date) => date >= "1900-01-01", "must be in 1900 or later");
const currencyInputSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf("currency").includes(code), "must be an ISO 4217 code");

export const policyUpdateSchema = z
  .strictObject({
    name: lineSchema.max(MAX_NAME_LENGTH),
    type: policyTypeSchema,
    insurer: lineSchema.max(MAX_INSURER_LENGTH).nullable(),
    policyNumber: lineSchema.max(MAX_POLICY_NUMBER_LENGTH).nullable(),
    startDate: dateInputSchema.nullable(),
    endDate: dateInputSchema.nullable(),
    premiumAmount: amountInputSchema.nullable(),
    premiumPeriod: premiumPeriodSchema.nullable(),
    currency: currencyInputSchema.nullable(),
    excessAmount: amountInputSchema.nullable(),
    selectedTier: z.string().nullable(),
    isShared: z.boolean(),
    previousVersionId: idSchema
      .nullable()
      .meta({ description: "Links the policy as a renewal. Null unlinks it." }),
  })
  .partial()
  .meta({ id: "PolicyUpdate" });
export type PolicyUpdate = z.infer<typeof policyUpdateSchema>;

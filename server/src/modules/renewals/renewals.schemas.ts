import { z } from "zod";
import { CHANGE_KINDS } from "../../analysis/comparison/comparison.types.ts";
import { sourceSchema, textRangeSchema } from "../documents/sources.schemas.ts";

const highlightedSourceSchema = z
  .object({
    ...sourceSchema.shape,
    highlights: z.array(textRangeSchema).meta({ description: "The words that changed." }),
  })
  .meta({ id: "HighlightedSource" });
export type HighlightedSource = z.infer<typeof highlightedSourceSchema>;

const renewalChangeSchema = z
  .object({
    id: z.uuid(),
    change: z.enum(CHANGE_KINDS).meta({ id: "ChangeKind" }),
    field: z.string(),
    difference: z
      .string()
      .nullable()
      .meta({ description: 'The size of a change in a figure: "up £25".' }),
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
    oldQuote: z.string().nullable(),
    newQuote: z.string().nullable(),
    oldSource: highlightedSourceSchema.nullable(),
    newSource: highlightedSourceSchema.nullable(),
  })
  .meta({
    id: "RenewalChange",
    description: "A value without a quote is one that the user typed.",
  });

export const renewalChangesSchema = z
  .object({
    summary: z.string(),
    scopeNote: z.string().nullable().meta({ description: "Says what could not be compared." }),
    changes: z.array(renewalChangeSchema).meta({ description: "Most important first." }),
  })
  .meta({ id: "RenewalChanges" });
export type RenewalChanges = z.infer<typeof renewalChangesSchema>;

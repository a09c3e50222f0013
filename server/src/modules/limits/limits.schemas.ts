import { z } from "zod";

const quotaSchema = z
  .object({
    used: z.int(),
    limit: z.int().nullable().meta({ description: "Null when unlimited." }),
  })
  .meta({ id: "Quota" });
export type Quota = z.infer<typeof quotaSchema>;

export const usageSchema = z
  .object({
    policies: quotaSchema,
    pdfs: quotaSchema,
    questions: quotaSchema,
    reminders: quotaSchema,
  })
  .meta({ id: "Usage" });
export type Usage = z.infer<typeof usageSchema>;

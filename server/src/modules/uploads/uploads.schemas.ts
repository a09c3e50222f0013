import { z } from "zod";
import { idempotencyKeySchema, idSchema } from "../../http/input.ts";

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

/** iOS and Android print their own locale identifiers with an underscore: `en_GB`. */
const localeSchema = z
  .string()
  .overwrite((tag) => tag.replaceAll("_", "-"))
  .refine(isLocale, "must be a BCP 47 tag, such as en-GB");

export const documentFieldsSchema = z.object({
  idempotencyKey: idempotencyKeySchema.optional(),
  replaceDocumentId: idSchema
    .optional()
    .meta({ description: "The document whose position the files take." }),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const policyFieldsSchema = z.object({
  idempotencyKey: idempotencyKeySchema.optional(),
  previousVersionId: idSchema
    .optional()
    .meta({ description: "Makes the upload the newest version of this policy's chain." }),
  replacePolicyId: idSchema
    .optional()
    .meta({ description: "A failed policy to delete when the upload is accepted." }),
  locale: localeSchema.optional(),
});
export type PolicyFields = z.infer<typeof policyFieldsSchema>;

export const filesShape = { files: z.array(z.string().meta({ format: "binary" })) };

import { z } from "zod";
import { CONTEXT_ROLES } from "../../analysis/quote.types.ts";

const boxSchema = z
  .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
  .meta({ id: "Box", description: "Fractions of the page image, from its top left corner." });

export const textRangeSchema = z
  .object({ startOffset: z.int(), endOffset: z.int() })
  .meta({ id: "TextRange", description: "UTF-16 offsets into a quote. `endOffset` is exclusive." });

const sourceContextSchema = z
  .object({
    role: z.enum(CONTEXT_ROLES),
    text: z.string(),
    documentId: z.uuid(),
    page: z.int(),
    boxes: z.array(boxSchema),
  })
  .meta({
    id: "SourceContext",
    description: "Text that a quote is read with. Only a continuation has boxes.",
  });

export const sourceSchema = z
  .object({
    policyId: z.uuid(),
    documentId: z.uuid(),
    page: z.int(),
    quote: z.string(),
    boxes: z.array(boxSchema),
    context: z.array(sourceContextSchema),
  })
  .meta({ id: "Source", description: "A verbatim quote and its position on a page." });
export type Source = z.infer<typeof sourceSchema>;

import { z } from "zod";
import { alertKindEnum } from "../../db/schema/alerts.ts";

export const alertSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(alertKindEnum.enumValues).meta({ id: "AlertKind" }),
    policyId: z.uuid().nullable().meta({ description: "Set for every kind except `overlap`." }),
    insightId: z.uuid().nullable().meta({ description: "Set for `overlap` and `renewal_change`." }),
    title: z.string(),
    body: z.string(),
    isRead: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Alert" });
export type Alert = z.infer<typeof alertSchema>;

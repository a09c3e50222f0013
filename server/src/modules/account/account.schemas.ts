import { z } from "zod";
import { planEnum } from "../../db/schema/users.ts";
import { membershipSchema } from "../household/household.schemas.ts";
import { usageSchema } from "../limits/limits.schemas.ts";

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: z.iso.datetime(),
    plan: z.enum(planEnum.enumValues).meta({ id: "Plan" }),
    planRenewsAt: z.iso.datetime().nullable(),
    trialUsed: z.boolean(),
    household: membershipSchema.nullable(),
    usage: usageSchema,
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

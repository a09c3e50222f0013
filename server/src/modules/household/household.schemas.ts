import { z } from "zod";

const roleSchema = z.enum(["owner", "member"]).meta({ id: "HouseholdRole" });

export const membershipSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    isReadOnly: z.boolean().meta({ description: "True while the owner is on the free plan." }),
  })
  .meta({ id: "HouseholdMembership" });
export type HouseholdMembership = z.infer<typeof membershipSchema>;

export const inviteSchema = z
  .object({
    code: z.string(),
    expiresAt: z.iso.datetime(),
    url: z.string().meta({ description: "A page that opens the app's join screen." }),
  })
  .meta({ id: "Invite" });
export type Invite = z.infer<typeof inviteSchema>;

const memberSchema = z
  .object({ userId: z.uuid(), email: z.string(), role: roleSchema, joinedAt: z.iso.datetime() })
  .meta({ id: "HouseholdMember" });

export const householdSchema = z
  .object({
    ...membershipSchema.shape,
    members: z.array(memberSchema),
    invite: inviteSchema.nullable(),
  })
  .meta({
    id: "Household",
    description: "`invite` is the newest unused one, shown to the owner only.",
  });
export type Household = z.infer<typeof householdSchema>;

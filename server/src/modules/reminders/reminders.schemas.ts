import { z } from "zod";
import { REMINDER_LEAD_DAYS } from "../../db/schema/alerts.ts";
import { idSchema } from "../../http/input.ts";

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

export const reminderInputSchema = z.object({
  policyId: idSchema,
  leadDays: z.literal(REMINDER_LEAD_DAYS).meta({ id: "LeadDays" }),
  enabled: z.boolean(),
  timeZone: z.string().refine(isTimeZone, "must be an IANA time zone, such as Europe/London"),
});
export type ReminderInput = z.infer<typeof reminderInputSchema>;

export const reminderSchema = z
  .object({
    id: z.uuid(),
    ...reminderInputSchema.shape,
    policyName: z.string(),
    endDate: z.iso.date().nullable(),
    fireAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: "Null without an end date. It can be in the past." }),
  })
  .meta({ id: "Reminder", description: "`policyId` is the newest ready version of the policy." });
export type Reminder = z.infer<typeof reminderSchema>;

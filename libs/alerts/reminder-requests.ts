import { getCalendars } from "expo-localization";

import { listReminders, saveReminder, type Reminder } from "@/api/generated";

import { isUpcoming } from "./reminders";

export type ReminderSettings = Pick<Reminder, "policyId" | "leadDays" | "enabled">;

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export async function saveReminderInDeviceZone(settings: ReminderSettings): Promise<Reminder> {
  const { policyId, leadDays, enabled } = settings;
  const body = { policyId, leadDays, enabled, timeZone: getDeviceTimeZone() };
  return (await saveReminder({ body })).data;
}

/** Lists the reminders. An upcoming one that was set in another time zone is first moved to this one. */
export async function fetchRemindersInDeviceZone(): Promise<Reminder[]> {
  const { reminders } = (await listReminders()).data;
  const timeZone = getDeviceTimeZone();
  return Promise.all(
    reminders.map((reminder) =>
      reminder.timeZone !== timeZone && isUpcoming(reminder, new Date())
        ? saveReminderInDeviceZone(reminder)
        : reminder,
    ),
  );
}

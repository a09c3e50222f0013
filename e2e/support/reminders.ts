import type { Page } from "@playwright/test";

import type { LeadDays, Reminder } from "@/api/generated";
import { FAKE_NOTIFICATIONS_KEY, type FakeNotificationState } from "@/dev/notifier.fake";

import type { Account } from "./accounts";

export function enableReminder({ api }: Account, policyId: string, leadDays: LeadDays = 14) {
  const data = { policyId, leadDays, enabled: true, timeZone: "Europe/London" };
  return api.post("/reminders", { data });
}

export async function listEnabledReminders({ api }: Account) {
  const { reminders }: { reminders: Reminder[] } = await (await api.get("/reminders")).json();
  return reminders.filter(({ enabled }) => enabled);
}

/** Call it before `openApp`. */
export function blockNotifications(page: Page) {
  return page.addInitScript(
    (key) => localStorage.setItem(key, JSON.stringify({ permission: "blocked" })),
    FAKE_NOTIFICATIONS_KEY,
  );
}

export async function listScheduledNotifications(page: Page) {
  const storedState = await page.evaluate((key) => localStorage[key], FAKE_NOTIFICATIONS_KEY);
  const { scheduled = [] }: Partial<FakeNotificationState> = JSON.parse(storedState ?? "{}");
  return scheduled;
}

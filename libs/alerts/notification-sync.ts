import AsyncStorage from "@react-native-async-storage/async-storage";

import { listAlerts, type Alert, type Reminder } from "@/api/generated";
import { formatDate } from "@/libs/format";
import type { LocalNotification, Notifier } from "@/libs/services/notifier";

import { getAlertPath } from "./alerts";
import { fetchRemindersInDeviceZone } from "./reminder-requests";
import { isUpcoming } from "./reminders";

const SEEN_ALERT_IDS_KEY = "seenAlertIds";

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, so that none can schedule a notification after sign-out cleared them. */
function enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
  const operation = lastOperation.then(runOperation);
  lastOperation = Promise.allSettled([operation]);
  return operation;
}

function createReminderNotifications(reminders: Reminder[]): LocalNotification[] {
  return reminders.flatMap(({ id, policyId, policyName, leadDays, endDate, fireAt, enabled }) => {
    if (!enabled || !endDate || !fireAt) return [];
    return {
      id: `reminder-${id}-${Date.parse(fireAt)}`,
      title: `${policyName} renews in ${leadDays} days`,
      body: `On ${formatDate(endDate, "dayMonthLong")}`,
      target: { path: `/policies/${policyId}` },
      fireAt,
    };
  });
}

function createAlertNotification(alert: Alert): LocalNotification {
  const { id, title, body } = alert;
  return { id: `alert-${id}`, title, body, target: { path: getAlertPath(alert), alertId: id } };
}

/**
 * Makes the device's schedule match `reminders`. One that is already scheduled stays when its time
 * has passed, because Android may deliver it late.
 */
export function scheduleReminders(notifier: Notifier, reminders: Reminder[]): Promise<void> {
  return enqueueOperation(async () => {
    const expectedIds = createReminderNotifications(reminders).map(({ id }) => id);
    for (const id of await notifier.listScheduledIds()) {
      if (!expectedIds.includes(id)) await notifier.cancelNotification(id);
    }

    if ((await notifier.getPermission()) !== "granted") return;
    const upcomingReminders = reminders.filter((reminder) => isUpcoming(reminder, new Date()));
    for (const notification of createReminderNotifications(upcomingReminders)) {
      await notifier.scheduleNotification(notification);
    }
  });
}

/** Returns the alerts that this device has not had before, and records that it now has. */
async function claimUnseenAlerts(alerts: Alert[]): Promise<Alert[]> {
  const seenIds: string[] = JSON.parse((await AsyncStorage.getItem(SEEN_ALERT_IDS_KEY)) ?? "[]");
  const unseenAlerts = alerts.filter(({ id }) => !seenIds.includes(id));
  const allIds = [...seenIds, ...unseenAlerts.map(({ id }) => id)];
  if (unseenAlerts.length > 0) {
    await AsyncStorage.setItem(SEEN_ALERT_IDS_KEY, JSON.stringify(allIds));
  }
  return unseenAlerts;
}

/** An alert that reached the open app shows on the bell, and gets no notification later. */
export function markAlertsSeen(alerts: Alert[]): Promise<void> {
  return enqueueOperation(async () => {
    await claimUnseenAlerts(alerts);
  });
}

function notifyAlerts(notifier: Notifier, alerts: Alert[]): Promise<void> {
  return enqueueOperation(async () => {
    if ((await notifier.getPermission()) !== "granted") return;
    const unseenAlerts = await claimUnseenAlerts(alerts);
    // The server lists a due reminder as an alert, but its notification was scheduled ahead.
    const newAlerts = unseenAlerts.filter(({ kind, isRead }) => !isRead && kind !== "reminder");
    for (const alert of newAlerts.reverse()) {
      await notifier.scheduleNotification(createAlertNotification(alert));
    }
  });
}

/** The background task. It bypasses the query cache, which only a rendered app restores. */
export async function syncNotifications(notifier: Notifier): Promise<void> {
  await notifyAlerts(notifier, (await listAlerts()).data.alerts);
  await scheduleReminders(notifier, await fetchRemindersInDeviceZone());
}

export function eraseNotifications(notifier: Notifier): Promise<void> {
  return enqueueOperation(async () => {
    await notifier.clearNotifications();
    await AsyncStorage.removeItem(SEEN_ALERT_IDS_KEY);
  });
}

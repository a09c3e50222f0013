import type { LocalNotification, NotificationPermission, Notifier } from "@/libs/services/notifier";

export const FAKE_NOTIFICATIONS_KEY = "fakeNotifications";

/** What a phone's system keeps for the app. It is in `localStorage`, where browser tests reach it. */
export interface FakeNotificationState {
  permission: NotificationPermission;
  scheduled: LocalNotification[];
}

function readNotificationState(): FakeNotificationState {
  const storedState = JSON.parse(localStorage.getItem(FAKE_NOTIFICATIONS_KEY) ?? "{}");
  return { permission: "requestable", scheduled: [], ...storedState };
}

function updateNotificationState(changes: Partial<FakeNotificationState>): void {
  const state = { ...readNotificationState(), ...changes };
  localStorage.setItem(FAKE_NOTIFICATIONS_KEY, JSON.stringify(state));
}

function listScheduledExcept(excludedId: string): LocalNotification[] {
  return readNotificationState().scheduled.filter(({ id }) => id !== excludedId);
}

/** Keeps the schedule and delivers nothing. It grants the permission without a prompt. */
export const fakeNotifier: Notifier = {
  getPermission: async () => readNotificationState().permission,
  requestPermission: async () => {
    const permission = readNotificationState().permission === "blocked" ? "blocked" : "granted";
    updateNotificationState({ permission });
    return permission;
  },
  scheduleNotification: async (notification) =>
    updateNotificationState({ scheduled: [...listScheduledExcept(notification.id), notification] }),
  listScheduledIds: async () => readNotificationState().scheduled.map(({ id }) => id),
  cancelNotification: async (id) => updateNotificationState({ scheduled: listScheduledExcept(id) }),
  clearNotifications: async () => localStorage.removeItem(FAKE_NOTIFICATIONS_KEY),
  subscribeToPresses: () => () => undefined,
};

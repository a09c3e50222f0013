import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

/** `blocked` means that only the system's settings can turn notifications on. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

const targetSchema = z.object({ path: z.string(), alertId: z.string().optional() });

/** What a notification opens, and the alert that it stands for. */
export type NotificationTarget = z.infer<typeof targetSchema>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** An ISO instant in the future. Without it, the notification appears at once. */
  fireAt?: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the permission is requestable. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the scheduled and the delivered notifications, and forgets an unhandled press. */
  clearNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}

const CHANNEL_ID = "alerts";

/** Android files each notification under a channel, and shows no permission prompt without one. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Alerts and reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `status` is no use here: Android 13 reports `denied` before the user has been asked. */
function parsePermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannel();
  return parsePermission(await Notifications.requestPermissionsAsync());
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, target, fireAt } = notification;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger: fireAt
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        }
      : { channelId: CHANNEL_ID },
  });
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToPresses(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { data: target } = targetSchema.safeParse(notification.request.content.data);
    if (target) listener(target);
  }

  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const systemNotifier: Notifier = {
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
  requestPermission,
  scheduleNotification,
  listScheduledIds,
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  clearNotifications,
  subscribeToPresses,
};

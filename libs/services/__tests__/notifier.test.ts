import { setNotificationChannelAsync, setNotificationHandler } from "expo-notifications";
import { Platform } from "react-native";

import { notificationCenter, pressNotification } from "@/test/notification-center";

import { systemNotifier } from "../notifier";

const NOTIFICATION = {
  id: "n1",
  title: "Car renews",
  body: "On 3 June",
  target: { path: "/policies/1" },
};
const FIRE_AT = "2099-05-20T08:00:00.000Z";

/** Returns the targets that a new subscriber is given at once. */
function collectLaunchTargets() {
  const targets = [];
  const unsubscribe = systemNotifier.subscribeToPresses((target) => targets.push(target));
  unsubscribe();
  return targets;
}

it.each(["granted", "requestable", "blocked"])("reads the permission %s", async (permission) => {
  notificationCenter.permission = permission;

  expect(await systemNotifier.getPermission()).toBe(permission);
});

it("creates a channel for the permission prompt on Android only", async () => {
  await systemNotifier.requestPermission();

  const channelIds = jest.mocked(setNotificationChannelAsync).mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ["alerts"], ios: [] }));
});

it("schedules with a typed date trigger on the channel", async () => {
  await systemNotifier.scheduleNotification({ ...NOTIFICATION, fireAt: FIRE_AT });

  expect(notificationCenter.scheduled[0].trigger).toEqual({
    type: "date",
    date: new Date(FIRE_AT),
    channelId: "alerts",
  });
});

it("shows a notification without a time at once, on the channel", async () => {
  await systemNotifier.scheduleNotification(NOTIFICATION);

  expect(notificationCenter.delivered[0].trigger).toEqual({ channelId: "alerts" });
});

it("clears scheduled and delivered notifications, and an unhandled press", async () => {
  await systemNotifier.scheduleNotification(NOTIFICATION);
  await systemNotifier.scheduleNotification({ ...NOTIFICATION, id: "n2", fireAt: FIRE_AT });
  pressNotification(notificationCenter.delivered[0]);

  await systemNotifier.clearNotifications();

  expect(notificationCenter).toMatchObject({ scheduled: [], delivered: [], lastResponse: null });
});

it("reports the press that launched the app to the first subscriber only", () => {
  pressNotification({ content: { data: NOTIFICATION.target } });

  expect([collectLaunchTargets(), collectLaunchTargets()]).toEqual([[NOTIFICATION.target], []]);
});

it("ignores a press on a notification without a path", () => {
  pressNotification({ content: { data: null } });

  expect(collectLaunchTargets()).toEqual([]);
});

it("shows a notification that arrives while the app is open", async () => {
  collectLaunchTargets();

  const [{ handleNotification }] = jest.mocked(setNotificationHandler).mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

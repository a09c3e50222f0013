import { createFakeAlert } from "@/dev/insight-data.fake";
import { getRelativeDate } from "@/dev/policy-data.fake";
import { systemNotifier } from "@/libs/services/notifier";
import { createFakeReminder, serveAlerts, serveReminders } from "@/test/fake-api/alert-handlers";
import { recordRequests } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { notificationCenter } from "@/test/notification-center";
import { createTestApp } from "@/test/render-app";

import {
  eraseNotifications,
  markAlertsSeen,
  scheduleReminders,
  syncNotifications,
} from "../notification-sync";

const listTitles = (requests) => requests.map(({ content }) => content.title);

describe("scheduleReminders", () => {
  afterEach(() => jest.useRealTimers());

  it("schedules an enabled reminder for its time", async () => {
    const reminder = createFakeReminder({ endDate: "2099-08-14" });

    await scheduleReminders(systemNotifier, [reminder]);

    expect(notificationCenter.scheduled).toMatchObject([
      {
        content: {
          title: "Annual travel renews in 14 days",
          body: "On 14 August",
          data: { path: `/policies/${reminder.policyId}` },
        },
        trigger: { date: new Date("2099-07-31T08:00:00Z") },
      },
    ]);
  });

  it.each([
    ["is off", { enabled: false }],
    ["has no end date", { endDate: null }],
    ["is in the past", { endDate: getRelativeDate(3) }],
  ])("neither schedules nor shows a reminder that %s", async (_description, overrides) => {
    await scheduleReminders(systemNotifier, [createFakeReminder(overrides)]);

    expect(notificationCenter).toMatchObject({ scheduled: [], delivered: [] });
  });

  it.each([
    [{ policyName: "Family travel" }, ["Family travel renews in 14 days"]],
    [{ leadDays: 7 }, ["Annual travel renews in 7 days"]],
    [{ enabled: false }, []],
  ])("follows the change %j", async (changes, expectedTitles) => {
    const reminder = createFakeReminder();
    await scheduleReminders(systemNotifier, [reminder]);

    await scheduleReminders(systemNotifier, [createFakeReminder({ id: reminder.id, ...changes })]);

    expect(listTitles(notificationCenter.scheduled)).toEqual(expectedTitles);
  });

  it("keeps a due reminder that the system has yet to deliver", async () => {
    const reminder = createFakeReminder();
    await scheduleReminders(systemNotifier, [reminder]);
    jest.useFakeTimers({ now: Date.parse(reminder.fireAt) + 60_000 });

    await scheduleReminders(systemNotifier, [reminder]);

    expect(notificationCenter.scheduled).toHaveLength(1);
  });

  it("leaves nothing behind when sign-out begins before it has finished", async () => {
    await Promise.all([
      scheduleReminders(systemNotifier, [createFakeReminder()]),
      eraseNotifications(systemNotifier),
    ]);

    expect(notificationCenter.scheduled).toEqual([]);
  });
});

describe("syncNotifications", () => {
  beforeEach(() => createTestApp());

  it("notifies new alerts, oldest first", async () => {
    serveAlerts([createFakeAlert({ title: "Newer" }), createFakeAlert({ title: "Older" })]);

    await syncNotifications(systemNotifier);

    expect(listTitles(notificationCenter.delivered)).toEqual(["Older", "Newer"]);
  });

  it("notifies an alert once, however often it runs", async () => {
    serveAlerts([createFakeAlert()]);

    await Promise.all([syncNotifications(systemNotifier), syncNotifications(systemNotifier)]);

    expect(notificationCenter.delivered).toHaveLength(1);
  });

  it.each([
    ["was read on another device", { isRead: true }],
    ["repeats a scheduled reminder", { kind: "reminder" }],
  ])("doesn't notify an alert that %s", async (_description, overrides) => {
    serveAlerts([createFakeAlert(overrides)]);

    await syncNotifications(systemNotifier);

    expect(notificationCenter.delivered).toEqual([]);
  });

  it("doesn't notify an alert that the open app has shown", async () => {
    const alerts = [createFakeAlert()];
    serveAlerts(alerts);
    await markAlertsSeen(alerts);

    await syncNotifications(systemNotifier);

    expect(notificationCenter.delivered).toEqual([]);
  });

  it("schedules a reminder that was set on another device", async () => {
    serveReminders([{ policyId: fakePolicies.addPolicy().id }]);

    await syncNotifications(systemNotifier);

    expect(notificationCenter.scheduled).toHaveLength(1);
  });

  it("moves only the upcoming reminders of another time zone to the device's", async () => {
    const [movedId, disabledId, localId] = [1, 2, 3].map(() => fakePolicies.addPolicy().id);
    serveReminders([
      { policyId: movedId, timeZone: "Australia/Sydney" },
      { policyId: disabledId, timeZone: "Australia/Sydney", enabled: false },
      { policyId: localId, timeZone: "Europe/London" },
    ]);
    const requests = recordRequests("post", "/reminders");

    await syncNotifications(systemNotifier);

    expect(requests).toEqual([
      { policyId: movedId, leadDays: 14, enabled: true, timeZone: "Europe/London" },
    ]);
  });
});

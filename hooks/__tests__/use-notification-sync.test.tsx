import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { router } from "expo-router";

import { createFakeAlert } from "@/dev/insight-data.fake";
import { getRelativeDate } from "@/dev/policy-data.fake";
import { syncNotifications } from "@/libs/alerts/notification-sync";
import { systemNotifier } from "@/libs/services/notifier";
import { answerDialog, chooseMenuAction, setAppState } from "@/test/device";
import { serveAlerts, serveReminders } from "@/test/fake-api/alert-handlers";
import { VALID_LINK_TOKEN } from "@/test/fake-api/auth-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { notificationCenter, pressNotification } from "@/test/notification-center";
import { openPolicy, POLICY_ID } from "@/test/open-policy";
import { advanceTime, createTestApp, renderApp, SYNC_DURATION_MS } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

function waitForSchedule(expectedContents: object[]) {
  return waitFor(() =>
    expect(notificationCenter.scheduled.map(({ content }) => content)).toMatchObject(
      expectedContents,
    ),
  );
}

async function openPolicyWithReminder() {
  serveReminders([{ policyId: POLICY_ID }]);
  const runtime = await openPolicy();
  await waitForSchedule([{ title: "Annual travel renews in 14 days" }]);
  return runtime;
}

/** Lets the background task notify an alert while the app is closed, and presses the notification. */
async function pressAlertWhileClosed() {
  const alert = createFakeAlert({ policyId: fakePolicies.addPolicy().id });
  serveAlerts([alert]);
  jest.useRealTimers();
  await createTestApp();
  await syncNotifications(systemNotifier);
  pressNotification(notificationCenter.delivered[0]);
  return alert;
}

describe("the device's schedule", () => {
  it("is filled on sign-in", async () => {
    serveReminders([{ policyId: fakePolicies.addPolicy({ name: "Car" }).id }]);

    await renderApp({ url: `/sign-in?token=${VALID_LINK_TOKEN}`, isSignedIn: false });

    await waitForSchedule([{ title: "Car renews in 14 days" }]);
  });

  it("follows another device's change on return to the app", async () => {
    await openPolicyWithReminder();
    setAppState("background");
    serveReminders([{ policyId: POLICY_ID, leadDays: 30 }]);

    setAppState("active");

    await waitForSchedule([{ title: "Annual travel renews in 30 days" }]);
  });

  it("is filled once notifications are allowed in the system's settings", async () => {
    notificationCenter.permission = "blocked";
    serveReminders([{ policyId: POLICY_ID }]);
    await openPolicy();
    setAppState("background");
    notificationCenter.permission = "granted";

    setAppState("active");

    await waitForSchedule([{ title: "Annual travel renews in 14 days" }]);
  });

  it("follows an edit of the policy", async () => {
    await openPolicyWithReminder();
    act(() => router.navigate(`/rename-policy?policyId=${POLICY_ID}`));

    fireEvent.changeText(await screen.findByLabelText("Name"), "Family travel");
    await pressButton("Save");

    await waitForSchedule([{ title: "Family travel renews in 14 days" }]);
  });

  it("moves to a renewal once that has been read", async () => {
    const renewal = fakePolicies.addPolicy({ previousVersionId: POLICY_ID, status: "processing" });
    await openPolicyWithReminder();

    fakePolicies.updatePolicy(renewal.id, { status: "ready", endDate: getRelativeDate(629) });
    serveReminders([{ policyId: renewal.id }]);

    await waitForSchedule([{ data: { path: `/policies/${renewal.id}` } }]);
  });

  it("loses the reminder of a deleted policy", async () => {
    await openPolicyWithReminder();

    chooseMenuAction("Delete");
    await answerDialog("Delete");

    await waitForSchedule([]);
  });

  it("is emptied on sign-out", async () => {
    const { sessionStore } = await openPolicyWithReminder();

    await act(() => sessionStore.endSession());

    expect(notificationCenter.scheduled).toEqual([]);
  });
});

describe("the background task", () => {
  it("is registered while signed in", async () => {
    await renderApp();

    await waitFor(() => expect(registerTaskAsync).toHaveBeenCalledTimes(1));
  });

  it("notifies an alert that the app fetched in the background", async () => {
    const { queryClient } = await renderApp();
    await advanceTime(SYNC_DURATION_MS);
    setAppState("background");
    serveAlerts([createFakeAlert()]);
    act(() => void queryClient.invalidateQueries());
    await advanceTime(SYNC_DURATION_MS);

    await Promise.all([syncNotifications(systemNotifier), advanceTime(SYNC_DURATION_MS)]);

    expect(notificationCenter.delivered).toHaveLength(1);
  });

  it("is unregistered on sign-out", async () => {
    const { sessionStore } = await renderApp();

    await act(() => sessionStore.endSession());

    expect(unregisterTaskAsync).toHaveBeenCalledTimes(1);
  });
});

describe("a pressed notification", () => {
  it("opens its screen in the running app", async () => {
    await openPolicyWithReminder();
    await act(async () => router.dismissTo("/"));

    await act(async () => pressNotification(notificationCenter.scheduled[0]));

    expect(screen).toHavePathname(`/policies/${POLICY_ID}`);
  });

  it("opens its screen from a cold start", async () => {
    const alert = await pressAlertWhileClosed();

    await renderApp();

    await waitFor(() => expect(screen).toHavePathname(`/policies/${alert.policyId}`));
  });

  it("marks its alert as read", async () => {
    const alert = await pressAlertWhileClosed();

    await renderApp();

    await waitFor(() => expect(alert.isRead).toBe(true));
  });
});

it("asks for the permission when slow reading promises a notification", async () => {
  notificationCenter.permission = "requestable";
  const progress = { processedPageCount: 3, pageCount: 90, startedAt: new Date(0).toISOString() };
  fakePolicies.addPolicy({ status: "processing", progress });

  await renderApp();

  await waitFor(() => expect(notificationCenter.permission).toBe("granted"));
});

import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeAlert, createFakeInsight } from "@/dev/insight-data.fake";
import { getRelativeDate } from "@/dev/policy-data.fake";
import { selectSegment, setNetworkConnected, toggleSwitch } from "@/test/device";
import { serveAlerts, serveReminders } from "@/test/fake-api/alert-handlers";
import {
  createDefaultHandlers,
  failAllRequests,
  fakeApi,
  recordRequests,
} from "@/test/fake-api/fake-api";
import { serveInsights } from "@/test/fake-api/insight-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { notificationCenter } from "@/test/notification-center";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const TRAVEL_SWITCH = "Reminder for Annual travel";

async function openAlerts() {
  await renderApp({ url: "/alerts" });
  await screen.findByText(/^(Renews|Reminds you|No renewal date)/);
}

it("offers to add a policy when there is none", async () => {
  await renderApp({ url: "/alerts" });

  expect(await screen.findByRole("heading", { name: "No alerts yet" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add a policy" })).toBeEnabled();
});

it("loads again on Retry", async () => {
  failAllRequests();
  await renderApp({ url: "/alerts" });
  await screen.findByText("We couldn't load your alerts");
  fakeApi.resetHandlers(...createDefaultHandlers());

  await pressButton("Retry");

  expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
});

describe("alerts", () => {
  let policyId;
  beforeEach(() => {
    policyId = fakePolicies.addPolicy().id;
  });

  it("opens the policy of an alert", async () => {
    serveAlerts([createFakeAlert({ policyId })]);
    await openAlerts();

    await pressButton(/Annual travel is ready to read/);

    expect(screen).toHavePathname(`/policies/${policyId}`);
  });

  it("opens an overlap that is newer than the cached insights", async () => {
    const insight = createFakeInsight();
    serveAlerts([createFakeAlert({ kind: "overlap", insightId: insight.id, title: "An overlap" })]);
    await openAlerts();
    serveInsights([insight]);

    await pressButton(/An overlap/);

    expect(await screen.findByRole("heading", { name: "What both cover" })).toBeOnTheScreen();
  });

  it("marks only the opened alert as read", async () => {
    const alerts = ["First", "Second"].map((title) => createFakeAlert({ policyId, title }));
    serveAlerts(alerts);
    await openAlerts();

    await pressButton(/^Unread: Second/);

    await waitFor(() => expect(alerts.map(({ isRead }) => isRead)).toEqual([false, true]));
  });

  it("clears the bell after Mark all as read", async () => {
    serveAlerts(Array.from({ length: 5 }, () => createFakeAlert()));
    await renderApp();
    await pressButton("Alerts, 5 unread");

    await pressButton("Mark all as read");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Alerts" })).toBeOnTheScreen();
  });

  it("shows the alerts after the third on request", async () => {
    serveAlerts(Array.from({ length: 5 }, () => createFakeAlert()));
    await openAlerts();

    await pressButton("Show earlier, 2 unread");

    expect(screen.getAllByRole("button", { name: /^Unread/ })).toHaveLength(5);
  });
});

describe("reminders", () => {
  it("saves a new reminder with 14 days and the device's time zone", async () => {
    const { id: policyId } = fakePolicies.addPolicy();
    serveReminders([]);
    const requests = recordRequests("post", "/reminders");
    await openAlerts();

    toggleSwitch(TRAVEL_SWITCH);

    expect(await screen.findByText(/^Reminds you .+ at 9:00$/)).toBeOnTheScreen();
    expect(requests).toEqual([
      { policyId, leadDays: 14, enabled: true, timeZone: "Europe/London" },
    ]);
  });

  it("schedules the notification again for a new lead time", async () => {
    serveReminders([{ policyId: fakePolicies.addPolicy().id }]);
    await openAlerts();

    selectSegment("30 days");

    await waitFor(() =>
      expect(notificationCenter.scheduled).toMatchObject([
        { content: { title: "Annual travel renews in 30 days" } },
      ]),
    );
  });

  it("acceptance check 12: a second reminder on the free plan opens the Paywall and stays off", async () => {
    const { id: policyId } = fakePolicies.addPolicy();
    fakePolicies.addPolicy({ name: "Car" });
    serveReminders([{ policyId }], { limit: 1 });
    await renderApp({ url: "/alerts" });
    await screen.findByRole("switch", { name: "Reminder for Car" });

    toggleSwitch("Reminder for Car");

    await waitFor(() => expect(screen).toHavePathnameWithParams("/paywall?limit=reminders"));
    expect(screen.getByText(/has one reminder, and you're using it/)).toBeOnTheScreen();
    await pressButton("Close");
    expect(await screen.findByRole("switch", { checked: true })).toHaveAccessibleName(
      TRAVEL_SWITCH,
    );
  });

  it("leads from a policy without an end date to that field", async () => {
    const { id } = fakePolicies.addPolicy({ endDate: null });
    await openAlerts();

    await pressButton("Add date for Annual travel");

    expect(screen).toHavePathnameWithParams(`/edit-policy?policyId=${id}&field=endDate`);
  });

  it("doesn't offer to add a date to another member's policy", async () => {
    fakePolicies.addPolicy({ endDate: null, isOwner: false });

    await openAlerts();

    expect(screen.queryByText("Add date")).not.toBeOnTheScreen();
  });

  it("explains a time that has passed", async () => {
    const { id: policyId } = fakePolicies.addPolicy({ endDate: getRelativeDate(20) });
    serveReminders([{ policyId, leadDays: 30 }]);

    await openAlerts();

    expect(screen.getByText(/has passed, so no reminder is due/)).toBeOnTheScreen();
  });

  it("can't be switched offline", async () => {
    fakePolicies.addPolicy();
    await openAlerts();

    setNetworkConnected(false);

    expect(screen.getByRole("switch", { name: TRAVEL_SWITCH })).toBeDisabled();
  });
});

describe("the notification permission", () => {
  beforeEach(() => {
    fakePolicies.addPolicy();
    serveReminders([]);
  });

  it("when refused, leaves the reminder saved and explains that", async () => {
    Object.assign(notificationCenter, { permission: "requestable", promptAnswer: "blocked" });
    await openAlerts();

    toggleSwitch(TRAVEL_SWITCH);

    await screen.findByRole("button", { name: "Open settings" });
    expect(screen.getByText(/Your reminders are saved/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: TRAVEL_SWITCH })).toBeChecked();
  });

  it("when blocked, is offered in the system's settings", async () => {
    notificationCenter.permission = "blocked";
    await openAlerts();

    await pressButton("Open settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("when granted from the banner, removes the banner", async () => {
    notificationCenter.permission = "requestable";
    await openAlerts();

    await pressButton("Turn on notifications");

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  });
});

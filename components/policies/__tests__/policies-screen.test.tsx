import { act, screen, userEvent } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { RefreshControl } from "react-native";

import { getRelativeDate } from "@/dev/policy-data.fake";
import { setAppState, setNetworkConnected } from "@/test/device";
import { fakeApi, recordRequests, stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { advanceTime, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

function addProcessingPolicy(elapsedMs = 0) {
  const startedAt = new Date(Date.now() - elapsedMs).toISOString();
  return fakePolicies.addPolicy({
    status: "processing",
    isCurrent: false,
    progress: { processedPageCount: 3, pageCount: 6, startedAt },
  });
}

describe("Policies", () => {
  it("shows the empty state to a new account (acceptance check 1)", async () => {
    await renderApp();

    expect(await screen.findByRole("heading", { name: "No policies yet" })).toBeOnTheScreen();
  });

  it("shows a policy's insurer, monthly price and badge", async () => {
    fakePolicies.addPolicy({ endDate: getRelativeDate(12) });

    await renderApp();

    expect(await screen.findByRole("button", { name: /Annual travel/ })).toHaveTextContent(
      /Northlark.*£7\.00\/moRenews soon/,
    );
  });

  it("names the next renewal", async () => {
    fakePolicies.addPolicy({ name: "Car", endDate: getRelativeDate(12) });

    await renderApp();

    expect(await screen.findByText("Car, in 12 days")).toBeOnTheScreen();
  });

  it("says whose a shared policy is", async () => {
    fakePolicies.addPolicy({ isOwner: false, ownerEmail: "alex@example.com" });

    await renderApp();

    expect(await screen.findByText("Shared by alex@example.com")).toBeOnTheScreen();
  });

  it("gives the reason on the card of a failed policy", async () => {
    fakePolicies.addPolicy({
      status: "failed",
      failure: { reason: "not_english", unreadablePages: [] },
    });

    await renderApp();

    expect(await screen.findByRole("button", { name: /Needs attention/ })).toHaveTextContent(
      /isn't in English/,
    );
  });

  it("counts the unread alerts on the bell", async () => {
    const alert = {
      kind: "overlap",
      policyId: null,
      insightId: null,
      title: "",
      body: "",
      createdAt: new Date().toISOString(),
    };
    const alerts = [false, true].map((isRead) => ({ ...alert, id: crypto.randomUUID(), isRead }));
    stubResponse("get", "/alerts", { alerts });

    await renderApp();

    expect(await screen.findByRole("button", { name: "Alerts, 1 unread" })).toBeOnTheScreen();
  });

  it("loads the list again on Retry", async () => {
    fakeApi.use(http.get("*/policies", () => HttpResponse.error()));
    await renderApp();
    await screen.findByText("We couldn't load your policies");
    stubResponse("get", "/policies", { policies: [] });

    await userEvent.press(screen.getAllByRole("button", { name: "Retry" })[0]);

    expect(await screen.findByText("No policies yet")).toBeOnTheScreen();
  });

  it("loads the list again on a pull", async () => {
    fakePolicies.addPolicy();
    await renderApp();
    await screen.findByText("Premiums per month");
    fakePolicies.addPolicy({ name: "Bicycle" });

    act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());

    expect(await screen.findByRole("button", { name: /Bicycle/ })).toBeOnTheScreen();
  });

  it("disables adding while offline", async () => {
    fakePolicies.addPolicy();
    await renderApp();
    await screen.findByText("Premiums per month");

    setNetworkConnected(false);

    expect(screen.getAllByRole("button", { name: "Add a policy" })[0]).toBeDisabled();
  });

  it("opens a policy from its card", async () => {
    const { id } = fakePolicies.addPolicy();
    await renderApp();

    await pressButton(/Annual travel/);

    expect(screen).toHavePathname(`/policies/${id}`);
  });
});

describe("a policy that is being read", () => {
  it("shows the page that is being read", async () => {
    addProcessingPolicy();

    await renderApp();

    expect(await screen.findByText("Page 4 of 6")).toBeOnTheScreen();
  });

  it("becomes a policy card without a refresh", async () => {
    const { id } = addProcessingPolicy();
    await renderApp();
    await screen.findByText("Reading your policy…");

    fakePolicies.updatePolicy(id, { status: "ready", progress: null });

    expect(await screen.findByText("Active")).toBeOnTheScreen();
  });

  it("shows as ready within a second when it is read at once", async () => {
    const { id } = addProcessingPolicy();
    await renderApp();
    await screen.findByText("Reading your policy…");
    fakePolicies.updatePolicy(id, { status: "ready", progress: null });

    await advanceTime(1000);

    expect(screen.getByText("Active")).toBeOnTheScreen();
  });

  it("leaves the details of other policies cached when it becomes ready", async () => {
    const otherPolicy = fakePolicies.addPolicy({ endDate: getRelativeDate(12) });
    const { id } = addProcessingPolicy();
    await renderApp();
    await advanceTime(1000);
    const requests = recordRequests("get", `/policies/${otherPolicy.id}`);

    fakePolicies.updatePolicy(id, { status: "ready", progress: null });
    await advanceTime(5000);

    expect(requests).toHaveLength(0);
  });

  it("promises no notification in its first 3 minutes", async () => {
    addProcessingPolicy(60_000);

    await renderApp();

    await screen.findByText("Reading your policy…");
    expect(screen.queryByText("Still working, we'll notify you")).toBeNull();
  });

  it("promises a notification after 3 minutes", async () => {
    addProcessingPolicy(170_000);
    await renderApp();
    await screen.findByText("Reading your policy…");

    await advanceTime(10_000);

    expect(screen.getByText("Still working, we'll notify you")).toBeOnTheScreen();
  });

  it.each([
    ["active", 3],
    ["background", 0],
  ])("in the %s state, is polled %d times in 10 seconds", async (appState, expectedCount) => {
    addProcessingPolicy(60_000);
    await renderApp();
    await screen.findByText("Reading your policy…");
    setAppState(appState);
    const requests = recordRequests("get", "/policies");

    await advanceTime(10_000);

    expect(requests).toHaveLength(expectedCount);
  });
});

import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import type { Account } from "@/api/generated";
import { createFakeBilling, type FakeOutcome } from "@/dev/billing.fake";
import { LIMIT_MESSAGES } from "@/libs/error-messages";
import { setAppState, setNetworkConnected } from "@/test/device";
import { fakeApi, recordRequests } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createErrorResponse } from "@/test/fake-api/responses";
import { serveSubscription, serveUsage } from "@/test/fake-api/subscription-handlers";
import { renderApp, restartApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const TRIAL_BUTTON = "Start 7-day free trial";

async function openPaywall(outcome: FakeOutcome = "success", account: Partial<Account> = {}) {
  serveSubscription(account);
  const billing = createFakeBilling(outcome);
  await renderApp({ url: "/paywall", services: { billing } });
  return billing;
}

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

async function purchaseWithLostReceipt() {
  const billing = await openPaywall();
  fakeApi.use(http.post("*/subscription/receipts", () => HttpResponse.error(), { once: true }));
  await pressButton(TRIAL_BUTTON);
  await screen.findByText(/Your purchase is safe/);
  return billing;
}

describe("the offer", () => {
  it.each(Object.entries(LIMIT_MESSAGES))("names the %s limit", async (limit, expectedMessage) => {
    await renderApp({ url: `/paywall?limit=${limit}` });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("ignores an unknown limit", async () => {
    await renderApp({ url: "/paywall?limit=unknown" });

    expect(await findHeading("Keep every policy in one place")).toBeOnTheScreen();
  });

  it("acceptance check 4: opens on the eleventh question, which is not counted", async () => {
    fakePolicies.addPolicy();
    serveUsage({ questions: { used: 10, limit: 10 } });
    fakeApi.use(
      http.post("*/questions", () =>
        createErrorResponse(403, "limit_reached", { limit: "questions" }),
      ),
    );
    await renderApp({ url: "/ask" });

    fireEvent.changeText(await screen.findByLabelText("Your question"), "Is skiing covered?");
    await pressButton("Send");

    expect(await findHeading("Ask as many questions as you like")).toBeOnTheScreen();
    expect(screen.getByText(LIMIT_MESSAGES.questions)).toBeOnTheScreen();
    await pressButton("Close");
    expect(screen.getByText("0 of 10 left this month")).toBeOnTheScreen();
  });

  it("states the price that follows the trial", async () => {
    await openPaywall();

    expect(await screen.findByText(/^Free until .*, then £29.99 a year/)).toBeOnTheScreen();
  });

  it("has no trial for an account that has used it", async () => {
    await openPaywall("success", { trialUsed: true });

    expect(await screen.findByText(/^Renews at £29.99 a year/)).toBeOnTheScreen();
    expect(screen.queryByText(/free trial|Free until/)).not.toBeOnTheScreen();
  });

  it("says that purchases are unavailable with the release's billing service", async () => {
    await renderApp({ url: "/paywall" });

    expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
  });

  it("is replaced by the plan's status for a subscriber", async () => {
    await openPaywall("success", { plan: "premium" });

    expect(await findHeading("You already have Premium")).toBeOnTheScreen();
  });

  it("can't be bought offline", async () => {
    await openPaywall();
    await screen.findByRole("button", { name: TRIAL_BUTTON });

    setNetworkConnected(false);

    expect(screen.getByRole("button", { name: TRIAL_BUTTON })).toBeDisabled();
  });

  it("loads the plans on Retry", async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, "getPlans").mockRejectedValueOnce(new Error("store unreachable"));
    await renderApp({ url: "/paywall", services: { billing } });

    await pressButton("Retry");

    expect(await screen.findByRole("radio", { name: /Yearly/ })).toBeChecked();
  });
});

describe("a purchase", () => {
  it.each([
    [false, TRIAL_BUTTON, "Your free trial has started"],
    [true, "Subscribe", "Welcome to Premium"],
  ])("with trialUsed %s leads from %j to %j", async (trialUsed, buttonName, expectedTitle) => {
    await openPaywall("success", { trialUsed });

    await pressButton(buttonName);

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it("is for the selected plan", async () => {
    await openPaywall();
    const requests = recordRequests("post", "/subscription/receipts");
    await userEvent.press(await screen.findByRole("radio", { name: /Monthly/ }));

    await pressButton(TRIAL_BUTTON);

    await findHeading("Your free trial has started");
    expect(requests).toEqual([{ receipt: expect.stringContaining('"planId":"monthly"') }]);
  });

  it.each([
    ["cancelled", /^Cancelled/],
    ["pending", /needs approval/],
    ["failed", /didn't go through/],
  ])("that is %s says so", async (outcome, expectedText) => {
    await openPaywall(outcome);

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("that the server refuses shows the reason", async () => {
    await openPaywall();
    fakeApi.use(
      http.post("*/subscription/receipts", () => createErrorResponse(409, "receipt_in_use")),
    );

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText(/belongs to another Coverlight account/)).toBeOnTheScreen();
  });

  it("that was approved later is applied on return to the app", async () => {
    const billing = await openPaywall("pending");
    await pressButton(TRIAL_BUTTON);
    await screen.findByText(/needs approval/);
    setAppState("background");
    await act(() => billing.approvePendingPurchase());

    setAppState("active");

    expect(await findHeading("Your free trial has started")).toBeOnTheScreen();
  });

  it("whose receipt was lost is applied on the next start", async () => {
    const billing = await purchaseWithLostReceipt();

    await restartApp({ url: "/settings", services: { billing } });

    expect(await screen.findByText("Premium trial")).toBeOnTheScreen();
  });
});

describe("Restore purchases", () => {
  it("applies the store's subscription", async () => {
    await purchaseWithLostReceipt();

    await pressButton("Restore purchases");

    expect(await findHeading("Premium is restored")).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressButton("Restore purchases");

    expect(await screen.findByText("We found no subscription to restore.")).toBeOnTheScreen();
  });
});

import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { BarChart } from "react-native-gifted-charts";

import type { Insight } from "@/api/generated";
import { createFakeInsight } from "@/dev/insight-data.fake";
import { NETWORK_ERROR_MESSAGE } from "@/libs/error-messages";
import { setNetworkConnected } from "@/test/device";
import { failAllRequests } from "@/test/fake-api/fake-api";
import { serveInsights } from "@/test/fake-api/insight-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const { title: TITLE } = createFakeInsight();

async function openInsights(insights: Insight[], options = {}) {
  serveInsights(insights, options);
  await renderApp({ url: "/insights" });
  await screen.findByRole("radio", { name: /^Open/ });
}

async function selectChip(name: string) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

function findActedTotal(amountText: string) {
  return screen.findByLabelText(`Savings you acted on: ${amountText} a year`);
}

describe("without insights", () => {
  it.each([[[]], [["ready"]], [["ready", "failed"]]])(
    "asks for more policies when their statuses are %j",
    async (statuses) => {
      statuses.forEach((status) => fakePolicies.addPolicy({ status }));

      await renderApp({ url: "/insights" });

      expect(
        await screen.findByText("Add two or more policies to find overlaps."),
      ).toBeOnTheScreen();
    },
  );

  it("says that nothing was found in two policies", async () => {
    fakePolicies.addPolicy();
    fakePolicies.addPolicy();

    await renderApp({ url: "/insights" });

    expect(await screen.findByRole("heading", { name: "No overlaps found" })).toBeOnTheScreen();
  });

  it("shows an error when they can't be loaded", async () => {
    failAllRequests();

    await renderApp({ url: "/insights" });

    expect(await screen.findByText("We couldn't load your insights")).toBeOnTheScreen();
  });
});

describe("a card", () => {
  it("acceptance check 8: adds its estimate to the tracker when marked as acted", async () => {
    await openInsights([
      createFakeInsight(),
      createFakeInsight({ state: "acted", estSavingYearly: 64 }),
    ]);
    await findActedTotal("£64");
    expect(screen.getByText("About £81 a year")).toBeOnTheScreen();

    await pressButton(`Mark as acted: ${TITLE}`);

    expect(await findActedTotal("£145")).toBeOnTheScreen();
  });

  it("leaves the open cards when dismissed", async () => {
    await openInsights([createFakeInsight()]);

    await pressButton(`Dismiss: ${TITLE}`);

    expect(await screen.findByText("You're up to date")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Dismissed 1" })).toBeOnTheScreen();
  });

  it("comes back on Undo", async () => {
    await openInsights([createFakeInsight()]);
    await pressButton(`Mark as acted: ${TITLE}`);
    await findActedTotal("£81");

    await userEvent.press(await screen.findByText("Undo"));

    expect(await findActedTotal("£0")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: TITLE })).toBeOnTheScreen();
  });

  it("can be reopened from the dismissed cards", async () => {
    await openInsights([createFakeInsight({ state: "dismissed" })]);
    await selectChip("Dismissed 1");

    await pressButton(`Move back to Open: ${TITLE}`);

    expect(await screen.findByRole("radio", { name: "Open 1" })).toBeOnTheScreen();
  });

  it("comes back, with the reason, when its change isn't saved", async () => {
    await openInsights([createFakeInsight()]);
    failAllRequests();

    await pressButton(`Dismiss: ${TITLE}`);

    expect(await screen.findByText(NETWORK_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole("heading", { name: TITLE })).toBeOnTheScreen();
  });

  it("can't be changed offline", async () => {
    await openInsights([createFakeInsight()]);

    setNetworkConnected(false);

    expect(screen.getByRole("button", { name: `Dismiss: ${TITLE}` })).toBeDisabled();
  });

  it("gives the reason in place of a missing estimate", async () => {
    const notes = ["There is no estimate, because Phone has no price."];

    await openInsights([createFakeInsight({ estSavingYearly: null, currency: null, notes })]);

    expect(screen.getByText(notes[0])).toBeOnTheScreen();
    expect(screen.queryByText(/^About/)).not.toBeOnTheScreen();
  });

  it("leads from a renewal to the changes of its new version", async () => {
    const insight = createFakeInsight({ kind: "renewal_change", sides: [] });
    await openInsights([insight]);

    await pressButton(/^See what changed/);

    expect(screen).toHavePathname(`/policies/${insight.policyIds[0]}/changes`);
  });
});

describe("the tracker", () => {
  it("keeps each currency's total apart", async () => {
    await openInsights([
      createFakeInsight({ state: "acted" }),
      createFakeInsight({ state: "acted", estSavingYearly: 30, currency: "EUR" }),
    ]);
    await findActedTotal("£81");

    await selectChip("EUR");

    expect(await findActedTotal("€30")).toBeOnTheScreen();
  });

  it("draws a bar for each month", async () => {
    await openInsights([createFakeInsight()]);

    fireEvent(screen.getByTestId("savings-chart"), "layout", {
      nativeEvent: { layout: { width: 318 } },
    });

    expect(screen.UNSAFE_getByType(BarChart).props.data).toHaveLength(2);
  });

  it("describes its chart to a screen reader", async () => {
    await openInsights([createFakeInsight()]);

    expect(screen.getByLabelText("Total found by month: Dec £0, Jan £81")).toBeOnTheScreen();
  });

  it("is an offer that leads to the Paywall on the free plan", async () => {
    await openInsights([createFakeInsight()], { isPremium: false });

    await pressButton("Get the savings tracker with Premium");

    expect(screen).toHavePathname("/paywall");
  });
});

import { screen, waitFor } from "@testing-library/react-native";

import { createFakeInsight } from "@/dev/insight-data.fake";
import { createFakeSource } from "@/dev/policy-data.fake";
import { serveInsights } from "@/test/fake-api/insight-handlers";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

async function openInsight(insight = createFakeInsight()) {
  serveInsights([insight]);
  await renderApp({ url: `/insights/${insight.id}` });
  await screen.findByRole("heading", { name: "What both cover" });
}

it("quotes each policy", async () => {
  await openInsight();

  expect(screen.getByText(/If your phone is stolen we will replace it/)).toBeOnTheScreen();
  expect(screen.getByText(/Mobile phones are covered against theft/)).toBeOnTheScreen();
});

it("opens a quote in its document", async () => {
  await openInsight();

  await pressButton("Verify in document: Contents, page 2");

  expect(screen).toHavePathname("/viewer");
});

it("shows the quotes of a later row when it is pressed", async () => {
  const insight = createFakeInsight();
  for (const title of ["Damage", "Loss"]) {
    const source = createFakeSource({ quote: `${title} is insured.` });
    insight.evidence.push({
      title,
      entries: [{ policyId: insight.policyIds[0], value: "Covered", source }],
    });
  }
  await openInsight(insight);

  await pressButton(/^Quotes on Loss/);

  expect(screen.getByText(/is insured/)).toHaveTextContent("Loss is insured.");
});

it("lists what only one policy covers", async () => {
  await openInsight();

  expect(screen.getByText("Phone breakdown")).toBeOnTheScreen();
});

it("shows the rest of a long list of cover on request", async () => {
  const insight = createFakeInsight();
  insight.sides[1].uniqueCover = Array.from({ length: 10 }, (_, index) => `Benefit ${index}`);
  await openInsight(insight);

  await pressButton("Show 4 more that only Contents covers");

  expect(screen.getAllByText(/^Benefit/)).toHaveLength(10);
});

it("shows the calculation", async () => {
  await openInsight();

  expect(screen.getByText("75% of £108 is about £81 a year.")).toBeOnTheScreen();
});

it("saves a new state and closes", async () => {
  const insight = createFakeInsight();
  await openInsight(insight);

  await pressButton(/^Mark as acted/);

  await waitFor(() => expect(insight.state).toBe("acted"));
  expect(screen).toHavePathname("/");
});

it("says that an insight was acted on", async () => {
  await openInsight(createFakeInsight({ state: "acted" }));

  expect(screen.getByText("You marked this as acted on.")).toBeOnTheScreen();
});

it("redirects a renewal to its changes", async () => {
  const insight = createFakeInsight({ kind: "renewal_change", sides: [] });
  serveInsights([insight]);

  await renderApp({ url: `/insights/${insight.id}` });

  await waitFor(() => expect(screen).toHavePathname(`/policies/${insight.policyIds[0]}/changes`));
});

it("leads from an insight that no longer applies to Insights", async () => {
  await renderApp({ url: `/insights/${crypto.randomUUID()}` });

  await pressButton("See your insights");

  expect(screen).toHavePathname("/insights");
});

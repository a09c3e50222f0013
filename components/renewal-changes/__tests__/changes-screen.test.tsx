import { screen, userEvent } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import type { RenewalChanges } from "@/api/generated";
import { createFakeChange } from "@/dev/insight-data.fake";
import { THEMES } from "@/libs/theme";
import { fakeApi, stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createErrorResponse } from "@/test/fake-api/responses";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const CHANGES_PATH = "/policies/:id/changes";
const SUMMARY = "Your excess is £25 higher.";
const REMOVAL = createFakeChange({
  change: "removed",
  field: "Winter sports",
  difference: null,
  newValue: null,
  newQuote: null,
  newSource: null,
});

function stubComparison(overrides: Partial<RenewalChanges> = {}) {
  const comparison = { summary: SUMMARY, scopeNote: null, changes: [createFakeChange()] };
  stubResponse("get", CHANGES_PATH, { ...comparison, ...overrides });
}

async function openChanges(renewalOverrides = {}) {
  const { id: previousVersionId } = fakePolicies.addPolicy();
  const { id } = fakePolicies.addPolicy({ previousVersionId, ...renewalOverrides });
  await renderApp({ url: `/policies/${id}/changes` });
  return id;
}

it("acceptance check 7: lists a higher excess as changed, with the old and new values", async () => {
  stubComparison();

  await openChanges();

  expect(await screen.findByRole("heading", { name: "Excess" })).toBeOnTheScreen();
  expect(screen.getByText("Changed · up £25")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last year: £75")).toBeOnTheScreen();
  expect(screen.getByLabelText("This year: £100")).toBeOnTheScreen();
});

it("opens with the summary", async () => {
  stubComparison();

  await openChanges();

  expect(await screen.findByRole("heading", { name: SUMMARY })).toBeOnTheScreen();
});

it("counts each kind of change", async () => {
  stubComparison({ changes: [REMOVAL, createFakeChange(), createFakeChange()] });

  await openChanges();

  expect(await screen.findByText("2 changed · 1 removed")).toBeOnTheScreen();
});

it("highlights the changed words of a quote", async () => {
  stubComparison({ changes: [createFakeChange({ newValue: "£100 a claim" })] });

  await openChanges();

  expect(await screen.findByText("£100")).toHaveStyle({
    backgroundColor: THEMES.light.colors.quoteHighlight,
  });
});

it.each([
  ["that a version lacks", REMOVAL, "This year: Not mentioned"],
  ["that the user typed", createFakeChange({ newSource: null }), "This year, entered by you: £100"],
])("labels a value %s", async (_description, change, expectedLabel) => {
  stubComparison({ changes: [change] });

  await openChanges();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it("says that nothing changed", async () => {
  stubComparison({ changes: [] });

  await openChanges();

  expect(await screen.findByRole("heading", { name: "Nothing changed" })).toBeOnTheScreen();
});

it.each([0, 1])("says what couldn't be compared, with %i changes", async (changeCount) => {
  const scopeNote = "This year has no booklet, so its cover wasn't compared.";
  stubComparison({
    scopeNote,
    changes: Array.from({ length: changeCount }, () => createFakeChange()),
  });

  await openChanges();

  expect(await screen.findByText(scopeNote)).toBeOnTheScreen();
});

describe("with 100 changes", () => {
  async function openRemovals() {
    stubComparison({ changes: [...Array.from({ length: 99 }, () => createFakeChange()), REMOVAL] });
    await openChanges();
    await userEvent.press(await screen.findByRole("radio", { name: "Removed 1" }));
  }

  it("filters them by kind", async () => {
    await openRemovals();

    expect(await screen.findByRole("heading", { name: "Winter sports" })).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Excess" })).not.toBeOnTheScreen();
  });

  it("shows the quote of a minor change on request", async () => {
    await openRemovals();

    await pressButton("Show the wording: Winter sports");

    expect(screen.getByText("“Excess: £75 for each claim”")).toBeOnTheScreen();
  });
});

it("shows the changes as soon as the renewal has been read", async () => {
  fakeApi.use(http.get(`*${CHANGES_PATH}`, () => createErrorResponse(409, "no_ready_policy")));
  const renewalId = await openChanges({ status: "processing" });
  await screen.findByText("Not read yet");

  fakePolicies.updatePolicy(renewalId, { status: "ready" });
  stubComparison();

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

it("explains that a policy has no earlier version", async () => {
  fakeApi.use(http.get(`*${CHANGES_PATH}`, () => createErrorResponse(409, "no_previous_version")));

  await openChanges({ previousVersionId: null });

  expect(await screen.findByText(/no earlier version of this policy/)).toBeOnTheScreen();
});

it("loads again on Retry", async () => {
  fakeApi.use(http.get(`*${CHANGES_PATH}`, () => HttpResponse.error()));
  await openChanges();
  await screen.findByText("We couldn't load the changes");
  stubComparison();

  await pressButton("Retry");

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

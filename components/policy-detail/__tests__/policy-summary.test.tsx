import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeDocument, createFakeItem, getRelativeDate } from "@/dev/policy-data.fake";
import { stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createPolicySource, openPolicy, POLICY_ID } from "@/test/open-policy";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

describe("a policy's summary", () => {
  it.each([
    ["premiumAmount", /£84\.00/],
    ["excessAmount", /Excess \(you pay\)/],
    ["endDate", /Until/],
    ["insurer", "Northlark"],
    ["policyNumber", /4821/],
  ])("opens the source of %s", async (field, buttonName) => {
    const sources = [createPolicySource({ quote: "As printed" })];
    await openPolicy({ fieldEvidence: [{ field, sources, needsCheck: false }] });

    await pressButton(buttonName);

    expect(await screen.findByText("“As printed”")).toBeOnTheScreen();
  });

  it("offers to add a value that the documents lack", async () => {
    await openPolicy({ premiumAmount: null });

    await pressButton("Add premium");

    expect(await screen.findByLabelText("Premium")).toHaveProp("autoFocus", true);
  });

  it("offers to add the schedule to a booklet that has no price or dates", async () => {
    await openPolicy({ documentKinds: ["booklet"], premiumAmount: null, endDate: null });

    await pressButton("Add your schedule");

    expect(screen).toHavePathnameWithParams(`/add-policy?addTo=${POLICY_ID}`);
  });

  it("offers to add the renewal of a policy that has ended", async () => {
    await openPolicy({ endDate: getRelativeDate(-1) });

    await pressButton("Add its renewal");

    expect(screen).toHavePathnameWithParams(`/add-policy?renewalOf=${POLICY_ID}`);
  });

  it("says what to check about a date that rests on the locale", async () => {
    await openPolicy({ fieldEvidence: [{ field: "endDate", sources: [], needsCheck: true }] });

    await pressButton(/Please check/);

    expect(await screen.findByText(/check the order of day and month/)).toBeOnTheScreen();
  });

  it("marks a figure that the user typed", async () => {
    await openPolicy({ correctedFields: ["excessAmount"] });

    expect(screen.getByRole("button", { name: /£75/ })).toHaveTextContent(/Entered by you/);
  });

  it("quotes both parts of an excess that is a sum", async () => {
    await openPolicy({
      excessAmount: 350,
      excessParts: [
        {
          kind: "compulsory",
          amount: 150,
          source: createPolicySource({ quote: "Compulsory excess £150" }),
        },
        {
          kind: "voluntary",
          amount: 200,
          source: createPolicySource({ quote: "Voluntary excess £200" }),
        },
      ],
    });

    await pressButton(/£150 \+ £200/);

    expect(await screen.findByText("“Compulsory excess £150”")).toBeOnTheScreen();
    expect(screen.getByText("“Voluntary excess £200”")).toBeOnTheScreen();
  });

  it("lists the other excesses", async () => {
    await openPolicy({
      coverageItems: [createFakeItem({ kind: "excess", title: "Vet fees", amountText: "20%" })],
    });

    await pressButton("Others apply");

    expect(await screen.findByRole("button", { name: /Vet fees/ })).toHaveTextContent(/20%/);
  });

  it("calls the claims number", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const phoneNumbers = [
      { label: "Claims", number: "020 7946 0123", source: createPolicySource() },
    ];
    await openPolicy({ claimInstructions: { phoneNumbers, deadlines: [] } });
    await pressButton("How to claim");

    await pressButton("Call 020 7946 0123");

    expect(openUrl).toHaveBeenCalledWith("tel:02079460123");
  });

  it("quotes a claim's deadline", async () => {
    const deadlines = [
      {
        label: "Tell the insurer",
        period: "31 days",
        source: createPolicySource({ quote: "Tell us within 31 days." }),
      },
    ];
    await openPolicy({ claimInstructions: { phoneNumbers: [], deadlines } });

    await pressButton("How to claim");

    expect(await screen.findByText("“Tell us within 31 days.”")).toBeOnTheScreen();
  });

  it("points out a file that is already in the account", async () => {
    const duplicateOf = { policyId: crypto.randomUUID(), policyName: "Ski trip" };

    await openPolicy({ documents: [createFakeDocument({ duplicateOf })] });

    expect(screen.getByText("You'd already added “travel.pdf” to Ski trip.")).toBeOnTheScreen();
  });

  it("opens an earlier version", async () => {
    const earlierVersion = fakePolicies.addPolicy({ name: "Old travel", isCurrent: false });
    stubResponse("get", `/policies/${POLICY_ID}/changes`, {
      summary: "",
      scopeNote: null,
      changes: [],
    });
    await openPolicy({ previousVersionId: earlierVersion.id });

    await pressButton(/Old travel/);

    expect(await screen.findByText("This is an earlier version of the policy.")).toBeOnTheScreen();
  });

  it("explains a policy that is gone", async () => {
    await renderApp({ url: `/policies/${POLICY_ID}` });

    expect(await screen.findByText("This policy isn't here")).toBeOnTheScreen();
  });
});

import { describe, expect, it } from "vitest";
import {
  createContentsPolicy,
  createCoveredItems,
  createPhonePolicy,
  createPolicy,
  createTravelPolicy,
} from "../../../../test/comparable-policies.ts";
import { findInsights } from "../find-insights.ts";

const TODAY = "2026-06-01";

describe("overlap estimates", () => {
  it("multiplies the smaller annualised premium by the weighted share of its cover", () => {
    const [overlap] = findInsights([createPhonePolicy(), createContentsPolicy()], TODAY);

    expect(overlap.estimate).toEqual({
      amount: 89,
      currency: "GBP",
      calculation: [
        "Phone has the lower price: 12 × £9 = £108 a year.",
        "82% of what Phone covers is also in Contents, with main cover counting for more than extras.",
        "82% of £108 is about £89 a year.",
      ],
    });
  });

  it("counts cover as half when the other policy gives only a part of it", () => {
    const items = createCoveredItems("contents", "possessions_away");
    const contents = createContentsPolicy({ items, premiumAmount: 34 });

    const [overlap] = findInsights([createPhonePolicy(), contents], TODAY);

    // Half of the weight 7, out of the weights 10 and 7.
    expect(overlap.estimate.amount).toBe(7);
  });

  it("gives no saving for two life policies", () => {
    const items = createCoveredItems("life_death", "terminal_illness");
    const policies = ["Life", "Mortgage"].map((name) =>
      createPolicy(name, { type: "life", items }),
    );

    expect(findInsights(policies, TODAY)).toMatchObject([
      {
        estimate: null,
        notes: ["These benefits pay on top of each other, so there is no saving."],
      },
    ]);
  });

  it("leaves a shared fixed benefit out of the share", () => {
    const items = createCoveredItems("trip_cancellation", "personal_accident");
    const policies = ["Annual", "Bank"].map((name) => createTravelPolicy(name, { items }));

    expect(findInsights(policies, TODAY)[0].estimate.amount).toBe(60);
  });

  it("gives no estimate for a policy whose main cover wasn't read", () => {
    const travel = createTravelPolicy("Annual", { items: createCoveredItems("baggage") });

    expect(findInsights([travel, createContentsPolicy()], TODAY)[0].estimate).toBeNull();
  });

  it("never combines two currencies", () => {
    const policies = [createPhonePolicy({ currency: "EUR" }), createContentsPolicy()];

    expect(findInsights(policies, TODAY)).toMatchObject([
      {
        estimate: null,
        notes: ["There is no estimate because the prices are in different currencies."],
      },
    ]);
  });

  it("names the policy whose premium is missing", () => {
    const policies = [createPhonePolicy(), createContentsPolicy({ premiumAmount: null })];

    expect(findInsights(policies, TODAY)).toMatchObject([
      { estimate: null, notes: ["There is no estimate without the price of Contents."] },
    ]);
  });

  it("keeps the estimates against one policy within its premium", () => {
    const items = createCoveredItems("gadget_theft", "gadget_damage");
    const gadget = createPolicy("Gadget", { subtype: "gadget", items, premiumAmount: 150 });

    const findings = findInsights([createPhonePolicy(), createContentsPolicy(), gadget], TODAY);

    const phoneFindings = findings.filter(({ policyIds }) => policyIds.includes("Phone"));
    expect(phoneFindings.map(({ estimate }) => estimate.amount)).toEqual([89, 19]);
  });
});

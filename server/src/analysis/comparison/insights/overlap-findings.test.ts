import { describe, expect, it } from "vitest";
import {
  createContentsPolicy,
  createItem,
  createPhonePolicy,
  createPolicy,
  createTravelPolicy,
} from "../../../../test/comparable-policies.ts";
import { findInsights } from "../find-insights.ts";

const TODAY = "2026-06-01";
const NO_DATES = { startDate: null, endDate: null };

function findOverlaps(...policies) {
  return findInsights(policies, TODAY).filter((finding) => finding.kind === "overlap");
}

describe("an overlap card", () => {
  it("quotes both documents in every row", () => {
    const [overlap] = findOverlaps(createPhonePolicy(), createContentsPolicy());

    expect(overlap.evidence.map((row) => row.entries.map(({ quote }) => quote.text))).toEqual([
      ["Wording on possessions_away.", "Wording on phone_theft."],
      ["Wording on possessions_away.", "Wording on phone_damage."],
      ["Wording on possessions_away.", "Wording on phone_loss."],
    ]);
  });

  it("shows each policy's limit and excess", () => {
    const items = [
      createItem("covered", "phone_theft"),
      createItem("limit", "phone_theft", "Theft £1,000"),
    ];
    const phone = createPhonePolicy({ items, excessAmount: 50 });

    const [overlap] = findOverlaps(phone, createContentsPolicy());

    expect(overlap.sides).toMatchObject([
      { policyId: "Contents", headline: "Covered", caption: null },
      { policyId: "Phone", headline: "Up to £1,000", caption: "Excess £50" },
    ]);
  });

  it("doesn't show a sub-limit as the limit of the whole cover", () => {
    const text =
      "After a theft abroad we will also pay up to £40 towards the cost of sending you the replacement.";
    const items = [createItem("covered", "phone_theft"), createItem("limit", "phone_theft", text)];

    const [overlap] = findOverlaps(createPhonePolicy({ items }), createContentsPolicy());

    expect(overlap.sides[1].headline).toBe("Covered");
  });

  it("doesn't show a figure in a life booklet as the sum insured", () => {
    const items = ["covered", "limit"].map((kind) =>
      createItem(kind, "life_death", "Death benefit up to £5,000,000"),
    );
    const policies = ["Life", "Mortgage"].map((name) =>
      createPolicy(name, { type: "life", items }),
    );

    expect(findOverlaps(...policies)[0].sides[0].headline).toBe("Covered");
  });

  it("says what only one of the policies covers", () => {
    const [overlap] = findOverlaps(createPhonePolicy(), createContentsPolicy());

    expect(overlap.body).toContain("Only Phone lists phone breakdown.");
  });

  it("shares only the perils that the wider cover names", () => {
    const items = [createItem("covered", "possessions_away", "Belongings stolen away from home.")];

    const [overlap] = findOverlaps(createPhonePolicy(), createContentsPolicy({ items }));

    expect(overlap.body).toContain("Both cover phone theft.");
  });

  it("says that a policy without dates counts as current", () => {
    const [overlap] = findOverlaps(createPhonePolicy(NO_DATES), createContentsPolicy());

    expect(overlap.notes).toEqual(["Phone has no dates, so it counts as current."]);
  });

  it("says that a policy has ended", () => {
    const phone = createPhonePolicy({ endDate: "2026-03-31" });

    expect(findOverlaps(phone, createContentsPolicy())).toMatchObject([
      { involvesEndedPolicy: true, notes: ["Phone ended on 31 March 2026."] },
    ]);
  });

  it("tells two policies of one name apart by insurer", () => {
    const bank = createTravelPolicy("Bank", { name: "Travel", insurer: "Tallowby", ...NO_DATES });

    const [overlap] = findOverlaps(createTravelPolicy("Travel"), bank);

    expect(overlap.notes).toEqual(["Travel (Tallowby) has no dates, so it counts as current."]);
  });

  it("names a side as its sentences do", () => {
    const bank = createTravelPolicy("Bank", { name: "Travel", insurer: "Tallowby" });

    const [overlap] = findOverlaps(createTravelPolicy("Travel"), bank);

    expect(overlap.sides.map((side) => side.policyName)).toContain("Travel (Tallowby)");
  });
});

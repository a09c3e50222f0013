import { describe, expect, it } from "vitest";
import {
  createContentsPolicy,
  createCoveredItems,
  createItem,
  createPhonePolicy,
  createPolicy,
  createTravelPolicy,
} from "../../../test/comparable-policies.ts";
import { findInsights } from "./find-insights.ts";

const TODAY = "2026-06-01";
const LAST_YEAR = { startDate: "2025-01-01", endDate: "2025-12-31" };
const NO_DATES = { startDate: null, endDate: null };

function findOverlaps(...policies) {
  return findInsights(policies, TODAY).filter((finding) => finding.kind === "overlap");
}

function createSubjectFacts(kind, identifier) {
  return { facts: { subjects: [{ kind, identifier }] } };
}

function createCarPolicy(name, overrides = {}) {
  const items = createCoveredItems("vehicle_theft", "motor_liability", "personal_accident");
  return createPolicy(name, { type: "car", items, ...overrides });
}

describe("policies that overlap", () => {
  it("finds a phone policy and contents with possessions away from home", () => {
    expect(findOverlaps(createPhonePolicy(), createContentsPolicy())).toMatchObject([
      { title: "Two policies cover phone theft", policyIds: ["Contents", "Phone"] },
    ]);
  });

  it("finds travel baggage and contents with possessions away from home", () => {
    expect(findOverlaps(createTravelPolicy("Travel"), createContentsPolicy())).toMatchObject([
      { title: expect.stringContaining("bags") },
    ]);
  });

  it("finds one overlap for two travel policies", () => {
    expect(findOverlaps(createTravelPolicy("Annual"), createTravelPolicy("Bank"))).toMatchObject([
      { title: "Two policies cover emergency medical care" },
    ]);
  });

  it("finds two policies for the same car", () => {
    const vehicle = createSubjectFacts("vehicle", "WR21ZXQ");

    expect(findOverlaps(createCarPolicy("A", vehicle), createCarPolicy("B", vehicle))).toHaveLength(
      1,
    );
  });

  it("finds a liability policy and the liability cover of a contents policy", () => {
    const items = createCoveredItems("personal_liability");
    const liability = createPolicy("Liability", { type: "liability", items });
    const contents = createContentsPolicy({ items: [...createContentsPolicy().items, ...items] });

    expect(findOverlaps(liability, contents)).toHaveLength(1);
  });
});

describe("policies that don't overlap", () => {
  it("ignores two cars", () => {
    const first = createCarPolicy("A", createSubjectFacts("vehicle", "WR21ZXQ"));
    const second = createCarPolicy("B", createSubjectFacts("vehicle", "LD70QQT"));

    expect(findInsights([first, second], TODAY)).toEqual([]);
  });

  it("ignores two car policies that name no vehicle", () => {
    expect(findInsights([createCarPolicy("A"), createCarPolicy("B")], TODAY)).toEqual([]);
  });

  it("ignores two pets", () => {
    const items = createCoveredItems("vet_fees", "pet_liability");
    const pets = ["biscuit", "moss"].map((name) =>
      createPolicy(name, { type: "pet", items, ...createSubjectFacts("pet", name) }),
    );

    expect(findInsights(pets, TODAY)).toEqual([]);
  });

  it("ignores two addresses", () => {
    const homes = ["BS994ZZ", "LS981QQ"].map((id) =>
      createContentsPolicy({ id, chainId: id, ...createSubjectFacts("address", id) }),
    );

    expect(findInsights(homes, TODAY)).toEqual([]);
  });

  it("ignores the travel policies of two people", () => {
    const policies = ["robin ashdown", "sam ashdown"].map((name) =>
      createTravelPolicy(name, createSubjectFacts("person", name)),
    );

    expect(findInsights(policies, TODAY)).toEqual([]);
  });

  it("ignores a policy and its renewal", () => {
    const renewal = createTravelPolicy("Renewal", { chainId: "Travel" });

    expect(findInsights([createTravelPolicy("Travel"), renewal], TODAY)).toEqual([]);
  });

  it("ignores car theft and contents theft", () => {
    expect(findInsights([createCarPolicy("Car"), createContentsPolicy()], TODAY)).toEqual([]);
  });

  it("ignores buildings fire and contents fire at one address", () => {
    const address = createSubjectFacts("address", "BS994ZZ");
    const items = createCoveredItems("buildings_fire");
    const buildings = createPolicy("Buildings", { type: "home", items, ...address });

    expect(findInsights([buildings, createContentsPolicy(address)], TODAY)).toEqual([]);
  });

  it("ignores motor and personal liability", () => {
    const items = createCoveredItems("personal_liability");
    const liability = createPolicy("Liability", { type: "liability", items });

    expect(findInsights([createCarPolicy("Car"), liability], TODAY)).toEqual([]);
  });

  it("ignores separate periods", () => {
    expect(findOverlaps(createPhonePolicy(LAST_YEAR), createContentsPolicy())).toEqual([]);
  });

  it("ignores a policy that ends on the day on which the other starts", () => {
    const phone = createPhonePolicy({ ...LAST_YEAR, endDate: "2026-01-01" });

    expect(findOverlaps(phone, createContentsPolicy())).toEqual([]);
  });

  it("ignores an ended policy beside one without dates", () => {
    expect(findOverlaps(createPhonePolicy(LAST_YEAR), createContentsPolicy(NO_DATES))).toEqual([]);
  });

  it("ignores optional cover that was not bought", () => {
    const items = [createItem("covered", "possessions_away", undefined, { isOptional: true })];

    expect(findInsights([createPhonePolicy(), createContentsPolicy({ items })], TODAY)).toEqual([]);
  });

  it("ignores possessions cover that excludes phones", () => {
    const items = [
      createItem("covered", "possessions_away"),
      createItem("excluded", "home_phones"),
    ];

    expect(findOverlaps(createPhonePolicy(), createContentsPolicy({ items }))).toEqual([]);
  });

  it("ignores a bundled extra that is the only shared cover", () => {
    const travelItems = createCoveredItems("travel_medical", "repatriation", "personal_liability");
    const homeItems = createCoveredItems("contents", "contents_fire", "personal_liability");
    const travel = createTravelPolicy("Travel", { items: travelItems });

    expect(findOverlaps(travel, createContentsPolicy({ items: homeItems }))).toEqual([]);
  });
});

describe("tiers", () => {
  const items = [
    createItem("covered", "possessions_away"),
    createItem("covered", "possessions_away", undefined, { tiers: ["Gold"] }),
    createItem("excluded", "possessions_away", undefined, { tiers: ["Bronze"] }),
  ];

  it.each([
    ["Gold", 1],
    ["Bronze", 0],
    [null, 0],
  ])("with the tier %s, cover that only Gold has makes %i overlaps", (selectedTier, count) => {
    const contents = createContentsPolicy({ items, selectedTier });

    expect(findOverlaps(createPhonePolicy(), contents)).toHaveLength(count);
  });
});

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

describe("identity", () => {
  it("keeps the key when a policy is renewed", () => {
    const [before] = findOverlaps(createPhonePolicy(), createContentsPolicy());
    const [after] = findOverlaps(createPhonePolicy({ id: "renewal" }), createContentsPolicy());

    expect(after.key).toBe(before.key);
  });

  it("gives the same findings for any order of policies", () => {
    const policies = [createPhonePolicy(), createContentsPolicy(), createTravelPolicy("Travel")];

    expect(findInsights(policies.toReversed(), TODAY)).toEqual(findInsights(policies, TODAY));
  });

  it("uses only the version in force when given two versions of a chain", () => {
    const upcoming = createPhonePolicy({
      id: "next",
      startDate: "2027-01-01",
      endDate: "2027-12-31",
    });

    const overlaps = findOverlaps(upcoming, createPhonePolicy(), createContentsPolicy(NO_DATES));

    expect(overlaps).toMatchObject([{ policyIds: ["Contents", "Phone"] }]);
  });
});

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
  it("ignores the contract disputes of a motor legal policy and a home policy", () => {
    const motorItems = createCoveredItems("uninsured_loss_recovery", "contract_disputes");
    const motorLegal = createPolicy("Motor legal", {
      subtype: "legal_expenses",
      items: motorItems,
    });
    const contents = createContentsPolicy({ items: createCoveredItems("contract_disputes") });

    expect(findOverlaps(motorLegal, contents)).toEqual([]);
  });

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

import { describe, expect, it } from "vitest";
import { COVERAGE_CATEGORIES, findCategory } from "./categories.ts";
import { UNINSURABLE_CATEGORY_IDS } from "./circumstances.ts";
import {
  findMainBenefit,
  getBenefitKey,
  matchCategories,
  namesOnlyCategories,
} from "./match-categories.ts";

describe("the category table", () => {
  it("uses each identifier once", () => {
    const ids = COVERAGE_CATEGORIES.map(({ id }) => id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it.each([...UNINSURABLE_CATEGORY_IDS])("has the uninsurable circumstance %s", (id) => {
    expect(findCategory(id)?.isCircumstance).toBe(true);
  });
});

describe("matchCategories", () => {
  it.each([
    ["car", "vehicle_theft"],
    ["contents", "contents_theft"],
    ["phone", "phone_theft"],
    ["bicycle", "bicycle_theft"],
  ] as const)("reads theft in a %s policy as %s", (product, expected) => {
    expect(matchCategories("Theft", product).map(({ id }) => id)).toEqual([expected]);
  });

  it.each([
    ["Section 1: Buildings", "buildings_fire"],
    ["Section 2: Contents", "contents_fire"],
  ])("reads fire under %j as %s", (heading, expected) => {
    expect(matchCategories("Fire", "home", [heading]).map(({ id }) => id)).toEqual([expected]);
  });

  it("does not match a word that only shares a stem with a phrase", () => {
    expect(matchCategories("We will write to you", "phone")).toEqual([]);
  });
});

describe("namesOnlyCategories", () => {
  it.each([
    ["Storm or flood", true],
    ["Theft cover", true],
    ["Storm damage to awnings", false],
  ])("on %j gives %s", (name, expected) => {
    expect(namesOnlyCategories(name, "contents")).toBe(expected);
  });
});

describe("getBenefitKey", () => {
  it("is equal for two names of one benefit", () => {
    expect(getBenefitKey("Luggage", "travel")).toBe(
      getBenefitKey("Baggage cover (optional)", "travel"),
    );
  });
});

describe("findMainBenefit", () => {
  it("returns the whole list that the benefit is part of", () => {
    const benefit = findMainBenefit(
      "If your van is hit by fire, theft or vandalism we repair it",
      "car",
      [],
    );

    expect(benefit?.listText).toBe("fire, theft or vandalism");
  });
});

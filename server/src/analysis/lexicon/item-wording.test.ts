import { describe, expect, it } from "vitest";
import { CROSS_REFERENCE, QUALIFIER } from "./item-wording.ts";

describe("QUALIFIER", () => {
  it.each([
    ["Tents, unless pegged down", true],
    ["Tents, providing you peg them down", true],
    ["Prove it by providing receipts", false],
    ["Gear, including but not limited to tents", false],
  ])("on %j gives %s", (text, expected) => {
    expect(QUALIFIER.test(text)).toBe(expected);
  });
});

describe("CROSS_REFERENCE", () => {
  it.each([
    ["Please see page 4.", true],
    ["Product: Camping cover", true],
    ["Northlark Insurance Limited", true],
    ["A caravan that is not registered in your name", false],
    ["Cover abroad is limited", false],
  ])("on %j gives %s", (text, expected) => {
    expect(CROSS_REFERENCE.test(text)).toBe(expected);
  });
});

import { describe, expect, it } from "vitest";
import { buildDetailLine, formatDetail } from "./detail-line.ts";

const TOOLS =
  "Theft of ladders, mowers, hedge trimmers, wheelbarrows, spades, rakes, sprinklers, watering cans, bird tables, deckchairs, parasols, trampolines, barbecues, paddling pools, hammocks, hoses or paint";

describe("formatDetail", () => {
  it.each([
    ["up to the limit listed on Your Certificate towards lost keys.", "Lost keys"],
    ["costs: • towing • storage; or", "Costs: towing; storage"],
    ["up to £2 million)", "Up to £2 million"],
    ["up to a maximum of £90 (see page 4)", "Up to £90"],
    ["fleas caught by Your Pet during the Period of Insurance", "Fleas caught by your pet"],
    ["trips of over thirty (30) days", "Trips of over 30 days"],
    ["rust found prior to delivery", "Rust found before delivery"],
    ["£400 £800", "£400 / £800"],
  ])("turns %j into %j", (text, expected) => {
    expect(formatDetail(text)).toBe(expected);
  });
});

describe("buildDetailLine", () => {
  it.each([
    ["a qualifier", "unless the shed was locked"],
    ["a ceiling", "up to £300 for each break-in"],
  ])("keeps %s that comes after the cut", (_name, phrase) => {
    expect(buildDetailLine(`${TOOLS} ${phrase}`, []).split("… ")[1]).toBe(phrase);
  });

  it.each([
    ["a period", "for more than 30 days in a row"],
    ["a negation", "that you had not marked"],
  ])("keeps %s that comes soon after the cut", (_name, phrase) => {
    const detail = `Theft of ladders, mowers, hedge trimmers, wheelbarrows, spades, rakes, sprinklers, watering cans, bird tables or hoses ${phrase}`;

    expect(buildDetailLine(detail, []).split("… ")[1]).toBe(phrase);
  });

  it("keeps a qualifier that stands in a late parenthesis", () => {
    const detail = `${TOOLS}, seeds, compost or flower pots (unless the shed was locked)`;

    expect(buildDetailLine(detail, [])).toMatch(/… unless the shed was locked$/);
  });

  it.each([
    [
      "a condition",
      "Up to £9,000 for a rescue boat, a crew and a tow to the nearest harbour with a repair yard, if your engine fails at sea",
    ],
    [
      "a list of causes",
      "Up to £700 for unused lessons, exam fees and instrument hire that you lose because of illness, injury, jury service, redundancy or a fire at your home",
    ],
  ])("keeps a sentence with %s whole", (_name, detail) => {
    expect(buildDetailLine(detail, [])).toBe(detail);
  });

  it("cuts a long list between two entries", () => {
    expect(buildDetailLine(`${TOOLS}, seeds, compost or flower pots`, [])).toBe(
      "Theft of ladders, mowers, hedge trimmers, wheelbarrows, spades, rakes…",
    );
  });

  it("keeps only the condition of a long promise", () => {
    const detail =
      "If a stone chips your windscreen, we will send a fitter to your home or workplace to mend it";

    expect(buildDetailLine(detail, [])).toBe("If a stone chips your windscreen");
  });

  it("drops the examples of a long statement", () => {
    const detail =
      "Damage done by garden wildlife, such as moles, badgers, foxes, herons, squirrels or deer";

    expect(buildDetailLine(detail, [])).toBe("Damage done by garden wildlife");
  });

  it("puts the section before the statement", () => {
    expect(buildDetailLine("Unless it was locked", ["Baggage"])).toBe(
      "Baggage · Unless it was locked",
    );
  });
});

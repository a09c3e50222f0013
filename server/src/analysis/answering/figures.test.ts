import { describe, expect, it } from "vitest";
import { findFigures } from "./figures.ts";

describe("findFigures", () => {
  it.each([
    [
      "duration",
      "within 14 days or thirty (30) working days",
      ["14 days", "thirty (30) working days"],
    ],
    ["duration", "open 24 hours a day if you are 18 years old", []],
    [
      "age",
      "aged 17 to your 70th birthday, or nine (9) years old",
      ["aged 17", "70th birthday", "nine (9) years old"],
    ],
    ["age", "trips of over 31 days", []],
    ["count", "up to 3 claims and £500 claims", ["3 claims"]],
    ["phone", "call 020 7946 0555 within 28 days", ["020 7946 0555"]],
  ])("finds each %s in %j", (kind, text, expectedTexts) => {
    const figures = findFigures({ quote: { text }, amounts: [] }, kind);

    expect(figures.map((figure) => figure.text)).toEqual(expectedTexts);
  });
});

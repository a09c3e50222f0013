import { describe, expect, it } from "vitest";
import { measureSegments } from "./line-segments.ts";

const createWord = (text, y, height) => ({ text, confidence: 95, x: 0, y, width: 200, height });

describe("measureSegments", () => {
  it.each([
    ["Theft", 127, 73],
    ["excess", 146, 54],
    ["pay", 146, 74],
    ["Policy", 127, 93],
    ["£1,000", 127, 86],
  ])("infers the same font height and baseline from the ink of %j", (text, y, height) => {
    expect(measureSegments([[createWord(text, y, height)]])).toMatchObject([
      { fontHeight: expect.closeTo(100), baseline: expect.closeTo(200) },
    ]);
  });

  it("gives nearly equal sizes one font height, and a heading its own", () => {
    const segments = measureSegments(
      [22, 23, 22, 36].map((height) => [createWord("Theft", 0, height)]),
    );

    expect(segments.map(({ fontHeight }) => Math.round(fontHeight))).toEqual([30, 30, 30, 49]);
  });
});

import { describe, expect, it } from "vitest";
import { rejoinWords } from "./rejoin-words.ts";

const createWord = (text, x, y = 0) => ({ text, x, y, width: 20, height: 10, fontHeight: 10 });

describe("rejoinWords", () => {
  it.each([
    ["$2", ".48", 0, ["$2.48"]],
    ["home", ".", 1.5, ["home."]],
    ["£", "300", 0, ["£300"]],
    ["W", "e", 0, ["We"]],
    ["of", "a", 1, ["of", "a"]],
    ["of", ".5", 2.5, ["of", ".5"]],
    ["of", "travel", 0, ["of", "travel"]],
    ["Baggage", "........", 0, ["Baggage", "........"]],
  ])("converts %j and %j, %d points apart, to %j", (first, second, gap, expected) => {
    const words = rejoinWords([createWord(first, 0), createWord(second, 20 + gap)]);

    expect(words.map((word) => word.text)).toEqual(expected);
  });

  it("does not join across lines", () => {
    expect(rejoinWords([createWord("$2", 0), createWord(".48", 20, 12)])).toHaveLength(2);
  });
});

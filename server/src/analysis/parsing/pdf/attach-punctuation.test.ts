import { describe, expect, it } from "vitest";
import { attachPunctuation } from "./attach-punctuation.ts";

const createWord = (text, x, y = 0) => ({ text, x, y, width: 20, height: 10, fontHeight: 10 });

describe("attachPunctuation", () => {
  it.each([
    ["$2", ".48", 0, ["$2.48"]],
    ["home", ".", 1.5, ["home."]],
    ["£", "300", 0, ["£300"]],
    ["of", ".5", 2.5, ["of", ".5"]],
    ["of", "travel", 0, ["of", "travel"]],
    ["Baggage", "........", 0, ["Baggage", "........"]],
  ])("converts %j and %j, %d points apart, to %j", (first, second, gap, expected) => {
    const words = attachPunctuation([createWord(first, 0), createWord(second, 20 + gap)]);

    expect(words.map((word) => word.text)).toEqual(expected);
  });

  it("does not join across lines", () => {
    expect(attachPunctuation([createWord("$2", 0), createWord(".48", 20, 12)])).toHaveLength(2);
  });
});

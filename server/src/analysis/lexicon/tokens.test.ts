import { describe, expect, it } from "vitest";
import { removeInflection, stemWord, tokenizeText } from "./tokens.ts";

describe("tokenizeText", () => {
  it.each([
    ["Pre-existing conditions", ["pre", "existing", "conditions"]],
    ["We won’t pay", ["we", "will", "not", "pay"]],
    ["i cant drive", ["i", "can", "not", "drive"]],
    ["your pet's café", ["your", "pet", "cafe"]],
    ["up to £1,500.50.", ["up", "to", "1500.50"]],
    ["the 'insured' item", ["the", "insured", "item"]],
  ])("splits %j into normalized words", (text, expectedWords) => {
    expect(tokenizeText(text).map((token) => token.word)).toEqual(expectedWords);
  });

  it("gives each token the range of its printed form", () => {
    const text = "  Stolen, (bags)";

    const printedWords = tokenizeText(text).map((token) =>
      text.slice(token.startOffset, token.endOffset),
    );

    expect(printedWords).toEqual(["Stolen", "bags"]);
  });
});

describe("stemWord", () => {
  it.each([
    ["stolen", "steals"],
    ["jewelry", "jewellery"],
    ["unauthorised", "unauthorized"],
    ["cancellation", "canceled"],
    ["injured", "injuries"],
    ["paid", "pay"],
  ])("gives %s and %s one stem", (left, right) => {
    expect(stemWord(left)).toBe(stemWord(right));
  });

  it.each([
    ["glasses", "glass"],
    ["excessive", "excess"],
    ["used", "us"],
  ])("keeps %s apart from %s", (left, right) => {
    expect(stemWord(left)).not.toBe(stemWord(right));
  });
});

describe("removeInflection", () => {
  it.each([
    ["delayed", "delay"],
    ["dropping", "drop"],
    ["batteries", "battery"],
    ["damaged", "damage"],
  ])("gives %s and %s one form", (left, right) => {
    expect(removeInflection(left)).toBe(removeInflection(right));
  });
});

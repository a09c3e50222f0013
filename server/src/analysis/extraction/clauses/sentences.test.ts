import { describe, expect, it } from "vitest";
import { splitSentenceTexts } from "./sentences.ts";

describe("splitSentenceTexts", () => {
  it.each([
    ["We pay for fire. We do not pay for frost.", 2],
    ["We pay for fire, but we will not pay for scorching.", 2],
    ["Valuables, e.g. Swiss watches, are limited.", 1],
    ["Cover is given by Larkfield Ltd. Terms apply.", 1],
  ])("splits %j into %i", (text, expected) => {
    expect(splitSentenceTexts(text)).toHaveLength(expected);
  });
});

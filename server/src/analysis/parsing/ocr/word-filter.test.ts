import { describe, expect, it } from "vitest";
import { filterWords } from "./word-filter.ts";

function filterText(text, confidenceByText = {}, gap = 15) {
  const group = text.split(" ").map((word, index) => ({
    text: word,
    confidence: confidenceByText[word] ?? 95,
    x: index * 100,
    y: 0,
    width: 100 - gap,
    height: 30,
  }));
  return filterWords(group)
    .map((word) => word.text)
    .join(" ");
}

describe("filterWords", () => {
  it.each([
    ["« Theft", "• Theft"],
    ["v/ Theft", "• Theft"],
    ["X Theft", "• Theft"],
    ["a theft", "a theft"],
    ["| Excess | £250 __", "Excess £250"],
    ["$5 .09 a month", "$5.09 a month"],
    ["£1 ,000", "£1,000"],
    ["sections 1, 2", "sections 1, 2"],
    ["-- ==", ""],
    ["No", "No"],
  ])("converts %j to %j", (text, expected) => {
    expect(filterText(text)).toBe(expected);
  });

  it.each([
    ["$15, 000", 5, "$15,000"],
    ["$1 5,000", 9, "$15,000"],
    ["$15, 100", 15, "$15, 100"],
    ["2 2031", 9, "2 2031"],
  ])("converts %j with a gap of %i pixels to %j", (text, gap, expected) => {
    expect(filterText(text, {}, gap)).toBe(expected);
  });

  it("drops a short fragment that was read with low confidence", () => {
    expect(filterText("CJ", { CJ: 50 })).toBe("");
  });

  it("drops a doubtful figure and keeps its line", () => {
    expect(filterText("Excess £258", { "£258": 30 })).toBe("Excess");
  });
});

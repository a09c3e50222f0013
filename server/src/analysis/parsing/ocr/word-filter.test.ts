import { describe, expect, it } from "vitest";
import { filterWords } from "./word-filter.ts";

function filterText(text, confidenceByText = {}) {
  const group = text
    .split(" ")
    .map((word, index) => ({
      text: word,
      confidence: confidenceByText[word] ?? 95,
      x: index * 100,
      y: 0,
      width: 90,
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

  it("drops a short fragment that was read with low confidence", () => {
    expect(filterText("CJ", { CJ: 50 })).toBe("");
  });

  it("drops a doubtful figure and keeps its line", () => {
    expect(filterText("Excess £258", { "£258": 30 })).toBe("Excess");
  });
});

import { describe, expect, it } from "vitest";
import { askQuestion, createAnswerablePolicy } from "../../../../test/answerable-policies.ts";

function getAnswerText(question, markup) {
  return askQuestion(
    question,
    createAnswerablePolicy("home", `# Home insurance\n${markup}`, { currency: "GBP" }),
  ).text;
}

describe("the figure of a clause that can't be reworded", () => {
  it.each([
    [
      "keeps what an amount is counted by",
      "What is the limit for jewellery?",
      "We will pay up to £700 per item for the jewellery described above.",
      "is £700 per item.",
    ],
    [
      "keeps what a percentage is taken of",
      "What is the limit for jewellery?",
      "We will pay up to 15% of the contents total for the jewellery described above.",
      "is 15% of the contents total.",
    ],
    [
      "is plural for an attributive period",
      "How long is the cooling-off period?",
      "The 21-day cooling-off period is described above.",
      "is 21 days.",
    ],
    [
      "names an additional excess as additional",
      "What is the excess for subsidence?",
      "An additional excess of £900 applies to the subsidence described above.",
      "The additional excess for subsidence",
    ],
  ])("%s", (_, question, markup, expectedText) => {
    expect(getAnswerText(question, markup)).toContain(expectedText);
  });
});

describe("the figure of a table row", () => {
  it.each([
    [
      "gets the policy's currency when it is a bare number",
      "**Item** | **Limit (£)**\nJewellery | 2,400\nCash | 300",
      "pays up to £2,400 for jewellery.",
    ],
    [
      "drops the word limit from its name",
      "**Item** | **Limit**\nLimit for jewellery | £2,400\nCash | £300",
      "pays up to £2,400 for jewellery.",
    ],
    [
      "separates the amounts of one cell",
      "**Item** | **Limit**\nJewellery | £2,400 £4,800\nCash | £300",
      "£2,400 or £4,800",
    ],
  ])("%s", (_, markup, expectedText) => {
    expect(getAnswerText("What is the limit for jewellery?", markup)).toContain(expectedText);
  });
});

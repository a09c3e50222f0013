import { findFigures, splitParagraphs } from "@/libs/ask/answer-text";

describe("findFigures", () => {
  it.each([
    ["Up to £1,500, and £300 an item.", ["£1,500", "£300"]],
    ["You pay £94.80.", ["£94.80"]],
    ["Up to US$20 million or HK$500.", ["US$20 million", "HK$500"]],
    ["Up to R150 000, RM500 or AUD 750.", ["R150 000", "RM500", "AUD 750"]],
    ["It costs 1.000,50 € plus 12.5%.", ["1.000,50 €", "12.5%"]],
    ["Claim within 31 days, by 2 June 2027.", ["31 days", "2 June 2027"]],
    ["Section 5 has 3 parts.", []],
  ])("finds the figures of %j", (text, expectedFigures) => {
    const figures = findFigures(text).map(({ startOffset, endOffset }) =>
      text.slice(startOffset, endOffset),
    );

    expect(figures).toEqual(expectedFigures);
  });
});

describe("splitParagraphs", () => {
  it("keeps a short answer in one paragraph", () => {
    expect(splitParagraphs("Bags are covered. You pay £75.")).toHaveLength(1);
  });

  it.each([
    "Your travel policy costs £94.80.",
    "Exclusions are listed on page 5.",
    "It is dealt with under “Baggage”.",
    "It covers islands, e.g. Malta and St. Lucia.",
  ])("gives %j its own paragraph in a long answer", (sentence) => {
    const sentences = Array(10).fill(sentence);

    expect(splitParagraphs(sentences.join(" "))).toEqual(sentences);
  });
});

import { findFigureHighlights } from "../figure-highlights";

it.each([
  ["Up to £1,500", "We pay up to £1,500, less £100.", ["£1,500"]],
  ["£486", "Annual premium £486.00", ["£486.00"]],
  ["£50", "Up to £500 with an excess of £50.", ["£50"]],
  ["A$2,000", "Limit $2000 for each item", ["$2000"]],
  ["20%", "You pay 20% of each claim", ["20%"]],
  ["Covered", "Theft is covered for 30 days", []],
])("highlights the figure of %p in %p", (value, quote, expectedTexts) => {
  const highlights = findFigureHighlights(quote, value);

  expect(highlights.map((range) => quote.slice(range.startOffset, range.endOffset))).toEqual(
    expectedTexts,
  );
});

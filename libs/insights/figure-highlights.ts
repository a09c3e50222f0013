import type { TextRange } from "@/api/generated";

const FIGURE_PATTERN = /[£$€]?(\d+(?:,\d{3})*(?:\.\d+)?)%?/g;

function findFigures(text: string): (TextRange & { amount: number })[] {
  return [...text.matchAll(FIGURE_PATTERN)].map((match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
    amount: Number(match[1].replaceAll(",", "")),
  }));
}

/** Finds the figures of `value` ("Up to £486") in `quote`, however it prints them ("£486.00"). */
export function findFigureHighlights(quote: string, value: string): TextRange[] {
  const amounts = findFigures(value).map(({ amount }) => amount);
  return findFigures(quote).filter(({ amount }) => amounts.includes(amount));
}

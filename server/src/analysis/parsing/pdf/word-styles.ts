import { findDominantKey } from "../statistics.ts";
import { isBoldFont } from "./fonts.ts";
import type { TextRun } from "./text-runs.ts";

export function assignWordStyles(runs: TextRun[]): void {
  const words = runs.flatMap((run) => run.words);
  const bodyFontName = findDominantKey(words, (word) => word.fontName) ?? "";
  for (const word of words) word.isBold = isBoldFont(word.fontName, bodyFontName);
}

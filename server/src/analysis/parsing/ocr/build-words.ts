import { getWordTop, scaleBox } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import type { Word } from "../parsing.types.ts";
import { trimToInk } from "./ink-box.ts";
import { measureSegments, splitLine } from "./line-segments.ts";
import { createBoldDetector } from "./stroke-weight.ts";
import type { RecognizedWord } from "./tesseract.ts";
import { filterWords } from "./word-filter.ts";

/** Gives recognized words the uniform boxes, font heights and weights that a text layer has. */
export function buildWords(
  lines: RecognizedWord[][],
  raster: Raster,
  pointsPerPixel: number,
): Word[] {
  const groups = lines
    .map((line) => line.map((word) => ({ ...word, ...trimToInk(word, raster) })))
    .flatMap(splitLine)
    .map(filterWords);
  const segments = measureSegments(groups.filter((words) => words.length > 0));
  const detectBold = createBoldDetector(raster, segments);
  return segments.flatMap((segment) => {
    const boldFlags = detectBold(segment);
    const y = getWordTop(segment.baseline, segment.fontHeight);
    return segment.words.map(({ text, x, width }, index) => {
      const box = scaleBox({ x, y, width, height: segment.fontHeight }, pointsPerPixel);
      const isBold = boldFlags[index] === true;
      return { text, ...box, fontHeight: box.height, isBold, fontName: "", color: null };
    });
  });
}

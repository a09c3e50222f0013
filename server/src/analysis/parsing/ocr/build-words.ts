import { getWordTop, scaleBox } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import type { Word } from "../parsing.types.ts";
import { measureSegments } from "./line-segments.ts";
import { createBoldDetector } from "./stroke-weight.ts";
import { filterWords } from "./word-filter.ts";
import type { WordGroup } from "./word-groups.ts";

/** Gives recognized words the uniform boxes, font heights and weights that a text layer has. */
export function buildWords(groups: WordGroup[], raster: Raster, pointsPerPixel: number): Word[] {
  const segments = measureSegments(groups.map(filterWords).filter((words) => words.length > 0));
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

import type { Box } from "../../quote.types.ts";
import { getQuantile } from "../../statistics.ts";
import { decodeBoldSequence } from "../bold-sequence.ts";
import { padBox } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import type { LineSegment } from "./line-segments.ts";
import { visitPixels } from "../image/pixels.ts";

/** Below the median, because half the words of a schedule can be bold. */
const REGULAR_STROKE_QUANTILE = 0.35;
const MIN_BOLD_STROKE_RATIO = 1.18;
/** Blur widens all strokes equally, so the measured width grows more slowly than the font height. */
const STROKE_GROWTH_EXPONENT = 0.35;
const WEIGHT_CHANGE_COST = 0.05;
const BLUR_MARGIN_PX = 2;
const FULL_EVIDENCE_LENGTH = 5;

/** Returns a function that tells which words of a segment have thicker strokes than the body text. */
export function createBoldDetector(
  page: Raster,
  segments: LineSegment[],
): (segment: LineSegment) => boolean[] {
  const getWeights = ({ words, fontHeight }: LineSegment): number[] =>
    words.map((word) => measureStrokeWidth(page, word) / fontHeight ** STROKE_GROWTH_EXPONENT);
  const regularWeight = getQuantile(segments.flatMap(getWeights), REGULAR_STROKE_QUANTILE);

  return (segment) => {
    const evidence = getWeights(segment).map((weight, index) => {
      const reliability = Math.min(
        1,
        (segment.words[index]?.text.length ?? 0) / FULL_EVIDENCE_LENGTH,
      );
      return (weight / regularWeight - MIN_BOLD_STROKE_RATIO) * reliability;
    });
    return decodeBoldSequence(evidence, WEIGHT_CHANGE_COST);
  };
}

/** A stroke's width is twice its area divided by its outline, here both summed over grey levels. */
function measureStrokeWidth({ data, width }: Raster, box: Box): number {
  let area = 0;
  let outline = 1;
  visitPixels(padBox(box, BLUR_MARGIN_PX), width, (index) => {
    const level = data[index] ?? 255;
    area += 255 - level;
    outline += Math.sqrt(
      ((data[index + 1] ?? 255) - level) ** 2 + ((data[index + width] ?? 255) - level) ** 2,
    );
  });
  return (2 * area) / outline;
}

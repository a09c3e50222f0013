import { getWordTop, rotateBox, rotateQuad, roundCoordinate, scaleBox } from "../geometry.ts";
import { getScaleForArea } from "../image/raster.ts";
import type { ParsedPage, Word } from "../parsing.types.ts";
import type { CleanPage } from "../preprocessing/preprocess-page.ts";
import { measureLegibility } from "./legibility.ts";
import { measureSegments, splitLine } from "./line-segments.ts";
import { createBoldDetector } from "./stroke-weight.ts";
import { recognizeLines, type RecognizedWord } from "./tesseract.ts";
import { filterWords } from "./word-filter.ts";

const A4_AREA_SQUARE_PT = 595 * 842;
const MIN_LEGIBILITY = 0.45;

interface Reading extends CleanPage {
  lines: RecognizedWord[][];
  legibility: number;
}

export async function recognizePage(page: CleanPage): Promise<ParsedPage> {
  const reading = await readPage(page);
  if (reading.legibility >= MIN_LEGIBILITY) return buildPage(reading);

  // The orientation is a guess from letter shapes, which can fail on a page of capitals and figures.
  const rotatedReading = await readPage(rotateHalfTurn(page));
  return buildPage(rotatedReading.legibility >= MIN_LEGIBILITY ? rotatedReading : reading);
}

async function readPage(page: CleanPage): Promise<Reading> {
  const lines = await recognizeLines(page.raster);
  return { ...page, lines, legibility: measureLegibility(lines.flat(), page.inkPatches) };
}

function rotateHalfTurn({ page, corners, raster, shapes, inkPatches }: CleanPage): CleanPage {
  return {
    page,
    corners: rotateQuad(corners, 2),
    raster: { ...raster, data: raster.data.toReversed() },
    shapes: shapes.map((shape) => ({ ...shape, ...rotateBox(shape, raster, 2) })),
    inkPatches: inkPatches.map((patch) => rotateBox(patch, raster, 2)),
  };
}

function buildPage(reading: Reading): ParsedPage {
  const { page, raster, shapes, corners, legibility } = reading;
  const pointsPerPixel = getScaleForArea(raster, A4_AREA_SQUARE_PT);
  const isReadable = legibility >= MIN_LEGIBILITY;
  return {
    page,
    width: roundCoordinate(raster.width * pointsPerPixel),
    height: roundCoordinate(raster.height * pointsPerPixel),
    words: isReadable ? buildWords(reading, pointsPerPixel) : [],
    shapes: shapes.map((shape) => ({ ...shape, ...scaleBox(shape, pointsPerPixel) })),
    isReadable,
    correction: { corners, aspectRatio: raster.width / raster.height },
  };
}

function buildWords({ raster, lines }: Reading, pointsPerPixel: number): Word[] {
  const groups = lines.flatMap(splitLine).map(filterWords);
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

import { rotateBox, rotateQuad, roundCoordinate, scaleBox } from "../geometry.ts";
import { getScaleForArea } from "../image/raster.ts";
import type { ParsedPage } from "../parsing.types.ts";
import type { CleanPage } from "../preprocessing/preprocess-page.ts";
import { buildWords } from "./build-words.ts";
import { assessLegibility, isConfident, type Legibility } from "./legibility.ts";
import { recognizeLines, type RecognizedWord } from "./tesseract.ts";

const A4_AREA_SQUARE_PT = 595 * 842;

interface Reading extends CleanPage {
  lines: RecognizedWord[][];
  legibility: Legibility;
}

/** An illegible page gets no words, since a misread figure is worse than a missing one. */
export async function recognizePage(page: CleanPage): Promise<ParsedPage> {
  const reading = await readPage(page);
  if (reading.legibility === "legible" || page.textPatches.length === 0) return buildPage(reading);

  // The orientation is a guess from letter shapes, which can fail on a page of capitals and figures.
  const rotatedReading = await readPage(rotateHalfTurn(page));
  return buildPage(rotatedReading.legibility === "legible" ? rotatedReading : reading);
}

async function readPage(page: CleanPage): Promise<Reading> {
  const lines = await recognizeLines(page.raster);
  const legibility = assessLegibility(lines.flat(), page.textPatches);
  const trustedLines =
    legibility === "legible" ? lines : lines.map((line) => line.filter(isConfident));
  return { ...page, lines: trustedLines, legibility };
}

function rotateHalfTurn({ page, corners, raster, shapes, textPatches }: CleanPage): CleanPage {
  return {
    page,
    corners: rotateQuad(corners, 2),
    raster: { ...raster, data: raster.data.toReversed() },
    shapes: shapes.map((shape) => ({ ...shape, ...rotateBox(shape, raster, 2) })),
    textPatches: textPatches.map((patch) => rotateBox(patch, raster, 2)),
  };
}

function buildPage({ page, raster, lines, shapes, corners, legibility }: Reading): ParsedPage {
  const pointsPerPixel = getScaleForArea(raster, A4_AREA_SQUARE_PT);
  const isReadable = legibility !== "illegible";
  return {
    page,
    width: roundCoordinate(raster.width * pointsPerPixel),
    height: roundCoordinate(raster.height * pointsPerPixel),
    words: isReadable ? buildWords(lines, raster, pointsPerPixel) : [],
    shapes: shapes.map((shape) => ({ ...shape, ...scaleBox(shape, pointsPerPixel) })),
    isReadable,
    correction: { corners, aspectRatio: raster.width / raster.height },
  };
}

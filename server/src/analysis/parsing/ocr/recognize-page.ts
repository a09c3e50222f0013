import type { Box } from "../../quote.types.ts";
import { rotateQuad, roundCoordinate, scaleBox } from "../geometry.ts";
import { getScaleForArea } from "../image/raster.ts";
import type { ParsedPage } from "../parsing.types.ts";
import type { CleanPage } from "../preprocessing/preprocess-page.ts";
import { buildWords } from "./build-words.ts";
import { assessLegibility, isConfident, type Legibility } from "./legibility.ts";
import { recognizeLines, type RecognizedWord } from "./tesseract.ts";
import { readWordGroups, type WordGroup } from "./word-groups.ts";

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
  const lines = await recognizeLines(page.raster, "page");
  return { ...page, lines, legibility: assessLegibility(lines.flat(), page.textPatches) };
}

function rotateHalfTurn({ page, corners, raster, shapes, textPatches }: CleanPage): CleanPage {
  const rotateBox = <Item extends Box>(box: Item): Item => ({
    ...box,
    x: raster.width - box.x - box.width,
    y: raster.height - box.y - box.height,
  });
  return {
    page,
    corners: rotateQuad(corners, 2),
    raster: { ...raster, data: raster.data.toReversed() },
    shapes: shapes.map(rotateBox),
    textPatches: textPatches.map(rotateBox),
  };
}

async function readTrustedGroups({
  lines,
  raster,
  textPatches,
  legibility,
}: Reading): Promise<WordGroup[]> {
  if (legibility === "illegible") return [];
  const groups = await readWordGroups(lines, raster, textPatches);
  return legibility === "legible" ? groups : groups.map((group) => group.filter(isConfident));
}

async function buildPage(reading: Reading): Promise<ParsedPage> {
  const { page, raster, shapes, corners, legibility } = reading;
  const pointsPerPixel = getScaleForArea(raster, A4_AREA_SQUARE_PT);
  return {
    page,
    width: roundCoordinate(raster.width * pointsPerPixel),
    height: roundCoordinate(raster.height * pointsPerPixel),
    words: buildWords(await readTrustedGroups(reading), raster, pointsPerPixel),
    shapes: shapes.map((shape) => ({ ...shape, ...scaleBox(shape, pointsPerPixel) })),
    isReadable: legibility !== "illegible",
    correction: { corners, aspectRatio: raster.width / raster.height },
  };
}

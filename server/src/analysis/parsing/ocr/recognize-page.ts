import { getWordTop, rotateQuad, roundCoordinate, scaleBox } from "../geometry.ts";
import {
  getRasterSize,
  getScaleForArea,
  openPage,
  toSharp,
  type PageReference,
  type Raster,
} from "../image/raster.ts";
import type { ParsedPage, Quad, Word } from "../parsing.types.ts";
import { cleanPage, PAGE_PIXEL_COUNT, type CleanPage, type Photo } from "./clean-page.ts";
import { findCorners } from "./find-corners.ts";
import { measureLegibility } from "./legibility.ts";
import { measureSegments, splitLine } from "./line-segments.ts";
import { convertToGrey } from "./pixels.ts";
import { createBoldDetector } from "./stroke-weight.ts";
import { recognizeLines, type RecognizedWord } from "./tesseract.ts";
import { filterWords } from "./word-filter.ts";

const A4_AREA_SQUARE_PT = 595 * 842;
const PREVIEW_PIXEL_COUNT = 1_400_000;
const MIN_LEGIBILITY = 0.45;

interface Reading extends CleanPage {
  corners: Quad;
  lines: RecognizedWord[][];
  legibility: number;
}

/** Reads a photo, a scan or a PDF page by OCR. */
export async function recognizePage(reference: PageReference): Promise<ParsedPage> {
  const photo = await decodePhoto(reference);
  const corners = findCorners(await createPreview(photo.grey));
  let reading = await readPhoto(photo, corners);
  // The orientation is a guess from letter shapes, which fails on a page of capitals and figures.
  if (reading.legibility < MIN_LEGIBILITY) {
    const invertedReading = await readPhoto(photo, rotateQuad(corners, 2));
    if (invertedReading.legibility >= MIN_LEGIBILITY) reading = invertedReading;
  }
  return buildPage(reference.page, reading);
}

async function decodePhoto(reference: PageReference): Promise<Photo> {
  const source = await openPage(reference);
  const isPdf = reference.mimeType === "application/pdf";
  const rgb = await source.decodeRaster(isPdf ? getScaleForArea(source, PAGE_PIXEL_COUNT) : 1);
  return { rgb, grey: convertToGrey(rgb) };
}

async function createPreview(grey: Raster): Promise<Raster> {
  const size = getRasterSize(grey, Math.min(1, getScaleForArea(grey, PREVIEW_PIXEL_COUNT)));
  const data = await toSharp(grey)
    .resize({ ...size, fit: "fill" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
  return { ...size, data, channels: 1 };
}

async function readPhoto(photo: Photo, corners: Quad): Promise<Reading> {
  const page = cleanPage(photo, corners);
  const lines = await recognizeLines(page.raster);
  return { ...page, corners, lines, legibility: measureLegibility(lines.flat(), page.inkPatches) };
}

function buildPage(page: number, reading: Reading): ParsedPage {
  const { raster, shapes, corners, legibility } = reading;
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

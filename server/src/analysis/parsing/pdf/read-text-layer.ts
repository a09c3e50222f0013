import type { LiteParseConfig, ParsedPage as PdfPage } from "@llamaindex/liteparse";
import { findDominantKey } from "../../statistics.ts";
import { FULL_FRAME, rotateQuad, roundCoordinate } from "../geometry.ts";
import type { ParsedPage } from "../parsing.types.ts";
import { readAnnotationWords } from "./annotation-words.ts";
import { rejoinWords } from "./rejoin-words.ts";
import { parsePdf } from "./pdfium.ts";
import { assessTextLayer, type TextLayerQuality } from "./text-layer-quality.ts";
import { readTextRuns, type TextRun } from "./text-runs.ts";
import { readVectorShapes } from "./vector-shapes.ts";
import { assignWordStyles } from "./word-styles.ts";

const RIGHT_ANGLES = [0, 90, 180, 270] as const;
const TEXT_LAYER_CONFIG: Partial<LiteParseConfig> = {
  emitWordBoxes: true,
  extractAnnotations: true,
  extractFormFields: true,
  extractTextMetadata: true,
  extractVectorGraphics: true,
  includeComplexity: true,
  preserveVerySmallText: true,
};

export interface PageRange {
  filePath: string;
  firstPage: number;
  /** Inclusive. */
  lastPage: number;
}

export interface TextLayerPage {
  page: ParsedPage;
  quality: TextLayerQuality;
}

export async function readTextLayer(range: PageRange): Promise<TextLayerPage[]> {
  const sources = (await parseUprightPages(range)).map((source) => ({
    ...source,
    runs: readTextRuns(source.pdfPage),
  }));
  assignWordStyles(sources.flatMap(({ runs }) => runs));

  return sources.map(({ pdfPage, quarterTurns, runs }) => {
    const page = buildPage(pdfPage, quarterTurns, runs);
    return { page, quality: assessTextLayer(page.words, pdfPage) };
  });
}

/** liteparse splits sideways text into letters, so a range with a turned page is parsed again. */
async function parseUprightPages({
  filePath,
  firstPage,
  lastPage,
}: PageRange): Promise<{ pdfPage: PdfPage; quarterTurns: number }[]> {
  const config = { ...TEXT_LAYER_CONFIG, targetPages: `${firstPage}-${lastPage}` };
  let { pages } = await parsePdf(filePath, config);
  const turnCounts = pages.map(getQuarterTurns);
  if (turnCounts.some((quarterTurns) => quarterTurns > 0)) {
    const pageOrientationCorrections = turnCounts.map((quarterTurns, index) => ({
      page: firstPage + index,
      angle: RIGHT_ANGLES[quarterTurns] ?? 0,
    }));
    ({ pages } = await parsePdf(filePath, { ...config, pageOrientationCorrections }));
  }
  return pages.map((pdfPage, index) => ({ pdfPage, quarterTurns: turnCounts[index] ?? 0 }));
}

/** Returns by how many clockwise quarter turns most of the page's text appears turned. */
function getQuarterTurns({ textItems }: PdfPage): number {
  return (
    findDominantKey(
      textItems,
      ({ rotation = 0 }) => Math.round(rotation / 90) % 4,
      ({ text }) => text.length,
    ) ?? 0
  );
}

function buildPage(pdfPage: PdfPage, quarterTurns: number, runs: TextRun[]): ParsedPage {
  const { width, height } = pdfPage;
  const words = rejoinWords(runs.flat().map(({ word }) => word));
  const correction = { corners: rotateQuad(FULL_FRAME, quarterTurns), aspectRatio: width / height };
  return {
    page: pdfPage.pageNum,
    width: roundCoordinate(width),
    height: roundCoordinate(height),
    words: words.concat(readAnnotationWords(pdfPage, words)),
    shapes: readVectorShapes(pdfPage),
    isReadable: true,
    correction: quarterTurns === 0 ? null : correction,
  };
}

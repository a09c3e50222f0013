import type { LiteParseConfig, ParsedPage as PdfPage } from "@llamaindex/liteparse";
import { FULL_FRAME, rotateQuad, rotateSize, roundCoordinate } from "../geometry.ts";
import type { ParsedPage } from "../parsing.types.ts";
import { readAnnotationWords } from "./annotation-words.ts";
import { attachPunctuation } from "./attach-punctuation.ts";
import { parsePdf } from "./pdfium.ts";
import { assessTextLayer, type TextLayerQuality } from "./text-layer-quality.ts";
import { getQuarterTurns, readTextRuns, type TextRun } from "./text-runs.ts";
import { readVectorShapes } from "./vector-shapes.ts";
import { assignWordStyles } from "./word-styles.ts";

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
  const targetPages = `${range.firstPage}-${range.lastPage}`;
  const { pages } = await parsePdf(range.filePath, { ...TEXT_LAYER_CONFIG, targetPages });
  const sources = pages.map((pdfPage) => {
    const quarterTurns = getQuarterTurns(pdfPage);
    return { pdfPage, quarterTurns, runs: readTextRuns(pdfPage, quarterTurns) };
  });
  assignWordStyles(sources.flatMap(({ runs }) => runs));

  return sources.map(({ pdfPage, quarterTurns, runs }) => {
    const page = buildPage(pdfPage, quarterTurns, runs);
    return { page, quality: assessTextLayer(page.words, pdfPage) };
  });
}

function buildPage(pdfPage: PdfPage, quarterTurns: number, runs: TextRun[]): ParsedPage {
  const { width, height } = rotateSize(pdfPage, quarterTurns);
  const words = attachPunctuation(runs.flat().map(({ word }) => word));
  const correction = { corners: rotateQuad(FULL_FRAME, quarterTurns), aspectRatio: width / height };
  return {
    page: pdfPage.pageNum,
    width: roundCoordinate(width),
    height: roundCoordinate(height),
    words: words.concat(readAnnotationWords(pdfPage, quarterTurns, words)),
    shapes: readVectorShapes(pdfPage, quarterTurns),
    isReadable: true,
    correction: quarterTurns === 0 ? null : correction,
  };
}

import type { Box } from "../quote.types.ts";

export const DOCUMENT_MIME_TYPES = ["application/pdf", "image/jpeg", "image/png"] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

/**
 * A word without whitespace. Ligatures are expanded and control characters removed. Its box is one
 * `fontHeight` high whatever the font, with the baseline at 80% of that height.
 */
export interface Word extends Box {
  text: string;
  /** In points. Words set in one size on one line have the same value, also after OCR. */
  fontHeight: number;
  isBold: boolean;
  /** Empty after OCR. A symbol font tells a tick or cross from the character that encodes it. */
  fontName: string;
  /** `#rrggbb`, or null when unknown. */
  color: string | null;
}

/** `rule`: a thin horizontal or vertical line. `panel`: a large rectangle. `mark`: a small glyph-like drawing. */
export interface Shape extends Box {
  kind: "rule" | "panel" | "mark";
  /** `#rrggbb`, or null when unknown. */
  color: string | null;
}

export interface Point {
  x: number;
  y: number;
}

export type Quad = [topLeft: Point, topRight: Point, bottomRight: Point, bottomLeft: Point];

/** How a page was cropped, straightened and turned upright. Rendering repeats it so that boxes line up. */
export interface ImageCorrection {
  /** The upright page's corners, as fractions of the width and height of the source image or PDF page. */
  corners: Quad;
  /** The upright page's width divided by its height. */
  aspectRatio: number;
}

/** One upright page. Coordinates are points; an image is scaled to the size of an A4 page. */
export interface ParsedPage {
  /** Counts from 1. */
  page: number;
  width: number;
  height: number;
  /** Not in reading order. Text that is not upright, such as a watermark, is left out. */
  words: Word[];
  shapes: Shape[];
  /** False when the page has content that could not be read. A blank PDF page is readable. */
  isReadable: boolean;
  /** Null when the page was read from an upright text layer. */
  correction: ImageCorrection | null;
}

export interface DocumentFile {
  filePath: string;
  mimeType: DocumentMimeType;
}

export interface ParsedDocument {
  documentId: string;
  mimeType: DocumentMimeType;
  pages: ParsedPage[];
}

export interface DocumentInspection {
  /** Taken from the file's bytes. */
  mimeType: DocumentMimeType;
  pageCount: number;
}

export interface ParseOptions {
  /** Receives the number of pages parsed so far, over all documents of the call. */
  onProgress?: (parsedPageCount: number) => void;
  signal?: AbortSignal;
  /** When false, the call throws `OcrRequiredError` instead of starting OCR. Defaults to true. */
  isOcrAllowed?: boolean;
}

export interface PageRenderRequest extends DocumentFile {
  page: number;
  widthPx: number;
  correction: ImageCorrection | null;
}

/** Reads files off the caller's event loop. Methods throw `DocumentRejectedError` for bad input. */
export interface DocumentParser {
  /** Keeps a process of the pool running, so that no upload waits for one to start. */
  keepWarm(poolName: "request" | "textLayer"): void;
  inspectDocument(filePath: string): Promise<DocumentInspection>;
  /** Parses all files of one policy and returns them in the same order. */
  parseDocuments(
    files: (DocumentFile & { documentId: string })[],
    options?: ParseOptions,
  ): Promise<ParsedDocument[]>;
  /** Returns a JPEG of the upright page. */
  renderPage(request: PageRenderRequest): Promise<Buffer>;
  close(): Promise<void>;
}

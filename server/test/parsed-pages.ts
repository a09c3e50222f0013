import type {
  ParsedDocument,
  ParsedPage,
  Shape,
  Word,
} from "../src/analysis/parsing/parsing.types.ts";

const PAGE_WIDTH_PT = 595;
const PAGE_HEIGHT_PT = 842;
const SIDE_MARGIN_PT = 40;
const VERTICAL_MARGIN_PT = 110;
const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * SIDE_MARGIN_PT;
const BODY_FONT_HEIGHT_PT = 10;
const HEADING_FONT_HEIGHTS_PT = [20, 16, 13, 11.5];
const BLOCK_GAP_PT = 8;
const LIST_INDENT_PT = 24;
const CELL_PADDING_PT = 6;
const CHARACTER_WIDTH_EM = 0.5;
const SPACE_WIDTH_EM = 0.28;
const LINE_HEIGHT_EM = 1.2;

const PAGE_BREAK = /^\s*---\s*$/m;
const HEADING = /^(#{1,4}) (.*)$/;
const LIST_ITEM = /^( *)([-✓✗!]|\d+\.|\(?[a-z]{1,3}\)) (.*)$/;

/** Text at a position on the page. `**` switches bold on and off, and a newline breaks the line. */
export interface PositionedText {
  text: string;
  x: number;
  y: number;
  /** The text wraps at this width. Defaults to the rest of the page. */
  width?: number;
  fontHeight?: number;
  isBold?: boolean;
  fontName?: string;
  color?: string | null;
}

/**
 * Builds a document from pages or from markup, which has one block per line:
 *
 *     # Heading (down to ####)
 *     A paragraph, with **bold words**.
 *     - A bullet. Other markers are "1.", "(a)", "✓", "✗" and "!".
 *       - A nested item, two spaces deeper.
 *     **Benefit** | **Limit**      a row of bold cells is a header row
 *     Baggage | £1,500
 *     ---                          a page break; a full page also breaks
 */
export function createParsedDocument(
  content: string | ParsedPage[],
  overrides: Partial<Omit<ParsedDocument, "pages">> = {},
): ParsedDocument {
  const pages =
    typeof content === "string" ? content.split(PAGE_BREAK).flatMap(typesetMarkup) : content;
  return {
    documentId: "document-1",
    mimeType: "application/pdf",
    pages: pages.map((page, index) => ({ ...page, page: index + 1 })),
    ...overrides,
  };
}

/** Builds an A4 page. Body text is 10 pt high, 5 pt wide per character and 12 pt per line. */
export function createParsedPage(
  texts: PositionedText[],
  overrides: Partial<ParsedPage> = {},
): ParsedPage {
  return {
    page: 1,
    width: PAGE_WIDTH_PT,
    height: PAGE_HEIGHT_PT,
    words: texts.flatMap((text) => typesetText(text, overrides.width)),
    shapes: [],
    isReadable: true,
    correction: null,
    ...overrides,
  };
}

export function createHorizontalRule(x: number, y: number, width: number): Shape {
  return { kind: "rule", x, y, width, height: 0.5, color: "#000000" };
}

export function createVerticalRule(x: number, y: number, height: number): Shape {
  return { kind: "rule", x, y, width: 0.5, height, color: "#000000" };
}

function typesetText(source: PositionedText, pageWidth = PAGE_WIDTH_PT): Word[] {
  const { fontHeight = BODY_FONT_HEIGHT_PT, fontName = "Helvetica", color = "#000000" } = source;
  const right = source.width === undefined ? pageWidth - SIDE_MARGIN_PT : source.x + source.width;
  const words: Word[] = [];
  let isInBoldRun = source.isBold ?? false;
  let y = source.y;
  for (const line of source.text.split("\n")) {
    let x = source.x;
    for (const token of line.split(" ").filter(Boolean)) {
      const parts = token.split("**");
      const text = parts.join("");
      const width = text.length * CHARACTER_WIDTH_EM * fontHeight;
      if (x > source.x && x + width > right) {
        x = source.x;
        y += LINE_HEIGHT_EM * fontHeight;
      }
      const isBold = isInBoldRun || parts.length > 1;
      words.push({ text, x, y, width, height: fontHeight, fontHeight, isBold, fontName, color });
      if (parts.length % 2 === 0) isInBoldRun = !isInBoldRun;
      x += width + SPACE_WIDTH_EM * fontHeight;
    }
    y += LINE_HEIGHT_EM * fontHeight;
  }
  return words;
}

type PageContent = Pick<ParsedPage, "words" | "shapes">;

function typesetMarkup(markup: string): ParsedPage[] {
  const lines = markup.split("\n").filter((line) => line.trim() !== "");
  const indentLength = Math.min(...lines.map((line) => line.length - line.trimStart().length));
  let page = createParsedPage([]);
  const pages = [page];
  let y = VERTICAL_MARGIN_PT;
  for (const line of lines) {
    if (y > PAGE_HEIGHT_PT - VERTICAL_MARGIN_PT) {
      page = createParsedPage([]);
      pages.push(page);
      y = VERTICAL_MARGIN_PT;
    }
    const { words, shapes } = line.includes("|")
      ? typesetTableRow(line, y)
      : { words: typesetBlock(line.slice(indentLength), y), shapes: [] };
    page.words.push(...words);
    page.shapes.push(...shapes);
    y = getTextBottom(words, y) + BLOCK_GAP_PT;
  }
  return pages;
}

function typesetBlock(line: string, y: number): Word[] {
  const [, hashes, title = ""] = HEADING.exec(line) ?? [];
  if (hashes) {
    const fontHeight = HEADING_FONT_HEIGHTS_PT[hashes.length - 1];
    return typesetText({ text: title, x: SIDE_MARGIN_PT, y, fontHeight, isBold: true });
  }
  const [, indent = "", marker, text = ""] = LIST_ITEM.exec(line) ?? [];
  if (!marker) return typesetText({ text: line, x: SIDE_MARGIN_PT, y });
  const x = SIDE_MARGIN_PT + (indent.length / 2) * LIST_INDENT_PT;
  return [
    ...typesetText({ text: marker === "-" ? "•" : marker, x, y }),
    ...typesetText({ text, x: x + LIST_INDENT_PT, y }),
  ];
}

function typesetTableRow(line: string, y: number): PageContent {
  const cells = line.split("|");
  const cellWidth = CONTENT_WIDTH_PT / cells.length;
  const words = cells.flatMap((text, index) =>
    typesetText({
      text,
      x: SIDE_MARGIN_PT + index * cellWidth + CELL_PADDING_PT,
      y,
      width: cellWidth - 2 * CELL_PADDING_PT,
    }),
  );
  const top = y - BLOCK_GAP_PT / 2;
  const bottom = getTextBottom(words, y) + BLOCK_GAP_PT / 2;
  const shapes = [
    createHorizontalRule(SIDE_MARGIN_PT, top, CONTENT_WIDTH_PT),
    createHorizontalRule(SIDE_MARGIN_PT, bottom, CONTENT_WIDTH_PT),
    ...Array.from({ length: cells.length + 1 }, (_, index) =>
      createVerticalRule(SIDE_MARGIN_PT + index * cellWidth, top, bottom - top),
    ),
  ];
  return { words, shapes };
}

function getTextBottom(words: Word[], top: number): number {
  return words.reduce((bottom, word) => Math.max(bottom, word.y + word.height), top);
}

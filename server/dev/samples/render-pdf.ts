import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import type { SampleBlock, SampleContent } from "./sample-content.ts";

const MARGIN_PT = 48;
const MASTHEAD_HEIGHT_PT = 92;
const FOOTER_HEIGHT_PT = 58;
const COLUMN_GAP_PT = 24;
const LIST_INDENT_PT = 12;
const CELL_PADDING_PT = 5;
const LINE_GAP_PT = 2;
const BLOCK_GAP_PT = 4;
const HEADING_GAP_PT = 8;
/** A heading moves to the next column unless this much room is left for it and its text. */
const MIN_HEADING_ROOM_PT = 84;
const TEXT_COLOR = "#1f2429";
const MUTED_COLOR = "#646b73";
const RULE_COLOR = "#d5d9de";

interface TextStyle {
  font: string;
  sizePt: number;
  color: string;
}

const BODY_STYLE: TextStyle = { font: "Helvetica", sizePt: 9.5, color: TEXT_COLOR };
const BOLD_STYLE: TextStyle = { ...BODY_STYLE, font: "Helvetica-Bold" };

/** The position at which the next block is drawn. */
interface Cursor {
  pdf: PDFKit.PDFDocument;
  columnCount: number;
  columnIndex: number;
  columnWidth: number;
  columnTop: number;
  x: number;
  y: number;
}

/** Renders `content` as an A4 PDF with a text layer. Equal content gives equal bytes. */
export function renderPdf(content: SampleContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: "A4",
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: content.title, Author: content.brand, CreationDate: new Date(0) },
  });
  content.sections.forEach(({ columnCount, blocks }, sectionIndex) => {
    pdf.addPage();
    const columnTop = sectionIndex === 0 ? drawMasthead(pdf, content) : MARGIN_PT;
    const cursor = createCursor(pdf, columnCount, columnTop);
    for (const block of blocks) drawBlock(cursor, block, content.brandColor);
  });
  drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}

function createCursor(pdf: PDFKit.PDFDocument, columnCount: number, columnTop: number): Cursor {
  const textWidth = pdf.page.width - 2 * MARGIN_PT - (columnCount - 1) * COLUMN_GAP_PT;
  const columnWidth = textWidth / columnCount;
  return { pdf, columnCount, columnIndex: 0, columnWidth, columnTop, x: MARGIN_PT, y: columnTop };
}

function applyStyle(pdf: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  return pdf.font(style.font).fontSize(style.sizePt).fillColor(style.color).lineGap(LINE_GAP_PT);
}

/** Returns the y coordinate at which the page's text starts. */
function drawMasthead(pdf: PDFKit.PDFDocument, content: SampleContent): number {
  pdf.rect(0, 0, pdf.page.width, MASTHEAD_HEIGHT_PT).fill(content.brandColor);
  applyStyle(pdf, { ...BOLD_STYLE, sizePt: 22, color: "white" });
  pdf.text(content.brand, MARGIN_PT, MARGIN_PT / 2);
  applyStyle(pdf, { ...BODY_STYLE, sizePt: 13, color: "white" }).text(content.title);
  return MASTHEAD_HEIGHT_PT + MARGIN_PT / 2;
}

function drawFooters(pdf: PDFKit.PDFDocument, content: SampleContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const width = pdf.page.width - 2 * MARGIN_PT;
    const ruleY = pdf.page.height - MARGIN_PT;
    const textY = ruleY + HEADING_GAP_PT;
    drawRule(pdf, MARGIN_PT, ruleY, width);
    applyStyle(pdf, { ...BODY_STYLE, sizePt: 7.5, color: MUTED_COLOR })
      .text(content.footer, MARGIN_PT, textY)
      .text(`Page ${pageIndex + 1} of ${pageCount}`, MARGIN_PT, textY, { width, align: "right" });
  }
}

function drawRule(pdf: PDFKit.PDFDocument, x: number, y: number, width: number): void {
  pdf.moveTo(x, y).lineTo(x + width, y);
  pdf.lineWidth(0.5).stroke(RULE_COLOR);
}

function drawBlock(cursor: Cursor, block: SampleBlock, brandColor: string): void {
  if ("heading" in block) {
    if (cursor.y > cursor.columnTop) cursor.y += HEADING_GAP_PT;
    reserveHeight(cursor, MIN_HEADING_ROOM_PT);
    drawText(cursor, block.heading, { ...BOLD_STYLE, sizePt: 13, color: brandColor });
  } else if ("subheading" in block) {
    if (cursor.y > cursor.columnTop) cursor.y += LINE_GAP_PT;
    reserveHeight(cursor, MIN_HEADING_ROOM_PT / 2);
    drawText(cursor, block.subheading, { ...BOLD_STYLE, sizePt: 10 });
  } else if ("paragraph" in block) {
    drawText(cursor, block.paragraph, BODY_STYLE);
  } else if ("list" in block) {
    for (const text of block.list) drawText(cursor, text, BODY_STYLE, "•");
  } else {
    if (block.header) drawRow(cursor, block.header, brandColor);
    for (const cells of block.rows) drawRow(cursor, cells, null);
    cursor.y += HEADING_GAP_PT;
  }
}

function drawText(cursor: Cursor, text: string, style: TextStyle, marker?: string): void {
  const pdf = applyStyle(cursor.pdf, style);
  const indent = marker ? LIST_INDENT_PT : 0;
  const options = { width: cursor.columnWidth - indent };
  const height = pdf.heightOfString(text, options);
  reserveHeight(cursor, height);
  // A new page resets the fill colour.
  pdf.fillColor(style.color);
  if (marker) pdf.text(marker, cursor.x, cursor.y);
  pdf.text(text, cursor.x + indent, cursor.y, options);
  cursor.y += height + BLOCK_GAP_PT;
}

function drawRow(cursor: Cursor, cells: string[], headerColor: string | null): void {
  const style = headerColor ? { ...BOLD_STYLE, color: "white" } : BODY_STYLE;
  const pdf = applyStyle(cursor.pdf, style);
  const cellWidth = cursor.columnWidth / cells.length;
  const options = { width: cellWidth - 2 * CELL_PADDING_PT };
  const textHeight = Math.max(...cells.map((cell) => pdf.heightOfString(cell, options)));
  const height = textHeight + CELL_PADDING_PT;
  reserveHeight(cursor, height);
  if (headerColor) pdf.rect(cursor.x, cursor.y, cursor.columnWidth, height).fill(headerColor);
  pdf.fillColor(style.color);
  cells.forEach((cell, cellIndex) => {
    const x = cursor.x + cellIndex * cellWidth + CELL_PADDING_PT;
    pdf.text(cell, x, cursor.y + CELL_PADDING_PT, options);
  });
  cursor.y += height;
  drawRule(pdf, cursor.x, cursor.y, cursor.columnWidth);
}

/** Moves the cursor to the next column or page unless `height` fits in the current column. */
function reserveHeight(cursor: Cursor, height: number): void {
  if (cursor.y + height <= cursor.pdf.page.height - FOOTER_HEIGHT_PT) return;
  cursor.columnIndex = (cursor.columnIndex + 1) % cursor.columnCount;
  if (cursor.columnIndex === 0) {
    cursor.pdf.addPage();
    cursor.columnTop = MARGIN_PT;
  }
  cursor.x = MARGIN_PT + cursor.columnIndex * (cursor.columnWidth + COLUMN_GAP_PT);
  cursor.y = cursor.columnTop;
}

import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";

export const SCHEDULE_LINES = [
  "Harbourlight Mutual policy schedule",
  "We will pay for damage caused by fire or flood at the address shown.",
  "The most that we will pay for all contents is £42,500 in each year.",
  "You must pay the first £250 of every claim that we agree to settle.",
  "We will not pay for theft from a shed that was left unlocked.",
  "Tell us about any loss within 30 days of finding the damage.",
];
export const SCHEDULE_TEXT = SCHEDULE_LINES.join(" ");

type DrawPdf = (pdf: PDFKit.PDFDocument) => void;

export function createPdf(
  draw: DrawPdf = drawSchedule,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PdfDocument({ size: "A4", margin: 0, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Draws `SCHEDULE_LINES` at 11 points from (60, 80), 20 points apart, with the first in bold. */
export function drawSchedule(pdf: PDFKit.PDFDocument): void {
  SCHEDULE_LINES.forEach((line, index) => {
    pdf.font(index === 0 ? "Helvetica-Bold" : "Helvetica", 11);
    pdf.text(line, 60, 80 + index * 20, { lineBreak: false, baseline: "alphabetic" });
  });
}

/** Returns a PDF that has `image` as the whole of each page, and no text layer. */
export function createScannedPdf(image: Buffer, pageCount = 1): Promise<Buffer> {
  // pdfkit embeds an image once only when it is given as a string.
  const imageUrl = `data:image/png;base64,${image.toString("base64")}`;
  return createPdf(
    (pdf) => {
      for (let page = 1; page <= pageCount; page++)
        pdf.addPage().image(imageUrl, 0, 0, { width: pdf.page.width });
    },
    { autoFirstPage: false },
  );
}

/** Returns a PDF in Helvetica whose text layer maps each ASCII character through `mapCharacter`. */
export function createRemappedPdf(
  lines: string[],
  mapCharacter: (character: string) => string,
): Buffer {
  const toStream = (content: string): string =>
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
  const mappings = Array.from({ length: 94 }, (_, index) => {
    const code = index + 33;
    const target = mapCharacter(String.fromCharCode(code)).charCodeAt(0);
    return `<${code.toString(16)}> <${target.toString(16).padStart(4, "0")}>`;
  });
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    toStream(`BT /F1 11 Tf 20 TL 60 780 Td ${lines.map((line) => `(${line}) '`).join(" ")} ET`),
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding /ToUnicode 6 0 R >>",
    toStream(`begincmap ${mappings.length} beginbfchar ${mappings.join(" ")} endbfchar endcmap`),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF\n`, "latin1");
}

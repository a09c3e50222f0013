import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createScan } from "../../../test/image-files.ts";
import { setUpParser } from "../../../test/parser-harness.ts";
import { createPdf, createScannedPdf } from "../../../test/pdf-files.ts";

const { parser, saveDocument } = setUpParser();
const pdf = await createPdf();
const titleImage = await sharp(await createScan(pdf))
  .extract({ left: 100, top: 130, width: 500, height: 50 })
  .toBuffer();
const pdfFile = await saveDocument(pdf);
const imageFile = await saveDocument(titleImage);

describe("parseDocuments", () => {
  it("returns the documents in the order of the files", async () => {
    const documents = await parser.parseDocuments([imageFile, pdfFile]);

    expect(documents).toMatchObject([
      { documentId: imageFile.documentId, mimeType: "image/png", pages: [{ page: 1 }] },
      { documentId: pdfFile.documentId, mimeType: "application/pdf", pages: [{ page: 1 }] },
    ]);
  });

  it("reports the text pages at once and then each OCR page", async () => {
    const onProgress = vi.fn();

    await parser.parseDocuments([imageFile, pdfFile, imageFile], { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
  });

  it("refuses 101 OCR pages over all files before it reads any", async () => {
    const scannedFile = await saveDocument(
      await createScannedPdf(await sharp(titleImage).resize(50, 70).toBuffer(), 100),
    );
    const onProgress = vi.fn();

    const parsing = parser.parseDocuments([imageFile, scannedFile], { onProgress });

    await expect(parsing).rejects.toMatchObject({ code: "too_many_scanned_pages" });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it("stops with the signal's reason when it is aborted", async () => {
    const controller = new AbortController();
    const onProgress = (pageCount) =>
      pageCount === 1 && controller.abort(new Error("Policy deleted"));

    const parsing = parser.parseDocuments(Array(20).fill(imageFile), {
      signal: controller.signal,
      onProgress,
    });

    await expect(parsing).rejects.toThrow("Policy deleted");
  });

  it.each([
    ["PDF", pdfFile],
    ["photo", imageFile],
  ])("reads one caller's %s without waiting for another's 20 photos", async (_, file) => {
    const onProgress = vi.fn();
    const photoParsing = parser.parseDocuments(Array(20).fill(imageFile), { onProgress });
    await vi.waitUntil(() => onProgress.mock.calls.length > 0);

    await parser.parseDocuments([file]);
    const [parsedPhotoCount] = onProgress.mock.lastCall;
    await photoParsing;

    expect(parsedPhotoCount).toBeLessThan(15);
  });
});

import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createScan, declarePngSize } from "../../../test/image-files.ts";
import { setUpParser } from "../../../test/parser-harness.ts";
import { createPdf } from "../../../test/pdf-files.ts";
import { DocumentRejectedError } from "./document-rejected-error.ts";

const { parser, saveFile } = setUpParser();
const pdf = await createPdf();
const png = await createScan(pdf);
const jpeg = await sharp(png).jpeg().toBuffer();

async function createOversizedPng(sidePx, pngOptions = {}) {
  return declarePngSize(await sharp(png).ensureAlpha().png(pngOptions).toBuffer(), sidePx);
}

describe("inspectDocument", () => {
  it.each([
    ["policy.jpg", "application/pdf", pdf],
    ["photo.pdf", "image/jpeg", jpeg],
    ["scan", "image/png", png],
  ])("takes the type of %s from its bytes: %s", async (name, mimeType, bytes) => {
    const inspection = await parser.inspectDocument(await saveFile(bytes, name));

    expect(inspection).toEqual({ mimeType, pageCount: 1 });
  });

  it("counts the pages of a PDF", async () => {
    const filePath = await saveFile(await createPdf((document) => document.addPage().addPage()));

    expect(await parser.inspectDocument(filePath)).toMatchObject({ pageCount: 3 });
  });

  it.each([
    [
      "a PDF that needs a password",
      "file_protected",
      () => createPdf(undefined, { userPassword: "secret" }),
    ],
    ["a file of 0 bytes", "file_empty", () => ""],
    ["a PDF of 0 pages", "file_empty", () => createPdf(() => undefined, { autoFirstPage: false })],
    ["a truncated PDF", "file_corrupt", () => pdf.subarray(0, 200)],
    ["a truncated JPEG", "file_corrupt", () => jpeg.subarray(0, jpeg.length / 2)],
    ["a truncated PNG", "file_corrupt", () => png.subarray(0, png.length / 2)],
    ["a text file", "file_type_unsupported", () => "My policy number is 12345."],
    ["a GIF", "file_type_unsupported", () => sharp(png).resize(20).gif().toBuffer()],
    [
      "an interlaced image too large to decode",
      "image_too_large",
      () => createOversizedPng(10_500, { progressive: true }),
    ],
    ["an image of 121 megapixels", "image_too_large", () => createOversizedPng(11_000)],
    [
      "a small file that declares 10 gigapixels",
      "image_too_large",
      () => createOversizedPng(100_000),
    ],
  ])("refuses %s with %s", async (_, code, createBytes) => {
    const inspection = parser.inspectDocument(await saveFile(await createBytes()));

    await expect(inspection).rejects.toThrow(DocumentRejectedError);
    await expect(inspection).rejects.toMatchObject({ code });
  });
});

import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createPhoto, createScan } from "../../../test/image-files.ts";
import { findWord, setUpParser } from "../../../test/parser-harness.ts";
import { createPdf, drawSchedule } from "../../../test/pdf-files.ts";
import { getMedian } from "../statistics.ts";
import { containsCenter } from "./geometry.ts";

const { parser, saveDocument } = setUpParser();

function createPdfWithBlueWord(rotationDegrees = 0) {
  return createPdf((pdf) => {
    drawSchedule(pdf);
    pdf.fillColor("blue").text("Bicycles", 400, 600);
    pdf.page.dictionary.data.Rotate = rotationDegrees;
  });
}

async function locateBlueInk(jpeg, pageWidth) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const indexes = [...Array(info.width * info.height).keys()].filter(
    (index) => data[index * 3 + 2] - data[index * 3] > 40,
  );
  const scale = pageWidth / info.width;
  const x = getMedian(indexes.map((index) => index % info.width)) * scale;
  const y = getMedian(indexes.map((index) => index / info.width)) * scale;
  return { x, y, width: 0, height: 0 };
}

describe("renderPage", () => {
  it.each([
    ["a PDF page", () => createPdfWithBlueWord()],
    ["a sideways PDF page", () => createPdfWithBlueWord(90)],
    [
      "a sideways photo",
      async () =>
        sharp(await createPhoto(await createScan(await createPdfWithBlueWord())))
          .rotate(270)
          .toBuffer(),
    ],
  ])("shows a word of %s in colour inside its box", async (_, createBytes) => {
    const file = await saveDocument(await createBytes());
    const [document] = await parser.parseDocuments([file]);
    const [page] = document.pages;

    const jpeg = await parser.renderPage({
      ...file,
      page: 1,
      widthPx: 900,
      correction: page.correction,
    });

    expect(containsCenter(findWord(page, "Bicycles"), await locateBlueInk(jpeg, page.width))).toBe(
      true,
    );
  });

  it.each([
    [[600, 800], { width: 900, height: 1200 }],
    [[200_000, 200_000], { width: 900, height: 900 }],
    [[100, 200_000], { width: 8, height: 16_000 }],
  ])("renders a page of %j points as a JPEG of %j", async (size, expectedSize) => {
    const file = await saveDocument(await createPdf(undefined, { size }));

    const jpeg = await parser.renderPage({ ...file, page: 1, widthPx: 900, correction: null });

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", ...expectedSize });
  });

  it("fails for a page that the PDF does not have", async () => {
    const file = await saveDocument(await createPdf());

    const rendering = parser.renderPage({ ...file, page: 2, widthPx: 900, correction: null });

    await expect(rendering).rejects.toThrow("page 2 is outside the range 1 to 1");
  });
});

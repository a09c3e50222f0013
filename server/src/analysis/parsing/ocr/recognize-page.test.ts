import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { createPhoto, createScan } from "../../../../test/image-files.ts";
import { findWord, getPageText, setUpParser } from "../../../../test/parser-harness.ts";
import {
  createPdf,
  createRemappedPdf,
  createScannedPdf,
  drawSchedule,
  SCHEDULE_LINES,
  SCHEDULE_TEXT,
} from "../../../../test/pdf-files.ts";

const { parsePages } = setUpParser();
const scan = await createScan(await createPdf());
const photo = await createPhoto(scan);

async function createTransparentPng() {
  const alpha = await sharp(scan).extractChannel(0).negate().toBuffer();
  const black = await sharp(scan).removeAlpha().linear(0, 0).toBuffer();
  return sharp(black).joinChannel(alpha).png().toBuffer();
}

async function placeOnWoodGrain(offset) {
  const grain = `<svg width="1700" height="2200">
    <pattern id="grain" width="13" height="90" patternUnits="userSpaceOnUse">
      <rect width="13" height="90" fill="#eedcbb"/><rect width="7" height="70" fill="#8a6a40"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#grain)" transform="scale(3)"/>
  </svg>`;
  const sheet = await sharp(scan).rotate(4, { background: "transparent" }).toBuffer();
  return sharp(Buffer.from(grain))
    .composite([{ input: sheet, left: offset, top: offset }])
    .jpeg()
    .toBuffer();
}

describe("OCR", () => {
  it.each([
    ["a shadowed photo in perspective", () => photo],
    ["a photo on a light desk", () => createPhoto(scan, { deskColor: [228, 224, 216] })],
    ["a photo on wood grain", () => placeOnWoodGrain(100)],
    ["a sheet on wood grain that is partly out of view", () => placeOnWoodGrain(500)],
    ["a sideways photo", () => sharp(photo).rotate(90).toBuffer()],
    ["an upside-down photo", () => sharp(photo).rotate(180).toBuffer()],
    [
      "an EXIF-rotated photo",
      () => sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
    ],
    [
      "a skewed scan without page edges",
      () => sharp(scan).rotate(6, { background: "white" }).toBuffer(),
    ],
    ["a transparent PNG", createTransparentPng],
    ["a 16-bit greyscale PNG", () => sharp(scan).toColourspace("grey16").toBuffer()],
    ["a dark-mode screenshot", () => sharp(scan).negate({ alpha: false }).toBuffer()],
    ["a scanned PDF", () => createScannedPdf(scan)],
    [
      "a PDF with a garbled text layer",
      () =>
        createRemappedPdf(SCHEDULE_LINES, (character) =>
          String.fromCharCode(character.charCodeAt(0) + 3),
        ),
    ],
  ])("reads every word of %s", async (_, createBytes) => {
    const [page] = await parsePages(await createBytes());

    expect(getPageText(page).replaceAll(".", "")).toBe(SCHEDULE_TEXT.replaceAll(".", ""));
  });

  it("runs only on the scanned pages of a mixed PDF", async () => {
    const pdf = await createPdf((document) => {
      drawSchedule(document);
      document.addPage().image(scan, 0, 0, { width: document.page.width });
    });

    const pages = await parsePages(pdf);

    expect(pages.map((page) => findWord(page, "£42,500").fontName)).toEqual(["Helvetica", ""]);
  });

  it("adds the text of a pasted image to the exact text around it", async () => {
    const upperHalf = await sharp(scan)
      .extract({ left: 0, top: 0, width: 1240, height: 870 })
      .toBuffer();
    const pdf = await createPdf((document) => {
      drawSchedule(document);
      document.image(upperHalf, 0, 400, { width: document.page.width });
    });

    const [page] = await parsePages(pdf);

    expect(getPageText(page)).toBe(`${SCHEDULE_TEXT} ${SCHEDULE_TEXT}`);
    expect(page.correction).toBeNull();
  });

  it.each([3, 20])(
    "gives no words for a photo blurred by %i pixels, and marks it unreadable",
    async (sigma) => {
      const [page] = await parsePages(await sharp(photo).blur(sigma).toBuffer());

      expect(page).toMatchObject({ isReadable: false, words: [] });
    },
  );

  it("accepts a blank page in a scanned PDF", async () => {
    const blankScan = await createScan(await createPdf(() => undefined));

    const [page] = await parsePages(await createScannedPdf(blankScan));

    expect(page).toMatchObject({ isReadable: true, words: [] });
  });

  it.each([
    [1, 1],
    [3, 9000],
  ])("marks an image of %i x %i pixels unreadable", async (width, height) => {
    const [page] = await parsePages(
      await sharp(scan).resize({ width, height, fit: "fill" }).toBuffer(),
    );

    expect(page.isReadable).toBe(false);
  });
});

describe("a photo of a designed page", () => {
  let page;

  beforeAll(async () => {
    const pdf = await createPdf((document) => {
      drawSchedule(document);
      document.text("Storm damage to fences", 80, 300);
      document.moveTo(60, 340).lineTo(500, 340).stroke("black");
      document.path("M 60 304 L 63 308 L 69 299").lineWidth(2).stroke("#11aa33");
      document.rect(50, 220, 480, 50).fill("#14407a");
      document.fillColor("white").fontSize(18).text("What is insured?", 60, 238);
    });
    [page] = await parsePages(
      await createPhoto(await createScan(pdf, { dpi: 220 }), { width: 2200 }),
    );
  });

  it("gives the white text on a banner", () => {
    expect(getPageText(page)).toContain("What is insured?");
  });

  it("gives all body text one font height, close to the printed one", () => {
    const fontHeights = page.words.filter((word) => word.y < 200).map((word) => word.fontHeight);

    expect([...new Set(fontHeights)]).toEqual([expect.closeTo(11, -0.5)]);
  });

  it("marks the bold line of the body text as bold", () => {
    const boldWords = page.words.filter((word) => word.y < 200 && word.isBold);

    expect(getPageText({ words: boldWords })).toBe(SCHEDULE_LINES[0]);
  });

  it("gives a tick as a green mark", () => {
    const [mark] = page.shapes.filter((shape) => shape.kind === "mark");
    const [red, green, blue] = Buffer.from(mark.color.slice(1), "hex");

    expect(green).toBeGreaterThan(Math.max(red, blue));
  });

  it("gives a line as a rule", () => {
    expect(page.shapes).toContainEqual(
      expect.objectContaining({
        kind: "rule",
        y: expect.closeTo(340, -1.5),
        width: expect.closeTo(440, -1.5),
      }),
    );
  });
});

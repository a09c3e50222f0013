import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createScan } from "../../../../test/image-files.ts";
import { createPdf } from "../../../../test/pdf-files.ts";
import { readWordGroups } from "./word-groups.ts";

const pdf = await createPdf((document) => document.fontSize(30).text("$100,000", 20, 20), {
  size: [200, 70],
});
const data = await sharp(await createScan(pdf, { dpi: 72 }))
  .extractChannel(0)
  .raw()
  .toBuffer();
const raster = { data, width: 200, height: 70, channels: 1 };
const patch = { x: 18, y: 16, width: 130, height: 32 };
const createWord = (text, x, width, confidence = 95) => ({ ...patch, text, x, width, confidence });

describe("readWordGroups", () => {
  it.each([
    ["skipped", []],
    ["read with low confidence", [[createWord("$1O0.000", 20, 125, 40)]]],
    ["read in part", [[createWord("00,000", 54, 91)]]],
    ["split between two columns", [[createWord("$100,", 20, 74)], [createWord("000", 96, 49)]]],
  ])("reads an amount again that was %s", async (_, lines) => {
    expect(await readWordGroups(lines, raster, [patch])).toMatchObject([[{ text: "$100,000" }]]);
  });

  it.each(["-", "+", "*", "•"])("does not read a line again for a doubtful %s", async (text) => {
    const line = [createWord(text, 20, 15, 40), createWord("first", 36, 109)];

    expect(await readWordGroups([line], raster, [patch])).toMatchObject([
      [{ text }, { text: "first" }],
    ]);
  });
});

import { describe, expect, it } from "vitest";
import { SCHEDULE_TEXT } from "../../../../test/pdf-files.ts";
import { assessTextLayer } from "./text-layer-quality.ts";

const createWords = (text) =>
  text.split(" ").map((word) => ({ text: word, x: 0, y: 0, width: 20, height: 10 }));
const shiftLetters = (offset) =>
  SCHEDULE_TEXT.replace(/\S/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + offset),
  );
const createOutlines = (count, width) => ({
  vectorGraphics: {
    shapes: Array(count).fill({
      fill: true,
      hasCurve: true,
      bbox: { x: 60, y: 300, width, height: 9 },
    }),
  },
});

describe("assessTextLayer", () => {
  it.each([
    ["English", "complete", SCHEDULE_TEXT],
    [
      "French",
      "complete",
      "Nous couvrons les dégâts causés par l'incendie ou l'inondation dans votre logement assuré.",
    ],
    ["Chinese", "complete", "本保單承保 火災及水災 所引致的損失 ".repeat(4)],
    ["a table of figures", "complete", "£1,000 £250 12/03/2031 20% ".repeat(4)],
    ["letters shifted by 3", "garbled", shiftLetters(3)],
    ["glyph indexes read as characters", "garbled", shiftLetters(-29)],
    ["private-use characters", "garbled", shiftLetters(0xf000)],
  ])("rates %s as %s", (_, expected, text) => {
    expect(assessTextLayer(createWords(text), {})).toBe(expected);
  });

  it.each([
    [
      "a scanner's stamp on a full-page image",
      "sparse",
      "Scanned on a phone",
      { complexity: { fullPageImage: true } },
    ],
    ["a page of glyph outlines", "sparse", "2", createOutlines(200, 5)],
    [
      "a back cover with a logo",
      "complete",
      "Harbourlight Mutual is registered in England and in Wales",
      createOutlines(30, 5),
    ],
    ["a few words alone", "complete", "Notes", {}],
    [
      "text on a letterhead image",
      "complete",
      SCHEDULE_TEXT,
      { complexity: { fullPageImage: true } },
    ],
    ["text beside a large image", "partial", SCHEDULE_TEXT, { complexity: { imageCoverage: 0.5 } }],
    ["text with outlined headings", "partial", SCHEDULE_TEXT, createOutlines(3, 90)],
  ])("rates %s as %s", (_, expected, text, page) => {
    expect(assessTextLayer(createWords(text), page)).toBe(expected);
  });
});

import { describe, expect, it } from "vitest";
import { findWord, getPageText, setUpParser } from "../../../../test/parser-harness.ts";
import {
  createPdf,
  createRemappedPdf,
  drawSchedule,
  SCHEDULE_LINES,
  SCHEDULE_TEXT,
} from "../../../../test/pdf-files.ts";

const { parsePages } = setUpParser();

async function parseDrawing(draw) {
  const [page] = await parsePages(await createPdf(draw));
  return page;
}

function createSchedulePdfWith(drawExtra) {
  return createPdf((pdf) => {
    drawSchedule(pdf);
    drawExtra(pdf);
  });
}

describe("the text of a PDF", () => {
  it.each([
    ["no special feature", () => createPdf()],
    [
      "an owner password",
      () => createPdf(undefined, { ownerPassword: "owner", permissions: { copying: false } }),
    ],
    [
      "bytes before its header",
      async () => Buffer.concat([Buffer.from("\r\n\r\n"), await createPdf()]),
    ],
    [
      "Illustrator data",
      async () => Buffer.concat([await createPdf(), Buffer.from("%AIPrivateData\n")]),
    ],
    ["overprinted text", () => createSchedulePdfWith((pdf) => drawSchedule(pdf.translate(0.4, 0)))],
    [
      "a diagonal watermark",
      () =>
        createSchedulePdfWith((pdf) => pdf.rotate(-45).fontSize(60).text("SPECIMEN", -100, 250)),
    ],
    [
      "transparent text",
      () => createSchedulePdfWith((pdf) => pdf.fillOpacity(0).text("hidden", 60, 400)),
    ],
    [
      "a vertical print code",
      () => createSchedulePdfWith((pdf) => pdf.rotate(90).text("HM-2044", 300, -30)),
    ],
  ])("is exact for a file with %s", async (_, createBytes) => {
    const [page] = await parsePages(await createBytes());

    expect(getPageText(page)).toBe(SCHEDULE_TEXT);
  });

  it.each(["policy.docx", "police d'été 保單.pdf"])(
    "does not depend on the file name %s",
    async (name) => {
      const [page] = await parsePages(await createPdf(), name);

      expect(getPageText(page)).toBe(SCHEDULE_TEXT);
    },
  );

  it.each([90, 180, 270])("is turned upright on a page rotated by %i degrees", async (degrees) => {
    const uprightPage = await parseDrawing(drawSchedule);

    const [page] = await parsePages(
      await createSchedulePdfWith((pdf) => (pdf.page.dictionary.data.Rotate = degrees)),
    );

    expect(page).toEqual({ ...uprightPage, correction: expect.any(Object) });
  });

  it("has its ligatures expanded", async () => {
    const ligatures = { "#": "ﬁ", "&": "ﬂ" };

    const [page] = await parsePages(
      createRemappedPdf(["#re and &ood"], (character) => ligatures[character] ?? character),
    );

    expect(getPageText(page)).toBe("fire and flood");
  });

  it("includes a filled form field beside its label", async () => {
    const page = await parseDrawing((pdf) => {
      pdf.font("Helvetica").initForm().text("Premium", 60, 100);
      pdf.formText("premium", 150, 96, 120, 18, { value: "£312.40 a year" });
    });

    expect(getPageText(page)).toBe("Premium £312.40 a year");
  });

  it("includes a text box that was typed onto the page", async () => {
    const page = await parseDrawing((pdf) =>
      pdf.textAnnotation(60, 100, 90, 60, "Call 0100 555 0199 to make a claim"),
    );

    expect(getPageText(page)).toBe("Call 0100 555 0199 to make a claim");
  });

  it("keeps its page order when the file is split over several processes", async () => {
    const expectedTexts = Array.from({ length: 61 }, (_, index) => `Page ${index + 1}`);
    const pdf = await createPdf(
      (document) => expectedTexts.forEach((text) => document.addPage().text(text, 60, 80)),
      { autoFirstPage: false },
    );

    expect((await parsePages(pdf)).map(getPageText)).toEqual(expectedTexts);
  });

  it("is empty and readable on a blank page", async () => {
    expect(await parseDrawing(() => undefined)).toMatchObject({
      words: [],
      isReadable: true,
      correction: null,
    });
  });
});

describe("the words of a PDF", () => {
  it.each(["Helvetica", "Times-Roman", "Courier"])(
    "have the same vertical box in %s",
    async (font) => {
      const page = await parseDrawing((pdf) =>
        pdf.font(font, 10).text("Excess", 60, 108, { baseline: "alphabetic" }),
      );

      expect(page.words).toMatchObject([
        { x: 60, y: expect.closeTo(100, 0), height: 10, fontHeight: 10 },
      ]);
    },
  );

  it("have their colour", async () => {
    const page = await parseDrawing((pdf) => pdf.fillColor("#cc2200").text("Excluded", 60, 100));

    expect(page.words).toMatchObject([{ color: "#cc2200" }]);
  });

  it("are bold only as far as the bold term that opens a line", async () => {
    const page = await parseDrawing((pdf) => {
      pdf.font("Helvetica", 11).text(SCHEDULE_LINES.join("\n").repeat(3), 60, 80);
      pdf.font("Helvetica-Bold").text("Accidental damage ", 60, 500, { continued: true });
      pdf.font("Helvetica").text("means sudden harm that nobody intended");
    });

    expect(page.words.filter((word) => word.isBold).map((word) => word.text)).toEqual([
      "Accidental",
      "damage",
    ]);
  });

  it("have a symbol font only for the bullet that opens a line", async () => {
    const page = await parseDrawing((pdf) => {
      drawSchedule(pdf);
      pdf.font("ZapfDingbats").text("4 ", 60, 500, { continued: true, baseline: "alphabetic" });
      pdf.font("Helvetica").text("Storm", { baseline: "alphabetic" });
    });

    expect(page.words.filter((word) => word.fontName === "ZapfDingbats")).toHaveLength(1);
    expect(findWord(page, "Storm").fontName).toBe("Helvetica");
  });
});

describe("the shapes of a PDF", () => {
  it.each([
    ["a stroked line", "rule", (pdf) => pdf.moveTo(60, 100).lineTo(400, 100).stroke("#118833")],
    ["a thin filled rectangle", "rule", (pdf) => pdf.rect(60, 100, 0.5, 200).fill("#118833")],
    ["a large filled rectangle", "panel", (pdf) => pdf.rect(60, 100, 200, 80).fill("#118833")],
    ["a drawn tick", "mark", (pdf) => pdf.path("M 60 104 L 63 108 L 69 100").stroke("#118833")],
  ])("give %s as one %s", async (_, kind, draw) => {
    const page = await parseDrawing(draw);

    expect(page.shapes).toMatchObject([{ kind, color: "#118833" }]);
  });
});

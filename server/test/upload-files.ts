import sharp from "sharp";
import { renderSampleDocument } from "../dev/samples/sample-documents.ts";
import { createPdf } from "./pdf-files.ts";

// Read before any test moves the clock, because all the tests of a worker share the rendered files.
const today = new Date();
const sampleBytesByName = new Map();

export async function createSampleFile(sampleName) {
  if (!sampleBytesByName.has(sampleName))
    sampleBytesByName.set(sampleName, renderSampleDocument(sampleName, today));
  return { name: `${sampleName}.pdf`, bytes: await sampleBytesByName.get(sampleName) };
}

export async function createPdfFile(text, { pageCount = 1, userPassword } = {}) {
  const bytes = await createPdf(
    (pdf) => {
      pdf.text(text);
      for (let page = 2; page <= pageCount; page++) pdf.addPage();
    },
    { size: "LETTER", margin: 72, userPassword },
  );
  return { name: "document.pdf", bytes };
}

/** A readable English PDF that is not about insurance, so its policy fails. */
export function createRecipeFile(options) {
  const sentence =
    "Put the flour and the butter in a bowl, add a little water, and then bake the dough for an hour until it is brown. ";
  return createPdfFile(sentence.repeat(8), options);
}

export async function createBlankPhotoFile() {
  const image = sharp({ create: { width: 60, height: 80, channels: 3, background: "white" } });
  return { name: "photo.jpg", bytes: await image.jpeg().toBuffer() };
}

import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import sharp from "sharp";
import { renderSampleDocument } from "../dev/samples/sample-documents.ts";

const sampleBytesByName = new Map();

export async function createSampleFile(sampleName) {
  if (!sampleBytesByName.has(sampleName))
    sampleBytesByName.set(sampleName, renderSampleDocument(sampleName, new Date()));
  return { name: `${sampleName}.pdf`, bytes: await sampleBytesByName.get(sampleName) };
}

/** A readable English PDF that is not about insurance, so its policy fails. */
export async function createRecipeFile({ pageCount = 1, userPassword } = {}) {
  const pdf = new PdfDocument({ userPassword });
  pdf.text(
    "Put the flour and the butter in a bowl, add a little water, and then bake the dough for an hour until it is brown. ".repeat(
      8,
    ),
  );
  for (let page = 2; page <= pageCount; page++) pdf.addPage();
  pdf.end();
  return { name: "recipe.pdf", bytes: await buffer(pdf) };
}

export async function createBlankPhotoFile() {
  const image = sharp({ create: { width: 60, height: 80, channels: 3, background: "white" } });
  return { name: "photo.jpg", bytes: await image.jpeg().toBuffer() };
}

import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { renderSampleDocument, SAMPLE_NAMES } from "./sample-documents.ts";

const outputDirectory = process.argv[2];
if (!outputDirectory) {
  console.error("Usage: npm run samples -- OUTPUT_DIRECTORY");
  process.exit(1);
}

await mkdir(outputDirectory, { recursive: true });
for (const name of SAMPLE_NAMES) {
  const filePath = path.resolve(outputDirectory, `${name}.pdf`);
  await writeFile(filePath, await renderSampleDocument(name, new Date()));
  console.log(filePath);
}

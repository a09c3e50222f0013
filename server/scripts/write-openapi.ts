import { readFile, writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { routes } from "../src/routes.ts";
import { createOpenApiDocument } from "./openapi-document.ts";

const OUTPUT_URL = new URL("../openapi.json", import.meta.url);

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const expectedText = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

if (!options.check) {
  await writeFile(OUTPUT_URL, expectedText);
} else if ((await readFile(OUTPUT_URL, "utf8")) !== expectedText) {
  console.error("openapi.json is stale: run `npm run openapi` in server/.");
  process.exitCode = 1;
}

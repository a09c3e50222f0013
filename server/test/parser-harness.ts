import { randomUUID } from "node:crypto";
import { mkdtempSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { createDocumentParser } from "../src/analysis/parsing/document-parser.ts";

/** Gives a test file a parser and a directory, and removes both after its tests. */
export function setUpParser() {
  const parser = createDocumentParser();
  const directory = mkdtempSync(join(tmpdir(), "coverlight-parsing-"));
  afterAll(async () => {
    await parser.close();
    await rm(directory, { recursive: true });
  });

  async function saveFile(bytes, name = randomUUID()) {
    const filePath = join(directory, name);
    await writeFile(filePath, bytes);
    return filePath;
  }

  async function saveDocument(bytes, name?) {
    const filePath = await saveFile(bytes, name);
    const { mimeType } = await parser.inspectDocument(filePath);
    return { documentId: randomUUID(), filePath, mimeType };
  }

  async function parsePages(bytes, name?) {
    const [document] = await parser.parseDocuments([await saveDocument(bytes, name)]);
    return document.pages;
  }

  return { parser, saveFile, saveDocument, parsePages };
}

/** Joins the words of a one-column page from top to bottom. */
export function getPageText(page) {
  return page.words
    .toSorted((first, second) =>
      Math.abs(first.y - second.y) > first.height / 2 ? first.y - second.y : first.x - second.x,
    )
    .map((word) => word.text)
    .join(" ");
}

export function findWord(page, text) {
  return page.words.find((word) => word.text === text);
}

import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseISO } from "date-fns";
import { afterAll, describe, expect, it } from "vitest";
import { compareRenewal } from "../../src/analysis/comparison/compare-renewal.ts";
import { findInsights } from "../../src/analysis/comparison/find-insights.ts";
import { extractPolicy } from "../../src/analysis/extraction/extract-policy.ts";
import { createDocumentParser } from "../../src/analysis/parsing/document-parser.ts";
import { createPolicy } from "../../test/comparable-policies.ts";
import { renderLongBooklet, renderSampleDocument } from "./sample-documents.ts";

const TODAY = "2027-01-08";

const parser = createDocumentParser();
const directory = await mkdtemp(path.join(tmpdir(), "coverlight-samples-"));

afterAll(async () => {
  await parser.close();
  await rm(directory, { recursive: true });
});

async function parsePdf(documentId, pdf) {
  const filePath = path.join(directory, `${documentId}.pdf`);
  await writeFile(filePath, pdf);
  const [document] = await parser.parseDocuments([
    { documentId, filePath, mimeType: "application/pdf" },
  ]);
  return document;
}

async function parseSample(name) {
  return parsePdf(name, await renderSampleDocument(name, parseISO(TODAY)));
}

async function readPolicy(...names) {
  const documents = await Promise.all(names.map(parseSample));
  const { extraction } = extractPolicy({ documents, locale: "en-GB", correctedType: null });
  const { fields, subtype, items, clauses, scheduledTier } = extraction;
  const summary = Object.entries(fields).map(([name, field]) => [name, field?.value ?? null]);
  return createPolicy(names[0], {
    ...Object.fromEntries(summary),
    subtype,
    items,
    clauses,
    selectedTier: scheduledTier,
    facts: extraction,
  });
}

describe("sample documents", () => {
  it("renders the travel policy on three pages", async () => {
    expect((await parseSample("travel")).pages).toHaveLength(3);
  });

  it("renders a long booklet with the requested page count", async () => {
    expect((await parsePdf("long", await renderLongBooklet(12))).pages).toHaveLength(12);
  });

  it("gives exactly the five changes of the travel renewal", async () => {
    const { changes } = compareRenewal(
      await readPolicy("travel"),
      await readPolicy("travel-renewal"),
    );

    expect(changes.map(({ change, field, difference }) => [change, difference ?? field])).toEqual([
      ["changed", "up £10.80"],
      ["changed", "up £25"],
      ["removed", "Winter sports"],
      ["added", "Missed departure"],
      ["changed", "up £1,000"],
    ]);
  });

  it("gives insights only for the policies that share cover or print two prices", async () => {
    const policies = await Promise.all([
      ...["travel", "phone", "contents", "pet"].map((name) => readPolicy(name)),
      readPolicy("car-schedule", "car-booklet"),
    ]);

    expect(findInsights(policies, TODAY).map(({ key }) => key)).toEqual([
      "overlap:contents:phone",
      "overlap:contents:travel",
      "saving:car-schedule",
      "difference:contents:phone",
      "difference:contents:travel",
    ]);
  });
});

import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { REPOSITORY_DIRECTORY } from "./servers";

export type SampleName =
  "travel" | "travel-renewal" | "phone" | "contents" | "car-schedule" | "car-booklet" | "pet";

/** Writes the samples, whose dates follow today's, and returns the function that deletes them. */
export function writeSampleDocuments() {
  const directory = mkdtempSync(path.join(tmpdir(), "coverlight-samples-"));
  execFileSync("npm", ["run", "samples", "--", directory], {
    cwd: path.join(REPOSITORY_DIRECTORY, "server"),
  });
  // Playwright's workers inherit the environment of the global setup.
  process.env.E2E_SAMPLE_DIRECTORY = directory;
  return () => rmSync(directory, { recursive: true });
}

export function getSamplePath(name: SampleName) {
  return `${process.env.E2E_SAMPLE_DIRECTORY}/${name}.pdf`;
}

import { expect, request } from "@playwright/test";

import { writeSampleDocuments } from "./samples";
import { PREVIEW_URL } from "./servers";

const METRO_START_TIMEOUT_MS = 120_000;
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;
const SCRIPT_SOURCE_PATTERN = /<script src="([^"]+)"/;

export default async function setUpTests() {
  await buildPreviewBundle();
  return writeSampleDocuments();
}

/** Metro bundles on the first request, which would outlast the first test's timeout. */
async function buildPreviewBundle() {
  const metro = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
  });
  await expect(() => metro.get("/status")).toPass({ timeout: METRO_START_TIMEOUT_MS });

  const [, bundlePath] = SCRIPT_SOURCE_PATTERN.exec(await (await metro.get("/")).text());
  const bundle = await metro.get(bundlePath);
  if (!bundle.ok()) {
    throw new Error(`Metro could not bundle the app: ${(await bundle.json()).message}`);
  }
}

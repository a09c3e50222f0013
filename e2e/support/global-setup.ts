import { chromium, expect } from "@playwright/test";

import { findChromium } from "./chromium";
import { writeSampleDocuments } from "./samples";
import { PREVIEW_URL } from "./servers";

const METRO_START_TIMEOUT_MS = 120_000;
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

export default async function setUpTests() {
  await buildPreviewBundle();
  return writeSampleDocuments();
}

/** Metro bundles on the first request, which would outlast the first test's timeout. */
async function buildPreviewBundle() {
  await expect(() => fetch(`${PREVIEW_URL}/status`)).toPass({ timeout: METRO_START_TIMEOUT_MS });

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
    const [bundle] = await Promise.all([
      page.waitForResponse((response) => response.url().includes(".bundle")),
      page.goto(PREVIEW_URL, { waitUntil: "commit" }),
    ]);
    if (!bundle.ok()) {
      throw new Error(`Metro could not bundle the app: ${(await bundle.json()).message}`);
    }
  } finally {
    await browser.close();
  }
}

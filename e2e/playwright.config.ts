import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";
import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  USES_DEV_SERVERS,
} from "./support/servers";

export default defineConfig({
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts", timeout: 240_000 },
  ],
  globalSetup: "./support/global-setup.ts",
  outputDir: "../test-results",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second run is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      // A test that grants the "camera" permission gets a synthetic video stream.
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  webServer: USES_DEV_SERVERS
    ? undefined
    : {
        command: "node dev/run.mjs",
        cwd: REPOSITORY_DIRECTORY,
        url: `${API_URL}/ready`,
        timeout: 300_000,
        gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
        env: {
          PORT: API_PORT,
          PREVIEW_PORT,
          DATABASE_URL: getDatabaseUrl(),
          // Turns Metro's file watching off.
          CI: "1",
        },
      },
});

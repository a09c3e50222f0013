import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "./servers";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "screenshots");
const COLOR_SCHEMES = ["dark", "light"] as const;
const BODY_COLORS = { dark: "rgb(0, 0, 0)", light: "rgb(242, 242, 247)" };
const COLOR_SCHEME_TIMEOUT_MS = 3000;
const LAYOUT_DELAY_MS = 250;

// The last phone and scheme are the defaults, so a scenario continues as it began.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/**
 * Chromium drops a media query's change event when the page reads `matches` first, which
 * react-native-web does on every render. So the change is repeated until the app has followed it.
 */
async function applyColorScheme(page: Page, colorScheme: "dark" | "light") {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("body")).toHaveCSS("background-color", BODY_COLORS[colorScheme], {
      timeout: COLOR_SCHEME_TIMEOUT_MS,
    });
  }).toPass();
}

/** Saves the page's current state as `screenshots/<name>.<scheme>-<width>.png`, four times. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);

  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(page, colorScheme);

    for (const { viewport, insets } of PHONES) {
      await page.setViewportSize(viewport);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      // Lists and safe areas measure themselves again, and no event marks the end of that.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${viewport.width}.png`),
      });
    }
  }
}

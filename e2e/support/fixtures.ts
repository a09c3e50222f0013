import { test as base, type Page } from "@playwright/test";

import { FAKE_TOKENS_KEY } from "@/dev/token-storage.fake";

import type { Account } from "./accounts";

export { expect } from "@playwright/test";

export const test = base.extend({
  context: async ({ context }, runTest) => {
    // Unconnected sockets keep Metro from reloading the page when a file is saved during a test.
    await context.routeWebSocket("**", () => undefined);
    const pageErrors: Error[] = [];
    context.on("weberror", (webError) => pageErrors.push(webError.error()));

    await runTest(context);

    base.expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});

/** Starts the app at `path` on a device that holds nothing but the session of `account`. */
export async function openApp(page: Page, account: Account, path = "/") {
  // A small page on the preview's origin gives access to its storage without loading the app.
  await page.goto("/preview.css");
  await page.evaluate(
    ([key, value]) => {
      localStorage.clear();
      localStorage.setItem(key, value);
    },
    [FAKE_TOKENS_KEY, JSON.stringify(account.tokens)],
  );
  await page.goto(path);
}

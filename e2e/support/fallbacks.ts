import type { Page } from "@playwright/test";

import type { Account } from "./accounts";
import { captureScreen } from "./capture";
import { expect, openApp } from "./fixtures";
import { failRequests, stallRequests } from "./network";

/** Captures the screen at `path` as `<name>-loading` and `<name>-error`. */
export async function captureFallbacks(page: Page, account: Account, path: string, name: string) {
  await stallRequests(page, "/**");
  await openApp(page, account, path);
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page);
  await openApp(page, account, path);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

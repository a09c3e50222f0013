import type { Page } from "@playwright/test";

export async function chooseDevMenuItem(page: Page, name: string) {
  await page.keyboard.press("Alt+M");
  await page.getByRole("button", { name }).click();
}

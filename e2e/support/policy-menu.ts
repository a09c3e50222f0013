import type { Page } from "@playwright/test";

export async function choosePolicyAction(page: Page, name: string) {
  await page.getByRole("button", { name: "Policy actions" }).click();
  await page.getByRole("menuitem", { name }).click();
}

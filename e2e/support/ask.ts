import type { Page } from "@playwright/test";

export async function askQuestion(page: Page, text: string) {
  await page.getByLabel("Your question", { exact: true }).fill(text);
  await page.getByRole("button", { name: "Send" }).click();
}

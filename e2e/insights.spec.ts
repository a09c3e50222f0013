import type { Page } from "@playwright/test";

import { addPolicy, createAccount } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import { restartOffline } from "./support/network";

const OVERLAP_TITLE = "Two policies cover phone theft";

async function openOverlap(page: Page) {
  const account = await createAccount("premium");
  await addPolicy(account, "phone");
  await addPolicy(account, "contents");
  await openApp(page, account);
  await page.getByRole("tab", { name: "Insights" }).click();
  await expect(page.getByRole("heading", { name: OVERLAP_TITLE })).toBeVisible();
}

test("acceptance check 8: an overlap that is marked as acted adds its saving to the tracker", async ({
  page,
}) => {
  await openOverlap(page);
  await expect(page.getByLabel("Savings you acted on: £0 a year")).toBeVisible();
  const estimate = await page.getByText(/^About £[1-9]\d* a year$/).innerText();

  await page.getByRole("button", { name: `Mark as acted: ${OVERLAP_TITLE}` }).click();

  await expect(page.getByLabel(estimate.replace("About", "Savings you acted on:"))).toBeVisible();
});

test.describe("with motion", () => {
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test("Undo brings a dismissed card back", async ({ page }) => {
    await openOverlap(page);
    await page.getByRole("button", { name: `Dismiss: ${OVERLAP_TITLE}` }).click();
    await expect(page.getByRole("heading", { name: OVERLAP_TITLE })).toBeHidden();

    await page.getByText("Undo").click();

    await expect(page.getByRole("heading", { name: OVERLAP_TITLE })).toBeVisible();
  });
});

test("a quote in the side-by-side view opens its page", async ({ page }) => {
  await openOverlap(page);
  await page.getByRole("button", { name: /^See the quotes and the calculation/ }).click();

  await page.getByRole("button", { name: /^Verify in document: Contents/ }).click();

  await expect(page.getByText(/^Page 2 of \d+$/)).toBeVisible();
});

test("insights are readable after a restart offline", async ({ page }) => {
  await openOverlap(page);

  await restartOffline(page, "/insights");
  await page.getByRole("button", { name: /^See the quotes and the calculation/ }).click();

  await expect(page.getByText("How we worked it out")).toBeVisible();
});

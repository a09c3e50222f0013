import { readFile } from "node:fs/promises";

import { addPolicy, createAccount } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";

test("Export my data gives an archive with the original file", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account, "/settings");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export my data" }).click();

  expect(await readFile(await (await download).path(), "latin1")).toContain("travel.pdf");
});

test("Delete account signs out and ends the account on the server", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/settings");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByLabel("Email address")).toBeVisible();
  await expect(account.api.get("/account")).rejects.toThrow("401");
});

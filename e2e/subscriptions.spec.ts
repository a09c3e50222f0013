import type { Page } from "@playwright/test";

import { addPolicy, createAccount, type Account } from "./support/accounts";
import { pickFiles } from "./support/add-policy";
import { askQuestion } from "./support/ask";
import { chooseDevMenuItem } from "./support/dev-menu";
import { expect, openApp, test } from "./support/fixtures";
import { failRequests } from "./support/network";
import { getSamplePath } from "./support/samples";

async function getAccount({ api }: Account) {
  return (await api.get("/account")).json();
}

function startTrial(page: Page) {
  return page.getByRole("button", { name: "Start 7-day free trial" }).click();
}

async function openSettingsOnTrial(page: Page) {
  await openApp(page, await createAccount(), "/settings");
  await page.getByRole("button", { name: "See Premium" }).click();
  await startTrial(page);
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Premium trial · Ends")).toBeVisible();
}

test("acceptance check 4: the eleventh question opens the Paywall and is not counted", async ({
  page,
}) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  for (let questionCount = 0; questionCount < 10; questionCount++) {
    await account.api.post("/questions", { data: { text: "What's my excess?" } });
  }
  await openApp(page, account, "/ask");

  await askQuestion(page, "Is skiing covered?");

  await expect(page.getByRole("button", { name: "Restore purchases" })).toBeVisible();
  await expect(
    page.getByText("You've used this month's 10 free questions.").filter({ visible: true }),
  ).toBeVisible();
  expect((await getAccount(account)).usage.questions).toEqual({ used: 10, limit: 10 });
});

test("a trial lifts the policy limit", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account, "/add-policy");
  await page.getByRole("radio", { name: "New policy" }).click();

  await startTrial(page);
  await page.getByRole("button", { name: "Continue" }).click();
  await pickFiles(page, getSamplePath("pet"));
  await page.getByRole("button", { name: "Read my policy" }).click();

  await expect
    .poll(() => getAccount(account))
    .toMatchObject({ plan: "trial", usage: { policies: { used: 2, limit: null } } });
});

test("a pending purchase starts the trial when it is approved", async ({ page }) => {
  await openApp(page, await createAccount(), "/paywall");
  await chooseDevMenuItem(page, "Purchases stay pending");
  await startTrial(page);
  await expect(page.getByText("Your purchase needs approval")).toBeVisible();

  await chooseDevMenuItem(page, "Approve the pending purchase");

  await expect(page.getByRole("heading", { name: "Your free trial has started" })).toBeVisible();
});

test("a receipt that did not reach the server is sent on the next start", async ({ page }) => {
  await failRequests(page, "/subscription/receipts");
  await openApp(page, await createAccount(), "/paywall");
  await startTrial(page);
  await expect(page.getByText("Your purchase is safe")).toBeVisible();
  await page.unrouteAll();

  await page.goto("/settings");

  await expect(page.getByText("Premium trial · Ends")).toBeVisible();
});

test("a trial becomes Premium", async ({ page }) => {
  await openSettingsOnTrial(page);

  await chooseDevMenuItem(page, "Convert the trial to Premium");

  await expect(page.getByText("Premium · Renews")).toBeVisible();
});

test("a lapsed trial returns to the free plan, with no second trial", async ({ page }) => {
  await openSettingsOnTrial(page);

  await chooseDevMenuItem(page, "Let the subscription lapse");
  await page.getByRole("button", { name: "See Premium" }).click();

  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
});

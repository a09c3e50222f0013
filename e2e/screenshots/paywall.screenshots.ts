import { createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { chooseDevMenuItem } from "../support/dev-menu";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";
import { editResponse } from "../support/responses";

const OUTCOMES = [
  { name: "cancelled", menuItem: "Purchases are cancelled", text: "Cancelled." },
  { name: "failed", menuItem: "Purchases fail", text: "didn't go through" },
  { name: "pending", menuItem: "Purchases stay pending", text: "needs approval" },
];

test("paywall outcomes", async ({ page, context }) => {
  await openApp(page, await createAccount(), "/paywall?limit=policies");
  const trialButton = page.getByRole("button", { name: "Start 7-day free trial" });
  await expect(trialButton).toBeVisible();
  await captureScreen(page, "paywall");

  await context.setOffline(true);
  await captureScreen(page, "paywall-offline");
  await context.setOffline(false);

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("no subscription to restore")).toBeVisible();
  await captureScreen(page, "paywall-nothing-to-restore");

  for (const { name, menuItem, text } of OUTCOMES) {
    await chooseDevMenuItem(page, menuItem);
    await trialButton.click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  }

  await chooseDevMenuItem(page, "Approve the pending purchase");
  await expect(page.getByText("Your free trial has started")).toBeVisible();
  await captureScreen(page, "paywall-success");

  await page.reload();
  await expect(page.getByText("You already have Premium")).toBeVisible();
  await captureScreen(page, "paywall-subscribed");
});

test("paywall without a trial or plans", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/settings");
  await chooseDevMenuItem(page, "Purchases are unavailable");
  await page.getByRole("button", { name: "See Premium" }).click();
  await expect(page.getByText("Purchases aren't available")).toBeVisible();
  await captureScreen(page, "paywall-unavailable");

  await editResponse(page, "/account", (body) => ({ ...body, trialUsed: true }));
  await openApp(page, account, "/paywall?limit=questions");
  await page.getByRole("radio", { name: "Monthly" }).click();
  await captureScreen(page, "paywall-trial-used");

  await captureFallbacks(page, account, "/paywall?limit=household", "paywall");
});

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";

test("settings", async ({ page, context }) => {
  const account = await createAccount();
  await addPolicy(account, ["car-schedule", "car-booklet"]);
  await account.api.post("/questions", { data: { text: "What's my excess?" } });
  await openApp(page, account, "/settings");
  await expect(page.getByText("Free plan")).toBeVisible();
  await captureScreen(page, "settings");

  await context.setOffline(true);
  await captureScreen(page, "settings-offline");
  await context.setOffline(false);

  for (const name of ["See Premium", "Start 7-day free trial", "Continue"]) {
    await page.getByRole("button", { name }).click();
  }
  await captureScreen(page, "settings-trial");

  await page.getByRole("button", { name: "Delete account" }).click();
  await captureScreen(page, "settings-delete");

  await captureFallbacks(page, account, "/settings", "settings");
});

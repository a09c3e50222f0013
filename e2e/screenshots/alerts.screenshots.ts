import { getRelativeDate } from "@/dev/policy-data.fake";

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";
import { blockNotifications, enableReminder } from "../support/reminders";

test("alerts and reminders", async ({ page, context }) => {
  const account = await createAccount("premium");
  const pet = await addPolicy(account, "pet");
  const travel = await addPolicy(account, "travel");
  const contents = await addPolicy(account, "contents");
  await addPolicy(account, "phone");
  await account.api.patch(`/policies/${pet.id}`, { data: { endDate: null } });
  await account.api.patch(`/policies/${travel.id}`, {
    data: {
      name: "Worldwide family travel with winter sports and golf holidays",
      endDate: getRelativeDate(20),
    },
  });
  await enableReminder(account, contents.id);
  await enableReminder(account, travel.id, 30);
  await blockNotifications(page);
  await openApp(page, account, "/alerts");
  await expect(page.getByText("Open settings")).toBeVisible();
  await captureScreen(page, "alerts");

  await context.setOffline(true);
  await captureScreen(page, "alerts-offline");
  await context.setOffline(false);

  await page.getByText("Add date").scrollIntoViewIfNeeded();
  await captureScreen(page, "alerts-reminders");
});

test("alerts on the free plan", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/alerts");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await captureScreen(page, "alerts-empty");

  await addPolicy(account, "travel");
  await openApp(page, account, "/alerts");
  await expect(page.getByText("The free plan has one reminder")).toBeVisible();
  await captureScreen(page, "alerts-free");

  await captureFallbacks(page, account, "/alerts", "alerts");
});

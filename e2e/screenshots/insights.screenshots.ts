import type { InsightList } from "@/api/generated";
import { createFakeInsight } from "@/dev/insight-data.fake";

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";
import { editResponse } from "../support/responses";

test("insights with findings", async ({ page, context }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "phone");
  await addPolicy(account, "contents");
  await openApp(page, account, "/insights");
  await expect(page.getByText("Found so far")).toBeVisible();
  await captureScreen(page, "insights");

  await page.getByRole("button", { name: /^See the quotes and the calculation/ }).click();
  await expect(page.getByText("What both cover")).toBeVisible();
  await captureScreen(page, "insight-overlap");
  await page.getByText(/is about £\d+ a year/).scrollIntoViewIfNeeded();
  await captureScreen(page, "insight-calculation");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: /^Mark as acted: Two policies/ }).click();
  await expect(page.getByText("Undo")).toBeVisible();
  await captureScreen(page, "insights-undo");
  await expect(page.getByText("Undo")).toBeHidden();
  await page.getByRole("radio", { name: "Acted on" }).click();
  await captureScreen(page, "insights-acted");
  await page.getByRole("radio", { name: "Dismissed" }).click();
  await captureScreen(page, "insights-none-dismissed");

  await page.getByRole("radio", { name: "Open" }).click();
  await context.setOffline(true);
  await captureScreen(page, "insights-offline");
});

test("insights on the free plan", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/insights");
  await expect(page.getByText("Nothing to compare yet")).toBeVisible();
  await captureScreen(page, "insights-empty");

  await addPolicy(account, "car-schedule");
  await openApp(page, account, "/insights");
  await expect(page.getByText("Saving", { exact: true })).toBeVisible();
  await captureScreen(page, "insights-free");
  await page.getByRole("button", { name: /^See the quotes/ }).click();
  await expect(page.getByText("Possible saving")).toBeVisible();
  await captureScreen(page, "insight-saving");
});

test("insights without findings", async ({ page }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "pet");
  await addPolicy(account, "phone");
  await openApp(page, account, `/insights/${crypto.randomUUID()}`);
  await expect(page.getByText("This no longer applies")).toBeVisible();
  await captureScreen(page, "insight-gone");

  await page.getByRole("button", { name: "See your insights" }).click();
  await expect(page.getByText("No overlaps found")).toBeVisible();
  await captureScreen(page, "insights-nothing-found");

  await captureFallbacks(page, account, "/insights", "insights");
});

test("insights with long content", async ({ page }) => {
  const insight = createFakeInsight({ estSavingYearly: 12_480 });
  insight.sides[1].policyName = "Buildings and contents for the cottage at Upper Slaughterton";
  insight.sides[1].headline = "Up to £10,000,000";
  insight.notes = ["Phone has no dates, so it counts as current."];
  const months = [0, 4200, 4200, 9000, 15_000, 24_960].map((amount, index) => ({
    month: `2026-0${index + 1}`,
    amount,
  }));
  await editResponse<InsightList>(page, "/insights", () => ({
    insights: [insight],
    savingsTracker: {
      totals: [{ currency: "GBP", amount: 12_480 }],
      found: ["GBP", "EUR"].map((currency) => ({ currency, amount: 24_960, months })),
    },
  }));
  await openApp(page, await createAccount("premium"), "/insights");
  await expect(page.getByText("Found so far")).toBeVisible();
  await captureScreen(page, "insights-long");

  await page.getByRole("button", { name: /^See the quotes/ }).click();
  await expect(page.getByText("What both cover")).toBeVisible();
  await captureScreen(page, "insight-long");
});

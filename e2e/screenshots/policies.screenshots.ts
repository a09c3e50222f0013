import type { Page } from "@playwright/test";

import type { Policy } from "@/api/generated";
import { createFakePolicyStore } from "@/dev/policies.fake";
import { getRelativeDate } from "@/dev/policy-data.fake";

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { expect, openApp, test } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";
import { editResponse } from "../support/responses";

async function openPolicyList(page: Page, policies: Partial<Policy>[]) {
  const store = createFakePolicyStore();
  policies.forEach((policy) => store.addPolicy(policy));
  await editResponse(page, "/policies", () => ({ policies: store.listPolicies() }));
  await openApp(page, await createAccount("premium"));
  await expect(page.getByText("Premiums per month")).toBeVisible();
}

test("policies", async ({ page, context }) => {
  const account = await createAccount("premium");
  for (const sample of ["pet", "phone", "travel", "contents", "car-schedule"] as const) {
    await addPolicy(account, sample);
  }
  await openApp(page, account);
  await expect(page.getByText("Premiums per month")).toBeVisible();
  await captureScreen(page, "policies");

  await context.setOffline(true);
  await captureScreen(page, "policies-offline");
});

test("policies without content", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await expect(page.getByText("No policies yet")).toBeVisible();
  await captureScreen(page, "policies-empty");

  await stallRequests(page, "/policies");
  await openApp(page, account);
  await expect(page.getByLabel("Loading your policies")).toBeVisible();
  await captureScreen(page, "policies-loading");

  await failRequests(page);
  await openApp(page, account);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "policies-error");
});

test("policies being read", async ({ page }) => {
  const progress = { processedPageCount: 3, pageCount: 6, startedAt: new Date().toISOString() };
  await openPolicyList(page, [
    { status: "processing", isCurrent: false, progress },
    {
      status: "processing",
      isCurrent: false,
      progress: { ...progress, pageCount: 90, startedAt: new Date(0).toISOString() },
    },
    {
      name: "New policy",
      status: "failed",
      isCurrent: false,
      failure: { reason: "unreadable_pages", unreadablePages: [] },
    },
    { premiumAmount: null, startDate: null, endDate: null },
  ]);
  await captureScreen(page, "policies-reading");
});

test("policies with long content", async ({ page }) => {
  await openPolicyList(page, [
    {
      name: "Buildings and contents for the cottage at Upper Slaughterton",
      type: "home",
      insurer: "Oakhaven Mutual Assurance Society",
      premiumAmount: 148_000,
      endDate: getRelativeDate(12),
    },
    {
      name: "Ski trip",
      startDate: getRelativeDate(20),
      endDate: getRelativeDate(27),
      premiumPeriod: "once",
    },
    {
      name: "Health",
      type: "health",
      currency: "EUR",
      isOwner: false,
      ownerEmail: "alex.morgan@example.com",
    },
    { name: "Bicycle", subtype: "bicycle", endDate: getRelativeDate(-30) },
    ...Array.from({ length: 26 }, (_, index) => ({
      name: `Life ${index + 1}`,
      type: "life" as const,
    })),
  ]);
  await captureScreen(page, "policies-long");
});

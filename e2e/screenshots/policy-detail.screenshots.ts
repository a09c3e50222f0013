import type { Page } from "@playwright/test";

import type { Policy } from "@/api/generated";

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { expect, openApp, test } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";
import { choosePolicyAction } from "../support/policy-menu";
import { editResponse } from "../support/responses";

async function openEditedPolicy(page: Page, getChanges: (policy: Policy) => Partial<Policy>) {
  const account = await createAccount("premium");
  const { id } = await addPolicy(account, "travel");
  await editResponse<Policy>(page, `/policies/${id}`, (policy) => ({
    ...policy,
    ...getChanges(policy),
  }));
  await openApp(page, account, `/policies/${id}`);
  await expect(page.getByRole("heading", { name: "Documents" })).toBeAttached();
}

test("policy detail", async ({ page }) => {
  const account = await createAccount("premium");
  const previousVersion = await addPolicy(account, "travel");
  const { id } = await addPolicy(account, "travel-renewal", {
    previousVersionId: previousVersion.id,
  });
  await openApp(page, account, `/policies/${id}`);
  await expect(page.getByText(/\d changes since last year/)).toBeVisible();
  await captureScreen(page, "policy-detail");

  await page.getByRole("radio", { name: "Limits" }).click();
  await page.getByRole("button", { name: / – / }).scrollIntoViewIfNeeded();
  await captureScreen(page, "policy-detail-limits");

  await page.getByRole("button", { name: "Policy actions" }).click();
  await captureScreen(page, "policy-detail-menu");

  await page.getByRole("menuitem", { name: "Delete all versions" }).click();
  await captureScreen(page, "policy-detail-delete");
});

test("policy sub-screens", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, ["car-schedule", "car-booklet"]);
  await openApp(page, account, `/policies/${id}`);
  await expect(page.getByText("Excess (you pay)")).toBeVisible();
  await captureScreen(page, "policy-detail-excess-sum");

  await page.goto(`/policies/${id}/excess`);
  await expect(page.getByText("General excess")).toBeVisible();
  await captureScreen(page, "policy-excess");

  await page.goto(`/policies/${id}/claim`);
  await expect(page.getByText("Who to call")).toBeVisible();
  await captureScreen(page, "policy-claim");

  await page.goto(`/policies/${id}/items?kind=excluded`);
  await expect(page.getByLabel("Search this policy")).toBeVisible();
  await captureScreen(page, "policy-items");

  await page.getByLabel("Search this policy").fill("volcano");
  await expect(page.getByText("No match in this section")).toBeVisible();
  await captureScreen(page, "policy-items-no-match");
});

test("policy sheets", async ({ page }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "travel");
  await addPolicy(account, "pet");
  const { id } = await addPolicy(account, "travel-renewal");
  await openApp(page, account, `/policies/${id}`);

  for (const [action, name] of [
    ["Rename", "policy-rename"],
    ["Link as a renewal", "policy-link-renewal"],
  ]) {
    await choosePolicyAction(page, action);
    await captureScreen(page, name);
    await page.getByRole("button", { name: "Cancel", exact: true }).click();
  }

  await choosePolicyAction(page, "Edit details");
  await captureScreen(page, "policy-edit");

  await page.getByLabel("Premium", { exact: true }).fill("-5");
  await page.getByLabel("Renewal date", { exact: true }).fill("2020-01-01");
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "policy-edit-invalid");
});

test("policy with tiers and missing values", async ({ page }) => {
  await openEditedPolicy(page, ({ coverageItems }) => ({
    insurer: null,
    policyNumberLast4: null,
    premiumAmount: null,
    excessAmount: null,
    startDate: null,
    endDate: null,
    tiers: ["Silver", "Gold"],
    coverageItems: coverageItems.map((item, index) => ({
      ...item,
      isOptional: index === 1,
      tiers: index === 0 ? ["Gold"] : [],
    })),
  }));
  await captureScreen(page, "policy-detail-missing-values");
});

test("shared policy with long content", async ({ page }) => {
  await openEditedPolicy(page, ({ fieldEvidence }) => ({
    name: "Worldwide annual travel for the whole Featherstonehaugh clan",
    isOwner: false,
    ownerEmail: "alex.morgan@example.com",
    premiumAmount: 10_000_000,
    fieldEvidence: fieldEvidence.map((evidence) => ({
      ...evidence,
      needsCheck: evidence.field === "endDate",
    })),
  }));
  await captureScreen(page, "policy-detail-shared-long");
});

test("failed policy", async ({ page }) => {
  await openEditedPolicy(page, ({ documents }) => ({
    status: "failed",
    failure: {
      reason: "unreadable_pages",
      unreadablePages: [2, 3].map((pageNumber) => ({
        documentId: documents[0].id,
        page: pageNumber,
      })),
    },
  }));
  await captureScreen(page, "policy-detail-failed");
});

test("policy without content", async ({ page }) => {
  const account = await createAccount();
  const path = `/policies/${crypto.randomUUID()}`;
  await openApp(page, account, path);
  await expect(page.getByText("This policy isn't here")).toBeVisible();
  await captureScreen(page, "policy-detail-gone");

  await stallRequests(page, path);
  await page.reload();
  await expect(page.getByLabel("Loading the policy")).toBeVisible();
  await captureScreen(page, "policy-detail-loading");
});

test("page viewer", async ({ page, context }) => {
  const account = await createAccount();
  const { id, coverageItems } = await addPolicy(account, "travel");
  await openApp(page, account, `/policies/${id}`);
  await page
    .getByRole("button", { name: coverageItems.find(({ kind }) => kind === "covered").title })
    .click();
  await expect(page.frameLocator("iframe").getByRole("img")).toBeVisible();
  await captureScreen(page, "viewer");

  await failRequests(page);
  await page.getByRole("button", { name: "Next page" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "viewer-error");

  await context.setOffline(true);
  await captureScreen(page, "viewer-offline");
});

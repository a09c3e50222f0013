import type { RenewalChanges } from "@/api/generated";

import { addPolicy, createAccount } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";
import { editResponse } from "../support/responses";
import type { SampleName } from "../support/samples";

async function createRenewedAccount(renewalSample: SampleName) {
  const account = await createAccount();
  const { id: previousVersionId } = await addPolicy(account, "travel");
  const { id } = await addPolicy(account, renewalSample, { previousVersionId });
  return { account, changesPath: `/policies/${id}/changes` };
}

test("renewal with changes", async ({ page }) => {
  const { account } = await createRenewedAccount("travel-renewal");
  await openApp(page, account, "/insights");
  await expect(page.getByText("See what changed")).toBeVisible();
  await captureScreen(page, "insights-renewal");

  await page.getByText("See what changed").click();
  await expect(page.getByRole("heading", { name: "Yearly premium" })).toBeVisible();
  await captureScreen(page, "changes");
  await page.getByRole("heading", { name: "Winter sports" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "changes-removed");
});

test("renewal with 100 changes", async ({ page }) => {
  const { account, changesPath } = await createRenewedAccount("travel-renewal");
  await editResponse<RenewalChanges>(page, changesPath, ({ summary, changes }) => ({
    summary,
    scopeNote:
      "Most of the wording is new, so a term shown as removed may be there in other words.",
    changes: Array.from({ length: 100 }, (_, index) => ({
      ...changes[index % changes.length],
      id: crypto.randomUUID(),
    })),
  }));
  await openApp(page, account, changesPath);
  await expect(page.getByRole("radio", { name: "All" })).toBeVisible();
  await captureScreen(page, "changes-long");

  await page.getByRole("radio", { name: "Removed" }).click();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, "changes-collapsed");
});

test("renewal without changes", async ({ page }) => {
  const { account, changesPath } = await createRenewedAccount("travel");
  await openApp(page, account, changesPath);
  await expect(page.getByText("Nothing changed")).toBeVisible();
  await captureScreen(page, "changes-empty");

  await captureFallbacks(page, account, changesPath, "changes");
});

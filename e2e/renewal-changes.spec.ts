import { addPolicy, createAccount } from "./support/accounts";
import { pickFiles } from "./support/add-policy";
import { expect, openApp, test } from "./support/fixtures";
import { getSamplePath } from "./support/samples";

test("acceptance check 7: a renewal lists its higher excess as changed, with both values", async ({
  page,
}) => {
  const account = await createAccount();
  const { name } = await addPolicy(account, "travel");
  await openApp(page, account);

  await page.getByRole("button", { name: "Add a policy" }).click();
  await page.getByRole("radio", { name: "Renewal" }).click();
  await pickFiles(page, getSamplePath("travel-renewal"));
  await page.getByRole("button", { name: "Read my renewal" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name }).click();
  await page.getByRole("button", { name: /changes since last year/ }).click();

  await expect(page.getByRole("heading", { name: "Excess", exact: true })).toBeVisible();
  await expect(page.getByText("Changed · up £25")).toBeVisible();
  await expect(page.getByLabel("Last year: £75", { exact: true })).toBeVisible();
  await expect(page.getByLabel("This year: £100", { exact: true })).toBeVisible();
});

test("the same file as its own renewal gives Nothing changed", async ({ page }) => {
  const account = await createAccount();
  const { id: previousVersionId } = await addPolicy(account, "travel");
  const { id } = await addPolicy(account, "travel", { previousVersionId });

  await openApp(page, account, `/policies/${id}/changes`);

  await expect(page.getByRole("heading", { name: "Nothing changed", exact: true })).toBeVisible();
});

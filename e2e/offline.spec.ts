import { addPolicy, createAccount } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import { restartOffline } from "./support/network";

test("acceptance check 11: offline, Ask is disabled and policies stay readable", async ({
  page,
}) => {
  const account = await createAccount();
  const { id, name } = await addPolicy(account, "travel");
  await openApp(page, account, `/policies/${id}`);
  await expect(page.getByText("Excess (you pay)")).toBeVisible();

  await restartOffline(page, "/ask");

  await expect(page.getByText("You're offline. Connect to ask a question.")).toBeVisible();
  await expect(page.getByLabel("Your question", { exact: true })).not.toBeEditable();
  await page.getByRole("tab", { name: "Policies" }).click();
  await page.getByRole("button", { name }).click();
  await expect(page.getByRole("button", { name: /Excess \(you pay\).*£75/ })).toBeVisible();
});

test("a page that was viewed stays readable after a restart offline", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  const excessButton = page.getByRole("button", { name: "Excess (you pay)" });
  const pageImage = page.frameLocator("iframe").getByRole("img");
  await openApp(page, account, `/policies/${id}`);
  await excessButton.click();
  await expect(pageImage).toBeVisible();

  await restartOffline(page, `/policies/${id}`);
  await excessButton.click();

  await expect(pageImage).toHaveJSProperty("naturalWidth", 1600);
});

import { addPolicy, createAccount } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import { choosePolicyAction } from "./support/policy-menu";

test("a corrected premium shows in the monthly total", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  await openApp(page, account, `/policies/${id}`);

  await choosePolicyAction(page, "Edit details");
  await page.getByLabel("Premium", { exact: true }).fill("£1,200.60");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("£100.05", { exact: true })).toBeVisible();
});

test("a policy marked as ended leaves the monthly total", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  await openApp(page, account, `/policies/${id}`);

  await choosePolicyAction(page, "Mark as ended");
  await page.getByRole("button", { name: "Mark as ended" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("Leaves out 1 policy that ended.")).toBeVisible();
});

test("linking a policy as a renewal compares the two", async ({ page }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "travel");
  const { id } = await addPolicy(account, "travel-renewal");
  await openApp(page, account, `/policies/${id}`);

  await choosePolicyAction(page, "Link as a renewal");
  await page.getByRole("dialog").getByRole("radio").click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: /\d changes since last year/ })).toBeVisible();
});

test("removing the schedule removes the figures that came from it", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, ["car-schedule", "car-booklet"]);
  await openApp(page, account, `/policies/${id}`);

  await page.getByRole("button", { name: "Remove car-schedule.pdf" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();

  await expect(page.getByRole("button", { name: "Add premium" })).toBeVisible();
});

test("deleting the only policy returns to the empty list", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  await openApp(page, account, `/policies/${id}`);

  await choosePolicyAction(page, "Delete");
  await page.getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("No policies yet")).toBeVisible();
});

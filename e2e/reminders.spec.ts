import { addPolicy, createAccount } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import {
  blockNotifications,
  enableReminder,
  listEnabledReminders,
  listScheduledNotifications,
} from "./support/reminders";

const END_DATE = "2099-07-15";

async function createAccountWithPolicy() {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  await account.api.patch(`/policies/${id}`, { data: { endDate: END_DATE } });
  return { account, policyId: id };
}

test("acceptance check 12: a second reminder on the free plan opens the Paywall and stays off", async ({
  page,
}) => {
  const account = await createAccount("premium");
  const travel = await addPolicy(account, "travel");
  const contents = await addPolicy(account, "contents");
  await enableReminder(account, travel.id);
  await openApp(page, await createAccount("free", account.email), "/alerts");

  await page.getByRole("switch", { name: `Reminder for ${contents.name}` }).click();

  await expect(
    page.getByText("The free plan has one reminder, and you're using it."),
  ).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("switch", { checked: true })).toHaveAccessibleName(
    `Reminder for ${travel.name}`,
  );
  expect(await listEnabledReminders(account)).toMatchObject([{ policyId: travel.id }]);
});

test("a reminder is scheduled for 09:00 local time", async ({ page }) => {
  const { account } = await createAccountWithPolicy();
  await openApp(page, account, "/alerts");

  await page.getByRole("switch").click();
  await page.getByRole("radio", { name: "7 days" }).click();

  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ fireAt: "2099-07-08T08:00:00.000Z" }]);
});

test.describe("after travelling to another time zone", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a reminder moves to 09:00 there", async ({ page }) => {
    const { account, policyId } = await createAccountWithPolicy();
    await enableReminder(account, policyId, 7);

    await openApp(page, account, "/alerts");

    await expect(page.getByText(/^Reminds you 8 Jul.* at 9:00$/)).toBeVisible();
    expect(await listEnabledReminders(account)).toMatchObject([{ timeZone: "Asia/Tokyo" }]);
  });
});

test("with notifications refused, a reminder is saved and a banner explains", async ({ page }) => {
  const { account } = await createAccountWithPolicy();
  await blockNotifications(page);
  await openApp(page, account, "/alerts");

  await page.getByRole("switch").click();

  await expect(page.getByText("Notifications are off. Your reminders are saved")).toBeVisible();
  expect(await listEnabledReminders(account)).toHaveLength(1);
});

test("an alert behind the bell opens its policy", async ({ page }) => {
  const { account, policyId } = await createAccountWithPolicy();
  await openApp(page, account);
  await page.getByRole("button", { name: "Alerts, 1 unread" }).click();

  await page.getByRole("button", { name: /is ready to read/ }).click();

  await expect(page).toHaveURL(`/policies/${policyId}`);
});

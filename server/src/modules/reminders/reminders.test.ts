import { expect, it } from "vitest";
import { createAccountWithPolicy } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

async function listReminders(account) {
  return (await account.getJson("/reminders")).reminders;
}

it("follows an edited end date", async () => {
  const account = await createAccountWithPolicy(server, "free");
  await account.saveReminder(account.policy, { leadDays: 14 });

  await account.updatePolicy(account.policy, { endDate: "2090-01-20" });

  expect(await listReminders(account)).toMatchObject([{ fireAt: "2090-01-06T09:00:00.000Z" }]);
});

it("changes its lead time without counting as a second reminder", async () => {
  const account = await createAccountWithPolicy(server, "free");
  await account.saveReminder(account.policy);

  await account.saveReminder(account.policy, { leadDays: 30 });

  expect(await listReminders(account)).toMatchObject([{ leadDays: 30, enabled: true }]);
});

it("moves to the renewal", async () => {
  const account = await createAccountWithPolicy(server, "free");
  await account.saveReminder(account.policy);

  const renewal = await account.addPolicy("travel-renewal", {
    previousVersionId: account.policy.id,
  });

  expect(await listReminders(account)).toMatchObject([
    { policyId: renewal.id, endDate: renewal.endDate },
  ]);
});

it("is deleted with its policy", async () => {
  const account = await createAccountWithPolicy(server, "free");
  await account.saveReminder(account.policy);

  await account.api.delete(`/policies/${account.policy.id}`);

  expect(await listReminders(account)).toEqual([]);
});

it("cannot be enabled without an end date", async () => {
  const account = await createAccountWithPolicy(server, "free");
  await account.updatePolicy(account.policy, { endDate: null });

  expect((await account.saveReminder(account.policy)).body.code).toBe("end_date_missing");
});

it.each([{ leadDays: 10 }, { timeZone: "Mars/Olympus" }])("refuses %j", async (settings) => {
  const account = await createAccountWithPolicy(server, "free");

  expect((await account.saveReminder(account.policy, settings)).body.code).toBe("invalid_request");
});

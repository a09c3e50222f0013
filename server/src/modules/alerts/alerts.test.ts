import { addMinutes, subDays } from "date-fns";
import { describe, expect, it, vi } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { createRecipeFile } from "../../../test/upload-files.ts";
import { formatUtcDate } from "../../dates.ts";
import { raiseEndingAlerts, raiseReminderAlerts } from "./scheduled-alerts.service.ts";

const server = await startTestServer();

async function listAlerts(account, kind) {
  return (await account.getJson("/alerts")).alerts.filter((alert) => alert.kind === kind);
}

it.each([
  ["policy_ready", "travel"],
  ["policy_failed", await createRecipeFile()],
])("raises an unread %s alert for a free user", async (kind, file) => {
  const account = await createAccount(server, "free");

  const policy = await account.addPolicy(file);

  expect(await listAlerts(account, kind)).toMatchObject([{ policyId: policy.id, isRead: false }]);
});

describe("marking as read", () => {
  it.each([
    ["the alert's user", true],
    ["another user", false],
  ])("by %s sets isRead to %s", async (_description, isOwnAlert) => {
    const account = await createAccount(server);
    await account.addPolicy("travel");
    const [alert] = await listAlerts(account, "policy_ready");
    const caller = isOwnAlert ? account : await createAccount(server);

    await caller.api.post("/alerts/read").send({ alertIds: [alert.id] });

    expect(await listAlerts(account, "policy_ready")).toMatchObject([{ isRead: isOwnAlert }]);
  });
});

describe("an overlap", () => {
  it("raises one alert however often the analysis runs", async () => {
    const account = await createAccount(server);
    await account.addPolicy("contents");
    await account.addPolicy("phone");

    await account.addPolicy("pet");

    expect(await listAlerts(account, "overlap")).toHaveLength(1);
  });

  it("raises no alert when a policy has ended", async () => {
    const account = await createAccount(server);
    await account
      .updatePolicy(await account.addPolicy("contents"), {
        endDate: formatUtcDate(subDays(new Date(), 1)),
      })
      .expect(200);

    await account.addPolicy("phone");

    expect(await listAlerts(account, "overlap")).toEqual([]);
  });
});

describe.each([
  ["premium", 1],
  ["free", 0],
])("the %s plan", (plan, expectedCount) => {
  it(`gets ${expectedCount} alerts for a renewal's changes`, async () => {
    const account = await createAccount(server, plan);
    const previous = await account.addPolicy("travel");

    await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

    expect(await listAlerts(account, "renewal_change")).toHaveLength(expectedCount);
  });

  it(`gets ${expectedCount} alerts for a policy that is about to end`, async () => {
    const account = await createAccount(server, plan);
    const policy = await account.addPolicy("travel");

    await raiseEndingAlerts(server.db, subDays(new Date(policy.endDate), 2));

    expect(await listAlerts(account, "policy_ending")).toHaveLength(expectedCount);
  });
});

it("raises no ending alert for a policy that has been renewed", async () => {
  const account = await createAccount(server);
  const previous = await account.addPolicy("travel");
  await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

  await raiseEndingAlerts(server.db, subDays(new Date(previous.endDate), 2));

  expect(await listAlerts(account, "policy_ending")).toEqual([]);
});

it("raises no ending alert when the newest version has already ended", async () => {
  const account = await createAccount(server);
  const previous = await account.addPolicy("travel-renewal");
  await account.addPolicy("travel", { previousVersionId: previous.id });
  const now = subDays(new Date(previous.endDate), 2);
  vi.setSystemTime(now);
  await account.setPlan("premium");
  await account.signIn();

  await raiseEndingAlerts(server.db, now);

  expect(await listAlerts(account, "policy_ending")).toEqual([]);
});

describe("a reminder", () => {
  it.each([
    [-1, 0],
    [1, 1],
  ])("%i minutes from its time has raised %i alerts", async (minutes, expectedCount) => {
    const account = await createAccount(server, "free");
    const { body: reminder } = await account.saveReminder(await account.addPolicy("travel"));

    await raiseReminderAlerts(server.db, addMinutes(reminder.fireAt, minutes));

    expect(await listAlerts(account, "reminder")).toHaveLength(expectedCount);
  });

  it("never fires for a time that had passed when it was set", async () => {
    const account = await createAccount(server, "free");
    await account
      .saveReminder(await account.addPolicy("car-schedule"), { leadDays: 30 })
      .expect(200);

    await raiseReminderAlerts(server.db, new Date());

    expect(await listAlerts(account, "reminder")).toEqual([]);
  });
});

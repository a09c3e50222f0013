import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";
import { createFakeReceiptVerifier } from "../../../dev/receipt-verifier.fake.ts";
import { advanceClock, createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { renewDueSubscriptions } from "./subscriptions.service.ts";

const server = await startTestServer({ receiptVerifier: createFakeReceiptVerifier() });

function createReceipt(overrides) {
  return JSON.stringify({
    subscriptionId: randomUUID(),
    planId: "monthly",
    purchasedAt: new Date(),
    hasTrial: true,
    autoRenews: true,
    ...overrides,
  });
}

function submitReceipt(account, receipt) {
  return account.api.post("/subscription/receipts").send({ receipt });
}

async function createSubscriber(receiptOverrides) {
  const account = await createAccount(server, "free");
  const receipt = createReceipt(receiptOverrides);
  await submitReceipt(account, receipt).expect(200);
  return { ...account, receipt };
}

async function returnAfterDays(account, days) {
  advanceClock({ days });
  await account.signIn();
}

it.each([
  [{ hasTrial: true }, 6, "trial"],
  [{ hasTrial: true }, 8, "premium"],
  [{ hasTrial: true, autoRenews: false }, 8, "free"],
  [{ hasTrial: false }, 0, "premium"],
  [{ hasTrial: false }, 40, "premium"],
  [{ hasTrial: false, autoRenews: false }, 40, "free"],
])(
  "gives a receipt with %j after %i days the plan %s",
  async (receiptOverrides, days, expectedPlan) => {
    const account = await createSubscriber(receiptOverrides);

    await returnAfterDays(account, days);

    expect((await account.getJson("/account")).plan).toBe(expectedPlan);
  },
);

it("renews a subscription without a request from its user", async () => {
  const account = await createSubscriber();
  await returnAfterDays(account, 8);

  await renewDueSubscriptions(server.dependencies);

  expect((await account.api.post("/household/invites")).status).toBe(200);
});

it("renews a subscription after an outage of the store", async () => {
  const account = await createSubscriber();
  await returnAfterDays(account, 8);
  vi.spyOn(server.receiptVerifier, "verifyReceipt").mockRejectedValueOnce(new Error("ETIMEDOUT"));
  await account.getJson("/account");

  expect((await account.getJson("/account")).plan).toBe("premium");
});

it("grants the trial once", async () => {
  const account = await createSubscriber({ autoRenews: false });
  await returnAfterDays(account, 8);

  expect((await submitReceipt(account, createReceipt())).body.code).toBe("trial_used");
});

it("restores a running trial", async () => {
  const account = await createSubscriber();

  expect((await submitReceipt(account, account.receipt)).body.plan).toBe("trial");
});

it("refuses another account's receipt", async () => {
  const { receipt } = await createSubscriber();

  expect((await submitReceipt(await createAccount(server, "free"), receipt)).body.code).toBe(
    "receipt_in_use",
  );
});

it("refuses a receipt that the verifier does not accept", async () => {
  expect((await submitReceipt(await createAccount(server, "free"), "premium")).body.code).toBe(
    "receipt_invalid",
  );
});

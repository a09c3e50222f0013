import pg from "pg";
import { expect, it, vi } from "vitest";
import { createAccount } from "../test/accounts.ts";
import { startTestServer } from "../test/test-server.ts";

const server = await startTestServer();

async function createAccountWithPolicies(sampleNames) {
  const account = await createAccount(server);
  let policy;
  for (const sampleName of sampleNames) {
    policy = await account.addPolicy(sampleName);
    await account.saveReminder(policy);
    await account.askQuestion();
  }
  return { ...account, policy };
}

async function countQueries(sendRequest) {
  const querySpy = vi.spyOn(pg.Client.prototype, "query").mockClear();
  await sendRequest().expect(200);
  return querySpy.mock.calls.length;
}

const smallAccount = await createAccountWithPolicies(["travel"]);
const largeAccount = await createAccountWithPolicies([
  "travel",
  "phone",
  "contents",
  "pet",
  "car-schedule",
  "travel",
]);

it.each([
  ["the policy list", ({ api }) => api.get("/policies")],
  ["a policy", ({ api, policy }) => api.get(`/policies/${policy.id}`)],
  ["an answer", ({ askQuestion }) => askQuestion()],
  ["the question history", ({ api }) => api.get("/questions")],
  ["the insights", ({ api }) => api.get("/insights")],
  ["the reminders", ({ api }) => api.get("/reminders")],
  ["the alerts", ({ api }) => api.get("/alerts")],
  ["the account", ({ api }) => api.get("/account")],
])(
  "runs as many queries for %s with six policies as with one",
  async (_description, sendRequest) => {
    const expectedCount = await countQueries(() => sendRequest(smallAccount));

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countQueries(() => sendRequest(largeAccount))).toBe(expectedCount);
  },
);

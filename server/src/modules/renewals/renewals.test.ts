import { expect, it } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

async function createRenewal(renewalSample = "travel-renewal") {
  const account = await createAccount(server, "free");
  const previous = await account.addPolicy("travel");
  const renewal = await account.addPolicy(renewalSample, { previousVersionId: previous.id });
  return {
    account,
    previous,
    renewal,
    getComparison: () => account.getJson(`/policies/${renewal.id}/changes`),
  };
}

function findExcessChange({ changes }) {
  return changes.find((change) => change.field === "Excess");
}

it("lists a higher excess with both values and both quotes", async () => {
  const { getComparison } = await createRenewal();

  expect(findExcessChange(await getComparison())).toMatchObject({
    change: "changed",
    oldValue: "£75",
    newValue: "£100",
    oldQuote: expect.stringContaining("£75"),
    newQuote: expect.stringContaining("£100"),
  });
});

it("finds no change in the same file", async () => {
  const { getComparison } = await createRenewal("travel");

  expect(await getComparison()).toMatchObject({ summary: "Nothing changed.", changes: [] });
});

it("compares again after a correction", async () => {
  const { account, renewal, getComparison } = await createRenewal();

  await account.updatePolicy(renewal, { excessAmount: 150 });

  expect(findExcessChange(await getComparison())).toMatchObject({
    newValue: "£150",
    newQuote: null,
  });
});

it("adds a renewal card to the insights", async () => {
  const { account, previous, renewal } = await createRenewal();

  expect((await account.getJson("/insights")).insights).toMatchObject([
    { kind: "renewal_change", policyIds: [renewal.id, previous.id] },
  ]);
});

it("has nothing to compare once the previous version is deleted", async () => {
  const { account, previous, renewal } = await createRenewal();

  await account.api.delete(`/policies/${previous.id}`);

  expect((await account.api.get(`/policies/${renewal.id}/changes`)).body.code).toBe(
    "no_previous_version",
  );
});

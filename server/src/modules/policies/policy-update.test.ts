import { describe, expect, it } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();
const account = await createAccount(server);

function getEvidenceFields(policy) {
  return policy.fieldEvidence.map((evidence) => evidence.field);
}

describe("validation", async () => {
  const policy = await account.addPolicy("travel");

  it.each([
    [{ name: " " }, "invalid_request"],
    [{ name: "x".repeat(61) }, "invalid_request"],
    [{ premiumAmount: -1 }, "invalid_request"],
    [{ currency: "POUNDS" }, "invalid_request"],
    [{ endDate: "2030-02-30" }, "invalid_request"],
    [{ selectedTier: "Platinum" }, "invalid_request"],
    [{ status: "ready" }, "invalid_request"],
    [{ endDate: policy.startDate }, "invalid_period"],
  ])("refuses %j with %s", async (update, expectedCode) => {
    expect((await account.updatePolicy(policy, update)).body.code).toBe(expectedCode);
  });

  it("keeps markup in a name as text", async () => {
    const name = `<b>"Sam's"</b>; --`;

    expect((await account.updatePolicy(policy, { name })).body.name).toBe(name);
  });
});

describe("a correction", () => {
  it.each([
    { name: "Holidays" },
    { premiumAmount: 90.5 },
    { excessAmount: null },
    { type: "health" },
  ])("%j survives a new extraction", async (update) => {
    const policy = await account.addPolicy("travel");
    await account.updatePolicy(policy, update).expect(200);

    await account.uploadFiles(["travel"], {}, `/policies/${policy.id}/documents`);
    await server.runJobs();

    expect(await account.getJson(`/policies/${policy.id}`)).toMatchObject({
      status: "ready",
      ...update,
    });
  });

  it("made during processing survives it", async () => {
    const { body: policy } = await account.uploadFiles(["travel"]);
    await account.updatePolicy(policy, { premiumAmount: 1 });

    await server.runJobs();

    expect((await account.getJson(`/policies/${policy.id}`)).premiumAmount).toBe(1);
  });

  it("drops the quote of the replaced value", async () => {
    const { body } = await account.updatePolicy(await account.addPolicy("travel"), {
      excessAmount: 80,
    });

    expect(getEvidenceFields(body)).not.toContain("excessAmount");
  });

  it("keeps the quote of a value that is saved unchanged", async () => {
    const { body } = await account.updatePolicy(await account.addPolicy("travel"), {
      excessAmount: 75,
    });

    expect(getEvidenceFields(body)).toContain("excessAmount");
  });
});

describe("the tier", () => {
  it("is the one that the schedule names", async () => {
    expect((await account.addPolicy(["car-schedule", "car-booklet"])).selectedTier).toBe("Plus");
  });

  it("can be chosen when no schedule names one", async () => {
    const policy = await account.addPolicy("car-booklet");

    const { body } = await account.updatePolicy(policy, { selectedTier: "Plus" });

    expect(body.selectedTier).toBe("Plus");
  });
});

describe("linking", () => {
  it("makes a policy the renewal of another", async () => {
    const renewal = await account.addPolicy("travel-renewal");
    const previous = await account.addPolicy("travel");

    const { body } = await account.updatePolicy(renewal, { previousVersionId: previous.id });

    expect(body.versions).toMatchObject([{ id: renewal.id }, { id: previous.id }]);
  });

  it("keeps the renewal's reminder", async () => {
    const renewal = await account.addPolicy("travel-renewal");
    const previous = await account.addPolicy("travel");
    await account.saveReminder(renewal);

    await account.updatePolicy(renewal, { previousVersionId: previous.id });

    expect((await account.getJson("/reminders")).reminders).toMatchObject([
      { policyId: renewal.id, enabled: true },
    ]);
  });

  it("is undone by a null previousVersionId", async () => {
    const previous = await account.addPolicy("travel");
    const renewal = await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

    const { body } = await account.updatePolicy(renewal, { previousVersionId: null });

    expect(body.versions).toMatchObject([{ id: renewal.id }]);
  });

  it("refuses a cycle", async () => {
    const previous = await account.addPolicy("travel");
    const renewal = await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

    const response = await account.updatePolicy(previous, { previousVersionId: renewal.id });

    expect(response.body.code).toBe("invalid_request");
  });
});

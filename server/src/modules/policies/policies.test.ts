import { describe, expect, it } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

describe("a processed policy", async () => {
  const account = await createAccount(server);
  const policy = await account.addPolicy("travel");

  it("has the summary of its schedule", () => {
    expect(policy).toMatchObject({
      status: "ready",
      type: "travel",
      premiumAmount: 84,
      premiumPeriod: "year",
      currency: "GBP",
      excessAmount: 75,
    });
  });

  it("is found by its id in upper case", async () => {
    expect((await account.api.get(`/policies/${policy.id.toUpperCase()}`)).body.id).toBe(policy.id);
  });

  it("gives only the last four characters of its number", () => {
    expect(policy.policyNumberLast4).toBe("4821");
    expect(policy).not.toHaveProperty("policyNumber");
  });

  it.each(["covered", "excluded", "limit"])("has items of kind %s", (kind) => {
    expect(policy.coverageItems).toContainEqual(expect.objectContaining({ kind }));
  });

  it("gives a summary figure its quote and highlight", () => {
    const [source] = policy.fieldEvidence.find(({ field }) => field === "excessAmount").sources;

    expect(source.quote).toContain("£75");
    expect(source.boxes).not.toHaveLength(0);
  });
});

describe("the policy list", () => {
  it("is empty for a new account", async () => {
    expect(await (await createAccount(server)).getJson("/policies")).toEqual({ policies: [] });
  });

  it("has one entry for a policy and its renewal", async () => {
    const account = await createAccount(server);
    const previous = await account.addPolicy("travel");
    const renewal = await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

    const { policies } = await account.getJson("/policies");

    expect(policies).toMatchObject([{ id: renewal.id, previousVersionId: previous.id }]);
  });

  it("marks the version in force as current while its renewal has not started", async () => {
    const account = await createAccount(server);
    const previous = await account.addPolicy("travel");

    const { versions } = await account.addPolicy("travel-renewal", {
      previousVersionId: previous.id,
    });

    expect(versions.filter((version) => version.isCurrent)).toMatchObject([{ id: previous.id }]);
  });
});

it("answers 404 to a malformed policy id", async () => {
  expect((await (await createAccount(server)).api.get("/policies/1")).status).toBe(404);
});

describe("deleting a policy", () => {
  it("leaves no row that refers to it", async () => {
    const account = await createAccount(server);
    await account.addPolicy("contents");
    const policy = await account.addPolicy("phone");
    const question = await account.askQuestion();

    await account.api.delete(`/policies/${policy.id}`).expect(204);

    expect(await dumpDatabase(server)).not.toMatch(
      new RegExp([policy.id, policy.documents[0].id, question.body.id].join("|")),
    );
  });

  it("removes an answer that states only its corrected value", async () => {
    const account = await createAccount(server);
    const policy = await account.addPolicy("travel");
    await account.updatePolicy(policy, { premiumAmount: 123.45 });
    await account.askQuestion("What is my premium?").expect(/£123\.45/);

    await account.api.delete(`/policies/${policy.id}`);

    expect(await dumpDatabase(server)).not.toContain("£123.45");
  });

  it("removes its file and page images", async () => {
    const account = await createAccount(server);
    const policy = await account.addPolicy("phone");
    await account.api.get(`/documents/${policy.documents[0].id}/pages/1`).expect(200);

    await account.api.delete(`/policies/${policy.id}`);

    expect((await server.listStoredPaths()).join()).not.toContain(policy.documents[0].id);
  });

  it.each([
    ["one", 1],
    ["all", 0],
  ])("with versions=%s leaves %i of its earlier versions", async (versions, expectedCount) => {
    const account = await createAccount(server);
    const previous = await account.addPolicy("travel");
    const renewal = await account.addPolicy("travel-renewal", { previousVersionId: previous.id });

    await account.api.delete(`/policies/${renewal.id}`).query({ versions });

    expect((await account.getJson("/policies")).policies).toHaveLength(expectedCount);
  });
});

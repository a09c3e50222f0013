import { describe, expect, it } from "vitest";
import {
  addHouseholdMember,
  countSuccesses,
  createAccount,
  createHousehold,
  sendInParallel,
} from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

async function listPolicies(account) {
  return (await account.getJson("/policies")).policies;
}

describe("sharing", () => {
  it("includes the policies that the owner had before inviting", async () => {
    const owner = await createAccount(server);
    await owner.addPolicy("travel");

    const member = await addHouseholdMember(server, owner);

    expect(await listPolicies(member)).toMatchObject([{ isOwner: false, ownerEmail: owner.email }]);
  });

  it("includes the owner's new policy", async () => {
    const { owner, member } = await createHousehold(server);

    await owner.addPolicy("travel");

    expect(await listPolicies(member)).toHaveLength(1);
  });

  it("leaves out a member's policy by default", async () => {
    const { owner, member } = await createHousehold(server);

    await member.addPolicy("phone");

    expect(await listPolicies(owner)).toEqual([]);
  });

  it("finds an overlap across the household", async () => {
    const { owner, member } = await createHousehold(server);
    await owner.addPolicy("contents");

    await member.updatePolicy(await member.addPolicy("phone"), { isShared: true });

    expect((await owner.getJson("/insights")).insights).toContainEqual(
      expect.objectContaining({ kind: "overlap" }),
    );
  });

  it("leaves out question history", async () => {
    const { owner, member } = await createHousehold(server);
    await owner.addPolicy("travel");

    await member.askQuestion().expect(200);

    expect((await owner.getJson("/questions")).questions).toEqual([]);
  });

  it("leaves out the open invite", async () => {
    const { owner, member } = await createHousehold(server);
    await owner.api.post("/household/invites");

    expect((await member.getJson("/household")).household.invite).toBeNull();
  });
});

describe("a free member's questions", () => {
  it("are unlimited when they include a shared policy", async () => {
    const { owner, member } = await createHousehold(server);
    await owner.addPolicy("travel");

    expect(countSuccesses(await sendInParallel(11, () => member.askQuestion()))).toBe(11);
  });

  it("are counted when they are only about the member's own policy", async () => {
    const { member } = await createHousehold(server);
    await member.addPolicy("phone");

    expect((await member.askQuestion()).body.remainingQuestionCount).toBe(9);
  });
});

describe("after the owner's downgrade a member", async () => {
  const { owner, member } = await createHousehold(server);
  const policy = await owner.addPolicy("travel");
  await owner.setPlan("free");

  it("still reads the shared policy", async () => {
    expect((await member.api.get(`/policies/${policy.id}`)).status).toBe(200);
  });

  it("cannot ask about it", async () => {
    expect((await member.askQuestion()).body.code).toBe("household_read_only");
  });
});

describe.each([
  ["unsharing", ({ owner, policy }) => owner.updatePolicy(policy, { isShared: false })],
  ["leaving", ({ member }) => member.api.delete(`/household/members/${member.id}`)],
  ["removal", ({ owner, member }) => owner.api.delete(`/household/members/${member.id}`)],
  ["the owner's leaving", ({ owner }) => owner.api.delete(`/household/members/${owner.id}`)],
])("after %s", (_description, endSharing) => {
  it.each(["/policies", "/insights", "/alerts", "/reminders", "/questions"])(
    "the policy disappears from %s",
    async (route) => {
      const owner = await createAccount(server);
      const member = await addHouseholdMember(server, owner, "premium");
      const policy = await owner.addPolicy("contents");
      await member.addPolicy("phone");
      await member.saveReminder(policy);
      await member.askQuestion();
      const policyPattern = new RegExp(`${policy.id}|${policy.name}`);
      await member.api.get(route).expect(policyPattern);

      await endSharing({ owner, member, policy });

      expect((await member.api.get(route).expect(200)).text).not.toMatch(policyPattern);
    },
  );
});

it("hides an answer that states only a corrected value after unsharing", async () => {
  const { owner, member } = await createHousehold(server);
  const policy = await owner.addPolicy("travel");
  await owner.updatePolicy(policy, { premiumAmount: 123.45 });
  await member.askQuestion("What is my premium?").expect(/£123\.45/);

  await owner.updatePolicy(policy, { isShared: false });

  expect((await member.getJson("/questions")).questions).toEqual([]);
});

it("takes a member's shared policy back when they leave", async () => {
  const { owner, member } = await createHousehold(server);
  await member.updatePolicy(await member.addPolicy("phone"), { isShared: true });

  await member.api.delete(`/household/members/${member.id}`);

  expect(await listPolicies(owner)).toEqual([]);
});

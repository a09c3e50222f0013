import { describe, expect, it, vi } from "vitest";
import {
  countSuccesses,
  createAccount,
  createAccountWithPolicy,
  sendInParallel,
} from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { createBlankPhotoFile, createRecipeFile } from "../../../test/upload-files.ts";

const server = await startTestServer();

async function createDowngradedAccount() {
  const account = await createAccount(server);
  const policies = [await account.addPolicy("travel"), await account.addPolicy("contents")];
  await account.setPlan("free");
  return { ...account, policies };
}

async function getUsage(account) {
  return (await account.getJson("/account")).usage;
}

describe("the policy limit", () => {
  it("refuses a second policy and names the limit", async () => {
    const account = await createAccountWithPolicy(server, "free");

    const response = await account.uploadFiles(["pet"]);

    expect(response).toMatchObject({
      status: 403,
      body: { code: "limit_reached", limit: "policies" },
    });
  });

  it("accepts exactly one of 20 parallel uploads", async () => {
    const account = await createAccount(server, "free");

    expect(countSuccesses(await sendInParallel(20, () => account.uploadFiles(["pet"])))).toBe(1);
  });

  it("allows a renewal", async () => {
    const account = await createAccountWithPolicy(server, "free");

    expect(
      (await account.uploadFiles(["travel-renewal"], { previousVersionId: account.policy.id }))
        .status,
    ).toBe(200);
  });

  it("does not count a failed policy", async () => {
    const account = await createAccount(server, "free");
    await account.addPolicy(await createRecipeFile());

    expect((await account.uploadFiles(["travel"])).status).toBe(200);
  });

  it("refuses the retry of a failed policy beside a ready one", async () => {
    const account = await createAccount(server, "free");
    const failedPolicy = await account.addPolicy(await createRecipeFile());
    await account.addPolicy("travel");

    expect((await account.api.post(`/policies/${failedPolicy.id}/retry`)).body.limit).toBe(
      "policies",
    );
  });

  it("refuses to split a chain in two", async () => {
    const account = await createAccountWithPolicy(server, "free");
    const renewal = await account.addPolicy("pet", { previousVersionId: account.policy.id });

    expect((await account.updatePolicy(renewal, { previousVersionId: null })).body.limit).toBe(
      "policies",
    );
  });
});

describe("the PDF limit", () => {
  it("stops at exactly five under 20 parallel uploads", async () => {
    const account = await createAccountWithPolicy(server, "free");

    await sendInParallel(20, () =>
      account.uploadFiles(["travel"], {}, `/policies/${account.policy.id}/documents`),
    );

    expect((await getUsage(account)).pdfs).toEqual({ used: 5, limit: 5 });
  });

  it("does not count photos", async () => {
    const account = await createAccount(server, "free");

    const response = await account.uploadFiles([
      ...Array(5).fill("pet"),
      await createBlankPhotoFile(),
    ]);

    expect(response.status).toBe(200);
  });
});

describe("the question limit", () => {
  it("reports the remaining count", async () => {
    const account = await createAccountWithPolicy(server, "free");

    expect((await account.askQuestion()).body.remainingQuestionCount).toBe(9);
  });

  it("counts a question that finds nothing", async () => {
    const account = await createAccountWithPolicy(server, "free");

    const { body } = await account.askQuestion("Is subsidence of my greenhouse covered?");

    expect(body).toMatchObject({ citations: [], remainingQuestionCount: 9 });
  });

  it("answers exactly ten of 20 parallel questions", async () => {
    const account = await createAccountWithPolicy(server, "free");

    const responses = await sendInParallel(20, () => account.askQuestion());

    expect(countSuccesses(responses)).toBe(10);
  });

  it("does not count a refused question", async () => {
    const account = await createAccountWithPolicy(server, "free");

    await sendInParallel(11, () => account.askQuestion());

    expect((await getUsage(account)).questions.used).toBe(10);
  });

  it("does not count a question whose answering fails", async () => {
    const account = await createAccountWithPolicy(server, "free");
    vi.spyOn(server.policyIndexCache, "get").mockImplementation(() => {
      throw new Error("answering failed");
    });

    await account.askQuestion().expect(500);

    expect((await getUsage(account)).questions.used).toBe(0);
  });

  it("starts again with the UTC month", async () => {
    vi.setSystemTime("2031-03-31T23:59:00Z");
    const account = await createAccountWithPolicy(server, "free");
    await sendInParallel(10, () => account.askQuestion());
    vi.setSystemTime("2031-04-01T00:00:00Z");

    expect((await account.askQuestion()).body.remainingQuestionCount).toBe(9);
  });

  it("does not apply to Premium", async () => {
    const account = await createAccountWithPolicy(server, "free");
    await account.setPlan("premium");

    expect(countSuccesses(await sendInParallel(11, () => account.askQuestion()))).toBe(11);
  });
});

describe("the reminder limit", () => {
  it("refuses a second reminder", async () => {
    const { policies, saveReminder } = await createDowngradedAccount();
    await saveReminder(policies[0]);

    expect((await saveReminder(policies[1])).body.limit).toBe("reminders");
  });

  it("keeps exactly one enabled under 20 parallel requests", async () => {
    const account = await createDowngradedAccount();

    await sendInParallel(20, (index) => account.saveReminder(account.policies[index % 2]));

    expect((await getUsage(account)).reminders.used).toBe(1);
  });

  it("allows another reminder once the first is off", async () => {
    const { policies, saveReminder } = await createDowngradedAccount();
    await saveReminder(policies[0]);
    await saveReminder(policies[0], { enabled: false });

    expect((await saveReminder(policies[1])).status).toBe(200);
  });
});

describe("after a downgrade", () => {
  it("every policy stays readable", async () => {
    const account = await createDowngradedAccount();

    expect((await account.getJson("/policies")).policies).toHaveLength(2);
  });

  it("a new upload is refused", async () => {
    expect((await (await createDowngradedAccount()).uploadFiles(["pet"])).body.code).toBe(
      "limit_reached",
    );
  });
});

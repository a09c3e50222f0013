import { unzipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { createAccount, createHousehold } from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";
import { createSampleFile } from "../../../test/upload-files.ts";
import { sendSignInMail } from "../auth/email-sign-in.service.ts";

const server = await startTestServer();

async function downloadExport(account) {
  const response = await account.api.get("/account/export").responseType("blob").expect(200);
  const { "coverlight.json": json, ...files } = unzipSync(response.body);
  return { data: JSON.parse(Buffer.from(json)), files };
}

describe("deleting an account", () => {
  it("leaves no row and no file", async () => {
    const expectedState = [await dumpDatabase(server), await server.listStoredPaths()];
    const account = await createAccount(server);
    await sendSignInMail(server.dependencies, account.email);
    await account.api.post("/household/invites");
    const previous = await account.addPolicy("travel");
    await account.saveReminder(
      await account.addPolicy("travel-renewal", { previousVersionId: previous.id }),
    );
    await account.api.get(`/documents/${previous.documents[0].id}/pages/1`);
    await account.setPlan("free");
    await account.askQuestion();

    await account.api.delete("/account").expect(204);

    expect([await dumpDatabase(server), await server.listStoredPaths()]).toEqual(expectedState);
  });

  it("ends its sessions", async () => {
    const account = await createAccount(server);

    await account.api.delete("/account");

    expect((await account.api.get("/policies")).status).toBe(401);
  });

  it("removes what members derived from its policies", async () => {
    const { owner, member } = await createHousehold(server);
    const policy = await owner.addPolicy("contents");
    await member.addPolicy("phone");
    const question = await member.askQuestion();

    await owner.api.delete("/account");

    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`${policy.id}|${question.body.id}`));
  });

  it("keeps a member's own policy", async () => {
    const { owner, member } = await createHousehold(server);
    await member.updatePolicy(await member.addPolicy("phone"), { isShared: true });

    await owner.api.delete("/account");

    expect((await member.getJson("/policies")).policies).toMatchObject([
      { isOwner: true, householdId: null },
    ]);
  });
});

describe("the export", () => {
  it("holds the original file", async () => {
    const account = await createAccount(server);
    const file = await createSampleFile("travel");
    const policy = await account.addPolicy(file);

    const { files } = await downloadExport(account);

    expect(file.bytes.equals(files[`documents/${policy.documents[0].id}/travel.pdf`])).toBe(true);
  });

  it("holds the account's data as JSON", async () => {
    const account = await createAccount(server);
    await account.addPolicy("travel");
    await account.askQuestion("What's my excess?");

    const { data } = await downloadExport(account);

    expect(data).toMatchObject({
      account: { email: account.email },
      policies: [{ excessAmount: 75 }],
      questions: [{ text: "What's my excess?" }],
    });
  });

  it("gives a file with a path or markup in its name a safe name", async () => {
    const account = await createAccount(server);
    const policy = await account.addPolicy({
      ...(await createSampleFile("travel")),
      name: "..%2F..%2F<b>notes.html",
    });

    const { files } = await downloadExport(account);

    expect(Object.keys(files)).toEqual([`documents/${policy.documents[0].id}/bnotes.pdf`]);
  });

  it("fails when an original file is missing", async () => {
    const account = await createAccount(server);
    const policy = await account.addPolicy("travel");
    await server.storage.deleteDocuments([policy.documents[0].id]);

    await expect(downloadExport(account)).rejects.toThrow();
  });

  it("leaves out the files that others share", async () => {
    const { owner, member } = await createHousehold(server);
    await owner.addPolicy("travel");

    expect((await downloadExport(member)).files).toEqual({});
  });
});

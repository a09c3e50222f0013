import { describe, expect, it } from "vitest";
import { createAccount, sendInParallel } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import {
  createBlankPhotoFile,
  createRecipeFile,
  createSampleFile,
} from "../../../test/upload-files.ts";
import { uploads } from "../../db/schema/policies.ts";

const server = await startTestServer();
const travelFile = await createSampleFile("travel");
const photoFile = await createBlankPhotoFile();

function getFileNames(policy) {
  return policy.documents.map((document) => document.fileName);
}

describe("an accepted upload", () => {
  it("creates a processing policy with its page count", async () => {
    const account = await createAccount(server);

    const { body } = await account.uploadFiles([travelFile]);

    expect(body).toMatchObject({
      status: "processing",
      progress: { processedPageCount: 0, pageCount: 3 },
    });
  });

  it("keeps the files in the order sent", async () => {
    const account = await createAccount(server);

    const { body } = await account.uploadFiles(["car-booklet", "car-schedule", "pet"]);

    expect(getFileNames(body)).toEqual(["car-booklet.pdf", "car-schedule.pdf", "pet.pdf"]);
  });

  it("takes the type from the bytes and not from the name", async () => {
    const account = await createAccount(server);

    const { body } = await account.uploadFiles([{ ...travelFile, name: "scan.jpg" }]);

    expect(body.documents[0].mimeType).toBe("application/pdf");
  });

  it.each([
    ["Reiseschutz für 保险.pdf", "Reiseschutz für 保险.pdf"],
    ["My%20caf%C3%A9.pdf", "My café.pdf"],
    ["Résumé 50%.pdf", "Résumé 50%.pdf"],
  ])("stores the file name %s as %s", async (name, expectedName) => {
    const account = await createAccount(server);

    const { body } = await account.uploadFiles([{ ...travelFile, name }]);

    expect(getFileNames(body)).toEqual([expectedName]);
  });

  it.each(["previousVersionId", "replacePolicyId", "locale", "idempotencyKey"])(
    "treats an empty %s as absent",
    async (fieldName) => {
      const account = await createAccount(server);

      expect((await account.uploadFiles([travelFile], { [fieldName]: "" })).status).toBe(200);
    },
  );

  it("can have a locale with an underscore", async () => {
    const account = await createAccount(server);

    expect((await account.uploadFiles([travelFile], { locale: "en_GB" })).status).toBe(200);
  });

  it("points out a file that the account already has", async () => {
    const account = await createAccount(server);
    const firstPolicy = await account.addPolicy(travelFile);

    const { body } = await account.uploadFiles([travelFile]);

    expect(body.documents[0].duplicateOf).toEqual({
      policyId: firstPolicy.id,
      policyName: firstPolicy.name,
    });
  });

  it("does not reveal that another account has the same file", async () => {
    await (await createAccount(server)).uploadFiles([travelFile]);

    const { body } = await (await createAccount(server)).uploadFiles([travelFile]);

    expect(body.documents[0].duplicateOf).toBeNull();
  });
});

describe("a repeated upload", () => {
  it("returns the first policy, also to a free user at the limit", async () => {
    const account = await createAccount(server, "free");

    const responses = await sendInParallel(3, () =>
      account.uploadFiles([travelFile], { idempotencyKey: "draft-1" }),
    );

    const { policies } = await account.getJson("/policies");
    expect(responses.map((response) => response.body.id)).toEqual(Array(3).fill(policies[0].id));
  });

  it("stores no second copy", async () => {
    const account = await createAccount(server);
    await account.uploadFiles([travelFile], { idempotencyKey: "draft-1" });
    const expectedPaths = await server.listStoredPaths();

    await account.uploadFiles([travelFile], { idempotencyKey: "draft-1" });

    expect(await server.listStoredPaths()).toEqual(expectedPaths);
  });
});

describe.each([
  ["file_empty", [travelFile, { name: "empty.pdf", bytes: Buffer.alloc(0) }]],
  ["file_corrupt", [{ name: "cut.pdf", bytes: travelFile.bytes.subarray(0, 200) }]],
  ["file_protected", [await createRecipeFile({ userPassword: "secret" })]],
  ["file_type_unsupported", [{ name: "notes.pdf", bytes: Buffer.from("plain text") }]],
  [
    "file_too_large",
    [travelFile, { name: "large.pdf", bytes: Buffer.alloc(20 * 1024 * 1024 + 1) }],
  ],
  ["too_many_files", Array(21).fill(photoFile)],
  ["too_many_files", Array(11).fill(travelFile)],
  ["too_many_pages", [await createRecipeFile({ pageCount: 501 })]],
])("an upload that is invalid with %s", (expectedCode, files) => {
  it("is refused with that code", async () => {
    const response = await (await createAccount(server)).uploadFiles(files);

    expect(response.body.code).toBe(expectedCode);
  });

  it("leaves no file in storage", async () => {
    const account = await createAccount(server);
    const expectedPaths = await server.listStoredPaths();

    await account.uploadFiles(files);

    expect(await server.listStoredPaths()).toEqual(expectedPaths);
  });
});

describe("a refusal", () => {
  it("names the file at fault", async () => {
    const account = await createAccount(server);

    const response = await account.uploadFiles([
      travelFile,
      { name: "empty.pdf", bytes: Buffer.alloc(0) },
    ]);

    expect(response.body.fileName).toBe("empty.pdf");
  });

  it("creates no policy", async () => {
    const account = await createAccount(server, "free");

    await account.uploadFiles(Array(6).fill(travelFile));

    expect(await account.getJson("/policies")).toEqual({ policies: [] });
  });

  it("is returned for an upload without files", async () => {
    const account = await createAccount(server);

    expect((await account.uploadFiles([], { locale: "en-GB" })).body.code).toBe("invalid_request");
  });

  it("is returned for the 51st upload of a day", async () => {
    const account = await createAccount(server);
    await server.db.insert(uploads).values(Array(50).fill({ userId: account.id }));

    expect((await account.uploadFiles([travelFile])).body.code).toBe("too_many_uploads");
  });
});

describe("adding documents", () => {
  it("reads a schedule together with its booklet", async () => {
    const account = await createAccount(server);
    const { id } = await account.addPolicy("car-schedule");

    await account.uploadFiles(["car-booklet"], {}, `/policies/${id}/documents`);
    await server.runJobs();

    const policy = await account.getJson(`/policies/${id}`);
    expect(policy.excessAmount).toBe(350);
    expect(policy.coverageItems).toContainEqual(
      expect.objectContaining({ kind: "excluded", documentId: policy.documents[1].id }),
    );
  });

  it("puts replacement files at the index of the replaced document", async () => {
    const account = await createAccount(server);
    const policy = await account.addPolicy(["pet", "car-booklet"]);
    const replaceDocumentId = policy.documents[0].id;

    const { body } = await account.uploadFiles(
      ["car-schedule", "phone"],
      { replaceDocumentId },
      `/policies/${policy.id}/documents`,
    );

    expect(getFileNames(body)).toEqual(["car-schedule.pdf", "phone.pdf", "car-booklet.pdf"]);
  });
});

describe("replacePolicyId", () => {
  it("deletes a failed policy", async () => {
    const account = await createAccount(server, "free");
    const failedPolicy = await account.addPolicy(await createRecipeFile());

    const policy = await account.addPolicy(travelFile, { replacePolicyId: failedPolicy.id });

    expect((await account.getJson("/policies")).policies).toMatchObject([{ id: policy.id }]);
  });

  it("never deletes a ready policy", async () => {
    const account = await createAccount(server);
    const readyPolicy = await account.addPolicy("pet");

    const response = await account.uploadFiles([travelFile], { replacePolicyId: readyPolicy.id });

    expect(response.body.code).toBe("policy_not_failed");
  });
});

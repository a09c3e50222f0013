import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { createSampleFile } from "../../../test/upload-files.ts";

const server = await startTestServer();
const account = await createAccount(server);

async function addDocument(file = "travel") {
  return (await account.addPolicy(file)).documents[0];
}

describe("a page image", () => {
  it.each([
    ["full", 1600],
    ["thumbnail", 300],
  ])("of size %s is a JPEG %i pixels wide", async (size, width) => {
    const { id } = await addDocument();

    const response = await account.api.get(`/documents/${id}/pages/2`).query({ size });

    expect(await sharp(response.body).metadata()).toMatchObject({ format: "jpeg", width });
  });

  it("is rendered once", async () => {
    const { id } = await addDocument();
    const firstResponse = await account.api.get(`/documents/${id}/pages/1`);
    vi.spyOn(server.parser, "renderPage").mockRejectedValue(new Error("rendered twice"));

    const response = await account.api.get(`/documents/${id}/pages/1`).expect(200);

    expect(response.body.equals(firstResponse.body)).toBe(true);
  });

  it("is found by an upper-case document id", async () => {
    const { id } = await addDocument();

    expect((await account.api.get(`/documents/${id.toUpperCase()}/pages/1`)).status).toBe(200);
  });

  it.each(["0", "4", "first"])("of page %s in a 3-page document is not found", async (page) => {
    const { id } = await addDocument();

    expect((await account.api.get(`/documents/${id}/pages/${page}`)).status).toBe(404);
  });
});

describe("the original file", () => {
  it("has the uploaded bytes", async () => {
    const file = await createSampleFile("travel");
    const { id } = await addDocument(file);

    const response = await account.api.get(`/documents/${id}/file`).responseType("blob");

    expect(response.body.equals(file.bytes)).toBe(true);
  });

  it("cannot add a header through its name", async () => {
    const { id } = await addDocument({
      ...(await createSampleFile("travel")),
      name: "a%0D%0AX-Added: 1.pdf",
    });

    const response = await account.api.get(`/documents/${id}/file`).expect(200);

    expect(response.headers).not.toHaveProperty("x-added");
  });
});

describe("removing a document", () => {
  it("removes the figures that came from it", async () => {
    const policy = await account.addPolicy(["car-schedule", "car-booklet"]);

    await account.api.delete(`/documents/${policy.documents[0].id}`);
    await server.runJobs();

    expect(await account.getJson(`/policies/${policy.id}`)).toMatchObject({
      status: "ready",
      premiumAmount: null,
    });
  });

  it("deletes its file", async () => {
    const { id } = await addDocument(["car-schedule", "car-booklet"]);

    await account.api.delete(`/documents/${id}`);

    expect((await server.listStoredPaths()).join()).not.toContain(id);
  });

  it("is refused for a policy's only document", async () => {
    const { id } = await addDocument();

    expect((await account.api.delete(`/documents/${id}`)).body.code).toBe("last_document");
  });
});

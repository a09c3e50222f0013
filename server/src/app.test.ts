import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { TEST_LOGIN } from "../dev/test-login.ts";
import { createAccount } from "../test/accounts.ts";
import { startTestServer } from "../test/test-server.ts";

const server = await startTestServer();

describe("the production app", () => {
  it.each([
    ["post", "/dev/accounts"],
    ["get", "/dev/mail"],
  ])("has no route %s %s", async (method, route) => {
    const response = await server.api[method](route);

    expect(response.status).toBe(404);
  });

  it("refuses the test login", async () => {
    const { ownerEmail: email, code } = TEST_LOGIN;
    await server.api.post("/auth/email/start").send({ email });

    const response = await server.api.post("/auth/email/verify").send({ email, code });

    expect(response.body.code).toBe("code_invalid");
  });

  it("refuses a fake receipt", async () => {
    const account = await createAccount(server, "free");
    const receipt = JSON.stringify({
      subscriptionId: "1",
      planId: "yearly",
      purchasedAt: new Date(),
      hasTrial: false,
      autoRenews: true,
    });

    const response = await account.api.post("/subscription/receipts").send({ receipt });

    expect(response.body.code).toBe("purchases_unavailable");
  });

  it("refuses Google sign-in without a client id", async () => {
    const response = await server.api.post("/auth/google").send({ idToken: "token" });

    expect(response.body.code).toBe("google_not_configured");
  });
});

describe("responses", () => {
  it.each([
    ["x-request-id", /^[0-9a-f-]{36}$/],
    ["x-content-type-options", /nosniff/],
    ["cache-control", /no-store/],
  ])("carry the header %s", async (header, expectedPattern) => {
    const response = await server.api.get("/health");

    expect(response.headers[header]).toMatch(expectedPattern);
  });

  it("name malformed JSON as an invalid request", async () => {
    const response = await server.api.post("/auth/refresh").type("json").send("{");

    expect(response.body.code).toBe("invalid_request");
  });
});

describe("readiness", () => {
  it("is reported when the database and the storage work", async () => {
    expect((await server.api.get("/ready")).status).toBe(200);
  });

  it("is refused when the storage is not writable", async () => {
    vi.spyOn(server.storage, "assertWritable").mockRejectedValue(new Error("EROFS"));

    expect((await server.api.get("/ready")).status).toBe(503);
  });
});

describe("logs", () => {
  it("omit the query string and the headers", async () => {
    await server.api
      .get("/auth/email/link?token=private-token")
      .auth("private-token", { type: "bearer" });

    await vi.waitFor(() => expect(server.logLines.join()).toContain("/auth/email/link"));
    expect(server.logLines.join()).not.toContain("private-token");
  });

  it("keep a database error's code and omit its parameters", async () => {
    const error = await server.db
      .execute(sql`select ${"private text"}::integer`)
      .catch((cause) => cause);

    server.logger.error({ err: error }, "query failed");

    expect(server.logLines.at(-1)).toContain("22P02");
    expect(server.logLines.at(-1)).not.toContain("private text");
  });
});

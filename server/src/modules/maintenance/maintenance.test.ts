import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { addDays, addMinutes } from "date-fns";
import { describe, expect, it } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";
import { rateLimits, refreshTokens, sessions, signInChallenges } from "../../db/schema/auth.ts";
import { invites } from "../../db/schema/households.ts";
import { deleteExpiredRows, deleteOrphanedFiles } from "./maintenance.service.ts";

const server = await startTestServer();

async function createExpiringRows() {
  const account = await createAccount(server);
  await account.api.post("/household/invites").expect(200);
  await server.api.post("/auth/email/start").send({ email: account.email }).expect(200);
}

describe("the expiry sweep", () => {
  it("keeps rows that have not expired", async () => {
    await createExpiringRows();
    const expectedRows = await dumpDatabase(server);

    await deleteExpiredRows(server.dependencies, new Date());

    expect(await dumpDatabase(server)).toBe(expectedRows);
  });

  it.each(Object.entries({ signInChallenges, refreshTokens, sessions, invites, rateLimits }))(
    "deletes expired %s",
    async (_name, table) => {
      await createExpiringRows();

      await deleteExpiredRows(server.dependencies, addDays(new Date(), 181));

      expect(await server.db.$count(table)).toBe(0);
    },
  );
});

describe("the orphan sweep", () => {
  it.each([
    ["keeps", 30, true],
    ["deletes", 90, false],
  ])("%s a file without a row after %i minutes", async (_action, minutes, expectedToExist) => {
    const filePath = server.storage.getOriginalPath(randomUUID());
    await writeFile(filePath, "orphan");

    await deleteOrphanedFiles(server.dependencies, addMinutes(new Date(), minutes));

    expect(existsSync(filePath)).toBe(expectedToExist);
  });

  it("keeps a document's file", async () => {
    const { body: policy } = await (await createAccount(server)).uploadFiles(["travel"]);

    await deleteOrphanedFiles(server.dependencies, addDays(new Date(), 1));

    expect(existsSync(server.storage.getOriginalPath(policy.documents[0].id))).toBe(true);
  });
});

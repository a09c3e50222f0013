import pg from "pg";
import { expect, it, vi } from "vitest";
import { startTestServer } from "../../test/test-server.ts";

const { db, pool } = await startTestServer();

it("releases the connection of a transaction that fails to begin", async () => {
  vi.spyOn(pg.Client.prototype, "query").mockRejectedValueOnce(new Error("ECONNRESET"));

  await expect(db.transaction(vi.fn())).rejects.toThrow("begin");

  expect(pool.idleCount).toBe(pool.totalCount);
});

import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createProcessPool } from "./process-pool.ts";

function createPool(options = {}) {
  const pool = createProcessPool(new URL("../../../../test/pool-process.ts", import.meta.url), {
    maxProcessCount: 1,
    taskTimeoutMs: 50_000,
    idleTimeoutMs: 50_000,
    ...options,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function isRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

describe("createProcessPool", () => {
  it("runs no more processes than maxProcessCount", async () => {
    const pool = createPool({ maxProcessCount: 2 });

    const processIds = await Promise.all(
      Array.from({ length: 6 }, () => pool.runTask("getProcessId")),
    );

    expect(new Set(processIds).size).toBe(2);
  });

  it("passes on the message of a task's error", async () => {
    await expect(createPool().runTask("throwError")).rejects.toThrow("Invalid input");
  });

  it("fails only the task whose process crashes", async () => {
    const pool = createPool();

    const results = await Promise.allSettled([
      pool.runTask("crashProcess"),
      pool.runTask("getProcessId"),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });

  it("fails a task that exceeds taskTimeoutMs", async () => {
    const pool = createPool({ taskTimeoutMs: 200 });

    await expect(pool.runTask("blockEventLoop")).rejects.toThrow("timed out after 200 ms");
  });

  it("fails a task that exceeds the memory limit", async () => {
    await expect(createPool().runTask("holdMemory", 720 * 1024 * 1024)).rejects.toThrow(
      "ended its process",
    );
  });

  it("replaces the blocked process of an aborted task", async () => {
    const pool = createPool();
    const firstProcessId = await pool.runTask("getProcessId");

    await pool.runTask("blockEventLoop", undefined, AbortSignal.timeout(50)).catch(() => undefined);

    expect(await pool.runTask("getProcessId")).not.toBe(firstProcessId);
  });

  it("lowers the priority of its processes", async () => {
    expect(await createPool({ niceness: 19 }).runTask("getNiceness")).toBe(19);
  });

  it("ends a process after idleTimeoutMs", async () => {
    const processId = await createPool({ idleTimeoutMs: 10 }).runTask("getProcessId");

    await vi.waitFor(() => expect(isRunning(processId)).toBe(false), { timeout: 20_000 });
  });

  it("keeps the last process past idleTimeoutMs after keepWarm", async () => {
    const pool = createPool({ idleTimeoutMs: 1 });
    pool.keepWarm();
    const processId = await pool.runTask("getProcessId");

    await sleep(20);

    expect(await pool.runTask("getProcessId")).toBe(processId);
  });

  it("leaves no process after close", async () => {
    const pool = createPool();
    const processId = await pool.runTask("getProcessId");

    await pool.close();

    expect(isRunning(processId)).toBe(false);
  });

  it("fails running and queued tasks on close", async () => {
    const pool = createPool();
    const results = Promise.allSettled([
      pool.runTask("blockEventLoop"),
      pool.runTask("getProcessId"),
    ]);
    await setImmediate();

    await pool.close();

    expect((await results).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  });
});

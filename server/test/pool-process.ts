import { getPriority } from "node:os";
import { setTimeout } from "node:timers/promises";
import { serveTasks } from "../src/analysis/parsing/pool/serve-tasks.ts";

serveTasks({
  getProcessId: async () => process.pid,
  getNiceness: async () => getPriority(),
  throwError: () => Promise.reject(new Error("Invalid input")),
  crashProcess: async () => process.kill(process.pid, "SIGKILL"),
  blockEventLoop: async () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  holdMemory: (byteCount) => setTimeout(60_000, Buffer.alloc(byteCount, 1)),
});

import { DocumentRejectedError } from "../document-rejected-error.ts";
import type { TaskRequest, TaskResponse, TaskTable } from "./pool.types.ts";

const MAX_RSS_BYTES = 700 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 25;

/** Makes this child process answer the requests of a `ProcessPool`, one at a time. */
export function serveTasks(tasks: TaskTable): void {
  process.on("message", async (request: TaskRequest<never>) => {
    const memoryCheck = setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS);
    const response = await runTask(tasks, request);
    clearInterval(memoryCheck);
    process.send?.(response);
  });
  process.on("disconnect", killProcess);
  // OpenCV's own listener rethrows, and Node would then print its 10 MB source line.
  process.prependListener("uncaughtException", (error) => {
    console.error(error);
    killProcess();
  });
}

async function runTask(
  tasks: TaskTable,
  { name, input }: TaskRequest<never>,
): Promise<TaskResponse> {
  try {
    return { status: "completed", output: await tasks[name]?.(input) };
  } catch (error) {
    return error instanceof DocumentRejectedError
      ? { status: "rejected", code: error.code, message: error.message }
      : { status: "failed", message: String(error) };
  }
}

/** PDFium and libvips allocate outside the V8 heap, where no Node option limits them. */
function enforceMemoryLimit(): void {
  if (process.memoryUsage.rss() > MAX_RSS_BYTES) killProcess();
}

/** `process.exit` would wait for native threads that are still decoding. */
function killProcess(): void {
  process.kill(process.pid, "SIGKILL");
}

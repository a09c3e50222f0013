import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { getPriority, setPriority } from "node:os";
import { pathToFileURL } from "node:url";
import pLimit from "p-limit";
import { DocumentRejectedError } from "../document-rejected-error.ts";
import type { TaskRequest, TaskResponse, TaskTable } from "./pool.types.ts";

/** Makes glibc return freed image buffers to the system, which saves about 100 MB a process. */
const ALLOCATOR_ENVIRONMENT = {
  MALLOC_ARENA_MAX: "2",
  MALLOC_MMAP_THRESHOLD_: "1048576",
  MALLOC_TRIM_THRESHOLD_: "8388608",
};

interface ProcessPoolOptions {
  maxProcessCount: number;
  /** Counts from the moment that a task gets a process, so time in the queue is excluded. */
  taskTimeoutMs: number;
  idleTimeoutMs: number;
  /** From 1 to 19: how far the processes yield the CPU. They never outrank their parent. */
  niceness?: number;
}

export interface ProcessPool<Tasks extends TaskTable> {
  maxProcessCount: number;
  /** Starts a process now, and from then on exempts the last process from the idle timeout. */
  keepWarm(): void;
  /** A task that crashes, times out or is aborted ends only its own process. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Fails running and queued tasks, and resolves when every process has exited. */
  close(): Promise<void>;
}

/** Runs tasks in order of arrival, in on-demand child processes of a module that calls `serveTasks`. */
export function createProcessPool<Tasks extends TaskTable>(
  moduleUrl: URL,
  options: ProcessPoolOptions,
): ProcessPool<Tasks> {
  const limitConcurrency = pLimit(options.maxProcessCount);
  const children = new Set<ChildProcess>();
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();
  let isClosed = false;
  let isKeptWarm = false;

  function acquireChild(): ChildProcess {
    if (isClosed) throw new Error("The process pool is closed");
    const [child = startChild()] = idleTimers.keys();
    clearIdleTimer(child);
    return child;
  }

  function releaseChild(child: ChildProcess): void {
    const expireChild = (): void => {
      const isLastChild = [...children].every((other) => other === child || other.killed);
      if (!isKeptWarm || !isLastChild) killChild(child);
    };
    idleTimers.set(child, setTimeout(expireChild, options.idleTimeoutMs).unref());
  }

  function startChild(): ChildProcess {
    const child = forkModule(moduleUrl);
    // On Linux a priority applies to one thread, so it is set before the child starts its others.
    if (child.pid && options.niceness) {
      setPriority(child.pid, Math.max(options.niceness, getPriority()));
    }
    children.add(child);
    child.once("close", () => {
      children.delete(child);
      clearIdleTimer(child);
    });
    return child;
  }

  function clearIdleTimer(child: ChildProcess): void {
    clearTimeout(idleTimers.get(child));
    idleTimers.delete(child);
  }

  function killChild(child: ChildProcess): void {
    clearIdleTimer(child);
    child.kill("SIGKILL");
  }

  async function runRequest<Output>(request: TaskRequest, signal?: AbortSignal): Promise<Output> {
    signal?.throwIfAborted();
    const child = acquireChild();
    const response = await sendRequest<Output>(child, request, options.taskTimeoutMs, signal).catch(
      (error: unknown) => {
        killChild(child);
        throw error;
      },
    );
    releaseChild(child);

    if (response.status === "completed") return response.output;
    throw response.status === "rejected"
      ? new DocumentRejectedError(response.code, response.message)
      : new Error(`Task ${request.name} failed: ${response.message}`);
  }

  return {
    maxProcessCount: options.maxProcessCount,
    keepWarm() {
      isKeptWarm = true;
      if (children.size === 0) releaseChild(acquireChild());
    },
    runTask: (name, input, signal) => limitConcurrency(() => runRequest({ name, input }, signal)),
    async close() {
      isClosed = true;
      const exits = [...children].map((child) => once(child, "close"));
      children.forEach(killChild);
      await Promise.all(exits);
    },
  };
}

function forkModule(moduleUrl: URL): ChildProcess {
  // A child inherits no loader from the test runner, so TypeScript source needs its own.
  const execArgv = moduleUrl.pathname.endsWith(".ts")
    ? ["--import", pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href]
    : [];
  return fork(moduleUrl, {
    execArgv,
    env: { ...process.env, ...ALLOCATOR_ENVIRONMENT },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
}

function sendRequest<Output>(
  child: ChildProcess,
  request: TaskRequest,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<TaskResponse<Output>> {
  const settlement = new AbortController();
  const untilSettled = { signal: settlement.signal };
  let timer: NodeJS.Timeout;
  return new Promise<TaskResponse<Output>>((resolve, reject) => {
    const failTask = (cause: string): void => reject(new Error(`Task ${request.name} ${cause}`));
    timer = setTimeout(failTask, timeoutMs, `timed out after ${timeoutMs} ms`);
    // Node 20 can leak a listener that `addEventListener` should remove through its `signal` option.
    if (signal) once(signal, "abort", untilSettled).then(() => reject(signal.reason), reject);
    once(child, "message", untilSettled).then(([response]) => resolve(response), reject);
    once(child, "exit", untilSettled).then(
      ([exitCode, signalName]) => failTask(`ended its process (${signalName ?? exitCode})`),
      reject,
    );
    child.send(request, (error) => error && reject(error));
  }).finally(() => {
    clearTimeout(timer);
    settlement.abort();
  });
}

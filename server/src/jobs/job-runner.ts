import { Logger as QueueLogger, run } from "graphile-worker";
import type { Logger } from "pino";
import type { Dependencies } from "../dependencies.ts";
import { createTasks, CRONTAB } from "./tasks.ts";

const GENERAL_JOB_CONCURRENCY = 8;
const OCR_JOB_CONCURRENCY = 4;

interface JobRunner {
  /** Hands running policies back to the queue and waits for the other running jobs. */
  stop(): Promise<void>;
}

/** Logs the queue's failures without their text, which repeats the message of a task's error. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger((scope) => (level, _message, meta) => {
    if (level === "error") logger.error({ ...scope, err: meta?.error }, "job queue error");
  });
}

export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  // The queue does not await the write of a job's result, so during a database outage its rejection
  // would end the process. The job stays locked, and `requeue_stalled_work` replaces it.
  const logRejection = (error: unknown): void =>
    dependencies.logger.error({ err: error }, "unhandled rejection");
  process.on("unhandledRejection", logRejection);

  const shutdownController = new AbortController();
  const { process_scanned_policy, ...generalTasks } = createTasks(
    dependencies,
    shutdownController.signal,
  );
  const options = {
    pgPool: dependencies.pool,
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
  };
  // Photos and scans have their own job slots, so a backlog of OCR never delays a text PDF.
  const runners = [
    await run({
      ...options,
      taskList: generalTasks,
      concurrency: GENERAL_JOB_CONCURRENCY,
      crontab: CRONTAB,
    }),
    await run({
      ...options,
      taskList: { process_scanned_policy },
      concurrency: OCR_JOB_CONCURRENCY,
      parsedCronItems: [],
    }),
  ];
  return {
    async stop() {
      const stopPromises = runners.map((runner) => runner.stop());
      shutdownController.abort();
      await Promise.all(stopPromises);
      process.off("unhandledRejection", logRejection);
    },
  };
}

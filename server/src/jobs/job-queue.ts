import { sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";

const MAX_JOB_ATTEMPT_COUNT = 10;

declare global {
  // graphile-worker reads payload types from this global namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace GraphileWorker {
    interface Tasks {
      process_text_policy: { policyId: string };
      process_scanned_policy: { policyId: string };
      send_processing_mail: { policyId: string };
      refresh_insights: { userId: string };
    }
  }
}

/**
 * Adds a job inside the caller's transaction, so it exists only if that transaction commits.
 * An equal job that is still waiting keeps its position in the queue and is not doubled.
 */
export async function enqueueJob<TaskName extends keyof GraphileWorker.Tasks>(
  db: Database,
  taskName: TaskName,
  payload: GraphileWorker.Tasks[TaskName],
): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  await db.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      ${payloadJson}::json,
      max_attempts => ${MAX_JOB_ATTEMPT_COUNT},
      job_key => ${taskName + payloadJson},
      job_key_mode => 'preserve_run_at'
    )
  `);
}

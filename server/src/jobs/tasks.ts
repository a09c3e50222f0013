import type { Task, TaskList } from "graphile-worker";
import type { Dependencies } from "../dependencies.ts";
import {
  raiseEndingAlerts,
  raiseReminderAlerts,
} from "../modules/alerts/scheduled-alerts.service.ts";
import { refreshInsights } from "../modules/insights/insight-refresh.service.ts";
import { enqueueDueAnalyses } from "../modules/insights/pending-analyses.ts";
import {
  deleteExpiredRows,
  deleteOrphanedFiles,
} from "../modules/maintenance/maintenance.service.ts";
import { sendProcessingMail } from "../modules/processing/processing-notices.ts";
import { requeueStalledPolicies } from "../modules/processing/processing-queue.ts";
import { processPolicy } from "../modules/processing/processing.service.ts";
import { renewDueSubscriptions } from "../modules/subscriptions/subscriptions.service.ts";

// A failed run is not retried (`max=1`), because the next one does the same work.
export const CRONTAB = `
* * * * * requeue_stalled_work ?max=1
* * * * * renew_subscriptions ?max=1
*/15 * * * * raise_scheduled_alerts ?max=1
7 * * * * delete_expired_data ?max=1
`;

/** The queue stores a failed job's error message, and database and SMTP errors repeat users' data in it. */
function redactErrors(tasks: TaskList): TaskList {
  const entries = Object.entries(tasks).map(([taskName, task]): [string, Task] => [
    taskName,
    async (payload, helpers) => {
      try {
        await task?.(payload, helpers);
      } catch (cause) {
        throw new Error(`task ${taskName} failed`, { cause });
      }
    },
  ]);
  return Object.fromEntries(entries);
}

/** `shutdownSignal` interrupts processing, so that another worker can take the policy at once. */
export function createTasks(dependencies: Dependencies, shutdownSignal: AbortSignal): TaskList {
  const { db } = dependencies;
  return redactErrors({
    process_text_policy: ({ policyId }) => processPolicy(dependencies, policyId, shutdownSignal),
    process_scanned_policy: ({ policyId }) => processPolicy(dependencies, policyId, shutdownSignal),
    send_processing_mail: ({ policyId }) => sendProcessingMail(dependencies, policyId),
    refresh_insights: ({ userId }) => refreshInsights(db, userId),
    renew_subscriptions: () => renewDueSubscriptions(dependencies),
    async requeue_stalled_work() {
      await requeueStalledPolicies(db);
      await enqueueDueAnalyses(db);
    },
    async raise_scheduled_alerts() {
      await raiseReminderAlerts(db, new Date());
      await raiseEndingAlerts(db, new Date());
    },
    async delete_expired_data() {
      await deleteExpiredRows(dependencies, new Date());
      await deleteOrphanedFiles(dependencies, new Date());
    },
  });
}

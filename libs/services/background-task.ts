import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { reportError } from "@/libs/crash-reports";
import { isUnexpectedError } from "@/libs/errors";

/** The app's one periodic task. The system decides when it runs, and may never run it. */
export interface BackgroundTask {
  /** Must be called while the bundle loads, because the system runs the task without rendering. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

const TASK_NAME = "sync-notifications";
/** The shortest interval that Android allows. */
const MIN_INTERVAL_MINUTES = 15;

function defineTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (isUnexpectedError(error)) reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const systemBackgroundTask: BackgroundTask = {
  defineTask,
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { SessionEndedError } from "@/libs/errors";

import { systemBackgroundTask } from "../background-task";

it("registers the task that it defined, to run every 15 minutes at most", async () => {
  systemBackgroundTask.defineTask(async () => undefined);

  await systemBackgroundTask.registerTask();

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  ["Success", "resolves", () => Promise.resolve()],
  ["Failed", "rejects", () => Promise.reject(new SessionEndedError())],
])("tells the system %s when the task %s", async (expectedResult, _outcome, runTask) => {
  systemBackgroundTask.defineTask(runTask);

  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});

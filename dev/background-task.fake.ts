import type { BackgroundTask } from "@/libs/services/background-task";

/** Behaves as a phone that never gives the app background time. */
export const fakeBackgroundTask: BackgroundTask = {
  defineTask: () => undefined,
  registerTask: async () => undefined,
  unregisterTask: async () => undefined,
};

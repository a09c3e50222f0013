import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["drills/*.test.ts"],
    // Recovery waits for a lease to expire and for the next cron minute.
    testTimeout: 360_000,
    hookTimeout: 360_000,
  },
});

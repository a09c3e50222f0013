import { defineConfig } from "vitest/config";

const sharedOptions = {
  // No test mocks a module, so the files of one worker can share their imports.
  isolate: false,
  // The tests start parser processes and run OCR, which is slow on a busy two-core machine.
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...sharedOptions, name: "analysis", include: ["src/analysis/**/*.test.ts"] } },
      {
        test: {
          ...sharedOptions,
          name: "api",
          include: ["{src,dev}/**/*.test.ts"],
          exclude: ["src/analysis/**"],
          globalSetup: "test/template-database.ts",
          restoreMocks: true,
        },
      },
    ],
  },
});

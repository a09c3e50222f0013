import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runOnce } from "graphile-worker";
import supertest from "supertest";
import { afterAll, afterEach, inject, vi } from "vitest";
import {
  dropDatabase,
  getDatabaseName,
  getLocalDatabaseUrl,
  runAdminQuery,
} from "../dev/local-database.ts";
import { startMailCatcher } from "../dev/mail-catcher.ts";
import { createApp } from "../src/app.ts";
import { loadConfig } from "../src/config.ts";
import { closeDependencies, createDependencies } from "../src/dependencies.ts";
import { startHttpServer } from "../src/http/http-server.ts";
import { createQueueLogger } from "../src/jobs/job-runner.ts";
import { createTasks } from "../src/jobs/tasks.ts";
import { createLogger } from "../src/logger.ts";

async function cloneTemplateDatabase() {
  const databaseUrl = getLocalDatabaseUrl(`_test_${randomBytes(6).toString("hex")}`);
  const templateName = getDatabaseName(inject("templateUrl"));
  await runAdminQuery(
    databaseUrl,
    `create database "${getDatabaseName(databaseUrl)}" template "${templateName}"`,
  );
  return databaseUrl;
}

/**
 * Starts the production app for one test file, with its own database, storage and SMTP server.
 * Jobs run only in `runJobs`, so a test can act between an upload and its processing.
 */
export async function startTestServer({ environment = {}, ...overrides } = {}) {
  const mailCatcher = await startMailCatcher();
  const config = loadConfig({
    PUBLIC_URL: "https://api.coverlight.example",
    DATABASE_URL: await cloneTemplateDatabase(),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "coverlight-test-")),
    AUTH_SECRET: randomBytes(32).toString("base64"),
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: "hello@coverlight.example",
    ...environment,
  });
  const logLines = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const dependencies = { ...(await createDependencies(config, logger)), ...overrides };
  const httpServer = await startHttpServer(createApp(dependencies), { host: "127.0.0.1", port: 0 });
  const url = `http://127.0.0.1:${httpServer.port}`;

  afterEach(() => {
    vi.useRealTimers();
  });
  afterAll(async () => {
    await Promise.all([httpServer.stop(), mailCatcher.stop()]);
    await closeDependencies(dependencies);
    await dropDatabase(config.databaseUrl);
    await rm(config.storageDirectory, { recursive: true });
  });

  return {
    ...dependencies,
    dependencies,
    url,
    api: supertest(url),
    mailCatcher,
    logLines,
    runJobs: () =>
      runOnce({
        pgPool: dependencies.pool,
        logger: createQueueLogger(logger),
        noHandleSignals: true,
        taskList: createTasks(dependencies, new AbortController().signal),
      }),
    listStoredPaths: () => readdir(config.storageDirectory, { recursive: true }),
  };
}

/** Returns every row of the application's tables as one string. */
export async function dumpDatabase({ pool }) {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => pool.query(`select * from "${tablename}"`)),
  );
  return JSON.stringify(results.map((result) => result.rows));
}

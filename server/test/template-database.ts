import type { TestProject } from "vitest/node";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
} from "../dev/local-database.ts";
import { applyMigrations } from "../src/db/apply-migrations.ts";
import { createLogger } from "../src/logger.ts";

/** Migrates one database for the run. Each test file works on its own copy of it. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = getLocalDatabaseUrl(`_test_template_${process.pid}`);
  await createDatabaseIfMissing(templateUrl);
  await applyMigrations(templateUrl, createLogger("silent"));
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}

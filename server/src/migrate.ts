import { environmentSchema, parseEnvironment } from "./config.ts";
import { applyMigrations } from "./db/apply-migrations.ts";
import { createLogger } from "./logger.ts";

const variables = parseEnvironment(
  environmentSchema.pick({ DATABASE_URL: true, LOG_LEVEL: true }),
  process.env,
);
const logger = createLogger(variables.LOG_LEVEL);
await applyMigrations(variables.DATABASE_URL, logger);
logger.info("migrations applied");

import { loadConfig } from "./config.ts";
import { closeDependencies, createDependencies } from "./dependencies.ts";
import { startJobRunner } from "./jobs/job-runner.ts";
import { createLogger } from "./logger.ts";
import { waitForShutdownSignal } from "./shutdown.ts";

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const dependencies = await createDependencies(config, logger);
dependencies.parser.keepWarm("textLayer");
const jobRunner = await startJobRunner(dependencies);
logger.info("worker started");

logger.info({ signal: await waitForShutdownSignal() }, "worker stopping");
await jobRunner.stop();
await closeDependencies(dependencies);

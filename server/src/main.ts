import { createApp } from "./app.ts";
import { loadConfig } from "./config.ts";
import { closeDependencies, createDependencies } from "./dependencies.ts";
import { startHttpServer } from "./http/http-server.ts";
import { createLogger } from "./logger.ts";
import { waitForShutdownSignal } from "./shutdown.ts";

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const dependencies = await createDependencies(config, logger);
dependencies.parser.keepWarm("request");
const server = await startHttpServer(createApp(dependencies), { port: config.port });
logger.info({ port: server.port }, "API started");

logger.info({ signal: await waitForShutdownSignal() }, "API stopping");
await server.stop();
await closeDependencies(dependencies);

import cors from "cors";
import express from "express";
import { createApp } from "../src/app.ts";
import { applyMigrations } from "../src/db/apply-migrations.ts";
import { closeDependencies, createDependencies, type Dependencies } from "../src/dependencies.ts";
import { startHttpServer } from "../src/http/http-server.ts";
import { startJobRunner } from "../src/jobs/job-runner.ts";
import { createLogger } from "../src/logger.ts";
import { waitForShutdownSignal } from "../src/shutdown.ts";
import { seedDemoAccount } from "./demo-account.ts";
import { loadDevConfig } from "./dev-config.ts";
import { createDevRouter } from "./dev-routes.ts";
import { createDatabaseIfMissing } from "./local-database.ts";
import { startMailCatcher } from "./mail-catcher.ts";
import { createFakeReceiptVerifier } from "./receipt-verifier.fake.ts";
import { generateDevSignInCode, TEST_LOGIN } from "./test-login.ts";

const previewOrigin = process.env.PREVIEW_ORIGIN ?? "http://localhost:8081";

const mailCatcher = await startMailCatcher(({ recipient, subject, text }) => {
  console.log(`\nMail to ${recipient}: ${subject}\n${text}`);
});
const config = loadDevConfig(mailCatcher.smtpUrl);
const logger = createLogger(config.logLevel);
await createDatabaseIfMissing(config.databaseUrl).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await applyMigrations(config.databaseUrl, logger);

const dependencies: Dependencies = {
  ...(await createDependencies(config, logger)),
  generateSignInCode: generateDevSignInCode,
  receiptVerifier: createFakeReceiptVerifier(),
};
await seedDemoAccount(dependencies);

const app = express();
app.use(cors({ origin: previewOrigin }));
app.use("/dev", createDevRouter(dependencies, mailCatcher));
app.use(createApp(dependencies));

dependencies.parser.keepWarm("request");
dependencies.parser.keepWarm("textLayer");
const server = await startHttpServer(app, { port: config.port });
const jobRunner = await startJobRunner(dependencies);
console.log(`API: http://localhost:${server.port}`);
console.log(`Test login: ${TEST_LOGIN.ownerEmail}, code ${TEST_LOGIN.code}`);

await waitForShutdownSignal();
await Promise.all([server.stop(), jobRunner.stop(), mailCatcher.stop()]);
await closeDependencies(dependencies);

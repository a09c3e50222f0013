import { execFile } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, it, onTestFinished } from "vitest";
import { createDeployment, SERVER_DIRECTORY } from "../bench/support/deployment.ts";
import { renderBookletPhoto } from "../bench/support/photos.ts";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
} from "../dev/local-database.ts";
import { renderSampleDocument } from "../dev/samples/sample-documents.ts";

const RELEASE_PATHS = ["package.json", "package-lock.json", "dist", "data", "migrations"];
const runCommand = promisify(execFile);

const releaseDirectory = await mkdtemp(path.join(tmpdir(), "coverlight-release-"));
for (const name of RELEASE_PATHS) {
  await cp(path.join(SERVER_DIRECTORY, name), path.join(releaseDirectory, name), {
    recursive: true,
    dereference: true,
  });
}
await runCommand("npm", ["ci", "--omit=dev"], { cwd: releaseDirectory });

const pdf = await renderSampleDocument("travel", new Date());
const deployment = await createDeployment(releaseDirectory);
await Promise.all([deployment.startApi(), deployment.startWorker()]);

afterAll(async () => {
  await deployment.stop();
  await rm(releaseDirectory, { recursive: true });
});

it("migrates an empty database with only DATABASE_URL set", async () => {
  const databaseUrl = getLocalDatabaseUrl(`_release_${process.pid}`);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const { stdout } = await runCommand("npm", ["run", "migrate"], {
    cwd: releaseDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

  expect(stdout).toContain("migrations applied");
});

it("answers a question about a PDF", async () => {
  const client = await deployment.createClient();
  await client.addPolicy([pdf]);

  const { answer } = await client.fetchJson("POST", "/questions", { text: "What's my excess?" });

  expect(answer).toContain("£75");
});

it("reads a photo", async () => {
  const client = await deployment.createClient();

  expect((await client.addPolicy([await renderBookletPhoto(1)])).status).toBe("ready");
});

it("serves the same data after a backup is restored", async () => {
  const email = "backup@coverlight.example";
  const client = await deployment.createClient("premium", email);
  const { id } = await client.addPolicy([pdf]);
  const { citations } = await client.fetchJson("POST", "/questions", { text: "What's my excess?" });
  const routes = [`/policies/${id}`, "/questions", `/documents/${citations[0].documentId}/file`];
  const readRoutes = ({ sendRequest }) =>
    Promise.all(routes.map(async (route) => (await sendRequest("GET", route)).text()));
  const restored = await createDeployment(releaseDirectory);
  onTestFinished(() => restored.stop());
  const dumpPath = path.join(releaseDirectory, "backup.dump");

  await runCommand("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    deployment.environment.DATABASE_URL,
  ]);
  await cp(deployment.environment.STORAGE_DIRECTORY, restored.environment.STORAGE_DIRECTORY, {
    recursive: true,
  });
  await runCommand("pg_restore", [
    "--clean",
    "--if-exists",
    "--no-owner",
    `--dbname=${restored.environment.DATABASE_URL}`,
    dumpPath,
  ]);
  await restored.startApi();

  expect(await readRoutes(await restored.createClient("premium", email))).toEqual(
    await readRoutes(client),
  );
});

import { expect, it, onTestFinished, vi } from "vitest";
import { advanceClock, createAccount } from "../../test/accounts.ts";
import { startTestServer } from "../../test/test-server.ts";
import { LEASE_TIMEOUT_SECONDS } from "../modules/processing/processing-lease.ts";
import { requeueStalledPolicies } from "../modules/processing/processing-queue.ts";
import { startJobRunner } from "./job-runner.ts";

const POLL_OPTIONS = { timeout: 60_000 };

const server = await startTestServer();

/** Refuses database connections from the parse of `upload` until `vi.restoreAllMocks`. */
function startOutageDuringParse(upload) {
  const error = new Error("ECONNREFUSED");
  vi.spyOn(server.parser, "parseDocuments").mockImplementationOnce(async () => {
    await upload;
    vi.spyOn(server.pool, "connect").mockRejectedValue(error);
    vi.spyOn(server.pool, "query").mockRejectedValue(error);
    return [];
  });
}

it("finishes a policy whose job ended during a database outage", async () => {
  const account = await createAccount(server);
  const jobRunner = await startJobRunner(server.dependencies);
  onTestFinished(() => jobRunner.stop());
  const upload = account.uploadFiles(["travel"]);
  startOutageDuringParse(upload);
  const { body: policy } = await upload;
  await vi.waitUntil(() => server.logLines.join().includes("unhandled rejection"), POLL_OPTIONS);
  vi.restoreAllMocks();

  advanceClock({ seconds: LEASE_TIMEOUT_SECONDS + 1 });
  await requeueStalledPolicies(server.db);

  await expect
    .poll(() => account.getJson(`/policies/${policy.id}`), POLL_OPTIONS)
    .toMatchObject({ status: "ready" });
});

import { afterAll, expect, it } from "vitest";
import { createUploadForm } from "../bench/support/api-client.ts";
import { createDeployment } from "../bench/support/deployment.ts";
import { renderSampleDocument } from "../dev/samples/sample-documents.ts";
import { policies } from "../src/db/schema/policies.ts";
import { countSuccesses, sendInParallel } from "../test/accounts.ts";

const pdf = await renderSampleDocument("travel", new Date());
const deployment = await createDeployment();
await Promise.all([
  deployment.startApi(),
  deployment.startApi(),
  deployment.startWorker(),
  deployment.startWorker(),
]);

afterAll(() => deployment.stop());

it("processes each upload once on two workers", async () => {
  const client = await deployment.createClient();

  await sendInParallel(20, () => client.fetchJson("POST", "/policies", createUploadForm([pdf])));
  await client.waitUntilProcessed();

  expect(await deployment.dependencies.db.select().from(policies)).toMatchObject(
    Array(20).fill({ status: "ready", attemptCount: 1 }),
  );
});

it("keeps the policy limit exact on two API processes", async () => {
  const client = await deployment.createClient("free");

  const responses = await sendInParallel(20, () =>
    client.sendRequest("POST", "/policies", createUploadForm([pdf])),
  );

  expect(countSuccesses(responses)).toBe(1);
});

it("keeps the question limit exact on two API processes", async () => {
  const client = await deployment.createClient("free");
  await client.addPolicy([pdf]);

  const responses = await sendInParallel(20, () =>
    client.sendRequest("POST", "/questions", { text: "What's my excess?" }),
  );

  expect(countSuccesses(responses)).toBe(10);
});

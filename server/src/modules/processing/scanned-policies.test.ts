import { expect, it } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { createScan } from "../../../test/image-files.ts";
import { createScannedPdf } from "../../../test/pdf-files.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { createSampleFile } from "../../../test/upload-files.ts";
import { processPolicy } from "./processing.service.ts";

const server = await startTestServer();
const scheduleScan = await createScan((await createSampleFile("travel")).bytes);
const scannedFile = { name: "scan.pdf", bytes: await createScannedPdf(scheduleScan) };

it("reads the figures of a scanned schedule", async () => {
  const policy = await (await createAccount(server)).addPolicy(scannedFile);

  expect(policy).toMatchObject({ status: "ready", premiumAmount: 84, excessAmount: 75 });
});

it("moves a scanned PDF to the job slots for OCR", async () => {
  const { body: policy } = await (await createAccount(server)).uploadFiles([scannedFile]);

  await processPolicy(server.dependencies, policy.id, new AbortController().signal);

  const { rows } = await server.pool.query("select task_identifier from graphile_worker.jobs");
  expect(rows).toContainEqual({ task_identifier: "process_scanned_policy" });
});

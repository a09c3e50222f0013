import { describe, expect, it, vi } from "vitest";
import { advanceClock, createAccount } from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";
import { createPdfFile, createRecipeFile } from "../../../test/upload-files.ts";
import { acquireLease, LEASE_TIMEOUT_SECONDS } from "./processing-lease.ts";
import { requeueStalledPolicies } from "./processing-queue.ts";
import { MAX_PROCESSING_ATTEMPT_COUNT, processPolicy } from "./processing.service.ts";

const server = await startTestServer();
const { parseDocuments } = server.parser;

async function uploadTravelPolicy() {
  const account = await createAccount(server);
  const { body: policy } = await account.uploadFiles(["travel"]);
  return { account, policy, getPolicy: () => account.getJson(`/policies/${policy.id}`) };
}

/** Runs `action` after the next parse, before its result is stored. */
function interceptNextParse(action) {
  vi.spyOn(server.parser, "parseDocuments").mockImplementationOnce(async (files, options) => {
    const documents = await parseDocuments(files, options);
    await action(documents, options);
    return documents;
  });
}

function makeThirdPageUnreadable() {
  interceptNextParse(([document]) =>
    Object.assign(document.pages[2], { isReadable: false, words: [] }),
  );
}

/** Leaves the policy as a worker does that takes its job and dies. */
async function simulateWorkerCrash(policy) {
  await acquireLease(server.db, policy.id);
  await server.runJobs();
  advanceClock({ seconds: LEASE_TIMEOUT_SECONDS + 1 });
}

describe("failure", () => {
  it("names a document that is not about insurance", async () => {
    const policy = await (await createAccount(server)).addPolicy(await createRecipeFile());

    expect(policy).toMatchObject({ status: "failed", failure: { reason: "not_insurance" } });
  });

  it("follows a parser crash", async () => {
    vi.spyOn(server.parser, "parseDocuments").mockRejectedValueOnce(new Error("SIGSEGV"));

    const policy = await (await createAccount(server)).addPolicy("travel");

    expect(policy.failure.reason).toBe("processing_error");
  });

  it("names the unreadable pages", async () => {
    makeThirdPageUnreadable();

    const policy = await (await createAccount(server)).addPolicy("travel");

    expect(policy.failure).toEqual({
      reason: "unreadable_pages",
      unreadablePages: [{ documentId: policy.documents[0].id, page: 3 }],
    });
  });
});

it("leaves out a premium that is too large to be a price", async () => {
  const file = await createPdfFile(
    [
      "Your car insurance policy schedule",
      "Annual premium: £492,912,345,678,901.00",
      "We will pay a claim for loss of or damage to the insured car during the period of insurance.",
      "You must pay the excess for each claim. The policy does not cover wear and tear.",
    ].join("\n\n"),
  );

  const policy = await (await createAccount(server)).addPolicy(file);

  expect(policy).toMatchObject({ status: "ready", premiumAmount: null });
});

describe("retry", () => {
  it("makes a failed policy ready once the fault is gone", async () => {
    vi.spyOn(server.parser, "parseDocuments").mockRejectedValueOnce(new Error("SIGSEGV"));
    const { account, policy, getPolicy } = await uploadTravelPolicy();
    await server.runJobs();

    await account.api.post(`/policies/${policy.id}/retry`).expect(200);
    await server.runJobs();

    expect(await getPolicy()).toMatchObject({ status: "ready", failure: null });
  });

  it("can continue without the unreadable pages", async () => {
    const { account, policy, getPolicy } = await uploadTravelPolicy();
    makeThirdPageUnreadable();
    await server.runJobs();
    makeThirdPageUnreadable();

    await account.api
      .post(`/policies/${policy.id}/retry`)
      .send({ skipUnreadablePages: true })
      .expect(200);
    await server.runJobs();

    expect((await getPolicy()).status).toBe("ready");
  });

  it("is refused for a ready policy", async () => {
    const { account, policy } = await uploadTravelPolicy();
    await server.runJobs();

    expect((await account.api.post(`/policies/${policy.id}/retry`)).body.code).toBe(
      "policy_not_failed",
    );
  });
});

describe("during processing", () => {
  it("the policy reports its parsed pages", async () => {
    const { getPolicy } = await uploadTravelPolicy();
    let progress;
    interceptNextParse(() =>
      vi.waitUntil(async () => {
        ({ progress } = await getPolicy());
        return progress.processedPageCount === progress.pageCount;
      }, 30_000),
    );

    await server.runJobs();

    expect(progress).toMatchObject({ processedPageCount: 3, pageCount: 3 });
  });

  it("a deleted policy gets no result", async () => {
    const { account, policy } = await uploadTravelPolicy();
    interceptNextParse(() => account.api.delete(`/policies/${policy.id}`));

    await server.runJobs();

    expect(await dumpDatabase(server)).not.toContain(policy.id);
  });

  it("a replaced document's result is discarded", async () => {
    const { account, policy, getPolicy } = await uploadTravelPolicy();
    interceptNextParse(() =>
      account.uploadFiles(
        ["pet"],
        { replaceDocumentId: policy.documents[0].id },
        `/policies/${policy.id}/documents`,
      ),
    );

    await server.runJobs();

    expect(await getPolicy()).toMatchObject({ status: "ready", type: "pet" });
  });

  it("a second worker cannot take the policy", async () => {
    const { policy } = await uploadTravelPolicy();
    let secondLease;
    interceptNextParse(async () => {
      secondLease = await acquireLease(server.db, policy.id);
    });

    await server.runJobs();

    expect(secondLease).toBeNull();
  });
});

describe("recovery", () => {
  it("finishes a policy whose worker died", async () => {
    const { policy, getPolicy } = await uploadTravelPolicy();
    await simulateWorkerCrash(policy);

    await requeueStalledPolicies(server.db);
    await server.runJobs();

    expect((await getPolicy()).status).toBe("ready");
  });

  it("fails a policy whose worker keeps dying", async () => {
    const { policy, getPolicy } = await uploadTravelPolicy();
    for (let attempt = 0; attempt < MAX_PROCESSING_ATTEMPT_COUNT; attempt++)
      await simulateWorkerCrash(policy);

    await requeueStalledPolicies(server.db);
    await server.runJobs();

    expect((await getPolicy()).failure.reason).toBe("processing_error");
  });

  it("lets another worker take over at once after a shutdown", async () => {
    const { policy, getPolicy } = await uploadTravelPolicy();
    const shutdownController = new AbortController();
    interceptNextParse((_documents, { signal }) => {
      shutdownController.abort();
      signal.throwIfAborted();
    });
    await processPolicy(server.dependencies, policy.id, shutdownController.signal);

    await server.runJobs();

    expect((await getPolicy()).status).toBe("ready");
  });
});

describe("the result mail", () => {
  it("is sent when processing took over 3 minutes", async () => {
    const { account } = await uploadTravelPolicy();
    advanceClock({ minutes: 4 });

    await server.runJobs();

    expect(server.mailCatcher.findNewestMail(account.email).subject).toContain("is ready to read");
  });

  it("is not sent after quick processing", async () => {
    const { account } = await uploadTravelPolicy();

    await server.runJobs();

    expect(server.mailCatcher.findNewestMail(account.email)).toBeUndefined();
  });

  it("keeps the text of an SMTP error out of the job table", async () => {
    const { account } = await uploadTravelPolicy();
    vi.spyOn(server.mailer, "sendMail").mockRejectedValue(new Error(`550 ${account.email}`));
    advanceClock({ minutes: 4 });

    await server.runJobs();

    // The queue does not await the write of a job's result.
    await vi.waitFor(async () => {
      const { rows } = await server.pool.query("select last_error from graphile_worker.jobs");
      expect(rows).toContainEqual({ last_error: "task send_processing_mail failed" });
    });
  });

  it("keeps markup in the policy's name as text", async () => {
    const { account, policy } = await uploadTravelPolicy();
    await account.updatePolicy(policy, { name: "<img src=x>" });
    advanceClock({ minutes: 4 });

    await server.runJobs();

    expect(server.mailCatcher.findNewestMail(account.email).html).toContain("&lt;img src=x&gt;");
  });
});

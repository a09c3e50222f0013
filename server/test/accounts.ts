import { randomUUID } from "node:crypto";
import { add } from "date-fns";
import supertest from "supertest";
import { vi } from "vitest";
import { upsertAccountWithPlan } from "../dev/dev-accounts.ts";
import { startSession } from "../src/modules/auth/sessions.service.ts";
import { createSampleFile } from "./upload-files.ts";

export function createEmail() {
  return `${randomUUID()}@coverlight.example`;
}

/** Moves the clock forward until the end of the test. */
export function advanceClock(duration) {
  vi.setSystemTime(add(new Date(), duration));
}

/** Creates a signed-in account. A file is `{ name, bytes }` or the name of a sample document. */
export async function createAccount(server, plan = "premium") {
  const email = createEmail();
  const id = await upsertAccountWithPlan(server.db, email, plan);
  const api = supertest.agent(server.url);

  async function signIn() {
    const { accessToken } = await startSession(server.dependencies, email);
    api.auth(accessToken, { type: "bearer" });
  }

  async function uploadFiles(files, fields = {}, route = "/policies") {
    const resolvedFiles = await Promise.all(
      files.map((file) => (typeof file === "string" ? createSampleFile(file) : file)),
    );
    const request = api.post(route).field(fields);
    for (const { name, bytes } of resolvedFiles) request.attach("files", bytes, name);
    return request;
  }

  async function getJson(route) {
    return (await api.get(route).expect(200)).body;
  }

  async function addPolicy(files, fields) {
    const response = await uploadFiles([files].flat(), fields);
    if (!response.ok) throw new Error(`upload returned ${response.status}: ${response.text}`);
    await server.runJobs();
    return getJson(`/policies/${response.body.id}`);
  }

  await signIn();
  return {
    id,
    email,
    api,
    signIn,
    getJson,
    uploadFiles,
    addPolicy,
    setPlan: (newPlan) => upsertAccountWithPlan(server.db, email, newPlan),
    updatePolicy: (policy, update) => api.patch(`/policies/${policy.id}`).send(update),
    askQuestion: (text = "What's my excess?", fields = {}) =>
      api.post("/questions").send({ text, ...fields }),
    saveReminder: (policy, settings = {}) =>
      api.post("/reminders").send({
        policyId: policy.id,
        leadDays: 7,
        enabled: true,
        timeZone: "Europe/London",
        ...settings,
      }),
  };
}

export async function createAccountWithPolicy(server, plan) {
  const account = await createAccount(server, plan);
  return { ...account, policy: await account.addPolicy("travel") };
}

export async function addHouseholdMember(server, owner, plan = "free") {
  const member = await createAccount(server, plan);
  const invite = await owner.api.post("/household/invites").expect(200);
  await member.api.post("/household/join").send({ code: invite.body.code }).expect(200);
  return member;
}

export async function createHousehold(server) {
  const owner = await createAccount(server);
  return { owner, member: await addHouseholdMember(server, owner) };
}

export function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

export function countSuccesses(responses) {
  return responses.filter((response) => response.ok).length;
}

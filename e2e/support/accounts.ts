import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";

import { expect, request, type APIRequestContext } from "@playwright/test";

import type { Policy } from "@/api/generated";
import type { Tokens } from "@/libs/session/session-store";

import { getSamplePath, type SampleName } from "./samples";
import { API_URL } from "./servers";

const PROCESSING_TIMEOUT_MS = 60_000;

type Plan = "free" | "premium";

export interface Account {
  email: string;
  tokens: Tokens;
  /** Calls the API as this account, and throws on an error status. */
  api: APIRequestContext;
}

function createApi(extraHTTPHeaders = {}) {
  return request.newContext({ baseURL: API_URL, failOnStatusCode: true, extraHTTPHeaders });
}

export function createEmailAddress() {
  return `sam.${randomBytes(4).toString("hex")}@example.com`;
}

/** Given the address of an existing account, it changes that account's plan instead. */
export async function createAccount(
  plan: Plan = "free",
  email = createEmailAddress(),
): Promise<Account> {
  const anonymousApi = await createApi();
  const response = await anonymousApi.post("/dev/accounts", { data: { plan, email } });
  const tokens: Tokens = await response.json();
  return { email, tokens, api: await createApi({ Authorization: `Bearer ${tokens.accessToken}` }) };
}

/** Uploads the samples as one policy, and waits until the server has read it. */
export async function addPolicy(
  { api }: Account,
  sampleNames: SampleName | SampleName[],
  fields: { previousVersionId?: string } = {},
): Promise<Policy> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ locale: "en-GB", ...fields })) {
    form.append(name, value);
  }
  for (const name of [sampleNames].flat()) {
    form.append("files", new File([await readFile(getSamplePath(name))], `${name}.pdf`));
  }
  const { id } = await (await api.post("/policies", { multipart: form })).json();

  const getPolicy = async (): Promise<Policy> => (await api.get(`/policies/${id}`)).json();
  await expect
    .poll(getPolicy, { timeout: PROCESSING_TIMEOUT_MS })
    .toMatchObject({ status: "ready" });
  return getPolicy();
}

/** Returns the text of the newest mail that the dev server caught for `email`. */
export async function readMail(email: string): Promise<string> {
  const anonymousApi = await createApi();
  let text = "";
  await expect(async () => {
    ({ text } = await (await anonymousApi.get("/dev/mail", { params: { to: email } })).json());
  }).toPass();
  return text;
}

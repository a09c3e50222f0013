import { screen } from "@testing-library/react-native";

import type { Policy, Source } from "@/api/generated";
import { createFakeDocument, createFakeSource } from "@/dev/policy-data.fake";

import { fakePolicies } from "./fake-api/policy-handlers";
import { renderApp } from "./render-app";

export const POLICY_ID = "00000000-0000-4000-8000-0000000000a1";
export const DOCUMENT_ID = "00000000-0000-4000-8000-0000000000d1";

/** A quote from the document of the policy that `openPolicy` opens. */
export function createPolicySource(overrides: Partial<Source> = {}) {
  return createFakeSource({ policyId: POLICY_ID, documentId: DOCUMENT_ID, ...overrides });
}

/** Adds a policy to the fake API, and starts the app on its detail screen. */
export async function openPolicy(overrides: Partial<Policy> = {}) {
  fakePolicies.addPolicy({
    id: POLICY_ID,
    documents: [createFakeDocument({ id: DOCUMENT_ID })],
    ...overrides,
  });
  const runtime = await renderApp({ url: `/policies/${POLICY_ID}` });
  await screen.findByRole("heading", { name: "Documents" });
  return runtime;
}

import { http, HttpResponse } from "msw";
import { setupServer } from "msw/native";

import { createAccountHandlers } from "./account-handlers";
import { createAuthHandlers } from "./auth-handlers";
import { createDocumentHandlers } from "./document-handlers";
import { createPolicyHandlers } from "./policy-handlers";

export const FAKE_API_URL = "http://api.coverlight.test";

/** Answers the app's requests in-process. A test overrides a route with `fakeApi.use(...)`. */
export const fakeApi = setupServer();

/** Every test starts with these, which describe a new, empty account. */
export function createDefaultHandlers() {
  return [
    // The first handler that matches a request answers it.
    ...createAuthHandlers(),
    ...createPolicyHandlers(),
    ...createDocumentHandlers(),
    ...createAccountHandlers(),
  ];
}

export function stubResponse(method: keyof typeof http, path: string, body: object) {
  fakeApi.use(http[method](`${FAKE_API_URL}${path}`, () => HttpResponse.json(body)));
}

/** Returns a list that collects the JSON body of each matching request, which is answered as usual. */
export function recordRequests(method: keyof typeof http, path: string) {
  const bodies: unknown[] = [];
  fakeApi.use(
    http[method](`${FAKE_API_URL}${path}`, async ({ request }) => {
      bodies.push(
        await request
          .clone()
          .json()
          .catch(() => null),
      );
    }),
  );
  return bodies;
}

export function failAllRequests() {
  fakeApi.use(http.all("*", () => HttpResponse.error()));
}

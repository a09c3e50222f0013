import { create, getAdapter } from "axios";

import type { SessionStore } from "@/libs/session/session-store";

import { client } from "./generated/client.gen";
import { createSessionAdapter } from "./session-adapter";

/** Uploads and downloads pass their own `timeout`. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Points the generated client at `apiUrl`, and authenticates its requests with the session. */
export function configureApiClient(apiUrl: string, sessionStore: SessionStore): void {
  // XHR comes first: on React Native, only it sends `{ uri }` file parts and reports upload progress.
  const adapter = createSessionAdapter(getAdapter(["xhr", "fetch"]), sessionStore);
  client.setConfig({ baseURL: apiUrl, axios: create({ adapter, timeout: REQUEST_TIMEOUT_MS }) });
}

import { http, HttpResponse } from "msw";

import { FAKE_USER } from "@/dev/policy-data.fake";

import { createErrorResponse } from "./responses";

export const VALID_CODE = "24681357";
export const VALID_LINK_TOKEN = "link-token";
export const TOKENS = { accessToken: "access-token", refreshToken: "refresh-token" };

export function createSessionResponse(tokens: typeof TOKENS) {
  return HttpResponse.json({ userId: FAKE_USER.id, ...tokens });
}

export function createAuthHandlers() {
  return [
    http.post("*/auth/email/start", async ({ request }) => HttpResponse.json(await request.json())),
    http.post("*/auth/email/verify", async ({ request }) => {
      const { code, token } = await request.json();
      return code === VALID_CODE || token === VALID_LINK_TOKEN
        ? createSessionResponse(TOKENS)
        : createErrorResponse(400, "code_invalid");
    }),
    http.post("*/auth/google", () => createSessionResponse(TOKENS)),
    http.post("*/auth/sign-out", () => new HttpResponse(null, { status: 204 })),
  ];
}

import { z } from "zod";
import { definePublicRoute, type Route } from "../../http/define-route.ts";
import {
  emailSchema,
  refreshTokenBodySchema,
  sessionTokensSchema,
  signInProofSchema,
} from "./auth.schemas.ts";
import { redeemSignInProof, sendSignInMail, SIGN_IN_LINK_PATH } from "./email-sign-in.service.ts";
import { verifyGoogleIdToken } from "./google-sign-in.service.ts";
import { refreshSession, revokeSession, startSession } from "./sessions.service.ts";
import { renderSignInLinkPage } from "./sign-in-mail.ts";

export const authRoutes: Route[] = [
  definePublicRoute(
    {
      method: "post",
      path: "/auth/email/start",
      operationId: "startEmailSignIn",
      summary: "Mail a sign-in code and link",
      body: z.object({ email: emailSchema }),
      response: z.object({ email: z.string() }),
    },
    async ({ dependencies, request, body: { email } }) => {
      await dependencies.rateLimiter.consume("signInMailPerIp", request.ip);
      await sendSignInMail(dependencies, email);
      return { email };
    },
  ),
  definePublicRoute(
    {
      method: "get",
      path: SIGN_IN_LINK_PATH,
      operationId: "getSignInLinkPage",
      summary:
        "Show the page that opens the app. It leaves the token unused, since mail scanners follow links",
      query: z.object({ token: z.string() }),
      contentType: "text/html",
    },
    ({ response, query }) => {
      response.send(renderSignInLinkPage(query.token));
    },
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/email/verify",
      operationId: "verifyEmailSignIn",
      summary: "Sign in with the mailed code or link token",
      body: signInProofSchema,
      response: sessionTokensSchema,
    },
    async ({ dependencies, request, body }) => {
      await dependencies.rateLimiter.consume("signInAttemptPerIp", request.ip);
      return startSession(dependencies, await redeemSignInProof(dependencies, body));
    },
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/google",
      operationId: "signInWithGoogle",
      summary: "Sign in with a Google ID token",
      body: z.object({ idToken: z.string() }),
      response: sessionTokensSchema,
    },
    async ({ dependencies, request, body }) => {
      await dependencies.rateLimiter.consume("signInAttemptPerIp", request.ip);
      return startSession(dependencies, await verifyGoogleIdToken(dependencies, body.idToken));
    },
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/refresh",
      operationId: "refreshSession",
      summary: "Exchange a refresh token for new tokens",
      body: refreshTokenBodySchema,
      response: sessionTokensSchema,
    },
    ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/sign-out",
      operationId: "revokeSession",
      summary: "End the session of a refresh token",
      body: refreshTokenBodySchema,
    },
    ({ dependencies, body }) => revokeSession(dependencies, body.refreshToken),
  ),
];

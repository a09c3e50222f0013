import { expect, it } from "vitest";
import { advanceClock, createEmail, sendInParallel } from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";
import { startSession } from "./sessions.service.ts";

const server = await startTestServer();

function createSession(email = createEmail()) {
  return startSession(server.dependencies, email);
}

function refreshTokens({ refreshToken }) {
  return server.api.post("/auth/refresh").send({ refreshToken });
}

function signOut({ refreshToken }) {
  return server.api.post("/auth/sign-out").send({ refreshToken }).expect(204);
}

async function getAccountStatus({ accessToken }) {
  return (await server.api.get("/account").auth(accessToken, { type: "bearer" })).status;
}

it("expires an access token after 15 minutes", async () => {
  const tokens = await createSession();
  advanceClock({ minutes: 16 });

  expect(await getAccountStatus(tokens)).toBe(401);
});

it("issues a working access token on refresh", async () => {
  const tokens = await createSession();
  advanceClock({ days: 1 });

  const { body } = await refreshTokens(tokens);

  expect(await getAccountStatus(body)).toBe(200);
});

it("accepts a repeated refresh within the grace period", async () => {
  const tokens = await createSession();
  await refreshTokens(tokens);
  advanceClock({ seconds: 30 });

  expect((await refreshTokens(tokens)).status).toBe(200);
});

it("revokes the whole session when a rotated token is reused later", async () => {
  const tokens = await createSession();
  const { body: rotatedTokens } = await refreshTokens(tokens);
  advanceClock({ minutes: 2 });

  await refreshTokens(tokens).expect(401);

  expect((await refreshTokens(rotatedTokens)).status).toBe(401);
});

it("refuses an expired refresh token", async () => {
  const tokens = await createSession();
  advanceClock({ days: 181 });

  expect((await refreshTokens(tokens)).status).toBe(401);
});

it("does not store a refresh token", async () => {
  const { refreshToken } = await createSession();

  expect(await dumpDatabase(server)).not.toContain(refreshToken);
});

it("revokes the access token on sign-out", async () => {
  const tokens = await createSession();

  await signOut(tokens);

  expect(await getAccountStatus(tokens)).toBe(401);
});

it("revokes the refresh token on sign-out", async () => {
  const tokens = await createSession();

  await signOut(tokens);

  expect((await refreshTokens(tokens)).status).toBe(401);
});

it("keeps the account's other session on sign-out", async () => {
  const email = createEmail();
  const otherTokens = await createSession(email);

  await signOut(await createSession(email));

  expect(await getAccountStatus(otherTokens)).toBe(200);
});

it("answers a refresh that runs during sign-out without a server error", async () => {
  const statuses = await sendInParallel(40, async () => {
    const tokens = await createSession();
    const [response] = await Promise.all([refreshTokens(tokens), signOut(tokens)]);
    return response.status;
  });

  expect(statuses).not.toContain(500);
});

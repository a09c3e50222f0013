import { createLocalJWKSet, errors, exportJWK, generateKeyPair, SignJWT } from "jose";
import { expect, it, vi } from "vitest";
import { createAccount, createEmail } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const googleKeys = await generateKeyPair("RS256");
const server = await startTestServer({
  environment: { GOOGLE_CLIENT_IDS: "ios-client,android-client" },
  getGoogleKey: createLocalJWKSet({ keys: [await exportJWK(googleKeys.publicKey)] }),
});

async function signInWithClaims(claims = {}, privateKey = googleKeys.privateKey) {
  const idToken = await new SignJWT({
    iss: "https://accounts.google.com",
    aud: "android-client",
    exp: Date.now() / 1000 + 3600,
    email: createEmail(),
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256" })
    .sign(privateKey);
  return server.api.post("/auth/google").send({ idToken });
}

it("signs in to the account with the token's address", async () => {
  const account = await createAccount(server);

  const response = await signInWithClaims({ email: account.email.toUpperCase() });

  expect(response.body.userId).toBe(account.id);
});

it.each([
  ["another issuer", { iss: "https://accounts.coverlight.example" }],
  ["another audience", { aud: "other-client" }],
  ["a past expiry", { exp: 1 }],
  ["no expiry", { exp: undefined }],
  ["an unverified address", { email_verified: false }],
])("refuses a token with %s", async (_description, claims) => {
  expect((await signInWithClaims(claims)).body.code).toBe("google_token_invalid");
});

it("refuses a token signed with another key", async () => {
  const { privateKey } = await generateKeyPair("RS256");

  expect((await signInWithClaims({}, privateKey)).body.code).toBe("google_token_invalid");
});

it("reports unreachable keys as an outage and not as a bad token", async () => {
  vi.spyOn(server.dependencies, "getGoogleKey").mockRejectedValue(new errors.JWKSTimeout());

  expect((await signInWithClaims()).body.code).toBe("service_unavailable");
});

import { expect, it } from "vitest";
import { startTestServer } from "../test/test-server.ts";
import { seedDemoAccount } from "./demo-account.ts";
import { generateDevSignInCode, TEST_LOGIN } from "./test-login.ts";

const server = await startTestServer({ generateSignInCode: generateDevSignInCode });
await seedDemoAccount(server.dependencies);
await server.runJobs();

async function getJsonAs(email, route) {
  await server.api.post("/auth/email/start").send({ email });
  const { body } = await server.api
    .post("/auth/email/verify")
    .send({ email, code: TEST_LOGIN.code });
  return (await server.api.get(route).auth(body.accessToken, { type: "bearer" }).expect(200)).body;
}

it.each([TEST_LOGIN.ownerEmail, TEST_LOGIN.memberEmail])(
  "shows %s five ready policies",
  async (email) => {
    const { policies } = await getJsonAs(email, "/policies");

    expect(policies.map((policy) => policy.status)).toEqual(Array(5).fill("ready"));
  },
);

it("has an overlap, a saving and a renewal", async () => {
  const { insights } = await getJsonAs(TEST_LOGIN.ownerEmail, "/insights");

  expect(insights.map((insight) => insight.kind)).toEqual(
    expect.arrayContaining(["overlap", "saving", "renewal_change"]),
  );
});

it("adds nothing on a second start", async () => {
  await seedDemoAccount(server.dependencies);

  expect((await getJsonAs(TEST_LOGIN.ownerEmail, "/policies")).policies).toHaveLength(5);
});

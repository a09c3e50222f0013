import { expect, it } from "vitest";
import {
  advanceClock,
  countSuccesses,
  createAccount,
  createHousehold,
  sendInParallel,
} from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

async function createInvite() {
  const owner = await createAccount(server);
  return { owner, ...(await owner.api.post("/household/invites").expect(200)).body };
}

async function joinWithCode(code, account) {
  const { api } = account ?? (await createAccount(server, "free"));
  return api.post("/household/join").send({ code });
}

it("has a code of 8 characters", async () => {
  expect((await createInvite()).code).toMatch(/^[A-Z2-9]{8}$/);
});

it("has a page that opens the join screen", async () => {
  const { code, url } = await createInvite();

  const page = await server.api.get(url.replace(server.config.publicUrl, ""));

  expect(page.text).toContain(`href="coverlight://join?code=${code}"`);
});

it("needs Premium", async () => {
  const account = await createAccount(server, "free");

  expect((await account.api.post("/household/invites")).body).toMatchObject({
    code: "limit_reached",
    limit: "household",
  });
});

it("adds a member whatever the code's case and spaces", async () => {
  const { code } = await createInvite();

  const { body } = await joinWithCode(` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());

  expect(body.members).toMatchObject([{ role: "owner" }, { role: "member" }]);
});

it("works once, also under parallel requests", async () => {
  const { code } = await createInvite();

  expect(countSuccesses(await sendInParallel(5, () => joinWithCode(code)))).toBe(1);
});

it.each([
  [6, 200],
  [8, 400],
])("after %i days answers %i", async (days, expectedStatus) => {
  const { code } = await createInvite();
  advanceClock({ days });

  expect((await joinWithCode(code)).status).toBe(expectedStatus);
});

it("limits a user to ten attempts", async () => {
  const { code } = await createInvite();
  const account = await createAccount(server, "free");
  await sendInParallel(10, () => joinWithCode("AAAAAAAA", account));

  expect((await joinWithCode(code, account)).body.code).toBe("rate_limited");
});

it("refuses a member of another household", async () => {
  const { member } = await createHousehold(server);

  expect((await joinWithCode((await createInvite()).code, member)).body.code).toBe(
    "already_in_household",
  );
});

it("stays usable after its own owner tried it", async () => {
  const { owner, code } = await createInvite();
  await joinWithCode(code, owner);

  expect((await joinWithCode(code)).status).toBe(200);
});

it("accepts an owner whom nobody has joined", async () => {
  const { owner } = await createInvite();

  expect((await joinWithCode((await createInvite()).code, owner)).body.role).toBe("member");
});

it("is refused after the owner's downgrade", async () => {
  const { owner, code } = await createInvite();
  await owner.setPlan("free");

  expect((await joinWithCode(code)).body.code).toBe("household_read_only");
});

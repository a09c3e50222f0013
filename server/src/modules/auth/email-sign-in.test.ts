import { describe, expect, it, vi } from "vitest";
import {
  advanceClock,
  countSuccesses,
  createAccount,
  createEmail,
  sendInParallel,
} from "../../../test/accounts.ts";
import { dumpDatabase, startTestServer } from "../../../test/test-server.ts";

const server = await startTestServer();

function startSignIn(email) {
  return server.api.post("/auth/email/start").send({ email });
}

function verifyProof(proof) {
  return server.api.post("/auth/email/verify").send(proof);
}

async function receiveSignInMail(email = createEmail()) {
  await startSignIn(email).expect(200);
  const { text } = server.mailCatcher.findNewestMail(email);
  const link = new URL(text.match(/https:\S+/)[0]);
  return { email, code: text.match(/\d{8}/)[0], link, token: link.searchParams.get("token") };
}

describe("the code", () => {
  it("signs in to an account with the mailed address", async () => {
    const { email, code } = await receiveSignInMail();

    const { body } = await verifyProof({ email, code });

    const account = await server.api.get("/account").auth(body.accessToken, { type: "bearer" });
    expect(account.body.email).toBe(email);
  });

  it("signs in to the existing account of a known address", async () => {
    const account = await createAccount(server);
    const { email, code } = await receiveSignInMail(account.email);

    const response = await verifyProof({ email, code });

    expect(response.body.userId).toBe(account.id);
  });

  it("ignores case and spaces", async () => {
    const { email, code } = await receiveSignInMail();

    const response = await verifyProof({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 4)} ${code.slice(4)} `,
    });

    expect(response.status).toBe(200);
  });

  it("works once, also under parallel requests", async () => {
    const { email, code } = await receiveSignInMail();

    const responses = await sendInParallel(5, () => verifyProof({ email, code }));

    expect(countSuccesses(responses)).toBe(1);
  });

  it("does not work for another address", async () => {
    const { code } = await receiveSignInMail();
    const { email } = await receiveSignInMail();

    expect((await verifyProof({ email, code })).body.code).toBe("code_invalid");
  });

  it.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong attempts answers %i", async (wrongAttemptCount, expectedStatus) => {
    const { email, code } = await receiveSignInMail();
    await sendInParallel(wrongAttemptCount, () => verifyProof({ email, code: "1" }));

    expect((await verifyProof({ email, code })).status).toBe(expectedStatus);
  });

  it.each([
    [14, 200],
    [16, 400],
  ])("after %i minutes answers %i", async (minutes, expectedStatus) => {
    const { email, code } = await receiveSignInMail();
    advanceClock({ minutes });

    expect((await verifyProof({ email, code })).status).toBe(expectedStatus);
  });
});

describe("the link", () => {
  it("shows a page that opens the app", async () => {
    const { link, token } = await receiveSignInMail();

    const page = await server.api.get(link.pathname + link.search);

    expect(page.text).toContain(`href="coverlight://sign-in?token=${token}"`);
  });

  it("still signs in after a mail scanner has fetched it", async () => {
    const { link, token } = await receiveSignInMail();
    await server.api.get(link.pathname + link.search).expect(200);

    expect((await verifyProof({ token })).status).toBe(200);
  });

  it("stops working once the code is used", async () => {
    const { email, code, token } = await receiveSignInMail();
    await verifyProof({ email, code }).expect(200);

    expect((await verifyProof({ token })).body.code).toBe("code_invalid");
  });

  it("is no access token", async () => {
    const { token } = await receiveSignInMail();

    expect((await server.api.get("/account").auth(token, { type: "bearer" })).status).toBe(401);
  });

  it("keeps markup in its token out of the page", async () => {
    const page = await server.api
      .get("/auth/email/link")
      .query({ token: '"><script>' })
      .expect(200);

    expect(page.text).not.toContain("<script>");
  });
});

describe("starting a sign-in", () => {
  it.each(["code", "token"])("does not store the %s", async (secretName) => {
    const mail = await receiveSignInMail();

    expect(await dumpDatabase(server)).not.toContain(mail[secretName]);
  });

  it("gives the same reply before and after the account exists", async () => {
    const email = createEmail();
    const unknownReply = await startSignIn(email);
    await verifyProof({ token: (await receiveSignInMail(email)).token }).expect(200);

    const knownReply = await startSignIn(email);

    expect([knownReply.status, knownReply.text]).toEqual([unknownReply.status, unknownReply.text]);
  });

  it("sends one address at most five mails in a row", async () => {
    const email = createEmail();

    expect(countSuccesses(await sendInParallel(8, () => startSignIn(email)))).toBe(5);
  });

  it.each(["sam @coverlight.example", "sam@coverlight. example", "\u202asam@coverlight.example"])(
    "ignores the space or invisible character in %j",
    async (email) => {
      expect((await startSignIn(email)).body.email).toBe("sam@coverlight.example");
    },
  );

  it("does not count a mail that the SMTP server refused", async () => {
    const email = createEmail();
    const sendMail = vi.spyOn(server.mailer, "sendMail").mockRejectedValue(new Error("ETIMEDOUT"));
    await sendInParallel(5, () => startSignIn(email));
    sendMail.mockRestore();

    expect((await startSignIn(email)).status).toBe(200);
  });

  it("refuses an address with a header in it", async () => {
    expect((await startSignIn("a@coverlight.example\r\nBcc: b@coverlight.example")).body.code).toBe(
      "invalid_request",
    );
  });

  it("reports an SMTP failure", async () => {
    vi.spyOn(server.mailer, "sendMail").mockRejectedValue(new Error("ECONNREFUSED"));

    expect((await startSignIn(createEmail())).body.code).toBe("mail_unavailable");
  });
});

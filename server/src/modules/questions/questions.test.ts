import { and, eq, sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createAccount, createAccountWithPolicy, sendInParallel } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { documentPages } from "../../db/schema/documents.ts";

const server = await startTestServer();
const NOT_FOUND_REPLY = {
  answer: expect.stringMatching(/^I couldn't find this in your documents/),
  verdict: null,
  citations: [],
};

describe("an answer", () => {
  it("states the figure and ends with the notice", async () => {
    const account = await createAccountWithPolicy(server);

    const { body } = await account.askQuestion("What's my excess?");

    expect(body.answer).toMatch(/£75.*Explanation of your document, not advice\.$/s);
  });

  it("cites text of the stored page", async () => {
    const account = await createAccountWithPolicy(server);

    const { body } = await account.askQuestion();

    const [{ documentId, page, quote }] = body.citations;
    const [storedPage] = await server.db
      .select()
      .from(documentPages)
      .where(and(eq(documentPages.documentId, documentId), eq(documentPages.page, page)));
    expect(storedPage.text).toContain(quote);
  });

  it("is the fixed reply when the documents are silent", async () => {
    const account = await createAccountWithPolicy(server);

    const { body } = await account.askQuestion("Is subsidence of my greenhouse covered?");

    expect(body).toMatchObject(NOT_FOUND_REPLY);
  });

  it("is the fixed reply when a quote does not match the stored text", async () => {
    const { policy, askQuestion } = await createAccountWithPolicy(server);
    await server.db
      .update(documentPages)
      .set({ text: sql`reverse(text)` })
      .where(eq(documentPages.documentId, policy.documents[0].id));

    expect((await askQuestion()).body).toMatchObject(NOT_FOUND_REPLY);
  });

  it("uses the previous question's subject for a follow-up", async () => {
    const { askQuestion } = await createAccountWithPolicy(server);
    await askQuestion("Is my baggage covered?");

    expect((await askQuestion("and the limit?")).body.answer).toContain("£1,500");
  });

  it("reflects a new extraction of the policy", async () => {
    const { policy, askQuestion, uploadFiles } = await createAccountWithPolicy(server);
    await askQuestion();
    await uploadFiles(
      ["travel-renewal"],
      { replaceDocumentId: policy.documents[0].id },
      `/policies/${policy.id}/documents`,
    );
    await server.runJobs();

    expect((await askQuestion()).body.answer).toContain("£100");
  });
});

describe("the scope", () => {
  it("of one policy leaves the others out", async () => {
    const account = await createAccountWithPolicy(server);
    const petPolicy = await account.addPolicy("pet");

    const { body } = await account.askQuestion("What's my excess?", {
      scopePolicyId: petPolicy.id,
    });

    expect(new Set(body.citations.map((citation) => citation.policyId))).toEqual(
      new Set([petPolicy.id]),
    );
  });

  it("of all policies uses the version in force and not its coming renewal", async () => {
    const account = await createAccountWithPolicy(server);
    await account.addPolicy("travel-renewal", { previousVersionId: account.policy.id });

    const { body } = await account.askQuestion();

    expect(body.citations[0].policyId).toBe(account.policy.id);
  });

  it("of a renewal without a booklet reaches last year's booklet", async () => {
    const account = await createAccount(server);
    const previous = await account.addPolicy(["car-schedule", "car-booklet"]);
    const renewal = await account.addPolicy("car-schedule", { previousVersionId: previous.id });

    const { body } = await account.askQuestion("Is wear and tear covered?", {
      scopePolicyId: renewal.id,
    });

    expect(body.citations[0]).toMatchObject({
      documentId: previous.documents[1].id,
      isFromPreviousVersion: true,
    });
  });

  it("without a ready policy is refused", async () => {
    expect((await (await createAccount(server)).askQuestion()).body.code).toBe("no_ready_policy");
  });
});

it.each([
  ["question_too_long", "a".repeat(501)],
  ["invalid_request", " \n"],
])("answers %s to text outside 1 to 500 characters", async (expectedCode, text) => {
  const account = await createAccountWithPolicy(server);

  expect((await account.askQuestion(text)).body.code).toBe(expectedCode);
});

it("suggests only questions that get a quote", async () => {
  const account = await createAccountWithPolicy(server);
  const { questions } = await account.getJson("/questions/suggestions");

  const responses = await Promise.all(questions.map((text) => account.askQuestion(text)));

  expect(new Set(responses.map(({ body }) => body.citations.length > 0))).toEqual(new Set([true]));
});

describe("the history", () => {
  it("returns an answer as it was given", async () => {
    const account = await createAccountWithPolicy(server);
    const { body } = await account.askQuestion();

    const { questions } = await account.getJson("/questions");

    expect(questions).toEqual([{ ...body, remainingQuestionCount: undefined }]);
  });

  it("pages through every question once", async () => {
    const account = await createAccountWithPolicy(server);
    await sendInParallel(25, () => account.askQuestion());

    const firstPage = await account.getJson("/questions");
    const lastPage = await account.getJson(`/questions?cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.questions, ...lastPage.questions].map(({ id }) => id)).size).toBe(
      25,
    );
  });

  it("has no cursor on its last page", async () => {
    const account = await createAccountWithPolicy(server);
    await account.askQuestion();

    expect((await account.getJson("/questions")).nextCursor).toBeNull();
  });

  it("holds a repeated request once", async () => {
    const account = await createAccountWithPolicy(server);

    await sendInParallel(3, () =>
      account.askQuestion("What's my excess?", { idempotencyKey: "question-1" }),
    );

    expect((await account.getJson("/questions")).questions).toHaveLength(1);
  });
});

import { describe, expect, it } from "vitest";
import { addHouseholdMember, createAccount } from "../test/accounts.ts";
import { startTestServer } from "../test/test-server.ts";
import { createRecipeFile } from "../test/upload-files.ts";
import { routes } from "./routes.ts";

const server = await startTestServer();

async function createCallers() {
  const owner = await createAccount(server);
  const formerMember = await addHouseholdMember(server, owner);
  await formerMember.api.delete(`/household/members/${formerMember.id}`).expect(204);
  return {
    stranger: await createAccount(server, "free"),
    formerMember,
    member: await addHouseholdMember(server, owner),
    owner,
  };
}

const callers = await createCallers();
const { owner } = callers;
const previousPolicy = await owner.addPolicy("travel");
const policy = await owner.addPolicy("travel-renewal", { previousVersionId: previousPolicy.id });
const documentId = policy.documents[0].id;
const [insight] = (await owner.getJson("/insights")).insights;
await owner.askQuestion();
await owner.saveReminder(policy);

const ANYONE = { stranger: 200, formerMember: 200, member: 200, owner: 200 };
const ANYONE_NO_CONTENT = { stranger: 204, formerMember: 204, member: 204, owner: 204 };
const HOUSEHOLD_ONLY = { stranger: 404, formerMember: 404, member: 200, owner: 200 };
const OWNER_ONLY = { stranger: 404, formerMember: 404, member: 403, owner: 200 };

/** Each caller's expected status and the request, by route. A destructive request creates its own target. */
const ROUTE_CASES = {
  getAccount: [ANYONE, ({ api }) => api.get("/account")],
  exportAccount: [ANYONE, ({ api }) => api.get("/account/export")],
  submitReceipt: [
    { stranger: 403, formerMember: 403, member: 403, owner: 403 },
    ({ api }) => api.post("/subscription/receipts").send({ receipt: "receipt" }),
  ],
  listPolicies: [ANYONE, ({ api }) => api.get("/policies")],
  getPolicy: [HOUSEHOLD_ONLY, ({ api }) => api.get(`/policies/${policy.id}`)],
  updatePolicy: [OWNER_ONLY, (caller) => caller.updatePolicy(policy, { name: "Holidays" })],
  retryPolicy: [
    OWNER_ONLY,
    async ({ api }) => {
      const { id } = await owner.addPolicy(await createRecipeFile());
      return api.post(`/policies/${id}/retry`);
    },
  ],
  createPolicy: [
    OWNER_ONLY,
    async (caller) => {
      const { id } = await owner.addPolicy("pet");
      return caller.uploadFiles(["pet"], { previousVersionId: id });
    },
  ],
  deletePolicy: [
    { ...OWNER_ONLY, owner: 204 },
    async ({ api }) => {
      const { id } = await owner.addPolicy("pet");
      return api.delete(`/policies/${id}`);
    },
  ],
  addDocuments: [
    OWNER_ONLY,
    async (caller) => {
      const { id } = await owner.addPolicy("pet");
      return caller.uploadFiles(["pet"], {}, `/policies/${id}/documents`);
    },
  ],
  deleteDocument: [
    OWNER_ONLY,
    async ({ api }) => {
      const { documents } = await owner.addPolicy(["pet", "pet"]);
      return api.delete(`/documents/${documents[1].id}`);
    },
  ],
  getPageImage: [HOUSEHOLD_ONLY, ({ api }) => api.get(`/documents/${documentId}/pages/1`)],
  getDocumentFile: [HOUSEHOLD_ONLY, ({ api }) => api.get(`/documents/${documentId}/file`)],
  getRenewalChanges: [HOUSEHOLD_ONLY, ({ api }) => api.get(`/policies/${policy.id}/changes`)],
  askQuestion: [
    HOUSEHOLD_ONLY,
    (caller) => caller.askQuestion("What's my excess?", { scopePolicyId: policy.id }),
  ],
  listQuestions: [ANYONE, ({ api }) => api.get("/questions")],
  listSuggestedQuestions: [
    HOUSEHOLD_ONLY,
    ({ api }) => api.get(`/questions/suggestions?scopePolicyId=${policy.id}`),
  ],
  listInsights: [ANYONE, ({ api }) => api.get("/insights")],
  updateInsight: [
    { ...OWNER_ONLY, member: 404 },
    ({ api }) => api.patch(`/insights/${insight.id}`).send({ state: "dismissed" }),
  ],
  listReminders: [ANYONE, ({ api }) => api.get("/reminders")],
  saveReminder: [HOUSEHOLD_ONLY, (caller) => caller.saveReminder(policy)],
  listAlerts: [ANYONE, ({ api }) => api.get("/alerts")],
  markAlertsRead: [ANYONE_NO_CONTENT, ({ api }) => api.post("/alerts/read").send({ alertIds: [] })],
  getHousehold: [ANYONE, ({ api }) => api.get("/household")],
  createInvite: [
    { stranger: 403, formerMember: 403, member: 403, owner: 200 },
    ({ api }) => api.post("/household/invites"),
  ],
  joinHousehold: [
    { stranger: 400, formerMember: 400, member: 400, owner: 400 },
    ({ api }) => api.post("/household/join").send({ code: "00000000" }),
  ],
  removeHouseholdMember: [
    { ...OWNER_ONLY, owner: 204 },
    async ({ api }) => {
      const { id } = await addHouseholdMember(server, owner);
      return api.delete(`/household/members/${id}`);
    },
  ],
  deleteAccount: [
    ANYONE_NO_CONTENT,
    async (_caller, callerName) => (await createCallers())[callerName].api.delete("/account"),
  ],
};

const privateContracts = routes.filter((route) => !route.isPublic).map((route) => route.contract);

it("has a case for every private route", () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(
    privateContracts.map((contract) => contract.operationId).sort(),
  );
});

it("makes only the health, sign-in and link routes public", () => {
  expect(routes.filter((route) => route.isPublic).map((route) => route.contract.path)).toEqual([
    "/health",
    "/ready",
    "/auth/email/start",
    "/auth/email/link",
    "/auth/email/verify",
    "/auth/google",
    "/auth/refresh",
    "/auth/sign-out",
    "/household/invite",
  ]);
});

it.each(privateContracts)(
  "$operationId answers 401 to a signed-out caller",
  async ({ method, path }) => {
    const response = await server.api[method](path.replace(":id", policy.id).replace(":page", "1"));

    expect(response.status).toBe(401);
  },
);

describe.each(["stranger", "formerMember"])("a %s", (callerName) => {
  it.each(["/policies", "/questions", "/insights", "/reminders", "/alerts", "/household"])(
    "finds nothing of the owner's in %s",
    async (route) => {
      const response = await callers[callerName].api.get(route).expect(200);

      expect(response.text).not.toMatch(
        new RegExp([owner.id, policy.id, previousPolicy.id].join("|")),
      );
    },
  );
});

describe.each(Object.entries(ROUTE_CASES))(
  "%s",
  (_operationId, [expectedStatuses, sendRequest]) => {
    it.each(Object.entries(expectedStatuses))(
      "answers the %s with %i",
      async (callerName, expectedStatus) => {
        const response = await sendRequest(callers[callerName], callerName);

        expect(response.status).toBe(expectedStatus);
      },
    );
  },
);

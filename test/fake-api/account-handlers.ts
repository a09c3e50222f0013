import { http, HttpResponse } from "msw";

import type { Account } from "@/api/generated";
import { FAKE_USER } from "@/dev/policy-data.fake";

export function createFakeAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...FAKE_USER,
    createdAt: "2026-01-05T09:00:00.000Z",
    plan: "free",
    planRenewsAt: null,
    trialUsed: false,
    household: null,
    usage: {
      policies: { used: 0, limit: 1 },
      pdfs: { used: 0, limit: 5 },
      questions: { used: 0, limit: 10 },
      reminders: { used: 0, limit: 1 },
    },
    ...overrides,
  };
}

/** What the server returns for a new free account. */
export function createAccountHandlers() {
  const bodiesByPath = {
    "/account": createFakeAccount(),
    "/alerts": { alerts: [] },
    "/household": { household: null },
    "/insights": { insights: [], savingsTracker: null },
    "/questions": { questions: [], nextCursor: null },
    "/questions/suggestions": { questions: [] },
    "/reminders": { reminders: [] },
  };
  return Object.entries(bodiesByPath).map(([path, body]) =>
    http.get(`*${path}`, () => HttpResponse.json(body)),
  );
}

import { http, HttpResponse } from "msw";

import type { Account, Usage } from "@/api/generated";

import { createFakeAccount } from "./account-handlers";
import { fakeApi } from "./fake-api";

/** Serves an account whose plan follows the fake store's receipts. */
export function serveSubscription(overrides: Partial<Account> = {}) {
  const account = createFakeAccount(overrides);
  fakeApi.use(
    http.get("*/account", () => HttpResponse.json(account)),
    http.post("*/subscription/receipts", async ({ request }) => {
      const { hasTrial } = JSON.parse((await request.json()).receipt);
      account.plan = hasTrial ? "trial" : "premium";
      account.trialUsed = true;
      return HttpResponse.json(account);
    }),
  );
}

/** Serves a free account that has these quotas, and has used none of the others. */
export function serveUsage(quotas: Partial<Usage>) {
  serveSubscription({ usage: { ...createFakeAccount().usage, ...quotas } });
}

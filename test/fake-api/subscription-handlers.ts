import { http, HttpResponse } from "msw";

import type { Account } from "@/api/generated";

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

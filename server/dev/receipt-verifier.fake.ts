import { addDays, addMonths } from "date-fns";
import { z } from "zod";
import type {
  Entitlement,
  ReceiptVerifier,
} from "../src/modules/subscriptions/receipt-verifier.ts";

const TRIAL_DAY_COUNT = 7;
const MONTH_COUNT_BY_PLAN_ID = { monthly: 1, yearly: 12 };

/** The JSON that the app's fake billing service issues as a receipt. */
const fakeReceiptSchema = z.object({
  subscriptionId: z.string(),
  planId: z.enum(["monthly", "yearly"]),
  purchasedAt: z.iso.datetime(),
  hasTrial: z.boolean(),
  /** False for a cancelled subscription, which lapses when its trial or first period ends. */
  autoRenews: z.boolean(),
  /** Ends the subscription at this time, in place of the end of its period. */
  lapsesAt: z.iso.datetime().optional(),
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

function computeEntitlement(receipt: FakeReceipt, now: Date): Entitlement | null {
  const { subscriptionId, planId, purchasedAt, hasTrial, autoRenews, lapsesAt } = receipt;
  const plan = hasTrial ? "trial" : "premium";
  if (lapsesAt) {
    const expiresAt = new Date(lapsesAt);
    return now < expiresAt ? { subscriptionId, plan, expiresAt } : null;
  }
  const monthCount = MONTH_COUNT_BY_PLAN_ID[planId];
  let expiresAt = hasTrial
    ? addDays(purchasedAt, TRIAL_DAY_COUNT)
    : addMonths(purchasedAt, monthCount);
  if (now < expiresAt) return { subscriptionId, plan, expiresAt };
  if (!autoRenews) return null;
  while (expiresAt <= now) expiresAt = addMonths(expiresAt, monthCount);
  return { subscriptionId, plan: "premium", expiresAt };
}

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      try {
        return computeEntitlement(fakeReceiptSchema.parse(JSON.parse(receipt)), new Date());
      } catch {
        return null;
      }
    },
  };
}

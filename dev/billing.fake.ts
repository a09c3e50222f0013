import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { getAccount, submitReceipt } from "@/api/generated";
import type { BillingService, Entitlement, PlanId, PurchaseResult } from "@/libs/services/billing";

/** The server refuses a receipt that has already lapsed, and its clock may be ahead of a phone's. */
export const LAPSE_DELAY_MS = 3000;

/** What the server's fake receipt verifier reads. */
interface FakeReceipt {
  subscriptionId: string;
  planId: PlanId;
  purchasedAt: string;
  hasTrial: boolean;
  autoRenews: boolean;
  lapsesAt?: string;
}

interface FakeSubscription {
  receipt: FakeReceipt;
  isPending: boolean;
}

export type FakeOutcome = PurchaseResult["status"] | "unavailable";

export interface FakeBilling extends BillingService {
  /** Sets how purchases end until the app restarts. */
  setOutcome(outcome: FakeOutcome): void;
  approvePendingPurchase(): Promise<void>;
  convertTrial(): Promise<void>;
  /** The account returns to the free plan after `LAPSE_DELAY_MS`. */
  lapseSubscription(): Promise<void>;
}

/** Each Coverlight account has its own store account, so that test accounts are independent. */
async function getStorageKey(): Promise<string> {
  return `fakeSubscription:${(await getAccount()).data.id}`;
}

async function readSubscription(): Promise<FakeSubscription | null> {
  return JSON.parse((await AsyncStorage.getItem(await getStorageKey())) ?? "null");
}

async function writeSubscription(subscription: FakeSubscription | null): Promise<void> {
  await AsyncStorage.setItem(await getStorageKey(), JSON.stringify(subscription));
}

async function createReceipt(planId: PlanId): Promise<FakeReceipt> {
  return {
    subscriptionId: randomUUID(),
    planId,
    purchasedAt: new Date().toISOString(),
    hasTrial: !(await getAccount()).data.trialUsed,
    autoRenews: true,
  };
}

function createEntitlement(receipt: FakeReceipt): Entitlement {
  return { receipt: JSON.stringify(receipt), autoRenews: receipt.autoRenews };
}

async function getEntitlement(): Promise<Entitlement | null> {
  const subscription = await readSubscription();
  return subscription && !subscription.isPending ? createEntitlement(subscription.receipt) : null;
}

/** Changes the active subscription and tells the server, as a store's own server would. */
async function updateReceipt(changes: Partial<FakeReceipt>): Promise<void> {
  const subscription = await readSubscription();
  if (!subscription || subscription.isPending) {
    throw new Error("This account has no active subscription in the fake store.");
  }
  const receipt = { ...subscription.receipt, ...changes };
  await submitReceipt({ body: { receipt: JSON.stringify(receipt) } });
  await writeSubscription({ receipt, isPending: false });
}

export function createFakeBilling(initialOutcome: FakeOutcome = "success"): FakeBilling {
  let outcome = initialOutcome;

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      if (outcome === "unavailable") return [];
      return [
        { id: "monthly", price: 3.99, currency: "GBP" },
        { id: "yearly", price: 29.99, currency: "GBP" },
      ];
    },

    async purchase(planId) {
      const entitlement = await getEntitlement();
      if (entitlement) return { status: "success", entitlement };
      if (outcome === "cancelled") return { status: "cancelled" };
      if (outcome === "failed" || outcome === "unavailable") return { status: "failed" };

      const receipt = await createReceipt(planId);
      const isPending = outcome === "pending";
      await writeSubscription({ receipt, isPending });
      if (isPending) return { status: "pending" };
      return { status: "success", entitlement: createEntitlement(receipt) };
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },

    async approvePendingPurchase() {
      const subscription = await readSubscription();
      if (!subscription?.isPending) throw new Error("This account has no pending purchase.");
      await writeSubscription({ ...subscription, isPending: false });
    },

    convertTrial: () => updateReceipt({ hasTrial: false, purchasedAt: new Date().toISOString() }),

    async lapseSubscription() {
      await updateReceipt({ lapsesAt: new Date(Date.now() + LAPSE_DELAY_MS).toISOString() });
      await writeSubscription(null);
    },
  };
}

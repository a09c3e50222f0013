import { getCodeMessage, UserFacingError } from "@/libs/errors";

export type PlanId = "monthly" | "yearly";

/** A subscription as the store sells it in the user's country. */
export interface BillingPlan {
  id: PlanId;
  price: number;
  currency: string;
}

/** The store's record of an active subscription. It grants nothing until the server verifies `receipt`. */
export interface Entitlement {
  receipt: string;
  /** False once the user has cancelled it in the store. */
  autoRenews: boolean;
}

export type PurchaseResult =
  { status: "success"; entitlement: Entitlement } | { status: "cancelled" | "pending" | "failed" };

export interface BillingService {
  /** Resolves to an empty list when purchases are unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  /** A pending purchase that is approved later appears in `getEntitlement`. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts the user. */
  getEntitlement(): Promise<Entitlement | null>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new UserFacingError(getCodeMessage("purchases_unavailable"));
}

/** The release's billing service, until there is a store adapter. */
export const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
};

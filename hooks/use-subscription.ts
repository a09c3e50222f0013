import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { submitReceipt } from "@/api/generated";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { isTransientError } from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";
import type { BillingPlan, Entitlement, PlanId, PurchaseResult } from "@/libs/services/billing";
import { useServices } from "@/libs/services/services-context";
import { getMonthlyPrice } from "@/libs/subscriptions";

import { useAccount } from "./use-account";

const ENTITLEMENT_QUERY_KEY = ["entitlement"];

type CheckoutRequest = { kind: "purchase"; planId: PlanId } | { kind: "restore" };

/** "unconfirmed" means that the store has the subscription, but its receipt did not reach the server. */
export type CheckoutOutcome = PurchaseResult["status"] | "nothingToRestore" | "unconfirmed";
export type Checkout = UseMutationResult<CheckoutOutcome, Error, CheckoutRequest>;

/** The store's plans, with the lowest monthly price first. */
export function useBillingPlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["billingPlans"],
    queryFn: () => billing.getPlans(),
    select: (plans) => [...plans].sort((a, b) => getMonthlyPrice(a) - getMonthlyPrice(b)),
    meta: { isMemoryOnly: true },
  });
}

export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => billing.getEntitlement(),
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
    meta: { isMemoryOnly: true },
  });
}

async function applyReceipt(queryClient: QueryClient, receipt: string): Promise<void> {
  const { data: account } = await submitReceipt({ body: { receipt } });
  const { queryKey } = getAccountOptions();
  // Closing the store's sheet starts a refetch, which would bring the old plan back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, account);
}

/** Buys or restores a subscription, and has the server apply it. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  async function confirmEntitlement(entitlement: Entitlement): Promise<CheckoutOutcome> {
    try {
      await applyReceipt(queryClient, entitlement.receipt);
      return "success";
    } catch (error) {
      if (isTransientError(error)) return "unconfirmed";
      throw error;
    }
  }

  async function runCheckout(request: CheckoutRequest): Promise<CheckoutOutcome> {
    if (request.kind === "restore") {
      const entitlement = await billing.restore();
      return entitlement ? confirmEntitlement(entitlement) : "nothingToRestore";
    }
    const result = await billing.purchase(request.planId);
    return result.status === "success" ? confirmEntitlement(result.entitlement) : result.status;
  }

  return useMutation({
    mutationFn: runCheckout,
    onSuccess: (outcome) => {
      if (outcome === "success") playHaptic("success");
      if (outcome === "failed") playHaptic("error");
    },
    meta: { isErrorShownInline: true },
  });
}

/**
 * Sends the receipt of a subscription that the store has and the account lacks, on each start,
 * return to the app and reconnection. That completes unconfirmed and pending purchases.
 */
export function useReceiptSync(): void {
  const queryClient = useQueryClient();
  const isOnFreePlan = useAccount().data?.plan === "free";
  const { data: entitlement, dataUpdatedAt } = useEntitlement();
  const { mutate: sendReceipt } = useMutation({
    mutationFn: (receipt: string) => applyReceipt(queryClient, receipt),
    // The user did not ask for this. Restore purchases shows the reason for a refusal.
    meta: { isErrorShownInline: true },
  });

  useEffect(() => {
    // `dataUpdatedAt` repeats this after every refetch of the entitlement.
    if (entitlement && isOnFreePlan) sendReceipt(entitlement.receipt);
  }, [entitlement, dataUpdatedAt, isOnFreePlan, sendReceipt]);
}

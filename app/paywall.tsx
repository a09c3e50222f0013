import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { zPlanLimit } from "@/api/generated/zod.gen";
import { PlansFallback } from "@/components/paywall/plans-fallback";
import { PremiumOffer } from "@/components/paywall/premium-offer";
import { PurchaseForm } from "@/components/paywall/purchase-form";
import { PurchasesUnavailable } from "@/components/paywall/purchases-unavailable";
import { SubscriptionConfirmation } from "@/components/paywall/subscription-confirmation";
import { StackScreen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { useBillingPlans, useCheckout } from "@/hooks/use-subscription";
import { combineQueries } from "@/libs/query/combine-queries";

export default function PaywallScreen(): ReactElement {
  return (
    <StackScreen isModal>
      <PaywallContent />
    </StackScreen>
  );
}

function PaywallContent(): ReactElement {
  const limit = zPlanLimit.safeParse(useLocalSearchParams().limit).data;
  // The cached plan may have lapsed, which the server has just shown by refusing a request.
  const queries = [useAccount({ refetchOnMount: "always" }), useBillingPlans()] as const;
  const [{ data: account }, { data: plans }] = queries;
  const checkout = useCheckout();

  if (account && account.plan !== "free") {
    return <SubscriptionConfirmation account={account} checkout={checkout} />;
  }
  if (plans?.length === 0) return <PurchasesUnavailable limit={limit} />;
  if (account && plans) {
    return (
      <PurchaseForm limit={limit} plans={plans} hasTrial={!account.trialUsed} checkout={checkout} />
    );
  }
  return (
    <PremiumOffer limit={limit}>
      <PlansFallback query={combineQueries(queries)} />
    </PremiumOffer>
  );
}

import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PlanLimit } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import type { Checkout } from "@/hooks/use-subscription";
import { playHaptic } from "@/libs/haptics";
import type { BillingPlan, PlanId } from "@/libs/services/billing";
import { describeTerms, getSavingPercentage, TRIAL_DAY_COUNT } from "@/libs/subscriptions";
import { SPACING } from "@/libs/theme";

import { CheckoutNotice } from "./checkout-notice";
import { PlanOption } from "./plan-option";
import { PremiumOffer } from "./premium-offer";

interface PurchaseFormProps {
  limit: PlanLimit | undefined;
  /** At least one. The first is preselected. */
  plans: BillingPlan[];
  hasTrial: boolean;
  checkout: Checkout;
}

export function PurchaseForm({
  limit,
  plans,
  hasTrial,
  checkout,
}: PurchaseFormProps): ReactElement {
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  function selectPlan(id: PlanId): void {
    playHaptic("selection");
    setSelectedId(id);
  }

  return (
    <PremiumOffer
      limit={limit}
      footer={<PurchaseFooter plan={selectedPlan} hasTrial={hasTrial} checkout={checkout} />}
    >
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercentage={getSavingPercentage(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isPending}
            onSelect={() => selectPlan(plan.id)}
          />
        ))}
      </View>
    </PremiumOffer>
  );
}

interface PurchaseFooterProps extends Pick<PurchaseFormProps, "hasTrial" | "checkout"> {
  plan: BillingPlan;
}

function PurchaseFooter({ plan, hasTrial, checkout }: PurchaseFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const now = useNow();
  const runningKind = checkout.isPending ? checkout.variables.kind : null;
  const hasOpenPurchase = checkout.data === "pending" || checkout.data === "unconfirmed";
  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <Button
        label={hasTrial ? `Start ${TRIAL_DAY_COUNT}-day free trial` : "Subscribe"}
        onPress={() => checkout.mutate({ kind: "purchase", planId: plan.id })}
        isBusy={runningKind === "purchase"}
        isDisabled={!isOnline || hasOpenPurchase || runningKind === "restore"}
      />
      <View>
        <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {describeTerms(plan, hasTrial, now)}
        </AppText>
        <Button
          label="Restore purchases"
          variant="plain"
          size="compact"
          onPress={() => checkout.mutate({ kind: "restore" })}
          isBusy={runningKind === "restore"}
          isDisabled={!isOnline || runningKind === "purchase"}
          style={styles.restoreButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 8 },
  restoreButton: { marginBottom: -SPACING.cardGap },
});

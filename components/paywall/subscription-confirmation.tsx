import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import type { Account } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconCircle } from "@/components/ui/icon-circle";
import { useEntitlement, type Checkout } from "@/hooks/use-subscription";
import { navigateBack } from "@/libs/navigation";
import { describePlanStatus, STORE_NAME } from "@/libs/subscriptions";

import { BenefitList } from "./benefit-list";
import { PaywallBody } from "./paywall-body";

interface SubscriptionConfirmationProps {
  account: Account;
  checkout: Checkout;
}

function getTitle({ plan }: Account, { variables: request }: Checkout): string {
  if (!request) return "You already have Premium";
  if (request.kind === "restore") return "Premium is restored";
  return plan === "trial" ? "Your free trial has started" : "Welcome to Premium";
}

/** The Paywall of a user who has Premium, from this `checkout` or from before. */
export function SubscriptionConfirmation({
  account,
  checkout,
}: SubscriptionConfirmationProps): ReactElement {
  const { data: entitlement } = useEntitlement();
  return (
    <PaywallBody footer={<Button label="Continue" onPress={navigateBack} />}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Animated.View entering={ZoomIn} style={styles.icon}>
            <IconCircle icon="shield-checkmark" tone="success" size={88} />
          </Animated.View>
          <AppText role="heading" aria-live="polite" variant="title" align="center">
            {getTitle(account, checkout)}
          </AppText>
          <AppText color="textMuted" align="center">
            {describePlanStatus(account, entitlement)}
          </AppText>
        </View>
        <BenefitList />
        <AppText variant="caption" color="textMuted" align="center">
          A plan renews until you cancel it in {STORE_NAME}.
        </AppText>
      </View>
    </PaywallBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 12, paddingBottom: 32 },
  heading: { alignItems: "center", gap: 6, marginBottom: 12 },
  icon: { marginBottom: 10 },
});

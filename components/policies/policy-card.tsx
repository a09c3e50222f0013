import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PolicyOverview } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { StatusFade } from "@/components/ui/status-fade";
import { useToday } from "@/hooks/use-today";
import { formatPrice, joinCaption } from "@/libs/format";
import { FAILURE_MESSAGES } from "@/libs/policies/failure-messages";
import { describeKeyDate } from "@/libs/policies/policy-labels";
import { getPolicyState } from "@/libs/policies/policy-state";
import { getMonthlyPremium } from "@/libs/policies/premiums";

import { PolicyCardRow } from "./policy-card-row";
import { ReadingProgress } from "./reading-progress";

export function PolicyCard({ policy }: { policy: PolicyOverview }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/policies/${policy.id}`)} style={styles.card}>
      <StatusFade itemKey={policy.id} status={policy.status}>
        <PolicyCardContent policy={policy} />
      </StatusFade>
    </Card>
  );
}

function PolicyCardContent({ policy }: { policy: PolicyOverview }): ReactElement {
  const today = useToday();
  const ownerCaptions = policy.isOwner ? [] : [`Shared by ${policy.ownerEmail}`];

  if (policy.progress) {
    return (
      <ReadingProgress progress={policy.progress} isRenewal={policy.previousVersionId !== null} />
    );
  }
  if (policy.failure) {
    return (
      <PolicyCardRow
        icon={<IconCircle icon="document-text" tone="error" />}
        title={policy.name}
        captions={[FAILURE_MESSAGES[policy.failure.reason].title, ...ownerCaptions]}
        state="failed"
      />
    );
  }
  return (
    <PolicyCardRow
      icon={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} />}
      title={policy.name}
      captions={[joinCaption(policy.insurer, describeKeyDate(policy, today)), ...ownerCaptions]}
      price={<PolicyPrice policy={policy} />}
      state={getPolicyState(policy, today)}
    />
  );
}

function PolicyPrice({ policy }: { policy: PolicyOverview }): ReactElement | null {
  if (policy.premiumAmount === null) return null;
  const monthlyPremium = getMonthlyPremium(policy);
  return (
    <AppText variant="amount">
      {formatPrice(monthlyPremium ?? policy.premiumAmount, policy.currency)}
      <AppText variant="caption" color="textMuted">
        {monthlyPremium !== null && "/mo"}
        {policy.premiumPeriod === "once" && " once"}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
});

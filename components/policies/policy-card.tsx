import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PolicyOverview } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { StatusFade } from "@/components/ui/status-fade";
import { useToday } from "@/hooks/use-today";
import { formatPrice, joinCaption, preventWrapping, truncateText } from "@/libs/format";
import { FAILURE_MESSAGES } from "@/libs/policies/failure-messages";
import { describeKeyDate } from "@/libs/policies/policy-labels";
import { getPolicyState } from "@/libs/policies/policy-state";
import { getMonthlyPremium } from "@/libs/policies/premiums";

import { PolicyCardRow } from "./policy-card-row";
import { ReadingProgress } from "./reading-progress";

const MAX_INSURER_LENGTH = 40;
const MAX_SINGLE_LINE_CAPTION_LENGTH = 28;

/** A long caption breaks between its parts, so that no line ends in the separator. */
function formatCaption(policy: PolicyOverview, today: string): string {
  const insurer = policy.insurer && truncateText(policy.insurer, MAX_INSURER_LENGTH);
  const keyDate = preventWrapping(describeKeyDate(policy, today));
  const caption = joinCaption(insurer, keyDate);
  return insurer && caption.length > MAX_SINGLE_LINE_CAPTION_LENGTH
    ? `${insurer}\n${keyDate}`
    : caption;
}

export function PolicyCard({ policy }: { policy: PolicyOverview }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/policies/${policy.id}`)} style={styles.card}>
      <StatusFade itemKey={policy.id} status={policy.status}>
        <PolicyCardContent policy={policy} />
      </StatusFade>
      {!policy.isOwner && (
        <View style={styles.owner}>
          <Icon name="people" size={15} color="textMuted" />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.ownerText}>
            Shared by {policy.ownerEmail}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function PolicyCardContent({ policy }: { policy: PolicyOverview }): ReactElement {
  const today = useToday();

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
        caption={FAILURE_MESSAGES[policy.failure.reason].title}
        state="failed"
      />
    );
  }
  return (
    <PolicyCardRow
      icon={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} />}
      title={policy.name}
      caption={formatCaption(policy, today)}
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
  card: { gap: 6, paddingVertical: 14 },
  owner: { flexDirection: "row", alignItems: "center", gap: 5, marginLeft: 52 },
  ownerText: { flex: 1 },
});

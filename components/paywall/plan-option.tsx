import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import { formatPrice } from "@/libs/format";
import type { BillingPlan } from "@/libs/services/billing";
import { BILLING_PERIODS, describePrice, getMonthlyPrice } from "@/libs/subscriptions";
import { RADII, SPACING } from "@/libs/theme";

const BORDER_WIDTH_PT = 2;

interface PlanOptionProps {
  plan: BillingPlan;
  savingPercentage: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  savingPercentage,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { colors } = useTheme();
  const { label, monthCount } = BILLING_PERIODS[plan.id];
  const savingLabel = savingPercentage > 0 && `Save ${savingPercentage}%`;
  const cardColors = {
    backgroundColor: colors.cardBackground,
    borderColor: isSelected ? colors.accent : colors.cardBackground,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, describePrice(plan), savingLabel].filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, cardColors]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isSelected ? "accent" : "iconMuted"}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="row">{label}</AppText>
          {savingLabel && <Badge label={savingLabel} tone="success" />}
        </View>
        {monthCount > 1 && (
          <AppText variant="caption" color="textMuted">
            {formatPrice(getMonthlyPrice(plan), plan.currency)} a month
          </AppText>
        )}
      </View>
      <AppText variant="amount">{formatPrice(plan.price, plan.currency)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.cardPadding - BORDER_WIDTH_PT,
    paddingVertical: 11,
    borderWidth: BORDER_WIDTH_PT,
    borderRadius: RADII.card,
    borderCurve: "continuous",
  },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});

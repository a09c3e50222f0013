import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CoverageItem, CoverageItemKind, Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { formatItemAmount } from "@/libs/policies/coverage-items";
import type { ColorToken } from "@/libs/theme";

import { PageLabel } from "./page-label";

interface ItemIcon {
  name: IconName;
  color: ColorToken;
}

const KIND_ICONS: Record<CoverageItemKind, ItemIcon> = {
  covered: { name: "checkmark-circle", color: "statusSuccess" },
  excluded: { name: "close-circle", color: "statusError" },
  limit: { name: "arrow-up-circle", color: "accent" },
  excess: { name: "remove-circle", color: "statusWarning" },
};
const OPTIONAL_COVER_ICON: ItemIcon = { name: "add-circle-outline", color: "statusWarning" };

export function CoverageItemRow({
  policy,
  item,
}: {
  policy: Policy;
  item: CoverageItem;
}): ReactElement {
  const openViewer = useOpenViewer();
  const isNarrow = useIsNarrow();
  const icon =
    item.kind === "covered" && item.isOptional ? OPTIONAL_COVER_ICON : KIND_ICONS[item.kind];
  const isFigure = item.kind === "limit" || item.kind === "excess";
  const amountText = isFigure ? formatItemAmount(item, policy.currency) : null;
  const amount = amountText ? (
    <AppText variant="amount" style={styles.amount}>
      {amountText}
    </AppText>
  ) : null;
  const tiers = policy.selectedTier === null ? item.tiers : [];
  const optionalLabel =
    item.kind === "excluded" ? "Applies to optional cover" : "Only if you added it";

  return (
    <Touchable
      accessibilityHint="Shows where your documents say this"
      onPress={() => openViewer(item)}
      style={styles.row}
    >
      <Icon {...icon} size={22} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="row" style={styles.title}>
            {item.title}
          </AppText>
          <View style={styles.trailing}>
            {amount && !isNarrow ? (
              <>
                {amount}
                <Icon name="chevron-forward" size={15} color="iconMuted" />
              </>
            ) : (
              <PageLabel policy={policy} source={item} />
            )}
          </View>
        </View>
        {isNarrow && amount}
        {item.detail ? (
          <AppText variant="caption" color="textMuted">
            {item.detail}
          </AppText>
        ) : null}
        {(item.isOptional || tiers.length > 0) && (
          <View style={styles.badges}>
            {item.isOptional && <Badge label={optionalLabel} tone="warning" />}
            {tiers.map((tier) => (
              <Badge key={tier} label={tier} tone="neutral" />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    paddingVertical: 13,
  },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginTop: 4 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  title: { flex: 1 },
  trailing: { minHeight: 22, maxWidth: "55%", flexDirection: "row", alignItems: "center", gap: 3 },
  amount: { flexShrink: 1 },
});

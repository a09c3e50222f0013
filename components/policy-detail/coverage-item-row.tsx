import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CoverageItem, CoverageItemKind, Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { formatItemAmount } from "@/libs/policies/coverage-items";
import { getDisplayPageNumber } from "@/libs/policies/document-pages";
import type { ColorToken } from "@/libs/theme";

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
  const icon =
    item.kind === "covered" && item.isOptional ? OPTIONAL_COVER_ICON : KIND_ICONS[item.kind];
  const isFigure = item.kind === "limit" || item.kind === "excess";
  const amount = isFigure ? formatItemAmount(item, policy.currency) : null;
  const tiers = policy.selectedTier === null ? item.tiers : [];
  const pageNumber = getDisplayPageNumber(policy.documents, item);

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
          {amount && <AppText variant="amount">{amount}</AppText>}
        </View>
        {item.detail ? (
          <AppText variant="caption" color="textMuted">
            {item.detail}
          </AppText>
        ) : null}
        {(item.isOptional || tiers.length > 0) && (
          <View style={styles.badges}>
            {item.isOptional && <Badge label="Only if you added it" tone="warning" />}
            {tiers.map((tier) => (
              <Badge key={tier} label={tier} tone="neutral" />
            ))}
          </View>
        )}
      </View>
      <View style={styles.source}>
        <AppText
          aria-label={`page ${pageNumber}`}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
        >
          p. {pageNumber}
        </AppText>
        <Icon name="chevron-forward" size={17} color="iconMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginTop: 4 },
  source: { flexDirection: "row", alignItems: "center", gap: 4 },
});

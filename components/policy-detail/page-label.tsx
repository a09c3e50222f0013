import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy, Source } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { getDisplayPageNumber } from "@/libs/policies/document-pages";

/** "p. 6 ›": the sign that pressing a value opens its source. */
export function PageLabel({ policy, source }: { policy: Policy; source: Source }): ReactElement {
  const pageNumber = getDisplayPageNumber(policy.documents, source);
  return (
    <View style={styles.label}>
      <AppText
        aria-label={`page ${pageNumber}`}
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
      >
        p. {pageNumber}
      </AppText>
      <Icon name="chevron-forward" size={15} color="iconMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightSide } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";

export function PolicyLabel({ side }: { side: InsightSide }): ReactElement {
  return (
    <View style={styles.row}>
      <PolicyTypeIcon type={side.type} subtype={side.subtype} size={24} />
      <AppText variant="captionStrong" numberOfLines={2} style={styles.name}>
        {side.policyName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
});

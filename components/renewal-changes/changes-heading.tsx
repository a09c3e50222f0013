import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";

interface ChangesHeadingProps {
  policy: Policy;
  caption: string;
}

export function ChangesHeading({ policy, caption }: ChangesHeadingProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <PolicyTypeIcon type={policy.type} subtype={policy.subtype} />
      <View style={styles.text}>
        <AppText variant="row">{policy.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";

/** An insight's caveats, such as a policy without dates or the reason for a missing estimate. */
export function InsightNotes({ notes }: { notes: string[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {notes.join(" ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  text: { flex: 1 },
});

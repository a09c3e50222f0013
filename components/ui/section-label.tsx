import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./app-text";

/** The small upper-case heading above a card. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

/** The explanation below a card. */
export function SectionFootnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginBottom: -2, paddingHorizontal: 4, textTransform: "uppercase" },
  footnote: { paddingHorizontal: 4 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import type { PolicyPage } from "@/libs/policies/document-pages";

interface PagerProps {
  pages: PolicyPage[];
  pageIndex: number;
  onChange: (page: PolicyPage) => void;
}

export function Pager({ pages, pageIndex, onChange }: PagerProps): ReactElement {
  const { displayNumber, displayCount } = pages[pageIndex];
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pages[pageIndex - 1])}
      />
      <AppText aria-live="polite" variant="amount" align="center" style={styles.position}>
        {displayNumber} / {displayCount}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => onChange(pages[pageIndex + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  position: { minWidth: 88 },
});

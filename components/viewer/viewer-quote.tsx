import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { Source } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { QuoteText } from "@/components/ui/quote-text";
import { TextLink } from "@/components/ui/text-link";

/** A longer quote scrolls, so that the page keeps most of the screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.17;

interface ViewerQuoteProps {
  source: Source;
  /** Set while the viewer shows a page other than the quote's. */
  onReturn?: () => void;
}

export function ViewerQuote({ source, onReturn }: ViewerQuoteProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  // The page above shows the headings.
  const context = source.context.filter(({ role }) => role !== "heading");
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="captionStrong" color="textMuted">
          The quote
        </AppText>
        {onReturn && <TextLink label="Back to its page" onPress={onReturn} />}
      </View>
      <ScrollView persistentScrollbar alwaysBounceVertical={false} style={{ maxHeight }}>
        <QuoteText source={{ ...source, context }} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 13 },
  heading: {
    minHeight: 20,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

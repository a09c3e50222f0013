import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Source } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { QuoteCard } from "@/components/ui/quote-card";
import { findLastOccurrence } from "@/libs/text-segments";

interface QuotedFigureProps {
  icon: IconName;
  label: string;
  /** Highlighted in the quote when it is printed there in the same form. */
  figure: string;
  source: Source;
  children?: ReactNode;
}

export function QuotedFigure({
  icon,
  label,
  figure,
  source,
  children,
}: QuotedFigureProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconCircle icon={icon} />
        <View style={styles.text}>
          <AppText variant="callout" color="textMuted">
            {label}
          </AppText>
          <AppText selectable variant="amountMedium">
            {figure}
          </AppText>
        </View>
      </View>
      {children}
      <QuoteCard
        label="Your policy"
        source={source}
        // The quote of a table cell runs from the start of its row, past any equal figures.
        highlights={findLastOccurrence(source.quote, figure)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { DefinedTerm, Source, SourceContext, TextRange } from "@/api/generated";
import { useTheme } from "@/hooks/use-theme";
import { joinCaption } from "@/libs/format";
import { findEnclosingRange, splitAtRanges } from "@/libs/text-segments";

import { AppText } from "./app-text";

export interface QuoteTextProps {
  source: Source;
  highlights?: TextRange[];
  definedTerms?: DefinedTerm[];
  onPressTerm?: (term: DefinedTerm) => void;
}

function getContextTexts(source: Source, role: SourceContext["role"]): string[] {
  return source.context.filter((span) => span.role === role).map(({ text }) => text);
}

/** The policy's own words, under the headings and the lead-in that they must be read with. */
export function QuoteText({
  source,
  highlights = [],
  definedTerms = [],
  onPressTerm,
}: QuoteTextProps): ReactElement {
  const { colors } = useTheme();
  const headings = joinCaption(
    ...getContextTexts(source, "heading"),
    ...getContextTexts(source, "table_header"),
  );
  const introduction = [headings, ...getContextTexts(source, "lead_in")].filter(Boolean).join("\n");

  const segments = splitAtRanges(source.quote, [...highlights, ...definedTerms]).map((segment) => {
    const term = findEnclosingRange(definedTerms, segment);
    const highlight = findEnclosingRange(highlights, segment);
    return (
      <Text
        key={segment.startOffset}
        role={term && "link"}
        onPress={term && (() => onPressTerm?.(term))}
        style={[highlight && { backgroundColor: colors.quoteHighlight }, term && styles.term]}
      >
        {segment.text}
      </Text>
    );
  });

  return (
    <View style={styles.container}>
      {introduction ? (
        <AppText variant="quoteContext" color="textMuted">
          {introduction}
        </AppText>
      ) : null}
      <AppText variant="quote">
        “{segments}
        {getContextTexts(source, "continuation").map((text) => ` ${text}`)}”
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  term: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});

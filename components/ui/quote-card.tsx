import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { DefinedTerm } from "@/api/generated";
import { useDisplayPageNumber } from "@/hooks/use-documents";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { joinCaption } from "@/libs/format";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Divider } from "./divider";
import { QuoteText, type QuoteTextProps } from "./quote-text";
import { TextLink } from "./text-link";

interface CitedQuoteProps extends QuoteTextProps {
  /** Precedes the page number in the caption: "Annual travel", "Last year". */
  label: string;
  /** Follows the page number: "Not covered". */
  note?: string;
}

function CitedQuote({ label, note, ...textProps }: CitedQuoteProps): ReactElement {
  const openViewer = useOpenViewer();
  const pageNumber = useDisplayPageNumber(textProps.source);
  return (
    <>
      <AppText variant="captionStrong" color="textMuted">
        {joinCaption(label, `page ${pageNumber}`, note)}
      </AppText>
      <QuoteText {...textProps} />
      <TextLink
        label="Verify in document"
        accessibilityLabel={`Verify in document: ${label}, page ${pageNumber}`}
        hasChevron
        onPress={() => openViewer(textProps.source)}
        style={styles.link}
      />
    </>
  );
}

/** A quote inside a `Card`. Pressing a defined term shows the policy's definition below the quote. */
export function QuoteCard(quoteProps: Omit<CitedQuoteProps, "onPressTerm">): ReactElement {
  const [openTerm, setOpenTerm] = useState<DefinedTerm | null>(null);
  return (
    <Card isInset style={styles.card}>
      <CitedQuote
        {...quoteProps}
        onPressTerm={(term) => setOpenTerm(term.term === openTerm?.term ? null : term)}
      />
      {openTerm && (
        <>
          <Divider />
          <CitedQuote label={`What “${openTerm.term}” means`} source={openTerm.definition} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  link: { alignSelf: "flex-start" },
});

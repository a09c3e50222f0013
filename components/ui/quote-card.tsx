import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDisplayPageNumber } from "@/hooks/use-documents";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { joinCaption } from "@/libs/format";

import { AppText } from "./app-text";
import { Card } from "./card";
import { QuoteText, type QuoteTextProps } from "./quote-text";
import { TextLink } from "./text-link";

interface QuoteCardProps extends QuoteTextProps {
  /** Precedes the page number in the caption: "Annual travel", "Last year". */
  label: string;
  /** Follows the page number: "Not covered". */
  note?: string;
  onBeforeVerify?: () => void;
}

/** A quote with its page and the link to it, as a panel inside a `Card`. */
export function QuoteCard({
  label,
  note,
  onBeforeVerify,
  ...textProps
}: QuoteCardProps): ReactElement {
  const openViewer = useOpenViewer();
  const pageNumber = useDisplayPageNumber(textProps.source);

  function openSource(): void {
    onBeforeVerify?.();
    openViewer(textProps.source);
  }

  return (
    <Card isInset style={styles.card}>
      <AppText variant="captionStrong" color="textMuted">
        {joinCaption(label, `page ${pageNumber}`, note)}
      </AppText>
      <QuoteText {...textProps} />
      <TextLink
        label="Verify in document"
        accessibilityLabel={`Verify in document: ${label}, page ${pageNumber}`}
        hasChevron
        onPress={openSource}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  link: { alignSelf: "flex-start" },
});

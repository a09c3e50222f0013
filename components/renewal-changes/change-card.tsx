import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ChangeKind, HighlightedSource, RenewalChange } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { QuoteCard } from "@/components/ui/quote-card";
import { TextLink } from "@/components/ui/text-link";
import { joinCaption } from "@/libs/format";
import { CHANGE_KIND_LABELS } from "@/libs/insights/renewal-changes";
import type { ColorToken, Tone } from "@/libs/theme";

/** An addition can be an exclusion, so its tone is not `success`. */
const CHANGE_TONES: Record<ChangeKind, Tone> = {
  changed: "warning",
  removed: "error",
  added: "accent",
};

/** A longer value is a phrase, and is set smaller than a figure. */
const MAX_FIGURE_LENGTH = 14;

interface ChangeCardProps {
  change: RenewalChange;
  isExpanded: boolean;
  /** Absent when the quotes can't be hidden. */
  onToggle?: () => void;
}

export function ChangeCard({ change, isExpanded, onToggle }: ChangeCardProps): ReactElement {
  const { field, oldValue, newValue, oldSource, newSource } = change;
  const previous = { label: "Last year", value: oldValue, source: oldSource };
  const current = { label: "This year", value: newValue, source: newSource };
  const isPhrase = [oldValue, newValue].some((value) => value && value.length > MAX_FIGURE_LENGTH);
  const toggleLabel = isExpanded ? "Hide the wording" : "Show the wording";

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {field}
        </AppText>
        <Badge
          label={joinCaption(CHANGE_KIND_LABELS[change.change], change.difference)}
          tone={CHANGE_TONES[change.change]}
        />
      </View>
      <View style={styles.values}>
        <VersionValue {...previous} color="textMuted" isPhrase={isPhrase} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" size={17} color="iconMuted" />
        </View>
        <VersionValue {...current} color="textPrimary" isPhrase={isPhrase} />
      </View>
      {isExpanded &&
        [previous, current].map(
          ({ label, source }) =>
            source && (
              <QuoteCard key={label} label={label} source={source} highlights={source.highlights} />
            ),
        )}
      {onToggle && (
        <TextLink
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${field}`}
          onPress={onToggle}
        />
      )}
    </Card>
  );
}

interface VersionValueProps {
  label: string;
  value: string | null;
  source: HighlightedSource | null;
  color: ColorToken;
  isPhrase: boolean;
}

function VersionValue({ label, value, source, color, isPhrase }: VersionValueProps): ReactElement {
  const caption = value && !source ? `${label}, entered by you` : label;
  // A document's silence is never "Not covered".
  const text = value ?? "Not mentioned";
  const valueVariant = isPhrase ? "calloutStrong" : "amount";
  return (
    <View accessible aria-label={`${caption}: ${text}`} style={styles.version}>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <AppText variant={value ? valueVariant : "body"} color={value ? color : "textMuted"}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  values: { flexDirection: "row", gap: 12 },
  arrow: { paddingTop: 12 },
  version: { flex: 1, gap: 1 },
});

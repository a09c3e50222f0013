import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { ColorToken } from "@/libs/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Muted text before the chevron. */
  value?: string;
  titleColor?: ColorToken;
  /** Keeps the title to one line, cut in the middle so that a file's extension or an address's domain stays visible. */
  isSingleLine?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  /** Shows a spinner in place of `trailing` and the chevron, and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  isSingleLine = false,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  isBusy = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(", "),
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.text}>
        <AppText
          variant={subtitle ? "row" : "body"}
          color={titleColor}
          {...(isSingleLine && { numberOfLines: 1, ellipsizeMode: "middle" })}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? <AppText color="textMuted">{value}</AppText> : null}
      {isBusy && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {trailing && !isBusy ? <View>{trailing}</View> : null}
      {hasChevron && !isBusy && <Icon name="chevron-forward" size={17} color="iconMuted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 2 },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
  leading: { paddingVertical: 8 },
});

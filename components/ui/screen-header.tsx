import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { navigateBack } from "@/libs/navigation";
import { MIN_TARGET_SIZE_PT, SPACING } from "@/libs/theme";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Touchable } from "./touchable";

/** Headers don't scroll, so their text scales less than the content's, as in the system's bars. */
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

export interface TabHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, accessory }: TabHeaderProps): ReactElement {
  return (
    <View collapsable={false} style={styles.bar}>
      <AppText role="heading" variant="screenTitle" {...HEADER_TEXT_PROPS}>
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{accessory}</View>
    </View>
  );
}

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  accessory?: ReactNode;
  /** A modal has a Close button on the right in place of Back and `accessory`. */
  isModal?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  accessory,
  isModal = false,
}: StackHeaderProps): ReactElement {
  return (
    <View collapsable={false} style={styles.bar}>
      <View style={styles.buttonSlot}>
        {!isModal && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      </View>
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant="heading" align="center" {...HEADER_TEXT_PROPS}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textMuted" align="center" {...HEADER_TEXT_PROPS}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.buttonSlot}>
        {isModal ? <IconButton icon="close" label="Close" onPress={navigateBack} /> : accessory}
      </View>
    </View>
  );
}

export interface SheetHeaderProps {
  title: string;
  cancelLabel?: string;
  confirm?: { label: string; onPress: () => void; isBusy?: boolean; isDisabled?: boolean };
}

export function SheetHeader({
  title,
  cancelLabel = "Cancel",
  confirm,
}: SheetHeaderProps): ReactElement {
  return (
    <View collapsable={false} style={styles.bar}>
      <Touchable onPress={navigateBack} style={[styles.side, styles.sheetAction]}>
        <AppText color="accent" {...HEADER_TEXT_PROPS}>
          {cancelLabel}
        </AppText>
      </Touchable>
      <AppText role="heading" variant="heading" style={styles.sheetTitle} {...HEADER_TEXT_PROPS}>
        {title}
      </AppText>
      <View style={[styles.side, styles.sheetAction]}>
        {confirm && (
          <Touchable
            aria-label={confirm.label}
            aria-busy={confirm.isBusy}
            disabled={confirm.isBusy || confirm.isDisabled}
            onPress={() => confirm.onPress()}
            style={[styles.sheetAction, styles.trailing]}
          >
            {confirm.isBusy ? (
              <ActivityIndicator />
            ) : (
              <AppText
                variant="row"
                color={confirm.isDisabled ? "textMuted" : "accent"}
                {...HEADER_TEXT_PROPS}
              >
                {confirm.label}
              </AppText>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.gutter,
  },
  side: { flex: 1 },
  trailing: { alignItems: "flex-end" },
  buttonSlot: { minWidth: MIN_TARGET_SIZE_PT },
  titles: { flex: 1 },
  sheetTitle: { flexShrink: 1 },
  sheetAction: { minWidth: 68, minHeight: MIN_TARGET_SIZE_PT, justifyContent: "center" },
});

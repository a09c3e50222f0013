import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type ViewStyle,
} from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import type { PullToRefreshProps } from "@/hooks/use-pull-to-refresh";
import { SPACING } from "@/libs/theme";

/** Room between a focused input and the keyboard, for the input's error and the button below it. */
const KEYBOARD_CLEARANCE_PT = 110;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** The height at the bottom of the screen's content that the tab bar or the home indicator covers. */
export const BottomInsetContext = createContext(0);

/** The gutters and bottom clearance for the `contentContainerStyle` of a list inside a screen. */
export function useContentPadding(extraBottomPt = 0): ViewStyle {
  const bottomInset = useContext(BottomInsetContext);
  return {
    paddingHorizontal: SPACING.gutter,
    paddingTop: 2,
    paddingBottom: bottomInset + SPACING.gutter + extraBottomPt,
  };
}

interface ScrollContentProps {
  children: ReactNode;
  refresh?: PullToRefreshProps;
  onScroll?: ScrollViewProps["onScroll"];
}

/** A scrolling column of cards. */
export function ScrollContent({ children, refresh, onScroll }: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Without this, Android's sheet takes a downward drag and closes instead of scrolling.
      nestedScrollEnabled
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={[styles.column, padding]}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling column of fields that keeps the focused one above the keyboard. */
export function FormContent({ children }: { children: ReactNode }): ReactElement {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE_PT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.form, padding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.cardGap },
  form: { flexGrow: 1, gap: SPACING.gutter },
});

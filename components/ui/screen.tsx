import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { useTheme } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

import { BottomInsetContext } from "./screen-content";
import {
  SheetHeader,
  StackHeader,
  TabHeader,
  type SheetHeaderProps,
  type StackHeaderProps,
  type TabHeaderProps,
} from "./screen-header";

/** A sheet starts below the status bar, and needs room only for its grabber. */
const SHEET_TOP_INSET_PT = 10;

interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned below the content, and above the keyboard when that is open. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends ScreenBodyProps {
  header: ReactElement;
  topInset: number;
  bottomInset: number;
  isSheet?: boolean;
}

/**
 * On iOS, tabs and form sheets re-inset or resize a scroll view that is their direct or first
 * descendant. The frame and its header opt out of view flattening so that no scroll view is.
 */
function ScreenFrame({
  header,
  topInset,
  bottomInset,
  isSheet = false,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const background = {
    backgroundColor: isSheet ? colors.sheetBackground : colors.screenBackground,
  };
  return (
    <View collapsable={false} style={[styles.fill, background, { paddingTop: topInset }]}>
      {header}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.fill}>{children}</View>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, background, { paddingBottom: bottomInset + SPACING.cardGap }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function TabScreen({
  children,
  ...headerProps
}: TabHeaderProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  return (
    <ScreenFrame
      header={<TabHeader {...headerProps} />}
      topInset={insets.top}
      bottomInset={tabBarInset}
    >
      {children}
    </ScreenFrame>
  );
}

export function StackScreen({
  children,
  footer,
  ...headerProps
}: StackHeaderProps & ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  // A modal is a sheet on iOS and a full screen on Android.
  const isSheet = headerProps.isModal && Platform.OS === "ios";
  return (
    <ScreenFrame
      header={<StackHeader {...headerProps} />}
      isSheet={isSheet}
      topInset={isSheet ? SHEET_TOP_INSET_PT : insets.top}
      bottomInset={insets.bottom}
      footer={footer}
    >
      {children}
    </ScreenFrame>
  );
}

interface SheetScreenProps extends SheetHeaderProps, ScreenBodyProps {
  /** A sheet with no input. Any other fills the screen on Android. */
  isReadOnly?: boolean;
}

export function SheetScreen({
  children,
  footer,
  isReadOnly = false,
  ...headerProps
}: SheetScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFullScreen = Platform.OS === "android" && !isReadOnly;
  return (
    <ScreenFrame
      header={<SheetHeader {...headerProps} />}
      isSheet={!isFullScreen}
      topInset={isFullScreen ? insets.top : SHEET_TOP_INSET_PT}
      bottomInset={insets.bottom}
      footer={footer}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.cardGap, paddingTop: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
});

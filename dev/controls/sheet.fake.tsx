import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";
import type { SheetPresenter } from "@/libs/services/controls";

import { BACKDROP_COLOR, FLOATING_SHADOW } from "./system-style";

const TOP_GAP_PT = 10;

export const fakeSheetPresenter: SheetPresenter = {
  presentation: "transparentModal",
  screenLayout: ({ options, navigation, children }) =>
    options.sheetAllowedDetents ? (
      <FakeSheet detents={options.sheetAllowedDetents} onDismiss={navigation.goBack}>
        {children}
      </FakeSheet>
    ) : (
      children
    ),
};

interface FakeSheetProps extends PropsWithChildren {
  detents: number[] | "fitToContents";
  onDismiss: () => void;
}

function FakeSheet({ detents, onDismiss, children }: FakeSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const flex = detents === "fitToContents" ? undefined : detents[0];

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + TOP_GAP_PT }]}>
      <Pressable tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View role="dialog" style={[styles.sheet, { flex, backgroundColor: colors.sheetBackground }]}>
        {children}
        <View style={[styles.grabber, { backgroundColor: colors.textMuted }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: BACKDROP_COLOR },
  sheet: {
    maxHeight: "100%",
    overflow: "hidden",
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    boxShadow: FLOATING_SHADOW,
  },
  grabber: {
    position: "absolute",
    top: 6,
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: 3,
    opacity: 0.4,
  },
});

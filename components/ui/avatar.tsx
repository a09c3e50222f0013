import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, TONES, type Tone } from "@/libs/theme";

import { AppText } from "./app-text";

export function Avatar({ email, tone = "accent" }: { email: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <AppText variant="heading" color={foreground} allowFontScaling={false}>
        {email.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});

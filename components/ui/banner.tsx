import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIosAnnouncement } from "@/hooks/use-ios-announcement";
import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING, TONES, type Tone } from "@/libs/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { TextLink } from "./text-link";

export interface BannerAction {
  label: string;
  onPress: () => void;
}

const TONE_ICONS: Record<Tone, IconName> = {
  accent: "information-circle",
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  error: "alert-circle",
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: BannerAction;
}

export function Banner({
  message,
  tone = "accent",
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useIosAnnouncement(tone === "error" ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText
          role={tone === "error" ? "alert" : undefined}
          aria-live="polite"
          variant="callout"
          color={foreground}
        >
          {message}
        </AppText>
        {action && <TextLink {...action} color={foreground} hasChevron />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 13,
    borderRadius: RADII.control,
    borderCurve: "continuous",
  },
  content: { flex: 1, gap: 6, justifyContent: "center" },
});

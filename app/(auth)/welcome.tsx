import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { SignInForm } from "@/components/sign-in/sign-in-form";
import { WelcomeHero } from "@/components/sign-in/welcome-hero";
import { AppText } from "@/components/ui/app-text";
import { useTheme } from "@/hooks/use-theme";
import { NO_ADVICE_NOTICE } from "@/libs/notices";

/** Keeps the field's error and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE_PT = 130;

export default function WelcomeScreen(): ReactElement {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark ? colors.screenBackground : colors.cardBackground;

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE_PT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <SignInForm />
        <AppText variant="caption" color="textMuted" align="center">
          {NO_ADVICE_NOTICE}
        </AppText>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "space-around",
    gap: 20,
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
});

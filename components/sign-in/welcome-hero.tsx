import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Illustration } from "@/components/ui/illustrations/illustration";

/** Below this height, the illustration would push the sign-in buttons off the first screen. */
const MIN_ILLUSTRATED_HEIGHT_PT = 760;

export function WelcomeHero(): ReactElement {
  const isTallWindow = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT_PT;

  return (
    <View style={styles.hero}>
      {isTallWindow && <Illustration name="documents" />}
      <AppText variant="heading" color="accent" align="center">
        Coverlight
      </AppText>
      <AppText
        role="heading"
        variant={isTallWindow ? "screenTitle" : "title"}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {"Know what you're\ncovered for"}
      </AppText>
      <AppText color="textMuted" align="center">
        Ask in your own words. Every answer shows the line in your policy that it comes from.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 10 },
});

import { useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottomInsetContext, ScrollContent } from "@/components/ui/screen-content";
import { SPACING } from "@/libs/theme";

interface PaywallBodyProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** One state of the Paywall. The header is outside it, so a change of state can't drop a press on Close. */
export function PaywallBody({ children, footer }: PaywallBodyProps): ReactElement {
  const paddingBottom = useContext(BottomInsetContext) + SPACING.cardGap;
  if (!footer) return <ScrollContent>{children}</ScrollContent>;
  return (
    <BottomInsetContext value={0}>
      <ScrollContent>{children}</ScrollContent>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </BottomInsetContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.cardGap, paddingTop: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
});

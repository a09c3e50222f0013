import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { PlanLimit } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { LIMIT_MESSAGES } from "@/libs/error-messages";
import { NO_BREAK_SPACE } from "@/libs/format";

import { BenefitList } from "./benefit-list";
import { PaywallBody } from "./paywall-body";

/** In a shorter window, the benefits would push the plans out of view, so the plans come first. */
const MIN_REGULAR_HEIGHT_PT = 780;

const HEADLINES: Record<PlanLimit, string> = {
  policies: `Keep every policy in one${NO_BREAK_SPACE}place`,
  pdfs: "Make room for every document",
  questions: "Ask as many questions as you like",
  reminders: "Never miss a renewal date",
  household: "Share your policies with your household",
};

interface PremiumOfferProps {
  limit: PlanLimit | undefined;
  /** The plans, or what replaces them. */
  children: ReactNode;
  footer?: ReactNode;
}

export function PremiumOffer({ limit, children, footer }: PremiumOfferProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT_PT;
  return (
    <PaywallBody footer={footer}>
      <View style={styles.heading}>
        <Badge label="Coverlight Premium" tone="accent" />
        <AppText role="heading" variant={isShort ? "title" : "headline"}>
          {HEADLINES[limit ?? "policies"]}
        </AppText>
        <AppText variant="callout" color="textMuted">
          {limit ? LIMIT_MESSAGES[limit] : "See overlaps and savings across all your insurance."}
        </AppText>
      </View>
      {!isShort && <BenefitList />}
      {children}
      {isShort && <BenefitList />}
    </PaywallBody>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginBottom: 4 },
});

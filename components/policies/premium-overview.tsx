import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PolicyOverview } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { OverviewCard } from "@/components/ui/overview-card";
import { useToday } from "@/hooks/use-today";
import { formatPrice, preventWrapping, truncateText } from "@/libs/format";
import { describeCountdown, describeOmissions } from "@/libs/policies/policy-labels";
import { findNextRenewal, MONTH_COUNT_BY_PERIOD, sumPremiums } from "@/libs/policies/premiums";

const MAX_POLICY_NAME_LENGTH = 15;

/** Renders nothing until a policy is ready. */
export function PremiumOverview({ policies }: { policies: PolicyOverview[] }): ReactElement | null {
  const today = useToday();
  const { monthlyTotals, omissionReasons } = sumPremiums(policies, today);
  const nextRenewal = findNextRenewal(policies, today);
  if (monthlyTotals.length + omissionReasons.length === 0) return null;

  const [mainPrice, ...otherPrices] = monthlyTotals.map(({ amount, currency }) =>
    formatPrice(amount, currency),
  );
  const yearlyPrices = monthlyTotals.map(({ amount, currency }) =>
    formatPrice(amount * MONTH_COUNT_BY_PERIOD.year, currency),
  );
  const canAddPrice = policies.some(
    ({ isOwner, status, premiumAmount }) => isOwner && status === "ready" && premiumAmount === null,
  );

  return (
    <OverviewCard>
      <Statistic label="Premiums per month">
        <AppText variant={mainPrice ? "amountLarge" : "title"} color="overviewText">
          {mainPrice ?? "No monthly total"}
        </AppText>
        {otherPrices.length > 0 && (
          <AppText variant="amountMedium" color="overviewText">
            {otherPrices.map((price) => preventWrapping(`+ ${price}`)).join("  ")}
          </AppText>
        )}
        {omissionReasons.length > 0 && (
          <AppText variant="caption" color="overviewTextMuted">
            {describeOmissions(omissionReasons)}
            {!mainPrice && canAddPrice && "\nOpen a policy to add its price."}
          </AppText>
        )}
      </Statistic>
      {(mainPrice || nextRenewal) && (
        <>
          <Divider color="overviewDivider" />
          <View style={styles.columns}>
            {mainPrice && (
              <View style={styles.narrowColumn}>
                <Statistic label="Each year">
                  <AppText variant="amount" color="overviewText">
                    {yearlyPrices.join("\n")}
                  </AppText>
                </Statistic>
              </View>
            )}
            {nextRenewal && (
              <View style={styles.wideColumn}>
                <Statistic label="Next renewal">
                  <AppText variant="amount" color="overviewText">
                    {truncateText(nextRenewal.policyName, MAX_POLICY_NAME_LENGTH)},{" "}
                    {preventWrapping(describeCountdown(nextRenewal.date, today))}
                  </AppText>
                </Statistic>
              </View>
            )}
          </View>
        </>
      )}
    </OverviewCard>
  );
}

function Statistic({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="captionStrong" color="overviewTextMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { gap: 2 },
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 10 },
  narrowColumn: { minWidth: "40%" },
  wideColumn: { flexGrow: 1, flexBasis: 120 },
});

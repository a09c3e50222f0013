import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FoundSavings, SavingsTracker } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { OverviewCard } from "@/components/ui/overview-card";
import { StatusFade } from "@/components/ui/status-fade";
import { formatDate, formatMoney } from "@/libs/format";

import { CurrencyPicker } from "./currency-picker";
import { SavingsChart } from "./savings-chart";

/** Shows one currency at a time, because amounts in different currencies are never summed. */
export function SavingsTrackerCard({ tracker }: { tracker: SavingsTracker }): ReactElement {
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const foundSavings = tracker.found.filter(({ amount }) => amount > 0);
  if (foundSavings.length === 0) return <EmptyTrackerCard />;

  const found =
    foundSavings.find(({ currency }) => currency === selectedCurrency) ?? foundSavings[0];
  const acted = tracker.totals.find(({ currency }) => currency === found.currency);
  const actedText = formatMoney(acted?.amount ?? 0, found.currency);

  return (
    <OverviewCard>
      <View style={styles.totals}>
        <View
          accessible
          aria-label={`Savings you acted on: ${actedText} a year`}
          style={styles.acted}
        >
          <AppText variant="captionStrong" color="overviewTextMuted">
            Savings you acted on
          </AppText>
          <StatusFade itemKey={found.currency} status={actedText}>
            <View style={styles.actedAmount}>
              <AppText
                variant="amountLarge"
                color="overviewText"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {actedText}
              </AppText>
              <AppText variant="callout" color="overviewTextMuted">
                a year
              </AppText>
            </View>
          </StatusFade>
        </View>
        <View accessible style={styles.found}>
          <AppText variant="captionStrong" color="overviewTextMuted" align="right">
            Found so far
          </AppText>
          <AppText variant="amount" color="overviewText" align="right">
            {formatMoney(found.amount, found.currency)}
          </AppText>
        </View>
      </View>
      <FoundByMonth found={found} />
      {foundSavings.length > 1 && (
        <CurrencyPicker
          currencies={foundSavings.map(({ currency }) => currency)}
          selectedCurrency={found.currency}
          onChange={setSelectedCurrency}
        />
      )}
    </OverviewCard>
  );
}

function FoundByMonth({ found: { months, currency } }: { found: FoundSavings }): ReactElement {
  const descriptions = months.map(
    ({ month, amount }) => `${formatDate(month, "month")} ${formatMoney(amount, currency)}`,
  );
  return (
    <View accessible role="img" aria-label={`Total found by month: ${descriptions.join(", ")}`}>
      <SavingsChart amounts={months.map(({ amount }) => amount)} />
      <View style={styles.months}>
        {months.map(({ month }) => (
          <AppText
            key={month}
            variant="badge"
            color="overviewTextMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.month}
          >
            {formatDate(month, "month")}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function EmptyTrackerCard(): ReactElement {
  return (
    <OverviewCard>
      <View accessible style={styles.emptyText}>
        <AppText variant="captionStrong" color="overviewTextMuted">
          Savings tracker
        </AppText>
        <AppText variant="section" color="overviewText">
          No savings to track yet
        </AppText>
        <AppText variant="callout" color="overviewTextMuted">
          Any that we find will add up here.
        </AppText>
      </View>
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    columnGap: 12,
    marginBottom: -8,
  },
  acted: { flex: 1 },
  actedAmount: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 4 },
  found: { maxWidth: "40%", gap: 2 },
  // Each label is as wide as its bar and half of the gap on both sides.
  months: { flexDirection: "row", marginTop: 6, marginHorizontal: -4 },
  month: { flex: 1 },
  emptyText: { gap: 2 },
});

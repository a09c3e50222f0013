import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { TextLink } from "@/components/ui/text-link";
import { formatMoney, formatPrice } from "@/libs/format";
import { listOtherExcesses } from "@/libs/policies/coverage-items";
import { PREMIUM_PERIOD_SUFFIXES } from "@/libs/policies/policy-labels";

import { CheckBadge, FieldValue, MissingValue } from "./field-value";
import { PolicyPeriod } from "./policy-period";

export function SummaryCard({ policy }: { policy: Policy }): ReactElement {
  const { premiumPeriod, excessParts, currency } = policy;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure
          policy={policy}
          field="premiumAmount"
          label="Premium"
          noun="premium"
          formatAmount={formatPrice}
          suffix={premiumPeriod && PREMIUM_PERIOD_SUFFIXES[premiumPeriod]}
        />
        <Figure
          policy={policy}
          field="excessAmount"
          label="Excess (you pay)"
          noun="excess"
          formatAmount={formatMoney}
          suffix={excessParts.map(({ amount }) => formatMoney(amount, currency)).join(" + ")}
        >
          {listOtherExcesses(policy).length > 0 && (
            <TextLink
              label="Others apply"
              hasChevron
              onPress={() => router.navigate(`/policies/${policy.id}/excess`)}
              style={styles.excessLink}
            />
          )}
        </Figure>
      </View>
      <PolicyPeriod policy={policy} />
    </Card>
  );
}

interface FigureProps {
  policy: Policy;
  field: "premiumAmount" | "excessAmount";
  label: string;
  noun: string;
  formatAmount: typeof formatMoney;
  suffix: string | null;
  children?: ReactNode;
}

function Figure({
  policy,
  field,
  label,
  noun,
  formatAmount,
  suffix,
  children,
}: FigureProps): ReactElement {
  const amount = policy[field];
  return (
    <View style={styles.figure}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {amount === null ? (
        <MissingValue policy={policy} field={field} noun={noun} />
      ) : (
        <>
          <FieldValue policy={policy} field={field}>
            <View style={styles.amount}>
              <AppText variant="amountMedium">{formatAmount(amount, policy.currency)}</AppText>
              {suffix ? (
                <AppText variant="caption" color="textMuted">
                  {suffix}
                </AppText>
              ) : null}
            </View>
            {policy.correctedFields.includes(field) && (
              <AppText variant="caption" color="textMuted">
                {policy.isOwner ? "Entered by you" : "Entered by its owner"}
              </AppText>
            )}
          </FieldValue>
          <CheckBadge policy={policy} fields={[field, "currency"]} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  figure: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: 3 },
  amount: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 5 },
  // The link's touch target extends downwards only, to stay clear of the amount above it.
  excessLink: { paddingTop: 0, marginTop: 0, paddingBottom: 25, marginBottom: -25 },
});

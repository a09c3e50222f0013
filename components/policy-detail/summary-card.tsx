import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { TextLink } from "@/components/ui/text-link";
import { formatMoney, formatPrice } from "@/libs/format";
import { listOtherExcesses } from "@/libs/policies/coverage-items";
import { getFieldSources } from "@/libs/policies/field-evidence";
import { PREMIUM_PERIOD_SUFFIXES } from "@/libs/policies/policy-labels";

import { CheckBadge, FieldValue, MissingValue } from "./field-value";
import { PageLabel } from "./page-label";
import { PolicyPeriod } from "./policy-period";

const FIGURES = {
  premiumAmount: { label: "Premium", noun: "premium", formatAmount: formatPrice },
  excessAmount: { label: "Excess (you pay)", noun: "excess", formatAmount: formatMoney },
};

export function SummaryCard({ policy }: { policy: Policy }): ReactElement {
  const { premiumPeriod, excessParts, currency } = policy;
  const excessSum = excessParts.map(({ amount }) => formatMoney(amount, currency)).join(" + ");
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure
          policy={policy}
          field="premiumAmount"
          suffix={premiumPeriod && PREMIUM_PERIOD_SUFFIXES[premiumPeriod]}
        >
          {policy.premiumAmount !== null && !premiumPeriod && (
            <MissingValue policy={policy} field="premiumPeriod" noun="payment period" />
          )}
        </Figure>
        <Figure policy={policy} field="excessAmount" suffix={excessSum && `(${excessSum})`}>
          {listOtherExcesses(policy).length > 0 && (
            <TextLink
              label={policy.excessAmount === null ? "Varies by claim" : "Others apply"}
              hasChevron
              onPress={() => router.navigate(`/policies/${policy.id}/excess`)}
              style={styles.excessLink}
            />
          )}
        </Figure>
      </View>
      <PolicyPeriod policy={policy} />
      <SchedulePrompt policy={policy} />
    </Card>
  );
}

/** Explains the empty fields of a policy that has only a summary or a booklet. */
function SchedulePrompt({ policy }: { policy: Policy }): ReactElement | null {
  const hasPersonalFigures = policy.premiumAmount !== null || policy.endDate !== null;
  if (!policy.isOwner || hasPersonalFigures || policy.documentKinds.includes("schedule"))
    return null;
  return (
    <Card isInset style={styles.prompt}>
      <Caption text="We found no price or renewal date. They're usually on your schedule." />
      <TextLink
        label="Add your schedule"
        hasChevron
        onPress={() => router.navigate({ pathname: "/add-policy", params: { addTo: policy.id } })}
      />
    </Card>
  );
}

interface FigureProps {
  policy: Policy;
  field: keyof typeof FIGURES;
  suffix: string | null;
  children?: ReactNode;
}

function Figure({ policy, field, suffix, children }: FigureProps): ReactElement {
  const { label, noun, formatAmount } = FIGURES[field];
  const amount = policy[field];
  const source = getFieldSources(policy, field).at(0);

  if (amount === null) {
    return (
      <View style={styles.figure}>
        <Caption text={label} />
        <MissingValue policy={policy} field={field} noun={noun} />
        {children}
      </View>
    );
  }
  return (
    <View style={styles.figure}>
      <FieldValue policy={policy} field={field}>
        <View style={styles.labelLine}>
          <Caption text={source ? `${label} ·` : label} />
          {source && <PageLabel policy={policy} source={source} />}
        </View>
        <View style={styles.amountLine}>
          <AppText variant="amountMedium">{formatAmount(amount, policy.currency)}</AppText>
          {suffix ? <Caption text={suffix} /> : null}
        </View>
        {policy.correctedFields.includes(field) && (
          <Caption text={policy.isOwner ? "Entered by you" : "Entered by its owner"} />
        )}
      </FieldValue>
      <CheckBadge policy={policy} fields={[field, "currency"]} />
      {children}
    </View>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  prompt: { alignItems: "flex-start", gap: 4 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  figure: { flexGrow: 1, minWidth: "44%", maxWidth: "100%", gap: 3 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
    marginBottom: 3,
  },
  amountLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 5 },
  // The link's touch target extends downwards only, to stay clear of the amount above it.
  excessLink: { paddingTop: 0, marginTop: 0, paddingBottom: 25, marginBottom: -25 },
});

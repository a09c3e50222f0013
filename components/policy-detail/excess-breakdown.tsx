import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ExcessPart, Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { QuoteCard } from "@/components/ui/quote-card";
import { ScrollContent } from "@/components/ui/screen-content";
import { SectionFootnote, SectionLabel } from "@/components/ui/section-label";
import { formatMoney } from "@/libs/format";
import { listOtherExcesses } from "@/libs/policies/coverage-items";
import { getFieldSources } from "@/libs/policies/field-evidence";

import { CoverageItemRow } from "./coverage-item-row";
import { QuotedFigure } from "./quoted-figure";

const PART_LABELS: Record<ExcessPart["kind"], string> = {
  compulsory: "Compulsory: set by your insurer",
  voluntary: "Voluntary: chosen by you",
};

export function ExcessBreakdown({ policy }: { policy: Policy }): ReactElement {
  const { excessAmount, excessParts, currency } = policy;
  const otherExcesses = listOtherExcesses(policy);
  const source = getFieldSources(policy, "excessAmount").at(0);
  const sum = excessParts
    .map(({ amount, kind }) => `${formatMoney(amount, currency)} ${kind}`)
    .join(" + ");

  return (
    <ScrollContent>
      {excessAmount !== null && (
        <Card style={styles.total}>
          <AppText variant="callout" color="textMuted">
            General excess
          </AppText>
          <AppText variant="amountLarge">{formatMoney(excessAmount, currency)}</AppText>
          {sum ? (
            <AppText>{sum}</AppText>
          ) : (
            source && <QuoteCard label="Your policy" source={source} />
          )}
        </Card>
      )}
      <SectionFootnote>
        An excess, or deductible, is the part of a claim that you pay yourself.
      </SectionFootnote>
      {excessParts.map(({ kind, amount, source }) => (
        <QuotedFigure
          key={kind}
          icon="wallet"
          label={PART_LABELS[kind]}
          figure={formatMoney(amount, currency)}
          source={source}
        />
      ))}
      {otherExcesses.length > 0 && <SectionLabel>For particular claims</SectionLabel>}
      <ListGroup>
        {otherExcesses.map((item) => (
          <CoverageItemRow key={item.id} policy={policy} item={item} />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  total: { gap: 4 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { formatMaskedPolicyNumber } from "@/libs/policies/policy-labels";

import { FieldValue, MissingValue } from "./field-value";

const MAX_LARGE_TITLE_LENGTH = 24;

export function PolicyHeading({ policy }: { policy: Policy }): ReactElement {
  return (
    <View style={styles.heading}>
      <PolicyTypeIcon type={policy.type} subtype={policy.subtype} size={56} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={policy.name.length > MAX_LARGE_TITLE_LENGTH ? "section" : "title"}
        >
          {policy.name}
        </AppText>
        {policy.status === "ready" && <PolicyIdentity policy={policy} />}
      </View>
    </View>
  );
}

function PolicyIdentity({ policy }: { policy: Policy }): ReactElement {
  return (
    <View style={styles.identity}>
      {policy.insurer ? (
        <FieldValue policy={policy} field="insurer">
          <AppText variant="callout" color="textMuted">
            {policy.insurer}
          </AppText>
        </FieldValue>
      ) : (
        <MissingValue policy={policy} field="insurer" noun="insurer" />
      )}
      {policy.policyNumberLast4 ? (
        <FieldValue policy={policy} field="policyNumber">
          <AppText
            variant="callout"
            color="textMuted"
            aria-label={`Policy number ending ${policy.policyNumberLast4}`}
          >
            {formatMaskedPolicyNumber(policy.policyNumberLast4)}
          </AppText>
        </FieldValue>
      ) : (
        <MissingValue policy={policy} field="policyNumber" noun="number" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 2 },
  text: { flex: 1, gap: 2 },
  identity: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 2 },
});

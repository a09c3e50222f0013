import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Quota, Usage } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";

/** At the default text size. Enlarged text widens the meters, which then wrap. */
const MIN_METER_WIDTH_PT = 72;

export function UsageMeters({ usage }: { usage: Usage }): ReactElement {
  return (
    <View style={styles.meters}>
      <UsageMeter label="Policies" quota={usage.policies} />
      <UsageMeter label="PDFs" quota={usage.pdfs} />
      <UsageMeter label="Questions" quota={usage.questions} />
    </View>
  );
}

function UsageMeter({ label, quota }: { label: string; quota: Quota }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { used, limit } = quota;
  return (
    <View accessible style={[styles.meter, { flexBasis: MIN_METER_WIDTH_PT * fontScale }]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="amount">{limit === null ? used : `${used} of ${limit}`}</AppText>
      {limit === null ? (
        <AppText variant="badge" color="statusSuccess">
          Unlimited
        </AppText>
      ) : (
        <ProgressBar
          fraction={used / limit}
          label={`${label} used`}
          color={used > limit ? "statusWarning" : "accent"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: "row", flexWrap: "wrap", gap: 14 },
  meter: { flexGrow: 1, gap: 3 },
});

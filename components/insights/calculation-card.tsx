import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { RADII } from "@/libs/theme";

/** The working of an estimate. Its last step is the result. */
export function CalculationCard({ steps }: { steps: string[] }): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <>
      <SectionLabel>How we worked it out</SectionLabel>
      <Card style={styles.card}>
        {steps.map((step, index) => {
          const isResult = index === steps.length - 1;
          return (
            <View key={step} accessible style={styles.step}>
              <Badge
                label={String(index + 1)}
                tone={isResult ? "success" : "neutral"}
                style={styles.number}
              />
              <AppText variant={isResult ? "row" : "body"} style={styles.text}>
                {step}
              </AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  step: { flexDirection: "row", gap: 10 },
  number: {
    minWidth: 22,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});

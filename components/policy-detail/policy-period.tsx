import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useToday } from "@/hooks/use-today";
import { countDaysBetween } from "@/libs/calendar-dates";
import { formatDate } from "@/libs/format";

import { CheckBadge, FieldValue, MissingValue } from "./field-value";

const DATE_FIELDS = [
  { field: "startDate", noun: "start date", preposition: "From" },
  { field: "endDate", noun: "renewal date", preposition: "Until" },
] as const;

export function PolicyPeriod({ policy }: { policy: Policy }): ReactElement {
  const today = useToday();
  const { startDate, endDate } = policy;
  return (
    <View style={styles.period}>
      {startDate && endDate ? (
        <ProgressBar
          label="Time used of the policy period"
          fraction={
            (countDaysBetween(startDate, today) + 1) / (countDaysBetween(startDate, endDate) + 1)
          }
          color={endDate < today ? "iconMuted" : "accent"}
        />
      ) : (
        <Divider />
      )}
      <View style={styles.dates}>
        {DATE_FIELDS.map(({ field, noun, preposition }) => {
          const date = policy[field];
          if (!date) return <MissingValue key={field} policy={policy} field={field} noun={noun} />;
          return (
            <FieldValue key={field} policy={policy} field={field}>
              <AppText variant="caption" color="textMuted">
                {preposition} {formatDate(date)}
              </AppText>
            </FieldValue>
          );
        })}
      </View>
      <CheckBadge policy={policy} fields={["startDate", "endDate"]} />
    </View>
  );
}

const styles = StyleSheet.create({
  period: { gap: 8 },
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});

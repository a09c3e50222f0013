import { addYears, parseISO, subDays } from "date-fns";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FormField } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { TextLink } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useToday } from "@/hooks/use-today";
import { formatIsoDate } from "@/libs/calendar-dates";
import type { PolicyFormInput, PolicyFormOutput } from "@/libs/policies/policy-form";
import { useServices } from "@/libs/services/services-context";
import { MIN_TARGET_SIZE_PT } from "@/libs/theme";

interface PeriodFieldsProps {
  control: Control<PolicyFormInput, unknown, PolicyFormOutput>;
}

export function PeriodFields({ control }: PeriodFieldsProps): ReactElement {
  const today = useToday();
  const start = useController({ control, name: "startDate", rules: { deps: "endDate" } });
  const end = useController({ control, name: "endDate" });
  const yearEndDate = formatIsoDate(subDays(addYears(parseISO(start.field.value ?? today), 1), 1));
  return (
    <FormField label="Period" error={end.fieldState.error?.message}>
      <ListGroup>
        <DateRow
          title="Starts"
          label="Start date"
          value={start.field.value}
          initialValue={today}
          onChange={start.field.onChange}
        />
        <DateRow
          title="Renews"
          label="Renewal date"
          value={end.field.value}
          initialValue={yearEndDate}
          onChange={end.field.onChange}
        />
      </ListGroup>
    </FormField>
  );
}

interface DateRowProps {
  title: string;
  label: string;
  value: string | null;
  /** The date that the picker starts with when the user adds one. */
  initialValue: string;
  onChange: (isoDate: string | null) => void;
}

function DateRow({ title, label, value, initialValue, onChange }: DateRowProps): ReactElement {
  const { DatePicker } = useServices();
  const noun = label.toLowerCase();
  const control = value ? (
    <View style={styles.picker}>
      <DatePicker
        accessibilityLabel={label}
        value={parseISO(value)}
        onChange={(date) => onChange(formatIsoDate(date))}
      />
      <Touchable
        aria-label={`Clear ${noun}`}
        onPress={() => onChange(null)}
        style={styles.clearButton}
      >
        <Icon name="close-circle" color="iconMuted" />
      </Touchable>
    </View>
  ) : (
    <TextLink
      label="Add date"
      accessibilityLabel={`Add ${noun}`}
      onPress={() => onChange(initialValue)}
    />
  );
  return (
    <View style={styles.row}>
      <AppText>{title}</AppText>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the picker moves under the title.
  row: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: 2,
  },
  picker: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  clearButton: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
  },
});

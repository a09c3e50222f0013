import { parseISO } from "date-fns";
import type { CSSProperties, ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { formatIsoDate } from "@/libs/calendar-dates";
import { formatDate } from "@/libs/format";
import type { DatePickerProps } from "@/libs/services/controls";

import { SYSTEM_FILL_COLOR } from "./system-style";

const INVISIBLE_INPUT_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
};

/** The iOS date pill, under an invisible input that opens the browser's calendar. */
export function FakeDatePicker({
  accessibilityLabel,
  value,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.pill}>
      <Text style={[styles.dateText, { color: colors.textPrimary }]}>
        {formatDate(formatIsoDate(value))}
      </Text>
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={formatIsoDate(value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(parseISO(target.value))}
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 18,
    backgroundColor: SYSTEM_FILL_COLOR,
  },
  dateText: { fontSize: 17 },
});

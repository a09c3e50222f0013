import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { useState, type ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { formatIsoDate } from "@/libs/calendar-dates";
import { formatDate } from "@/libs/format";
import type { DatePickerProps } from "@/libs/services/controls";

export const NativeDatePicker = Platform.OS === "ios" ? CompactDatePicker : DialogDatePicker;

function CompactDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <DateTimePicker
      display="compact"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      accentColor={colors.accent}
      themeVariant={isDark ? "dark" : "light"}
      style={styles.compactPicker}
    />
  );
}

/** Android has no compact picker: its dialog is open for as long as the picker is mounted. */
function DialogDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(formatIsoDate(value));

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: dateText }}
        android_ripple={{ color: colors.divider }}
        onPress={() => setIsOpen(true)}
        style={styles.dialogButton}
      >
        <Text style={[styles.dateText, { color: colors.accent }]}>{dateText}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          presentation="dialog"
          value={value}
          accentColor={colors.accent}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The picker's host measures only its height, and would have no width in a row.
  compactPicker: { minWidth: 140 },
  dialogButton: { minHeight: 48, justifyContent: "center", paddingHorizontal: 8 },
  dateText: { fontSize: 16, fontWeight: "600" },
});

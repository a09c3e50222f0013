import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIosAnnouncement } from "@/hooks/use-ios-announcement";

import { AppText } from "./app-text";

export interface FormFieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above any input, with its error or hint below. */
export function FormField({ label, error, hint, children }: FormFieldProps): ReactElement {
  const message = error ?? hint;
  useIosAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textMuted" style={styles.text}>
        {label}
      </AppText>
      {children}
      {message ? (
        <AppText
          role={error ? "alert" : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? "statusError" : "textMuted"}
          style={styles.text}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 4 },
});

import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { ProgressBar } from "@/components/ui/progress-bar";
import { TextLink } from "@/components/ui/text-link";

interface UploadProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: UploadProgressProps): ReactElement {
  // Auto-lock would suspend the app and end the request.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="cloud-upload" />
        <View style={styles.text}>
          <AppText variant="row">
            {fraction < 1 ? `Uploading… ${Math.floor(fraction * 100)}%` : "Checking files…"}
          </AppText>
          <AppText variant="caption" color="textMuted">
            Keep the app open
          </AppText>
        </View>
        <TextLink
          label="Stop"
          accessibilityLabel="Stop upload"
          onPress={onCancel}
          style={styles.stop}
        />
      </View>
      <ProgressBar fraction={fraction} label="Uploading" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
  stop: { justifyContent: "flex-end" },
});

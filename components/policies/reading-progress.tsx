import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ProcessingProgress } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { IconCircle } from "@/components/ui/icon-circle";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useHasElapsed } from "@/hooks/use-has-elapsed";
import { useNotificationPrompt } from "@/hooks/use-notification-permission";

import { PolicyCardRow } from "./policy-card-row";

const SLOW_PROCESSING_MS = 3 * 60_000;

function describeProgress({ processedPageCount, pageCount }: ProcessingProgress): string {
  return processedPageCount < pageCount
    ? `Page ${processedPageCount + 1} of ${pageCount}`
    : "Writing your summary";
}

interface ReadingProgressProps {
  progress: ProcessingProgress;
  isRenewal: boolean;
}

export function ReadingProgress({ progress, isRenewal }: ReadingProgressProps): ReactElement {
  const isSlow = useHasElapsed(progress.startedAt, SLOW_PROCESSING_MS);
  useNotificationPrompt(isSlow);
  // The upload and the summary count as a step each, so the bar is never empty and never full.
  const fraction = (progress.processedPageCount + 1) / (progress.pageCount + 2);
  return (
    <View style={styles.container}>
      <PolicyCardRow
        icon={<IconCircle icon="document-text" />}
        title={isRenewal ? "Reading your renewal…" : "Reading your policy…"}
        caption={describeProgress(progress)}
        state="reading"
      />
      <ProgressBar fraction={fraction} label="Reading progress" />
      {isSlow && (
        <AppText aria-live="polite" variant="caption" color="textMuted">
          {"Still working, we'll notify you"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { StatusFade } from "@/components/ui/status-fade";
import type { ThreadEntry } from "@/hooks/use-conversation";
import { useTheme } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

import { AnswerCard } from "./answer-card";

/** One question with its answer, or with the state of the request for it. */
export function Exchange({ entry }: { entry: ThreadEntry }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.exchange}>
      <View style={[styles.bubble, { backgroundColor: colors.accent }]}>
        <AppText selectable color="textOnAccent">
          {entry.text}
        </AppText>
      </View>
      <StatusFade itemKey={entry.key} status={entry.status}>
        <Reply entry={entry} />
      </StatusFade>
    </View>
  );
}

function Reply({ entry }: { entry: ThreadEntry }): ReactElement {
  if (entry.status === "answered") return <AnswerCard question={entry.question} />;
  if (entry.status === "failed") {
    return (
      <Banner
        tone="error"
        message={entry.errorMessage}
        action={{ label: "Retry", onPress: entry.retry }}
      />
    );
  }
  return (
    <Card style={styles.pendingCard}>
      <AppText variant="callout" color="textMuted">
        Looking through your documents…
      </AppText>
      <Skeleton label="Finding the answer">
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.cardGap, paddingVertical: 8 },
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "84%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 5,
    borderCurve: "continuous",
  },
  pendingCard: { gap: 12 },
});

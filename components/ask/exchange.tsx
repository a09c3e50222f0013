import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { StatusFade } from "@/components/ui/status-fade";
import type { ThreadEntry } from "@/hooks/use-conversation";
import { usePolicies } from "@/hooks/use-policies";
import { useTheme } from "@/hooks/use-theme";
import { listQuestionScopes } from "@/libs/ask/question-scopes";
import { SPACING } from "@/libs/theme";

import { AnswerCard } from "./answer-card";

interface ExchangeProps {
  entry: ThreadEntry;
  /** Names the policy that the question was limited to, if any. */
  hasScopeLabel: boolean;
}

/** One question with its answer, or with the state of the request for it. */
export function Exchange({ entry, hasScopeLabel }: ExchangeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.exchange}>
      {hasScopeLabel && entry.scopePolicyId && <ScopeLabel policyId={entry.scopePolicyId} />}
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

function ScopeLabel({ policyId }: { policyId: string }): ReactElement | null {
  const { data: policies = [] } = usePolicies();
  const scopes = listQuestionScopes(policies, policyId);
  const scope = scopes.find((candidate) => candidate.policyId === policyId);
  if (!scope || scopes.length === 1) return null;
  return (
    <AppText variant="caption" color="textMuted" align="right" style={styles.scopeLabel}>
      About {scope.label}
    </AppText>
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
  scopeLabel: { marginBottom: -6, paddingHorizontal: 4 },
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

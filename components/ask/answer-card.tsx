import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import type { Citation, ClauseRole, DefinedTerm, Question, Verdict } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { QuoteCard } from "@/components/ui/quote-card";
import { usePolicies } from "@/hooks/use-policies";
import { ANSWER_NOTICE, findFigures, removeNotice, splitParagraphs } from "@/libs/ask/answer-text";
import { openedTermAtom } from "@/libs/ask/opened-term";
import { joinCaption } from "@/libs/format";
import { getDistinctName } from "@/libs/policies/policy-labels";
import { findEnclosingRange, splitAtRanges } from "@/libs/text-segments";
import { SPACING } from "@/libs/theme";

const VERDICT_BADGES: Record<Verdict, BadgeProps> = {
  covered: { label: "Covered", tone: "success", icon: "checkmark-circle" },
  conditional: { label: "Covered, with conditions", tone: "warning", icon: "alert-circle" },
  excluded: { label: "Not covered", tone: "error", icon: "close-circle" },
};

const ROLE_NOTES: Partial<Record<ClauseRole, string>> = {
  exclusion: "Not covered",
  condition: "Condition",
  definition: "Definition",
};

/** An exclusion with an exception is `conditional` too, and must not read as "Covered". */
function getVerdictBadge(verdict: Verdict, citations: Citation[]): BadgeProps {
  const badge = VERDICT_BADGES[verdict];
  const isException = verdict === "conditional" && citations.at(0)?.role === "exclusion";
  return isException ? { ...badge, label: "It depends" } : badge;
}

function describeCitation({ role, isFromPreviousVersion }: Citation): string {
  return joinCaption(ROLE_NOTES[role], isFromPreviousVersion && "Last year's document");
}

export function AnswerCard({ question }: { question: Question }): ReactElement {
  const { verdict, citations } = question;
  const { data: policies = [] } = usePolicies();
  const setOpenedTerm = useSetAtom(openedTermAtom);

  function openDefinition(term: DefinedTerm): void {
    setOpenedTerm(term);
    router.navigate("/definition");
  }

  return (
    <Card style={styles.card}>
      {verdict && <Badge {...getVerdictBadge(verdict, citations)} />}
      {splitParagraphs(removeNotice(question.answer)).map((text, index) => (
        <AnswerText key={index} text={text} />
      ))}
      {citations.length === 0 && (
        <AppText variant="callout" color="textMuted">
          {
            "That doesn't mean it isn't covered. Try other words, or add more of your policy's documents."
          }
        </AppText>
      )}
      {citations.map((citation, index) => (
        <QuoteCard
          key={`${question.id}/${index}`}
          label={getDistinctName(policies, { id: citation.policyId, name: citation.policyName })}
          note={describeCitation(citation)}
          source={citation}
          highlights={citation.highlights}
          definedTerms={citation.definedTerms}
          onPressTerm={openDefinition}
        />
      ))}
      <AppText variant="caption" color="textMuted">
        {ANSWER_NOTICE}
      </AppText>
    </Card>
  );
}

function AnswerText({ text }: { text: string }): ReactElement {
  const figures = findFigures(text);
  return (
    <AppText selectable>
      {splitAtRanges(text, figures).map((segment) =>
        findEnclosingRange(figures, segment) ? (
          <Text key={segment.startOffset} style={styles.figure}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  figure: { fontWeight: "700" },
});

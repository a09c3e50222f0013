import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/chip";
import { QueryFallback } from "@/components/ui/query-fallback";
import { BottomInsetContext, ScrollContent } from "@/components/ui/screen-content";
import { useConversation, type ThreadEntry } from "@/hooks/use-conversation";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSuggestedQuestions } from "@/hooks/use-questions";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { isQuestionQuotaUsed, type QuestionAccess } from "@/libs/ask/question-scopes";
import { SPACING } from "@/libs/theme";

import { AskNotice } from "./ask-notice";
import { AskSkeleton } from "./ask-placeholders";
import { Composer } from "./composer";
import { FirstQuestions } from "./first-questions";
import { Thread } from "./thread";

/** A question among this many latest ones is not suggested again. */
const RECENT_ENTRY_COUNT = 5;

/** The follow-ups of the last answer, or `suggestions` when it has none. */
function listNextQuestions(entries: ThreadEntry[], suggestions: string[]): string[] {
  const lastEntry = entries.at(-1);
  if (lastEntry?.status !== "answered") return [];
  const { followUpQuestions } = lastEntry.question;
  const recentTexts = entries.slice(-RECENT_ENTRY_COUNT).map(({ text }) => text);
  const candidates = followUpQuestions.length > 0 ? followUpQuestions : suggestions;
  return candidates.filter((text) => !recentTexts.includes(text));
}

interface ConversationViewProps {
  scopePolicyId: string | undefined;
  questionAccess: QuestionAccess | undefined;
}

export function ConversationView({
  scopePolicyId,
  questionAccess,
}: ConversationViewProps): ReactElement {
  const { history, entries, isPending, draft, setDraft, askQuestion } =
    useConversation(scopePolicyId);
  const { data: suggestions = [] } = useSuggestedQuestions(scopePolicyId);
  const tabBarInset = useTabBarInset();
  const isOnline = useIsOnline();
  const canAsk = isOnline && questionAccess?.kind !== "readOnly";
  const nextQuestions =
    canAsk && !isQuestionQuotaUsed(questionAccess) && draft === ""
      ? listNextQuestions(entries, suggestions)
      : [];
  // A question over the limit returns to the composer, so it must not flash in the thread first.
  const visibleEntries = isQuestionQuotaUsed(questionAccess)
    ? entries.filter(({ status }) => status !== "pending")
    : entries;

  return (
    // The composer, and not the thread, keeps clear of the tab bar.
    <BottomInsetContext value={0}>
      {visibleEntries.length > 0 ? (
        <Thread
          key={scopePolicyId}
          entries={visibleEntries}
          history={history}
          hasScopeLabels={scopePolicyId === undefined}
        />
      ) : (
        <ScrollContent>
          {history.data || !isOnline ? (
            <FirstQuestions suggestions={canAsk ? suggestions : []} onAsk={askQuestion} />
          ) : (
            <QueryFallback
              query={history}
              errorTitle="We couldn't load your questions"
              skeleton={<AskSkeleton />}
            />
          )}
        </ScrollContent>
      )}
      <View style={[styles.footer, { paddingBottom: tabBarInset + SPACING.cardGap }]}>
        {nextQuestions.length > 0 && (
          <ChipRow>
            {nextQuestions.map((text) => (
              <Chip key={text} label={text} onPress={() => askQuestion(text)} />
            ))}
          </ChipRow>
        )}
        <AskNotice questionAccess={questionAccess} />
        <Composer
          value={draft}
          onChangeText={setDraft}
          onSend={askQuestion}
          isDisabled={!canAsk}
          isPending={isPending}
        />
      </View>
    </BottomInsetContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 6, paddingTop: 4, paddingHorizontal: SPACING.gutter },
});

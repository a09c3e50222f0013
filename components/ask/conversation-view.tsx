import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/chip";
import { QueryFallback } from "@/components/ui/query-fallback";
import { BottomInsetContext, ScrollContent } from "@/components/ui/screen-content";
import { useConversation } from "@/hooks/use-conversation";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSuggestedQuestions } from "@/hooks/use-questions";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import type { QuestionAllowance } from "@/libs/ask/question-scopes";
import { SPACING } from "@/libs/theme";

import { AskNotice } from "./ask-notice";
import { AskSkeleton } from "./ask-placeholders";
import { Composer } from "./composer";
import { FirstQuestions } from "./first-questions";
import { Thread } from "./thread";

/** A question among this many latest ones is not suggested again. */
const RECENT_ENTRY_COUNT = 5;

interface ConversationViewProps {
  scopePolicyId: string | undefined;
  allowance: QuestionAllowance | undefined;
}

export function ConversationView({
  scopePolicyId,
  allowance,
}: ConversationViewProps): ReactElement {
  const { history, entries, isPending, draft, setDraft, askQuestion } =
    useConversation(scopePolicyId);
  const { data: suggestions = [] } = useSuggestedQuestions(scopePolicyId);
  const tabBarInset = useTabBarInset();
  const canAsk = useIsOnline() && allowance?.kind !== "readOnly";

  const lastEntry = entries.at(-1);
  const followUps = lastEntry?.status === "answered" ? lastEntry.question.followUpQuestions : [];
  const nextQuestions = (followUps.length > 0 ? followUps : suggestions).filter(
    (text) => !entries.slice(-RECENT_ENTRY_COUNT).some((entry) => entry.text === text),
  );
  const hasChips =
    canAsk && lastEntry?.status === "answered" && draft === "" && nextQuestions.length > 0;

  return (
    // The composer, and not the thread, keeps clear of the tab bar.
    <BottomInsetContext value={0}>
      {lastEntry ? (
        <Thread key={scopePolicyId} entries={entries} history={history} />
      ) : (
        <ScrollContent>
          {history.data ? (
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
        {hasChips && (
          <ChipRow>
            {nextQuestions.map((text) => (
              <Chip key={text} label={text} onPress={() => askQuestion(text)} />
            ))}
          </ChipRow>
        )}
        <AskNotice allowance={allowance} />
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

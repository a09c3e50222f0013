import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { AskSkeleton, NoReadyPolicy } from "@/components/ask/ask-placeholders";
import { ConversationView } from "@/components/ask/conversation-view";
import { ScopeChips } from "@/components/ask/scope-chips";
import { AppText } from "@/components/ui/app-text";
import { QueryFallback } from "@/components/ui/query-fallback";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useAccount } from "@/hooks/use-account";
import { usePolicies } from "@/hooks/use-policies";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { getQuestionAccess, listQuestionScopes } from "@/libs/ask/question-scopes";

export default function AskScreen(): ReactElement {
  const { policyId } = useLocalSearchParams<{ policyId?: string }>();
  const policiesQuery = usePolicies();
  const { data: account } = useAccount();
  const tabBarInset = useTabBarInset();

  const scopes = listQuestionScopes(policiesQuery.data ?? [], policyId);
  const selectedScope = scopes.find((scope) => scope.policyId === policyId);
  const questionAccess =
    account && getQuestionAccess(account, selectedScope ? [selectedScope] : scopes);
  const counter = questionAccess?.kind === "limited" && (
    <AppText variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={1.5}>
      {questionAccess.remainingCount} of {questionAccess.limit} left this month
    </AppText>
  );

  return (
    // The keyboard covers the tab bar, so the room kept for the bar is given back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-tabBarInset}
      style={styles.screen}
    >
      <TabScreen title="Ask" accessory={counter}>
        {scopes.length > 0 ? (
          <>
            <ScopeChips
              scopes={scopes}
              selectedPolicyId={selectedScope?.policyId}
              onSelect={(selectedPolicyId) => router.setParams({ policyId: selectedPolicyId })}
            />
            <ConversationView
              scopePolicyId={selectedScope?.policyId}
              questionAccess={questionAccess}
            />
          </>
        ) : (
          <ScrollContent>
            {policiesQuery.data ? (
              <NoReadyPolicy policies={policiesQuery.data} />
            ) : (
              <QueryFallback
                query={policiesQuery}
                errorTitle="We couldn't open Ask"
                skeleton={<AskSkeleton />}
              />
            )}
          </ScrollContent>
        )}
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

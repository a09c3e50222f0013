import { useState, type ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { ReadingProgress } from "@/components/policies/reading-progress";
import { Card } from "@/components/ui/card";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import type { PullToRefreshProps } from "@/hooks/use-pull-to-refresh";

import { AskPolicyButton } from "./ask-policy-button";
import { EarlierVersions } from "./earlier-versions";
import { FailureActions, FailureCard } from "./failure-card";
import { KeyItems } from "./key-items";
import { PolicyDocuments } from "./policy-documents";
import { PolicyHeading } from "./policy-heading";
import { PolicyLinks } from "./policy-links";
import { PolicyMenu } from "./policy-menu";
import { PolicyNotices } from "./policy-notices";
import { SummaryCard } from "./summary-card";

/** Past this scroll offset the large title is out of view, and the header shows the name. */
const TITLE_SCROLL_OFFSET_PT = 30;

function renderFooter(policy: Policy): ReactElement | null {
  if (policy.status === "ready") return <AskPolicyButton policyId={policy.id} />;
  if (policy.failure && policy.isOwner)
    return <FailureActions policy={policy} failure={policy.failure} />;
  return null;
}

export function PolicyDetail({
  policy,
  refresh,
}: {
  policy: Policy;
  refresh: PullToRefreshProps;
}): ReactElement {
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  return (
    <StackScreen
      title={isTitleHidden ? policy.name : undefined}
      accessory={policy.isOwner && <PolicyMenu policy={policy} />}
      footer={renderFooter(policy)}
    >
      <ScrollContent
        refresh={refresh}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET_PT)
        }
      >
        <PolicyHeading policy={policy} />
        <PolicyNotices policy={policy} />
        {policy.progress && (
          <Card>
            <ReadingProgress
              progress={policy.progress}
              isRenewal={policy.previousVersionId !== null}
            />
          </Card>
        )}
        {policy.failure && <FailureCard policy={policy} failure={policy.failure} />}
        {policy.status === "ready" && (
          <>
            <SummaryCard policy={policy} />
            <PolicyLinks policy={policy} />
            <KeyItems policy={policy} />
          </>
        )}
        <PolicyDocuments policy={policy} />
        <EarlierVersions policy={policy} />
      </ScrollContent>
    </StackScreen>
  );
}

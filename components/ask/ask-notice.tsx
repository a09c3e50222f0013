import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useIsOnline } from "@/hooks/use-is-online";
import { isQuestionQuotaUsed, type QuestionAccess } from "@/libs/ask/question-scopes";
import { LIMIT_MESSAGES } from "@/libs/error-messages";
import { getCodeMessage } from "@/libs/errors";
import { openPaywall } from "@/libs/navigation";

const SEE_PREMIUM_ACTION = {
  label: "See Premium",
  onPress: () => openPaywall("questions"),
};

/** Says why the user can't ask. Renders nothing when they can. */
export function AskNotice({
  questionAccess,
}: {
  questionAccess: QuestionAccess | undefined;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner message="You're offline. Connect to ask a question." />;
  if (questionAccess?.kind === "readOnly")
    return <Banner tone="warning" message={getCodeMessage("household_read_only")} />;
  if (isQuestionQuotaUsed(questionAccess)) {
    return <Banner tone="warning" message={LIMIT_MESSAGES.questions} action={SEE_PREMIUM_ACTION} />;
  }
  return null;
}

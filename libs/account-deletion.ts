import type { Account } from "@/api/generated";

import { STORE_NAME } from "./subscriptions";

/** Names what deletion removes. If `account` has not loaded, it may have a subscription. */
export function describeAccountDeletion(account: Account | undefined): string {
  const sentences = [
    "Your policies, documents, questions, insights and reminders are deleted at once.",
    account?.household?.role === "owner" && "Your household ends for everyone in it.",
    "This can't be undone.",
    account?.plan !== "free" && `It doesn't cancel a subscription: do that in ${STORE_NAME}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

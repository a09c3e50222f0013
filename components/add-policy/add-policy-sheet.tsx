import type { ReactElement } from "react";

import { useDraft } from "@/hooks/use-draft";
import {
  getDraftId,
  getInitialTarget,
  resolveTarget,
  type AccountState,
  type AddPolicyParams,
} from "@/libs/drafts/upload-target";

import { AddPolicyFallback } from "./add-policy-fallback";
import { DraftForm } from "./draft-form";

interface AddPolicySheetProps {
  title: string;
  params: AddPolicyParams;
  accountState: AccountState;
}

export function AddPolicySheet({ title, params, accountState }: AddPolicySheetProps): ReactElement {
  const draftId = getDraftId(params);
  const query = useDraft(draftId, getInitialTarget(params, accountState));
  if (!query.data) return <AddPolicyFallback title={title} query={query} />;

  const draft = { ...query.data, target: resolveTarget(query.data.target, accountState.policies) };
  return (
    <DraftForm
      key={draftId}
      title={title}
      draftId={draftId}
      draft={draft}
      accountState={accountState}
    />
  );
}

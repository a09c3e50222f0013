import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddPolicyFallback } from "@/components/add-policy/add-policy-fallback";
import { AddPolicySheet } from "@/components/add-policy/add-policy-sheet";
import { useAccount } from "@/hooks/use-account";
import { usePolicies } from "@/hooks/use-policies";
import type { AddPolicyParams } from "@/libs/drafts/upload-target";

function getTitle({ addTo, replaceDocumentId }: AddPolicyParams): string {
  if (!addTo) return "Add policy";
  return replaceDocumentId ? "Replace file" : "Add documents";
}

export default function AddPolicyRoute(): ReactElement {
  const params = useLocalSearchParams<AddPolicyParams>();
  const policies = usePolicies();
  const account = useAccount();
  const title = getTitle(params);

  if (!policies.data) return <AddPolicyFallback title={title} query={policies} />;
  if (!account.data) return <AddPolicyFallback title={title} query={account} />;

  const accountState = { policies: policies.data, usage: account.data.usage };
  return <AddPolicySheet title={title} params={params} accountState={accountState} />;
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { Banner, type BannerAction } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useToday } from "@/hooks/use-today";
import { formatDate } from "@/libs/format";
import { getDocumentTitle } from "@/libs/policies/document-pages";
import { getPolicyState } from "@/libs/policies/policy-state";

export function PolicyNotices({ policy }: { policy: Policy }): ReactElement {
  return (
    <>
      <OfflineBanner />
      {!policy.isOwner && (
        <Banner
          icon="people"
          message={`Shared by ${policy.ownerEmail}. Only they can change it.`}
        />
      )}
      <PeriodNotice policy={policy} />
      <DuplicateNotice policy={policy} />
    </>
  );
}

function createOpenAction(label: string, policyId: string): BannerAction {
  return { label, onPress: () => router.push(`/policies/${policyId}`) };
}

function createRenewalAction(renewalOf: string): BannerAction {
  return {
    label: "Add its renewal",
    onPress: () => router.navigate({ pathname: "/add-policy", params: { renewalOf } }),
  };
}

function PeriodNotice({ policy }: { policy: Policy }): ReactElement | null {
  const state = getPolicyState(policy, useToday());
  const [newestVersion] = policy.versions;

  if (newestVersion.id !== policy.id) {
    const action = createOpenAction("Open the renewal", newestVersion.id);
    const message = policy.isCurrent
      ? "This version has a renewal."
      : "This is an earlier version of the policy.";
    return <Banner tone="neutral" icon="time" message={message} action={action} />;
  }
  if (state === "ended" && policy.endDate) {
    return (
      <Banner
        tone="warning"
        message={`This policy ended on ${formatDate(policy.endDate)}.`}
        action={policy.isOwner ? createRenewalAction(policy.id) : undefined}
      />
    );
  }
  if (state === "upcoming" && policy.startDate) {
    const versionInForce = policy.versions.find(
      ({ id, isCurrent }) => isCurrent && id !== policy.id,
    );
    const action = versionInForce && createOpenAction("Open today's cover", versionInForce.id);
    return (
      <Banner
        icon="calendar"
        message={`This cover starts on ${formatDate(policy.startDate)}.`}
        action={action}
      />
    );
  }
  return null;
}

function DuplicateNotice({ policy }: { policy: Policy }): ReactElement | null {
  const document = policy.documents.find(({ duplicateOf }) => duplicateOf !== null);
  if (!document?.duplicateOf) return null;

  const { policyId, policyName } = document.duplicateOf;
  const title = getDocumentTitle(policy.documents, document);
  if (policyId === policy.id)
    return <Banner icon="copy" message={`“${title}” is in this policy twice.`} />;
  return (
    <Banner
      icon="copy"
      message={`You'd already added “${title}” to ${policyName}.`}
      action={createOpenAction("Open that policy", policyId)}
    />
  );
}

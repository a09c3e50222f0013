import type { ReactElement } from "react";

import type { PolicyOverview, Reminder } from "@/api/generated";
import { SectionFootnote, SectionLabel } from "@/components/ui/section-label";
import { useAccount } from "@/hooks/use-account";
import { useNow } from "@/hooks/use-now";
import { listRemindablePolicies } from "@/libs/alerts/reminders";

import { PermissionBanner } from "./permission-banner";
import { ReminderCard } from "./reminder-card";

interface ReminderSectionProps {
  policies: PolicyOverview[];
  reminders: Reminder[];
}

export function ReminderSection({ policies, reminders }: ReminderSectionProps): ReactElement {
  const { data: account } = useAccount();
  const now = useNow();
  const remindablePolicies = listRemindablePolicies(policies);

  return (
    <>
      <SectionLabel>Renewal reminders</SectionLabel>
      <PermissionBanner hasReminders={reminders.some(({ enabled }) => enabled)} />
      {remindablePolicies.map((policy) => (
        <ReminderCard
          key={policy.id}
          policy={policy}
          reminder={reminders.find(({ policyId }) => policyId === policy.id)}
          now={now}
        />
      ))}
      {remindablePolicies.length === 0 && (
        <SectionFootnote>You can set a reminder once a policy has been read.</SectionFootnote>
      )}
      {account?.plan === "free" && (
        <SectionFootnote>
          The free plan has one reminder. Premium has one for every policy, and alerts you to
          overlaps, renewal changes and policies about to end.
        </SectionFootnote>
      )}
    </>
  );
}

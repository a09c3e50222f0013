import type { ReactElement } from "react";

import type { Household, HouseholdRole, PolicyOverview } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { getCodeMessage } from "@/libs/errors";
import { openPaywall } from "@/libs/navigation";

import { InviteSection } from "./invite-section";
import { MemberSection } from "./member-section";
import { MembershipActions } from "./membership-actions";
import { SharingSection } from "./sharing-section";

interface HouseholdDetailsProps {
  household: Household;
  policies: PolicyOverview[];
  ownUserId: string;
}

export function HouseholdDetails({
  household,
  policies,
  ownUserId,
}: HouseholdDetailsProps): ReactElement {
  const { role, isReadOnly, invite } = household;
  return (
    <>
      {isReadOnly && <ReadOnlyBanner ownRole={role} />}
      <MemberSection household={household} ownUserId={ownUserId} />
      {role === "owner" && !isReadOnly && <InviteSection invite={invite} />}
      <SharingSection policies={policies} isReadOnly={isReadOnly} />
      <MembershipActions household={household} ownUserId={ownUserId} />
    </>
  );
}

function ReadOnlyBanner({ ownRole }: { ownRole: HouseholdRole }): ReactElement {
  if (ownRole === "member") {
    return (
      <Banner tone="warning" icon="lock-closed" message={getCodeMessage("household_read_only")} />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      message="Your household is read-only without Premium. Members can't ask about shared policies, and nobody new can join."
      action={{ label: "See Premium", onPress: () => openPaywall("household") }}
    />
  );
}

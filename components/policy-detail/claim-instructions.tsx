import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { toast } from "sonner-native";

import type { Policy } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen-content";
import { SectionFootnote, SectionLabel } from "@/components/ui/section-label";
import { buildPhoneUrl } from "@/libs/phone-url";

import { AskPolicyButton } from "./ask-policy-button";
import { QuotedFigure } from "./quoted-figure";

function callNumber(phoneNumber: string): void {
  openURL(buildPhoneUrl(phoneNumber)).catch(() =>
    toast.info(`The call didn't start. The number is ${phoneNumber}.`),
  );
}

export function ClaimInstructions({ policy }: { policy: Policy }): ReactElement {
  const { phoneNumbers, deadlines } = policy.claimInstructions;

  if (phoneNumbers.length + deadlines.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="search"
          title="No claims details found"
          message="We found no claims number or deadline. They're usually in the policy booklet."
        >
          <AskPolicyButton policyId={policy.id} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      {phoneNumbers.length > 0 && <SectionLabel>Who to call</SectionLabel>}
      {phoneNumbers.map(({ label, number, source }) => (
        <QuotedFigure
          key={`${label}/${number}`}
          icon="call"
          label={label}
          figure={number}
          source={source}
        >
          <Button
            label="Call"
            accessibilityLabel={`Call ${number}`}
            icon="call"
            size="compact"
            onPress={() => callNumber(number)}
          />
        </QuotedFigure>
      ))}
      {deadlines.length > 0 && <SectionLabel>Deadlines</SectionLabel>}
      {deadlines.map(({ label, period, source }) => (
        <QuotedFigure
          key={`${label}/${period}`}
          icon="time"
          label={label}
          figure={period}
          source={source}
        />
      ))}
      <SectionFootnote>Your documents may set other steps and deadlines too.</SectionFootnote>
    </ScrollContent>
  );
}

import { useState, type ReactElement } from "react";

import type { PolicyOverview } from "@/api/generated";
import { PolicyOption, PolicyRow } from "@/components/policies/policy-option";
import { Banner } from "@/components/ui/banner";
import { ListGroup } from "@/components/ui/list-group";
import { SectionLabel } from "@/components/ui/section-label";
import { TextLink } from "@/components/ui/text-link";

interface RenewalPickerProps {
  policies: PolicyOverview[];
  selectedId: string | undefined;
  onSelect: (policyId: string) => void;
}

/** Collapses to the chosen policy, so that a long list doesn't push the rest of the sheet away. */
export function RenewalPicker({
  policies,
  selectedId,
  onSelect,
}: RenewalPickerProps): ReactElement {
  const [isChanging, setIsChanging] = useState(false);
  const selectedPolicy = policies.find(({ id }) => id === selectedId);

  function selectPolicy(policyId: string): void {
    setIsChanging(false);
    if (policyId !== selectedId) onSelect(policyId);
  }

  if (policies.length === 0) {
    return (
      <Banner
        tone="warning"
        message="You have no policy to renew yet. Add these documents as a new policy."
      />
    );
  }

  const changeLink = policies.length > 1 && (
    <TextLink
      label="Change"
      accessibilityLabel="Change policy"
      onPress={() => setIsChanging(true)}
    />
  );
  return (
    <>
      <SectionLabel>{selectedPolicy ? "Renewal of" : "Which policy does it renew?"}</SectionLabel>
      <ListGroup>
        {selectedPolicy && !isChanging ? (
          <PolicyRow policy={selectedPolicy} trailing={changeLink} />
        ) : (
          policies.map((policy) => (
            <PolicyOption
              key={policy.id}
              policy={policy}
              isSelected={policy.id === selectedId}
              onSelect={selectPolicy}
            />
          ))
        )}
      </ListGroup>
    </>
  );
}

import type { ReactElement, ReactNode } from "react";

import type { PolicyOverview } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { Touchable } from "@/components/ui/touchable";
import { describeVersionPeriod } from "@/libs/policies/policy-labels";

interface PolicyRowProps {
  policy: PolicyOverview;
  trailing: ReactNode;
}

export function PolicyRow({ policy, trailing }: PolicyRowProps): ReactElement {
  return (
    <ListRow
      title={policy.name}
      subtitle={describeVersionPeriod(policy)}
      leading={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} />}
      trailing={trailing}
    />
  );
}

interface PolicyOptionProps {
  policy: PolicyOverview;
  isSelected: boolean;
  onSelect: (policyId: string) => void;
}

/** One policy in a list from which the user chooses one. */
export function PolicyOption({ policy, isSelected, onSelect }: PolicyOptionProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(policy.id)}>
      <PolicyRow
        policy={policy}
        trailing={
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isSelected ? "accent" : "iconMuted"}
          />
        }
      />
    </Touchable>
  );
}

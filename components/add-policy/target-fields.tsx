import type { ReactElement } from "react";

import type { PolicyOverview } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import type { PolicyTarget, UploadTarget } from "@/libs/drafts/draft";
import {
  createRenewalTarget,
  listRenewablePolicies,
  listReplaceablePolicies,
} from "@/libs/drafts/upload-target";
import { useServices } from "@/libs/services/services-context";

import { DocumentsTargetCard } from "./documents-target-card";
import { RenewalPicker } from "./renewal-picker";

const KIND_LABELS = ["New policy", "Renewal"];

interface TargetFieldsProps {
  target: UploadTarget;
  policies: PolicyOverview[];
  onChange: (target: PolicyTarget) => void;
}

/** Says where the upload goes: to a new policy, a renewal or an existing policy. */
export function TargetFields({ target, policies, onChange }: TargetFieldsProps): ReactElement {
  const { SegmentedControl, Switch } = useServices();
  if (target.kind === "documents") return <DocumentsTargetCard target={target} />;

  const isRenewal = target.kind === "renewal";
  return (
    <>
      <SegmentedControl
        labels={KIND_LABELS}
        selectedIndex={isRenewal ? 1 : 0}
        onChange={(index) =>
          onChange(index === 1 ? createRenewalTarget(policies) : { kind: "newPolicy" })
        }
      />
      {isRenewal && (
        <RenewalPicker
          policies={listRenewablePolicies(policies)}
          selectedId={target.previousVersionId}
          onSelect={(previousVersionId) => onChange({ kind: "renewal", previousVersionId })}
        />
      )}
      <ListGroup>
        {listReplaceablePolicies(policies, target).map(({ id, name }) => (
          <ListRow
            key={id}
            title={isRenewal ? "Replace the last renewal" : `Replace “${name}”`}
            subtitle="We couldn't read it. Replacing deletes it."
            trailing={
              <Switch
                accessibilityLabel={`Replace ${name}`}
                value={target.replacePolicyId === id}
                onValueChange={(isOn) =>
                  onChange({ ...target, replacePolicyId: isOn ? id : undefined })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

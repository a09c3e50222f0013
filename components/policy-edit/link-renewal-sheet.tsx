import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { PolicyOption } from "@/components/policies/policy-option";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FormField } from "@/components/ui/form-field";
import { ListGroup } from "@/components/ui/list-group";
import { SheetScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { usePolicies } from "@/hooks/use-policies";
import { navigateBack } from "@/libs/navigation";

import { PolicyFormSheet } from "./policy-form-sheet";
import type { PolicySheetProps } from "./policy-sheet-route";

export function LinkRenewalSheet({ title, policy }: PolicySheetProps): ReactElement {
  const { data: policies = [] } = usePolicies();
  const form = useForm({ defaultValues: { previousVersionId: "" } });
  const { field, fieldState } = useController({
    control: form.control,
    name: "previousVersionId",
    rules: { required: "Choose the policy that this one renews." },
  });
  const candidates = policies.filter(({ id, isOwner }) => isOwner && id !== policy.versions[0].id);

  // Saving removes the chosen policy from the list, and the form must stay mounted to close itself.
  if (candidates.length === 0 && field.value === "") {
    return (
      <SheetScreen title={title}>
        <ScrollContent>
          <EmptyState
            illustration="insights"
            title="No other policy to link"
            message="Add last year's documents as a policy, then link this one to see what changed."
          >
            <Button label="Back to the policy" variant="tinted" onPress={navigateBack} />
          </EmptyState>
        </ScrollContent>
      </SheetScreen>
    );
  }

  return (
    <PolicyFormSheet
      title={title}
      policyId={policy.id}
      form={form}
      buildUpdate={({ previousVersionId }) => ({ previousVersionId })}
    >
      <FormField
        label={`Which policy does “${policy.name}” renew?`}
        hint="The two become one policy, and we'll show you what changed."
        error={fieldState.error?.message}
      >
        <ListGroup>
          {candidates.map((candidate) => (
            <PolicyOption
              key={candidate.id}
              policy={candidate}
              isSelected={candidate.id === field.value}
              onSelect={field.onChange}
            />
          ))}
        </ListGroup>
      </FormField>
    </PolicyFormSheet>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/ui/form-text-field";
import { renameFormSchema } from "@/libs/policies/policy-form";

import { PolicyFormSheet } from "./policy-form-sheet";
import type { PolicySheetProps } from "./policy-sheet-route";

export function RenameSheet({ title, policy }: PolicySheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name: policy.name },
  });
  return (
    <PolicyFormSheet
      title={title}
      policyId={policy.id}
      form={form}
      buildUpdate={({ name }) => ({ name })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Something you'll recognise, such as “Mum's car”."
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </PolicyFormSheet>
  );
}

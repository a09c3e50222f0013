import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm, type Control } from "react-hook-form";

import type { Policy, PremiumPeriod, SummaryFieldName } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { MenuPicker } from "@/components/ui/menu-picker";
import { SectionFootnote } from "@/components/ui/section-label";
import { listCurrencyOptions } from "@/libs/currencies";
import { joinList } from "@/libs/format";
import { needsCheck } from "@/libs/policies/field-evidence";
import {
  buildPolicyUpdate,
  getPolicyFormDefaults,
  policyFormSchema,
  type PolicyFormInput,
  type PolicyFormOutput,
} from "@/libs/policies/policy-form";
import { formatMaskedPolicyNumber, POLICY_TYPE_LABELS } from "@/libs/policies/policy-labels";

import { PeriodFields } from "./period-fields";
import { PolicyFormSheet } from "./policy-form-sheet";
import type { PolicySheetProps } from "./policy-sheet-route";

const PERIOD_LABELS: Record<PremiumPeriod, string> = {
  month: "Monthly",
  half_year: "Every 6 months",
  year: "Yearly",
  once: "Once",
};

export function EditSheet({ title, policy }: PolicySheetProps): ReactElement {
  const { field: focusedField } = useLocalSearchParams<{ field?: SummaryFieldName }>();
  const form = useForm({
    resolver: zodResolver(policyFormSchema),
    defaultValues: getPolicyFormDefaults(policy),
  });
  const { control } = form;
  // A date picker can't take the focus, so the period leads the form when a date was asked for.
  const isPeriodFirst = focusedField === "startDate" || focusedField === "endDate";
  const currencyLabels = Object.fromEntries(
    listCurrencyOptions(policy.currency).map((code) => [code, code]),
  );

  return (
    <PolicyFormSheet
      title={title}
      policyId={policy.id}
      form={form}
      buildUpdate={(values) => buildPolicyUpdate(policy, values)}
    >
      <CheckBanner policy={policy} />
      {isPeriodFirst && <PeriodFields control={control} />}
      <FormTextField
        control={control}
        name="premiumAmount"
        label="Premium"
        placeholder="The price of your policy"
        inputMode="decimal"
        autoFocus={focusedField === "premiumAmount"}
      />
      <ListGroup>
        <ChoiceRow
          control={control}
          name="premiumPeriod"
          title="Paid"
          labelsByValue={PERIOD_LABELS}
        />
        <ChoiceRow
          control={control}
          name="currency"
          title="Currency"
          labelsByValue={currencyLabels}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="excessAmount"
        label="Excess (you pay)"
        placeholder="Your part of each claim"
        inputMode="decimal"
        autoFocus={focusedField === "excessAmount"}
      />
      {!isPeriodFirst && <PeriodFields control={control} />}
      <ListGroup>
        <ChoiceRow
          control={control}
          name="type"
          title="Type of policy"
          labelsByValue={POLICY_TYPE_LABELS}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="insurer"
        label="Insurer"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={focusedField === "insurer"}
      />
      <FormTextField
        control={control}
        name="policyNumber"
        label="Policy number"
        placeholder={
          policy.policyNumberLast4 ? formatMaskedPolicyNumber(policy.policyNumberLast4) : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedField === "policyNumber"}
      />
      <SectionFootnote>
        What you enter here is kept, even when the documents are read again.
      </SectionFootnote>
    </PolicyFormSheet>
  );
}

function CheckBanner({ policy }: { policy: Policy }): ReactElement | null {
  const subjects = [
    needsCheck(policy, "startDate", "endDate") && "the order of day and month",
    needsCheck(policy, "currency") && "the currency",
  ].filter((subject) => subject !== false);
  if (subjects.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`Please check ${joinList(subjects)}, then save. Your documents don't say, so we followed your phone's region.`}
    />
  );
}

interface ChoiceRowProps {
  control: Control<PolicyFormInput, unknown, PolicyFormOutput>;
  name: "premiumPeriod" | "currency" | "type";
  title: string;
  labelsByValue: Record<string, string>;
}

function ChoiceRow({ control, name, title, labelsByValue }: ChoiceRowProps): ReactElement {
  const { field } = useController({ control, name });
  const picker = (
    <MenuPicker
      label={title}
      options={Object.entries(labelsByValue).map(([value, label]) => ({ value, label }))}
      value={field.value}
      valueLabel={field.value ? labelsByValue[field.value] : "Choose"}
      onChange={field.onChange}
    />
  );
  return <ListRow title={title} trailing={picker} />;
}

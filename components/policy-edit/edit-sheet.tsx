import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm, type Control } from "react-hook-form";

import type { Policy, PremiumPeriod, SummaryFieldName } from "@/api/generated";
import { zPolicyType, zPremiumPeriod } from "@/api/generated/zod.gen";
import { Banner } from "@/components/ui/banner";
import { FormField } from "@/components/ui/form-field";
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
import { useServices } from "@/libs/services/services-context";

import { PeriodFields } from "./period-fields";
import { PolicyFormSheet } from "./policy-form-sheet";
import type { PolicySheetProps } from "./policy-sheet-route";

const PERIOD_LABELS: Record<PremiumPeriod, string> = {
  month: "Monthly",
  half_year: "6 months",
  year: "Yearly",
  once: "Once",
};

interface FieldsProps {
  control: Control<PolicyFormInput, unknown, PolicyFormOutput>;
}

export function EditSheet({ title, policy }: PolicySheetProps): ReactElement {
  const { field: focusedField } = useLocalSearchParams<{ field?: SummaryFieldName }>();
  const form = useForm({
    resolver: zodResolver(policyFormSchema),
    defaultValues: getPolicyFormDefaults(policy),
  });
  const { control } = form;

  return (
    <PolicyFormSheet
      title={title}
      policyId={policy.id}
      form={form}
      buildUpdate={(values) => buildPolicyUpdate(policy, values)}
    >
      <CheckBanner policy={policy} />
      <FormTextField
        control={control}
        name="premiumAmount"
        label="Premium"
        inputMode="decimal"
        autoFocus={focusedField === "premiumAmount"}
      />
      <PremiumPeriodField control={control} />
      <FormTextField
        control={control}
        name="excessAmount"
        label="Excess (you pay)"
        inputMode="decimal"
        autoFocus={focusedField === "excessAmount"}
      />
      <PeriodFields control={control} />
      <ChoiceFields control={control} />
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

function PremiumPeriodField({ control }: FieldsProps): ReactElement {
  const { SegmentedControl } = useServices();
  const { field } = useController({ control, name: "premiumPeriod" });
  const periods = zPremiumPeriod.options;
  return (
    <FormField label="How often you pay it">
      <SegmentedControl
        labels={periods.map((period) => PERIOD_LABELS[period])}
        selectedIndex={periods.indexOf(field.value)}
        onChange={(index) => field.onChange(periods[index])}
      />
    </FormField>
  );
}

function ChoiceFields({ control }: FieldsProps): ReactElement {
  const currency = useController({ control, name: "currency" });
  const type = useController({ control, name: "type" });
  return (
    <FormField label="Policy" error={currency.fieldState.error?.message}>
      <ListGroup>
        <ListRow
          title="Currency"
          trailing={
            <MenuPicker
              label="Currency"
              options={listCurrencyOptions(currency.field.value).map((code) => ({
                value: code,
                label: code,
              }))}
              value={currency.field.value}
              valueLabel={currency.field.value ?? "Choose"}
              onChange={currency.field.onChange}
            />
          }
        />
        <ListRow
          title="Type"
          trailing={
            <MenuPicker
              label="Type"
              options={zPolicyType.options.map((value) => ({
                value,
                label: POLICY_TYPE_LABELS[value],
              }))}
              value={type.field.value}
              valueLabel={POLICY_TYPE_LABELS[type.field.value]}
              onChange={type.field.onChange}
            />
          }
        />
      </ListGroup>
    </FormField>
  );
}

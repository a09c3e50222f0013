import { z } from "zod";

import type { Policy, PolicyUpdate, SummaryFieldName } from "@/api/generated";
import { zPolicyType, zPremiumPeriod, zSummaryFieldName } from "@/api/generated/zod.gen";
import { getDeviceCurrency } from "@/libs/currencies";
import { getCodeMessage } from "@/libs/errors";
import { namesOtherCurrency, parseAmount } from "@/libs/parse-amount";

import { needsCheck } from "./field-evidence";

const MAX_NAME_LENGTH = 60;
const MAX_INSURER_LENGTH = 100;
const MAX_POLICY_NUMBER_LENGTH = 60;
const MAX_AMOUNT = 1_000_000_000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** An empty field clears the amount. */
const amountTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === "" || parseAmount(text) !== null,
    "Enter an amount of 0 or more, such as 120.50.",
  )
  .refine((text) => (parseAmount(text) ?? 0) <= MAX_AMOUNT, "That amount is too large.");

function findCurrencyError(amountText: string, currency: string | null): string | null {
  if (amountText === "") return null;
  if (currency === null) return "Choose the currency below.";
  return namesOtherCurrency(amountText, currency)
    ? `This policy is in ${currency}. Change the currency below, or this amount.`
    : null;
}

function hasAmount(form: Pick<Policy, "premiumAmount" | "excessAmount">): boolean {
  return form.premiumAmount !== null || form.excessAmount !== null;
}

export const renameFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name."),
});

export const policyFormSchema = z
  .object({
    type: zPolicyType,
    insurer: createTextSchema(MAX_INSURER_LENGTH).transform((text) => text || null),
    policyNumber: createTextSchema(MAX_POLICY_NUMBER_LENGTH).transform((text) => text || null),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    premiumAmount: amountTextSchema,
    premiumPeriod: zPremiumPeriod.nullable(),
    currency: z.string().nullable(),
    excessAmount: amountTextSchema,
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || endDate > startDate, {
    path: ["endDate"],
    error: getCodeMessage("invalid_period"),
  })
  .superRefine((form, context) => {
    for (const field of ["premiumAmount", "excessAmount"] as const) {
      const message = findCurrencyError(form[field], form.currency);
      if (message) context.addIssue({ code: "custom", path: [field], message });
    }
  })
  .transform((form) => ({
    ...form,
    premiumAmount: parseAmount(form.premiumAmount),
    excessAmount: parseAmount(form.excessAmount),
  }));

export type PolicyFormInput = z.input<typeof policyFormSchema>;
export type PolicyFormOutput = z.output<typeof policyFormSchema>;

function formatAmountInput(amount: number | null): string {
  return amount?.toFixed(Number.isInteger(amount) ? 0 : 2) ?? "";
}

export function getPolicyFormDefaults(policy: Policy): PolicyFormInput {
  return {
    type: policy.type,
    insurer: policy.insurer ?? "",
    // The API never returns the whole number, so an empty field keeps the stored one.
    policyNumber: "",
    startDate: policy.startDate,
    endDate: policy.endDate,
    premiumAmount: formatAmountInput(policy.premiumAmount),
    // The period of a printed premium is never guessed.
    premiumPeriod: policy.premiumPeriod ?? (policy.premiumAmount === null ? "year" : null),
    currency: policy.currency ?? getDeviceCurrency(),
    excessAmount: formatAmountInput(policy.excessAmount),
  };
}

/**
 * Returns the fields that the user changed, and those marked "Please check", which saving confirms.
 * Any other field must stay out, because a correction outranks every later extraction.
 */
export function buildPolicyUpdate(policy: Policy, form: PolicyFormOutput): PolicyUpdate {
  const storedValues = { ...policy, policyNumber: null };
  const values = {
    ...form,
    // The form's default period and currency mean nothing without an amount.
    currency:
      form.currency === getDeviceCurrency() && policy.currency === null && !hasAmount(form)
        ? null
        : form.currency,
    premiumPeriod: form.premiumAmount === null ? policy.premiumPeriod : form.premiumPeriod,
  };
  const isCorrected = (field: SummaryFieldName): boolean =>
    values[field] !== storedValues[field] || (values[field] !== null && needsCheck(policy, field));

  return Object.fromEntries(
    zSummaryFieldName.options.filter(isCorrected).map((field) => [field, values[field]]),
  );
}

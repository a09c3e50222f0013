import { createFakePolicy } from "@/dev/policy-data.fake";
import {
  buildPolicyUpdate,
  getPolicyFormDefaults,
  policyFormSchema,
} from "@/libs/policies/policy-form";

const NO_AMOUNTS = { premiumAmount: null, premiumPeriod: null, excessAmount: null, currency: null };

function submitForm(policyOverrides, typedValues = {}) {
  const policy = createFakePolicy(policyOverrides);
  return buildPolicyUpdate(
    policy,
    policyFormSchema.parse({ ...getPolicyFormDefaults(policy), ...typedValues }),
  );
}

describe("the policy form", () => {
  it.each([{}, NO_AMOUNTS, { premiumPeriod: null }])(
    "corrects nothing when saved untouched, for %j",
    (policyOverrides) => {
      expect(submitForm(policyOverrides)).toEqual({});
    },
  );

  it("saves the default period and currency with a first premium", () => {
    expect(submitForm(NO_AMOUNTS, { premiumAmount: "£75" })).toEqual({
      premiumAmount: 75,
      premiumPeriod: "year",
      currency: "GBP",
    });
  });

  it("clears an emptied field", () => {
    expect(submitForm({}, { insurer: " ", excessAmount: "" })).toEqual({
      insurer: null,
      excessAmount: null,
    });
  });

  it("accepts an excess of 0", () => {
    expect(submitForm({}, { excessAmount: "0" })).toEqual({ excessAmount: 0 });
  });

  it("confirms a value that needed checking", () => {
    const fieldEvidence = [{ field: "currency", sources: [], needsCheck: true }];

    expect(submitForm({ currency: "USD", fieldEvidence })).toEqual({ currency: "USD" });
  });

  it.each(["€75", "$75", "75 EUR"])(
    "refuses %j in a policy whose currency is GBP",
    (premiumAmount) => {
      expect(() => submitForm({}, { premiumAmount })).toThrow("Change the currency");
    },
  );

  it.each([
    ["$75", "AUD"],
    ["75 EUR", "EUR"],
    ["R75", "ZAR"],
  ])("accepts %j in a policy whose currency is %s", (premiumAmount, currency) => {
    expect(submitForm({ currency }, { premiumAmount })).toEqual({ premiumAmount: 75 });
  });
});

import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createCarPolicy,
  createHomePolicy,
  createTravelPolicy,
} from "../../../test/answerable-policies.ts";

const policies = [createTravelPolicy(), createCarPolicy(), createHomePolicy()];

function findCitedPolicyIds(question) {
  return [
    ...new Set(askQuestion(question, policies).citations.map(({ policyId }) => policyId)),
  ].sort();
}

describe("a question across policies", () => {
  it("cites each policy that covers the subject", () => {
    expect(findCitedPolicyIds("Which of my policies covers my phone?")).toEqual(["car", "home"]);
  });

  it("leaves out a policy that only excludes another policy's subject", () => {
    expect(findCitedPolicyIds("My car was stolen")).toEqual(["car"]);
  });

  it("reads a product before the word cover as a policy's name", () => {
    expect(askQuestion("Should I cancel my travel cover?", policies).text).toContain(
      "Your travel policy says that you may cancel this policy",
    );
  });

  it("asks only the policy that the question names", () => {
    expect(findCitedPolicyIds("Does my house insurance cover my phone?")).toEqual(["home"]);
  });

  it.each([
    ["their names", { name: "Ski trip" }, "your “Ski trip” policy is"],
    ["their insurers", { insurer: "Larkmoor" }, "policy with Larkmoor is"],
  ])("tells two policies of one type apart by %s", (_, overrides, expectedText) => {
    const pair = [createTravelPolicy(), createTravelPolicy({ id: "second", ...overrides })];

    expect(askQuestion("What's my excess?", pair).text).toContain(expectedText);
  });
});

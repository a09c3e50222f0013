import { describe, expect, it } from "vitest";
import { readDocumentFacts } from "../../../../test/policy-facts.ts";

function readPolicyNumber(markup: string) {
  return readDocumentFacts("# Schedule", markup).fields.policyNumber?.value ?? null;
}

describe("policy number", () => {
  it.each([
    ["Policy number | HB-204417", "HB-204417"],
    ["Your policy number is MH5530188. Keep it safe.", "MH5530188"],
    ["Policy No. | : | 3001/284417/00", "3001/284417/00"],
    ["POLICY # 482 1937-C14", "482 1937-C14"],
    ["POL NO | RN4471902", "RN4471902"],
    ["Pet | Biscuit | Policy | WG-4410927", "WG-4410927"],
    ["Your policy GC-M-7728103 ends soon.", "GC-M-7728103"],
    ["Your reference | GG1192044", "GG1192044"],
    ["Certificate no: MPA 104 552 781", "MPA 104 552 781"],
    ["Policy ref 04 HP 7719203 3 June 2025", "04 HP 7719203"],
    ["**Policy number** | **Start date**\nHB-204417 | 3 June 2025", "HB-204417"],
    [
      "Previous policy no | 7700112\nMembership number | 5500123\nPolicy number | HB-204417",
      "HB-204417",
    ],
  ])("reads %j", (markup, expected) => {
    expect(readPolicyNumber(markup)).toBe(expected);
  });

  it.each([
    "Policy number | [Policy number]",
    "Policy number | 000000000",
    "Policy number | 03/06/2025",
    "Master policy number 4410982",
    "Policy form HB-51186",
    "Registered in England no. 3232514",
    "Certificates are issued under contract reference B1760255.",
  ])("finds none in %j", (markup) => {
    expect(readPolicyNumber(markup)).toBeNull();
  });
});

import { describe, expect, it } from "vitest";
import * as cues from "./entry-cues.ts";

describe("entry cues", () => {
  it.each([
    ["USUALLY_EXCLUDED", "Riding without a valid licence", true],
    ["USUALLY_EXCLUDED", "Warranty repairs", false],
    ["BENEFIT_ENTRY", "Taxi fares up to £40", true],
    ["BENEFIT_ENTRY", "Proof of purchase", false],
    ["PAYABLE_OPENING", "The reasonable cost of a tow", true],
    ["PAYABLE_OPENING", "A map of the area that shows our fees", false],
    ["PAYMENT_PREDICATE", "A grant of R900 is paid for flowers", true],
    ["PAYMENT_PREDICATE", "An extra premium is payable", false],
    ["NEGATION", "Sheds aren't", true],
    ["NEGATION", "Notebooks", false],
  ] as const)("%s on '%s' is %s", (name, text, expected) => {
    expect(cues[name].test(text)).toBe(expected);
  });
});

import { describe, expect, it } from "vitest";
import * as patterns from "./verdict-wording.ts";

describe.each([
  ["EXCEPTION", "kayaks, unless they are indoors", "exceptional weather"],
  ["OPEN_EXCEPTION", "unless you hold a permit", "unless the frame is also bent"],
  ["INITIAL_PERIOD", "illness in the first 14 days", "not heard in the first instance"],
  ["CARVE_OUT_PREFIX", "furniture, but not ", "including but not limited to "],
  ["RESTRICTING_SUFFIX", " while the shed is open", ". Call us when it happens"],
  ["CAUSE_SUFFIX", " resulting from a dare", " or loss caused by it"],
  ["CAUSE_LEAD_IN", "damage caused by hail", "damage from any cause"],
  ["PROCEDURAL_CONDITION", "costs not supported by a bill", "shelves that are not supported"],
  ["OPENING_CONDITION", "If you have a lodger, theft is excluded", "Theft, if you have a lodger"],
  ["DAMAGED_OBJECT_PREFIX", "damage to your ", "damage caused by "],
  ["RESTRICTING_LEAD_IN", "Frost damage to:", "Pests, including:"],
  ["SENTENCE_TAIL", "or by frost.", "ornaments"],
  ["ENTRY_SEPARATOR", "rust or rot", "£1,000"],
  ["NEGATIVE_OPENING", "We won't pay over £50", "We pay £50, but not twice"],
  ["CONDITION_WORDING", "frost, as long as the heating is on", "frost damage"],
])("%s", (name, matchingText, otherText) => {
  it(`matches "${matchingText}"`, () => {
    expect(matchingText.match(patterns[name])).not.toBeNull();
  });

  it(`does not match "${otherText}"`, () => {
    expect(otherText.match(patterns[name])).toBeNull();
  });
});

import { describe, expect, it } from "vitest";
import { createAnswerablePolicy, wordVectors } from "../../../../test/answerable-policies.ts";
import { parseQuestion } from "../question/parse-question.ts";
import { createSearch } from "../retrieval/create-search.ts";
import { rewordClause } from "./reword-clause.ts";

/** Rewords the first clause of `markup` that mentions frost. */
function rewordFrostClause(markup) {
  const policy = createAnswerablePolicy("home", `# Home insurance\n${markup}`);
  const question = parseQuestion({
    question: "frost",
    previousSubject: null,
    policies: [policy],
    wordVectors,
  });
  const clause = policy.index.clauses.find(({ quote }) => /frost/i.test(quote.text));
  return rewordClause(clause, createSearch(question, policy, "your policy", wordVectors));
}

describe("rewordClause", () => {
  it.each([
    ["We will pay for frost damage.", "covers frost damage"],
    ["We will pay up to £400 for frost damage.", "pays up to £400 for frost damage"],
    ["The most we will pay for frost damage is £400.", "pays up to £400 for frost damage"],
    [
      "We won't pay for frost damage unless the heating is on.",
      "doesn't cover frost damage unless the heating is on",
    ],
    [
      "We will not pay for damage caused by:\n- rust;\n- frost.",
      "doesn't cover damage caused by frost",
    ],
    [
      "We will not pay for frost damage if:\n- you are away; or\n- the heating is off.",
      "doesn't cover frost damage if: you are away; or the heating is off",
    ],
    ["## What is insured?\n✓ Frost damage cover", "includes frost damage cover"],
    [
      "## General exclusions\n- Your claim arises from frost.",
      "doesn't pay if your claim arises from frost",
    ],
    [
      "We will not pay for all the costs of frost damage.",
      "doesn't cover any costs of frost damage",
    ],
    ["Cold weather - We will pay for frost damage to pipes.", "covers frost damage to pipes"],
    [
      "You must tell us about frost damage.",
      "says that you must tell the insurer about frost damage",
    ],
  ])("rewords %j", (markup, expectedPredicate) => {
    expect(rewordFrostClause(markup)).toBe(expectedPredicate);
  });

  it.each([
    ["the insurer's own advice", "We recommend that you buy frost cover."],
    ["an instruction", "Please call us if there is frost."],
    ["a cross-reference", "We will pay for the frost damage described above."],
    [
      "a sentence that the next one qualifies",
      "Frost damage is assessed on site. However, pipes are assessed by photo.",
    ],
    ["a sentence that depends on the one before", "This includes frost."],
    [
      "one of several conditions of cover",
      "We will pay for damage if:\n- there was frost; and\n- the heating was on.",
    ],
    [
      "one side of a comparison",
      "We will pay the lower of:\n- the cost of the frost damage; or\n- £400.",
    ],
    ["a lead-in without its list", "We will pay for frost damage to:"],
    [
      "a very long sentence",
      `We will pay for frost damage to ${"pipes, tanks, ".repeat(24)}and taps.`,
    ],
  ])("declines %s", (_, markup) => {
    expect(rewordFrostClause(markup)).toBeNull();
  });
});

import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createAnswerablePolicy,
  createHomePolicy,
  createTravelPolicy,
} from "../../../../test/answerable-policies.ts";

const travel = createTravelPolicy();
const home = createHomePolicy();

function findVerdict(question, ...lines) {
  return askQuestion(
    question,
    createAnswerablePolicy("home", ["# Home insurance", ...lines].join("\n")),
  ).verdict;
}

describe("the verdict", () => {
  it.each([
    ["Is storm damage covered?", home, "conditional"],
    ["The wind blew my fence down", home, "excluded"],
    ["Is flooding covered?", home, "excluded"],
    ["someone took my rucksack while I was in the sea", travel, "excluded"],
    ["fell over after a few beers", travel, "excluded"],
    ["Can I go scuba diving?", travel, "conditional"],
    ["Is ski equipment covered?", travel, "conditional"],
  ])("of %j follows the clause that matches most of it", (question, policy, expectedVerdict) => {
    expect(askQuestion(question, policy).verdict).toBe(expectedVerdict);
  });

  it("is covered when nothing qualifies the cover", () => {
    expect(
      findVerdict("Is lightning covered?", "We will pay for damage caused by lightning."),
    ).toBe("covered");
  });

  it.each([
    "We will pay for damage caused by lightning if you have a conductor.",
    "We will pay for damage caused by lightning, subject to a survey.",
  ])("is conditional for %j", (clause) => {
    expect(findVerdict("Is lightning covered?", clause)).toBe("conditional");
  });

  it("is conditional when the policy names only a broader concept", () => {
    expect(findVerdict("Is my guitar covered?", "We will pay for damage to valuables.")).toBe(
      "conditional",
    );
  });

  it("is withheld when a cover clause carves the subject out", () => {
    expect(
      findVerdict(
        "Is my jewellery covered?",
        "We will pay for damage to furniture (except jewellery).",
      ),
    ).toBeNull();
  });

  it.each([
    "We will not pay for storm damage to fences.",
    "We will not pay for storm damage while you are on holiday.",
  ])("is withheld when the only clause is narrower than the question: %j", (clause) => {
    expect(findVerdict("Are storms covered?", clause)).toBeNull();
  });

  it("is not excluded by words that the policy also grants", () => {
    const lines = [
      "## What is covered",
      "- Escape of oil.",
      "## What is not covered",
      "- Escape of oil.",
    ];

    expect(findVerdict("Is an oil leak covered?", ...lines)).toBe("conditional");
  });

  it("is withheld when only a special benefit mentions the subject", () => {
    const policy = createAnswerablePolicy(
      "travel",
      "# Ski slope closure\nWe will pay £20 a day if you can't ski.",
    );

    expect(askQuestion("Can I go skiing?", policy).verdict).toBeNull();
  });

  it("is not taken from a flood exclusion when a burst pipe floods a room", () => {
    expect(askQuestion("A pipe burst and the hall flooded", home).verdict).not.toBe("excluded");
  });

  it("is excluded when the chosen cover level lacks the benefit", () => {
    const markup =
      "# Table of benefits\n**Benefit** | **Silver** | **Gold**\nCancellation | £1,000 | £4,000\nBaggage | Not covered | £2,500";
    const policy = createAnswerablePolicy("travel", markup, { selectedTier: "Silver" });

    expect(askQuestion("Is my luggage covered?", policy).verdict).toBe("excluded");
  });
});

describe("the verdict on the user's own case", () => {
  const EMPTY_HOME_TERMS = [
    "We will pay for theft of your contents.",
    "We will not pay for theft after the home has been unoccupied for more than 30 days.",
  ];

  it("is excluded when its duration passes the exclusion's threshold", () => {
    expect(
      findVerdict("We were gone for 2 months and got burgled, am I covered?", ...EMPTY_HOME_TERMS),
    ).toBe("excluded");
  });

  it("is not excluded when its duration is within the exclusion's threshold", () => {
    expect(
      findVerdict(
        "The house was empty for 2 weeks and got burgled, am I covered?",
        ...EMPTY_HOME_TERMS,
      ),
    ).not.toBe("excluded");
  });

  it.each([
    ["fails", "The fence just fell over one night, am I covered?", "excluded"],
    ["meets", "The fence was destroyed in a fire, am I covered?", "conditional"],
  ])("follows an exception that it %s", (_, question, expectedVerdict) => {
    expect(findVerdict(question, "We will not pay for fences, unless there is a fire.")).toBe(
      expectedVerdict,
    );
  });

  it("takes the threshold from the definition of an excluded term", () => {
    const lines = [
      "We will not pay for theft while the home is unoccupied.",
      "## Definitions",
      "**Unoccupied** means not lived in for more than 30 days.",
    ];

    expect(
      findVerdict("The house was empty for 2 weeks and got burgled, am I covered?", ...lines),
    ).not.toBe("excluded");
  });

  it("is withheld when the cover names only other causes", () => {
    expect(
      findVerdict(
        "I spilt wine on the carpet, am I covered?",
        "We will pay for damage to carpets caused by fire or flood.",
      ),
    ).toBeNull();
  });

  it("is excluded by its cause although the damaged object is covered", () => {
    const lines = [
      "We will pay for damage to carpets.",
      "We will not pay for damage caused by vermin.",
    ];

    expect(findVerdict("Mice have ruined the hall carpet, am I covered?", ...lines)).toBe(
      "excluded",
    );
  });

  it.each([
    "We will not pay for damage to fences caused by storm.",
    "We will not pay for a storm claim not supported by a weather report.",
  ])("is not excluded by a condition that it doesn't mention: %j", (clause) => {
    expect(findVerdict("A storm hit us last night, am I covered?", clause)).not.toBe("excluded");
  });
});

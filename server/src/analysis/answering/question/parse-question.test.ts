import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { wordVectors } from "../../../../test/answerable-policies.ts";
import { buildFacets } from "./facets.ts";
import { parseQuestion } from "./parse-question.ts";

function parseText(question) {
  return parseQuestion({ question, previousSubject: "bag", policies: [], wordVectors });
}

function findConceptIds(question, type) {
  return buildFacets(parseText(question), { type, subtype: null }, wordVectors).flatMap(
    (facet) => facet.conceptIds,
  );
}

const INTENT_CASES = [
  ["am I covered for skiing", "coverage"],
  ["my phone got nicked", "coverage"],
  ["which of my policies covers my bike", "coverage"],
  ["what if my flight is late", "coverage"],
  ["how much do I get for lost cash", "limit"],
  ["is there a cap on vet fees", "limit"],
  ["what's my deductible", "excess"],
  ["how much do I have to pay myself", "excess"],
  ["is the hire car excess covered", "coverage"],
  ["what's my share of a scan", "excess"],
  ["how much heads up do I get", "general"],
  ["how much does it cost", "price"],
  ["when does my policy run out", "dates"],
  ["who is my insurer", "insurer"],
  ["what is my policy number", "policy_number"],
  ["how do I make a claim", "claiming"],
  ["what counts as a valuable", "definition"],
  ["what is subsidence", "definition"],
  ["what does my policy cover", "overview"],
  ["what isn't covered", "exclusions"],
  ["who gets the money", "general"],
];

describe("parseQuestion", () => {
  it.each(INTENT_CASES)("reads %j as %s", (question, expectedIntent) => {
    expect(parseText(question).intent).toBe(expectedIntent);
  });

  it.each([
    ["what's the limit for cash", "money"],
    ["how long can I stay abroad", "duration"],
    ["how old can my dog be", "age"],
    ["what number do I ring", "phone"],
    ["how many claims can I make", "count"],
    ["is theft covered", null],
  ])("reads %j as asking for the figure %s", (question, expectedFigure) => {
    expect(parseText(question).expectedFigure).toBe(expectedFigure);
  });

  it.each([
    ["should I switch insurer", true],
    ["is gadget cover worth buying", true],
    ["would you recommend this policy", true],
    ["should I tell the police", false],
    ["how do I cancel", false],
  ])("reads %j as a request for advice: %s", (question, expected) => {
    expect(parseText(question).asksForAdvice).toBe(expected);
  });

  it.each([
    ["and the limit?", true],
    ["is there an excess for that", true],
    ["how much?", true],
    ["what's my excess", false],
  ])("reads %j as a follow-up: %s", (question, expected) => {
    expect(parseText(question).inheritedTokens.length > 0).toBe(expected);
  });

  it.each([
    ["jewelery", "jewelery"],
    ["exess", "excess"],
    ["theif", "thief"],
    ["windscren", "windscreen"],
    ["thrift", "thrift"],
  ])("reads the word %s as %s", (word, expectedWord) => {
    expect(parseText(word).tokens[0].word).toBe(expectedWord);
  });

  it("reads a question the same in any case, spacing and end punctuation", () => {
    const questions = fc.constantFrom(...INTENT_CASES.map(([question]) => question));
    const variants = questions.chain((question) =>
      fc.tuple(
        fc.constant(question),
        fc.mixedCase(fc.constant(question)),
        fc.constantFrom(" ", "  ", "\n", "\u00a0"),
        fc.constantFrom("", "?", "?!", " 🙂"),
      ),
    );

    fc.assert(
      fc.property(variants, ([question, mixedCaseQuestion, space, ending]) => {
        const variant = mixedCaseQuestion.replaceAll(" ", space).replaceAll("'", "’") + ending;
        const { intent, expectedFigure, tokens } = parseText(question);

        expect(parseText(variant)).toMatchObject({
          intent,
          expectedFigure,
          tokens: tokens.map(({ stem }) => ({ stem })),
        });
      }),
      { seed: 4 },
    );
  });
});

describe("buildFacets", () => {
  it.each([
    ["my telly got pinched", "home", ["television", "theft"]],
    ["my suitcase is late", "travel", ["baggage", "delay", "baggage_delay"]],
    ["the boiler died", "home", ["boiler", "breakdown"]],
    ["someone keyed it", "car", ["vandalism"]],
    ["a cracked window", "car", ["accidental_damage", "cracking", "windscreen"]],
  ])("reads %j for a %s policy as %j", (question, type, expectedIds) => {
    expect(findConceptIds(question, type).sort()).toEqual(expectedIds.sort());
  });

  it.each(["will you chip in", "what if I end up there", "ill need it"])(
    "finds no concept in the idiom of %j",
    (question) => {
      expect(findConceptIds(question, "car")).toEqual([]);
    },
  );

  it("keeps an idiom that is part of a concept's phrase", () => {
    expect(findConceptIds("they chip in for petrol", "car")).toEqual(["car_sharing"]);
  });
});

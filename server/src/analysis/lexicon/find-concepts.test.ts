import { describe, expect, it } from "vitest";
import { CONCEPTS, findBroaderConcepts } from "./concepts/concepts.ts";
import { findConcepts } from "./find-concepts.ts";
import { tokenizeText } from "./tokens.ts";

function findConceptIds(text, source, policyType) {
  return findConcepts(tokenizeText(text), source, policyType).map((match) => match.value);
}

describe("findConcepts", () => {
  it.each([
    ["question", ["theft"]],
    ["policy", []],
  ])("reads slang in a %s as %j", (source, expectedIds) => {
    expect(findConceptIds("nicked", source, "home")).toEqual(expectedIds);
  });

  it.each([
    ["car", ["windscreen"]],
    ["home", ["window_glass"]],
  ])("reads a word in its %s meaning", (policyType, expectedIds) => {
    expect(findConceptIds("windows", "question", policyType)).toEqual(expectedIds);
  });

  it.each(["alternative", "total", "sunny"])(
    "ignores %s, which only shares a stem with an entry",
    (word) => {
      expect(findConceptIds(word, "question", "car")).toEqual([]);
    },
  );
});

describe("the concept lexicon", () => {
  it("refers only to concepts that it defines", () => {
    const referencedIds = [...CONCEPTS.values()].flatMap(
      ({ broader = [], impliedBy = [], overrides = [] }) => [
        ...broader,
        ...impliedBy.flat(),
        ...overrides,
      ],
    );

    expect(referencedIds.filter((conceptId) => !CONCEPTS.has(conceptId))).toEqual([]);
  });

  it("links a concept to broader ones at increasing distances", () => {
    expect([...findBroaderConcepts(["computer"])].slice(0, 3)).toEqual([
      ["computer", 0],
      ["electronics", 1],
      ["valuables", 2],
    ]);
  });
});

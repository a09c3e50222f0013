import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createAnswerablePolicy,
  wordVectors,
} from "../../../test/answerable-policies.ts";

function getSimilarity(left, right) {
  return wordVectors.getSimilarity(wordVectors.findRank(left), wordVectors.findRank(right));
}

describe("word vectors", () => {
  it("place related words nearer than unrelated ones", () => {
    expect(getSimilarity("doctor", "physician")).toBeGreaterThan(
      getSimilarity("doctor", "luggage") + 0.4,
    );
  });

  it("are never evidence on their own", () => {
    const policy = createAnswerablePolicy(
      "home",
      "# Home insurance\nWe will pay for damage to a mosque.",
    );

    expect(askQuestion("Is a synagogue covered?", policy).citations).toEqual([]);
  });
});

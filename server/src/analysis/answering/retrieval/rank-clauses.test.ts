import { describe, expect, it } from "vitest";
import { createAnswerablePolicy, wordVectors } from "../../../../test/answerable-policies.ts";
import { parseQuestion } from "../question/parse-question.ts";
import { createSearch } from "./create-search.ts";
import { selectEvidence } from "./evidence.ts";
import { rankClauses } from "./rank-clauses.ts";

function createHomeSearch(question, content) {
  const policy = createAnswerablePolicy("home", content);
  const request = { question, previousSubject: null, policies: [policy], wordVectors };
  return createSearch(parseQuestion(request), policy, "your home policy", wordVectors);
}

describe("rankClauses", () => {
  it("prefers the clause whose other words are closer in meaning to the question's", () => {
    const search = createHomeSearch(
      "my violin was stolen",
      "# Section 1\nWe will pay for theft from a quarry.\n# Section 2\nWe will pay for theft from an orchestra.",
    );

    expect(rankClauses(search)[0].clause.quote.text).toContain("orchestra");
  });

  it("marks only the first of a section's equally relevant clauses", () => {
    const search = createHomeSearch(
      "is hail covered",
      "# Section 1\nWe will pay for damage by hail.\nWe will pay for an inspection after hail.",
    );

    expect(rankClauses(search).map(({ signals }) => signals.firstInSection)).toEqual([1, 0]);
  });

  it.each([
    ["up to £400", 1],
    ["up to the limit shown in your schedule", 0.6],
    ["the sum insured as stated on your certificate", 0.6],
    ["a reasonable amount", 0],
  ])("scores %j as an answer to a question about a limit with %d", (wording, expectedScore) => {
    const search = createHomeSearch("how much for locks", `We will pay ${wording} for new locks.`);

    expect(rankClauses(search)[0].signals.askedFigure).toBe(expectedScore);
  });
});

describe("selectEvidence", () => {
  it("keeps a clause that has all of the question's words, although the lexicon lacks them", () => {
    const search = createHomeSearch(
      "what does it say about language?",
      "The language of this contract is English.",
    );

    expect(selectEvidence(rankClauses(search), search)).toHaveLength(1);
  });

  it("drops a clause that matches only through word vectors", () => {
    const search = createHomeSearch("is a symphony covered?", "We will pay for an orchestra.");

    expect(selectEvidence(rankClauses(search), search)).toEqual([]);
  });
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createAnswerablePolicy,
  createHomePolicy,
  createTravelPolicy,
} from "../../../test/answerable-policies.ts";
import { findAmounts } from "../extraction/amounts.ts";
import { MAX_QUOTE_LENGTH } from "../quote.types.ts";
import { NOTICE } from "./fixed-answers.ts";

const RECOMMENDATION =
  /\b(?:recommends?|suggests?|you should (?:buy|switch|cancel)|consider (?:buying|switching|cancelling))\b/i;

const subjects = fc.constantFrom(
  "theft",
  "baggage",
  "storm damage",
  "a cruise",
  "your phone",
  "dental treatment",
);

const clauses = fc
  .tuple(
    fc.constantFrom(
      "We will pay up to AMOUNT for SUBJECT.",
      "We will not pay for SUBJECT unless you tell us within 10 days.",
      "We will not pay for:\n- SUBJECT; or\n- wear and tear.",
      "The most we will pay for SUBJECT is AMOUNT.",
      "You must pay an excess of AMOUNT for SUBJECT.",
      "SUBJECT | AMOUNT",
      "## Cover for SUBJECT",
      "---\nYou may cancel the cover for SUBJECT.",
      "We recommend that you buy more cover for SUBJECT.",
      "You should switch to our top plan for SUBJECT.",
      "You should cancel any other cover for SUBJECT.",
    ),
    subjects,
    fc.integer({ min: 10, max: 999 }),
  )
  .map(([template, subject, amount]) =>
    template.replace("SUBJECT", subject).replace("AMOUNT", `£${amount}`),
  );

const policies = fc.oneof(
  fc.constantFrom(createTravelPolicy(), createHomePolicy()),
  fc
    .array(clauses, { minLength: 3, maxLength: 12 })
    .map((lines) => createAnswerablePolicy("travel", ["# Travel insurance", ...lines].join("\n"))),
);

const questions = fc
  .tuple(
    fc.constantFrom(
      "am I covered for",
      "how much for",
      "what's the excess for",
      "should I cancel",
      "should I buy cover for",
      "what is",
      "what isn't covered",
      "",
    ),
    fc.oneof(
      { weight: 5, arbitrary: subjects },
      { weight: 1, arbitrary: fc.string({ unit: "grapheme" }) },
    ),
  )
  .map((parts) => parts.join(" "));

function checkAnswers(assertAnswer) {
  fc.assert(
    fc.property(policies, questions, (policy, question) => {
      assertAnswer(askQuestion(question, policy), policy);
    }),
    { seed: 4, numRuns: 150 },
  );
}

describe("every answer", () => {
  it("cites only text that is on the cited page", () => {
    checkAnswers(({ citations }, { pages }) => {
      const quotes = citations.flatMap(({ quote, definedTerms }) => [
        quote,
        ...definedTerms.map((term) => term.definition),
      ]);
      for (const span of quotes.flatMap((quote) => [quote, ...quote.context])) {
        const page = pages.find(
          ({ documentId, page }) => documentId === span.documentId && page === span.page,
        );
        expect(page.text.slice(span.startOffset, span.endOffset)).toBe(span.text);
      }
    });
  });

  it("keeps its quotes within the maximum length", () => {
    checkAnswers(({ citations }) => {
      expect(citations.filter(({ quote }) => quote.text.length > MAX_QUOTE_LENGTH)).toEqual([]);
    });
  });

  it("states only amounts that are in its quotes", () => {
    checkAnswers(({ text, citations }) => {
      const quotedValues = citations
        .flatMap(({ quote }) => findAmounts(quote.text))
        .map(({ value }) => value);
      expect(quotedValues).toEqual(
        expect.arrayContaining(findAmounts(text).map(({ value }) => value)),
      );
    });
  });

  it("never recommends buying, switching or cancelling", () => {
    checkAnswers(({ text }) => expect(text).not.toMatch(RECOMMENDATION));
  });

  it("ends with the notice", () => {
    checkAnswers(({ text }) => expect(text.slice(-NOTICE.length)).toBe(NOTICE));
  });
});

import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createCarPolicy,
  createTravelPolicy,
  TODAY,
  wordVectors,
} from "../../../test/answerable-policies.ts";
import { suggestQuestions } from "./suggest-questions.ts";

const travel = createTravelPolicy();
const car = createCarPolicy();

describe("suggestQuestions", () => {
  it("takes the policies in turn", () => {
    const questions = suggestQuestions({ policies: [travel, car], today: TODAY, wordVectors });

    expect(questions.slice(0, 2)).toEqual([
      "Am I covered if my luggage is stolen?",
      "Is a cracked windscreen covered?",
    ]);
  });

  it("leaves out a question that the documents don't answer", () => {
    const questions = suggestQuestions({ policies: [car], today: TODAY, wordVectors });

    expect(questions).not.toContain("Do I get a courtesy car?");
  });

  it("suggests nothing without a policy", () => {
    expect(suggestQuestions({ policies: [], today: TODAY, wordVectors })).toEqual([]);
  });
});

describe("follow-up suggestions", () => {
  it("offer the meaning of a defined term that the answer uses", () => {
    expect(askQuestion("My bag was stolen", travel).followUpQuestions).toContain(
      "What does “unattended” mean?",
    );
  });

  it("don't repeat the question", () => {
    expect(askQuestion("what is the deductible", travel).followUpQuestions).toEqual([
      "How do I claim?",
      "What isn't covered?",
    ]);
  });
});

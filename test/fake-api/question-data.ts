import type { AskedQuestion, Citation } from "@/api/generated";
import { createFakeSource } from "@/dev/policy-data.fake";

export function createFakeCitation(overrides: Partial<Citation> = {}): Citation {
  return {
    ...createFakeSource({ page: 1, quote: "Excess: £75 for each claim" }),
    policyName: "Annual travel",
    role: "excess",
    highlights: [],
    definedTerms: [],
    isFromPreviousVersion: false,
    ...overrides,
  };
}

export function createFakeQuestion(overrides: Partial<AskedQuestion> = {}): AskedQuestion {
  return {
    id: crypto.randomUUID(),
    text: "What's my excess?",
    scopePolicyId: null,
    askedAt: new Date().toISOString(),
    answer: "You pay the first £75 of a claim. Explanation of your document, not advice.",
    verdict: null,
    citations: [createFakeCitation()],
    followUpQuestions: [],
    remainingQuestionCount: 9,
    ...overrides,
  };
}

import type { Answer } from "./answering.types.ts";

export const NOTICE = "Explanation of your document, not advice.";
export const ADVICE_REFUSAL = "I can't advise you on that, only explain what your documents say.";

export const NOT_FOUND_ANSWER: Answer = {
  text: `I couldn't find this in your documents. ${NOTICE}`,
  verdict: null,
  citations: [],
  policyIds: [],
  followUpQuestions: [],
  subject: null,
};

import type { AnswerRequest } from "./answering.types.ts";
import type { PolicyDraft } from "./composition/composition.types.ts";
import { draftAnswer } from "./composition/draft-answer.ts";
import { getPolicyLabel } from "./composition/policy-label.ts";
import { parseQuestion } from "./question/parse-question.ts";
import type { ParsedQuestion } from "./question/question.types.ts";
import { createSearch } from "./retrieval/create-search.ts";
import { selectApplicableDrafts, selectNamedPolicies } from "./select-policies.ts";

/** Puts the question to each policy in scope, and returns the drafts of those that apply. */
export function findDrafts(request: AnswerRequest): {
  question: ParsedQuestion;
  drafts: PolicyDraft[];
} {
  const { question, policies } = selectNamedPolicies(parseQuestion(request), request.policies);
  const profiles = request.policies.map((policy) => policy.profile);
  const drafts = policies.flatMap((policy) => {
    const search = createSearch(
      question,
      policy,
      getPolicyLabel(policy.profile, profiles),
      request.wordVectors,
    );
    const draft = draftAnswer(search);
    return draft ? [{ ...draft, search }] : [];
  });
  return { question, drafts: selectApplicableDrafts(drafts) };
}

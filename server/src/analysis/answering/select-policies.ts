import { CORE_CONCEPTS } from "../lexicon/concepts/implicit-concepts.ts";
import { PRODUCT_WORDS } from "../lexicon/intent-cues.ts";
import { splitPhrases } from "../lexicon/phrase-list.ts";
import { createPhraseMatcher } from "../lexicon/phrase-matcher.ts";
import type { AnswerablePolicy } from "./answering.types.ts";
import type { PolicyDraft } from "./composition/composition.types.ts";
import type { ParsedQuestion } from "./question/question.types.ts";

/** A policy is left out when it matches less than this ratio of what the best policy matches. */
const MIN_RELATIVE_MATCHED_SHARE = 0.75;

/**
 * Narrows the scope to the policies that the question names ("on my car insurance"), and removes the
 * name from the question so that it is not searched for.
 */
export function selectNamedPolicies(
  question: ParsedQuestion,
  policies: AnswerablePolicy[],
): { question: ParsedQuestion; policies: AnswerablePolicy[] } {
  const matcher = createPhraseMatcher(
    policies.map((policy) => {
      const { name, type, subtype } = policy.profile;
      const names = [name, ...splitPhrases(PRODUCT_WORDS[subtype ?? type])];
      return {
        phrases: names.flatMap((word) => [
          `${word} policy`,
          `${word} insurance`,
          `${word} plan`,
          `my ${word} cover`,
        ]),
        value: policy,
      };
    }),
  );
  const matches = matcher
    .findLongestMatches(question.tokens)
    // "Is my phone covered?" and "is my car insured?" have the same stems as a policy's name.
    .filter(
      ({ startIndex, endIndex }) =>
        endIndex - startIndex > 1 && !question.tokens[endIndex - 1]?.word.endsWith("ed"),
    );
  if (matches.length === 0) return { question, policies };

  const tokens = question.tokens.filter((_, index) =>
    matches.every((match) => index < match.startIndex || index >= match.endIndex - 1),
  );
  return {
    question: { ...question, tokens },
    policies: [...new Set(matches.map((match) => match.value))],
  };
}

/** True when the question mentions what the policy exists for: a car for a car policy. */
function isOnTopic({ search: { facets, index } }: PolicyDraft): boolean {
  const coreIds = CORE_CONCEPTS[index.policyType] ?? [];
  return facets.some(
    ({ kind, conceptIds }) => kind === "implicit" || conceptIds.some((id) => coreIds.includes(id)),
  );
}

/** A word that any policy reads as a thing or an event counts for all: a car policy knows no shed. */
function coversWholeQuestion(
  { coverScope, unmatchedFacets }: PolicyDraft,
  drafts: PolicyDraft[],
): boolean {
  const requiredTexts = drafts
    .flatMap(({ search }) => search.facets)
    .filter(
      ({ kind, text }) =>
        text !== "" && (kind === "object" || kind === "event" || kind === "benefit"),
    )
    .map((facet) => facet.text);
  return (
    coverScope === "full" && unmatchedFacets.every(({ text }) => !requiredTexts.includes(text))
  );
}

/**
 * Keeps the policies that apply, best first. A home policy's exclusion of cars is no answer to
 * "my car was stolen" when there is a car policy.
 */
export function selectApplicableDrafts(drafts: PolicyDraft[]): PolicyDraft[] {
  const rankedDrafts = drafts.toSorted(
    (left, right) =>
      Number(isOnTopic(right)) - Number(isOnTopic(left)) || right.matchedShare - left.matchedShare,
  );
  const bestShare = Math.max(...drafts.map((draft) => draft.matchedShare));
  const isClose = (draft: PolicyDraft): boolean =>
    draft.matchedShare >= bestShare * MIN_RELATIVE_MATCHED_SHARE;
  const criteria: ((draft: PolicyDraft) => boolean)[] = [
    (draft) =>
      (isOnTopic(draft) && draft.isDirect) ||
      (isClose(draft) && coversWholeQuestion(draft, drafts)),
    isOnTopic,
    (draft) => isClose(draft) && draft.isDirect,
    isClose,
  ];
  return (
    criteria
      .map((isApplicable) => rankedDrafts.filter(isApplicable))
      .find((group) => group.length > 0) ?? []
  );
}

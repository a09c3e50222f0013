import { formatList } from "../comparison/phrasing.ts";
import type { Answer, AnswerRequest, Verdict } from "./answering.types.ts";
import { findCaveats } from "./composition/caveats.ts";
import { createCitation } from "./composition/citations.ts";
import type { PolicyDraft, Source } from "./composition/composition.types.ts";
import { toSentence } from "./composition/plain-language.ts";
import { findDrafts } from "./find-drafts.ts";
import { ADVICE_REFUSAL, NOT_FOUND_ANSWER, NOTICE } from "./fixed-answers.ts";
import { describeSubject } from "./question/facets.ts";
import type { Intent } from "./question/question.types.ts";
import { suggestFollowUps } from "./suggest-questions.ts";

const MAX_DESCRIBED_POLICY_COUNT = 6;
/** Shared between the policies of one answer. */
const MAX_CITATION_COUNT = 6;
const FIELD_INTENTS: Intent[] = ["excess", "price", "dates"];

/** Across policies, any cover outranks an exclusion, and "excluded" needs all of them to agree. */
function combineVerdicts(drafts: PolicyDraft[]): Verdict | null {
  const verdicts = new Set(drafts.map((draft) => draft.verdict));
  if (verdicts.size === 1) return drafts[0]?.verdict ?? null;
  return verdicts.has("covered") || verdicts.has("conditional") ? "conditional" : null;
}

/** One policy gets its whole draft. Several get a sentence each. */
function combineSentences(drafts: PolicyDraft[], otherDrafts: PolicyDraft[]): string[] {
  const sentences = drafts.flatMap((draft) =>
    draft.sentences.slice(0, drafts.length > 1 ? 1 : undefined),
  );
  if (otherDrafts.length === 0) return sentences;
  const labels = otherDrafts.map(({ search }) => search.policyLabel);
  return [...sentences, toSentence(`there is more on this in ${formatList([...new Set(labels)])}`)];
}

/** A field's sentence can rest on several quotes, such as the parts of an excess, so it keeps them all. */
function limitSources({ sources, search }: PolicyDraft, policyCount: number): Source[] {
  const statesField = FIELD_INTENTS.includes(search.question.intent);
  return statesField ? sources : sources.slice(0, Math.floor(MAX_CITATION_COUNT / policyCount));
}

export function answerQuestion(request: AnswerRequest): Answer {
  const { question, drafts } = findDrafts(request);
  const refusal = question.asksForAdvice ? [ADVICE_REFUSAL] : [];
  const [firstDraft] = drafts;
  if (!firstDraft) {
    return question.asksForAdvice
      ? { ...NOT_FOUND_ANSWER, text: `${ADVICE_REFUSAL} ${NOTICE}` }
      : NOT_FOUND_ANSWER;
  }

  const describedDrafts = drafts.slice(0, MAX_DESCRIBED_POLICY_COUNT);
  const sentences = combineSentences(describedDrafts, drafts.slice(MAX_DESCRIBED_POLICY_COUNT));
  const text = [
    ...refusal,
    ...sentences,
    ...findCaveats(describedDrafts, request.today),
    NOTICE,
  ].join(" ");
  const citations = describedDrafts.flatMap((draft) =>
    limitSources(draft, describedDrafts.length).map((source) =>
      createCitation(source, text, draft.search),
    ),
  );
  return {
    text,
    verdict: combineVerdicts(drafts),
    citations,
    policyIds: drafts.map(({ search }) => search.profile.id),
    followUpQuestions: suggestFollowUps(firstDraft, citations, request),
    subject: describeSubject(firstDraft.search.facets),
  };
}

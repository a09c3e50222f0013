import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import {
  CARVE_OUT_PREFIX,
  EXCEPTION,
  INITIAL_PERIOD,
  OPEN_EXCEPTION,
} from "../../lexicon/verdict-wording.ts";
import { findChildren, getLeadInText } from "../clause-relations.ts";
import { getConceptKey } from "../policy-index.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { findSubjectMentions, type Mention } from "../retrieval/mentions.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { isStory } from "./question-shape.ts";
import { compareThresholds } from "./thresholds.ts";

const MAX_EXCEPTION_DISTANCE_CHARS = 80;

/** In a long list, an exception belongs to the entry before it, or to what it names itself. */
function findExceptionOffset(text: string, subjectMentions: Mention[]): number | undefined {
  return [...text.matchAll(EXCEPTION)].find(({ index }) =>
    subjectMentions.some(
      ({ endOffset }) =>
        Math.abs(index - endOffset) <= MAX_EXCEPTION_DISTANCE_CHARS &&
        (endOffset <= index || !text.slice(index, endOffset).includes(")")),
    ),
  )?.index;
}

/** True when an exception qualifies the exclusion of the subject, whether or not the user meets it. */
export function hasException(clause: Clause, search: Search): boolean {
  const { text } = clause.quote;
  return (
    findExceptionOffset(text, findSubjectMentions(text, search)) !== undefined ||
    (INITIAL_PERIOD.test(text) && !search.askedKeys.has(getConceptKey("waiting_period"))) ||
    getLeadInText(clause).includes("unless") ||
    findChildren(clause, search.index).some((child) => child.role === "condition")
  );
}

/** Returns the mentions from `offset` on of facets that the text before it doesn't mention. */
function findNewMentions(mentions: Mention[], offset: number): Mention[] {
  const earlierFacets = mentions
    .filter(({ startOffset }) => startOffset < offset)
    .flatMap(({ facets }) => facets);
  return mentions.filter(({ facets }) => facets.some((facet) => !earlierFacets.includes(facet)));
}

function namesSpecificEvent({ conceptId, facets }: Mention): boolean {
  return facets.some(
    (facet) =>
      facet.kind === "event" &&
      !isGenericEvent(facet) &&
      facet.conceptIds.includes(conceptId ?? ""),
  );
}

/**
 * Tests the question against the clause's exception. A story is taken as complete, so it fails an
 * exception that names nothing more of it. Other shared words are `unclear`, because "unlocked"
 * matches "unless locked".
 */
export function testException(
  { quote: { text } }: Clause,
  search: Search,
): "possible" | "unclear" | "failed" {
  const mentions = findSubjectMentions(text, search);
  const offset = findExceptionOffset(text, mentions);
  if (!isStory(search) || offset === undefined || INITIAL_PERIOD.test(text)) return "possible";

  const exceptionText = text.slice(offset);
  const thresholdOutcome = compareThresholds(search.question.tokens, exceptionText);
  if (thresholdOutcome !== null) return thresholdOutcome === "met" ? "possible" : "failed";

  const newMentions = findNewMentions(mentions, offset);
  if (OPEN_EXCEPTION.test(exceptionText) || newMentions.some(namesSpecificEvent)) return "possible";
  return newMentions.length > 0 ? "unclear" : "failed";
}

/** True for "money worries, other than redundancy" when asked about redundancy. */
export function exemptsSubject({ quote: { text } }: Clause, search: Search): boolean {
  return findSubjectMentions(text, search).some(
    ({ startOffset, facets }) =>
      facets.some(({ kind }) => kind === "event") &&
      CARVE_OUT_PREFIX.test(text.slice(0, startOffset)),
  );
}

import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { MAX_QUOTE_LENGTH, type ContextSpan, type Span } from "../../quote.types.ts";
import { findChildren } from "../clause-relations.ts";
import type { PolicyIndex } from "../policy-index.ts";
import { NEARBY_CLAUSE_COUNT } from "../retrieval/ranking-signals.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import type { Source } from "./composition.types.ts";
import { isForOtherObject } from "./topics.ts";

const RANKED_SOURCE_COUNT = 3;
/** More than the sources shown, because neighbouring clauses share a quote. */
const MAX_RUNNER_UP_COUNT = 10;
/** A clause that scores this far below the best one is not worth showing beside it. */
const MAX_RUNNER_UP_SCORE_GAP = 6;

export function hasOverlap(left: Span, right: Span): boolean {
  return (
    left.documentId === right.documentId &&
    left.page === right.page &&
    left.startOffset < right.endOffset &&
    right.startOffset < left.endOffset
  );
}

/** Returns the context of every quote that overlaps `span`, once and in reading order. */
function collectContext(span: Span, sources: Source[]): ContextSpan[] {
  return sources
    .flatMap(({ quote }) => (hasOverlap(quote, span) ? quote.context : []))
    .filter(
      (context, index, contexts) =>
        !contexts.slice(0, index).some((earlier) => hasOverlap(earlier, context)),
    )
    .sort((left, right) => left.page - right.page || left.startOffset - right.startOffset);
}

/** Of quotes that overlap, keeps the longest, with the column headers of them all. */
export function removeRepeatedSources(sources: Source[]): Source[] {
  const longestFirst = sources.toSorted(
    (left, right) => right.quote.text.length - left.quote.text.length,
  );
  return sources
    .filter(
      (source) => longestFirst.find(({ quote }) => hasOverlap(quote, source.quote)) === source,
    )
    .map(({ quote, role }) => ({
      quote: { ...quote, context: collectContext(quote, sources) },
      role,
    }));
}

/** Returns the page text from the first clause to the last, or null if it is not one short span. */
function joinClauses([first, ...rest]: Clause[]): Span | null {
  if (!first || rest.some((clause) => clause.separator === null)) return null;
  const { documentId, page, startOffset } = first.quote;
  const text =
    first.quote.text + rest.map((clause) => clause.separator + clause.quote.text).join("");
  if (text.length > MAX_QUOTE_LENGTH) return null;
  return { documentId, page, startOffset, endOffset: startOffset + text.length, text };
}

/** Returns the indexes of the clauses that belong in one quote with `clause`, most needed first. */
function findCompanionIndexes(
  clause: Clause,
  relevantClauses: Clause[],
  index: PolicyIndex,
): number[] {
  const isNearby = (other: Clause): boolean =>
    Math.abs(other.index - clause.index) <= NEARBY_CLAUSE_COUNT;
  // A quote is labelled as cover or as an exclusion, so it must not hold both.
  const hasSamePolarity = (other: Clause): boolean =>
    (other.role === "exclusion") === (clause.role === "exclusion");
  const neighbours = relevantClauses.filter(
    (other) => other.index === clause.parentIndex || (isNearby(other) && hasSamePolarity(other)),
  );
  const followsLeadIn = clause.parentIndex === clause.index - 1;
  return [
    ...(followsLeadIn ? [clause.index - 1] : []),
    ...[...findChildren(clause, index), ...neighbours].map((other) => other.index),
  ];
}

function createSource(
  clause: Clause,
  relevantClauses: Clause[],
  earlierSources: Source[],
  index: PolicyIndex,
): Source {
  let span: Span = clause.quote;
  let [firstIndex, lastIndex] = [clause.index, clause.index];
  for (const companionIndex of findCompanionIndexes(clause, relevantClauses, index)) {
    const startIndex = Math.min(firstIndex, companionIndex);
    const endIndex = Math.max(lastIndex, companionIndex);
    const widerSpan = joinClauses(index.clauses.slice(startIndex, endIndex + 1));
    if (!widerSpan || earlierSources.some(({ quote }) => hasOverlap(quote, widerSpan))) continue;
    [span, firstIndex, lastIndex] = [widerSpan, startIndex, endIndex];
  }
  const context = clause.quote.context.filter((contextSpan) => !hasOverlap(contextSpan, span));
  return { quote: { ...span, context }, role: clause.role };
}

/**
 * Turns `citedClauses` into quotes that don't overlap. A quote takes in the clause's list, and any of
 * `relevantClauses` that stand right beside it, so that one passage is not shown as several.
 */
export function createSources(
  citedClauses: Clause[],
  relevantClauses: Clause[],
  index: PolicyIndex,
): Source[] {
  const sources: Source[] = [];
  for (const clause of citedClauses) {
    const isShown = sources.some(
      ({ quote }) => hasOverlap(quote, clause.quote) || quote.text === clause.quote.text,
    );
    if (!isShown) sources.push(createSource(clause, relevantClauses, sources, index));
  }
  return sources;
}

/** Quotes the primary clause and the next best clauses, and then whatever else the answer's text rests on. */
export function selectSources(
  primary: Clause,
  supportingClauses: Clause[],
  evidence: Candidate[],
  search: Search,
): Source[] {
  const minScore = (evidence[0]?.score ?? 0) - MAX_RUNNER_UP_SCORE_GAP;
  const runnersUp = evidence
    .filter(({ score }) => score >= minScore)
    .filter(
      (candidate) => candidate.clause.role !== "cover" || !isForOtherObject(candidate, search),
    )
    .map(({ clause }) => clause);
  const supportingRunnersUp = runnersUp.filter((clause) => supportingClauses.includes(clause));
  const citedClauses = [
    primary,
    ...supportingRunnersUp.slice(0, 1),
    ...runnersUp.slice(0, MAX_RUNNER_UP_COUNT),
    ...supportingClauses,
  ];
  return createSources(citedClauses, runnersUp, search.index).filter(
    ({ quote }, rank) =>
      rank < RANKED_SOURCE_COUNT ||
      supportingClauses.some(
        (clause) => hasOverlap(clause.quote, quote) || clause.quote.text === quote.text,
      ),
  );
}

import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { splitSentenceTexts } from "../../extraction/clauses/sentences.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import {
  CAUSE_SUFFIX,
  DAMAGED_OBJECT_PREFIX,
  EXCEPTION,
  OPENING_CONDITION,
  PROCEDURAL_CONDITION,
  RESTRICTING_LEAD_IN,
  RESTRICTING_SUFFIX,
  SENTENCE_TAIL,
} from "../../lexicon/verdict-wording.ts";
import { isAlsoGranted } from "../clause-relations.ts";
import { findDefinitions } from "../defined-terms.ts";
import type { IndexedClause } from "../policy-index.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { namesOtherObject } from "../retrieval/match-clauses.ts";
import { findMentions, findSubjectMentions, type Mention } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { hasException, testException } from "./exceptions.ts";
import { findEntry, findUnaskedConcepts } from "./mention-context.ts";
import { compareThresholds, type ThresholdOutcome } from "./thresholds.ts";

/**
 * `full`: the exclusion applies to the question as asked. `excepted`: it has an exception that may
 * apply. `narrow`: it needs something that the question doesn't mention.
 */
type ExclusionScope = "full" | "excepted" | "narrow";

const MAX_CIRCUMSTANCE_DISTANCE_CHARS = 80;
const MAX_LIST_ENTRY_CHARS = 30;

/** True for "storm damage to fences" when asked about storms. */
function hasUnaskedConceptInEntry(text: string, mention: Mention, search: Search): boolean {
  const { startOffset, endOffset } = findEntry(text, mention);
  const entryMentions = findMentions(text, search).filter(
    (other) => other.startOffset >= startOffset && other.endOffset <= endOffset,
  );
  return findUnaskedConcepts(entryMentions, search).some(
    (conceptId) => conceptId !== "illness" && getConcept(conceptId).kind !== "benefit",
  );
}

/** True for "storm damage to fences" and "theft if the car is unlocked" when asked about storms or theft. */
function isNarrowerThanQuestion(text: string, subjectMentions: Mention[], search: Search): boolean {
  const kinds = new Set(subjectMentions.flatMap(({ facets }) => facets.map(({ kind }) => kind)));
  if (kinds.has("circumstance") || kinds.has("administration")) return false;
  if (RESTRICTING_SUFFIX.test(text.slice(subjectMentions.at(-1)?.endOffset))) return true;
  return (
    kinds.size <= 1 &&
    subjectMentions.every((mention) => hasUnaskedConceptInEntry(text, mention, search))
  );
}

/** True for "a passport left unattended" and "injury caused by racing" when the question names neither cause. */
function needsUnaskedCircumstance(
  text: string,
  subjectMentions: Mention[],
  search: Search,
): boolean {
  const suffix = text.slice(subjectMentions.at(-1)?.endOffset);
  const [restOfSentence = ""] = splitSentenceTexts(suffix);
  const namesNoCause = subjectMentions.every(({ facets }) =>
    facets.every((facet) => facet.kind === "object" || isGenericEvent(facet)),
  );
  const laterMentions = findMentions(
    restOfSentence.slice(0, MAX_CIRCUMSTANCE_DISTANCE_CHARS),
    search,
  );
  return (
    (namesNoCause || CAUSE_SUFFIX.test(suffix)) &&
    findUnaskedConcepts(laterMentions, search).some((id) => getConcept(id).kind === "circumstance")
  );
}

/** True for "tyres, for damage or theft" when it shares only the theft with the question. */
function sharesOnlyGenericEvent(clause: IndexedClause, search: Search): boolean {
  return (
    namesOtherObject(clause, search) &&
    findSubjectMentions(clause.quote.text, search).every(({ facets }) =>
      facets.every(isGenericEvent),
    )
  );
}

/** A list entry that names only the question's object excludes it, but a sentence needs its event too. */
function mentionsObjectIncidentally(
  { quote: { text } }: Clause,
  subjectMentions: Mention[],
  search: Search,
): boolean {
  const sharesOnlyObject = subjectMentions.every(({ facets }) =>
    facets.every(({ kind, isFocus }) => kind === "object" || (kind === "benefit" && !isFocus)),
  );
  const hasSpecificEvent = search.facets.some(
    (facet) => facet.kind === "event" && !isGenericEvent(facet),
  );
  const isListEntry = subjectMentions
    .map((mention) => findEntry(text, mention))
    .some(({ startOffset, endOffset }) => endOffset - startOffset <= MAX_LIST_ENTRY_CHARS);
  return sharesOnlyObject && hasSpecificEvent && !isListEntry;
}

/** True for "damage to fences caused by storm" when the question has the storm but no fence. */
function namesOtherDamagedObject(
  text: string,
  subjectMentions: Mention[],
  search: Search,
): boolean {
  const damagedMentions = findMentions(text, search).filter(
    ({ conceptId, startOffset }) =>
      conceptId !== null && DAMAGED_OBJECT_PREFIX.test(text.slice(0, startOffset)),
  );
  return (
    subjectMentions.every(({ facets }) => facets.every(({ kind }) => kind === "event")) &&
    findUnaskedConcepts(damagedMentions, search).some((id) => getConcept(id).kind === "object")
  );
}

/** True when the exclusion depends on a condition that is outside its quote or outside the question. */
export function hasUnknownCondition(clause: IndexedClause, search: Search): boolean {
  const { text } = clause.quote;
  const subjectMentions = findSubjectMentions(text, search);
  const openingCondition = OPENING_CONDITION.exec(text)?.[0];
  return (
    isAlsoGranted(clause, search.index) ||
    [RESTRICTING_LEAD_IN, SENTENCE_TAIL, PROCEDURAL_CONDITION].some((pattern) =>
      pattern.test(text),
    ) ||
    (openingCondition !== undefined &&
      findSubjectMentions(openingCondition, search).length === 0) ||
    namesOtherDamagedObject(text, subjectMentions, search)
  );
}

function isNarrow(clause: IndexedClause, search: Search): boolean {
  const { text } = clause.quote;
  const subjectMentions = findSubjectMentions(text, search);
  return (
    hasUnknownCondition(clause, search) ||
    mentionsObjectIncidentally(clause, subjectMentions, search) ||
    sharesOnlyGenericEvent(clause, search) ||
    needsUnaskedCircumstance(text, subjectMentions, search) ||
    isNarrowerThanQuestion(text, subjectMentions, search)
  );
}

/**
 * Compares the question with the clause's thresholds, or else with those of the defined terms that it
 * uses ("unoccupied"). An exception is left out, because its thresholds have the opposite effect.
 */
export function compareExcludedThresholds({ quote }: Clause, search: Search): ThresholdOutcome {
  const { question, index } = search;
  const [excludedText = ""] = quote.text.split(EXCEPTION);
  const definitionTexts = findDefinitions(tokenizeText(excludedText), index.definitions)
    .filter(({ value }) => findSubjectMentions(value.term, search).length > 0)
    .map(({ value }) => value.clause.quote.text);
  return (
    compareThresholds(question.tokens, excludedText) ??
    compareThresholds(question.tokens, definitionTexts.join("\n"))
  );
}

export function findExclusionScope({ clause }: Candidate, search: Search): ExclusionScope {
  if (clause.role !== "exclusion") return "full";
  const thresholdOutcome = compareExcludedThresholds(clause, search);
  if (thresholdOutcome === "unmet") return "narrow";
  if (thresholdOutcome === null && clause.form !== "table_row" && isNarrow(clause, search))
    return "narrow";
  return hasException(clause, search) && testException(clause, search) !== "failed"
    ? "excepted"
    : "full";
}

import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { splitSentenceTexts } from "../../extraction/clauses/sentences.ts";
import { isFormulaic, removePromise } from "../../extraction/items/plain-text.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";

import type { TextRange } from "../../quote.types.ts";
import { findChildren, getLeadInText, isAlsoGranted } from "../clause-relations.ts";
import { getConceptKey, type IndexedClause } from "../policy-index.ts";
import { GENERIC_EVENTS, isGenericEvent } from "../retrieval/evidence.ts";
import { isSpecialBenefit, namesOtherObject } from "../retrieval/match-clauses.ts";
import { findMentions, findSubjectMentions, type Mention } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";

/**
 * `full`: the exclusion applies to the question as asked. `excepted`: it applies unless an
 * exception does. `narrow`: it needs something that the question doesn't mention.
 */
export type ExclusionScope = "full" | "excepted" | "narrow";

/**
 * `full`: the clause grants cover for the subject. `incidental`: it mentions the subject while
 * granting something else. `negated`: it carves the subject out of what it grants.
 */
export type CoverScope = "full" | "incidental" | "negated";

/** A clause this short has no room to mention anything in passing. */
const MAX_SHORT_CLAUSE_WORD_COUNT = 15;
const MIN_INCIDENTAL_CONCEPT_COUNT = 2;
/** In characters. */
const MAX_EXCEPTION_DISTANCE = 80;
const MAX_LIST_ENTRY_LENGTH = 30;
const REQUIREMENT_KINDS: ConceptKind[] = ["event", "object", "circumstance", "benefit"];

const EXCEPTION =
  /\b(?:unless|except|apart from|other than as|however|does not apply (?:to|if|when|where)|but we (?:will|do) (?!not)|(?:al)?though we|providing|provided that)\b/gi;
const TIME_LIMIT =
  /\b(?:(?:within|for|in|during) the first|within \d+ (?:days|months|years?) (?:of|from))\b/i;
const NEGATION =
  /\b(?:except(?: for)?|excluding|but not(?! limited)|other than|do(?:es)? not (?:include|apply))\b[^().;]*$|\(not [^()]*$/i;
const RESTRICTION = /^[^.;]*\b(?:if|when|whenever|while|whilst|where|without)\b/i;
/** A lead-in whose list says when it applies, as opposed to one that lists examples. */
const RESTRICTING_LEAD_IN = /(?<!\b(?:means|includes?|including|limited to|such as)):$/;
/** The end of a sentence whose start, and with it the condition, is in another clause. */
const SENTENCE_TAIL = /^(?:or|and) /;
const ENTRY_SEPARATOR = /[,;:.()]\s|\sor\s|\sand\s/g;

/** Returns the concepts among `mentions` that the question lacks. */
function findUnaskedConcepts(mentions: Mention[], search: Search): string[] {
  const askedMentions = mentions.filter((mention) => mention.facets.length > 0);
  const unaskedIds = mentions
    .filter((mention) =>
      askedMentions.every(
        (asked) => asked.endOffset <= mention.startOffset || mention.endOffset <= asked.startOffset,
      ),
    )
    .flatMap((mention) => mention.conceptId ?? [])
    .filter((conceptId) => {
      const { kind } = getConcept(conceptId);
      return REQUIREMENT_KINDS.includes(kind) && !search.implicitConceptIds.includes(conceptId);
    });
  return [...new Set(unaskedIds)];
}

/** Returns the entry of an enumeration that holds `mention`. */
function findEntry(text: string, mention: Mention): TextRange {
  const separatorOffsets = [...text.matchAll(ENTRY_SEPARATOR)].map((match) => match.index);
  return {
    startOffset: separatorOffsets.findLast((offset) => offset < mention.startOffset) ?? 0,
    endOffset: separatorOffsets.find((offset) => offset >= mention.endOffset) ?? text.length,
  };
}

/** True for "storm damage to fences" and "theft if the car is unlocked" when asked about storms or theft. */
function isNarrowerThanQuestion(text: string, subjectMentions: Mention[], search: Search): boolean {
  if (
    subjectMentions.some(({ facets }) =>
      facets.some((facet) => facet.kind === "circumstance" || facet.kind === "administration"),
    )
  )
    return false;
  if (
    new Set(subjectMentions.flatMap(({ facets }) => facets.map((facet) => facet.kind))).size > 1 &&
    !RESTRICTION.test(text.slice(subjectMentions.at(-1)?.endOffset))
  )
    return false;
  const mentions = findMentions(text, search);
  const hasUnaskedConcept = ({ startOffset, endOffset }: TextRange): boolean => {
    const entryMentions = mentions.filter(
      (other) => other.startOffset >= startOffset && other.endOffset <= endOffset,
    );
    return findUnaskedConcepts(entryMentions, search).some(
      (conceptId) => conceptId !== "illness" && getConcept(conceptId).kind !== "benefit",
    );
  };
  return (
    subjectMentions.every((mention) => hasUnaskedConcept(findEntry(text, mention))) ||
    RESTRICTION.test(text.slice(subjectMentions.at(-1)?.endOffset))
  );
}

/** In a long list, an exception belongs to the entry before it, or to what it names itself. */
function hasRelevantException(text: string, subjectMentions: Mention[]): boolean {
  return [...text.matchAll(EXCEPTION)].some(({ index }) =>
    subjectMentions.some(
      ({ endOffset }) =>
        Math.abs(index - endOffset) <= MAX_EXCEPTION_DISTANCE &&
        (endOffset <= index || !text.slice(index, endOffset).includes(")")),
    ),
  );
}

/** True for "your passport, if left unattended" when the question doesn't say how it was lost. */
function hasLaterCircumstance(text: string, subjectMentions: Mention[], search: Search): boolean {
  const [restOfSentence = ""] = splitSentenceTexts(text.slice(subjectMentions.at(-1)?.endOffset));
  return findUnaskedConcepts(
    findMentions(restOfSentence.slice(0, MAX_EXCEPTION_DISTANCE), search),
    search,
  ).some((conceptId) => getConcept(conceptId).kind === "circumstance");
}

/** True for "tyres, for damage or theft" when it shares only the theft with the question. */
function isForOtherObject(clause: IndexedClause, search: Search): boolean {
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
    facets.every(({ kind }) => kind === "object"),
  );
  const hasSpecificEvent = search.facets.some(
    (facet) => facet.kind === "event" && !isGenericEvent(facet),
  );
  const isListEntry = subjectMentions
    .map((mention) => findEntry(text, mention))
    .some(({ startOffset, endOffset }) => endOffset - startOffset <= MAX_LIST_ENTRY_LENGTH);
  return sharesOnlyObject && hasSpecificEvent && !isListEntry;
}

export function findExclusionScope({ clause }: Candidate, search: Search): ExclusionScope {
  const { text } = clause.quote;
  const subjectMentions = findSubjectMentions(text, search);
  if (clause.role !== "exclusion") return "full";

  const needsCircumstance =
    subjectMentions.every(({ facets }) =>
      facets.every((facet) => facet.kind === "object" || isGenericEvent(facet)),
    ) && hasLaterCircumstance(text, subjectMentions, search);
  const isNarrow =
    isAlsoGranted(clause, search.index) ||
    mentionsObjectIncidentally(clause, subjectMentions, search) ||
    isForOtherObject(clause, search) ||
    needsCircumstance ||
    RESTRICTING_LEAD_IN.test(text) ||
    SENTENCE_TAIL.test(text) ||
    isNarrowerThanQuestion(text, subjectMentions, search);
  if (isNarrow && clause.form !== "table_row") return "narrow";

  const hasException =
    hasRelevantException(text, subjectMentions) ||
    (TIME_LIMIT.test(text) && !search.askedKeys.has(getConceptKey("waiting_period"))) ||
    getLeadInText(clause).includes("unless") ||
    findChildren(clause, search.index).some((child) => child.role === "condition");
  return hasException ? "excepted" : "full";
}

export function hasSubjectInTitle({ label, subject }: Clause, search: Search): boolean {
  return findSubjectMentions(label ?? subject ?? "", search).length > 0;
}

export function findCoverScope({ clause }: Candidate, search: Search): CoverScope {
  const { text } = clause.quote;
  const subjectMentions = findSubjectMentions(text, search);

  const grantedMentions = subjectMentions.filter(
    (mention) => !NEGATION.test(text.slice(0, mention.startOffset)),
  );
  const getName = (mention: Mention): string =>
    mention.conceptId ?? text.slice(mention.startOffset, mention.endOffset).toLowerCase();
  const grantedNames = grantedMentions.map(getName);
  if (subjectMentions.some((mention) => !grantedNames.includes(getName(mention)))) return "negated";

  if (isSpecialBenefit(clause, search)) return "incidental";
  if (hasSubjectInTitle(clause, search) || subjectMentions[0]?.startOffset === 0) return "full";

  const isListed =
    text.split(" ").length <= MAX_SHORT_CLAUSE_WORD_COUNT ||
    subjectMentions.some((mention) => {
      const entry = findEntry(text, mention);
      return isFormulaic(removePromise(text.slice(entry.startOffset, mention.startOffset)));
    });
  // Other concepts of the subject's own kind are alternatives to it: "fire, storm or theft".
  const askedKinds = subjectMentions.flatMap(({ facets }) => facets.map((facet) => facet.kind));
  const unaskedCount = findUnaskedConcepts(findMentions(text, search), search).filter(
    (conceptId) =>
      !askedKinds.includes(getConcept(conceptId).kind) && !GENERIC_EVENTS.includes(conceptId),
  ).length;
  return isListed && unaskedCount < MIN_INCIDENTAL_CONCEPT_COUNT ? "full" : "incidental";
}

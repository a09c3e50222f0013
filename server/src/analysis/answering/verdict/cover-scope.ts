import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { isFormulaic, removePromise } from "../../extraction/items/plain-text.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import { CARVE_OUT_PREFIX } from "../../lexicon/verdict-wording.ts";
import { GENERIC_EVENTS } from "../retrieval/evidence.ts";
import { isSpecialBenefit } from "../retrieval/match-clauses.ts";
import { findMentions, findSubjectMentions, type Mention } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { findEntry, findUnaskedConcepts } from "./mention-context.ts";

/**
 * `full`: the clause grants cover for the subject. `incidental`: it mentions the subject while
 * granting something else. `negated`: it carves the subject out of what it grants.
 */
export type CoverScope = "full" | "incidental" | "negated";

/** A clause this short has no incidental mentions. */
const MAX_SHORT_CLAUSE_WORD_COUNT = 15;
const MIN_INCIDENTAL_CONCEPT_COUNT = 2;

export function hasSubjectInTitle({ label, subject }: Clause, search: Search): boolean {
  return findSubjectMentions(label ?? subject ?? "", search).length > 0;
}

export function findCoverScope({ clause }: Candidate, search: Search): CoverScope {
  const { text } = clause.quote;
  const subjectMentions = findSubjectMentions(text, search);

  const grantedMentions = subjectMentions.filter(
    (mention) => !CARVE_OUT_PREFIX.test(text.slice(0, mention.startOffset)),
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

import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { cleanLabel } from "../../extraction/clauses/labels.ts";
import { toSentenceCase } from "../../extraction/items/plain-text.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { getConceptIds } from "../policy-index.ts";
import { getEvidenceStrength, getSubjectFacets } from "../retrieval/matched-share.ts";
import { isDirect, namesOtherObject } from "../retrieval/match-clauses.ts";
import { findSubjectMentions } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { toPlainLanguage } from "./plain-language.ts";

const MAX_TITLE_LENGTH = 60;
const TITLE_AFFIX =
  /^(?:sub.?)?limits? (?:for|on) | (?<= .+ )(?:cover|coverage|section|limits?|exclusions?)$/;
const IRREGULAR_TITLE = /[:?]| - |\b(?:Section|Part|Coverage|clause)\b/;

function findTitles(titles: (string | null)[], search: Search): string[] {
  return titles
    .map((title) => cleanLabel(title ?? ""))
    .filter(
      (title) => title.length <= MAX_TITLE_LENGTH && findSubjectMentions(title, search).length > 0,
    );
}

/** Says where a clause is: "under “Baggage”", or "on page 4" when no heading names the subject. */
export function describeLocation(
  { label, subject, headingPath, quote }: Clause,
  search: Search,
): string {
  const [title] = findTitles([label, subject, ...headingPath.toReversed()], search);
  return title ? `under “${toSentenceCase(title)}”` : `on page ${quote.page}`;
}

/** Leaves out the facets that say what is asked ("the excess"), to keep what it is asked about. */
function removeAdministrationFacets(search: Search): Search {
  return {
    ...search,
    facets: getSubjectFacets(search.facets).filter(({ kind }) => kind !== "administration"),
  };
}

/** Returns the name of the benefit that the clause belongs to, if that is what the question is about. */
export function findBenefitName({ label, subject }: Clause, search: Search): string | null {
  const names = findTitles([label, subject], removeAdministrationFacets(search)).map((title) =>
    toPlainLanguage(title).replace(TITLE_AFFIX, ""),
  );
  return names.find((name) => isNounPhrase(name) && !IRREGULAR_TITLE.test(name)) ?? null;
}

/** Returns the plain name of the most telling concept that the question and the quote share. */
export function findSharedTopic({ matches }: Candidate, search: Search): string | null {
  const { facets } = removeAdministrationFacets(search);
  const [conceptId] = matches
    .filter((match) => isDirect(match) && match.field === "body" && facets.includes(match.facet))
    .map(({ facet, term, rarity }) => ({ term, weight: facet.importance * term.strength * rarity }))
    .sort((left, right) => right.weight - left.weight)
    .flatMap(({ term }) => getConceptIds(term.keys));
  return conceptId ? getConcept(conceptId).label : null;
}

/** True for a clause about money when the question is about a bag. */
export function isForOtherObject({ clause, matches }: Candidate, search: Search): boolean {
  const objectFacets = search.facets.filter(({ kind }) => kind === "object");
  const quoteMatches = matches.filter(({ field }) => field !== "heading");
  return (
    objectFacets.length > 0 &&
    namesOtherObject(clause, search) &&
    objectFacets.every((facet) => getEvidenceStrength(facet, quoteMatches) === 0)
  );
}

import type { ClauseRole } from "../../extraction/clauses/clauses.types.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import { IMPLICIT_CONCEPTS } from "../../lexicon/concepts/implicit-concepts.ts";
import { STOP_WORDS } from "../../lexicon/stop-words.ts";
import { findFigures } from "../figures.ts";
import { getConceptIds, getConceptKey, type IndexedClause } from "../policy-index.ts";
import { isEvidence, sumBestMatches } from "./match-clauses.ts";
import type { Search, TermMatch } from "./retrieval.types.ts";

export const F = { body: 1, context: 0.7, heading: 0.8, neighbour: 0.5 };

export function getRelevance(matches: TermMatch[]): number {
  return sumBestMatches(
    matches,
    ({ term, field, rarity }) =>
      term.strength * rarity * F[field] * (term.relation === "neighbour" ? F.neighbour : 1),
  );
}

export function computeSignals(
  clause: IndexedClause,
  matches: TermMatch[],
  search: Search,
  bestRelevance: number,
  sectionRelevance: number,
  nearRelevance: number,
): Record<string, number> {
  const { question, facets, index } = search;
  const total = facets.reduce((sum, facet) => sum + facet.importance, 0);
  const share = (filter: (match: TermMatch) => boolean): number =>
    getRelevance(matches.filter(filter)) / bestRelevance;
  const isAdmin = facets.some((f) => f.kind === "administration");
  const isCoverage = question.intent === "coverage" && !isAdmin;
  const is = (role: ClauseRole): boolean => clause.role === role;
  const asked = new Set(facets.flatMap((f) => f.terms.flatMap((t) => t.keys)));
  const implicit = IMPLICIT_CONCEPTS[search.profile.subtype ?? index.policyType];
  const unasked = (keys: string[], kinds: string[]): number =>
    getConceptIds(keys).filter(
      (id) =>
        kinds.includes(getConcept(id).kind) &&
        !asked.has(getConceptKey(id)) &&
        !implicit.includes(id),
    ).length;
  const stems = question.tokens.filter((t) => !STOP_WORDS.has(t.word)).map((t) => t.stem);
  const body = clause.keys.body;
  const length = body.filter((k) => k[0] !== "#").length;
  const main = Math.max(...facets.map((f) => f.importance));
  return {
    relevance: share(() => true),
    body: share((m) => m.field === "body"),
    heading: share((m) => m.field === "heading" && isEvidence(m)),
    context: share((m) => m.field === "context" && isEvidence(m)),
    literal: share((m) => m.term.relation === "literal"),
    neighbour: share((m) => m.term.relation === "neighbour"),
    broader: share((m) => m.term.relation === "broader"),
    matchedShare: sumBestMatches(matches.filter(isEvidence), () => 1) / total,
    main: Number(matches.some((m) => isEvidence(m) && m.facet.importance === main)),
    section: sectionRelevance / bestRelevance,
    near: nearRelevance / bestRelevance,
    filler:
      stems.filter((s) => !asked.has(s) && body.includes(s)).length / Math.max(1, stems.length),
    adjacent: Math.min(
      2,
      stems.filter((s, i) => body.includes(s) && body[body.indexOf(s) + 1] === stems[i + 1]).length,
    ),
    length: Math.log(1 + length),
    leadIn: Number(clause.quote.text.endsWith(":")),
    figure: Number(
      question.expectedFigure !== null && findFigures(clause, question.expectedFigure).length > 0,
    ),
    meaning: Number(clause.amounts.some((a) => a.meaning === question.intent)),
    coverCover: Number(isCoverage && is("cover")),
    coverExclusion: Number(isCoverage && is("exclusion")),
    coverLimit: Number(isCoverage && is("limit")),
    otherExclusion: Number(!isCoverage && is("exclusion")),
    intentRole: Number(
      (question.intent === "definition" && is("definition")) ||
        (question.intent === "claiming" && is("claims")) ||
        (question.intent === "excess" && is("excess")) ||
        (question.intent === "limit" && (is("limit") || is("cover"))),
    ),
    definition: Number(is("definition")),
    other: Number(is("other")),
    row: Number(clause.form === "table_row"),
    optional: Number(clause.isOptional),
    unaskedHeading: Math.min(
      1,
      unasked(clause.keys.heading, ["circumstance", "object", "benefit", "event"]),
    ),
    unaskedHeadingCirc: Math.min(1, unasked(clause.keys.heading, ["circumstance"])),
    unaskedCircumstance: Math.min(1, unasked(body, ["circumstance"])),
    unaskedBenefit: Math.min(1, unasked(clause.keys.title, ["benefit"])),
    unaskedTitle: Math.min(
      1,
      unasked(clause.keys.title, ["benefit", "circumstance", "object", "event", "administration"]),
    ),
    titleFocus: clause.keys.title.length
      ? clause.keys.title.filter((k) => asked.has(k)).length / clause.keys.title.length
      : 0,
    titleMatch: Number(
      matches.some(
        (m) =>
          isEvidence(m) &&
          m.facet.importance > 0.5 &&
          m.term.keys.every((k) => clause.keys.title.includes(k)),
      ),
    ),
    focus:
      getConceptIds(body).filter((id) => asked.has(getConceptKey(id))).length /
      (1 + getConceptIds(body).length),
    early:
      1 /
      (1 +
        Math.max(
          0,
          body.findIndex((k) => asked.has(k)),
        ) /
          5),
    item: Number(
      index.extraction.items.some(
        (i) =>
          i.quote.page === clause.quote.page && i.quote.startOffset === clause.quote.startOffset,
      ),
    ),
    keyItem: Number(
      index.extraction.items.some(
        (i) =>
          i.isKey &&
          i.quote.page === clause.quote.page &&
          i.quote.startOffset === clause.quote.startOffset,
      ),
    ),
    circExcl: Number(
      is("exclusion") &&
        matches.some((m) => isEvidence(m) && m.facet.kind === "circumstance" && m.field === "body"),
    ),
    bareCover: Number(
      isCoverage && is("cover") && facets.filter((f) => f.importance > 0.5).length <= 1,
    ),
    allSubject: Number(
      facets
        .filter((f) => f.importance > 0.5 && f.text)
        .every((f) => matches.some((m) => m.facet === f && isEvidence(m))),
    ),
    repeats: Math.log(1 + matches.filter((m) => isEvidence(m) && m.field === "body").length),
    partial: share((m) => m.term.relation === "partial"),
    position: clause.index / index.clauses.length,
  };
}

import type { ClauseRole } from "../../extraction/clauses/clauses.types.ts";
import { findFigures } from "../figures.ts";
import { getConceptIds, type IndexedClause } from "../policy-index.ts";
import type { FigureKind, Intent } from "../question/question.types.ts";
import { findUnaskedKinds, isDirect } from "./match-clauses.ts";
import { getEvidenceStrength } from "./matched-share.ts";
import type { ClauseSignals, MatchedClause, Search } from "./retrieval.types.ts";

/** A quote with fewer words is a list entry or a caption, which names a subject but says nothing on it. */
const MIN_STATEMENT_WORD_COUNT = 5;

/** A booklet that leaves an amount to the schedule answers "how much?" in part. */
const SCHEDULED_AMOUNT_SCORE = 0.6;
const SCHEDULED_AMOUNT =
  /\b(?:amounts?|limits?|sums? insured) (?:as )?(?:shown|stated|specified|set out) (?:in|on)\b/i;

const VERDICT_ROLES: ClauseRole[] = ["cover", "exclusion"];
const EXPECTED_ROLES: Partial<Record<Intent, ClauseRole[]>> = {
  limit: ["limit", "cover"],
  excess: ["excess"],
  claiming: ["claims"],
  definition: ["definition"],
  overview: ["cover"],
  exclusions: ["exclusion"],
};

function scoreFigure(clause: IndexedClause, expectedFigure: FigureKind | null): number {
  if (expectedFigure === null) return 0;
  if (findFigures(clause, expectedFigure).length > 0) return 1;
  return expectedFigure === "money" && SCHEDULED_AMOUNT.test(clause.quote.text)
    ? SCHEDULED_AMOUNT_SCORE
    : 0;
}

function hasExpectedRole({ role, amounts }: IndexedClause, search: Search): boolean {
  const { intent } = search.question;
  const expectedRoles = search.asksForVerdict ? VERDICT_ROLES : (EXPECTED_ROLES[intent] ?? []);
  return expectedRoles.includes(role) || amounts.some(({ meaning }) => meaning === intent);
}

/** True when the quote lacks the question's object or event, and names another one. */
function hasOtherSubject({ clause, matches }: MatchedClause, search: Search): boolean {
  const bodyMatches = matches.filter((match) => match.field === "body");
  const unmatchedKinds = search.facets
    .filter(({ kind, text }) => text !== "" && (kind === "object" || kind === "event"))
    .filter((facet) => getEvidenceStrength(facet, bodyMatches) === 0)
    .map((facet) => facet.kind);
  return (
    unmatchedKinds.length > 0 &&
    findUnaskedKinds(clause.keys.body, search).some((kind) => unmatchedKinds.includes(kind))
  );
}

/** Counts the pairs of adjacent `stems` that are adjacent in `keys` too. */
function countSharedBigrams(stems: string[], keys: string[]): number {
  return stems.slice(1).filter((stem, previousIndex) => {
    const keyIndex = keys.indexOf(stem);
    return keyIndex > 0 && keys[keyIndex - 1] === stems[previousIndex];
  }).length;
}

/** `stems` are the question's, in order and without stop words. */
export function computeClauseSignals(
  { clause, matches }: MatchedClause,
  stems: string[],
  search: Search,
): ClauseSignals {
  const { body, title } = clause.keys;
  const { askedKeys } = search;
  const stemCount = Math.max(1, stems.length);
  const askedConceptIds = getConceptIds(body.filter((key) => askedKeys.has(key)));
  const directMatches = matches.filter((match) => isDirect(match) && match.field === "body");

  return {
    askedFigure: scoreFigure(clause, search.question.expectedFigure),
    expectedRole: Number(hasExpectedRole(clause, search)),
    sharedPhrasing:
      stems.filter((stem) => !askedKeys.has(stem) && body.includes(stem)).length / stemCount,
    sharedBigrams:
      Math.max(countSharedBigrams(stems, body), countSharedBigrams(stems, title)) / stemCount,
    rarestMatch: Math.max(
      0,
      ...directMatches.map(({ facet, rarity }) => facet.importance * rarity),
    ),
    askedConceptShare: askedConceptIds.length / (1 + getConceptIds(body).length),
    fragment: Number(
      clause.quote.text.split(" ", MIN_STATEMENT_WORD_COUNT).length < MIN_STATEMENT_WORD_COUNT,
    ),
    optional: Number(clause.isOptional),
    unaskedTitle: Number(findUnaskedKinds(title, search).some((kind) => kind !== "setting")),
    otherSubject: Number(hasOtherSubject({ clause, matches }, search)),
  };
}

import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";

function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words that say that something is covered, without saying what. */
const GRANT_WORDS = toWordSet(
  `benefits claimable cover coverages covered covers extends get gives include included includes insure insures
  offer offers payable protect protected protects provide provides qualifies qualify receive reimburse
  reimbursed respond responds`,
);

const NEGATIONS = toWordSet("never no not nothing unable");

/** Words that name no subject and no other role. */
const NEUTRAL_WORDS = toWordSet(
  `a able additional against all also always am an and any are as at automatic automatically be by can causes
  circumstances costs damage did do does else events expenses extra following for from here i in incidents is it
  items loss losses more my of or other our plan policy risks services situations standard that the these things
  this to we what which will you your`,
);

/** A heading without a predicate, such as "Your policy cover", is as often the title of a whole part. */
const PREDICATE =
  /\b(?:we|you|i|that|which|what|is|are|not|never)\b|(?:ed(?: against)?|includes?|extends(?: to)?)$/;
const WORD = /[a-z]+/g;

/**
 * Reads a heading that consists of function words and a word of cover, in any order: "The cover we
 * provide", "Events that do not qualify". `cueText` is in the form of `normalizeCueText`.
 */
export function findRoleByWords(cueText: string): ClauseRole | null {
  const words = (cueText.match(WORD) ?? []).filter((word) => !NEUTRAL_WORDS.has(word));
  const grantCount = words.filter((word) => GRANT_WORDS.has(word)).length;
  const negationCount = words.filter((word) => NEGATIONS.has(word)).length;
  if (grantCount === 0 || grantCount + negationCount < words.length || !PREDICATE.test(cueText))
    return null;
  return negationCount > 0 ? "exclusion" : "cover";
}

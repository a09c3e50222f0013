import type { Clause, ClauseRole } from "../../extraction/clauses/clauses.types.ts";
import { isFormulaic, removePromise } from "../../extraction/items/plain-text.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { isAlsoGranted } from "../clause-relations.ts";
import type { IndexedClause } from "../policy-index.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { toPlainLanguage } from "./plain-language.ts";
import { CONDITION_CLAUSE, readStatement } from "./statement.ts";

const MAX_WORD_COUNT = 44;

/** The insurer's own advice or sales talk, which must not be repeated in our voice. */
const RECOMMENDATION =
  /\b(?:(?:we|strongly|is) (?:\w+ )?(?:recommend(?:ed)?|suggest|advise|encourage)|advisable|consider \w+ing|why not|worth \w+ing|better off|you (?:may|might) (?:want|wish|like)|(?:should|ought to) (?:\w+ )?(?:buy|purchase|switch|cancel|renew|take out|upgrade|shop|consider))\b/i;
const IMPERATIVE =
  /^(?:see|call|contact|read|refer|check|tell|let|make sure|remember|just|visit|ask|notify|ensure|keep)\b|\bplease\b/i;
const AMOUNT_OPENING =
  /^(?:up to|a maximum|more than|[A-Z]{0,3}[$£€₹]|\d|an? (?:lump sum|benefit|daily|cash|additional|advance)|the (?:first|amount|sum|benefit|value|market value))/i;
const MAXIMUM_STATEMENT =
  /^the (?:most|maximum)(?: amount)? (?:that )?we(?:['’]ll| will| shall)? pay((?: .*)?) is (\S*\d.*)$/i;
const UNFINISHED_MAXIMUM = /^the (?:most|maximum)\b(?!.* (?:is|be) )/i;
const NAMES_COVER =
  /^(?:\S+ ){1,5}(?:benefit|protection|cover|coverage)$|^(?:\S+ ){0,2}cover(?:age)? /;
/** After "doesn't cover", "all" would read as "only some". */
const UNIVERSAL_OPENING = /^all (?:(?:of )?the )?/;
const TITLE_LIKE = /^[^,]{0,40}:|\bexclusions?$/;

function rewordObject(object: string, role: ClauseRole | null, hasPromise: boolean): string | null {
  const statesAmount = AMOUNT_OPENING.test(object);
  const phrase = toPlainLanguage(object);
  const isObject = statesAmount
    ? hasPromise
    : isNounPhrase(object) && findSentenceRole(object) === null;
  if (!isObject || isFormulaic(object) || (!hasPromise && TITLE_LIKE.test(phrase))) return null;

  if (role === "exclusion")
    return `doesn't ${statesAmount ? "pay" : "cover"} ${phrase.replace(UNIVERSAL_OPENING, "any ")}`;
  if (role !== "cover") return null;
  if (statesAmount) return `pays ${phrase}`;
  return `${NAMES_COVER.test(phrase) ? "includes" : "covers"} ${phrase}`;
}

function rewordStatement(statement: string, { role, form }: Clause): string | null {
  const maximum = MAXIMUM_STATEMENT.exec(statement);
  if (maximum)
    return `pays up to ${toPlainLanguage(maximum[2] ?? "")} ${toPlainLanguage(maximum[1] ?? "")}`.trim();

  const object = removePromise(statement);
  const hasPromise = object !== statement;
  // A list item under "We won't pay if" is a condition, and reporting it would state it as a fact.
  const isBareItem =
    form === "list_item" &&
    (role === "cover" || role === "exclusion") &&
    findSentenceRole(statement) === null;
  if (isBareItem && CONDITION_CLAUSE.test(statement))
    return role === "exclusion" ? `doesn't pay if ${toPlainLanguage(statement)}` : null;

  const predicate = rewordObject(
    object,
    hasPromise ? findSentenceRole(statement) : role,
    hasPromise,
  );
  const canReport =
    !isBareItem &&
    !UNFINISHED_MAXIMUM.test(statement) &&
    isFullSentence(statement) &&
    !IMPERATIVE.test(statement);
  return predicate ?? (canReport ? `says that ${toPlainLanguage(statement)}` : null);
}

/**
 * Rewords a clause to follow "Your policy": "covers …", "doesn't cover …", "pays …" or "says that …".
 * Returns null when the clause is too long or too fragmentary to reword safely.
 */
export function rewordClause(clause: IndexedClause, search: Search): string | null {
  const statement = readStatement(clause, search);

  if (statement === null || isAlsoGranted(clause, search.index) || RECOMMENDATION.test(statement))
    return null;
  const predicate = rewordStatement(statement, clause);
  return predicate !== null && predicate.split(" ").length <= MAX_WORD_COUNT ? predicate : null;
}

import { DEFINED_TERM, DETAIL_REWRITES, ESSENTIAL_PHRASES } from "../../lexicon/detail-wording.ts";
import { replaceFormalPhrases } from "../../lexicon/jargon.ts";
import { applyRewrites } from "../../lexicon/rewrites.ts";
import { capitalize, trimListEnding } from "./plain-text.ts";
import { findCompleteOpening, truncateAtPhrase } from "./truncate-phrase.ts";

const MAX_LINE_LENGTH = 76;
/** A whole statement reads better than a cut one, so a cut must save more than this. */
const MIN_SAVED_LENGTH = 24;
/** A statement of up to this length is never cut with an ellipsis. */
const MAX_UNCUT_LENGTH = 140;
/** The same for a statement with a condition or a list of causes, which a cut would falsify. */
const MAX_UNCUT_CONDITIONAL_LENGTH = 220;
const MAX_ESSENTIAL_LENGTH = 54;
const MIN_HEAD_LENGTH = 46;
/** The names of sections take at most this much from the length of the statement after them. */
const MAX_SCOPE_DEDUCTION_LENGTH = 12;
const MAX_SCOPE_LIST_LENGTH = 32;

const PARENTHESIS = / \([^()]*\)/g;
const NEGATION_OR_FIGURE = /\b(?:not|only|but)\b|[$£€₹%]/i;
const STATEMENT_QUALIFIER =
  /^ \((?:unless|up to|provid|as long as|but|except (?:as|if|when|where|to))/i;
/** Captures the two parts of "If, after a fire, you must move out", so that they can swap places. */
const INTERRUPTED_CONDITION = /^If,( [^,]{3,45}),( .{20,}?)(?=,? we\b|$)/;
const CONDITION_OR_CAUSE =
  /\b(?:if|when|while|whilst|unless|as long as|provided that|because of|caused by|due to)\b/i;
const EXTRA_COMMA = /,(?=[,.;:])/g;

/** Puts a statement in plain words, without shortening what it says. */
export function formatDetail(text: string): string {
  const detail = trimListEnding(applyRewrites(trimListEnding(text), DETAIL_REWRITES));
  return capitalize(
    replaceFormalPhrases(detail).replace(DEFINED_TERM, (term) => term.toLowerCase()),
  );
}

/** A late "(other than…)" qualifies only the words beside it, which the cut drops. */
function findEssentialOffset(text: string): number {
  const mainText = text.replace(PARENTHESIS, (aside, offset: number) =>
    offset > MAX_LINE_LENGTH + MIN_SAVED_LENGTH && !STATEMENT_QUALIFIER.test(aside)
      ? " ".repeat(aside.length)
      : aside,
  );
  for (const { pattern, maxOffset = Infinity } of ESSENTIAL_PHRASES) {
    const offset = mainText.search(pattern);
    if (offset >= 0 && offset <= maxOffset) return offset;
  }
  return -1;
}

function removeInessentialParentheses(detail: string): string {
  return detail.replace(PARENTHESIS, (aside) =>
    findEssentialOffset(aside) >= 0 || NEGATION_OR_FIGURE.test(aside) ? aside : "",
  );
}

function getMaxUncutLength(text: string): number {
  return CONDITION_OR_CAUSE.test(text) ? MAX_UNCUT_CONDITIONAL_LENGTH : MAX_UNCUT_LENGTH;
}

function shortenPhrase(text: string, maxLength: number): string {
  return (
    findCompleteOpening(text, maxLength) ??
    findCompleteOpening(text, maxLength + MIN_SAVED_LENGTH) ??
    findCompleteOpening(text, getMaxUncutLength(text)) ??
    truncateAtPhrase(text, maxLength)
  );
}

/** Turns the parenthesis around `offset`, if there is one, into running text of the same length. */
function unwrapParenthesis(text: string, offset: number): string {
  return text.replace(PARENTHESIS, (aside, startOffset: number) =>
    startOffset < offset && offset < startOffset + aside.length
      ? `, ${aside.slice(2, -1)},`
      : aside,
  );
}

function shortenDetail(detail: string, maxLength: number): string {
  if (detail.length <= maxLength) return detail;
  const statement = trimListEnding(
    removeInessentialParentheses(detail).replace(INTERRUPTED_CONDITION, "If$2$1"),
  );
  const offset = findEssentialOffset(statement);
  if (offset < 0) return shortenPhrase(statement, maxLength);
  if (statement.length <= getMaxUncutLength(statement)) return statement;
  const text = trimListEnding(unwrapParenthesis(statement, offset)).replace(EXTRA_COMMA, "");
  const rest = text.slice(offset);
  const maxRestLength = Math.max(MAX_ESSENTIAL_LENGTH, maxLength + MIN_SAVED_LENGTH - offset);
  const essential =
    findCompleteOpening(rest, maxRestLength) ?? truncateAtPhrase(rest, maxRestLength);
  const head = truncateAtPhrase(
    text.slice(0, offset).trimEnd(),
    Math.max(MIN_HEAD_LENGTH, maxLength + MIN_SAVED_LENGTH - essential.length),
  );
  return head === "" || head === "…" ? head + essential : `${head} ${essential}`;
}

function listScopes(scopes: string[]): string {
  const list = scopes.join("; ");
  return scopes.length === 1 || list.length <= MAX_SCOPE_LIST_LENGTH
    ? list
    : `${scopes[0]} and ${scopes.length - 1} more`;
}

/**
 * Shortens `detail` to a line. A qualifier, a ceiling, a period or a negation that the cut would
 * drop follows the ellipsis. `scopes` come first, so that the item doesn't read as policy-wide.
 */
export function buildDetailLine(detail: string, scopes: string[]): string {
  if (scopes.length === 0) return shortenDetail(detail, MAX_LINE_LENGTH);
  const scopeList = listScopes(scopes);
  if (detail === "") return `Applies to: ${scopeList}`;
  const usedLength = Math.min(scopeList.length, MAX_SCOPE_DEDUCTION_LENGTH);
  return `${scopeList} · ${shortenDetail(detail, MAX_LINE_LENGTH - usedLength)}`;
}

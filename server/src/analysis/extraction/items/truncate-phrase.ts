import { DANGLING_ENDING, PREPOSITION_BOUNDARY } from "../../lexicon/item-wording.ts";

/** A cut at a boundary keeps at least this share of the allowed length. */
const MIN_KEPT_SHARE = 0.38;
const MAX_BOUNDARY_LENGTH = 30;

/** What stands before a new sentence or a list of examples is complete. */
const STATEMENT_END =
  /\. (?=[A-Z($£€])|,? (?:including|such as|for example)\b(?<!\b(?:(?:items|things) such as|and including))/g;
/** The condition of a promise is complete too, since the item's title stands for the promise. */
const CONDITION_END = new RegExp(
  `${STATEMENT_END.source}|,? (?:then )?(?:we|your insurer)(?<!\\b(?:most|that|which|what) [a-z ]{2,12})(?:['’]ll| will| shall)\\b(?! not| only)`,
  "g",
);
/** Examples can't be dropped silently when a condition follows them. */
const NARROWED_EXAMPLES = /^,? (?:including|such as|for example)\b[^.]*\b(?:if|when|while|where)\b/;
const CONDITION_OPENING = /^(?:If|When|Where) /;
const PUNCTUATION_OR_CLAUSE =
  /[,;] | [–—-] | \(| (?:(?:for|in|to|with|of|by) )?(?:which|whom)\b| (?:if|when|while|where|that|who|because|after|before|until|due to|as a result|caused by|relating to|resulting)\b|(?<!\bthe) following\b/g;
/** From the best place for a cut to the worst. */
const CUT_BOUNDARIES = [PUNCTUATION_OR_CLAUSE, PREPOSITION_BOUNDARY, /: | (?:or|and|to) /g, / /g];
const OPEN_PARENTHESIS = / ?\([^()]*$/;
/** The start of a clause that a cut has left without its verb or object. */
const CLAUSE_STUB =
  /(?:,? (?:when|while|where|until|before|after|because|then|even|however|but|what|caused|due|up|in line|(?:that|which|if|when|where|and|or) (?:you|it|they)))+$/;

function trimCut(head: string): string {
  return head
    .replace(OPEN_PARENTHESIS, "")
    .replace(DANGLING_ENDING, "")
    .replace(CLAUSE_STUB, "")
    .replace(DANGLING_ENDING, "");
}

function findHead(text: string, boundary: RegExp, maxLength: number): string | null {
  const cut = [...text.slice(0, maxLength + MAX_BOUNDARY_LENGTH).matchAll(boundary)].findLast(
    ({ index }) => index <= maxLength,
  );
  const minLength = maxLength * MIN_KEPT_SHARE;
  if (!cut || cut.index < minLength) return null;
  const head = trimCut(text.slice(0, cut.index));
  return head.length >= minLength ? head : null;
}

/** Returns the longest opening of `text` that needs no ellipsis, or null. */
export function findCompleteOpening(text: string, maxLength: number): string | null {
  if (text.length <= maxLength) return text;
  const boundary = CONDITION_OPENING.test(text) ? CONDITION_END : STATEMENT_END;
  const head = findHead(text, boundary, maxLength);
  return head && !NARROWED_EXAMPLES.test(text.slice(head.length)) ? head : null;
}

/** Cuts `text` where a phrase ends, and marks the cut with an ellipsis. */
export function truncateAtPhrase(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  for (const boundary of CUT_BOUNDARIES) {
    const head = findHead(text, boundary, maxLength);
    if (head) return `${head}…`;
  }
  return `${trimCut(text.slice(0, maxLength))}…`;
}

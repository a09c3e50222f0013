import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { QUALIFIER } from "../../lexicon/item-wording.ts";
import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { trimLabel } from "../clauses/labels.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { formatDetail, isFormulaic, removePromise } from "./plain-text.ts";

const MAX_NAMED_SCOPE_COUNT = 2;
const MIN_DESCRIPTION_LENGTH = 40;
/** A detail repeats a title that is shorter than this, which reads better than an ellipsis. */
const MIN_ELIDED_LENGTH = 22;

/** Text that reads on its own after the title that it follows. */
const DETACHABLE_TAIL =
  /^(?:[\s.,;*]*$|\s*[:–—(.-]|\s+[A-Z$£€]|,?\s+(?:including|such as|for example|unless|except|excluding|but|provided|as long as|up to|if|when|while|whilst|where)\b)/;
const TITLE_SUFFIX = /(?: and more)?(?:, in some cases)?$/;
const LINKING_VERB = /^ (?:is|are|means):? /;
const WORD_BREAK = /^,? /;
const LEADING_PUNCTUATION = /^[\s:;,.*–—-]+/;
const LEADING_PARENTHESIS = /^\(([^()]*)\)(?:\.?$|:)/;
const DIGIT = /\d/;

function removeTitle(text: string, title: string): string {
  const statement = removePromise(text);
  const titleWords = title.replace(TITLE_SUFFIX, "").toLowerCase();
  const titleOffset = statement.toLowerCase().indexOf(titleWords);
  const opening = statement.slice(0, titleOffset);
  if (titleOffset < 0 || !isFormulaic(opening) || DIGIT.test(opening)) return statement;
  const tail = statement.slice(titleOffset + titleWords.length);
  if (DETACHABLE_TAIL.test(tail)) {
    return removePromise(tail.replace(LEADING_PUNCTUATION, "").replace(LEADING_PARENTHESIS, "$1:"));
  }
  if (LINKING_VERB.test(tail)) return tail.replace(LINKING_VERB, "");
  const continuesTitle = titleWords.length >= MIN_ELIDED_LENGTH && WORD_BREAK.test(tail);
  return continuesTitle ? `…${tail.replace(LEADING_PUNCTUATION, "")}` : statement;
}

/** Keeps the first sentence that says something, and the later ones that qualify it. */
function selectSentences(text: string): string {
  return splitSentenceTexts(text).reduce((kept, sentence) =>
    kept.length < MIN_DESCRIPTION_LENGTH || QUALIFIER.test(sentence) ? `${kept} ${sentence}` : kept,
  );
}

/** Returns what `text` adds to `title`. It is empty when the title says it all. */
export function getDescription(text: string, title: string): string {
  const rest = removeTitle(text, title);
  const addsNothing =
    countContentWords(rest) === 0 ||
    (rest.toLowerCase().includes(title.toLowerCase()) &&
      countContentWords(rest) === countContentWords(title));
  return addsNothing && !DIGIT.test(rest) ? "" : selectSentences(rest);
}

/** Returns the sentence of a table cell that holds the amount. */
export function getCellText({ cell, text }: ClauseAmount): string {
  const sentence = splitSentenceTexts(cell?.text ?? "").find((candidate) =>
    candidate.includes(text),
  );
  return trimLabel(sentence ?? text);
}

/** Describes a table's figure: "Up to £300 per item". */
export function describeCellAmount(amount: ClauseAmount): string {
  const cellText = getCellText(amount);
  const isCeiling =
    amount.meaning === "limit" && amount.kind === "money" && cellText.startsWith(amount.text);
  return formatDetail(isCeiling ? `Up to ${cellText}` : cellText);
}

/** Says which benefits an exclusion is confined to, so that it doesn't read as policy-wide. */
export function addScopes(detail: string, scopes: string[]): string {
  if (scopes.length === 0) return detail;
  const names =
    scopes.length > MAX_NAMED_SCOPE_COUNT
      ? `${scopes[0]} and ${scopes.length - 1} other sections`
      : scopes.join("; ");
  return detail
    ? `${detail}${detail.endsWith("…") ? "" : "."} Applies to: ${names}`
    : `Applies to: ${names}`;
}

export const TIER_DEPENDENT_DETAIL = "The limit depends on your cover level";

/** Returns true when a row has other limits than `amount` and no header says which applies when. */
export function hasUnnamedAlternative(
  { amounts }: Clause,
  { cell, meaning, kind }: ClauseAmount,
): boolean {
  // With one other figure, the two are as likely a limit and its excess.
  const alternatives = amounts.filter(
    (other) =>
      other.meaning === meaning &&
      other.kind === kind &&
      other.cell?.header === cell?.header &&
      other.cell?.text !== cell?.text,
  );
  return meaning === "limit" && alternatives.length > 1;
}

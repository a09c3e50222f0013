import { buildAlternation } from "../../regular-expressions.ts";
import type { ClauseAmount } from "../clauses/clauses.types.ts";
import { cleanLabel } from "../clauses/labels.ts";
import { countContentWords, formatDetail, removePromise } from "./plain-text.ts";

/** Text that reads on its own after the title that it follows. */
const DETACHABLE_TAIL =
  /^(?:[\s.,;*]*$|\s*[:–—(.-]|\s+[A-Z$£€]|,?\s+(?:including|such as|for example|unless|except|excluding|but|provided|as long as|up to|if|when|while|whilst|where)\b)/;
const LEADING_PUNCTUATION = /^[\s:;,.*–—-]+/;
const WHOLE_PARENTHESIS = /^\(([^()]*)\)\.?$/;

/** Returns `text` without its promise, and without `title` when the rest reads on its own. */
export function removeTitle(text: string, title: string): string {
  const statement = removePromise(text);
  const opening = new RegExp(`^(?:any |the |an? |all )?${buildAlternation([title])}`, "i").exec(
    statement,
  );
  const tail = statement.slice(opening?.[0].length);
  if (!opening || !DETACHABLE_TAIL.test(tail)) return statement;
  return removePromise(tail.replace(LEADING_PUNCTUATION, "").replace(WHOLE_PARENTHESIS, "$1"));
}

/** Returns what `text` adds to `title`, on one line. It is empty when the title says it all. */
export function describeStatement(text: string, title: string): string {
  const rest = removeTitle(text, title);
  return countContentWords(rest) === 0 && !/\d/.test(rest) ? "" : formatDetail(rest);
}

/** Describes a table's figure: "Up to £300 per item". */
export function describeCellAmount({ cell, text, kind, meaning }: ClauseAmount): string {
  const cellText = cell ? cleanLabel(` ${cell.text}`) : text;
  const isCeiling = meaning === "limit" && kind === "money" && cellText.startsWith(text);
  return formatDetail(isCeiling ? `Up to ${cellText}` : cellText);
}

import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { trimLabel } from "../clauses/labels.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { formatDetail } from "./detail-line.ts";

export const TIER_DEPENDENT_DETAIL = "The limit depends on your cover level";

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

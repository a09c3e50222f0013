import { EXCESS_WORD } from "../../lexicon/amount-cues.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import type { Clause, ClauseAmount } from "../clauses/clauses.types.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { describeCellAmount, describeStatement } from "./details.ts";
import { findHeadPhrase } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft, type ItemWording } from "./item-draft.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";

const OBJECT_OPENING =
  /^(?: in total| per \w+)?,? (?:for|on|towards|to cover|in respect of) (?!each|any one|every|all claims)/;

function findSentence(text: string, amount: ClauseAmount): { before: string; after: string } {
  return {
    before: splitSentenceTexts(text.slice(0, amount.startOffset)).at(-1) ?? "",
    after: splitSentenceTexts(text.slice(amount.endOffset))[0] ?? "",
  };
}

function chooseTitle(clause: Clause, amount: ClauseAmount, product: Product): ItemWording | null {
  const labelTitle = findHeadPhrase(clause.label ?? "")?.text;
  if (labelTitle) return { title: labelTitle, titleSource: "label" };
  const { before, after } = findSentence(clause.quote.text, amount);
  const object = OBJECT_OPENING.test(after)
    ? findHeadPhrase(after.replace(OBJECT_OPENING, ""))
    : null;
  if (object) return { title: object.text, titleSource: "phrase" };
  const subjectTitle = findHeadPhrase(clause.subject ?? "")?.text;
  if (subjectTitle) return { title: subjectTitle, titleSource: "subject" };
  const [category] = matchCategories(before + after, product, clause.headingPath);
  return category ? { title: category.title, titleSource: "category" } : null;
}

function buildAmountItem(clause: Clause, amount: ClauseAmount, product: Product): ItemDraft | null {
  if (amount.meaning === "other") return null;
  const isExcess = amount.meaning === "excess";
  const wording =
    chooseTitle(clause, amount, product) ??
    (isExcess ? { title: "Excess", titleSource: "subject" as const } : null);
  if (!wording) return null;
  const { before, after } = findSentence(clause.quote.text, amount);
  return createItemDraft(
    { clause, quote: clause.quote },
    {
      ...wording,
      title:
        isExcess && !EXCESS_WORD.test(wording.title) ? `${wording.title} excess` : wording.title,
      kind: amount.meaning,
      detail: amount.cell
        ? describeCellAmount(amount)
        : describeStatement(before + amount.text + after, wording.title),
      categories: matchCategories(wording.title, product, clause.headingPath),
      amount: amount.kind === "money" ? amount.value : null,
      amountText: amount.text,
      currency: amount.currency,
      tiers: amount.tiers,
    },
  );
}

/** Returns the items of the kinds `limit` and `excess`. */
export function buildAmountItems(clauses: Clause[], product: Product): ItemDraft[] {
  return clauses.flatMap((clause) =>
    clause.amounts.flatMap((amount) => buildAmountItem(clause, amount, product) ?? []),
  );
}

import { findMainBenefit, matchCategories } from "../../lexicon/categories/match-categories.ts";
import { CROSS_REFERENCE } from "../../lexicon/item-wording.ts";
import { RESTRICTION_TITLES } from "../../lexicon/title-wording.ts";
import { readSubject } from "../clauses/labels.ts";
import { getDescription } from "./description.ts";
import { formatDetail } from "./detail-line.ts";
import { findHeadPhrase, formatName } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import { createCategoryTitle, createTitle, type ItemTitle } from "./item-titles.ts";
import type { Passage } from "./passages.ts";

/** A later ceiling would not show in the detail line. */
const MAX_COUNT_OFFSET = 150;

/** Captures a ceiling that is not money: "up to 180 days". */
const COUNTED_LIMIT =
  /\b(?:up to|maximum(?: \w+){0,2} (?:of|is)|limited to|restricted to|no (?:more|longer) than|not exceed(?:ing)?) (?:a maximum of )?((?:\d+|one|two|three|four|five|six|ten|twelve) (?:consecutive )?(?:days?|weeks?|months?|hours|miles|km|claims?|call-?outs?|sessions|visits))\b/i;
const OBLIGATION = /^(?:you must|if)\b/i;
const SENTENCE_SUBJECT = /^(.{3,60}?)(?:,? we)? (?:is|are|will|only applies|applies)\b/;

function findTitle(passage: Passage): ItemTitle | null {
  const { clause, text, product } = passage;
  const name =
    formatName(readSubject(clause.label ?? "")) ??
    findHeadPhrase(SENTENCE_SUBJECT.exec(text)?.[1] ?? "")?.text;
  const title = name ?? RESTRICTION_TITLES.find(([pattern]) => pattern.test(text))?.[1];
  if (title) return createTitle(title, "phrase", passage);
  const category =
    findMainBenefit(text, product, clause.headingPath)?.category ??
    matchCategories(text, product)[0];
  const subject = formatName(clause.subject);
  if (subject) return createTitle(subject, "fallback", passage);
  return category ? createCategoryTitle(category) : null;
}

/** Returns the limits that are not sums of money: a summary's restrictions, and ceilings on time. */
export function buildRestrictionItems(passages: Passage[]): ItemDraft[] {
  return passages.flatMap((passage) => {
    const { clause, text, isAbsorbed, isListOpener } = passage;
    const isSummary = passage.documentKind === "summary";
    if (clause.role !== "limit" && clause.role !== "condition" && clause.role !== "cover")
      return [];
    if (isAbsorbed || isListOpener || clause.amounts.some(({ meaning }) => meaning !== "other"))
      return [];
    const count =
      clause.role !== "condition" || isSummary
        ? COUNTED_LIMIT.exec(clause.quote.text.slice(0, MAX_COUNT_OFFSET))?.[1]
        : undefined;
    const isListed =
      isSummary &&
      clause.headingRole === "limit" &&
      !OBLIGATION.test(text) &&
      (clause.form === "list_item" || RESTRICTION_TITLES.some(([pattern]) => pattern.test(text)));
    const title = (count || isListed) && !CROSS_REFERENCE.test(text) ? findTitle(passage) : null;
    if (!title) return [];
    const detail = formatDetail(getDescription(text, title.title));
    return createItemDraft(passage, title, { kind: "limit", detail, amountText: count ?? null });
  });
}

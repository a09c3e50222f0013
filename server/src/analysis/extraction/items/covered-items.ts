import { groupBy } from "../../group-by.ts";
import { UNINSURABLE_CATEGORY_IDS } from "../../lexicon/categories/circumstances.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { CROSS_REFERENCE, IMPRINT } from "../../lexicon/item-wording.ts";
import { PROMISE_OPENING } from "../../lexicon/promise-wording.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import { readSubject } from "../clauses/labels.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import {
  findBenefitTitle,
  findSituationTitle,
  findStatementTitle,
  hasLimit,
  isUnderProcedureHeading,
} from "./cover-titles.ts";
import { getDescription } from "./description.ts";
import { formatDetail } from "./detail-line.ts";
import { getOpeningWords } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import { createTitle, findNameTitle, type ItemTitle, namesBenefit } from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { toSentenceCase } from "./plain-text.ts";
import { containsQuote, extendQuote, fitsInOneQuote } from "./quote-ranges.ts";

/** The statement that grants a benefit is among this many at the start of its section. */
const MAX_PREAMBLE_COUNT = 4;
const MAX_PERIL_LENGTH = 80;

const CAUSE_LEAD_IN = /\b(?:caused by|due to|result of|from):?$/;

/** The statements of cover under one heading or label. */
interface Benefit {
  title: ItemTitle | null;
  /** The statement that grants the benefit and takes its title. */
  opening: Passage | null;
}

export function isUnderCoverHeading({ headingPath }: Clause): boolean {
  return findHeadingRole(headingPath.at(-1) ?? "") === "cover";
}

function opensCoverHeading(clause: Clause): boolean {
  return clause.separator === null && isUnderCoverHeading(clause);
}

function findOpening(passages: Passage[]): Passage | undefined {
  const candidates = passages
    .slice(0, MAX_PREAMBLE_COUNT)
    .filter(({ clause, isAbsorbed }) => !isAbsorbed && !readSubject(clause.label ?? ""));
  const isGrant = ({ clause, text }: Passage): boolean =>
    clause.roleSource !== "heading" ||
    text.includes(":") ||
    (countContentWords(text) > 1 && !isFullSentence(splitSentenceTexts(text)[0] ?? ""));
  return (
    candidates.find(
      ({ clause }) => clause.roleSource === "wording" && isUnderCoverHeading(clause),
    ) ??
    candidates.find(({ clause }) => opensCoverHeading(clause)) ??
    candidates.find(isGrant) ??
    passages[0]
  );
}

/** Extends the quote of a benefit's first promise over the paragraphs that spell it out. */
function quoteWithElaboration(opening: Passage, passages: Passage[]): Passage {
  let { quote } = opening;
  let previousIndex = opening.clause.index;
  for (const { clause } of passages.slice(passages.indexOf(opening) + 1)) {
    const isAdjacent = clause.index === previousIndex + 1 && clause.separator !== null;
    const isSeparateCover =
      clause.label !== null ||
      (clause.form === "list_item" && clause.parentIndex === null) ||
      (clause.amounts.length > 0 && opening.clause.amounts.length > 0);
    if (!isAdjacent || isSeparateCover || !fitsInOneQuote(quote, clause.quote)) break;
    quote = extendQuote(quote, clause.quote.endOffset, opening.pageText);
    previousIndex = clause.index;
  }
  return { ...opening, quote };
}

function readBenefit(passages: Passage[]): Benefit {
  const title = findBenefitTitle(passages);
  // The heading over a plain list of ticks is a product's name unless it names a known benefit.
  const isBareList =
    passages.length > 1 && passages.slice(0, 2).every(({ clause }) => isBareEntry(clause));
  const opening =
    title && (!isBareList || title.categories.length > 0) ? findOpening(passages) : null;
  return { title, opening: opening ? quoteWithElaboration(opening, passages) : null };
}

function isBareEntry({ form, parentIndex, roleSource }: Clause): boolean {
  return form === "list_item" && parentIndex === null && roleSource !== "wording";
}

/** An entry of another item's list is an item too when it is a well-known peril. */
function findPerilTitle(passage: Passage): ItemTitle | null {
  const { form, quote } = passage.clause;
  const isShortEntry =
    form === "list_item" && quote.text.length <= MAX_PERIL_LENGTH && !isFullSentence(quote.text);
  const title = isShortEntry ? findStatementTitle(passage, quote.text) : null;
  return title?.isBroad && namesBenefit(title) ? title : null;
}

/** "Repair: we will repair it" under a promise is a way to settle a claim, not a benefit. */
function isLabelledBenefit(passage: Passage, title: ItemTitle, { opening }: Benefit): boolean {
  const { clause } = passage;
  if (hasLimit(passage) || (title.isBroad && namesBenefit(title))) return true;
  const isSettlementOption =
    opening &&
    clause.parentIndex !== null &&
    clause.roleSource === "wording" &&
    title.categories.length === 0;
  return !isSettlementOption && !isUnderProcedureHeading(clause);
}

/** Tells a statement of cover from the explanations that stand under the same heading. */
function statesCover({ clause, text, isListOpener }: Passage): boolean {
  const isExplanation =
    clause.form === "paragraph" && clause.roleSource === "heading" && isFullSentence(text);
  const isBareLeadIn = isListOpener && !CAUSE_LEAD_IN.test(clause.quote.text);
  return !isBareLeadIn && !isExplanation && !CROSS_REFERENCE.test(text);
}

/** Most later statements spell out their benefit. Returns true for one that adds cover. */
function addsCover(passage: Passage, title: ItemTitle, benefit: Benefit): boolean {
  const { clause, text, documentKind } = passage;
  if (
    documentKind === "summary" ||
    isSummaryEntry(passage) ||
    hasLimit(passage) ||
    opensCoverHeading(clause)
  )
    return true;
  if (isUnderProcedureHeading(clause)) return false;
  const hasOwnCategory = title.categories.some(
    (category) => !category.isCircumstance && !benefit.title?.categories.includes(category),
  );
  if (hasOwnCategory) return true;
  if (benefit.opening && containsQuote(benefit.opening.quote, clause.quote)) return false;
  if (PROMISE_OPENING.test(text))
    return title.titleSource !== "category" && countContentWords(title.title) > 1;
  return clause.form === "list_item" && (title.titleSource === "phrase" || !benefit.opening);
}

/** In a short document, each entry of a list of cover is an item. */
function isSummaryEntry({ clause, documentKind, isListOpener }: Passage): boolean {
  return (
    documentKind !== "booklet" &&
    clause.form === "list_item" &&
    !isListOpener &&
    countContentWords(clause.quote.text) > 0
  );
}

function chooseTitle(
  passage: Passage,
  benefit: Benefit,
  earlierPassages: Passage[],
): ItemTitle | null {
  const { clause, text, isAbsorbed, isListOpener } = passage;
  if (isAbsorbed) return findPerilTitle(passage);
  const labelTitle = findNameTitle(passage, readSubject(clause.label ?? ""));
  if (labelTitle) return isLabelledBenefit(passage, labelTitle, benefit) ? labelTitle : null;
  if (clause === benefit.opening?.clause) return benefit.title;
  const situationTitle = findSituationTitle(passage, earlierPassages);
  if (situationTitle || !statesCover(passage)) return situationTitle;
  const title = findStatementTitle(passage, isListOpener ? clause.quote.text : text);
  if (title) return addsCover(passage, title, benefit) ? title : null;
  return isSummaryEntry(passage) ? createTitle(getOpeningWords(text), "fallback", passage) : null;
}

function createCoveredItem(passage: Passage, title: ItemTitle): ItemDraft {
  const { label, subject, quote } = passage.clause;
  // The item that holds the whole list already shows the lead-in.
  const text = passage.isAbsorbed ? quote.text : passage.text;
  return createItemDraft(passage, title, {
    kind: "covered",
    detail: formatDetail(getDescription(text, label ?? title.title)),
    scopes: subject && TIER_NAME.test(subject) ? [toSentenceCase(subject)] : [],
  });
}

/** Each "What is covered" opens a benefit of its own, so a repeated heading isn't its real name. */
function retitleRepeatedBenefit({ title, opening }: Benefit, usedTitles: Set<string>): Benefit {
  if (!title || !opening || !isUnderCoverHeading(opening.clause)) return { title, opening };
  const isRepeated = usedTitles.has(title.title);
  usedTitles.add(title.title);
  return {
    title: (isRepeated ? findStatementTitle(opening, opening.text) : null) ?? title,
    opening,
  };
}

function buildBenefitItems(passages: Passage[], benefit: Benefit): ItemDraft[] {
  return passages.flatMap((passage, index) => {
    const title = chooseTitle(
      passage,
      benefit,
      passages.slice(Math.max(0, index - MAX_PREAMBLE_COUNT), index),
    );
    if (!title) return [];
    return createCoveredItem(
      passage.clause === benefit.opening?.clause ? benefit.opening : passage,
      title,
    );
  });
}

/** A schedule prints names and addresses under the same headings as its cover. */
function isScheduleDetail({ clause, categories, documentKind }: ItemDraft): boolean {
  return (
    documentKind === "schedule" &&
    clause.form === "paragraph" &&
    clause.roleSource === "heading" &&
    categories.length === 0
  );
}

/** Returns the cover that running text and lists state. */
export function buildCoveredItems(passages: Passage[]): ItemDraft[] {
  const statements = passages.filter(
    ({ clause: { role, roleSource, form, quote } }) =>
      role === "cover" &&
      (form === "paragraph" || form === "list_item") &&
      (roleSource === "wording" || !IMPRINT.test(quote.text)),
  );
  const benefits = groupBy(statements, ({ clause }) => `${clause.sectionIndex} ${clause.subject}`);
  const usedTitles = new Set<string>();
  return [...benefits.values()]
    .flatMap((group) =>
      buildBenefitItems(group, retitleRepeatedBenefit(readBenefit(group), usedTitles)),
    )
    .filter(
      (draft) =>
        !isScheduleDetail(draft) && !UNINSURABLE_CATEGORY_IDS.has(draft.categories[0]?.id ?? ""),
    );
}

import { groupBy } from "../../group-by.ts";
import { findMainBenefit } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { BENEFIT_NAME, findHeadingRole } from "../../lexicon/heading-cues.ts";
import { CROSS_REFERENCE, PROMISE_OPENING, QUALIFIER } from "../../lexicon/item-wording.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import type { ClauseRole } from "../clauses/clauses.types.ts";
import { isSectionHeading, readSubject } from "../clauses/labels.ts";
import { getDescription } from "./details.ts";
import { findHeadPhrase, formatName } from "./head-phrase.ts";
import {
  createCategoryTitle,
  createItemDraft,
  createTitle,
  type ItemDraft,
  type ItemTitle,
} from "./item-draft.ts";
import { extendQuote, fitsInOneQuote, type Passage } from "./passages.ts";
import { formatDetail, toSentenceCase } from "./plain-text.ts";

/** The longest text between two adjacent clauses: a line break and a list marker. */
const MAX_MARKER_LENGTH = 10;
const MAX_PREAMBLE_COUNT = 4;
const MAX_PERIL_LENGTH = 80;
const PROCEDURE_ROLES: (ClauseRole | null)[] = [
  "claims",
  "condition",
  "definition",
  "excess",
  "other",
];

const PURPOSE_OR_CONDITION =
  /,? (?:if|when|while|that|which|following|caused|to (?:relieve|recover|cover|pay|help|get|replace|repair|enable|defend|pursue))\b/;
const CAUSE_LEAD_IN = /\b(?:caused by|due to|result of|from):?$/;
const SITUATION = /^(?:if|when|while|whilst|where|in|during|after|as)\b|^\S*[$£€]/i;

function hasLimit({ clause }: Passage): boolean {
  return clause.amounts.some(({ meaning }) => meaning === "limit");
}

function findOwnTitle(passage: Passage): ItemTitle | null {
  const { clause, product, isListOpener } = passage;
  const text = isListOpener ? clause.quote.text : passage.text;
  const phrase = findHeadPhrase(text);
  if (phrase?.isComplete && !SITUATION.test(phrase.text)) {
    // "Dental treatment" is title enough for "Dental treatment that an accident makes necessary".
    const shortTitle = createTitle(
      phrase.text.split(PURPOSE_OR_CONDITION, 1)[0] ?? "",
      "phrase",
      passage,
    );
    return shortTitle.isBroad ? shortTitle : createTitle(phrase.text, "phrase", passage);
  }
  const fragment =
    phrase && !phrase.isComplete ? createTitle(phrase.text, "fragment", passage) : null;
  if (
    fragment?.categories.some(({ isCircumstance }) => !isCircumstance) &&
    countContentWords(fragment.title) > 0
  )
    return fragment;
  const benefit = findMainBenefit(text.split(QUALIFIER, 1)[0] ?? "", product, clause.headingPath);
  // "You still have your car and it wasn't stolen" is a condition that only mentions a peril.
  const isMention =
    passage.documentKind === "booklet" &&
    clause.roleSource !== "wording" &&
    isFullSentence(text) &&
    product !== "life";
  if (!benefit || isMention) return fragment;
  return benefit.listText
    ? createTitle(toSentenceCase(benefit.listText), "category", passage)
    : createCategoryTitle(benefit.category);
}

/** Tells a statement of cover from the explanations that stand under the same heading. */
function statesCover({ clause, text, isListOpener }: Passage): boolean {
  const isExplanation =
    clause.form === "paragraph" && clause.roleSource === "heading" && isFullSentence(text);
  const isBareLeadIn = isListOpener && !CAUSE_LEAD_IN.test(clause.quote.text);
  return !isBareLeadIn && !isExplanation && !CROSS_REFERENCE.test(text);
}

function createProseItem(passage: Passage, title: ItemTitle): ItemDraft {
  const { label, subject } = passage.clause;
  const description = getDescription(passage.text, label ?? title.title);
  const tierNote = subject && TIER_NAME.test(subject) ? `${toSentenceCase(subject)}: ` : "";
  return createItemDraft(passage, {
    ...title,
    kind: "covered",
    detail: formatDetail(tierNote + description),
  });
}

function findLabelTitle(passage: Passage): ItemTitle | null {
  const name = formatName(readSubject(passage.clause.label ?? ""));
  return name && !TIER_NAME.test(name) ? createTitle(name, "name", passage) : null;
}

/** Extends the quote of a benefit's first promise over the statements of cover right after it. */
function quoteWithElaboration(opening: Passage, passages: Passage[]): Passage {
  let { quote } = opening;
  for (const passage of passages.slice(passages.indexOf(opening) + 1)) {
    const gapLength = passage.quote.startOffset - quote.endOffset;
    if (
      gapLength > MAX_MARKER_LENGTH ||
      passage.clause.label ||
      !fitsInOneQuote(quote, passage.quote)
    )
      break;
    if (passage.clause.amounts.length > 0 && opening.clause.amounts.length > 0) break;
    if (passage.quote.endOffset > quote.endOffset)
      quote = extendQuote(quote, passage.quote.endOffset, opening.pageText);
  }
  return { ...opening, quote };
}

/** "Repairs to your car" under "Making a claim" has a promise to pay, but is no benefit. */
function findBenefitTitle(passages: Passage[]): ItemTitle | null {
  const [first] = passages;
  const subject = first?.clause.subject;
  const name = subject && !TIER_NAME.test(subject) ? formatName(subject) : null;
  if (!first || !name) return null;
  const title = createTitle(name, "name", first);
  const { headingRole, headingPath } = first.clause;
  const isBenefit =
    first.documentKind === "summary" ||
    headingRole === "cover" ||
    title.isBroad ||
    passages.some(hasLimit) ||
    (!PROCEDURE_ROLES.includes(headingRole) &&
      (BENEFIT_NAME.test(name) ||
        title.categories.length > 0 ||
        headingPath.slice(-2).some(isSectionHeading)));
  return isBenefit ? title : null;
}

/** A promise right under "If you cause an accident" takes that heading as its title. */
function findSituationTitle(passage: Passage, previous: Passage | undefined): ItemTitle | null {
  const { headingPath, roleSource, headingRole } = passage.clause;
  const heading = headingPath
    .slice(-2)
    .find((text) => text.startsWith("If ") && !previous?.clause.headingPath.includes(text));
  const phrase =
    heading && roleSource === "wording" && !PROCEDURE_ROLES.includes(headingRole)
      ? findHeadPhrase(heading)
      : null;
  return phrase?.isComplete ? createTitle(phrase.text, "phrase", passage) : null;
}

/** Returns the statement that grants a benefit: an early promise, or else the first statement. */
function findOpening(passages: Passage[]): Passage | undefined {
  const candidates = passages
    .slice(0, MAX_PREAMBLE_COUNT)
    .filter(({ clause, isAbsorbed }) => !clause.label && !isAbsorbed);
  return (
    candidates.find(
      ({ clause }) =>
        clause.roleSource === "wording" &&
        findHeadingRole(clause.headingPath.at(-1) ?? "") === "cover",
    ) ??
    candidates.find(
      ({ clause, text }) =>
        clause.roleSource !== "heading" ||
        text.includes(":") ||
        (countContentWords(text) > 1 && !isFullSentence(text)),
    ) ??
    passages[0]
  );
}

/**
 * A benefit's heading titles its first promise. The later ones spell that benefit out, so they
 * are items only when they have a name, a limit or a category of their own.
 */
function buildBenefitItems(passages: Passage[]): ItemDraft[] {
  const benefitTitle = findBenefitTitle(passages);
  const isBareList =
    passages.length > 1 &&
    passages
      .slice(0, 2)
      .every(
        ({ clause }) =>
          clause.form === "list_item" &&
          clause.parentIndex === null &&
          clause.roleSource !== "wording",
      );
  const opening =
    benefitTitle && (!isBareList || benefitTitle.categories.length > 0)
      ? findOpening(passages)
      : undefined;
  return passages.flatMap((passage, index) => {
    const { clause } = passage;
    if (passage.isAbsorbed) {
      // An entry of another item's list is an item too when it is a well-known peril.
      const perilTitle =
        clause.form === "list_item" &&
        clause.quote.text.length <= MAX_PERIL_LENGTH &&
        !isFullSentence(clause.quote.text)
          ? findOwnTitle({ ...passage, text: clause.quote.text })
          : null;
      return perilTitle?.isBroad && !perilTitle.categories[0]?.isCircumstance
        ? createProseItem(passage, perilTitle)
        : [];
    }
    const labelTitle = findLabelTitle(passage);
    if (labelTitle) {
      const isOption =
        opening &&
        clause.parentIndex !== null &&
        labelTitle.categories.length === 0 &&
        clause.roleSource === "wording";
      const isTerm =
        PROCEDURE_ROLES.includes(clause.headingRole) &&
        !hasLimit(passage) &&
        !(labelTitle.isBroad && !labelTitle.categories[0]?.isCircumstance);
      return isOption || isTerm ? [] : createProseItem(passage, labelTitle);
    }
    if (benefitTitle && passage === opening) {
      return createProseItem(
        isBareList ? passage : quoteWithElaboration(passage, passages),
        benefitTitle,
      );
    }
    const situationTitle = findSituationTitle(passage, passages[index - 1]);
    if (situationTitle) return createProseItem(passage, situationTitle);
    const ownTitle = statesCover(passage) ? findOwnTitle(passage) : null;
    if (!ownTitle) return [];
    const hasOwnCategory = ownTitle.categories.some(
      (category) => !category.isCircumstance && !benefitTitle?.categories.includes(category),
    );
    const isListed =
      clause.form === "list_item" &&
      (!opening || isBareList) &&
      (clause.headingRole === "cover" || clause.roleSource === "marker");
    const isPromised =
      ownTitle.titleSource === "phrase" &&
      PROMISE_OPENING.test(passage.text) &&
      countContentWords(ownTitle.title) > 1;
    const isProcedure = PROCEDURE_ROLES.includes(clause.headingRole);
    return passage.documentKind === "summary" ||
      hasLimit(passage) ||
      (!isProcedure && (hasOwnCategory || isListed || isPromised))
      ? createProseItem(passage, ownTitle)
      : [];
  });
}

export function buildCoveredItems(passages: Passage[]): ItemDraft[] {
  const statements = passages.filter(
    ({ clause }) =>
      clause.role === "cover" && (clause.form === "paragraph" || clause.form === "list_item"),
  );
  const benefits = groupBy(statements, ({ clause }) => `${clause.sectionIndex} ${clause.subject}`);

  // A schedule prints names and addresses under the same headings as its cover.
  return [...benefits.values()]
    .flatMap(buildBenefitItems)
    .filter(
      ({ clause, categories, documentKind }) =>
        documentKind !== "schedule" || clause.roleSource !== "heading" || categories.length > 0,
    );
}

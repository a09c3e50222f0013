import { findMainBenefit, namesOnlyCategories } from "../../lexicon/categories/match-categories.ts";
import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { PURPOSE_BOUNDARY, QUALIFIER } from "../../lexicon/item-wording.ts";
import { INNER_PROMISE } from "../../lexicon/promise-wording.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { Clause, ClauseRole } from "../clauses/clauses.types.ts";
import { isSectionHeading } from "../clauses/labels.ts";
import { findHeadPhrase } from "./head-phrase.ts";
import {
  createCategoryTitle,
  createTitle,
  findNameTitle,
  type ItemTitle,
  namesBenefit,
} from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { toSentenceCase } from "./plain-text.ts";

const PROCEDURE_ROLES: (ClauseRole | null)[] = [
  "claims",
  "condition",
  "definition",
  "excess",
  "other",
];
const FIGURE_OPENING = /^\S*[$£€]/;

/** "Repairs to your car" under "Making a claim" has a promise to pay, but is no benefit. */
export function isUnderProcedureHeading({ headingRole }: Clause): boolean {
  return PROCEDURE_ROLES.includes(headingRole);
}

export function hasLimit({ clause }: Passage): boolean {
  return clause.amounts.some(({ meaning }) => meaning === "limit");
}

function findPhraseTitle(passage: Passage, text: string): ItemTitle | null {
  const phrase = findHeadPhrase(text);
  if (!phrase || !isNounPhrase(phrase.text) || FIGURE_OPENING.test(phrase.text)) return null;
  if (!phrase.isComplete) return createTitle(phrase.text, "fragment", passage);
  // "Dental treatment" is title enough for "Dental treatment that an accident makes necessary".
  const [shortText = ""] = phrase.text.split(PURPOSE_BOUNDARY, 1);
  const shortTitle = createTitle(shortText, "phrase", passage);
  return shortTitle.isBroad ? shortTitle : createTitle(phrase.text, "phrase", passage);
}

function findCategoryTitle(passage: Passage, text: string): ItemTitle | null {
  const { clause, product, documentKind } = passage;
  // "You still have your car and it wasn't stolen" is a condition that only mentions a peril.
  const isMention =
    documentKind === "booklet" &&
    product !== "life" &&
    clause.roleSource !== "wording" &&
    isFullSentence(text);
  const [promise = ""] = text.split(QUALIFIER, 1);
  const benefit = isMention ? null : findMainBenefit(promise, product, clause.headingPath);
  if (!benefit) return null;
  return benefit.listText
    ? createTitle(toSentenceCase(benefit.listText), "category", passage)
    : createCategoryTitle(benefit.category);
}

function findPromiseTitle(passage: Passage, text: string): ItemTitle | null {
  const object = text.replace(INNER_PROMISE, "");
  return object === text ? null : findPhraseTitle(passage, object);
}

/** Titles a statement of cover from `text`: by its own words, or else by the benefit that it names. */
export function findStatementTitle(passage: Passage, text: string): ItemTitle | null {
  const title = findPhraseTitle(passage, text);
  if (title && (title.titleSource === "phrase" || namesBenefit(title))) return title;
  return findCategoryTitle(passage, text) ?? title ?? findPromiseTitle(passage, text);
}

/** Returns the heading or label over `passages` as a title, when it names a benefit. */
export function findBenefitTitle(passages: Passage[]): ItemTitle | null {
  const [first] = passages;
  const title = first && findNameTitle(first, first.clause.subject);
  if (!title) return null;
  const { clause, documentKind, product } = first;
  // A section on "Pre-existing conditions" explains an exclusion, whatever it promises.
  if (
    title.categories.length > 0 &&
    !namesBenefit(title) &&
    title.isBroad &&
    clause.headingRole !== "cover"
  )
    return null;
  if (
    documentKind === "summary" ||
    clause.headingRole === "cover" ||
    title.isBroad ||
    passages.some(hasLimit)
  )
    return title;
  const looksLikeBenefit =
    BENEFIT_NAME.test(title.title) ||
    title.categories.length > 0 ||
    clause.headingPath.slice(-2).some(isSectionHeading) ||
    (clause.roleSource === "wording" &&
      namesOnlyCategories(clause.headingPath.at(-2) ?? "", product));
  return looksLikeBenefit && !isUnderProcedureHeading(clause) ? title : null;
}

/** A promise right under "If you cause an accident" takes that heading as its title. */
export function findSituationTitle(passage: Passage, earlierPassages: Passage[]): ItemTitle | null {
  const { clause } = passage;
  const heading = clause.headingPath.slice(-2).find((text) => text.startsWith("If "));
  if (!heading || clause.roleSource !== "wording" || isUnderProcedureHeading(clause)) return null;
  const isTaken = earlierPassages.some(
    (earlier) =>
      earlier.clause.roleSource === "wording" && earlier.clause.headingPath.includes(heading),
  );
  const phrase = isTaken ? null : findHeadPhrase(heading);
  if (!phrase?.isComplete) return null;
  const categories = findCategoryTitle(passage, passage.text)?.categories ?? [];
  return { title: phrase.text, titleSource: "phrase", categories, isBroad: false };
}

import { matchCategories, namesOnlyCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { INNER_EXCLUSION } from "../../lexicon/promise-wording.ts";
import { readSubject } from "../clauses/labels.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { getDescription } from "./description.ts";
import { findHeadPhrase, formatName, getOpeningWords } from "./head-phrase.ts";
import { createCategoryTitle, createTitle, type ItemTitle, namesBenefit } from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { toSentenceCase } from "./plain-text.ts";

/** A longer phrase gives way to the title of a circumstance that it names. */
const MAX_SHORT_TITLE_LENGTH = 56;
/** A circumstance that a long clause mentions later than this is not what the clause is about. */
const MAX_CIRCUMSTANCE_OFFSET = 190;

const VERB_OPENING =
  /^(?:being )?(?:\w+ed|driven|taken|left|made) (?:by|for|as|in|to|on|with|without)\b|^\w+ed$|^(?:left|suffers|participates|takes|acts|rides|travels|engages|fails|commits|uses|drives)\b/i;
const DEFINITION_VERB = /\bmeans\b/;
const EXCEPTION_OPENING = /^(?:unless|except|but|however|this exclusion)\b/i;
const EXCEPTION_WORD = /\b(?:unless|except)\b/i;

/** An exclusion of one case of a benefit must not read as an exclusion of the whole benefit. */
export function markAsPartial({ title, titleSource, categories }: ItemTitle): ItemTitle {
  const partialTitle = title.endsWith(" claims") ? `Some ${title}` : `Some claims for ${title}`;
  return { title: toSentenceCase(partialTitle), titleSource, categories, isBroad: false };
}

function isReadable(title: ItemTitle): boolean {
  const isShort =
    title.title.length <= MAX_SHORT_TITLE_LENGTH && !title.title.endsWith(" and more");
  return !VERB_OPENING.test(title.title) && (isShort || namesBenefit(title));
}

function findCircumstanceTitle({ product }: Passage, statement: string): ItemTitle | null {
  const [sentence = ""] = splitSentenceTexts(statement.slice(0, MAX_CIRCUMSTANCE_OFFSET));
  const [mainPart = ""] = sentence.split(EXCEPTION_WORD, 1);
  const categories = matchCategories(mainPart, product).filter(
    ({ isCircumstance }) => isCircumstance,
  );
  return categories[0] ? { ...createCategoryTitle(categories[0]), categories } : null;
}

function findOwnTitle(passage: Passage, statement: string): ItemTitle | null {
  const phrase = findHeadPhrase(statement.replace(INNER_EXCLUSION, ""));
  const title =
    phrase && createTitle(phrase.text, phrase.isComplete ? "phrase" : "fragment", passage);
  if (title?.titleSource === "phrase" && isReadable(title)) return title;
  const isTooWide =
    title?.titleSource === "fragment" && (title.isBroad || countContentWords(title.title) < 2);
  return findCircumstanceTitle(passage, statement) ?? (isTooWide ? markAsPartial(title) : title);
}

/** Returns the title, and the benefit that the exclusion is confined to. */
export function nameExclusion(passage: Passage): { title: ItemTitle; scope: string | null } {
  const { clause, text } = passage;
  const subject = formatName(clause.subject);
  const label = clause.label ?? "";
  const name = formatName(namesOnlyCategories(label, passage.product) ? label : readSubject(label));
  const statement = clause.label ? getDescription(text, clause.label) : text;
  const nameTitle = name ? createTitle(name, "name", passage) : null;
  // In "Theft: theft by a lodger" the label names a benefit and the text what is excluded from it.
  const isBenefitLabel =
    statement !== "" &&
    !DEFINITION_VERB.test(text) &&
    !EXCEPTION_OPENING.test(statement) &&
    nameTitle?.categories[0]?.isCircumstance === false;
  if (nameTitle && !isBenefitLabel) return { title: nameTitle, scope: subject };
  const scope = name ?? subject;
  const title = findOwnTitle(passage, statement) ?? {
    title: getOpeningWords(statement || text),
    titleSource: "fallback",
    categories: matchCategories(scope ?? "", passage.product, clause.headingPath),
    isBroad: false,
  };
  return { title, scope };
}

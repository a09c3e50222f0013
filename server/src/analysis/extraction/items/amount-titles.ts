import { EXCESS_WORD, LIMIT_WORD } from "../../lexicon/amount-cues.ts";
import { findMainBenefit, matchCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { BASIS_LABEL, TIER_NAME } from "../../lexicon/table-cues.ts";
import { findAmountMeaning } from "../clauses/amount-meanings.ts";
import type { ClauseAmount } from "../clauses/clauses.types.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { findHeadPhrase, formatName } from "./head-phrase.ts";
import { createCategoryTitle, createTitle, type ItemTitle, markAsPartial } from "./item-draft.ts";
import type { Passage } from "./passages.ts";

const MAX_PLAIN_LIMIT_WORD_COUNT = 3;
const MAX_BASIS_LENGTH = 60;

const BASIS =
  "(?!each\\b|example|every|any (?:one|single|event|claim)|all claims|the first|a claim|one\\b|this\\b|that\\b|these|up to|you\\b)";

/** Each pattern captures what a figure is for, from the words of its sentence before it. */
const OBJECTS_BEFORE = [
  new RegExp(
    `\\b(?:most|maximum|limit|excess|deductible)\\b.{0,50}?\\b(?:for|on|in respect of) ${BASIS}(.{3,}?),? (?:is|are|will be|shall be|(?:will|shall) not exceed)\\b[^.]{0,20}$`,
    "i",
  ),
  new RegExp(
    `(?:^|\\band )(?:in respect of|for) ${BASIS}((?:(?!\\band for\\b).){3,}?),? (?:the|a|our) (?:limit|most|maximum)\\b[^.\\d]*$`,
    "i",
  ),
  /^([^\d]{3,}?) (?:(?:is|are) (?:limited|restricted|capped|covered|subject)|ha(?:s|ve) an?)\b[^.\d]*$/i,
  /^([^\d]{3,60}?),?(?: [–-])? \(?(?:up to )?$/i,
];
const OBJECT_AFTER = new RegExp(
  `^(?: excess| in total| (?:per|an?|for each) (?:insured )?\\w+)*,? (?:for|on|towards|to cover|in respect of|in the event of) ${BASIS}(.+)`,
  "i",
);
const QUESTION_OPENING = /^what (?:is|are) (?:the|my|your) |\?$/gi;
const FIGURE = /[$£€]|\d{3}/;

export interface AmountSentence {
  before: string;
  after: string;
}

export function findAmountSentence(text: string, amount: ClauseAmount): AmountSentence {
  return {
    before: splitSentenceTexts(text.slice(0, amount.startOffset)).at(-1) ?? "",
    after: splitSentenceTexts(text.slice(amount.endOffset))[0] ?? "",
  };
}

function findObjectTitle(passage: Passage, objects: (string | undefined)[]): ItemTitle | null {
  for (const object of objects) {
    const phrase = object && findHeadPhrase(object);
    if (phrase && isNounPhrase(phrase.text) && !FIGURE.test(phrase.text)) {
      return createTitle(phrase.text, phrase.isComplete ? "phrase" : "fragment", passage);
    }
  }
  return null;
}

function findNameTitle(passage: Passage, name: string | null): ItemTitle | null {
  const text = formatName(name?.replace(QUESTION_OPENING, "") ?? null);
  return text && !TIER_NAME.test(text) ? createTitle(text, "name", passage) : null;
}

/** The heading over a schedule's figure is often a salutation or the insurer's name. */
function findSubjectTitle(passage: Passage): ItemTitle | null {
  const title = findNameTitle(passage, passage.clause.subject);
  return title && (passage.documentKind !== "schedule" || title.categories.length > 0)
    ? title
    : null;
}

/** A row is named by its header, unless that is a driver or a date and a column names the figure. */
export function findRowAmountTitle(passage: Passage, amount: ClauseAmount): ItemTitle | null {
  const { clause, product } = passage;
  const label = clause.label ?? "";
  const namesCover = (text: string): boolean => matchCategories(text, product).length > 0;
  const labelColumn = clause.cells[0]?.header ?? "";
  const column = amount.cell?.header ?? "";
  if (BASIS_LABEL.test(label)) return findSubjectTitle(passage);
  if (!namesCover(label) && !EXCESS_WORD.test(label)) {
    if (amount.meaning === "excess" && namesCover(labelColumn))
      return findNameTitle(passage, labelColumn);
    const isNamedColumn = EXCESS_WORD.test(column) || LIMIT_WORD.test(column);
    if (isNamedColumn && /^\d/.test(label)) return findNameTitle(passage, column);
  }
  return findNameTitle(passage, label) ?? findSubjectTitle(passage);
}

/** `benefitTitle` is the title of the cover that the same passage grants. */
export function findProseAmountTitle(
  passage: Passage,
  amount: ClauseAmount,
  benefitTitle: ItemTitle | null,
): ItemTitle | null {
  const { clause, product } = passage;
  const { before, after } = findAmountSentence(clause.quote.text, amount);
  const objectTitle = findObjectTitle(passage, [
    ...OBJECTS_BEFORE.map((pattern) => pattern.exec(before)?.[1]),
    OBJECT_AFTER.exec(after)?.[1],
  ]);
  const isFirstAmount = clause.amounts.find(({ meaning }) => meaning === amount.meaning) === amount;
  const opensClause = before.length === amount.startOffset;
  const ownName =
    benefitTitle ??
    (countContentWords(clause.label ?? "") > 0 ? findNameTitle(passage, clause.label) : null);
  if (ownName && isFirstAmount && (opensClause || !objectTitle)) return ownName;
  // "…£1,000 an item, up to £5,000" gives two figures for one thing.
  const earlierAmount = clause.amounts.find(
    ({ meaning, startOffset }) =>
      meaning === amount.meaning && startOffset >= amount.startOffset - before.length,
  );
  if (!objectTitle && earlierAmount && earlierAmount !== amount)
    return findProseAmountTitle(passage, earlierAmount, benefitTitle);
  const subjectTitle = ownName ?? findSubjectTitle(passage);
  const isVague =
    objectTitle?.titleSource === "fragment" &&
    objectTitle.categories.length === 0 &&
    countContentWords(objectTitle.title) < 2;
  if (objectTitle && !isVague) return objectTitle;
  // A sentence that says more than "The most we will pay is…" sets a limit for one case only.
  const isNarrow =
    amount.meaning === "limit" &&
    countContentWords(before + (after.split(",", 1)[0] ?? "").slice(0, MAX_BASIS_LENGTH)) >
      MAX_PLAIN_LIMIT_WORD_COUNT;
  const narrow = (title: ItemTitle): ItemTitle => (isNarrow ? markAsPartial(title) : title);
  if (subjectTitle) return narrow({ ...subjectTitle, titleSource: "category" });
  const benefit =
    findMainBenefit(after, product, clause.headingPath) ??
    findMainBenefit(before, product, clause.headingPath);
  if (benefit) return narrow(createCategoryTitle(benefit.category));
  const isStatedLimit =
    amount.kind === "money" &&
    findAmountMeaning(clause.quote.text, amount) === "limit" &&
    clause.headingRole !== "other";
  return (
    objectTitle ??
    (isStatedLimit
      ? createTitle(isNarrow ? "Other limit" : "Claim limit", "fallback", passage)
      : null)
  );
}

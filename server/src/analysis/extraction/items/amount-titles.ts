import {
  EXCESS_WORD,
  LIMIT_WORD,
  OBJECT_AFTER_FIGURE,
  OBJECTS_BEFORE_FIGURE,
} from "../../lexicon/amount-cues.ts";
import { findMainBenefit, matchCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { applyRewrites } from "../../lexicon/rewrites.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { BASIS_LABEL } from "../../lexicon/table-cues.ts";
import { ROW_TITLE_REWRITES } from "../../lexicon/title-wording.ts";
import { isStatedLimit } from "../clauses/amount-meanings.ts";
import type { ClauseAmount } from "../clauses/clauses.types.ts";
import { type AmountSentence, findAmountSentence } from "./amount-details.ts";
import { findHeadPhrase } from "./head-phrase.ts";
import { createCategoryTitle, createTitle, findNameTitle, type ItemTitle } from "./item-titles.ts";
import type { Passage } from "./passages.ts";

/** A sentence with more content words than "The most we will pay is…" limits one case only. */
const MAX_PLAIN_LIMIT_WORD_COUNT = 3;

const MAX_MENTION_DISTANCE = 120;

const NAMED_EXCESS = /(?<!\b(?:your|an|the|of)) (?:excess|deductible)$/i;
const CONDITIONAL_EXCESS = /\b(?:additional|extra|further)\b/i;
const REDUCED_LIMIT = /^if .* only pay $/i;
const FIGURE = /[$£€]|\d{3}/;
const FIRST_PHRASE = /^[^,]{0,60}/;

export const SPECIAL_LIMIT_SUFFIX = ": special limit";

/** A figure for one case of a benefit must not read as the figure for the whole benefit. */
function markAsSpecial({ title, titleSource, categories }: ItemTitle): ItemTitle {
  return { title: title + SPECIAL_LIMIT_SUFFIX, titleSource, categories, isBroad: false };
}

/** Titles a figure by what its own sentence says it is for. */
function findObjectTitle(passage: Passage, { before, after }: AmountSentence): ItemTitle | null {
  const objects = [
    ...OBJECTS_BEFORE_FIGURE.map((pattern) => pattern.exec(before)?.[1]),
    OBJECT_AFTER_FIGURE.exec(after)?.[1],
  ];
  const phrase = objects
    .map((object) => (object ? findHeadPhrase(object) : null))
    .find((candidate) => candidate && isNounPhrase(candidate.text) && !FIGURE.test(candidate.text));
  if (!phrase) return null;
  const title = createTitle(phrase.text, phrase.isComplete ? "phrase" : "fragment", passage);
  const isVague =
    !phrase.isComplete && title.categories.length === 0 && countContentWords(phrase.text) < 2;
  if (isVague) return null;
  return title.isBroad && !phrase.isComplete ? markAsSpecial(title) : title;
}

/** The heading over a schedule's figure is often a salutation or the insurer's name. */
function findSubjectTitle(passage: Passage): ItemTitle | null {
  const title = findNameTitle(passage, passage.clause.subject);
  return title && (passage.documentKind !== "schedule" || title.categories.length > 0)
    ? title
    : null;
}

/** "Young driver excess" names its figure, while "Your excess" doesn't. */
function findExcessHeadingTitle(passage: Passage): ItemTitle | null {
  const heading = passage.clause.headingPath.at(-1) ?? "";
  return NAMED_EXCESS.test(heading) && countContentWords(heading) > 1
    ? findNameTitle(passage, heading)
    : null;
}

/** Titles a figure by its heading, or by a benefit that its sentence mentions. */
function findContextTitle(
  passage: Passage,
  amount: ClauseAmount,
  { before, after }: AmountSentence,
): ItemTitle | null {
  const { clause, product } = passage;
  const isNarrow =
    amount.meaning === "limit" &&
    (REDUCED_LIMIT.test(before) ||
      countContentWords(before + (FIRST_PHRASE.exec(after)?.[0] ?? "")) >
        MAX_PLAIN_LIMIT_WORD_COUNT);
  const benefit =
    findMainBenefit(after, product, clause.headingPath) ??
    findMainBenefit(before, product, clause.headingPath);
  const title =
    (amount.meaning === "excess" ? findExcessHeadingTitle(passage) : null) ??
    findSubjectTitle(passage) ??
    (benefit && createCategoryTitle(benefit.category));
  if (title) return { ...(isNarrow ? markAsSpecial(title) : title), titleSource: "category" };
  if (amount.meaning === "excess" && CONDITIONAL_EXCESS.test(before))
    return createTitle("Additional", "fallback", passage);
  const isLimit = isStatedLimit(clause.quote.text, amount) && clause.headingRole !== "other";
  return isLimit
    ? createTitle(isNarrow ? "Other limit" : "Claim limit", "fallback", passage)
    : null;
}

/** A row is named by its header, unless that is a driver or a date and a column names the figure. */
export function findRowAmountTitle(passage: Passage, amount: ClauseAmount): ItemTitle | null {
  const { clause, product } = passage;
  const label = applyRewrites(clause.label ?? "", ROW_TITLE_REWRITES);
  if (BASIS_LABEL.test(label)) return findSubjectTitle(passage);
  const namesCover = (text: string): boolean => matchCategories(text, product).length > 0;
  if (!namesCover(label) && !EXCESS_WORD.test(label)) {
    const labelColumn = clause.cells[0]?.header ?? "";
    const column = amount.cell?.header ?? "";
    if (amount.meaning === "excess" && namesCover(labelColumn))
      return findNameTitle(passage, labelColumn);
    if (FIGURE.test(label) && (EXCESS_WORD.test(column) || LIMIT_WORD.test(column)))
      return findNameTitle(passage, column);
  }
  return findNameTitle(passage, label) ?? findSubjectTitle(passage);
}

/** `benefitTitle` is the title of the cover that the same passage grants. */
export function findProseAmountTitle(
  passage: Passage,
  amount: ClauseAmount,
  benefitTitle: ItemTitle | null,
): ItemTitle | null {
  const { quote, label, amounts } = passage.clause;
  const sentence = findAmountSentence(quote.text, amount);
  const sentenceOffset = amount.startOffset - sentence.before.length;
  const earlierAmounts = amounts.filter(
    ({ meaning, startOffset }) => meaning === amount.meaning && startOffset < amount.startOffset,
  );
  const name =
    benefitTitle ?? (countContentWords(label ?? "") > 0 ? findNameTitle(passage, label) : null);
  const objectTitle = findObjectTitle(passage, sentence);
  if (name && earlierAmounts.length === 0 && (sentenceOffset === 0 || !objectTitle)) {
    // A benefit that is only mentioned, far before the figure, may not be what the figure limits.
    return name.titleSource === "category" && amount.startOffset > MAX_MENTION_DISTANCE
      ? markAsSpecial(name)
      : name;
  }
  if (objectTitle) return objectTitle;
  // "£1,000 an item, up to £5,000" gives two figures for one thing.
  const firstOfSentence = earlierAmounts.find(({ startOffset }) => startOffset >= sentenceOffset);
  return (
    (firstOfSentence && findProseAmountTitle(passage, firstOfSentence, benefitTitle)) ??
    (name ? markAsSpecial(name) : findContextTitle(passage, amount, sentence))
  );
}

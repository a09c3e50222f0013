import { sliceSpan } from "../../layout/spans.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { CROSS_REFERENCE, INLINE_EXCLUSION, QUALIFIER } from "../../lexicon/item-wording.ts";
import { PROMISE_OPENING } from "../../lexicon/promise-wording.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { toContextSpan } from "../clauses/quote-context.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { getDescription } from "./description.ts";
import { formatDetail } from "./detail-line.ts";
import { markAsPartial, nameExclusion } from "./exclusion-titles.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import type { ItemTitle } from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { removeCausation, removePromise, toSentenceCase } from "./plain-text.ts";
import { containsQuote } from "./quote-ranges.ts";

const MIN_LISTED_WEIGHT = 5;
const MAX_SCOPE_LENGTH = 32;
/** A longer title is not repeated after its lead-in. */
const MAX_REPEATED_LENGTH = 24;

const PREPOSITION_ENDING = /\b(of|by|to|from|with): $/;

function describeExclusion({ clause, text, leadIn }: Passage, title: ItemTitle): string {
  const statement = clause.label ? getDescription(text, clause.label) : text;
  const cause =
    title.titleSource === "category" ? removeCausation(removePromise(statement)) : statement;
  const description = getDescription(cause, title.title);
  if (leadIn === "") return description;
  // The lead-in narrows the entry: "Smoke damage caused by smog".
  const isRepeated =
    description === "" && text.length > MAX_REPEATED_LENGTH && PREPOSITION_ENDING.test(leadIn);
  return removeCausation(leadIn).replace(PREPOSITION_ENDING, "$1 ") + (isRepeated ? "this" : text);
}

/** A long section name gives way to the plain titles of the benefits that it names. */
function shortenScope(scope: string, { product, clause }: Passage): string {
  if (scope.length <= MAX_SCOPE_LENGTH) return scope;
  const [first, second, third] = new Set(
    matchCategories(scope, product, clause.headingPath).map(({ title }) => title),
  );
  const names = second ? `${first} and ${third ? "more" : second}` : (first ?? scope);
  return names.length < scope.length ? toSentenceCase(names) : scope;
}

function buildProseItem(passage: Passage, title: ItemTitle, scope: string | null): ItemDraft {
  const { text, product } = passage;
  const isScoped =
    scope !== null &&
    scope !== title.title &&
    (passage.documentKind === "booklet" || matchCategories(scope, product).length > 0);
  return createItemDraft(passage, title, {
    kind: "excluded",
    detail: formatDetail(describeExclusion(passage, title)),
    scopes: isScoped ? [shortenScope(scope, passage)] : [],
    isPartial: isScoped || !title.isBroad || QUALIFIER.test(text),
  });
}

function statesExclusion({ clause, text, isListOpener }: Passage): boolean {
  const { role, roleSource, form, separator, quote } = clause;
  if (role !== "exclusion" || form === "continuation" || isListOpener) return false;
  if (form === "table_row" && roleSource === "table") return false;
  // The later part of a long paragraph explains its first part.
  const isLaterPart = separator === " " && quote.context.at(-1)?.role !== "table_header";
  if (isLaterPart && isFullSentence(text) && findSentenceRole(text) === null) return false;
  const [firstSentence = ""] = splitSentenceTexts(text);
  return countContentWords(text) > 0 && !CROSS_REFERENCE.test(firstSentence);
}

function isWorthListing(
  { clause, text, isAbsorbed, documentKind }: Passage,
  { title, categories, titleSource }: ItemTitle,
): boolean {
  if (title === "") return false;
  // An entry of another item's list is an item too when it is a well-known exclusion.
  if (isAbsorbed) {
    return (
      clause.form === "list_item" &&
      categories.some(({ isCircumstance, weight }) => isCircumstance && weight >= MIN_LISTED_WEIGHT)
    );
  }
  if (titleSource !== "fallback") return true;
  if (documentKind === "summary" && clause.roleSource === "wording") return true;
  if (clause.headingRole === "condition") return false;
  if (clause.form === "list_item") return true;
  return clause.roleSource === "heading"
    ? isNounPhrase(text)
    : clause.headingRole === "exclusion" || clause.subject !== null || PROMISE_OPENING.test(text);
}

/** "Theft" can't be excluded as a whole from a policy that covers theft. */
function reconcileWithCover(draft: ItemDraft, coveredDrafts: ItemDraft[]): ItemDraft {
  const isCovered = coveredDrafts.some(
    ({ title, categories, isBroad }) =>
      title === draft.title ||
      (draft.isBroad &&
        isBroad &&
        categories.some(
          (category) => !category.isCircumstance && category.title === draft.categories[0]?.title,
        )),
  );
  return isCovered && !draft.categories[0]?.isCircumstance
    ? { ...draft, ...markAsPartial(draft), isPartial: true }
    : draft;
}

/** Reads "but not carpets" in "Fixed floor coverings, but not carpets" as a passage of its own. */
function findInlineExclusion(passage: Passage, coveredDrafts: ItemDraft[]): Passage | null {
  const { clause } = passage;
  const match =
    clause.role === "cover" && clause.form !== "table_row"
      ? INLINE_EXCLUSION.exec(clause.quote.text)
      : null;
  const cover = match && coveredDrafts.find(({ quote }) => containsQuote(quote, clause.quote));
  if (!match || !cover) return null;
  const leadIn = toContextSpan(sliceSpan(clause.quote, 0, match.index), "lead_in");
  const quote = {
    ...sliceSpan(clause.quote, match.index, match.index + match[0].length),
    context: [...clause.quote.context, leadIn],
  };
  return {
    ...passage,
    clause: {
      ...clause,
      quote,
      role: "exclusion",
      roleSource: "wording",
      label: null,
      subject: cover.title,
    },
    quote,
    text: quote.text,
    leadIn: "",
    isAbsorbed: false,
    isListOpener: false,
  };
}

export function buildExcludedItems(passages: Passage[], coveredDrafts: ItemDraft[]): ItemDraft[] {
  const inlineExclusions = passages.flatMap(
    (passage) => findInlineExclusion(passage, coveredDrafts) ?? [],
  );
  return [...passages, ...inlineExclusions].filter(statesExclusion).flatMap((passage) => {
    const { title, scope } = nameExclusion(passage);
    if (!isWorthListing(passage, title)) return [];
    return reconcileWithCover(buildProseItem(passage, title, scope), coveredDrafts);
  });
}

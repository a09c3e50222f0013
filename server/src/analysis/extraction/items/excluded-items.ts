import { sliceSpan } from "../../layout/spans.ts";
import { matchCategories, namesOnlyCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import {
  CROSS_REFERENCE,
  INLINE_EXCLUSION,
  INNER_EXCLUSION,
  PROMISE_OPENING,
  QUALIFIER,
} from "../../lexicon/item-wording.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { readSubject } from "../clauses/labels.ts";
import { toContextSpan } from "../clauses/quote-context.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { getDescription } from "./details.ts";
import { findHeadPhrase, formatName } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import {
  createCategoryTitle,
  createTitle,
  type ItemTitle,
  markAsPartial,
  namesBenefit,
} from "./item-titles.ts";
import type { Passage } from "./passages.ts";
import { formatDetail } from "./plain-text.ts";
import { containsQuote } from "./quote-ranges.ts";

const MIN_LISTED_WEIGHT = 5;
/** A longer phrase gives way to the title of a circumstance that it names. */
const MAX_SHORT_TITLE_LENGTH = 56;
/** A circumstance that a long clause mentions later than this is not what the clause is about. */
const MAX_CIRCUMSTANCE_OFFSET = 220;

const VERB_OPENING =
  /^(?:being )?(?:\w+ed|driven|taken|left|made) (?:by|for|as|in|to|on|with|without)\b|^\w+ed$|^(?:left|suffers|participates|takes|acts|rides|travels|engages|fails|commits|uses|drives)\b/i;
const DEFINITION_VERB = /\bmeans\b/;

function findOwnTitle(passage: Passage, statement: string): ItemTitle | null {
  const phrase = findHeadPhrase(statement.replace(INNER_EXCLUSION, ""));
  const wholeTitle = phrase?.isComplete ? createTitle(phrase.text, "phrase", passage) : null;
  const readsWell =
    wholeTitle &&
    !VERB_OPENING.test(wholeTitle.title) &&
    (wholeTitle.title.length <= MAX_SHORT_TITLE_LENGTH || namesBenefit(wholeTitle));
  if (readsWell) return wholeTitle;
  const [sentence = ""] = splitSentenceTexts(statement.slice(0, MAX_CIRCUMSTANCE_OFFSET));
  const circumstances = matchCategories(
    sentence.split(/\b(?:unless|except)\b/i, 1)[0] ?? "",
    passage.product,
  ).filter(({ isCircumstance }) => isCircumstance);
  if (circumstances[0])
    return { ...createCategoryTitle(circumstances[0]), categories: circumstances };
  return wholeTitle ?? (phrase && markAsPartial(createTitle(phrase.text, "fragment", passage)));
}

/** Returns the title, and the benefit that the exclusion is confined to. */
function nameExclusion(passage: Passage): { title: ItemTitle; scope: string | null } {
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
    nameTitle?.categories[0]?.isCircumstance === false;
  if (nameTitle && !isBenefitLabel) return { title: nameTitle, scope: subject };
  const scope = name ?? subject;
  const ownTitle = findOwnTitle(passage, statement);
  if (ownTitle) return { title: ownTitle, scope };
  const title = scope
    ? markAsPartial(createTitle(scope, "fallback", passage))
    : createTitle("Certain claims", "fallback", passage);
  return { title, scope: null };
}

function buildProseItem(passage: Passage): ItemDraft {
  const { clause, text, product } = passage;
  const { title, scope } = nameExclusion(passage);
  const description = getDescription(
    clause.label ? getDescription(text, clause.label) : text,
    title.title,
  );
  const isScoped =
    scope !== null &&
    scope !== title.title &&
    (passage.documentKind === "booklet" || matchCategories(scope, product).length > 0);

  return createItemDraft(passage, title, {
    kind: "excluded",
    detail: formatDetail(
      passage.leadIn && (title.titleSource !== "category" || !VERB_OPENING.test(text))
        ? passage.leadIn + text
        : description,
    ),
    scopes: isScoped ? [scope] : [],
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
  { clause, text, isAbsorbed }: Passage,
  { categories, titleSource }: ItemDraft,
): boolean {
  // An entry of another item's list is an item too when it is a well-known exclusion.
  if (isAbsorbed) {
    return (
      clause.form === "list_item" &&
      categories.some(({ isCircumstance, weight }) => isCircumstance && weight >= MIN_LISTED_WEIGHT)
    );
  }
  if (titleSource !== "fallback") return true;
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
    const draft = buildProseItem(passage);
    return isWorthListing(passage, draft) ? reconcileWithCover(draft, coveredDrafts) : [];
  });
}

import { LIMIT_WORD, namesExcess } from "../../lexicon/amount-cues.ts";
import { findMainBenefit, matchCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { CROSS_REFERENCE, QUALIFIER } from "../../lexicon/item-wording.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { findCellStatus, TIER_NAME } from "../../lexicon/table-cues.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import { readSubject } from "../clauses/labels.ts";
import { describeCellAmount, getDescription } from "./details.ts";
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

const BARE_STATUS = /^(?:yes|on|included|covered|insured|selected|optional)\.?$/i;
const COST_SHARE = /co-?insurance|co-?pay/i;
const PURPOSE_OR_CONDITION =
  /,? (?:if|when|while|that|which|following|caused|to (?!your|the|an?\b|other)(?=\w+ \w))\b/;
const SITUATION = /^(?:if|when|while|whilst|where|in|during|after|as)\b/i;

function describeRow({ amounts, cells }: Clause): string {
  const limits = amounts.filter(
    ({ meaning, cell, kind }) => meaning === "limit" && cell && kind !== "percentage",
  );
  const valueTexts = cells
    .slice(1)
    .map(({ text }) => text)
    .filter((text) => findCellStatus(text) === "included");
  const [ownShare = "", outOfNetworkShare = ""] = valueTexts;
  if (COST_SHARE.test(ownShare)) {
    const hasNetworks =
      outOfNetworkShare !== "" && cells.some(({ header }) => /network/i.test(header));
    return formatDetail(
      hasNetworks
        ? `In network: ${ownShare}. Out of network: ${outOfNetworkShare}`
        : `You pay ${ownShare}`,
    );
  }
  const [limit] = limits;
  if (!limit) return BARE_STATUS.test(ownShare) ? "" : formatDetail(ownShare);
  const dependsOnTier = limits.some(
    ({ cell, tiers }) => tiers.length > 0 && cell?.text !== limit.cell?.text,
  );
  return dependsOnTier ? "The limit depends on your cover level" : describeCellAmount(limit);
}

function buildRowItem(passage: Passage): ItemDraft | null {
  const { role, roleSource, label, amounts } = passage.clause;
  // A declarations page shows bought cover by its deductible and its premium.
  const hasPremium = amounts.some(({ meaning, cell }) => meaning === "other" && cell);
  const isCover = role === "cover" || role === "limit" || (role === "excess" && hasPremium);
  const name = isCover && roleSource === "table" ? formatName(label) : null;
  if (!name || LIMIT_WORD.test(name) || namesExcess(name) || countContentWords(name) === 0)
    return null;
  return createItemDraft(passage, {
    ...createTitle(name, "name", passage),
    kind: "covered",
    detail: describeRow(passage.clause),
  });
}

function findOwnTitle(passage: Passage): ItemTitle | null {
  const { clause, text, product } = passage;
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
  if (fragment?.categories.some(({ isCircumstance }) => !isCircumstance)) return fragment;
  const benefit = findMainBenefit(text.split(QUALIFIER, 1)[0] ?? "", product, clause.headingPath);
  if (!benefit) return fragment;
  return benefit.listText
    ? createTitle(toSentenceCase(benefit.listText), "category", passage)
    : createCategoryTitle(benefit.category);
}

/** Tells a statement of cover from the explanations that stand under the same heading. */
function statesCover({ clause, text, isListOpener }: Passage): boolean {
  const isExplanation =
    clause.form === "paragraph" && clause.roleSource === "heading" && isFullSentence(text);
  return !isListOpener && !isExplanation && !CROSS_REFERENCE.test(text);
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

/**
 * A benefit's heading titles its first promise. The later ones spell that benefit out, so they
 * are items only when they have a name, a limit or a category of their own.
 */
function buildBenefitItems(passages: Passage[], isSummary: boolean): ItemDraft[] {
  const [first] = passages;
  const subject = first?.clause.subject ?? null;
  const name = subject && !TIER_NAME.test(subject) ? formatName(subject) : null;
  const benefitTitle = first && name ? createTitle(name, "name", first) : null;
  const isBareList =
    first?.clause.form === "list_item" &&
    first.clause.roleSource !== "wording" &&
    passages.length > 1;
  const opening =
    benefitTitle && (!isBareList || benefitTitle.categories.length > 0)
      ? (passages.find(
          ({ clause }) => !isBareList && !clause.label && clause.roleSource !== "heading",
        ) ?? first)
      : undefined;
  return passages.flatMap((passage) => {
    const { clause } = passage;
    const labelTitle = findLabelTitle(passage);
    if (labelTitle && (clause.parentIndex === null || labelTitle.categories.length > 0 || !opening))
      return createProseItem(passage, labelTitle);
    if (benefitTitle && passage === opening)
      return createProseItem(
        isBareList ? passage : quoteWithElaboration(passage, passages),
        benefitTitle,
      );
    if (labelTitle) return [];
    const ownTitle = statesCover(passage) ? findOwnTitle(passage) : null;
    if (!ownTitle) return [];
    const isBenefit =
      ownTitle.categories.some(
        (category) => !category.isCircumstance && !benefitTitle?.categories.includes(category),
      ) || clause.amounts.some(({ meaning }) => meaning === "limit");
    const isListed = isSummary || (clause.form === "list_item" && (!opening || isBareList));
    return isBenefit || isListed ? createProseItem(passage, ownTitle) : [];
  });
}

/** A section that names a benefit covers it, even when its first paragraph has no promise. */
function opensBenefitSection({ clause, product }: Passage, previous: Passage | undefined): boolean {
  return (
    clause.role === "other" &&
    clause.sectionIndex !== previous?.clause.sectionIndex &&
    clause.headingPath.some((heading) => /^section/i.test(heading)) &&
    matchCategories(clause.subject ?? "", product).some(({ isCircumstance }) => !isCircumstance)
  );
}

/** `summaryDocumentIds` are the documents short enough that each of their statements is an item. */
export function buildCoveredItems(
  passages: Passage[],
  summaryDocumentIds: Set<string>,
): ItemDraft[] {
  const rowItems: ItemDraft[] = [];
  const passagesByBenefit = new Map<string, Passage[]>();
  for (const [index, passage] of passages.entries()) {
    const { role, form, subject, sectionIndex } = passage.clause;
    if (form === "table_row") {
      rowItems.push(...[buildRowItem(passage) ?? []].flat());
    } else if (
      (role === "cover" && !passage.isAbsorbed) ||
      opensBenefitSection(passage, passages[index - 1])
    ) {
      const key = `${sectionIndex} ${subject}`;
      passagesByBenefit.set(key, [...(passagesByBenefit.get(key) ?? []), passage]);
    }
  }
  return [
    ...rowItems,
    ...[...passagesByBenefit.values()].flatMap((group) =>
      buildBenefitItems(
        group,
        group.every(({ quote }) => summaryDocumentIds.has(quote.documentId)),
      ),
    ),
  ];
}

import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import { QUALIFIER } from "../../lexicon/item-wording.ts";
import { readSubject } from "../clauses/labels.ts";
import { describeStatement } from "./details.ts";
import { findHeadPhrase } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft, type ItemWording } from "./item-draft.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import type { Passage } from "./passages.ts";
import { countContentWords, formatDetail } from "./plain-text.ts";

const PARTIAL_SUFFIX = ", in some cases";

/** A title that drops narrowing words says so, so that it doesn't read as the whole cover. */
function chooseTitle(
  { clause, text }: Passage,
  categories: CoverageCategory[],
): ItemWording | null {
  const labelTitle =
    clause.label && readSubject(clause.label) && findHeadPhrase(clause.label)?.text;
  if (labelTitle) return { title: labelTitle, titleSource: "label" };
  const phrase = findHeadPhrase(text);
  if (phrase?.isComplete) return { title: phrase.text, titleSource: "phrase" };
  const circumstance = categories.find(({ isCircumstance }) => isCircumstance);
  if (circumstance) return { title: circumstance.title, titleSource: "category" };
  if (phrase) return { title: phrase.text + PARTIAL_SUFFIX, titleSource: "fragment" };
  const subject = findHeadPhrase(clause.subject ?? "")?.text ?? categories[0]?.title;
  return subject ? { title: subject + PARTIAL_SUFFIX, titleSource: "subject" } : null;
}

function buildProseItem(passage: Passage, product: Product): ItemDraft | null {
  const { clause, text } = passage;
  const categories = matchCategories(
    text.split(QUALIFIER, 1)[0] || text,
    product,
    clause.headingPath,
  );
  const wording = chooseTitle(passage, categories);
  if (!wording || countContentWords(text) === 0) return null;
  const description = describeStatement(text, clause.label ?? wording.title);
  const scope =
    wording.titleSource === "subject" ? null : findHeadPhrase(clause.subject ?? "")?.text;
  const scopedDescription = description ? `${scope}: ${description}` : `Applies to: ${scope}`;
  return createItemDraft(passage, {
    ...wording,
    kind: "excluded",
    detail: scope ? formatDetail(scopedDescription) : description,
    categories:
      wording.titleSource === "category"
        ? categories.filter(({ isCircumstance }) => isCircumstance)
        : matchCategories(wording.title, product, clause.headingPath),
    isPartial:
      clause.subject !== null ||
      wording.title.endsWith(PARTIAL_SUFFIX) ||
      QUALIFIER.test(text) ||
      countContentWords(wording.title) > 3,
  });
}

function buildRowItem(passage: Passage, product: Product): ItemDraft | null {
  const { label, excludedTiers, headingPath } = passage.clause;
  const title = findHeadPhrase(label ?? "")?.text;
  if (!title) return null;
  return createItemDraft(passage, {
    kind: "excluded",
    title,
    titleSource: "label",
    detail:
      excludedTiers.length > 0 ? "Not included at this cover level" : "Not included in this policy",
    categories: matchCategories(title, product, headingPath),
    tiers: excludedTiers,
    isOptional: false,
  });
}

export function buildExcludedItems(passages: Passage[], product: Product): ItemDraft[] {
  return passages.flatMap((passage) => {
    const { role, roleSource, form, excludedTiers } = passage.clause;
    if (form === "table_row" && roleSource === "table") {
      return role === "exclusion" || excludedTiers.length > 0
        ? (buildRowItem(passage, product) ?? [])
        : [];
    }
    const isExclusion = role === "exclusion" && !passage.isAbsorbed && !passage.isListOpener;
    return isExclusion ? (buildProseItem(passage, product) ?? []) : [];
  });
}

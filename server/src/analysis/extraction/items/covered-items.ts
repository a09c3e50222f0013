import { LIMIT_WORD } from "../../lexicon/amount-cues.ts";
import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import { QUALIFIER } from "../../lexicon/item-wording.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import { readSubject } from "../clauses/labels.ts";
import { describeCellAmount, describeStatement } from "./details.ts";
import { findHeadPhrase } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft, type ItemWording } from "./item-draft.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import type { Passage } from "./passages.ts";

function matchBenefits(text: string, clause: Clause, product: Product): CoverageCategory[] {
  const promise = text.split(QUALIFIER, 1)[0] ?? "";
  return matchCategories(promise, product, clause.headingPath).filter(
    ({ isCircumstance }) => !isCircumstance,
  );
}

function buildRowItem(passage: Passage, product: Product): ItemDraft | null {
  const { clause } = passage;
  const title = findHeadPhrase(clause.label ?? "")?.text;
  if (!title || clause.roleSource !== "table" || LIMIT_WORD.test(title) || title.endsWith("?"))
    return null;
  const limits = clause.amounts.filter(({ meaning, cell }) => meaning === "limit" && cell);
  const [limit] = limits;
  const isTiered = limits.some(({ value, tiers }) => tiers.length > 0 && value !== limit?.value);
  const limitDetail = isTiered
    ? "The limit depends on your cover level"
    : limit && describeCellAmount(limit);
  return createItemDraft(passage, {
    kind: "covered",
    title,
    titleSource: "label",
    detail: limitDetail ?? describeStatement(passage.text, title),
    categories: matchCategories(clause.label ?? "", product, clause.headingPath),
  });
}

/** The first promise under a benefit's heading takes that heading as its title. */
function chooseTitle(
  passage: Passage,
  benefits: CoverageCategory[],
  isFirstOfSubject: boolean,
): ItemWording | null {
  const { label, subject, form, roleSource } = passage.clause;
  const name = (label && readSubject(label)) ?? (isFirstOfSubject ? subject : null);
  const nameTitle = name && findHeadPhrase(name)?.text;
  if (nameTitle) return { title: nameTitle, titleSource: "label" };
  if (passage.isListOpener || (form === "paragraph" && roleSource === "heading")) return null;
  const phrase = findHeadPhrase(passage.text);
  if (phrase?.isComplete) return { title: phrase.text, titleSource: "phrase" };
  if (benefits[0]) return { title: benefits[0].title, titleSource: "category" };
  return phrase && form === "list_item" ? { title: phrase.text, titleSource: "fragment" } : null;
}

function buildProseItem(
  passage: Passage,
  product: Product,
  isFirstOfSubject: boolean,
): ItemDraft | null {
  const { clause, text } = passage;
  const benefits = matchBenefits(text, clause, product);
  const wording = chooseTitle(passage, benefits, isFirstOfSubject);
  if (!wording) return null;
  const titleCategories =
    wording.titleSource === "category"
      ? benefits.slice(0, 1)
      : matchCategories(wording.title, product, clause.headingPath);
  return createItemDraft(passage, {
    ...wording,
    kind: "covered",
    detail: describeStatement(text, clause.label ?? wording.title),
    categories: titleCategories,
  });
}

export function buildCoveredItems(passages: Passage[], product: Product): ItemDraft[] {
  const titledSubjects = new Set<string>();
  return passages.flatMap((passage) => {
    const { role, form, subject, sectionIndex } = passage.clause;
    if (form === "table_row") {
      return role === "cover" || role === "limit" ? (buildRowItem(passage, product) ?? []) : [];
    }
    if (role !== "cover" || passage.isAbsorbed) return [];
    const subjectKey = `${sectionIndex} ${subject}`;
    const isFirstOfSubject = !titledSubjects.has(subjectKey);
    titledSubjects.add(subjectKey);
    return buildProseItem(passage, product, isFirstOfSubject) ?? [];
  });
}

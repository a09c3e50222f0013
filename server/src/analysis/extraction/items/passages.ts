import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { groupBy } from "../../group-by.ts";
import type { PageText } from "../../layout/layout.types.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { LEAD_IN_END } from "../../lexicon/role-cues.ts";
import type { Quote } from "../../quote.types.ts";
import { getProduct } from "../clauses/apply-schedule.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { removePromise, trimListEnding } from "./plain-text.ts";
import { extendQuote, fitsInOneQuote } from "./quote-ranges.ts";

const MAX_LEAD_IN_LENGTH = 90;
/** Bounds the time that titles and details take on a list that runs for pages. */
const MAX_TEXT_LENGTH = 1500;

/** A lead-in whose list items are each a peril, a benefit or an exclusion of their own. */
const OPEN_LEAD_IN =
  /\b(?:caused by|(?:arising|resulting)(?: \w+){0,3} (?:from|out of)|result of|due to|event of|the following|these|below|as follows|towards|plus)\b[^,;]{0,40}$/i;
const LIST_ANNOUNCEMENT = /following|\bmeans$/;
/** A list item that can't be read without its lead-in: "to gates, fences or hedges". */
const DEPENDENT_OPENING =
  /^(?:to|by|from|of|in|on|at|for|while|whilst|if|when|where|that|which|who|caused|arising|resulting|due|incurred|as a|unless|after|during|because|occurring)\b/i;

/** A statement as the summary reads it: a clause, or a lead-in together with its list. */
export interface Passage {
  clause: Clause;
  product: Product;
  pageText: string;
  /** A `summary` is short enough that each of its statements is an item. */
  documentKind: "booklet" | "summary" | "schedule";
  quote: Quote;
  /** The whole statement, with the lead-in, list or continuation that completes it. */
  text: string;
  /** The words of the lead-in that narrow a list item: "Smoke damage caused by". */
  leadIn: string;
  /** True when the list under the clause gives passages of its own. */
  isListOpener: boolean;
  /** True when an earlier passage's quote and text already hold this clause. */
  isAbsorbed: boolean;
}

function getLastSentence({ quote }: Clause): string {
  return splitSentenceTexts(quote.text).at(-1) ?? "";
}

function opensList(clause: Clause): boolean {
  const leadIn = getLastSentence(clause);
  const wordCount = countContentWords(leadIn);
  const isOneWordName = wordCount === 1 && clause.label !== null && leadIn === clause.quote.text;
  return wordCount > 1 ? OPEN_LEAD_IN.test(leadIn) : !isOneWordName;
}

function readNarrowingLeadIn(parent: Clause | undefined, product: Product): string {
  const leadIn = parent ? trimListEnding(removePromise(getLastSentence(parent))) : "";
  const namesBenefit = parent?.subject === null && matchCategories(leadIn, product).length > 0;
  const isTelling =
    leadIn.length <= (namesBenefit ? MAX_LEAD_IN_LENGTH : MAX_LEAD_IN_LENGTH / 2) &&
    !LIST_ANNOUNCEMENT.test(leadIn) &&
    countContentWords(leadIn) > 0 &&
    LEAD_IN_END.test(parent?.quote.text ?? "");
  return isTelling ? `${leadIn}: ` : "";
}

/** Returns the clauses right after `clause` that depend on it and fit into one quote with it. */
function findQuotableDependents(clause: Clause, clauses: Clause[]): Clause[] {
  const dependents: Clause[] = [];
  for (let next = clauses[clause.index + 1]; next; next = clauses[next.index + 1]) {
    const fits =
      (next.parentIndex ?? -1) >= clause.index &&
      next.role === clause.role &&
      fitsInOneQuote(clause.quote, next.quote);
    if (!fits) break;
    dependents.push(next);
  }
  return dependents;
}

/** Returns one passage per clause, in reading order. */
export function buildPassages(clauses: Clause[], pages: PageText[], facts: PolicyFacts): Passage[] {
  const product = getProduct(facts);
  const documentKinds = new Map(
    facts.documents.map(({ documentId, kinds }) => [
      documentId,
      (["booklet", "summary"] as const).find((kind) => kinds.includes(kind)),
    ]),
  );
  const childrenByParent = groupBy(clauses, ({ parentIndex }) => parentIndex);
  const pageTexts = new Map(
    pages.map(({ documentId, page, text }) => [`${documentId} ${page}`, text]),
  );
  const absorbedIndexes = new Set<number>();

  function readWithDependents(clause: Clause): string {
    const children = childrenByParent.get(clause.index) ?? [];
    const list = children.map((child) => trimListEnding(readWithDependents(child))).join("; ");
    return list ? `${clause.quote.text} ${list}` : clause.quote.text;
  }

  function readLeadIn(clause: Clause): string {
    const parent = clauses[clause.parentIndex ?? -1];
    if (
      !parent ||
      clause.form !== "list_item" ||
      clause.roleSource === "wording" ||
      !DEPENDENT_OPENING.test(clause.quote.text)
    )
      return "";
    const leadIn = getLastSentence(parent);
    return leadIn.endsWith(".") || removePromise(leadIn).length > MAX_LEAD_IN_LENGTH
      ? ""
      : `${readLeadIn(parent)}${trimListEnding(removePromise(leadIn))} `.trimStart();
  }

  return clauses.map((clause) => {
    const hasList = childrenByParent.get(clause.index)?.some(({ form }) => form === "list_item");
    const isListOpener = hasList === true && opensList(clause);
    const isAbsorbed = absorbedIndexes.has(clause.index) || clause.form === "continuation";
    const dependents = isAbsorbed ? [] : findQuotableDependents(clause, clauses);
    if (!isListOpener) for (const { index } of dependents) absorbedIndexes.add(index);
    const pageText = pageTexts.get(`${clause.quote.documentId} ${clause.quote.page}`) ?? "";
    const ownOpening = readLeadIn(clause);
    const endOffset = dependents.at(-1)?.quote.endOffset;
    return {
      clause,
      product,
      pageText,
      documentKind: documentKinds.get(clause.quote.documentId) ?? "schedule",
      quote: endOffset ? extendQuote(clause.quote, endOffset, pageText) : clause.quote,
      text: (ownOpening + readWithDependents(clause)).slice(0, MAX_TEXT_LENGTH),
      leadIn:
        ownOpening === "" && clause.form === "list_item"
          ? readNarrowingLeadIn(clauses[clause.parentIndex ?? -1], product)
          : "",
      isListOpener,
      isAbsorbed,
    };
  });
}

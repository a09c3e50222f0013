import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { splitSentenceTexts } from "../../extraction/clauses/sentences.ts";
import { isFormulaic, trimListEnding } from "../../extraction/items/plain-text.ts";
import { DANGLING_ENDING } from "../../lexicon/item-wording.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { findChildren } from "../clause-relations.ts";
import { findFigures } from "../figures.ts";
import { countFacets, findSubjectMentions } from "../retrieval/mentions.ts";
import type { Search } from "../retrieval/retrieval.types.ts";

const MAX_LISTED_CHILD_COUNT = 4;
/** A figure that the question asks for counts as much as this many matched facets. */
const FIGURE_WEIGHT = 5;

/** A sentence that takes back part of the one before it. */
const QUALIFYING_SENTENCE =
  /^(?:however|but|except|unless|provided|this (?:\w+ )?(?:does|will not|only|applies|is subject))/i;
/** A sentence that makes sense only after the one before it. */
const DEPENDENT_SENTENCE =
  /^(?:however|but|otherwise|instead|if (?:so|not|it|they|you do(?:n['’]t)?,|this|that)|this (?:is|includes|means|will|may|can|does|exclusion|provision)|these|that|it|they|and|or)\b/i;
/** A lead-in whose items are clauses of their own: "We won't pay if:". */
const CONJUNCTION_ENDING = /\b(?:if|when|where|while|that|because)$/i;
/** A lead-in that is true only of its items together: "the lower of:". */
const WHOLE_LIST_ENDING =
  /\b(?:(?:lower|lesser|greater|higher|earlier|later|\w+est|sum|total) of|either|unless|except|as long as|provid(?:ed|ing)(?: that)?|only if|subject to)$/i;
const LIST_CONJUNCTION_ENDING = /\b(?:and|or)$/;
const LOWER_CASE_OPENING = /^[a-z]/;
const COMPLETE_LEAD_IN = /\.$|\b(?:following|follows|below|these|means)\b/;
const RESTATED_LEAD_IN = /^any (?:claim|loss)/i;
/** An item with a verb of its own, which states when an exclusion applies: "your claim arises from…". */
export const CONDITION_CLAUSE =
  /^(?:you (?!\w+ing\b|or |and |no[t ])|(?:(?!that |which |who |if |when |where )[\w'’]+ ){2,6}(?:arises|involves|relates|decides|suffers|fails|occurs|happens)\b)/i;
const LEAD_IN_ENDING = /(?:,? (?:(?:any|one|all|either) of )?the following(?: \w+)?)?\s*[:;–-]*$/;
const TRANSITIVE_ENDING =
  /\b(?:covers?|pay|insure|reimburse|includes?|including|excludes?|against|involving|towards)$/i;
const LABEL_SEPARATOR = /^\s*[:.–—-]+\s+(?=(?:\S+ ){4})/;
const REFERENCE =
  /\b(?:paragraphs?|clauses?|exclusions? [A-Z\d]|item \d+|\d+\.\d+\.\d|above (?:for|if|when)|(?:described|shown|listed|defined|out|the|\d\.|\)) (?:above|below))\b|\s\(?[a-z\d][.)](?:\s|$)/i;

/** Returns the sentence of `text` that has the asked figure and most of the question's subject. */
export function selectSentence(text: string, clause: Clause, search: Search): string {
  const { expectedFigure } = search.question;
  const figures = expectedFigure ? findFigures(clause, expectedFigure) : [];
  const sentences = splitSentenceTexts(text);
  const scores = sentences.map((sentence) => {
    const mentions = findSubjectMentions(sentence, search);
    const literalMentions = mentions.filter((mention) => mention.conceptId === null);
    const hasFigure = figures.some((figure) => sentence.includes(figure.text));
    return countFacets(mentions) + countFacets(literalMentions) + (hasFigure ? FIGURE_WEIGHT : 0);
  });
  return sentences[scores.indexOf(Math.max(...scores))] ?? text;
}

/** Removes a run-in heading when a statement follows it: "Roadside - We will…". */
function removeLabel({ quote: { text }, label }: Clause): string {
  const rest = label && text.startsWith(label) ? text.slice(label.length) : "";
  return LABEL_SEPARATOR.test(rest) ? rest.replace(LABEL_SEPARATOR, "") : text;
}

/** Puts a list item's lead-in before it. Returns null when the two don't read as one sentence. */
function prependLeadIn(item: string | null, leadInText: string): string | null {
  const lastSentence = splitSentenceTexts(leadInText).at(-1) ?? "";
  const leadIn = lastSentence.replace(LEAD_IN_ENDING, "");
  if (item === null || WHOLE_LIST_ENDING.test(leadIn)) return null;
  // One condition is enough to exclude, but cover may need all of them.
  if (CONJUNCTION_ENDING.test(leadIn))
    return findSentenceRole(leadIn) === "cover" ? null : `${leadIn} ${item}`;

  const isSelfContained =
    COMPLETE_LEAD_IN.test(leadIn) ||
    isFullSentence(item) ||
    CONDITION_CLAUSE.test(item) ||
    RESTATED_LEAD_IN.test(item);
  const expectsItem =
    DANGLING_ENDING.test(leadIn) || TRANSITIVE_ENDING.test(leadIn) || isFormulaic(leadIn);
  if (!isSelfContained) return expectsItem ? `${leadIn} ${item}` : null;
  return isFormulaic(leadIn) || (lastSentence.endsWith(".") && isFullSentence(item)) ? item : null;
}

/** Completes a sentence with its list. Returns null when the list is long, nested or missing. */
function appendList(sentence: string, clause: Clause, search: Search): string | null {
  const children = findChildren(clause, search.index);
  if (children.length === 0 || sentence.endsWith("."))
    return sentence.endsWith(":") ? null : sentence;
  const isFlat = children.every(
    (child) =>
      child.parentIndex === clause.index && splitSentenceTexts(child.quote.text).length === 1,
  );
  if (!isFlat || children.length > MAX_LISTED_CHILD_COUNT) return null;

  const items = children.map(({ quote: { text } }) =>
    LIST_CONJUNCTION_ENDING.test(text) ? text : `${trimListEnding(text)};`,
  );
  return trimListEnding(
    [children.length === 1 ? sentence.replace(/:$/, "") : sentence, ...items].join(" "),
  );
}

function isWellFormed(statement: string): boolean {
  const text = trimListEnding(statement);
  return (
    text.split("(").length === text.split(")").length &&
    (statement.endsWith(".") || !DANGLING_ENDING.test(text)) &&
    !text.endsWith("?") &&
    !text.includes(". (") &&
    !REFERENCE.test(statement) &&
    !DEPENDENT_SENTENCE.test(text)
  );
}

/**
 * Reads the clause's most relevant sentence, with the lead-in before it and the list after it.
 * Returns null when that would be a fragment, or would leave out words that change its meaning.
 */
export function readStatement(clause: Clause, search: Search): string | null {
  const isSentenceTail =
    clause.form === "continuation" ||
    (clause.form === "paragraph" && LOWER_CASE_OPENING.test(clause.quote.text));
  if (clause.form === "table_row" || isSentenceTail) return null;
  const text = removeLabel(clause);
  const sentence = selectSentence(text, clause, search);
  const followingText = text.slice(text.indexOf(sentence) + sentence.length).trim();
  if (QUALIFYING_SENTENCE.test(followingText)) return null;

  const leadIns = clause.quote.context.filter(
    (span) => span.role === "lead_in" && text.startsWith(sentence),
  );
  const statement = leadIns
    .map((span) => span.text)
    .reduceRight(
      prependLeadIn,
      followingText === "" ? appendList(sentence, clause, search) : sentence,
    );
  return statement !== null && isWellFormed(statement) ? statement : null;
}

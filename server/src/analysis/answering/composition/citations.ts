import { findAmounts } from "../../extraction/amounts.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import type { Quote, TextRange } from "../../quote.types.ts";
import type { AnswerCitation, DefinedTerm } from "../answering.types.ts";
import { findDefinitions } from "../defined-terms.ts";
import { findFigures } from "../figures.ts";
import { findSubjectMentions } from "../retrieval/mentions.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Source } from "./composition.types.ts";
import { createSources, hasOverlap } from "./sources.ts";

const MAX_DEFINED_TERM_COUNT = 4;

/** Sorts `ranges` and joins those that overlap or are one space apart. */
function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { startOffset, endOffset } of ranges.toSorted(
    (left, right) => left.startOffset - right.startOffset,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous && startOffset <= previous.endOffset + 1)
      previous.endOffset = Math.max(previous.endOffset, endOffset);
    else mergedRanges.push({ startOffset, endOffset });
  }
  return mergedRanges;
}

/** Highlights the words that match the question, and the figures that the answer states. */
function findHighlights(quote: Quote, answerText: string, search: Search): TextRange[] {
  const amounts = findAmounts(quote.text);
  const figures = [
    ...amounts,
    ...findFigures({ quote, amounts }, search.question.expectedFigure ?? "duration"),
  ];
  const statedFigures = figures.filter(({ text }) => answerText.includes(text.replace(".00", "")));
  return mergeRanges([...findSubjectMentions(quote.text, search), ...statedFigures]);
}

/** Returns the first occurrence of each defined term, other than the one that `quote` defines. */
function findDefinedTerms(quote: Quote, { index }: Search): DefinedTerm[] {
  const tokens = tokenizeText(quote.text);
  const definedTerms: DefinedTerm[] = [];
  for (const { value, startIndex, endIndex } of findDefinitions(tokens, index.definitions)) {
    const startOffset = tokens[startIndex]?.startOffset ?? 0;
    const endOffset = tokens[endIndex - 1]?.endOffset ?? 0;
    const isRedundant = definedTerms.some(
      (earlier) => earlier.term === value.term || earlier.endOffset > startOffset,
    );
    const [source] = createSources([value.clause], [], index);
    if (source && !isRedundant && !hasOverlap(source.quote, quote)) {
      definedTerms.push({ term: value.term, definition: source.quote, startOffset, endOffset });
    }
  }
  return definedTerms.slice(0, MAX_DEFINED_TERM_COUNT);
}

export function createCitation(
  { quote, role }: Source,
  answerText: string,
  search: Search,
): AnswerCitation {
  return {
    policyId: search.profile.id,
    quote,
    role,
    highlights: findHighlights(quote, answerText, search),
    definedTerms: findDefinedTerms(quote, search),
    isFromPreviousVersion: search.index.previousDocumentIds.has(quote.documentId),
  };
}

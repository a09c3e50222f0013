import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import type { DraftBlock } from "./draft-block.ts";
import { findGenericRole, isSectionTitle } from "./heading-text.ts";
import { isUppercase } from "./text-patterns.ts";

const MAX_SAME_LEVEL_SIZE_RATIO = 1.07;
/** The fixed questions of an insurance product information document. They are all on one level. */
const SUMMARY_QUESTION =
  /^(?:what is this type of insurance|what is (?:not )?insured|are there any restrictions on cover(?:age)?|where am i covered|what are my obligations|when and how do i pay|when does the cover start and end|how do i cancel the (?:contract|policy)) ?\?/i;

export interface OpenHeading {
  block: DraftBlock;
  /** Null for a heading that names a subject. */
  genericRole: ClauseRole | null;
  isSummaryQuestion: boolean;
  /** Equal for headings with the same numbering, case, weight and colour. */
  style: string;
  /** Orders headings of one size: the higher one is the outer one. */
  prominence: number;
}

export function describeHeading(block: DraftBlock): OpenHeading {
  const isSection = isSectionTitle(block.text);
  const isCapitalized = isUppercase(block.text);
  const { isBold = false, color = null } = block.lines[0] ?? {};
  const numbering = isSection ? block.text.slice(0, 4).toLowerCase() : block.marker?.style;
  return {
    block,
    genericRole: findGenericRole(block.text),
    isSummaryQuestion: SUMMARY_QUESTION.test(block.text),
    style: [numbering, isCapitalized && !isSection, isBold, color].join(),
    prominence: Number(isSection) * 4 + Number(isCapitalized) * 2 + Number(isBold),
  };
}

/**
 * Returns the headings of `stack`, outermost first, that stay open above `heading`.
 * `nextHeading` is the heading after it.
 */
export function findParentHeadings(
  stack: OpenHeading[],
  heading: OpenHeading,
  nextHeading: OpenHeading | undefined,
): OpenHeading[] {
  const questionIndex = stack.findIndex((open) => open.isSummaryQuestion);
  if (heading.isSummaryQuestion && questionIndex !== -1) return stack.slice(0, questionIndex);

  const parents = stack.filter((open) => !isLarger(heading, open));
  const roleIndex = parents.findLastIndex((open) => open.genericRole !== null);
  const openRole = parents[roleIndex];
  if (heading.genericRole) {
    if (openRole && !outranks(openRole, heading)) return parents.slice(0, roleIndex);
    if (!isSectionTitle(heading.block.text)) {
      return parents.filter((open) => !outranks(heading, open));
    }
  } else if (openRole && !isLarger(openRole, heading)) {
    const startsBenefit = nextHeading?.genericRole === "cover";
    if (startsBenefit) return closeByStyle(parents.slice(0, roleIndex), heading);
    if (openRole.isSummaryQuestion) {
      return [
        ...parents.slice(0, roleIndex + 1),
        ...closeByStyle(parents.slice(roleIndex + 1), heading),
      ];
    }
  }
  return closeByStyle(parents, heading);
}

function closeByStyle(stack: OpenHeading[], heading: OpenHeading): OpenHeading[] {
  const siblingIndex = stack.findIndex(
    (open) => open.style === heading.style && !isLarger(open, heading),
  );
  if (siblingIndex !== -1) return stack.slice(0, siblingIndex);
  return stack.slice(0, stack.findLastIndex((open) => !outranks(heading, open)) + 1);
}

function isLarger(first: OpenHeading, second: OpenHeading): boolean {
  return first.block.fontHeight > second.block.fontHeight * MAX_SAME_LEVEL_SIZE_RATIO;
}

function outranks(first: OpenHeading, second: OpenHeading): boolean {
  return (
    isLarger(first, second) || (!isLarger(second, first) && first.prominence > second.prominence)
  );
}

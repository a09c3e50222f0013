import type { ClauseRole } from "../../extraction/clauses/clauses.types.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import type { DraftBlock } from "../blocks/draft-block.ts";
import { isAccentColor } from "../colors.ts";
import { findGenericRole, isSectionTitle } from "../heading-text.ts";
import { isLargerFont } from "../lines/text-line.ts";
import { isUppercase } from "../text-patterns.ts";

const MAX_SAME_LEVEL_SIZE_RATIO = 1.07;
/** A section title that is much smaller than the open one only refers to that section. */
const MAX_SECTION_SIZE_RATIO = 1.35;
/** Chapter titles often have a colour each, which says nothing about their level. */
const MIN_CHAPTER_FONT_HEIGHT_PT = 14;
/** The fixed questions of an insurance product information document. They are all on one level. */
const SUMMARY_QUESTION =
  /^(?:what is this type of insurance|what is (?:not )?insured|are there any restrictions on cover(?:age)?|where am i (?:covered|insured)|what are my obligations|when and how do i pay|when does (?:the )?cover start and end|how do i cancel[a-z ]*) ?\?/i;

/** As in "Exclusions that apply to Section 2", which is not about the last benefit alone. */
const SECTION_REFERENCE = / (?:to|under) sections? [\dA-Z]{1,2}\b/i;
const GENERAL_TITLE =
  /^general (?:policy )?(?:exclusions|exceptions|conditions|provisions)(?!.*section)/i;

export interface OpenHeading {
  block: DraftBlock;
  /** The size that gives the level. */
  fontHeight: number;
  /** "section" for "Section 4: Baggage". */
  sectionWord: string | null;
  /** Null for a heading that names a subject. */
  genericRole: ClauseRole | null;
  isSummaryQuestion: boolean;
  /** Equal for headings with the same numbering, case, weight and colour. */
  style: string;
  /** Orders headings of one size: the higher one is the outer one. */
  prominence: number;
}

/** Describes the headings among `blocks`, in order. */
export function describeHeadings(blocks: DraftBlock[], bodyFontHeight: number): OpenHeading[] {
  return blocks.flatMap((block, index) => {
    if (block.kind !== "heading") return [];
    const heading = describeHeading(block, bodyFontHeight);
    const next = blocks[index + 1];
    // A benefit's name ranks with the "What is covered" directly below it, even in smaller type.
    if (
      !heading.genericRole &&
      next?.kind === "heading" &&
      findGenericRole(next.text) === "cover"
    ) {
      heading.fontHeight = Math.max(block.fontHeight, next.fontHeight);
    }
    return heading;
  });
}

function describeHeading(block: DraftBlock, bodyFontHeight: number): OpenHeading {
  const { text, lines, marker, fontHeight } = block;
  const sectionWord = isSectionTitle(text) ? text.slice(0, text.indexOf(" ")).toLowerCase() : null;
  const genericRole = findGenericRole(text);
  const isCapitalized = isUppercase(text.split("(", 1).join());
  const isBold = lines[0]?.isBold ?? false;
  const isColored =
    fontHeight < MIN_CHAPTER_FONT_HEIGHT_PT && isAccentColor(lines[0]?.color ?? null);
  // In large type the size gives the level, so "Definitions" is a peer of "Section 6".
  const rankedSectionWord =
    isLargerFont(fontHeight, bodyFontHeight) && sectionWord === "section" ? null : sectionWord;
  const traits = [rankedSectionWord !== null, isCapitalized, isColored, isBold];
  return {
    block,
    fontHeight,
    sectionWord,
    genericRole,
    isSummaryQuestion: SUMMARY_QUESTION.test(text),
    style: [rankedSectionWord, marker?.kind === "number" && marker.style, ...traits].join(),
    // A caption such as "Included for:" is part of the heading before it.
    prominence:
      text.endsWith(":") && !genericRole
        ? 0
        : traits.reduce((sum, hasTrait) => sum * 2 + Number(hasTrait), 0),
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
  const peerIndex = stack.findIndex((open) => areNamedPeers(open, heading));
  const parents = (peerIndex === -1 ? stack : stack.slice(0, peerIndex)).filter(
    (open) => !isLarger(heading, open),
  );
  if (peerIndex !== -1) return parents;

  const roleIndex = parents.findLastIndex((open) => open.genericRole !== null);
  const openRole = parents[roleIndex];
  if (heading.genericRole) {
    if (SECTION_REFERENCE.test(heading.block.text))
      return truncateStack(parents, (open) => open.sectionWord !== null || isLarger(open, heading));
    if (openRole && !hasHigherRank(openRole, heading)) {
      return truncateStack(
        parents.slice(0, roleIndex),
        (open) => !open.genericRole || hasHigherRank(open, heading),
      );
    }
    if (heading.genericRole === "cover" && namesBenefit(parents.at(-1), heading)) return parents;
  } else if (openRole && !isLarger(openRole, heading)) {
    if (nextHeading?.genericRole === "cover" && !nextHeading.isSummaryQuestion) {
      return closeByStyle(parents.slice(0, roleIndex), heading);
    }
    if (openRole.isSummaryQuestion) {
      return [
        ...parents.slice(0, roleIndex + 1),
        ...closeByStyle(parents.slice(roleIndex + 1), heading),
      ];
    }
  }
  return closeByStyle(parents, heading);
}

/** True when the wording puts two headings on one level, whatever their style. */
function areNamedPeers(open: OpenHeading, heading: OpenHeading): boolean {
  if (open.isSummaryQuestion && heading.isSummaryQuestion) return true;
  const sectionWord = GENERAL_TITLE.test(heading.block.text) ? "section" : heading.sectionWord;
  return (
    sectionWord !== null &&
    open.sectionWord === sectionWord &&
    open.fontHeight <= heading.fontHeight * MAX_SECTION_SIZE_RATIO
  );
}

/** "Baggage" stays open above "What is covered", even when both have the same style. */
function namesBenefit(open: OpenHeading | undefined, coverHeading: OpenHeading): boolean {
  if (!open || hasHigherRank(coverHeading, open)) return false;
  return !open.block.text.endsWith("?") && findHeadingRole(open.block.text) === null;
}

function closeByStyle(stack: OpenHeading[], heading: OpenHeading): OpenHeading[] {
  const siblingIndex = stack.findIndex(
    (open) => open.style === heading.style && !isLarger(open, heading),
  );
  if (siblingIndex !== -1) return stack.slice(0, siblingIndex);
  return truncateStack(stack, (open) => !hasHigherRank(heading, open));
}

/** Closes headings from the innermost one outwards, up to the first that `staysOpen`. */
function truncateStack(
  stack: OpenHeading[],
  staysOpen: (open: OpenHeading) => boolean,
): OpenHeading[] {
  return stack.slice(0, stack.findLastIndex(staysOpen) + 1);
}

function isLarger(first: OpenHeading, second: OpenHeading): boolean {
  return first.fontHeight > second.fontHeight * MAX_SAME_LEVEL_SIZE_RATIO;
}

function hasHigherRank(first: OpenHeading, second: OpenHeading): boolean {
  return (
    isLarger(first, second) || (!isLarger(second, first) && first.prominence > second.prominence)
  );
}

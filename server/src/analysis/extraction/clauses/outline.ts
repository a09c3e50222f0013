import type { Block } from "../../layout/layout.types.ts";
import {
  findHeadingRole,
  ILLUSTRATION_HEADING,
  OPTIONAL_HEADING,
} from "../../lexicon/heading-cues.ts";
import type { Span } from "../../quote.types.ts";
import type { ClauseRole } from "./clauses.types.ts";
import { isSectionHeading, readSubject } from "./labels.ts";

/** A heading over this share of a document's blocks is its title, and names no benefit. */
const MIN_TITLE_BLOCK_SHARE = 0.6;
const MIN_TITLED_BLOCK_COUNT = 25;
/** An unnumbered heading says little about text that is further away than this. */
const MAX_HEADING_REACH_PAGES = 3;

/** A role heading that applies to the whole policy and not to the benefit before it. */
const POLICY_WIDE_HEADING =
  /\b(?:general|all (?:\w+ )?sections|whole|entire|policy|definitions|glossary)\b/i;
const SECTION_WORD = /(?<!sub-?)\bsection\b/i;
const BARE_OPTIONAL_HEADING = /^optional(?: (?:additional|extras?|covers?|benefits?))*:?$/i;

export interface OutlineHeading {
  span: Span;
  role: ClauseRole | null;
  subject: string | null;
}

/** What the headings above a block say about it. */
export interface Scope {
  headingPath: string[];
  /** The innermost heading that states a role. */
  roleHeading: OutlineHeading | null;
  /** The heading above `roleHeading` that names the benefit: "Baggage" over "What is covered". */
  outerSubjectHeading: OutlineHeading | null;
  /** The innermost heading below `roleHeading` that names a subject: "War" under "Exclusions". */
  innerSubjectHeading: OutlineHeading | null;
  /** The heading that opens the benefit that the block belongs to. */
  sectionHeading: OutlineHeading | null;
  /** True when another heading stands between `roleHeading` and the block. */
  isRoleIndirect: boolean;
  isInGlossary: boolean;
  isOptional: boolean;
  isIllustration: boolean;
}

function readHeadings(blocks: Block[]): Map<number, OutlineHeading> {
  const blockCounts = new Map<number, number>();
  for (const index of blocks.flatMap(({ headingIndexes }) => headingIndexes)) {
    blockCounts.set(index, (blockCounts.get(index) ?? 0) + 1);
  }
  const minTitleBlockCount = Math.max(
    MIN_TITLED_BLOCK_COUNT,
    blocks.length * MIN_TITLE_BLOCK_SHARE,
  );
  const headings = new Map<number, OutlineHeading>();
  for (const { index, span, headingIndexes } of blocks) {
    const blockCount = blockCounts.get(index);
    if (!blockCount) continue;
    const parent = headings.get(headingIndexes.at(-1) ?? -1);
    // A summary repeats "Optional cover" under each of its role headings.
    const keepsParentRole =
      BARE_OPTIONAL_HEADING.test(span.text) && parent?.span.page === span.page;
    const role = findHeadingRole(span.text);
    // "Excess" in a glossary is a term.
    const isTerm = parent?.role === "definition" && (role === "excess" || role === "limit");
    const isTitle = blockCount >= minTitleBlockCount && !isSectionHeading(span.text);
    headings.set(index, {
      span,
      role: isTerm ? null : ((keepsParentRole ? parent.role : null) ?? role),
      subject: isTitle ? null : readSubject(span.text),
    });
  }
  return headings;
}

function isPolicyWide({ role, span }: OutlineHeading): boolean {
  return role === "other" || (role !== null && POLICY_WIDE_HEADING.test(span.text));
}

function buildScope(path: OutlineHeading[], previous: Scope | null): Scope {
  const innermost = path.at(-1) ?? null;
  const isNear = ({ span }: OutlineHeading): boolean =>
    (innermost?.span.page ?? 0) - span.page <= MAX_HEADING_REACH_PAGES;
  const isSection = ({ span }: OutlineHeading): boolean => isSectionHeading(span.text);
  const isNamed = (heading: OutlineHeading): boolean =>
    heading.subject !== null && (isNear(heading) || isSection(heading));

  const roleIndex = path.findLastIndex(
    (heading, index) =>
      heading.role !== null &&
      (isNear(heading) ||
        (index === path.length - 2 && !path.slice(-1).some(isSection)) ||
        isSection(heading)),
  );
  const roleHeading = path[roleIndex] ?? null;
  const outerHeadings = path
    .slice(path.findLastIndex(isPolicyWide) + 1, Math.max(roleIndex, 0))
    .filter(isNamed);
  // Under "General exclusions", "War" names an exclusion even when "What is not covered" follows it.
  const listIndex = path.findIndex(
    (heading) => isPolicyWide(heading) && heading.role === "exclusion",
  );
  const isInExclusionList =
    listIndex >= 0 && listIndex === roleIndex - 2 && roleHeading?.role === "exclusion";
  const innerHeadings = isInExclusionList
    ? outerHeadings.splice(0)
    : path.slice(roleIndex + 1).filter(isNamed);
  // A flat outline sets "What is not covered" beside its section's heading and not under it.
  const openSection = previous?.sectionHeading;
  if (
    roleHeading &&
    outerHeadings.length === 0 &&
    !path.some(isPolicyWide) &&
    openSection?.subject &&
    isSection(openSection) &&
    isNear(openSection) &&
    !path.slice(roleIndex).some(isSection)
  ) {
    outerHeadings.push(openSection);
  }
  return {
    headingPath: path.map(({ span }) => span.text),
    roleHeading,
    outerSubjectHeading:
      (SECTION_WORD.test(roleHeading?.span.text ?? "")
        ? outerHeadings.findLast(isSection)
        : null) ??
      outerHeadings.at(-1) ??
      null,
    innerSubjectHeading: innerHeadings.at(-1) ?? null,
    sectionHeading:
      [...outerHeadings, ...innerHeadings].findLast(isSection) ??
      outerHeadings.at(-1) ??
      innerHeadings.at(-1) ??
      innermost,
    isRoleIndirect: roleHeading !== innermost,
    isInGlossary: path.slice(-3).some(({ role }) => role === "definition"),
    isOptional: path.some(({ span }) => OPTIONAL_HEADING.test(span.text)),
    isIllustration: path.some(
      ({ span, role }) =>
        role !== "exclusion" &&
        span.page === innermost?.span.page &&
        ILLUSTRATION_HEADING.test(span.text),
    ),
  };
}

export interface ScopeReader {
  /** Call it on the blocks in reading order. */
  readScope: (block: Block) => Scope;
  /**
   * Call it when a heading opens with a promise of cover. An exclusion heading above it can't
   * govern it, so that heading has ended although the typography doesn't show it.
   */
  closeRoleHeading: (scope: Scope) => void;
}

export function createScopeReader(blocks: Block[]): ScopeReader {
  const headings = readHeadings(blocks);
  let current: { pathKey: string; scope: Scope } | null = null;
  function readScope({ headingIndexes }: Block): Scope {
    const pathKey = headingIndexes.join();
    if (current?.pathKey !== pathKey) {
      const path = headingIndexes.flatMap((index) => headings.get(index) ?? []);
      current = { pathKey, scope: buildScope(path, current?.scope ?? null) };
    }
    return current.scope;
  }
  function closeRoleHeading({ roleHeading, isRoleIndirect }: Scope): void {
    if (roleHeading?.role !== "exclusion" || !isRoleIndirect) return;
    roleHeading.role = null;
    if (current) current.pathKey = "";
  }
  return { readScope, closeRoleHeading };
}

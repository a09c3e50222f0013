import type { Block } from "../../layout/layout.types.ts";
import { NEGATION } from "../../lexicon/entry-cues.ts";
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
const DOCUMENT_TITLE = /\b(?:insurance|policy|schedule|certificate|summary|plan)\b/i;
const SECTION_WORD = /(?<!sub-?)\bsection\b/i;
/** In "Applies to: Contents" under a benefit's heading, "Contents" is not the benefit's name. */
const APPLICABILITY_CAPTION =
  /^(?:included|optional|available|applies|applicable) (?:for|to|with):$/i;
const NEGATED_CHARGE =
  /\b(?:no|not|without)[ -](?:claims?|excess|deductible|(?:at[ -])?fault|extra|cost|charge)/i;
const BARE_OPTIONAL_HEADING = /^optional(?: (?:additional|extras?|covers?|benefits?))*:?$/i;

interface OutlineHeading {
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

/** Returns the index of the heading that names the document, or -1. A heading before it is a logo. */
function findTitleIndex(blocks: Block[]): number {
  const textIndex = blocks.findIndex(({ kind }) => kind !== "heading");
  return blocks.slice(0, textIndex).findIndex(({ span }) => DOCUMENT_TITLE.test(span.text));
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
  const titleIndex = findTitleIndex(blocks);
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
    const isTitle =
      (blockCount >= minTitleBlockCount || index < titleIndex) && !isSectionHeading(span.text);
    // "Policy conditions" as a title stands over the cover too.
    const isWordingTitle = role === "condition" && index === titleIndex;
    headings.set(index, {
      span,
      role: isTerm || isWordingTitle ? null : ((keepsParentRole ? parent.role : null) ?? role),
      subject: isTitle ? null : readSubject(span.text),
    });
  }
  return headings;
}

function isPolicyWide({ role, span }: OutlineHeading): boolean {
  return role === "other" || (role !== null && POLICY_WIDE_HEADING.test(span.text));
}

function isSection({ span }: OutlineHeading): boolean {
  return isSectionHeading(span.text);
}

function isNear({ span }: OutlineHeading, path: OutlineHeading[]): boolean {
  return (path.at(-1)?.span.page ?? 0) - span.page <= MAX_HEADING_REACH_PAGES;
}

function followsCaption(heading: OutlineHeading, path: OutlineHeading[]): boolean {
  return APPLICABILITY_CAPTION.test(path[path.indexOf(heading) - 1]?.span.text ?? "");
}

/** Text under "When is there no payout?" is not cover, whatever heading stands above both. */
function interruptsCover({ span }: OutlineHeading): boolean {
  return NEGATION.test(span.text.replace(NEGATED_CHARGE, ""));
}

/** Returns the index in `path` of the innermost heading whose role reaches the text, or -1. */
function findRoleIndex(path: OutlineHeading[]): number {
  return path.findLastIndex((heading, index) => {
    if (heading.role === null) return false;
    const innerHeadings = path.slice(index + 1);
    if (heading.role === "cover" && innerHeadings.some(interruptsCover)) return false;
    const precedesSection = innerHeadings.some(
      (inner) => isSection(inner) && inner.span.page > heading.span.page + 1,
    );
    return (
      isSection(heading) ||
      (!precedesSection && (isNear(heading, path) || innerHeadings.length === 1))
    );
  });
}

/** A flat outline sets "What is not covered" beside its section's heading and not under it. */
function findOpenSection(
  path: OutlineHeading[],
  roleIndex: number,
  previous: Scope | null,
): OutlineHeading[] {
  const section = previous?.sectionHeading;
  if (!section?.subject || !isSection(section) || !isNear(section, path)) return [];
  return roleIndex < 0 || path.some(isPolicyWide) || path.slice(roleIndex).some(isSection)
    ? []
    : [section];
}

/** Returns the headings that name a subject, above and below the one that states the role. */
function findSubjectHeadings(
  path: OutlineHeading[],
  roleIndex: number,
  previous: Scope | null,
): Record<"outer" | "inner", OutlineHeading[]> {
  const isNamed = (heading: OutlineHeading): boolean =>
    heading.subject !== null &&
    !followsCaption(heading, path) &&
    (isNear(heading, path) || isSection(heading));
  const policyWideIndex = path.findLastIndex(isPolicyWide);
  const outer = path.slice(policyWideIndex + 1, Math.max(roleIndex, 0)).filter(isNamed);
  // Under "General exclusions", "War" names an exclusion even when "What is not covered" follows it.
  const isNamedExclusion =
    policyWideIndex === roleIndex - 2 &&
    [policyWideIndex, roleIndex].every((index) => path[index]?.role === "exclusion");
  if (isNamedExclusion) return { outer: [], inner: outer };
  return {
    outer: outer.length > 0 ? outer : findOpenSection(path, roleIndex, previous),
    inner: path.slice(roleIndex + 1).filter(isNamed),
  };
}

function buildScope(path: OutlineHeading[], previous: Scope | null): Scope {
  const innermost = path.at(-1) ?? null;
  const roleIndex = findRoleIndex(path);
  const roleHeading = path[roleIndex] ?? null;
  const { outer, inner } = findSubjectHeadings(path, roleIndex, previous);
  // "Exclusions for this section" reach beyond the last benefit of that section.
  const namedSection = SECTION_WORD.test(roleHeading?.span.text ?? "")
    ? outer.findLast(isSection)
    : null;
  return {
    headingPath: path.map(({ span }) => span.text),
    roleHeading,
    outerSubjectHeading: namedSection ?? outer.at(-1) ?? null,
    innerSubjectHeading: inner.at(-1) ?? null,
    sectionHeading:
      [...outer, ...inner].findLast(isSection) ?? outer.at(-1) ?? inner.at(-1) ?? innermost,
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

interface ScopeReader {
  /** Call it on the blocks in reading order. */
  readScope: (block: Block) => Scope;
  /** Ends the reach of a scope's role heading, where the wording shows an end that the typography doesn't. */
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
  function closeRoleHeading({ roleHeading }: Scope): void {
    if (!roleHeading) return;
    roleHeading.role = null;
    if (current) current.pathKey = "";
  }
  return { readScope, closeRoleHeading };
}

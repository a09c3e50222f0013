import type { Block } from "../../layout/layout.types.ts";
import {
  findHeadingRole,
  ILLUSTRATION_HEADING,
  OPTIONAL_HEADING,
} from "../../lexicon/heading-cues.ts";
import type { Span } from "../../quote.types.ts";
import type { ClauseRole } from "./clauses.types.ts";
import { isSectionHeading, readSubject } from "./labels.ts";

/** A role heading that applies to the whole policy and not to the benefit before it. */
const POLICY_WIDE_HEADING =
  /\b(?:general|all sections|whole|entire|policy|definitions|glossary)\b/i;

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
  /** The innermost heading that names a subject. */
  subjectHeading: OutlineHeading | null;
  /** The heading that opens the benefit that the block belongs to. */
  sectionHeading: OutlineHeading | null;
  /** True when a subject's heading stands between `roleHeading` and the block. */
  isRoleIndirect: boolean;
  isOptional: boolean;
  isIllustration: boolean;
}

function buildScope(path: OutlineHeading[], previous: Scope | null): Scope {
  const innermost = path.at(-1) ?? null;
  const roleHeading = path.findLast(({ role }) => role !== null) ?? null;
  const texts = path.map(({ span }) => span.text);
  const namedHeadings = path
    .slice(
      Math.max(
        0,
        path.findLastIndex(({ role, span }) => role && POLICY_WIDE_HEADING.test(span.text)),
      ),
    )
    .filter(({ subject }) => subject !== null);
  // A flat outline sets "What is not covered" beside its benefit's heading and not under it.
  const continuesBenefit =
    namedHeadings.length === 0 &&
    innermost !== null &&
    innermost.role !== null &&
    innermost.role !== "other" &&
    !POLICY_WIDE_HEADING.test(innermost.span.text) &&
    isSectionHeading(previous?.sectionHeading?.span.text ?? "");
  const sectionHeading = continuesBenefit
    ? (previous?.sectionHeading ?? null)
    : (namedHeadings.findLast(({ span }) => isSectionHeading(span.text)) ??
      namedHeadings.findLast(
        (heading) => roleHeading && path.indexOf(heading) < path.indexOf(roleHeading),
      ) ??
      namedHeadings.at(-1) ??
      innermost);
  return {
    headingPath: texts,
    roleHeading,
    subjectHeading: namedHeadings.at(-1) ?? (sectionHeading?.subject ? sectionHeading : null),
    sectionHeading,
    isRoleIndirect: roleHeading !== innermost,
    isOptional: texts.some((text) => OPTIONAL_HEADING.test(text)),
    isIllustration: texts.some((text) => ILLUSTRATION_HEADING.test(text)),
  };
}

/** Returns a function that gives each block's scope. Call it on the blocks in reading order. */
export function createScopeReader(blocks: Block[]): (block: Block) => Scope {
  const headings = new Map<number, OutlineHeading>();
  for (const { kind, index, span } of blocks) {
    if (kind !== "heading") continue;
    headings.set(index, {
      span,
      role: findHeadingRole(span.text),
      subject: readSubject(span.text),
    });
  }
  let current: { headingIndex: number | undefined; scope: Scope } | null = null;
  return ({ headingIndexes }) => {
    const headingIndex = headingIndexes.at(-1);
    if (!current || current.headingIndex !== headingIndex) {
      const path = headingIndexes.flatMap((index) => headings.get(index) ?? []);
      current = { headingIndex, scope: buildScope(path, current?.scope ?? null) };
    }
    return current.scope;
  };
}

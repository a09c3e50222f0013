import type { Block } from "../../layout/layout.types.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import type { Clause, ClauseRole } from "./clauses.types.ts";
import { findDefinedTerm } from "./labels.ts";
import type { Scope } from "./outline.ts";
import { getListRole, type InheritedRole } from "./resolve-role.ts";

const QUESTION_WORD = /^what(?:'s| is)/i;
const INSURER_OPENING = /^(?:we|please)\b/i;

/** A block with what stands above and beside it. */
export interface BlockContext {
  block: Block;
  scope: Scope;
  /** The block's run-in heading. */
  label: string | null;
  /** The clause that introduces the block, or whose sentence the block completes. */
  parent: Clause | null;
  /** True for the first block under its heading. */
  opensScope: boolean;
  followsLimitRow: boolean;
}

/** Reads a run-in heading that only states a role: "Not covered: …". */
function findLabelRole(label: string | null): ClauseRole | null {
  return label && countContentWords(label) <= 1 ? findHeadingRole(label) : null;
}

/** Returns the role that a block has unless its own wording states another. */
export function getInheritedRole({
  block,
  scope,
  label,
  parent,
  opensScope,
  followsLimitRow,
}: BlockContext): InheritedRole {
  if (parent && block.continuesIndex !== null) {
    return { role: parent.role, roleSource: "lead_in", isBinding: true };
  }
  const headingRole = scope.roleHeading?.role ?? null;
  // A table of limits needs no heading to be one.
  if (followsLimitRow && block.kind === "table_row" && headingRole === null)
    return { role: "limit", roleSource: "heading", isBinding: false };
  const marker = block.kind === "list_item" ? block.marker : null;
  if (marker === "cross") return { role: "exclusion", roleSource: "marker", isBinding: true };
  const isBareLeadIn =
    block.span.text.endsWith(":") && !isFullSentence(block.span.text.replace(QUESTION_WORD, ""));
  const labelRole = findLabelRole(isBareLeadIn ? block.span.text : label);
  if (labelRole && (labelRole !== "cover" || isBareLeadIn))
    return { role: labelRole, roleSource: "lead_in", isBinding: false };
  if (parent) {
    const role = getListRole(parent.role, parent.quote.text);
    const isStated = parent.roleSource !== "heading" || role !== (headingRole ?? "other");
    if (isStated) return { role, roleSource: "lead_in", isBinding: true };
  }
  const isDirect = headingRole !== null && !scope.isRoleIndirect;
  if (marker === "tick" && (!isDirect || headingRole === "cover")) {
    return { role: "cover", roleSource: "marker", isBinding: true };
  }
  if (
    marker &&
    (headingRole === "exclusion" || (headingRole === "limit" && marker === "warning")) &&
    !INSURER_OPENING.test(block.span.text)
  )
    return { role: headingRole, roleSource: "marker", isBinding: isDirect || !opensScope };
  // Under "Exclusions", "Flood means…" states what is excluded.
  if (scope.isInGlossary && label !== null && marker === null)
    return { role: "definition", roleSource: "heading", isBinding: false };
  const isHeadingDefinition = headingRole === "exclusion" || (headingRole === "cover" && !isDirect);
  if (!isHeadingDefinition && findDefinedTerm(block.span.text)) {
    return { role: "definition", roleSource: "wording", isBinding: true };
  }
  return {
    role: headingRole ?? "other",
    roleSource: "heading",
    isBinding: isDirect || (headingRole === "exclusion" && !opensScope && label === null),
  };
}

import type { Block } from "../../layout/layout.types.ts";
import { EXCESS_WORD } from "../../lexicon/amount-cues.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { EXCESS_LEAD_IN, findAnswerRole } from "../../lexicon/role-cues.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import type { Surroundings } from "./build-clause.ts";
import type { Clause } from "./clauses.types.ts";
import { findDefinedTerm } from "./labels.ts";
import { getListRole, type InheritedRole } from "./resolve-role.ts";

const QUESTION_OPENING = /^what(?:'s| is)/i;
const INSURER_OPENING = /^(?:we|please)\b/i;

/** Reads a lead-in or run-in heading that only states a role: "Not covered:". */
function findLabelRole({ span }: Block, label: string | null): InheritedRole | null {
  const isBareLeadIn =
    span.text.endsWith(":") && !isFullSentence(span.text.replace(QUESTION_OPENING, ""));
  const text = isBareLeadIn ? span.text : label;
  const role = text && countContentWords(text) <= 1 ? findHeadingRole(text) : null;
  // "Cover: Comprehensive" is a schedule's field.
  return role && (role !== "cover" || isBareLeadIn)
    ? { role, roleSource: "lead_in", isBinding: false }
    : null;
}

function findLeadInRole({ parent, scope }: Surroundings): InheritedRole | null {
  if (!parent) return null;
  const role = getListRole(parent.role, parent.quote.text);
  const isStated = parent.roleSource !== "heading" || role !== (scope.roleHeading?.role ?? "other");
  return isStated ? { role, roleSource: "lead_in", isBinding: true } : null;
}

function findQuestionRole(
  { span }: Block,
  { scope, previous }: Surroundings,
): InheritedRole | null {
  const role = previous ? null : findAnswerRole(scope.headingPath.at(-1) ?? "", span.text);
  return role && { role, roleSource: "wording", isBinding: false };
}

function findMarkerRole(block: Block, { scope, previous }: Surroundings): InheritedRole | null {
  if (block.kind !== "list_item") return null;
  const role = scope.roleHeading?.role;
  const isDirect = role !== undefined && !scope.isRoleIndirect;
  if (block.marker === "tick" && (!isDirect || role === "cover")) {
    return { role: "cover", roleSource: "marker", isBinding: true };
  }
  // A warning sign marks a restriction, even when the layout has missed the heading over it.
  if (block.marker === "warning" && role === "cover") {
    return { role: "limit", roleSource: "marker", isBinding: false };
  }
  const isEntry = role === "exclusion" || (role === "limit" && block.marker === "warning");
  if (!isEntry || INSURER_OPENING.test(block.span.text)) return null;
  return { role, roleSource: "marker", isBinding: isDirect || previous !== null };
}

function findDefinitionRole(
  block: Block,
  label: string | null,
  { scope }: Surroundings,
): InheritedRole | null {
  if (scope.isInGlossary && label !== null && block.kind !== "list_item") {
    return { role: "definition", roleSource: "heading", isBinding: false };
  }
  // Under "Exclusions", "Flood means…" states what is excluded.
  const headingRole = scope.roleHeading?.role;
  const definesHeading =
    headingRole === "exclusion" || (headingRole === "cover" && scope.isRoleIndirect);
  return !definesHeading && findDefinedTerm(block.span.text)
    ? { role: "definition", roleSource: "wording", isBinding: true }
    : null;
}

/** Returns true for "Deductibles:", and for the rows after it that don't say so themselves. */
function opensExcessRows({ form, role, quote }: Clause): boolean {
  const namesExcess = [quote, ...quote.context].some(({ text }) => EXCESS_WORD.test(text));
  return (
    EXCESS_LEAD_IN.test(quote.text) || (form === "table_row" && role === "excess" && !namesExcess)
  );
}

function getHeadingRole(
  block: Block,
  label: string | null,
  { scope, previous }: Surroundings,
): InheritedRole {
  if (block.kind === "table_row" && previous && opensExcessRows(previous))
    return { role: "excess", roleSource: "heading", isBinding: false };
  const role = scope.roleHeading?.role;
  if (!role) {
    // A table of limits needs no heading to be one.
    const continuesLimits =
      block.kind === "table_row" && previous?.form === "table_row" && previous.role === "limit";
    return { role: continuesLimits ? "limit" : "other", roleSource: "heading", isBinding: false };
  }
  const continuesExclusion = role === "exclusion" && previous !== null && label === null;
  return { role, roleSource: "heading", isBinding: !scope.isRoleIndirect || continuesExclusion };
}

/** Returns the role that a block has unless its own wording states another. */
export function getInheritedRole(
  block: Block,
  label: string | null,
  surroundings: Surroundings,
): InheritedRole {
  if (surroundings.parent && block.continuesIndex !== null) {
    return { role: surroundings.parent.role, roleSource: "lead_in", isBinding: true };
  }
  if (block.kind === "list_item" && block.marker === "cross") {
    return { role: "exclusion", roleSource: "marker", isBinding: true };
  }
  return (
    findLabelRole(block, label) ??
    findLeadInRole(surroundings) ??
    findQuestionRole(block, surroundings) ??
    findMarkerRole(block, surroundings) ??
    findDefinitionRole(block, label, surroundings) ??
    getHeadingRole(block, label, surroundings)
  );
}

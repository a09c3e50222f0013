import { CONDITION_LEAD_IN, EXCEPTION_LEAD_IN, findSentenceRole } from "../../lexicon/role-cues.ts";
import type { ClauseRole, RoleEvidence } from "./clauses.types.ts";

const EXCEPTION_OPENING = /^(?:however|but|except|nevertheless)\b|\bwe (?:do|will still) /i;

/** The role that a statement takes from its surroundings when its own wording states none. */
export interface InheritedRole extends RoleEvidence {
  /** False when the role comes from a distant heading, which a sentence's own promise outranks. */
  isBinding: boolean;
}

/** Returns the role of the list items under a lead-in that has `role`. */
export function getListRole(role: ClauseRole, leadInText: string): ClauseRole {
  if (EXCEPTION_LEAD_IN.test(leadInText)) {
    if (role === "cover") return "exclusion";
    if (role === "exclusion") return "condition";
  }
  return role === "cover" && CONDITION_LEAD_IN.test(leadInText) ? "condition" : role;
}

/** Weighs a sentence's own wording against the role of its surroundings. */
export function resolveRole(sentence: string, inherited: InheritedRole): RoleEvidence {
  const statedRole = findSentenceRole(sentence);
  const { role, roleSource, isBinding } = inherited;
  if (statedRole === null) return { role, roleSource };
  if (statedRole === "cover" && role === "exclusion") {
    const isException = isBinding || EXCEPTION_OPENING.test(sentence);
    return { role: isException ? "condition" : "cover", roleSource: "wording" };
  }
  // "We will pay by bank transfer" under "How to claim" describes a procedure, not cover.
  const isProcedure = statedRole === "cover" && role !== "cover" && role !== "limit";
  if (isBinding && (role === "other" || isProcedure)) return { role, roleSource };
  return { role: statedRole, roleSource: "wording" };
}

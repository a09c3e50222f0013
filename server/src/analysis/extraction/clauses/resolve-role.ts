import { LIMIT_WORD } from "../../lexicon/amount-cues.ts";
import { PROMISE_OPENING } from "../../lexicon/item-wording.ts";
import {
  CONDITION_LEAD_IN,
  CONDITIONAL_EXCEPTION_LEAD_IN,
  EXCEPTION_LEAD_IN,
  EXCESS_LEAD_IN,
  findSentenceRole,
} from "../../lexicon/role-cues.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { ClauseRole, RoleEvidence } from "./clauses.types.ts";

const ELABORATION =
  /^(?:you|your claim (?:is|arises)|this (?:also )?(?:includes|means))\b(?! (?:may|can|will)\b)|\b(?:means|includes)\b|:$/i;
const MONEY_OR_ONLY = /[$£€%]|\b(?:only|excess|clauses|endorsements?)\b/i;
const EXCEPTION_OPENING = /^(?:however|but|except|nevertheless)\b|\bwe (?:do|will still) /i;

/** The role that a statement takes from its surroundings when its own wording states none. */
export interface InheritedRole extends RoleEvidence {
  /** False when the role comes from a distant heading, which a sentence's own promise outranks. */
  isBinding: boolean;
}

/** Returns the role of the list items under a lead-in that has `role`. */
export function getListRole(role: ClauseRole, leadInText: string): ClauseRole {
  if (EXCESS_LEAD_IN.test(leadInText)) return "excess";
  if (role === "exclusion" && CONDITIONAL_EXCEPTION_LEAD_IN.test(leadInText)) return "condition";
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
  if (statedRole === null) {
    // A summary's restrictions include bare exclusions: "Claims in the first 14 days".
    if (
      role === "limit" &&
      roleSource === "marker" &&
      isNounPhrase(sentence) &&
      !LIMIT_WORD.test(sentence) &&
      !MONEY_OR_ONLY.test(sentence)
    ) {
      return { role: "exclusion", roleSource };
    }
    // A heading lists exclusions, but "Call us with any questions" under it is not one of them.
    const isAside =
      role === "exclusion" &&
      roleSource === "heading" &&
      isFullSentence(sentence) &&
      !ELABORATION.test(sentence);
    return { role: isAside ? "condition" : role, roleSource };
  }
  // "Trips where you must…" and "Frost, though we cover pipes" are still entries of their list.
  const isListEntry =
    role === "exclusion" && isBinding && isNounPhrase(sentence) && !PROMISE_OPENING.test(sentence);
  if (isListEntry && statedRole !== "exclusion" && statedRole !== "excess")
    return { role, roleSource };
  if (statedRole === "cover" && role === "exclusion") {
    const isException = isBinding || EXCEPTION_OPENING.test(sentence);
    return { role: isException ? "condition" : "cover", roleSource: "wording" };
  }

  // "We will pay by bank transfer" under "How to claim" describes a procedure, not cover.
  const isProcedure = statedRole === "cover" && role !== "cover" && role !== "limit";
  if (isBinding && (role === "other" || isProcedure)) return { role, roleSource };
  return { role: statedRole, roleSource: "wording" };
}

import { LIMIT_WORD } from "../../lexicon/amount-cues.ts";
import { PROMISE_OPENING } from "../../lexicon/promise-wording.ts";
import {
  CONDITION_LEAD_IN,
  CONDITIONAL_EXCEPTION_LEAD_IN,
  EXCEPTION_LEAD_IN,
  EXCESS_LEAD_IN,
  findSentenceRole,
  hasNegatedGrant,
  LEAD_IN_END,
} from "../../lexicon/role-cues.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { ClauseRole, RoleEvidence } from "./clauses.types.ts";

const ELABORATION =
  /^(?:you|your claim (?:is|arises)|(?:your|the) \w+ (?:was|were)|the (?:driver|rider) (?:is|has|did)|this (?:also )?(?:includes|means))\b(?! (?:may|can|will)\b)|\b(?:means|includes)\b|:$/i;
const FIGURE_WITH_OBJECT = /^\S{0,3}[$£€][\d,]+ (?:for|on) (?!each|every|any one)/;
const SUBORDINATE_CLAUSE =
  / \(| (?:if|when|where|while|that|which|who|because|but|provided|as long as|unless)\b/i;
const POLICY_OPENING = /^(?:this|your) (?:policy|insurance) /i;
const MONEY_OR_ONLY = /[$£€%]|\b(?:only|excess|clauses|endorsements?)\b/i;
const EXCEPTION_OPENING = /^(?:however|but|except(?:ion)?|nevertheless)\b|\bwe (?:do|will still) /i;

/** The role that a statement takes from its surroundings when its own wording states none. */
export interface InheritedRole extends RoleEvidence {
  /** False when the role comes from a distant heading, which a sentence's own promise outranks. */
  isBinding: boolean;
}

/** Returns the role of the list items under a lead-in that has `role`. */
export function getListRole(role: ClauseRole, leadInText: string): ClauseRole {
  if (EXCESS_LEAD_IN.test(leadInText)) return "excess";
  if (role === "exclusion" && CONDITIONAL_EXCEPTION_LEAD_IN.test(leadInText)) return "condition";
  // A lead-in that is only "But not:" has already turned the role.
  if (leadInText.search(EXCEPTION_LEAD_IN) > 0) {
    if (role === "cover") return "exclusion";
    if (role === "exclusion") return "condition";
  }
  return role === "cover" && CONDITION_LEAD_IN.test(leadInText) ? "condition" : role;
}

/** The negation in "Hotel costs if your home can't be insured" belongs to a subordinate clause. */
export function deniesCover(sentence: string): boolean {
  const [mainClause = ""] = sentence.split(SUBORDINATE_CLAUSE, 1);
  return hasNegatedGrant(mainClause) && isFullSentence(mainClause);
}

function resolveUnstatedRole(sentence: string, { role, roleSource }: InheritedRole): ClauseRole {
  // A summary's restrictions include bare exclusions: "Claims in the first 14 days".
  if (role === "limit" && roleSource === "marker") {
    return isNounPhrase(sentence) && !LIMIT_WORD.test(sentence) && !MONEY_OR_ONLY.test(sentence)
      ? "exclusion"
      : role;
  }
  if (role === "cover" && deniesCover(sentence)) {
    return LEAD_IN_END.test(sentence) ? "exclusion" : "condition";
  }
  // "$750 for other items" is a limit even in a list of exclusions.
  if (role === "exclusion" && FIGURE_WITH_OBJECT.test(sentence)) return "limit";
  // A heading lists exclusions, but "Call us with any questions" under it is not one of them.
  if (role === "exclusion" && roleSource === "heading") {
    return isFullSentence(sentence) && !ELABORATION.test(sentence) ? "condition" : role;
  }
  return role;
}

/** Returns true when a cue in `sentence` doesn't change the role that it inherits. */
function isCueIncidental(
  sentence: string,
  statedRole: ClauseRole,
  { role, isBinding }: InheritedRole,
): boolean {
  if (!isBinding) return false;
  // "Trips where you must…" and "Frost, though we cover pipes" are still entries of their list.
  if (role === "exclusion") {
    return (
      statedRole !== "exclusion" &&
      statedRole !== "excess" &&
      isNounPhrase(sentence) &&
      !PROMISE_OPENING.test(sentence)
    );
  }
  if (statedRole === "exclusion" && POLICY_OPENING.test(sentence)) return false;
  // "We will pay by bank transfer" under "How to claim" describes a procedure, not cover.
  return role === "other" || (statedRole === "cover" && role !== "cover" && role !== "limit");
}

/** Weighs a sentence's own wording against the role of its surroundings. */
export function resolveRole(sentence: string, inherited: InheritedRole): RoleEvidence {
  const { role, roleSource, isBinding } = inherited;
  const statedRole = findSentenceRole(sentence);
  if (statedRole === null) return { role: resolveUnstatedRole(sentence, inherited), roleSource };
  if (isCueIncidental(sentence, statedRole, inherited)) return { role, roleSource };
  const isException =
    statedRole === "cover" &&
    role === "exclusion" &&
    (isBinding || EXCEPTION_OPENING.test(sentence));
  return { role: isException ? "condition" : statedRole, roleSource: "wording" };
}

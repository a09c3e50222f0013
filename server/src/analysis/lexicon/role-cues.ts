import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import { compileCues, normalizeCueText } from "./cue-text.ts";

const INSURER =
  "(?:we|(?:the|your) (?:company|insurers?|underwriters?)|^(?:insurers?|underwriters))";
const CONTRACT =
  "(?:this|the|your) (?:policy|insurance|section|plan|contract|cover|coverage|benefit|extension|option)";
const PAYING_VERB = "(?:pay|cover|insure|reimburse|indemnify|compensate)";
/** "If we pay a claim" and "the amount we will pay" promise nothing. The lookahead is for speed. */
const NOT_SUBORDINATE =
  "(?=we |th|you)(?<!\\b(?:if|because|when|before|after|once|until|unless|whether|that|which|what|how|much|amounts?|claims?|anything|car|vehicle|property|benefits?|costs?) )";

/** "See 'What is not covered'" refers to a heading and excludes nothing. */
const CITED_HEADING =
  /\bwhat (?:is|you are|we(?: do| will)?)(?: and is)?(?: not)? (?:cover|insure|pay)(?:e?d)?(?: and (?:do|is) not(?: cover(?:ed)?)?)?/g;

/** "Frost (though we do cover burst pipes)" takes no role from its aside. */
const LONG_PARENTHESIS = / \([^()]{20,}\)/g;
/** A cue inside "If the premium is not paid," is not the sentence's own. */
const OPENING_CONDITION = /^(?:if|when|where|unless|once) (?:(?!\bwe (?:will|shall)\b)[^,])*,/;

/** The cue that starts earliest in a sentence gives its role. A tie goes to the earlier entry. */
const SENTENCE_CUES: [ClauseRole, RegExp][] = [
  [
    "excess",
    compileCues([
      "the first (?:[a-z]{0,3} ?[$£€₹]|[a-z]{1,3} ?)\\d[\\d,.]*(?= (?:(?:of|for|in respect of|on) (?:each|any|every|all|a claim|your claim|the (?:claim|loss|cost))|per)\\b|\\.?$)",
      "^(?!no )(?:the|any|an|your|a)? ?(?:\\S+ ){0,2}(?<!\\bin )(?:excess(?:es)?|deductibles?)(?=[.;]?$| (?:of|is|appl|will|shown|stated|as |which|that|amount|for each|may))",
      "^(?:deductible|excess)\\b(?! (?:waiver|protect|cover))(?=[^.]*\\d)",
      "subject to (?:an?|the) (?:\\S+ ){0,2}(?:excess|deductible)",
      "(?:have|has|pay) (?:an?|the|your|any) (?:\\S+ ){0,2}(?:excess|deductible)",
    ]),
  ],
  [
    "limit",
    compileCues([
      `the (?:most|maximum|total|limit)(?: \\w+){0,2} ${INSURER} (?:will |shall |would )?pay`,
      `(?:${INSURER} )?(?:will|shall|do) not pay (?:any )?more than`,
      "(?:is|are|be) (?:limited|restricted|capped) (?:to|at)",
      "(?:will|shall|must) not exceed",
      "(?<!\\b(?:to|within) (?:the |a |our |your )?)(?:maximum|total) (?:amount|benefit|liability|limit|sum)",
      "(?<!\\b(?:to|within) )(?:the|a|our) (?:cover )?limit (?:of|is|for)",
    ]),
  ],
  [
    "exclusion",
    compileCues([
      `${NOT_SUBORDINATE}${INSURER} (?:also )?(?:will|shall|do|does|can|would) (?:also )?not,? (?:however,? )?(?:${PAYING_VERB}|(?:provide|extend) (?:[\\w/]+ ){0,4}(?:cover|coverage|benefits?)|make any payment|accept (?:any |a )?claims?)`,
      `${INSURER} (?:(?:will|shall) not be|are not|is not) (?:liable|responsible)`,
      "(?<!\\b(?:that|which|who|if you|if they|if it|what) )(?:is|are|will|shall) (?:also )?not (?:be )?(?:covered|insured|payable|paid|reimbursed|included)",
      "(?<!\\b(?:that|which|you) )(?:does|do|will|shall) not (?:cover|insure|pay for|provide (?:any )?(?:cover|coverage))",
      "(?:cover|coverages?(?: [a-f](?: and [a-f])?)?|insurance|policy|section|benefit|peril) (?:does|do|will|shall) not (?:apply|include|extend|operate|pay)",
      "no (?:cover|coverage)",
      "there is no insurance",
      "no (?:\\w+ ){0,2}(?:benefits?|claims?|payments?|compensation) (?:is|are|will|shall|can)",
      "(?<!\\b(?:that|which) )(?:is|are|will be|shall be) (?:also |specifically |expressly )?excluded",
      `(?:^|${CONTRACT} |this |it |we )exclud(?:es?|ing)`,
      "^(?:but )?not (?:covered|insured|included)",
      "^but not",
      "benefits? (?:will|shall) not be available",
      "(?:you|they) (?:can|will) not (?:be able to )?(?:make a )?claim",
      "you will not (?:get|receive|be eligible|be entitled)(?!(?: \\w+){0,3} (?:refund|discount|premium))",
      "^(?!general|the |this |an? )[a-z ,/-]{3,70} exclusion(?: endorsement)?$",
      "^waiting periods?:? \\d+",
    ]),
  ],
  [
    "condition",
    compileCues([
      "^no (?:excess|deductible)",
      "(?:this|these|the above|the) (?:exclusions?|exceptions?)(?: \\S+){0,2} (?:does|do|will|shall) not apply",
      `${INSURER} (?:will |shall )?only ${PAYING_VERB}`,
      "(?:only (?:applies|apply|available|covered|payable)|applies only)",
      "(?:you|the insured(?: person)?|the policyholder) (?:must|should|shall|will need to|are required to)",
      "it is a condition",
    ]),
  ],
  [
    "cover",
    compileCues([
      `${NOT_SUBORDINATE}${INSURER} (?:(?:will|shall|do|(?:hereby )?(?:agrees?|undertakes?) to) )?(?:also |still |then )?${PAYING_VERB}s?`,
      `${NOT_SUBORDINATE}${INSURER} (?:will|shall) (?:also |either )?(?:repair|replace|arrange|contribute|provide (?:cover|coverage|you with|an? )|extend|put things right|meet|bear|get you|take you|give you an? )`,
      `${NOT_SUBORDINATE}${CONTRACT} (?:also |will |shall )?(?:covers?|insures?|pays?|indemnif(?:y|ies)|reimburses?|protects? you|provides (?:cover|coverage)|(?:is )?extend(?:s|ed) to)`,
      `${NOT_SUBORDINATE}you (?:are|will be) (?:also |automatically |still )?(?:covered|insured)`,
      "you can (?:also )?claim(?!.* (?:from (?:anyone|someone|another|any other)|elsewhere))",
      `${INSURER} (?:will|shall),? (?:at (?:our|its)|subject to|in the event|upon)[^.]{0,160}?(?: ${PAYING_VERB}|(?=:$))`,
      `^${INSURER} provides? (?:\\w+ ){0,3}cover(?:age)?(?! to no)`,
      "(?:cover|benefit|insurance|policy|plan) (?:provides|pays|will pay) (?:you )?an? (?:lump sum|(?:monthly |weekly |daily |cash )?benefit)",
      "(?<=is an? [a-z ]{0,30})(?:policy|plan|insurance) (?:which|that) (?:covers|pays)",
      `${INSURER} will(?: either)?(?=:$)`,
      "you will (?:get|receive|be (?:given|paid|provided with|reimbursed))(?! (?:an? |your |the )?(?:\\w+ )?(?:refund|letter|notice|email|confirmation|renewal|discount|response|written))",
      `${INSURER} (?:can|may|will) (?:choose|decide|elect) to(?=:| either| repair| replace)`,
      "(?=is |are |will )(?<!\\b(?:that|which|who|you|they|it|not|if \\w+|if \\w+ \\w+) )(?:is|are|will be) (?:also |automatically )?(?:covered|insured)(?= (?:for|against|up to|if|when|while|whilst|anywhere)\\b|\\.?$)",
      "(?:benefit|lump sum|sum (?:insured|assured)) (?:is|will be|shall be) (?:paid|payable) (?:if|when|on|upon|in the event)",
      "(?:cover|coverage) (?:is provided|extends|includes)",
      "^(?:covers|pays|cover for|reimbursement of)",
    ]),
  ],
];

export const LEAD_IN_END = /:-?$/;

/** A lead-in whose list undoes it: "We cover X except:", "We won't pay unless:". */
export const EXCEPTION_LEAD_IN =
  /\b(?:unless|except|but not|excluding|other than|apart from)(?: (?:for|to|if|when|where|you|your \w+|it|they|is|are|have|the following|caused by|in|as|all of|of|apply))*[\s:–-]*$/i;

/** A lead-in whose list completes a condition of it: "…except where the rot was caused by:". */
export const CONDITIONAL_EXCEPTION_LEAD_IN =
  /\b(?:unless|except (?:where|when|if))\b[^.,;()]{0,80}:-?$/i;

/** A lead-in to a list of excesses. */
export const EXCESS_LEAD_IN =
  /(?<!\b(?:in|vehicle|car) )\b(?:excess(?:es)?|deductibles?)[^.:]{0,30}:-?$|\bpay the first:$/i;

/** A lead-in whose list states what must be true for the cover to apply. */
export const CONDITION_LEAD_IN =
  /\b(?:provided|providing|as long as|so long as|on condition|only if|subject to)(?: \w+){0,3}[\s:–-]*$/i;

/** Wording that entries of an exclusion list have, and entries of a cover list don't. */
export const EXCLUSION_ENTRY =
  /^(?:any (?:\w+ )?(?:claims?|costs?|expenses?|loss(?:es)?|liability)\b|your failure|claims (?:arising|where|for|caused)|anything (?:mentioned|listed))|\bwear and tear\b|\bdeliberate|\bleft unattended\b|\bpre-existing\b/i;

/** Wording that makes cover depend on having bought it. */
export const OPTIONAL_WORDING = compileCues(
  [
    "optional (?:cover|extra|benefit|section|add.on|upgrade|extension)(?!s)",
    "^optional",
    "optional(?=\\))",
    "(?:is|are) optional",
    "if (?:selected|chosen|purchased|added)",
    "if you(?: have|['’]ve)? (?:chosen|selected|purchased|bought|added|picked) (?:this|the|our)",
    "(?:additional|extra|appropriate) premium (?:has been|is) paid",
    "(?:paid|pay|for|payment of) (?:an|the) (?:additional|extra|appropriate) premium",
    "applies only if your (?:policy )?(?:schedule|certificate)",
    "only (?:applies|apply|operative|applicable|included|in force) if (?:it is |this is )?(?:shown|stated|indicated|noted|listed)",
  ],
  "i",
);

/** Returns the role that a sentence's own wording states, or null when it has no cue. */
export function findSentenceRole(sentence: string): ClauseRole | null {
  const cueText = normalizeCueText(sentence)
    .replace(CITED_HEADING, "")
    .replace(LONG_PARENTHESIS, "")
    .replace(OPENING_CONDITION, "then");
  let earliest: { role: ClauseRole; offset: number } | null = null;
  for (const [role, pattern] of SENTENCE_CUES) {
    const offset = cueText.search(pattern);
    if (offset >= 0 && (!earliest || offset < earliest.offset)) earliest = { role, offset };
  }
  return earliest?.role ?? null;
}

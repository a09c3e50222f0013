import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import { compileCues, normalizeCueText } from "./cue-text.ts";
import { INSURER_IN_THIRD_PERSON } from "./policy-parties.ts";
import { SENTENCE_CUES } from "./sentence-cues.ts";

const INSURER_SUBJECT = new RegExp(`\\b${INSURER_IN_THIRD_PERSON}`, "g");

/** "See 'What is not covered'" refers to a heading and excludes nothing. */
const CITED_HEADING =
  /\bwhat (?:is|you are|we(?: do| will)?)(?: and is)?(?: not)? (?:cover|insure|pay)(?:e?d)?(?: and (?:do|is) not(?: cover(?:ed)?)?)?/g;

/** "Frost (though we do cover burst pipes)" takes no role from its aside. */
const LONG_PARENTHESIS = / \([^()]{20,}\)/g;
/** A cue inside "If the premium is not paid," is not the sentence's own. */
const OPENING_CONDITION = /^(?:if|when|where|unless|once) (?:(?!\bwe (?:will|shall)\b)[^,])*,/;

/** Turns the promise after it: "Snoring is not something that your plan covers". */
const NEGATED_PREDICATE = /\b(?:is|are) not (?:something|among (?:the things|those)|what) $/;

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

/** A negated main verb. Such a statement grants nothing, whatever heading it stands under. */
const NEGATED_GRANT = compileCues([
  "(?:not|never|no longer|unable to)(?: (?:be|been|able to|have|any|\\w+ly))* (?:cover(?:ed)?|insured?|pay|paid|payable|claim|apply|included?|qualify|count|eligible|entitled|available|provided?|protect(?:ed)?|extend|accept(?:ed)?|liable|offer(?:ed)?|help)",
  "(?:no|nothing)(?: \\w+){0,2} (?:cover|coverage|payable|paid)",
  "(?:ineligible|excluded)",
]);

/** The opening of an answer that settles its question: "Yes.", "No, it isn't". */
const ANSWER_CUES: [ClauseRole, RegExp][] = [
  ["cover", /^(?:yes|yep|absolutely)(?:[.,!]| [–—-])/i],
  ["exclusion", /^(?:(?:sorry|unfortunately|sadly),? )?(?:no|nope|not)(?:[.,!](?! ?\d)| [–—-])/i],
];
const COVER_QUESTION =
  /^(?:am|is|are|do|does|can|will|what (?:if|about))\b.*\b(?:covered|(?<!sum )insured|(?:it|this|you|have|policy|plan|insurance) cover|claim (?:for|if)|pay (?:for|if|out))\b.*\?$/i;

/** Wording that makes cover depend on having bought it. */
export const OPTIONAL_WORDING = compileCues(
  [
    "optional (?:cover|extra|benefit|section|add.on|upgrade|extension)(?!s)",
    "^optional",
    "optional(?=\\))",
    "(?:is|are) optional",
    "if (?:selected|chosen|purchased|added)",
    "if you(?: have|['’]ve)? (?:chosen|selected|purchased|bought|added|picked) (?:this|the|our)",
    "if you (?:pay|have paid) (?:the|a) premium for this",
    "(?:additional|extra|appropriate) premium (?:has been|is) paid",
    "(?:paid|pay|for|payment of) (?:an|the) (?:additional|extra|appropriate) premium",
    "can be (?:purchased|bought|added) for an (?:additional|extra)",
    "(?:if|where) this (?:\\w+ )?option is shown",
    "applies only if your (?:policy )?(?:schedule|certificate)",
    "only (?:applies|apply|operative|applicable|included|in force) (?:if|when) (?:it is |this is )?(?:shown|stated|indicated|noted|listed)",
  ],
  "i",
);

function getMainClauseText(sentence: string): string {
  return normalizeCueText(sentence)
    .replace(INSURER_SUBJECT, "we")
    .replace(CITED_HEADING, "")
    .replace(LONG_PARENTHESIS, "")
    .replace(OPENING_CONDITION, "then");
}

export function hasNegatedGrant(sentence: string): boolean {
  return NEGATED_GRANT.test(getMainClauseText(sentence));
}

/** Returns the role that "Yes" or "No" gives to `answer` when `question` asks about cover. */
export function findAnswerRole(question: string, answer: string): ClauseRole | null {
  const role = ANSWER_CUES.find(([, pattern]) => pattern.test(answer))?.[0];
  return role && COVER_QUESTION.test(question) && !hasNegatedGrant(question) ? role : null;
}

/** Returns the role that a sentence's own wording states, or null when it has no cue. */
export function findSentenceRole(sentence: string): ClauseRole | null {
  const cueText = getMainClauseText(sentence);
  let earliest: { role: ClauseRole; offset: number } | null = null;
  for (const [role, pattern] of SENTENCE_CUES) {
    const offset = cueText.search(pattern);
    if (offset >= 0 && (!earliest || offset < earliest.offset)) earliest = { role, offset };
  }
  if (earliest?.role !== "cover") return earliest?.role ?? null;
  return NEGATED_PREDICATE.test(cueText.slice(0, earliest.offset)) ? "exclusion" : "cover";
}

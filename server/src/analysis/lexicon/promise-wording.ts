/** Patterns for the formulaic opening of a statement, which titles and details leave out. */
import { CONTRACT, INSURER } from "./policy-parties.ts";

function joinSources(sources: string[]): string {
  return `(?:${sources.join("|")})`;
}

const CONNECTIVE = joinSources([
  "however|but|also|note|please note|remember|reminder|yes|no(?=[,.])|sorry",
  "in addition(?: to section [^.]{1,50}?(?=, we))?",
  "under this \\w+",
  "provided (?:always )?that",
  "for the avoidance of doubt",
  "to the extent permi\\w+ by law",
]);
const AUXILIARY =
  "(?:['’]ll| will| shall| do| does| can| agrees? to| undertakes to)?(?: also)?(?: not|n['’]t| won['’]t| can['’]t| cannot| never| no longer)?(?: also| still)?";
const PAYING_VERB = joinSources([
  "pays?|covers?|insures?|reimburses?|indemnify|compensate|protects?|bear|includes?|excludes?",
  "apply to|responds? to|provides for",
  "be liable(?: to (?:pay|make any payment))?",
  "be responsible",
  "(?:provides?|gives) (?:[\\w/]+ ){0,4}cover(?:age)?",
  "make any payment",
  "(?:is )?extend(?:s|ed)? to(?: cover| include| protect)?",
]);
const PROMISE = joinSources([
  `(?:${INSURER}|${CONTRACT}|it|this)${AUXILIARY} ${PAYING_VERB}`,
  `${INSURER} (?:are|is) not (?:liable|responsible)`,
  "you(?:['’]re| are| will| aren['’]t| won['’]t|['’]ll)(?: also)?(?: not)?(?: be)? (?:covered|insured)",
  "you can(?:not|['’]t)? claim",
  "we(?: have|['’]ve) (?:added|removed|withdrawn)(?: cover(?:age)?(?= for))?",
  "(?:indemnity|cover(?:age)?|benefits?) (?:is|are) (?:not )?(?:granted|available|payable|paid)(?= for)",
  "you (?:(?:will|do) not )?have cover",
  "(?:there(?: is|['’]s| will be) )?no cover(?:age)?(?: (?:is|will be) (?:provided|given|available))?",
  "no (?:benefit|compensation|payment)s? (?:is|are|(?:will|shall) be) (?:paid|payable|made)",
  "cover(?:age)? (?:is (?:also |not )?provided|is not available|extends to|applies to)",
  "excludes|(?:but )?excluding|but not including|but not",
  "covers|pays|(?:provides )?cover(?= for)",
]);
const BENEFICIARY = joinSources([
  "you(?: and/or \\w+)?",
  "(?:the insured|your)(?: person| pet)(?= for)",
  "the insured(?= for| against| in respect)",
  "the policyholder",
  "(?:this|any) (?:benefit|cover)(?= if)",
]);
const SECTION_REFERENCE = "under (?:this|any|your) [\\w-]+(?: of (?:this|the) policy)?";

/** "We will not pay for", "You are covered for", "There is no cover for", "Excludes". */
export const PROMISE_OPENING = new RegExp(
  [
    `^(?:${CONNECTIVE}[.,: –-]+)?${PROMISE}\\b`,
    `(?: ${BENEFICIARY}\\b)?`,
    "(?:, however,)?",
    `(?: ${SECTION_REFERENCE})?`,
    "(?: (?:for|against|in respect of|towards)\\b)?",
    "(?: (?:any of |each of )?the following)?[:,]?-?\\s*",
  ].join(""),
  "i",
);

/** Everything up to the object of a promise inside a sentence: "If it strays, we will pay for". */
export const INNER_PROMISE = new RegExp(
  `^[^.;:]{0,200}?\\b${INSURER}(?:['’]ll| will| shall)(?: also)? ${PAYING_VERB}(?: you)?(?: for)? `,
  "i",
);

/** Everything up to the object of a refusal inside a sentence: "Breakdown cover doesn't include". */
export const INNER_EXCLUSION =
  /^[^.;:]{0,80}?\b(?:(?:will not|won['’]t|do(?:es)?(?: not|n['’]t)) (?:cover|include|pay for|pay|apply to)|there is no cover for)(?: loss)?(?: for)? (?=\S+ \S)/i;

/** The words that lead from a loss to its cause. */
export const CAUSATION =
  /\b(?:(?:caused|occasioned|contributed to)(?: by)?,?(?: (?:directly|or|indirectly|contributed to|in any way),?)* by|(?:aris(?:ing|es?)|result(?:ing|s)?)(?: (?:directly|or|indirectly|in any way),?)* (?:from|out of|because of)|(?:result|consequence) of|due to|because of|relat(?:ed|ing|es) to|in respect of|(?:in connection|connected|associated) with|attributable to|involving|(?:claims?|damage|loss|any cover) (?:for|from))\b[:,]?\s*| (?=(?:if|when|where|while|whilst|after|during) )/gi;

/** The source of a pattern for "the sum insured shown in your schedule". */
export const SCHEDULED_LIMIT = [
  "(?:an amount not exceeding )?the (?:\\w+ ){0,3}?(?:amounts?|limits?|sums? insured|benefit)",
  "(?:as )?(?:shown|stated|specified|set out|listed)(?: (?:in|on))?(?: the| your)+",
  "(?:policy )?(?:schedule|certificate|table|summary)(?: of (?:insurance|benefits|cover))?",
].join(" ");

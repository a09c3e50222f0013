/** Cues for the role of a sentence, in the form of `normalizeCueText` and with "we" for the insurer. */
import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import { CHANGE_VERB } from "./amount-cues.ts";
import { compileCues } from "./cue-text.ts";
import { CONTRACT } from "./policy-parties.ts";

/** Matches `source` unless one of `precedingWords` precedes it. A leading lookbehind would be slow. */
function excludeAfter(precedingWords: string, source: string): string {
  return `(?:${source})(?<!\\b(?:${precedingWords}) (?:${source}))`;
}

/** "If we pay a claim" and "the amount we will pay" promise nothing. */
const SUBORDINATOR =
  "if|because|when|before|after|once|until|unless|whether|shows|that|which|what|how|much|amounts?|claims?|anything|car|vehicle|property|benefits?|costs?";
const WE = excludeAfter(SUBORDINATOR, "we");
const YOU = excludeAfter(SUBORDINATOR, "you");
const THIS_POLICY = excludeAfter(SUBORDINATOR, CONTRACT);

const PAYING_VERB = "(?:pay|cover|insure|reimburse|indemnify|compensate|make good)";
const UNDER_SECTION = "(?: (?:provided )?(?:under|by|in) (?:this |the )?(?:\\w+ ){0,2}?\\w+)?";
const COVER_NOUN = `(?:cover|coverages?(?: [a-f](?: and [a-f])?)?|insurance|policy|plan|section|benefit|extension|indemnity|peril)(?: granted| afforded)?${UNDER_SECTION}`;
const NOT_PAPERWORK =
  "(?! (?:an? |your |the )?(?:\\w+ )?(?:refund|letter|notice|email|confirmation|renewal|discount|response|written|copy|explanation|quote|decision|reference|form))";

const EXCESS_CUES = [
  "the first (?:[a-z]{0,3} ?[$£€₹]|[a-z]{1,3} ?)\\d[\\d,.]*(?= (?:(?:of|for|in respect of|on) (?:each|any|every|all|a claim|your claim|the (?:claim|loss|cost))|per)\\b|\\.?$)",
  "^(?!no )(?:the|any|an|your|a)? ?(?:\\S+ ){0,2}(?<!\\bin )(?:excess(?:es)?|deductibles?)(?=[.;]?$| (?:of|is|appl|will|shown|stated|as |which|that|amount|for each|may))",
  "^(?:deductible|excess)\\b(?! (?:waiver|protect|cover))(?=[^.]*\\d)",
  `(?:excess|deductible) ${CHANGE_VERB}`,
  "subject to (?:an?|the) (?:\\S+ ){0,2}(?:excess|deductible)",
  "(?:have|has|pay|meet|bear) (?:an?|the|your|any) (?:\\S+ ){0,2}(?:excess|deductible)",
];

const LIMIT_CUES = [
  "the (?:most|maximum|total|limit)(?: \\w+){0,2} we (?:will |shall |would )?pay",
  "the (?:most|maximum)(?: \\w+){0,2} you can claim",
  "(?:we )?(?:will|shall|do) not pay (?:any )?more than(?! (?:our legal|we (?:are|must) (?:legally|required|obliged)))",
  "(?:is|are|be) (?:limited|restricted|capped) (?:to|at)",
  "(?:will|shall|must|can|may) not (?:exceed|be more than)",
  `${excludeAfter("(?:to|within)(?: the| a| our| your)?", "maximum|total")} (?:monthly |annual )?(?:amount|benefit|liability|limit|sum)`,
  `${excludeAfter("to|within", "(?:the|a|our) (?:cover )?limit")} (?:of|is|for)`,
  `(?:limit|sum insured) ${CHANGE_VERB} (?:from|to)`,
  "^you can (?:only )?make (?:no more than|up to|a maximum of)",
];

const EXCLUSION_CUES = [
  // The insurer refuses.
  "we (?:will|shall) (?:in no (?:case|event|circumstances)|under no circumstances|never) (?:be liable|pay|cover)(?! (?:for )?more than)",
  "we (?:are|is|(?:will|shall)) not (?:be )?(?:obliged|obligated|required|bound) to (?:pay|cover|indemnify|defend) (?:for|any)",
  "no liability (?:will|shall) (?:attach|be accepted)",
  "we (?:(?:will )?no longer (?:cover|insure|pay for)|have (?:removed|withdrawn) (?:\\w+ ){0,3}cover(?:age)?|have added an? (?:\\w+ )?exclusion)",
  `${WE} (?:also )?(?:will|shall|do|does|can|would) (?:also )?not,? (?:however,? )?(?:${PAYING_VERB}|(?:provide|extend) (?:[\\w/]+ ){0,4}(?:cover|coverage|benefits?)|make any payment|(?:accept|entertain|admit|honou?r|consider) (?:any |a )?(?:claims?|liability)|repair|replace|meet the costs?|contribute)`,
  "we (?:(?:will|shall) not be|are not|is not) (?:liable|responsible)",
  `${WE} (?:will |shall )?(?:have|has|accepts?|be under) no (?:liability|(?:obligation|duty) to (?:pay|indemnify|defend|reimburse))`,
  `${WE} (?:is|are|will be) (?:unable|not able) to ${PAYING_VERB}`,
  "(?:in no (?:case|event)|under no circumstances?|^nor) (?:will|shall|do|does) [a-z ]{2,25}? (?:cover|pay|be liable)(?! (?:for )?more than)",
  "^(?:nothing|neither) [a-z ]{2,40}? (?:will|shall) (?:cover|pay|be liable|be responsible)",

  // A thing is not covered.
  `${excludeAfter("that|which|who|if you|if they|if it|what", "(?:is|are|will|shall) (?:also )?(?:not|never|no longer)")} (?:be )?(?:covered|insured|payable|paid|reimburs(?:ed|able)|included|admissible|claimable|recoverable|honou?red|entertained|eligible for (?:cover|coverage|benefits?|reimbursement))`,
  excludeAfter(
    "that|which",
    "(?:is|are|will be|shall be) (?:also |specifically |expressly )?excluded",
  ),
  "can not be (?:covered|insured|claimed)",
  `${excludeAfter("that|which|who|it", "(?:is|are|do|does) not (?:form )?part of")} (?:this|your) (?:cover|coverage|policy|plan|insurance)(?=\\.?$)`,
  "(?:payment|reimbursement) (?:will|shall) not be made for",
  "following(?: \\w+)? (?:is|are) not eligible",
  "(?:is|are|will be|shall be) (?:for the account|at the (?:sole )?expense) of the (?:member|insured|policyholder)",
  "(?:requires?|needs?) (?:a )?separate (?:policy|insurance)",
  "^you (?:will not qualify|(?:will )?lose (?:your |all )?cover(?:age)?) (?:if|when|while)",
  `${excludeAfter("that|which|who|you|they|it", "(?:is|are) (?:ineligible|inadmissible|non-?payable|not an? (?:covered|insured|eligible) (?:benefit|service|expense|event|loss))")}`,
  "(?:stands?|remains?) excluded",
  "(?:is|are|will be) (?:at your own (?:cost|expense|risk)|for your own account)",
  "(?:cover|coverage|benefit|protection)(?: for [a-z ,]{3,50}?)? (?:has been|have been|is being|will be) (?:removed|withdrawn)(?! if| when)",
  `${excludeAfter("that|which|who|you|they|it", "do(?:es)? not qualify")}(?= for (?:cover|coverage|(?:this |a )?benefits?)|\\.?$)`,
  `${excludeAfter("that|which", "falls? outside")} (?:the scope of )?(?:this|the|your) (?:cover|policy|insurance)`,

  // The cover doesn't reach.
  `${excludeAfter("that|which|you", "(?:does|do|will|shall) not|never")} (?:cover|insure|pay for|reimburse|provide (?:any )?(?:cover|coverage))`,
  `${COVER_NOUN} (?:does|do|will|shall) not (?:apply|include|extend|operate|pay|respond|exist|stretch|be (?:construed|deemed) to cover)`,
  `(?:cover|coverage|benefits?)${UNDER_SECTION} (?:(?:is|are) not|(?:will|shall) not be) (?:provided|available|afforded|given|offered|extended|granted)`,
  `(?:^|${CONTRACT} |this |it |we )exclud(?:es?|ing)`,
  "no (?:cover|coverage)",
  "there (?:is|will be) no (?:insurance|(?:payment|pay-?out|benefit|indemnity) (?:for|if|when))",
  "^cover(?:age)? (?:for|against) [a-z ,]{3,60}? (?:ceases|stops|is suspended|will (?:cease|stop|be suspended))",
  "no (?:\\w+ ){0,2}(?:benefits?|claims?|payments?|amount(?= (?:is|will be|shall be) (?:payable|paid) for)|compensation|indemnity|reimbursement) (?:is|are|will|shall|can)",
  "(?:liability|benefit|amount payable) (?:is|will be|shall be) limited to (?:an? |the )?(?:(?:refund|return) of (?:the |all )?)?premiums",

  // A claim fails.
  `${WE} (?:may|can|will) (?:refuse|decline|reject|deny)(?: or reduce)? (?:to pay )?(?:an?|your|any|the) claims? (?:if|when|where|for)(?! you do not (?:comply|meet|follow))`,
  `${YOU} (?:will )?have no claim (?:if|for|when)`,
  "suicide [^.]{0,120}(?:void|premiums? (?:paid )?(?:will|shall) be (?:refunded|returned))",
  "^(?:an?|any|your|the) claims? (?:will|shall) (?:be (?:declined|rejected|refused|denied)|not be (?:accepted|admitted|met))",
  "(?:you|they) (?:can|will) not (?:be able to )?(?:make a )?claim",
  "you will not (?:get|receive|be eligible|be entitled)(?!(?: \\w+){0,3} (?:refund|discount|premium))",
  `${YOU} (?:will|do) not have (?:any )?cover(?:age)?`,

  // Fragments.
  "^(?:but )?not (?:covered|insured|included)",
  "^but not",
  "^(?!general|the |this |an? )[a-z ,/-]{3,70} exclusion(?: endorsement)?$",
  "^waiting periods?:? \\d+",
];

const CONDITION_CUES = [
  "^no (?:excess|deductible)",
  "(?:this|these|the above|the) (?:exclusions?|exceptions?)(?: \\S+){0,2} (?:does|do|will|shall) not apply",
  `we (?:will |shall )?only ${PAYING_VERB}`,
  "only (?:applies|apply|available|covered|payable)|applies only",
  "(?:you|the insured(?: person)?|the policyholder) (?:must|should|shall(?! be (?:reimbursed|indemnified|paid|compensated))|will need to|are required to)",
  "it is a condition",
];

const COVER_CUES = [
  // The insurer promises.
  `${WE} (?:(?:will|shall|do|(?:hereby )?(?:agrees?|undertakes?) to) )?(?:also |still |then )?${PAYING_VERB}s?(?! interest)`,
  `${WE} (?:will|shall) (?:also |either )?(?:repair|replace|rebuild|fix|arrange|organi[sz]e|contribute|extend|meet|bear|fund|defend|tow|repatriate|take care of|put (?:it|things) right|(?:get|take|protect) you|(?:get|have) (?:it|them|your \\w+) (?:fixed|repaired|replaced)|(?:foot|pick up) the bill|help (?:you )?(?:with|towards|meet|pay(?: for)?|cover) the costs?|settle the (?:outstanding|balance|shortfall|difference)|waive (?:\\w+ ){0,2}premiums?|send (?:out )?an? (?:\\w+ )?(?:engineer|patrol|mechanic|tradesperson|locksmith|plumber|technician))`,
  `${WE} (?:will|shall) (?:also )?(?:provide (?:cover|coverage|indemnity)|(?:provide(?: you with)?|give you) (?:an?|up to)${NOT_PAPERWORK})`,
  `${WE} (?:will|shall) (?:also )?(?:refund|repay) (?:you (?:for|up to)|the (?:\\w+ )?(?:costs?|expenses|fees))`,
  `we (?:will|shall),? (?:at (?:our|its)|subject to|in the event|in addition|upon|by payment|on receipt|during|for each|in respect of)[^.]{0,160}?(?: ${PAYING_VERB}|(?=:$))`,
  `${WE} can (?:arrange|organi[sz]e) (?:an?|your) (?:hire|rental|courtesy|replacement|tow|temporary)`,
  "you may (?:use|apply) up to \\S+ of",
  "^we provides? (?:\\w+ ){0,3}cover(?:age)?(?! to no)",
  "we will(?: either| provide)?(?=:$)",
  "we (?:can|may|will) (?:choose|decide|elect) to(?=:| either| repair| replace)",

  // The policy gives.
  `${THIS_POLICY}${UNDER_SECTION} (?:(?:also |automatically )?(?:covers|insures|pays|indemnifies|reimburses|protects|(?:provides|gives|includes) (?:you (?:with )?)?(?:cover|coverage|protection|insurance for)|extends to)|(?:will|shall) (?:also )?(?:${PAYING_VERB}|protect|extend to|provide (?:cover|coverage))|is (?:also )?extended to)`,
  "(?:cover|benefit|insurance|policy|plan|rider) (?:provides|pays|will pay) (?:you )?an? (?:lump sum|(?:monthly |weekly |daily |cash )?benefit)",
  "is an? [a-z ]{0,30}(?:policy|plan|insurance) (?:which|that) (?:covers|pays|provides (?:an? lump sum|cover|coverage))",
  "(?:cover|coverage) (?:is (?:also )?(?:provided|extended)|(?:also )?(?:extends|includes))",
  "^(?:this )?cover(?:age)? (?:also )?applies to",
  "^(?:indemnity|cover|coverage|benefits?|protection) (?:is|are|will be|shall be) (?:granted|afforded|given|available|provided|payable|paid) (?:for|against|in respect of)",
  `${THIS_POLICY} provides (?:for )?[a-z ,]{0,40}?(?:expenses|costs|reimbursement|compensation|repair)`,
  "(?:is|are) now included|now (?:includes|covers)|we have added (?:(?:\\w+ ){0,3}cover(?:age)?|accidental damage)",
  "(?:cover|coverage|benefit|protection) has been added(?=\\.?$| (?:at no|as standard|free))",
  "^[a-z -]{3,40}(?<!\\b(?:to|the|which|what)) (?:reimburses|covers|pays|protects) you (?:for|against|if|when|up to)",
  "^(?:it (?:also )?)?(?:covers|pays|reimburses)",
  "^(?:(?:provides )?cover(?:age)? (?:for|against)(?!: )|reimbursement (?:of|for))",

  // The user gets.
  "we have (?:got )?you covered (?:for|if|when)",
  "^you (?:will )?qualify for an? (?:\\w+ )?(?:pay-?out|benefit|lump sum)",
  "^(?:members?|the (?:member|insured(?: person)?)) (?:may avail|(?:is|are|shall be) entitled to (?:an? )?(?:\\w+ )?(?:benefits?|reimbursement|up to))",
  "^your (?:\\w+ )?(?:remains?|stays?|continues? to be) (?:covered|insured)",
  "^(?:your |all |future )+premiums (?:will be|shall be|are) waived",
  `${YOU} (?:(?:are|will be) (?:also |automatically |still )?(?:covered|insured|protected)|(?:also )?have (?:cover|coverage) (?:for|against|if|when))`,
  `${YOU} (?:are|will be) (?:entitled to|eligible for) (?:an? )?(?:\\w+ )?(?:benefit|reimbursement|payment|up to)`,
  "you can (?:also )?claim(?!.* (?:from (?:anyone|someone|another|any other)|elsewhere))",
  `you will (?:get|receive|be (?:given|paid|provided with|reimbursed))${NOT_PAPERWORK}`,

  // A thing is covered.
  `${excludeAfter("that|which|who|you|they|it|if \\w+|if \\w+ \\w+", "(?:is|are) (?:eligible for (?:reimbursement|cover|coverage)|reimbursable|claimable|a covered (?:benefit|service|expense))")}`,
  "(?:costs?|fees|expenses|charges) can be (?:claimed|reimbursed)",
  "(?:will|shall) be (?:(?:repaired|replaced)(?: or \\w+)? (?:at no|free)|(?:indemnified|compensated) for)",
  `${excludeAfter("that|which|who|you|they|it|not|if \\w+|if \\w+ \\w+", "(?:is|are|will be|shall be) (?:also |automatically |fully |now )?(?:covered|insured|protected|reimbursed|indemnified)")}(?= (?:for|against|up to|if|when|while|whilst|anywhere|worldwide|too|in full|as long as|provided|providing|subject to|at \\d+|during|following)\\b|\\.?$)`,
  `${excludeAfter("that|which", "(?:is|are) (?:included|covered)")},? (?:as standard|at no|automatically|free|up to)`,
  "^(?!what|no )[a-z -]{0,40}(?:costs?|expenses)(?: (?:for|of|incurred|towards) [a-z -]{3,50}?)? (?:is|are|will be|shall be) (?:met|paid|payable|admissible)(?= (?:if|when|for|up to|in full)\\b|\\.?$)",
  "(?:benefit|lump sum|sum (?:insured|assured)|face amount|proceeds) (?:is|are|will be|shall be|becomes) (?:paid|payable) (?:if|when|on|upon|for each|in the event|to (?:the|your) (?:beneficiary|nominee|estate))",
  "(?:charges|costs|expenses) (?:[a-z ]{1,50} )?(?:are|shall be) recoverable (?:hereunder|under this)",
];

/** The cue that starts earliest in a sentence gives its role. A tie goes to the earlier entry. */
export const SENTENCE_CUES: [ClauseRole, RegExp][] = [
  ["excess", compileCues(EXCESS_CUES)],
  ["limit", compileCues(LIMIT_CUES)],
  ["exclusion", compileCues(EXCLUSION_CUES)],
  ["condition", compileCues(CONDITION_CUES)],
  ["cover", compileCues(COVER_CUES)],
];

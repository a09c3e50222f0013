import { SCHEDULED_LIMIT } from "./promise-wording.ts";
import type { Rewrite } from "./rewrites.ts";

const FIGURE = "\\S*\\d[\\d,.]*(?: ?(?:m|million)\\b)?";
const CEILING = [
  "(?:up to |a maximum of |a benefit of )?(?:(?:a |the )?(?:maximum|limit|total) of )?",
  `(?:${FIGURE}|${SCHEDULED_LIMIT}|the (?:\\w+ )?(?:limit|sum insured))`,
  "(?: in total| (?:per|for each) (?:insured )?\\w+)*,? ",
].join("");
const CEILING_OPENING = new RegExp(
  `^(?:${CEILING}){1,3}(?:for |towards |of |to cover |in respect of |on |(?=to re(?:place|pair) ))`,
  "i",
);
const SCOPE_OPENING = /^(?:under|in (?:respect of|relation to)|for) [^,:]{3,50}?(?::| -) /i;
const DETERMINERS = /^(?:(?:and|or|for|any|all|the|an?|certain)\s+|(?:form|kind|type) of )+/i;
const COST_OPENING =
  /^(?:(?:reasonable|necessary|actual|and) )*(?:costs?|expenses)(?: and expenses)? (?:of|for) (?:any |the |an? )?/i;
const COST_ADJECTIVES = /^(?:(?:reasonable|necessary|actual)(?:,| and)? )+/i;
const LOSS_THEFT_OR_DAMAGE =
  /^(?:accidental )?loss(?: of)?,? theft(?: of)?,? (?:or|and) damage to(?: your(?: own)?)?\b/i;
/** "Your travelling against advice", but not "Your building". */
const GERUND_SUBJECT =
  /^your? (?=(?:not |no longer )?(?!building|belonging|dwelling|travelling comp|wedding|clothing|driving lic)\w+ing\b)/i;
const COVER_PREDICATE =
  / (?:is|are|will|shall|can)(?: also)?(?: ?not| no longer|n?['’]t)?(?: be)? (?:covered|excluded|insured|included|payable|paid|admissible|eligible for cover)(?: too| as standard)?(?=[.;]|$|,? unless|,? except| under this)/i;

/** Applied in order to the start of a statement to make a title of it. */
export const TITLE_REWRITES: Rewrite[] = [
  [/^(?:yes|no|sorry)[.,!] (?!\d)/i, ""],
  [SCOPE_OPENING, ""],
  [CEILING_OPENING, ""],
  [/^to (replac|repair)e? (?!or )/i, "$1ing "],
  [DETERMINERS, ""],
  [COST_OPENING, ""],
  [COST_ADJECTIVES, ""],
  [/^(?:where|when)\b/i, "If"],
  [/^(?:unlimited cover for |(?:of the )?following [\w ]{0,30}: )/i, ""],
  [LOSS_THEFT_OR_DAMAGE, "Lost, stolen or damaged"],
  [/^loss(?: of)?,? (?:or|and) damage (?:to or of|to)\b/i, "Loss or damage to"],
  [/ exclusion(?: endorsement)?$/i, ""],
  // "…from frost or from damp" has lost its first "from".
  [/^((?:(?!\bfrom\b).){1,200}? or) from /, "$1 "],
  [GERUND_SUBJECT, ""],
  [/^you (?!will|may|can\b|must|should|need|won)(?=[a-z])/i, "If you "],
  [COVER_PREDICATE, ""],
];

/** Applied in order to a row's header to make the title of its figure. */
export const ROW_TITLE_REWRITES: Rewrite[] = [
  [/^what (?:is|are) (?:the|my|your) |(?: for this plan)?\?$/gi, ""],
  [/(?<=\w) limit of (?:liability|indemnity)$/i, ""],
  [/^sub.?limit (?:for|on) /i, ""],
];

/** Benefit names that their category's plain title replaces. */
export const JARGON_NAME =
  /\b(?:escape of|curtailment|repatriation|loss of use|dwelling|ordinance|trace and access|fusion|alternative accommodation|additional living|fair rental|malicious (?:mischief|damage)|actions of the sea|(?:bodily injury|property damage) liability|medical payments to|other structures|foreign use|unoccupancy|consequential|earth movement|supplier failure|misfuelling|stealing|uninsured loss|away from insured|personal accident|governmental action|abandonment|dies)\b/i;

/** Titles for the restrictions that name no benefit. */
export const RESTRICTION_TITLES: [pattern: RegExp, title: string][] = [
  [
    /\b(?:\d|one|two|three|four|five|six) (?:successful )?(?:claims?|call-?outs?)\b/i,
    "Number of claims",
  ],
  [/\b(?:trip|journey)s?\b.{0,80}\b\d+ (?:consecutive )?days/i, "Length of a trip"],
  [/\b(?:aged?|years old)\b.{0,20}\d|\d+ years (?:old|of age)/i, "Age limit"],
  [/\bresiden(?:t|ts|cy)\b/i, "Where you must live"],
];

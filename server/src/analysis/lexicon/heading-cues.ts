import { LRUCache } from "lru-cache";
import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import { compileCues, normalizeCueText } from "./cue-text.ts";
import { findRoleByWords } from "./heading-words.ts";

const MAX_CACHED_HEADING_COUNT = 1000;

/** The first matching entry wins, so a negative form precedes its positive one. */
const HEADING_CUES: [ClauseRole, RegExp][] = [
  [
    "other",
    compileCues([
      "complain(?:t|ts)?",
      "privacy",
      "data protection",
      "personal (?:information|data)",
      "(?:use|share|protect) your (?:information|data)",
      "compensation scheme",
      "financial (?:claims scheme|services guide|hardship)",
      "ombudsman",
      "code of practice",
      "dispute resolution",
      "^(?:about|contact(?:ing)?) (?:us|the insurer)",
      "^welcome",
      "table of contents",
      "^discounts?",
      "grievance",
      "^your rights",
      "language access",
      "remuneration",
      "how (?:we|they) are paid",
      "what is this type of insurance",
      "did you know",
      "how to (?:read|use) (?:this|your)",
    ]),
  ],
  [
    "cover",
    compileCues([
      "^other covered services",
      "(?<!\\b(?:not|non).)eligible (?:\\w+ )?(?:expenses|costs|charges|treatments?|services|benefits)(?: include| are)?$",
      "(?:critical illness|trauma|medical) (?:event )?definitions",
      "^(?:illnesses|conditions|expenses|services|treatments) (?:eligible for|that qualify)",
    ]),
  ],
  [
    "exclusion",
    compileCues([
      "(?:not|never) (?:be )?(?:covered|insured|included|payable|protected|reimbursed|admissible)",
      "(?<!\\b(?:i|you) do )(?:not|never) (?:(?:we|you|it) |(?:this|the|my|your) \\w+ )?(?:cover|insure|pay|include|reimburse|protect)",
      "(?:can|will) not (?:(?:i|you) )?(?:claim|be covered|help)",
      "^(?:what|things|when|where|situations?)(?! (?:if|to|happens))(?: \\w+){0,2} (?:we|(?:this|the|your) (?:policy|plan|insurance|cover)) (?:will|do|does|can) not",
      "(?:claims?|benefits?) (?:is |are |will )?not (?:be )?paid",
      "not (?:part of (?:your|this|the)|assumed)",
      "(?:we|will we) (?:will |may )?(?:reject|decline|refuse)(?: (?:a|your) claim|$)",
      "^(?:except|excluding|apart from|other than)(?: for)?$",
      "(?:cover|coverage|benefits?|insurance|policy|section|plan) (?:is|are|does|do|will|shall) not (?:be )?(?:apply|available|provided|afforded|operate|extend)",
      "non.?(?:covered|payable|eligible|admissible|insured)",
      "(?:ineligible|uninsurable|uncovered|excepted) \\w+",
      "outside (?:of )?(?:the|your|this|our) (?:plan|policy|cover|section|scope)",
      "exclusions?",
      "exceptions",
      "excludes?|excluded",
      "no cover(?:age)?",
      "^but not",
      "(?:is|are) not$",
      "uninsured (?:risks|perils|events|property)",
      "^when (?:will|is|are|do|does) not [a-z ]{2,30} (?:paid|payable|pay|apply|covered)",
      "(?:stop|prevent) [a-z ]{2,20} (?:paying|being paid)",
      "(?:services?|benefits?|cover|coverages?|assistance|items?|expenses|costs?|charges|treatments?|what is) not (?:provided|offered|available|eligible|allowed|paid|funded|claimable|recoverable|reimbursable)",
      "(?:we|insurers?|company) (?:(?:do|does|will|can) not|(?:are|is) (?:unable|not able) to) (?:accept|assume|fund|indemnify|compensate|cover|insure|pay|(?:offer|provide|give) (?:any )?(?:cover|coverage|benefits?))",
      "(?:we|insurers?|company) (?:are|is|will|shall) not (?:be )?(?:liable|responsible)",
      "no (?:payments?|pay.?outs?|benefits?|indemnity|compensation|liability)(?= (?:is|are|will|shall|for|if|when)\\b|$)",
      "(?:claims?|benefits?|payments?) (?:is|are|(?:will|may|can|could|might|shall) be) (?:repudiated|declined|rejected|refused|denied|forfeited|turned down)",
      "(?:reasons|grounds) for (?:claims? )?(?:repudiat|declin|reject|refus|deni|deny)\\w+",
      "(?:outside|beyond|out of|not within) (?:of )?(?:the |your |this |our )?(?:scope|purview|ambit|insurance|coverage)",
      "(?:costs?|expenses|things|what) you (?:will )?(?:have to |need to |must )?(?:meet|pay|cover|bear|fund)(?: for)? yourself",
      "at your own (?:cost|expense|risk)",
      "you are on your own",
      "not.so.good|bad news",
      "(?:what is|we have|we) (?:left|leave) out",
      "what (?:you do not get|does not (?:count|qualify)|is not in(?= |$))",
      "(?:inadmissible|disallowed|non.?reimbursable|non.?claimable) \\w+",
      "uninsured (?:items|expenses|costs|causes)",
    ]),
  ],
  [
    "definition",
    compileCues([
      "definitions?",
      "meanings? of (?:words|terms)",
      "(?:special|specific|particular) meanings?",
      "glossary",
      "defined (?:terms|words)",
      "(?:words|terms) (?:mean|we use)",
    ]),
  ],
  [
    "excess",
    compileCues([
      "(?<!(?:vehicle|car|hire|rental|insurance) )excess(?:es)?(?! (?:waiver|protect|cover|reimburse|buy))",
      "deductibles?",
      "what you (?:will |must |have to )?pay when",
      "(?:i|you) pay towards",
      "first amounts? payable",
      "your (?:share of|contribution)",
      "amounts? you (?:must |will )?contribute",
      "cost.shar(?:e|ing)$",
      "^co-?pay(?:ment)?s?$",
    ]),
  ],
  [
    "claims",
    compileCues([
      "(?:make|making|makes|report|reporting|submit|submitting|lodge|lodging|file|filing) (?:a |your )?claims?",
      "how (?:to|do i|do you|can i) claim",
      "claims? (?:procedures?|process|conditions|settlement|evidence|notification|provisions?)",
      "(?:settle|settling|settlement of|handle|pay) (?:a |your |the )?(?:\\w+ )?claims?",
      "basis of (?:claims? )?settlement",
      "loss (?:settlement|payment)",
      "duties after",
      "(?:notice|proof) of (?:claim|loss)",
      "relating to claims",
      "^claim(?:s|ing)$",
    ]),
  ],
  [
    "condition",
    compileCues([
      "(?<!(?:medical|existing|health|chronic|covered|congenital|hereditary|weather|terms and|terms &) )conditions",
      "(?:general|special|other|policy|contract) (?:provisions|terms$)",
      "obligations",
      "your (?:commitments?|duty|duties|responsibilit(?:y|ies))",
      "you (?:must|need to|have to)",
      "duty (?:of|to)",
      "eligib(?:le|ility)",
      "cooling.off",
      "free.look",
      "cancel\\w* (?:of )?(?:the|your|this|my) (?:policy|contract|cover|insurance|plan)",
      "(?:right to|how to|if you|if we|we can|we may) cancel",
      "cancellation (?:rights|by|period)",
      "renew(?:al|als|ing)",
      "^(?:paying |payment of )?(?:your |the )?premiums?$",
      "how do i pay",
      "where am i covered",
      "when does (?:the|my|your) cover",
      "how long",
      "subrogation",
      "(?:waiting|qualifying) periods?",
      "termination",
    ]),
  ],
  [
    "limit",
    compileCues([
      "restrictions?",
      "limitations?",
      "(?:sub.?)?limits?",
      "sums? insured",
      "most we (?:will )?pay",
      "how much we (?:will )?pay",
      "maximum (?:benefits?|amounts?)",
      "(?:schedule|table|summary) of (?:benefits|cover|coverages?)$",
      "benefits? (?:schedule|table)",
    ]),
  ],
  [
    "cover",
    compileCues([
      "(?:what|when) (?:is|you are|am i|are you) (?:also |partially )?(?:covered|insured|included)",
      "(?:we|policy|plan) (?:will |do |does )?(?:also )?(?:covers?|pays?|insures?)",
      "(?:you|which) (?:is|are) (?:covered|insured)",
      "(?:you can|what can i) claim",
      "(?:cover|coverage|benefits) you (?:get|receive|have)",
      "^what (?:you get|are (?:the|my|your) benefits)",
      "^what does (?:this|the|my) (?:plan|policy|insurance) do",
      "benefit (?:is )?(?:payable|paid)",
      "^covered (?:\\w+ )?(?:illness(?:es)?|events|treatments?|expenses|property|reasons|causes|losses|items|benefits|costs|charges|incidents)",
      "^(?:the |your |basic |standard )?(?:cover|coverages?|benefits?|covered|included|inclusions|(?:named |specified )?perils)$",
      "(?:perils|risks|events|expenses|benefits|treatments|services|items) covered$",
      "(?:cover|coverage|plan|policy) (?:also )?includes$",
      "your coverage$",
      "(?:insured|covered|defined|listed) (?:events|perils|services|risks|conditions)",
      "perils insured",
      "(?:insuring|operative) (?:agreement|clause)s?",
      "(?:additional|extra|extended|optional|other|key|main|policy|included|built.in) (?:covers?|coverages?|benefits?|extras)",
      "extensions?(?: of cover| to)?$",
      "(?:scope|description|extent) of (?:cover|coverage|benefits)",
      "coverage summary",
      "(?:supplementary|additional) payments",
      "features and benefits",
      "key features",
      "^(?:its aims|claim events)$",
      "^what (?:other |extra |additional )?benefits (?:come|are|do|does|will|can)",
      "(?:we automatically (?:accept|include)|automatically (?:covered|included))$",
      "(?:salient|main|product|plan|policy|standard|special) (?:features|highlights)$",
      "(?:benefits?|cover|coverage) (?:highlights|at a glance|provided|offered)$",
      "^what (?:does|do) [a-z ]{2,40} (?:cover|include|offer|provide)$",
      "what (?:this|the|your) (?:plan|policy|insurance) does$",
      "what is in (?:(?:your|the|this) (?:plan|policy|cover)|it for (?:you|me))$",
      "(?:things|what) we (?:will )?do for you$",
      "(?:is|are) (?:covered|insured|protected) (?:for|against)$",
      "^(?:also|always|automatically) (?:covered|included|insured)",
      "(?:included|covered|comes) (?:as standard|automatically|at no extra)",
      "^included (?:\\w+ )?(?:services|categories|treatments|features)",
      "^(?:services?|assistance|protection) (?:provided|included)$",
      "(?:base|basic|core|standard|automatic|inbuilt|in-built|complimentary|supplementary|ancillary|value.added) (?:covers|coverages|benefits|services|coverage clauses)$",
      "^(?:\\w+[.)] )?(?:the |your )?(?:indemnity|cover|coverages?|benefits|insured perils)$",
      "(?:contingencies|losses|illnesses|causes of loss|property) (?:covered|insured)$",
      "^the good (?:stuff|news|bits)$",
    ]),
  ],
];

/** A heading over both cover and exclusions settles neither. */
const MIXED_HEADING =
  /\b(?:cover(?:age)?s?|benefits),? (?:and|&) exclusions|\b(?:is|are|do|will|covered|cover) (?:and|or|&) (?:what )?(?:we |you )?(?:is |are |do |will )?not\b/;

export const BENEFIT_NAME = /\b(?:cover(?:age)?|benefit|protection|extension)$/i;

/** Headings of cover that applies only when bought. */
export const OPTIONAL_HEADING = compileCues(
  [
    "optional",
    "add.ons?",
    "(?:cover|extra) options",
    "upgrades?",
    "options you can add",
    "if (?:selected|chosen|purchased)",
  ],
  "i",
);

/** Headings over figures that are not the policyholder's current ones. */
export const ILLUSTRATION_HEADING = compileCues(
  [
    "examples?",
    "illustrations?",
    "scenarios?",
    "case study",
    "works like this",
    "^changes to your policy$",
    "^discounts?$",
    "(?:our|admin\\w*) (?:fees|charges)",
    "fees and charges",
  ],
  "i",
);

/** Headings over advice, paperwork, declarations and offers, from which no role may be inferred. */
export const NON_COVER_HEADING = compileCues(
  [
    "tips?|advice|checklist|prevent\\w*|how to|what to do|steps?",
    "documents? (?:required|needed)|documentation|evidence|need",
    "tell(?:ing)? us|told us|disclos\\w+|declar(?:e|ation)|statements? of fact|assumptions?|changes?",
    "premiums?|price|contacts?|(?:phone|useful) numbers|other (?:products|insurances?)|available|add",
  ],
  "i",
);

function matchHeadingCues(text: string): ClauseRole | null {
  const cueText = normalizeCueText(text).replace(/[:?.\s]+$/, "");
  if (MIXED_HEADING.test(cueText)) return null;
  return HEADING_CUES.find(([, pattern]) => pattern.test(cueText))?.[0] ?? findRoleByWords(cueText);
}

/** A heading is read by the layout, and again for each clause and item under it. */
const roleCache = new LRUCache<string, { role: ClauseRole | null }>({
  max: MAX_CACHED_HEADING_COUNT,
  memoMethod: (text) => ({ role: matchHeadingCues(text) }),
});

/** Returns the role of the text under a heading, or null for a heading that only names a subject. */
export function findHeadingRole(text: string): ClauseRole | null {
  return roleCache.memo(text).role;
}

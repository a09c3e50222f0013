/** Patterns for the formulaic parts of a clause, which a title or a detail line leaves out. */

const INSURER = "(?:we|(?:the|your) (?:company|insurers?|underwriters?)|insurers?|underwriters)";
const CONTRACT =
  "(?:it|this|(?:this|the|your) (?:policy|insurance|section|plan|contract|cover|coverage|benefit|extension|option|peril))";
const AUXILIARY =
  "(?:['’]ll| will| shall| do| does| can| agrees? to| undertakes to)?(?: also)?(?: not|n['’]t| won['’]t| cannot)?(?: also| still)?";
const PAYING_VERB =
  "(?:pays?|covers?|insures?|reimburses?|indemnify|compensate|includes?|excludes?|apply to|be liable(?: to (?:pay|make any payment))?|be responsible|provides? (?:[\\w/]+ ){0,4}cover(?:age)?|make any payment|(?:is )?extend(?:s|ed) to(?: cover| include)?)";
const SCHEDULED_LIMIT =
  "(?:an amount not exceeding )?the (?:\\w+ ){0,3}?(?:amounts?|limits?|sums? insured|benefit) (?:as )?(?:shown|stated|specified|set out|listed)(?: (?:in|on))?(?: the| your)+ (?:policy )?(?:schedule|certificate|table|summary)(?: of (?:insurance|benefits|cover))?";
const PURPOSE = "(?:for |towards |to cover |in respect of )";
const FIGURE = "\\S*\\d[\\d,.]*(?: ?(?:m|million)\\b)?";

/** "We will not pay for", "You are covered for", "There is no cover for", "Excludes". */
export const PROMISE_OPENING = new RegExp(
  `^(?:(?:however|but|also|in addition(?: to section [^.]{1,50}?(?=, we))?|note|please note|remember|reminder|under this \\w+)[,: –-]+)?(?:(?:${INSURER}|${CONTRACT})${AUXILIARY} ${PAYING_VERB}|${INSURER} (?:are|is) not (?:liable|responsible)|you(?:['’]re| are| will| aren['’]t| won['’]t|['’]ll)(?: also)?(?: not)?(?: be)? (?:covered|insured)|you can claim|(?:there(?: is|['’]s| will be) )?no cover(?:age)?(?: (?:is|will be) (?:provided|given|available))?|cover(?:age)? (?:is provided|extends to)|excludes|(?:but )?excluding|but not including|covers|cover(?= for)|pays|but not)\\b(?: (?:you(?: and/or \\w+)?|(?:the insured|your)(?: person| pet)(?= for)|the insured(?= for| against)|the policyholder|this benefit(?= if))\\b)?(?:, however,)?(?: under (?:this|any|your) [\\w-]+(?: of (?:this|the) policy)?)?(?: for\\b| against\\b| in respect of\\b| towards\\b)?(?: (?:any of )?the following)?[:,]?-?\\s*`,
  "i",
);

/** The words that lead from a loss to its cause. */
export const CAUSATION =
  /\b(?:(?:caused|occasioned|contributed to)(?: by)?,?(?: (?:directly|or|indirectly|contributed to|in any way),?)* by|(?:aris(?:ing|es?)|result(?:ing|s)?)(?: (?:directly|or|indirectly|in any way),?)* (?:from|out of|because of)|(?:result|consequence) of|due to|because of|relat(?:ed|ing|es) to|in respect of|(?:in connection|connected|associated) with|attributable to|involving|(?:claims?|damage|loss|any cover) (?:for|from))\b[:,]?\s*| (?=(?:if|when|where|while|whilst|after|during) )/gi;

export type Rewrite = [pattern: RegExp, replacement: string];

/** Applied in order to a statement to make a detail line of it. */
export const DETAIL_REWRITES: Rewrite[] = [
  [/"|^[\s:]+/g, ""],
  [/(?<=[:;,.]) [•▪■●] /g, " "],
  [/ [•▪■●] /g, "; "],
  [/\((?=[^)]*$)/g, ""],
  [/^([^()]*)\)/, "$1"],
  [/^\(([^()]*)\)/, "$1"],
  [
    new RegExp(`^(?:up to )?${SCHEDULED_LIMIT},? ${PURPOSE}(?=\\w)(?!each)`, "i"),
    "Up to your limit, for ",
  ],
  [new RegExp(`\\bup to ${SCHEDULED_LIMIT}`, "i"), "up to your limit"],
  [/(?<=[a-z,] )You(?=r?\b)/g, "you"],
  [/(?<=[a-z,] )We\b/g, "we"],
  [/(?<!\bfor )\bin respect of\b/g, "for"],
  [/,? directly or indirectly,?/g, ""],
  [/(?:,? (?:of|if|including|the|by|that))+$/, "…"],
  [/\bwhilst\b/g, "while"],
  [/\bprior to\b/g, "before"],
];

/** Applied in order to the start of a statement to make a title of it. */
export const TITLE_REWRITES: Rewrite[] = [
  [/^(?:under|in (?:respect of|relation to)|for) [^,:]{3,50}?(?::| -) /i, ""],
  [
    new RegExp(
      `^(?:(?:up to |a maximum of |a benefit of )?(?:(?:a |the )?(?:maximum|limit|total) of )?(?:${FIGURE}|${SCHEDULED_LIMIT}|the (?:\\w+ )?(?:limit|sum insured))(?: in total| (?:per|for each) (?:insured )?\\w+)*,? )+(?:for |towards |of |to cover |in respect of |on |(?=to re(?:place|pair) ))`,
      "i",
    ),
    "",
  ],
  [/^to (replac|repair)e? (?!or )/i, "$1ing "],
  [/^(?:(?:and|or|for|any|all|the|an?|certain)\s+|(?:form|kind|type) of )+/i, ""],
  [
    /^(?:(?:reasonable|necessary|actual|and) )*(?:costs?|expenses)(?: and expenses)? (?:of|for) (?:any |the |an? )?/i,
    "",
  ],
  [/^(?:(?:reasonable|necessary|actual)(?:,| and)? )+/i, ""],
  [/^(?:where|when)\b/i, "If"],
  [/^(?:unlimited cover for |(?:of the )?following [\w ]{0,30}: )/i, ""],
  [
    /^(?:accidental )?loss(?: of)?,? theft(?: of)?,? (?:or|and) damage to\b/i,
    "Lost, stolen or damaged",
  ],
  [/^loss(?: of)?,? (?:or|and) damage (?:to or of|to)\b/i, "Loss or damage to"],
  [/ exclusion(?: endorsement)?$/i, ""],
  [/^((?:(?!\bfrom\b).)+? or) from /, "$1 "],
  [/^(lost, stolen or damaged) your(?: own)?\b/i, "$1"],
  [
    /^your? (?=(?:not |no longer )?(?!building|belonging|dwelling|travelling comp|wedding|clothing|driving lic)\w+ing\b)/i,
    "",
  ],
  [/^you (?!will|may|can|must|should|need|won)(?=[a-z])/i, "If you "],
  [
    / (?:is|are|will|shall)(?: also)?(?: not|n['’]t)?(?: be)? (?:covered|excluded|insured|included|payable|paid)(?=[.;]|$| unless| except| under this)/i,
    "",
  ],
];

/** Where a title can end without changing what it says: examples, exceptions and new sentences. */
export const SOFT_BOUNDARY =
  /[.;:](?: |$)| [–—-] |(?<!\b(?:not|is|are|that's)),? (?:including|such as|for example|for instance|like|e\.?g\b|i\.?e\b|whether|unless|except|excluding|apart from|with the exception|but|however|even (?:if|when|though)|regardless|provided that|as long as|subject to|up to|of any (?:kind|nature|description)|howsoever|as (?:shown|stated|set out|specified|defined|described))\b|, other than\b/i;

/** Where a clause that narrows the words before it starts. */
export const CLAUSE_BOUNDARY =
  /:|,? (?:(?:(?:in|for|to|with|from|of|by|on|under|at) )?(?:which|whom)|if|when|whenever|where|while|whilst|that|who|whose|because|after|before|until|following|(?:(?:directly|or|indirectly|necessarily|reasonably|not|being|\w+ly) )*(?:caused|arising|resulting|incurred|relating|related|sustained|received|contained|occurring|belonging|provided|required|carried out|made|used|owned)|due to|as a result|in respect of|in connection|in relation|in the event|other than|not|is|are|was|were|has|have|will|shall|must|may|can|does|do|(?<!\b(?:by|to|for|with|from|of|against|or|and) )(?:you|we))\b(?!-)/i;

export const PREPOSITION_BOUNDARY =
  /(?<!ed|ing|able|ly|\b(?:or|and|left|out|up|not|than|due|prior|made|taken|driven|kept|held|paid|lost|stolen)),? (?:or |and )?(?:for|from|by|in|on|at|with|without|within|under|during|outside|between)\b(?!-)/gi;

/** Where the purpose or the condition of a benefit starts. */
export const PURPOSE_BOUNDARY =
  /,? (?:if|when|while|that|which|following|caused|to (?:relieve|recover|cover|pay|help|get|replace|repair|enable|defend|pursue))\b/;

/** Where a phrase can be cut as a last resort. */
export const WEAK_BOUNDARY = /,| (?:or|and|and\/or|to|of) /g;

/** Words that make an exception to, or set a condition on, what precedes them. */
export const QUALIFIER =
  /\b(?:unless|except|other than|excluding|apart from|but (?:not(?! limited)|only)|provided that|providing|as long as|only (?:if|when|where)|however|does not apply)\b/i;

/** An exclusion inside a statement of cover, up to the end of its sentence or parenthesis. */
export const INLINE_EXCLUSION =
  /(?<=\()(?:but not|(?:but )?exclud(?:ing|es)) [^()]{8,}|\b(?:but not(?! limited| exceed| more| beyond)|(?:but )?excluding) (?:[^.;()]|\([^()]*\)){8,}(?=[.;]|$)/i;

/** Words that can't end a title. */
export const DANGLING_ENDING =
  /(?:[\s,;:(./–—-]|\b(?:a|an|the|any|all|and|or|of|to|for|by|in|on|at|with|from|as|is|are|was|were|be|been|being|has|have|had|your|our|their|its|that|which|if|not|directly|indirectly|either|both|such|following|will|may|must|only|than|other|between|so|we|\w+n't))+$/i;

/** A statement that only points to another part of the document, or is its imprint. */
export const CROSS_REFERENCE =
  /^(?:please )?(?:see|refer|read|check)\b|\b(?:anything|exclusions?) (?:mentioned|listed|shown|set out|described|specified|contained)\b|\bgeneral (?:exclusions?|exceptions?|conditions)\b|^(?:this|the) (?:section|pds|document|booklet|table|part) (?:below )?(?:sets out|outlines|explains|shows|describes|tells)|\bregistered (?:in|office|no)\b|^\S+\.(?:com|co\.\w\w)\S*$|^\w+ 20\d\d$|^(?:product|company):|^section \w+ is divided|^\S*\d{4}\S* |^(?:otherwise )?excluded (?:under|elsewhere)/i;

/** Benefit names that their category's plain title replaces. */
export const JARGON_NAME =
  /\b(?:escape of|curtailment|repatriation|loss of use|dwelling|ordinance|trace and access|fusion|alternative accommodation|additional living|fair rental|malicious (?:mischief|damage)|actions of the sea|(?:bodily injury|property damage) liability|medical payments to|other structures|foreign use|unoccupancy|consequential|earth movement|supplier failure|misfuelling|stealing|uninsured loss|away from insured|personal accident|governmental action|abandonment)\b/i;

/** Everything up to the object of a refusal inside a sentence: "Breakdown cover doesn't include". */
export const INNER_EXCLUSION =
  /^[^.;:]{0,80}?\b(?:(?:will not|won['’]t|do(?:es)?(?: not|n['’]t)) (?:cover|include|pay for|pay|apply to)|there is no cover for)(?: loss)?(?: for)? (?=\S+ \S)/i;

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

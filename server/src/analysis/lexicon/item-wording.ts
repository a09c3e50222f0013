/** Patterns for the formulaic parts of a clause, which a title or a detail line leaves out. */

const INSURER = "(?:we|(?:the|your) (?:company|insurers?|underwriters?))";
const CONTRACT =
  "(?:it|this|(?:this|the|your) (?:policy|insurance|section|plan|contract|cover|coverage|benefit|extension|option|peril))";
const AUXILIARY =
  "(?:['’]ll| will| shall| do| does| can| agrees? to)?(?: also)?(?: not|n['’]t| won['’]t| cannot)?(?: also| still)?";
const PAYING_VERB =
  "(?:pays?|covers?|insures?|reimburses?|indemnify|compensate|includes?|excludes?|be liable|be responsible|provides? (?:any )?cover(?:age)?|make any payment|(?:is )?extend(?:s|ed) to(?: cover| include)?)";
const LOSS_NOUN =
  "(?:loss(?:es)?|damage|destruction|claims?|costs?|expenses?|charges|fees|(?:legal )?liability|(?:bodily )?injury|accident|consequences?|events?|benefits?|anything|incidents?)";
const CAUSATION =
  "(?:caused(?: or contributed to)? by|occasioned by|(?:aris(?:ing|es?)|result(?:ing|s)?)(?: in any way)?(?: directly or indirectly)? (?:from|out of|because of|as a result of)|(?:as )?(?:a|the) (?:direct )?(?:result|consequence) of|due to|because(?: of)?|relat(?:ed|ing|es) to|in respect of|(?:in connection|connected|associated) with|attributable to|contributed to by)";

/** "We will not pay for", "You are covered for", "There is no cover for", "Excludes". */
export const PROMISE_OPENING = new RegExp(
  `^(?:(?:however|but|also|in addition|note|please note|remember|reminder|under this \\w+)[,: –-]+)?(?:(?:${INSURER}|${CONTRACT})${AUXILIARY} ${PAYING_VERB}|${INSURER} (?:are|is) not (?:liable|responsible)|you(?:['’]re| are| will| aren['’]t| won['’]t|['’]ll)(?: also)?(?: not)?(?: be)? (?:covered|insured)|you can claim|(?:there(?: is|['’]s| will be) )?no cover(?:age)?(?: (?:is|will be) (?:provided|given|available))?|cover(?:age)? (?:is provided|extends to)|excludes|excluding|covers|cover(?= for)|pays|but not)\\b(?: (?:you|the insured(?: person)?|the policyholder)\\b)?(?: under (?:this|any|your) [\\w-]+(?: of (?:this|the) policy)?)?(?: for\\b| against\\b| in respect of\\b)?(?: (?:any of )?the following)?[:,]?\\s*`,
  "i",
);

/** "Any loss or damage caused directly or indirectly by". */
export const CAUSE_OPENING = new RegExp(
  `^(?:(?:any|all|the|a|your) )?(?:(?:direct |physical )*${LOSS_NOUN}(?:,? (?:or|and|and/or) |, |/| ))*(?:of (?:any|whatever) (?:kind|nature) )?(?:(?:that|which) )?(?:is |are |was )?(?:(?:directly or indirectly,? )?${CAUSATION.replace("caused(", "caused(?: directly or indirectly)?(")}\\b[:,]?\\s*(?:or |and )?)+`,
  "i",
);

/** "up to £500 for", "up to the limit shown in your schedule towards". */
export const LIMIT_OPENING =
  /^(?:up to|a maximum of) (?:(?:a |the )?(?:maximum|limit|total) of )?(?:\S*\d[\d,.]*(?: ?(?:m|million)\b)?|the (?:\w+ ){0,3}(?:amounts?|limits?|sums? insured)(?: \w+ (?:in|on) (?:the|your) (?:policy )?(?:schedule|certificate|table|summary)(?: of \w+)?)?)(?: in total| per \w+)?,? (?:for|towards|of|to cover|in respect of|on) /i;

export const FILLER_OPENING =
  /^(?:(?:and|or|for|any|all|the|an?)\s+|(?:(?:reasonable|necessary|actual|and|additional) )*(?:costs?|expenses)(?: and expenses)? (?:of|for) )+/i;

/** Where a title can end without changing what it says: examples, exceptions and new sentences. */
export const SOFT_BOUNDARY =
  /[.;:](?: |$)| [–—-] |,? (?:including|such as|for example|for instance|e\.?g\b|i\.?e\b|whether|unless|except|excluding|but|even (?:if|when|though)|regardless|provided|as long as|subject to|up to|(?:as )?(?:shown|stated|set out|specified|defined|described) (?:in|on|under|below|above))\b(?<!not \w+ \w+)/i;

/** Where a phrase that narrows the words before it starts. */
export const NARROWING_BOUNDARY =
  /,? (?:if|when|whenever|where|while|whilst|that|which|who|whose|because|after|before|until|during|following|caused|arising|resulting|incurred|relating|related|due to|as a result|in respect of|in connection|in the event|other than|without|within|you|we|for|from|by|in|on|at|with|under)\b/gi;

/** Words that make an exception to, or set a condition on, what precedes them. */
export const QUALIFIER =
  /\b(?:unless|except|other than|excluding|but (?:not|only)|provided|providing|as long as|only (?:if|when|where)|however|does not apply)\b/i;

/** Words that can't end a title. */
export const DANGLING_ENDING =
  /(?:[\s,;:./–—-]+|\s(?:a|an|the|any|all|and|or|and\/or|of|to|for|by|in|on|at|with|from|as|is|are|was|were|be|been|being|has|have|had|your|our|their|its|that|which|if|not|directly|indirectly|either|both|such|following|will|may|must|only|than|it|you|we))+$/i;

/** Words that say nothing about what is or isn't covered. */
export const FORMULAIC_WORDS: ReadonlySet<string> = new Set(
  `a above accidental against all also amount amounts an and any anything applicable applies apply are arise arises arising as at attributable be because being below benefit benefits but by can case cases cause caused causes charges circumstances claim claims company connected connection consequence contributed cost costs cover coverage covered covers damage damaged definition described destruction direct directly do does due during each either event events exception exceptions exclude excluded excludes excluding exclusion exclusions expense expenses fees following follows for from happening has have however if in include included includes including incurred indirectly injury insurance insure insured insurer is it items liability liable limit limits listed loss losses maximum more most no not occasioned of on one only optional or other our out paid pay payable payment per period physical policy provide provided reasons reimburse related relating respect result resulting results schedule section sections shall shown specified stated such than that the there these this through to total treatment under up us we what when where which while will with you your`.split(
    " ",
  ),
);

import type { AmountMeaning } from "../extraction/clauses/clauses.types.ts";

interface AmountCue {
  meaning: AmountMeaning;
  /** Tested on the lower-case text of the sentence before or after the figure. */
  side: "before" | "after";
  pattern: RegExp;
}

/** A benefit whose name ends in "excess" pays someone else's excess. */
const EXCESS_BENEFIT =
  /\b(?:vehicle|car|hire|rental|rental vehicle insurance) excess|\bexcess (?:waiver|protect\w*|cover|reimburs\w*|buy.?(?:back|out))/i;

export const EXCESS_WORD =
  /(?<!\b(?:in|no) )\b(?:excess(?:es)?|deductibles?|ded|compulsory|voluntary|co-?insurance|co-?pay(?:ment)?s?|first amount payable)\b/i;

export const LIMIT_WORD =
  /\b(?:limits?|limited|max(?:imum)?|sums? (?:insured|assured)|up to|(?:cover(?:age)?|benefit|insured) amount|amount of (?:cover|insurance)|most we)\b/i;

export const PRICE_WORD =
  /\b(?:premiums?|cost|price|minimum|discounts?|refunds?|tax|vehicle \d|veh\.? ?\d|auto \d|^from$|^to$)\b/i;

/** The source of a pattern for the verb in "Your excess has increased to". */
export const CHANGE_VERB =
  "(?:has|is|will) (?:been |be )?(?:(?:increas|reduc|decreas|chang|ris)(?:e[dn]?|ing)|go(?:ne|ing)? (?:up|down))";

/** The first matching cue gives a figure its meaning. */
export const AMOUNT_CUES: AmountCue[] = [
  {
    meaning: "other",
    side: "before",
    pattern:
      /\b(?:(?:example|instance|e\.g\.)[,:]? (?:if|say|suppose)\b|based on an? \d|^(?:suppose|say|assume)\b|^if (?:we|you|your)\b(?![^,]*\bwe will\b)[^,]*$|instal?lments? of $)/,
  },
  {
    meaning: "other",
    side: "before",
    pattern:
      /\b(?:state minimum|minimum limits?(?: of)?|(?:admin\w*|(?<!agent\S* )cancellation|late|handling) (?:fee|charge)s?(?: of| is)?(?: up to)?|(?:a fee|a charge|savings?|discount|premium|income|interest|commission|refund|rate)(?: of| is|:)?(?: up to)?|charged?(?: you)?(?: up to)?|changed(?: from)?|was|previously|last year:?|(?:(?:increas|reduc|decreas|chang|ris)(?:e[dsn]?|ing)|up|down) from) (?:\S+\d\/)?$/,
  },
  {
    meaning: "other",
    side: "after",
    pattern:
      /^ (?:(?:admin\w*|cancellation) )?(?:fee|charge|surcharge|discount|premium|apr|interest|commission|chance|last year|per hour)\b/,
  },
  {
    meaning: "other",
    side: "before",
    pattern: /\b(?:increas|reduc|decreas|chang|rais|lower)(?:ed|ing)\b[^.\d]{0,80} from $/,
  },
  {
    meaning: "excess",
    side: "before",
    pattern:
      /\bwe (?:have|are) \w+ (?:the|your) [^.\d]{0,40}(?:excess|deductible)\b[^.\d]{0,60}(?: from \S+)? to $/,
  },
  {
    meaning: "limit",
    side: "before",
    pattern:
      /\bwe (?:have|are) \w+ (?:the|your) [^.\d]{0,40}limit\b[^.\d]{0,60}(?: from \S+)? to $/,
  },
  {
    meaning: "excess",
    side: "before",
    pattern: new RegExp(`\\b(?:excess|deductible) ${CHANGE_VERB} (?:from \\S+ )?to $`),
  },
  {
    meaning: "limit",
    side: "before",
    pattern: new RegExp(`\\b(?:limit|sum insured) ${CHANGE_VERB} (?:from \\S+ )?to $`),
  },
  {
    meaning: "excess",
    side: "after",
    pattern:
      /^ (?:(?!for|of|on|less|in|the|and|or|after|with|per)[a-z]+ )?(?:excess|deductible|ded|co-?pay(?:ment)?|co-?insurance)\b(?!:| of\b| \W?\d)/,
  },
  {
    meaning: "excess",
    side: "before",
    pattern:
      /(?:(?<!\b(?:in|vehicle|car|hire) )\b(?:excess(?:es)?|deductibles?|co-?pay(?:ment)?|co-?insurance)(?: amount| payable| applies| per \w+| for [\w ,]{1,50}?| on [\w ]{1,30}?)?(?: of| is| are| will be| shall be|:| [–-])? \(?|(?:^|\b(?:pay|for|bear|excluding|less):? )the first |\byou (?:also |must |will |have to |need to )*pay(?::| a contribution of)? )$/,
  },
  {
    meaning: "limit",
    side: "before",
    pattern:
      /\b(?:up ?to|maximum|max\.?|limit(?:ed)?|capped|restricted|(?:not|no|never|nor)\b[^.;]{0,40}\b(?:(?:more|greater) than|exceed(?:ing)?|paid (?:above|over))|to (?:a|the) (?:total|value|sum)|benefit amount)(?: (?:of|to|at|is|a|an|the|total|value|amount|sum|limit|overall|in|all|aggregate|benefit|additional|extra|further|combined|indemnity|liability))*:? \(?$/,
  },
  {
    meaning: "limit",
    side: "before",
    pattern: /\b(?:most|maximum|limits?|liability)\b.{0,260}(?:\bis|\bare|\bbe|:) $/,
  },
  {
    meaning: "limit",
    side: "before",
    pattern:
      /(?:(?<!\byou (?:must |will |have to )?)\b(?:pay|pays|advance|contribute|contribution of|reimburse|cover|covered for|insured for|benefit of|payment of|pay-?out of|lump sum of|allowance of)(?: you|(?: to)? your estate| the sum of)?|\bsum (?:insured|assured)(?: of| is)?:?|\bany amount (?:over|above|exceeding|in excess of|more than)) $/,
  },
  {
    meaning: "limit",
    side: "before",
    pattern: /^(?:any |(?:claims|costs) totall?ing |loss or damage [\w ]{0,20}of )?more than $/,
  },
  {
    meaning: "limit",
    side: "after",
    pattern:
      /^ (?:(?:annual |yearly |lifetime |aggregate )?(?:limit|maximum|max)|in total|in all|cover|sub-?limit|(?:for each|per|a) (?:night|day)\b.{0,20}\bhospital)\b/,
  },
  {
    meaning: "other",
    side: "before",
    pattern:
      /\b(?:more than|less than|greater than|over|under|above|below|at least|exceed(?:s|ing)?|in excess of|worth|valued at|costs?|between|minimum(?: of)?) $/,
  },
  {
    meaning: "other",
    side: "after",
    pattern: /^ or (?:more|less|higher|over|above|under|greater)\b/,
  },
];

/** Returns true for the name of an excess that the user pays, as opposed to "Rental car excess". */
export function namesExcess(label: string): boolean {
  return EXCESS_WORD.test(label) && !EXCESS_BENEFIT.test(label);
}

export const COST_SHARE = /co-?insurance|co-?pay(?:ment)?/i;

/** Refuses the words that say how a figure is counted, which don't say what it is for. */
const NOT_A_UNIT =
  "(?!each\\b|example|every|any (?:one|single|event|claim)|all claims|the first|a claim|one\\b|this\\b|that\\b|these|up to|you\\b)";

/** Each pattern captures what a figure is for, from the words of its sentence before it. */
export const OBJECTS_BEFORE_FIGURE = [
  // "The most we will pay for cash is"
  new RegExp(
    `\\b(?:most|maximum|limit|excess|deductible)\\b.{0,50}?\\b(?:for|on|in respect of) ${NOT_A_UNIT}(.{3,}?),? (?:is|are|will be|shall be|(?:will|shall) not exceed)\\b[^.]{0,20}$`,
    "i",
  ),
  // "For cash, the limit is"
  new RegExp(
    `(?:^|\\band )(?:in respect of|for) ${NOT_A_UNIT}((?:(?!\\band for\\b).){3,}?),? (?:the|a|our) (?:limit|most|maximum)\\b[^.\\d]*$`,
    "i",
  ),
  // "Cash is limited to"
  /^([^\d]{3,}?) (?:(?:is|are) (?:limited|restricted|capped|covered|subject)|ha(?:s|ve) an?)\b[^.\d]*$/i,
  // "Cash, up to"
  /^([^\d]{3,60}?),?(?: [–-]| is)? \(?(?:up to )?$/i,
];

/** Captures what a figure is for from the words after it: "a day for a hire car". */
export const OBJECT_AFTER_FIGURE = new RegExp(
  `^(?: excess| in total| (?:per|an?|for each) (?:insured )?\\w+)*,? (?:for|on|towards|to cover|in respect of|in the event of) ${NOT_A_UNIT}(.+)`,
  "i",
);

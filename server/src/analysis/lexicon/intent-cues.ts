import type { FigureKind, Intent } from "../answering/question/question.types.ts";
import type { PolicySubtype, PolicyType } from "../policy.types.ts";
import { compileCues } from "./cue-text.ts";

// Cues match a question's lower-case words, joined by spaces, with contractions expanded.

const POLICY = "(?:policy|policies|insurance|cover|coverage|plan|contract|membership)";
const THE_POLICY = `(?:it|this|(?:my|the|this|our) (?:\\w+ )?${POLICY})`;
const WHAT_IS = "(?:whats|what(?: is| are)?)";
const TIME_NOUN = "(?:time|notice|warning|heads up|longer)";
const INSURER = "(?:you|they|it|(?:my|the|this) (?:\\w+ )?(?:policy|insurance|plan|insurer))";

/** The first cue that matches gives the intent. A question without one asks about cover. */
export const INTENT_CUES: [Intent, RegExp][] = [
  [
    "definition",
    compileCues([
      "what (?:does|do|is) .+ (?:mean|stand for)",
      "what is meant by|meaning of|definition|defined?",
      "(?:what|who) (?:counts|qualifies|is classed|is considered|is regarded|do (?:you|they) (?:count|class)) as",
      "what is considered",
      `^${WHAT_IS} an? \\w+(?: \\w+){0,2}$`,
    ]),
  ],
  [
    "exclusions",
    compileCues([
      `${WHAT_IS} (?:not (?:covered|insured|included)|excluded)`,
      "what (?:\\w+ ){1,4}not (?:\\w+ ){0,3}(?:cover|covered|insured|pay for|claim for)",
      "exclusions",
    ]),
  ],
  [
    "overview",
    compileCues([
      `${WHAT_IS} (?:covered|insured|included)`,
      "what (?:am i|are we) (?:covered|insured) (?:for|against)",
      `what (?:does|do|will) ${THE_POLICY} (?:actually )?(?:cover|include|pay for)`,
      `what (?:${POLICY}|benefits) (?:do i have|have i got|do i get)`,
      `^(?:am i|are we) (?:covered|insured)$|^(?:do i have|have i got) (?:any |a )?\\w+ (?:insurance|policy)$`,
      "what can i claim for|summari[sz]e|summary|overview",
    ]),
  ],
  ["policy_number", compileCues([`(?:${POLICY}|certificate) (?:number|no|reference)`])],
  [
    "insurer",
    compileCues([
      "whos?(?: is)? (?:my|the) (?:\\w+ )?(?:insurer|underwriter|insurance company|provider)",
      "who (?:insures|underwrites)|which company is|who am i insured (?:with|by)",
    ]),
  ],
  [
    "excess",
    compileCues([
      "^(?!.*(?:rental|hired?) (?:car|vehicle)).*(?:excess|excesses|deductibles?)(?! baggage| luggage)",
      "(?:do|will|would) (?:i|we) (?:have to |need to )?pay anything",
      "copays?|copayments?|co pay|coinsurance",
      "(?:how much|what) .*(?:pay (?:myself|ourselves|first)|i (?:\\w+ ){0,2}pay towards?|pocket|(?:i|we) owe|my (?:share|cut|part|portion)|(?:i|we) (?:have to )?chip in|cough up|fork out|kicks in)",
      "(?:how much|what) (?:\\w+ ){1,4}(?:i|we) (?:have to |need to )?pay .*(?:claim|claims)",
    ]),
  ],
  [
    "price",
    compileCues([
      `(?:${WHAT_IS}|how much (?:is|are)) (?:my|the|our) (?:\\w+ ){0,3}(?:premiums?|price|payments?)$`,
      `${WHAT_IS} the (?:\\w+ )?(?:cost|price|premium)`,
      "^(?:and )?(?:my |the )?(?:premium|price)$",
      "(?:how much|what) (?:goes|comes|is taken|do (?:you|they) take) (?:out|from)",
      "(?:how much|what) (?:do|am|are|did|will|would) (?:i|we) (?:have to |be )?(?:pay|paying|charged|spend|spending)",
      `(?:how much|what) (?:does|do|is|did|will) ${THE_POLICY} (?:all )?(?:cost|costing|come to)`,
      `how much (?:is|was) ${THE_POLICY}(?: (?:a|per|each) (?:month|year))?$`,
    ]),
  ],
  [
    "dates",
    compileCues([
      `(?:when|what date|what day) (?:does|do|did|will|is) ${THE_POLICY} (?:\\w+ ){0,2}(?:start|begin|end|expire|finish|run out|renew|renewal|stop|kick in|take effect)`,
      `when (?:does|did|will) \\w+ ${POLICY} (?:start|begin|end|expire)`,
      "(?:start|end|expiry|expiration|renewal|effective|commencement) dates?",
      `${POLICY} (?:period|dates|term)|period of (?:insurance|cover)`,
      `how long (?:does|is) ${THE_POLICY} (?:last|run|valid|good|for)`,
      "(?:until|till) when|when am i (?:covered|insured) (?:until|till|from|to)|what dates",
      `(?:when|what date)(?: is)? (?:my|the) renewal|when (?:do|must) i (?:need to |have to )?renew`,
      `is ${THE_POLICY} still (?:valid|active|in force)|has ${THE_POLICY} (?:expired|ended|started)`,
    ]),
  ],
  [
    "claiming",
    compileCues([
      "how (?:do|can|should|would) (?:i|we) (?:\\w+ ){0,4}claim(?:ing)?|how to (?:\\w+ ){0,2}claim",
      "(?:how (?:long|soon|quickly|many days)|when) (?:do|have|must|should) (?:i|we) .*(?:claims?|report|notify|tell (?:you|them)|let (?:you|them) know|send|submit)",
      "(?:deadline|time limit) .*(?:claims?|claiming|report|reporting)|claims? (?:deadline|process|procedure|line|number|form|phone)",
      "(?:(?:who|where) (?:do|should|can|to)|what number|which number|phone number) .*(?:claims?|report)",
      "(?:stolen|broken into|burgled|robbed|crash|crashed|accident|fire|flooded|damaged) .*what (?:do|should|must) (?:i|we) (?:need to |have to )?do(?: now| next| first)?$",
    ]),
  ],
  [
    "limit",
    compileCues([
      `how much(?! ${TIME_NOUN})`,
      "^(?:the )?(?:max|maximum|limit|cap) (?:for|on|per|payout)|what .* (?:cost|costing|charge) (?:me|us)|what (?:discount|fee|amount|(?:hourly|daily) rate)",
      `${WHAT_IS} (?:the|my) (?:\\w+ ){0,4}(?:most|max|maximum|(?<!age |time |day )limits?|cap|payout|sum insured|sum assured|amount|allowance|fee|charge|(?:total|annual) cover(?:age)?)(?! (?:age|trip|number|length|duration))`,
      "is there (?:a|an|any) (?:\\w+ ){0,2}(?:(?<!age |time |day )limit|cap|maximum)(?! (?:age|trip|number|on how (?:long|many)|to how (?:long|many)))",
      "^(?:\\w+ ){0,3}(?<!age |time |day )limits?$|up to what (?:amount|value)|what (?:percentage|percent)",
      `what (?:do|will|would) (?:i|we|my \\w+) get|what (?:does|do|will|would) ${INSURER} pay`,
    ]),
  ],
  [
    "definition",
    compileCues([`^(?:whats|what is|what are) (?!my |the |our |i )\\w+(?: \\w+){0,2}$`]),
  ],
  [
    "coverage",
    compileCues([
      `(?:which|what) (?:one|of (?:my|our|these) ${POLICY}|${POLICY})`,
      "who pays (?:if|for|when)|what (?:happens|if)|(?:what|how) about",
    ]),
  ],
  [
    "general",
    compileCues([
      "^(?:and |so |but |up to |by |at |until |from |in |for )?(?:what|whats|who|whos|whose|where|when(?! (?:i|we|my) )|why|which|how)",
      "(?:who|where|when|what|how|which \\w+) (?:do|does|should|must|can|will) (?:i|we|you|they|it)",
      "how (?:long|many|soon|often|old|far|quickly|much)",
      "do (?:i|we) (?:need|have to)|must (?:i|we)|should (?:i|we)",
    ]),
  ],
];

/** The kind of figure that a question asks for. The first cue that matches applies. */
export const FIGURE_CUES: [FigureKind, RegExp][] = [
  [
    "age",
    compileCues([
      "how old|oldest|youngest|what age|age limit|(?:maximum|minimum|max) age|too (?:old|young)",
    ]),
  ],
  [
    "duration",
    compileCues([
      "how (?:long|soon|quick|quickly|often|fast|late|early|far (?:ahead|in advance))|the wait",
      "how many (?:\\w+ )?(?:hours|days|nights|weeks|months|years)",
      `how much ${TIME_NOUN}`,
      "deadline|(?:time|day) limit|(?:waiting|cooling off|grace|notice|free look) period|by when|longest",
      "(?:maximum|max) (?:trip|length|duration)|when do i (?:have|need) to|when (?:must|should) (?:i|we)",
    ]),
  ],
  [
    "phone",
    compileCues([
      "(?:what|which|phone|telephone|contact|emergency|claims?) number|whats the number$|what is the number$|number (?:to|for|do i|should i)|helpline|hotline",
      "who (?:do|should|can) (?:i|we) (?:call|ring|phone|contact)|how (?:do|can) i (?:contact|reach|get in touch)",
    ]),
  ],
  ["count", compileCues(["how (?:many|far|deep|high)|(?:maximum|max) number"])],
];

/** A request for an opinion on buying, keeping or changing insurance. */
export const ADVICE_CUE = compileCues([
  `(?:should|shall|ought) (?:i|we) (?:\\w+ )?(?:cancel|switch|buy|renew|keep (?:it|this|paying|both|(?:my|the) (?:\\w+ )?${POLICY})|change|drop|ditch|get|take out|add|upgrade|downgrade|increase|raise|lower|reduce|move|stay|stick|shop|choose|pick|go (?:with|for)|insure)`,
  "(?:i|we) should (?:cancel|switch|buy|renew|keep|drop|get)",
  "(?:do|would|can|could) you (?:recommend|suggest|advise)|what would you do|your (?:advice|opinion)",
  `worth (?:it|the money|keeping|buying|having|getting|adding|switching|renewing|cancelling|paying)`,
  `(?:good|bad|better|best|cheaper|cheapest) (?:deal|value|insurer|provider|${POLICY})|better off|better to (?:cancel|switch|buy|renew)`,
  `paying too much|overpaying|(?:need|have) (?:more|enough) ${POLICY}|is ${THE_POLICY} (?:any )?good$`,
]);

/** Wording that refers back to the previous question. */
export const FOLLOW_UP_CUE = compileCues([
  "^(?:and|but|also|so|(?:what|how) about|even if)",
  "(?:for|on|about|of|to|with|claim|cover) (?:that|it|this|them|those)$",
  "^is (?:that|it|this) (?:covered|included|excluded)|^what if (?:it|they)",
]);

/** Words that state an intent, so they are not the subject of a question with that intent. */
export const INTENT_WORDS: Partial<Record<Intent, string>> = {
  definition:
    "meant meaning definition define defined counts count qualifies classed class considered regarded stand term word",
  exclusions: "excluded exclusions main list key biggest",
  overview: "benefits summarise summarize summary overview main",
  policy_number: "number reference certificate",
  insurer: "insurer insures underwriter underwrites company provider",
  price:
    "premium premiums price payment payments month monthly year yearly annual annually total altogether overall charged spend spending costing six months",
  dates:
    "date dates day start starts started begin end ends ended expire expires expired expiry expiration finish run renew renewal stop kick effect effective commencement period term valid active force due contract",
  limit: "cap payout allowance highest total",
};

/** The concept that a question with this intent is about, whatever words it uses. */
export const INTENT_CONCEPTS: Partial<Record<Intent, string>> = {
  limit: "sum_insured",
  excess: "excess",
  price: "premium",
  dates: "policy_period",
  insurer: "insurer",
  policy_number: "policy_number",
  claiming: "making_a_claim",
};

/** Comma-separated words that name a product before "policy" or "insurance". */
export const PRODUCT_WORDS: Record<PolicyType | PolicySubtype, string> = {
  home: "home, house, buildings, homeowners, contents, household",
  contents: "contents, renters, tenants, home",
  car: "car, motor, auto, vehicle, van",
  travel: "travel, holiday, trip",
  health: "health, medical",
  life: "life",
  liability: "liability",
  pet: "pet, dog, cat",
  other: "general",
  phone: "phone, mobile, gadget",
  gadget: "gadget, phone, laptop",
  bicycle: "bike, bicycle, cycle",
  breakdown: "breakdown, roadside",
  legal_expenses: "legal, legal expenses",
  home_emergency: "home emergency, boiler",
};

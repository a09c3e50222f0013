import { compileCues } from "./cue-text.ts";

export type CellStatus = "included" | "not_included" | "optional";

const CELL_STATUS_CUES: [CellStatus, RegExp][] = [
  [
    "not_included",
    compileCues(
      [
        "^(?:no|off|x)\\.?$",
        "^not (?:covered|included|insured|selected|purchased|taken|chosen|added|available|operative|in force|required|requested|elected|provided|payable|offered|eligible|an? (?:covered )?benefit)",
        "^(?:insured )?(?:rejects?|rejected|declined)",
        "^excluded$",
        "^no (?:cover|coverage|benefit)\\.?$",
      ],
      "i",
    ),
  ],
  [
    "optional",
    compileCues(["^optional", "^add.on", "^available\\b(?! market)", "^extra cost"], "i"),
  ],
  [
    "included",
    compileCues(
      [
        "^yes",
        "^(?:on|insured|standard|in force|operative)$",
        "^(?:included|covered|selected|purchased|added|chosen)",
        "^(?:up to )?\\d+ (?:days|nights|sessions|visits|weeks) (?:a|per|each) ?\\w*",
        "^(?:up to )?\\d+ (?:sessions|visits|treatments|consultations|call.?outs)$",
        "^(?:(?:paid |covered )?in full|no (?:\\w+ )?limit|(?:up to (?:the )?)?sum insured$|actuals|full (?:cover|refund)|no charge|as charged|actual cash value|acv|market value|agreed value|replacement cost|actual loss sustained|reasonable costs?|non.ded|at cost|as incurred|actual (?:costs?|expenses)|fully covered|new for old|retail value)",
        "co-?insurance",
        "co-?pay(?:ment)?",
      ],
      "i",
    ),
  ],
];

/** Words that insurers use to name a cover level. */
export const TIER_WORD = compileCues(
  [
    "bronze|silver|gold|platinum|diamond",
    "basics?|budget|economy|essentials?|lite|value|saver|starter|core|classic|standard|select",
    "plus|extra|premier|prestige|deluxe|elite|superior|supreme|ultimate|top|advanced|enhanced|executive|complete|signature",
    "comprehensive|third party|tpft|medical only|domestic|frequent travell?er|backpacker",
    "(?:single|multi).trip",
    "(?:plan|level|tier|option) (?:[a-f]|[1-9]|i{1,3})",
  ],
  "i",
);

/** Column headers that say what a column holds, and so are not the name of a cover level. */
export const DESCRIPTIVE_HEADER = compileCues(
  [
    "excess(?:es)?",
    "deductibles?",
    "^limits?$",
    "premiums?$",
    "costs?",
    "(?:insured|market|item|cash|new) value",
    "^value$",
    "hours?",
    "sum insured",
    "description",
    "page",
  ],
  "i",
);

/** Row headers of a schedule that state a fact about the policy, not its cover. */
export const NON_COVER_LABEL = compileCues(
  [
    "premiums?",
    "price",
    "tax(?:es)?",
    "levy",
    "stamp duty",
    "gst",
    "discounts?(?! protect)",
    "savings?",
    "instal?lments?",
    "deposit$",
    "apr",
    "interest",
    "commission",
    "(?:admin\\w*|policy|broker|arrangement|^cancellation|renewal|service|set.?up|adjustment) (?:fees?|charges?)$",
    "^fees?",
    "^(?:sub.?|grand )?total(?! (?:sum|limit|cover|loss|and permanent|permanent|disab|excess|value|annual (?:cover|limit|benefit)))",
    "amount (?:due|payable|paid)",
    "(?:monthly|annual|first|next|last) (?:payments?|cost)",
    "balance",
    "^(?:underwritten by|insurer|effective|policy (?:number|term|period))",

    "(?:last|this) year",
    "(?:auto\\w*).renew\\w*",
    "paperless",
    "(?:home ?owner|smoker|convictions?|modifi(?:ed|cations)|garaged|alarm|immobiliser|tracker|neutered|microchipped|vaccinated|imported)\\??$",
  ],
  "i",
);

export function findCellStatus(text: string): CellStatus | null {
  return CELL_STATUS_CUES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** A heading that is only the name of a cover level. */
export const TIER_NAME =
  /^(?:(?:fully )?comp(?:rehensive)?(?: plus|\+)?|tpft|third party(?: only|,? fire (?:and|&) theft)|bronze|silver|gold|platinum|essentials?|standard|premier|basic)(?: (?:cover|policy))?$|(?<!\b(?:this|the|your) )\bplans?$|^plans? [a-h]\b/i;

/** The header of the column that names a table's benefits. */
export const BENEFIT_COLUMN =
  /^(?:cover|coverages?|benefits?|services?|events?|insured (?:items?|events?|benefits?))\b/i;

/** The header of a column that gives the share of a bill that the insurer pays. */
export const INSURER_SHARE_COLUMN =
  /\b(?:(?:plan|we|policy|insurer) (?:pays?|covers?)|reimburse\w*|you get back|covered at)\b/i;

/** A row header that says whom a benefit's figure is for, and names no benefit itself. */
export const BASIS_LABEL =
  /^(?:(?:each|per|for|an?|one|total|limit|in) )*(?:individual|family|single|couple|adults?|child(?:ren)?|group|insured persons?)(?: (?:insured|person|family|cover|plan|aged?|below|above|under|over|years?|old|and|or|to|in|total|\d+))*$/i;

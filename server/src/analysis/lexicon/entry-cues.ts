/** Wording that tells an entry of an exclusion list from an entry of a cover list. */
import { compileCues } from "./cue-text.ts";

/** Wording that entries of an exclusion list have, and entries of a cover list don't. */
export const EXCLUSION_ENTRY =
  /^(?:any (?:\w+ )?(?:claims?|costs?|expenses?|loss(?:es)?|liability)\b|your failure|claims (?:arising|where|for|caused)|anything (?:mentioned|listed))|\bwear and tear\b|\bdeliberate|\bleft unattended\b|\bpre-existing\b/i;

/** What policies exclude far more often than they cover. It counts only where nothing states a role. */
export const USUALLY_EXCLUDED = compileCues(
  [
    "wars?|invasion|nuclear|radioactiv\\w+|sonic b\\w+|confiscat\\w+|asbestos|pollution|seepage",
    "suicide|self.(?:inflicted|harm)|own life",
    "(?:criminal|illegal|unlawful|fraudulent|dishonest|reckless|wil+ful|intentional)(?:ly)?",
    "under the influence|intoxicat\\w+|drink.driving|(?:alcohol|drug|substance|solvent) (?:abuse|misuse)|alcohol or drugs",
    "without (?:a |your |our )?(?:valid|permission|consent|approval|authori[sz]ation|licen[cs]e)",
    "unlicen[cs]ed|unroadworthy|unlocked|unattended|unsecured|unapproved|unproven|unexplained",
    "racing|track days?|hire (?:or|and) reward|(?:hazardous|dangerous|professional|extreme) (?:sports?|activities|pursuits)",
    "gradual(?:ly)?|rust|corrosion|rot|mildew|vermin|depreciation|inherent (?:vice|defects?)",
    "(?:faulty|poor|defective) (?:workmanship|design|materials)|(?:lack of|poor|routine) (?:maintenance|servicing)",
    "cosmetic|scratch(?:es|ing)|experimental|elective|not medically necessary",
    "consequential|indirect loss(?:es)?|loss of (?:value|profits?)|fines|penalties|punitive|contractual liability",
    "breeding|grooming|infertility|obesity|limescale",
    "against (?:\\w+ ){0,2}advice|(?:before|prior to) (?:the |your )?(?:policy|cover) (?:start|began|begin)\\w*|(?:knew|known|aware) (?:about|of)",
    "(?:with)?in the first \\w+ (?:days|months|years)|older than|(?:over|more than) \\w+ years old",
  ],
  "i",
);

/** Wording that advertises a benefit. */
export const BENEFIT_ENTRY = compileCues(
  [
    "up to \\S{0,4} ?\\d[\\d,]*",
    "unlimited|24/7|24.hour|round.the.clock|worldwide",
    "new.for.old|cashless|free of charge|at no (?:extra )?(?:cost|charge)|as standard|guaranteed? (?:on )?repairs",
    "lump sum|cash (?:pay.?out|benefit|back)|allowance",
    "^free|helpline",
  ],
  "i",
);

/** The opening of a phrase that names what an insurer pays for: "The cost of…", "Repairs to…". */
export const PAYABLE_OPENING = compileCues(
  [
    "^(?:[\\w-]+ ){0,3}?(?:costs?|expenses|fees|charges|bills|loss|damage|repairs?|replacement|reimbursement|compensation|treatment|transport|towing|recovery|help|protection|liability|sums?|payments?)",
  ],
  "i",
);

/** A main verb by which the user gets something: "R5 000 is paid". */
export const PAYMENT_PREDICATE = compileCues(
  [
    "(?<!(?:premiums?|excess|deductible|fee) (?:\\w+ )?)(?:is|are|(?:will|shall|can) be) (?:\\w+ly )?(?:paid|payable|reimbursed|repaired|replaced|arranged|reinstated|restored|waived|doubled)",
    "(?:is|are) (?:automatically increased|included)",
    "we (?:will|can) (?:also )?(?:help|provide|give|get|recover|deliver|transport|supply|advance|increase)",
    "doubles",
  ],
  "i",
);

export const NEGATION = /\b(?:no|not|never|cannot|without|unless|except)\b|n['’]t\b/i;

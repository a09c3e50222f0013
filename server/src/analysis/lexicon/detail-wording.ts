import { joinPatterns } from "./cue-text.ts";
import { QUALIFIER } from "./item-wording.ts";
import { SCHEDULED_LIMIT } from "./promise-wording.ts";
import type { Rewrite } from "./rewrites.ts";

/** Remove words that hold for every statement of a policy, or that point to another of its pages. */
const FILLER_REWRITES: Rewrite[] = [
  [/,? (?:either )?directly or indirectly,?/gi, ""],
  [
    /,? (?:occurring )?(?:during|in|within) the (?:period of (?:insurance|cover)|policy period)\b/gi,
    "",
  ],
  [/ \((?:see|refer|for the definition|as defined|pages?)\b[^()]*\)/gi, ""],
  [/ (?:reasonably and necessarily|necessarily(?: and reasonably)?) incurred/gi, " incurred"],
  [/\b(theft)(?<!, theft),? (?:or attempted theft|\(or attempted theft\))/gi, "$1"],
  [/\b(including),? but not limited to,?/gi, "$1"],
  [/\b(caused)(?: by)?,? or contributed to,? by/gi, "$1 by"],
  [/\b(up to) an? (?:maximum|limit)(?: amount)? of/gi, "$1"],
  [/\b(each) and every/gi, "$1"],
  [/^(?:yes|no|sorry)[.,!] |^what(?:['’]s| is) not covered:? /i, ""],
];

/** Terms that wordings capitalise because they define them. */
export const DEFINED_TERM = new RegExp(
  `\\b(?:${`You Your We Us Our Accident Accidental Baggage Bodily Building Carrier Condition
    Contents Damage Event Excess Expense Family Gadget Home Hospital Household Illness Injury Injured
    Insured Journey Loss Luggage Medical Money Person Personal Effect Pet Policy Policyholder Practitioner
    Pre-existing Property Reasonable Sum Surgery Theft Treatment Trip Unattended Valuable Vehicle Vet
    Veterinarian`.replace(/\s+/g, "|")})s?\\b(?<![.!?] \\w+)`,
  "g",
);

const PUNCTUATION_REWRITES: Rewrite[] = [
  [/"|^[\s:]+| [✓✔]/g, ""],
  [/(?<=[:;,.]) [•▪■●] /g, " "],
  [/ [•▪■●] /g, "; "],
  // A parenthesis that a cut left open, closed or first.
  [/\((?=[^()]*$)/g, ""],
  [/^\(?([^()]*)\)/, "$1"],
  // Two cells that the layout read as one.
  [/(?<=[$£€][\d,]*\d) (?=[$£€]\d)/g, " / "],
  [/^(unlimited) unlimited$/i, "$1"],
];

/** Applied in order to a statement to make a detail line of it. */
export const DETAIL_REWRITES: Rewrite[] = [
  ...PUNCTUATION_REWRITES,
  ...FILLER_REWRITES,
  [new RegExp(`(?:^|\\bup to )${SCHEDULED_LIMIT}`, "i"), "up to your limit"],
  [/^up to your limit,? (?:(?:for|towards|to cover|in respect of) (?!each)|(?=if ))/i, ""],
  [/\bloss of,? or damage to\b/gi, "loss or damage to"],
  [
    /\b(?:one|two|three|four|five|six|seven|ten|twelve|[a-z]{3,5}t(?:een|y))(?:[ -](?:one|two|four|five|eight))? \((\d+)\)(?= (?:consecutive|hour|day|week|month|year))/g,
    "$1",
  ],
  [/(?<!^| is )\bas (?:a|the) (?:direct )?result of\b/g, "due to"],
  [/^(?:the|any) (?=costs?\b|reasonable|necessary|accidental|legal)/i, ""],
  [/^(?:and|or|to:|for:) /i, ""],
  [/^we(?:['’]ll| will) \w+(?: or \w+)? your \w+ (?=if )/i, ""],
  [/\b(being): (?=[a-z][^;]*$)/, "$1 "],
  [/^in the event that\b/i, "If"],
  [/\bupto\b/gi, "up to"],
  [/(?:,? (?:of|if|including|the|by|that))+$/, "…"],
];

/** A later period or negation belongs to words that the line has no room for. */
const MAX_NEARBY_OFFSET = 120;

/** The parts of a long statement that its detail line must keep, the most important first. */
export const ESSENTIAL_PHRASES: { pattern: RegExp; maxOffset?: number }[] = [
  { pattern: QUALIFIER },
  { pattern: /\bup to \S*[$£€₹]/i },
  {
    pattern:
      /\b(?:(?:for|in|during|within) )?(?:the first|more than|over|within|at least) \d+ (?:consecutive )?(?:hour|day|week|month|year|mile)/,
    maxOffset: MAX_NEARBY_OFFSET,
  },
  {
    pattern:
      /\b(?:(?:that|which|who|if|when|where) (?:\w+ ){0,3}?(?:not|never|cannot|\w+n['’]t)|without|only while)\b/,
    maxOffset: MAX_NEARBY_OFFSET,
  },
];

/** The words before a figure that only say that it is a limit or an excess. */
export const FIGURE_PREAMBLE = joinPatterns([
  /^(?:up to|a maximum of|(?:it is )?(?:limited|capped|restricted) (?:to|at)|an?)? ?$/,
  /^(?:the|an?) (?:most (?:we|your insurer)(?: will|['’]ll)? pay|(?:cover |maximum )?limit) (?:is|of) $/,
  /^(?:with an? )?single (?:article|item) limit of $/,
  /^(?:you (?:must |will |need to |have to )*pay )?(?:the first|an (?:excess|deductible) of) $/,
]);

import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";
import type { Token } from "../../lexicon/tokens.ts";

/** `coverage` is a yes/no question about cover. `general` is any other question about the text. */
export type Intent =
  | "coverage"
  | "limit"
  | "excess"
  | "price"
  | "dates"
  | "insurer"
  | "policy_number"
  | "claiming"
  | "definition"
  | "overview"
  | "exclusions"
  | "general";

export type FigureKind = "money" | "duration" | "age" | "phone" | "count";

export interface ParsedQuestion {
  /** With spelling corrected. */
  tokens: Token[];
  /** The previous question's subject when this question refers back to it, else empty. */
  inheritedTokens: Token[];
  intent: Intent;
  expectedFigure: FigureKind | null;
  asksForAdvice: boolean;
}

/**
 * How a search term relates to the question's words. `partial` is one word of a phrase, and
 * `neighbour` is a word with a similar vector.
 */
type TermRelation = "literal" | "concept" | "broader" | "partial" | "neighbour";

export interface SearchTerm {
  /** Index keys that must all be in one field of a clause. */
  keys: string[];
  relation: TermRelation;
  /** From 0 to 1. */
  strength: number;
}

/** One thing that a question mentions, with the alternative ways in which a policy may say it. */
export interface Facet {
  /** The question's own words. Empty for a concept that two other facets imply. */
  text: string;
  /** `word` is outside the lexicon. `implicit` is what the whole policy is about: a car policy's car. */
  kind: ConceptKind | "word" | "implicit";
  conceptIds: string[];
  /** True when the facet is what is asked about, and not part of the story around it. */
  isFocus: boolean;
  /** About 1 for a subject, and less for background. */
  importance: number;
  terms: SearchTerm[];
}

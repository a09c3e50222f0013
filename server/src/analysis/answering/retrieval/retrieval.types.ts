import type { PolicyProfile } from "../../policy.types.ts";
import type { ClauseField, IndexedClause, PolicyIndex } from "../policy-index.ts";
import type { Facet, ParsedQuestion, SearchTerm } from "../question/question.types.ts";

/** One search term found in one field of a clause. */
export interface TermMatch {
  facet: Facet;
  term: SearchTerm;
  field: ClauseField;
  /** The term's inverse document frequency in this policy, from 0 to 1. */
  rarity: number;
}

export interface Candidate {
  clause: IndexedClause;
  matches: TermMatch[];
  /** Comparable only between the candidates of one search. */
  score: number;
}

/** One question put to one policy. */
export interface Search {
  question: ParsedQuestion;
  facets: Facet[];
  /** True for a yes/no question about cover. */
  asksForVerdict: boolean;
  /** What the whole policy is about, such as a car policy's car. */
  implicitConceptIds: string[];
  /** The keys of all search terms. */
  askedKeys: Set<string>;
  profile: PolicyProfile;
  /** Names the policy inside a sentence: "your travel policy". */
  policyLabel: string;
  index: PolicyIndex;
}

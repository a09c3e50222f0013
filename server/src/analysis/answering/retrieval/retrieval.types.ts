import type { PolicyProfile } from "../../policy.types.ts";
import type { ClauseField, IndexedClause, PolicyIndex } from "../policy-index.ts";
import type { Facet, ParsedQuestion, SearchTerm } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";

/** One search term found in one field of a clause. */
export interface TermMatch {
  facet: Facet;
  term: SearchTerm;
  field: ClauseField;
  /** The term's inverse document frequency in this policy, from 0 to 1. */
  rarity: number;
}

export interface MatchedClause {
  clause: IndexedClause;
  matches: TermMatch[];
}

/** The ranking signals that depend only on one clause and the question. Each is from 0 to about 1. */
export interface ClauseSignals {
  /** The clause has the kind of figure that is asked for. */
  askedFigure: number;
  /** The clause's role fits the intent. */
  expectedRole: number;
  /** The share of the question's words that are in the quote but in no facet, such as "maximum". */
  sharedPhrasing: number;
  /** The share of the question's word pairs that are in the quote or title. */
  sharedBigrams: number;
  /** The rarity of the rarest facet that the quote names directly, times its importance. */
  rarestMatch: number;
  /** The share of the quote's concepts that the question mentions. */
  askedConceptShare: number;
  /** The quote is too short to be a statement. */
  fragment: number;
  /** The clause belongs to optional cover. */
  optional: number;
  /** The title names a subject that the question doesn't. */
  unaskedTitle: number;
  /** The quote names another object or event in place of the question's. */
  otherSubject: number;
}

/** Relevance sums, over the facets, importance times the strength and rarity of the best match. */
export interface Signals extends ClauseSignals {
  /** How close the clause's word vectors are to the question's, from 0 to 1. */
  wordSimilarity: number;
  /** 1 when no earlier clause of the section is as relevant. */
  firstInSection: number;
  relevance: number;
  /** This and the signals below are relevance as a ratio of the most relevant clause's. */
  relativeRelevance: number;
  /** Of the clause's headings alone. */
  heading: number;
  /** Of the clause with its neighbours. */
  nearby: number;
  /** Of the clause's whole section. */
  section: number;
  /** For the question's first subject, which is usually its topic. */
  firstFacet: number;
  /** For events, which many clauses list. Its weight corrects that of `relativeRelevance`. */
  eventFacets: number;
  /** For the focus, which decides less than the story. Its weight is a correction too. */
  focusFacets: number;
}

export interface Candidate extends MatchedClause {
  signals: Signals;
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
  wordVectors: WordVectors;
}

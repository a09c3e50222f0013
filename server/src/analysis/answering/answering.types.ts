import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import type { IsoDate, PolicyProfile } from "../policy.types.ts";
import type { Quote, TextRange } from "../quote.types.ts";
import type { PolicyIndex } from "./policy-index.ts";
import type { WordVectors } from "./word-vectors.ts";

export const VERDICTS = ["covered", "excluded", "conditional"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** An occurrence in a quote of a term that the policy defines. */
export interface DefinedTerm extends TextRange {
  term: string;
  definition: Quote;
}

export interface AnswerCitation {
  policyId: string;
  quote: Quote;
  role: ClauseRole;
  /** The words of `quote.text` that match the question, ascending and not overlapping. */
  highlights: TextRange[];
  /** Ranges are relative to `quote.text`, ascending and not overlapping. */
  definedTerms: DefinedTerm[];
  /** True when the quote is from an earlier version's booklet, because the renewal has none. */
  isFromPreviousVersion: boolean;
}

export interface Answer {
  /** Ends with the no-advice notice. */
  text: string;
  verdict: Verdict | null;
  /** Best first. Empty for the "couldn't find" reply, a bare refusal and a user's own value. */
  citations: AnswerCitation[];
  /** The policies that `text` speaks of, with or without a citation. */
  policyIds: string[];
  followUpQuestions: string[];
  /** What the question was about, which a short follow-up question inherits. */
  subject: string | null;
}

export interface AnswerablePolicy {
  profile: PolicyProfile;
  index: PolicyIndex;
  /** An earlier version, whose booklet is searched when this version has none. */
  previousVersionIndex: PolicyIndex | null;
}

/** The policies that a question is put to. */
export interface AnswerScope {
  policies: AnswerablePolicy[];
  today: IsoDate;
  wordVectors: WordVectors;
}

export interface AnswerRequest extends AnswerScope {
  question: string;
  /** `Answer.subject` of the previous question in the thread. */
  previousSubject: string | null;
}

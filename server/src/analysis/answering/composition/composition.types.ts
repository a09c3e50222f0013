import type { AnswerCitation, Verdict } from "../answering.types.ts";
import type { Facet } from "../question/question.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { CoverScope } from "../verdict/cover-scope.ts";

/** A quote that supports an answer, before its highlights are found. */
export type Source = Pick<AnswerCitation, "quote" | "role">;

/** What one policy says in answer to a question. */
export interface Draft {
  verdict: Verdict | null;
  /** The first one names the policy and can stand alone. */
  sentences: string[];
  /** Best first. */
  sources: Source[];
  /** The share, from 0 to 1, of the question's subject that the first source is about. */
  matchedShare: number;
  /** False when the text only says where to look. */
  isDirect: boolean;
  /** How the first source grants cover, or null when it grants none. */
  coverScope: CoverScope | null;
  /** The facets of the question that the first source says nothing about. */
  unmatchedFacets: Facet[];
}

export interface PolicyDraft extends Draft {
  search: Search;
}

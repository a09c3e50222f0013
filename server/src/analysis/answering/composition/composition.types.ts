import type { AnswerCitation, Verdict } from "../answering.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";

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
  /** `exact`: it grants cover for all that the question names. `partial`: for some of it, or in passing. */
  cover: "exact" | "partial" | "none";
}

export interface PolicyDraft extends Draft {
  search: Search;
}

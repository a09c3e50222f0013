import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { deniesCover, grantsCover } from "./clause-polarity.ts";
import {
  type CoverAssessment,
  excludesCircumstance,
  isStory,
  weighClauses,
} from "./weigh-clauses.ts";

/** The lead that the deciding clause needs over the best clause of the other side. */
const MIN_SCORE_MARGINS = { exception: 2.5, story: -0.5 };

/** Gives the verdict that the clauses support, or none when the other side comes too close. */
export function assessCover(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const { verdict, primary } = weighClauses(best, evidence, search);
  const isDenial = deniesCover(primary, search);
  const isException = isDenial && verdict === "conditional";
  const needsMargin =
    isException ||
    (verdict !== null && isStory(search) && !(isDenial && excludesCircumstance(primary, evidence)));
  const opponent = evidence.find((candidate) =>
    (isDenial ? grantsCover : deniesCover)(candidate, search),
  );
  if (!needsMargin || !opponent) return { verdict, primary };

  const hasMargin =
    primary.score - opponent.score >= MIN_SCORE_MARGINS[isException ? "exception" : "story"];
  return hasMargin ? { verdict, primary } : { verdict: null, primary: best };
}

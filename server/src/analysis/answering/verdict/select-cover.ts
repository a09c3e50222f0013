import { isGenericEvent } from "../retrieval/evidence.ts";
import { findUnaskedKinds, isSpecialBenefit } from "../retrieval/match-clauses.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { matchesMore, selectPreferred } from "./compare-candidates.ts";
import { findCoverScope } from "./cover-scope.ts";

/**
 * Among covers that match as much as the best, prefers the general one to a special benefit
 * ("Tracing a leak"), and its wording to its table row, because the exclusions follow the wording.
 */
export function selectCover(covers: Candidate[], search: Search): Candidate | undefined {
  const [first] = covers;
  const generalCovers = covers.filter(
    (cover) =>
      first &&
      !isSpecialBenefit(cover.clause, search) &&
      !findUnaskedKinds(cover.clause.keys.title, search).includes("object") &&
      !matchesMore(first, cover, search),
  );
  const isFull = (cover: Candidate): boolean => findCoverScope(cover, search) === "full";
  // "My car was stolen" is about the insured thing itself, and not its keys or a hire car.
  const isAboutInsuredThing = search.facets.every(
    (facet) => facet.kind === "implicit" || facet.text === "" || isGenericEvent(facet),
  );
  const plainCovers = generalCovers.filter(
    ({ clause }) =>
      isAboutInsuredThing &&
      findUnaskedKinds(clause.keys.body, search).every(
        (kind) => kind !== "object" && kind !== "benefit",
      ),
  );
  const selected = selectPreferred(
    [plainCovers, generalCovers, covers].find((group) => group.length > 0) ?? [],
    isFull,
  );
  const wording = generalCovers.find(
    (cover) => cover.clause.form !== "table_row" && cover.clause.role === "cover" && isFull(cover),
  );
  return selected?.clause.form === "table_row" ? (wording ?? selected) : selected;
}

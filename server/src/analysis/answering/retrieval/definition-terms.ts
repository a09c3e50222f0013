import { STOP_WORDS } from "../../lexicon/stop-words.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import type { PolicyIndex } from "../policy-index.ts";
import type { Facet, SearchTerm } from "../question/question.types.ts";
import { isDirect, matchClauses } from "./match-clauses.ts";

const DEFINED_TERM_STRENGTH = 0.8;

/** Adds to an object the policy's own names for it: "Valuables means cameras, laptops and…". */
export function addDefinitionTerms(facet: Facet, index: PolicyIndex): Facet {
  if (facet.kind !== "object") return facet;
  const directFacet = { ...facet, terms: facet.terms.filter((term) => isDirect({ term })) };
  const broaderKeys = facet.terms
    .filter((term) => term.relation === "broader")
    .flatMap((term) => term.keys);
  const definitions = [...matchClauses([directFacet], index).keys()].filter(
    ({ role, keys }) =>
      role === "definition" && keys.title.some((key) => broaderKeys.includes(key)),
  );
  const terms = definitions
    .map(({ definedTerm }) =>
      tokenizeText(definedTerm ?? "").filter((token) => !STOP_WORDS.has(token.word)),
    )
    .filter((tokens) => tokens.length > 0)
    .map((tokens): SearchTerm => ({
      keys: tokens.map((token) => token.stem),
      relation: "broader",
      strength: DEFINED_TERM_STRENGTH,
    }));
  return { ...facet, terms: [...facet.terms, ...terms] };
}

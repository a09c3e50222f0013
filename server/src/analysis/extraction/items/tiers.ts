import { buildAlternation } from "../../regular-expressions.ts";
import { findPersonalDocumentIds } from "../clauses/apply-schedule.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";

/** Labels under which a schedule names the cover level, the most specific first. */
const TIER_LABELS = [
  "(?:cover(?:age)? level|level of cover(?:age)?|tier|(?:plan|product|policy) (?:name|level)|(?:selected|chosen|your) plan|plan selected)",
  "(?:(?:type of|your) (?:cover|policy)|(?:cover|plan|policy) type|^plan|^product|^cover|^you(?: have|'ve)(?: chosen| selected| bought)?)",
];

/** Returns the cover levels that the documents' tables offer, in order of appearance. */
export function listTiers(clauses: Clause[]): string[] {
  const names = clauses.flatMap(({ tiers, excludedTiers, amounts }) => [
    ...excludedTiers,
    ...tiers,
    ...amounts.flatMap((amount) => amount.tiers),
  ]);
  return [...new Set(names)];
}

/** Returns the one of `tiers` that a schedule names as the user's. */
export function findScheduledTier(
  tiers: string[],
  clauses: Clause[],
  facts: PolicyFacts,
): string | null {
  if (tiers.length === 0) return null;
  const documentIds = findPersonalDocumentIds(facts);
  const texts = clauses
    .filter(({ quote }) => documentIds.has(quote.documentId))
    .map(({ quote }) => quote.text);
  for (const label of TIER_LABELS) {
    const pattern = new RegExp(
      `${label}:? (?:\\S+ ){0,2}?(${buildAlternation(tiers)})(?!\\w)`,
      "i",
    );
    const name = texts
      .map((text) => pattern.exec(text)?.[1])
      .find(Boolean)
      ?.toLowerCase();
    const tier = tiers.find((candidate) => candidate.toLowerCase() === name);
    if (tier) return tier;
  }
  return null;
}

import type { PolicyType } from "../../policy.types.ts";

/**
 * `event`: what happened. `object`: what it happened to. `benefit`: what a policy pays for.
 * `circumstance`: how it happened, which often decides an exclusion. `setting`: incidental people,
 * places and actions. `administration`: the policy as a contract.
 */
export type ConceptKind =
  "event" | "object" | "benefit" | "circumstance" | "setting" | "administration";

/**
 * Phrases match in any inflection. A word with the prefix "=" matches only as written or with a
 * plural "s", because its stem has another meaning: "=keyed" must not match "key".
 */
export interface Concept {
  kind: ConceptKind;
  /** A plain noun phrase that completes "Your policy covers …" or "what it says about …". */
  label: string;
  /** Comma-separated phrases that policies use. They are matched in documents and in questions. */
  terms: string;
  /** Comma-separated everyday phrases. They are matched in questions only. */
  triggers?: string;
  /** Identifiers of the concepts under which a policy may deal with this one. */
  broader?: string[];
  /** Pairs of concepts that together mean this one: baggage and delay mean baggage delay. */
  impliedBy?: [string, string][];
  /** Concepts that lose their own meaning beside this one: a burst pipe's "flood" is no flood. */
  overrides?: string[];
  /** The policy types in which the phrases have this meaning. The default is all types. */
  policyTypes?: PolicyType[];
}

/** Concepts keyed by identifier. */
export type ConceptTable = Record<string, Concept>;

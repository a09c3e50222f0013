import { index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { Clause } from "../../analysis/extraction/clauses/clauses.types.ts";
import type { PolicyFacts } from "../../analysis/extraction/fields/fields.types.ts";
import type { PolicyCoverage } from "../../analysis/extraction/items/items.types.ts";
import type { PolicyContent } from "../../modules/policies/policy-content.schemas.ts";
import type { RenewalChanges } from "../../modules/renewals/renewals.schemas.ts";
import { policies } from "./policies.ts";

/**
 * What was read from a policy's documents. Each column is written and read whole, so it is `json`,
 * which PostgreSQL stores without the conversion that `jsonb` costs.
 */
export const extractions = pgTable("extractions", {
  policyId: uuid()
    .primaryKey()
    .references(() => policies.id, { onDelete: "cascade" }),
  facts: json().$type<PolicyFacts>().notNull(),
  coverage: json().$type<PolicyCoverage>().notNull(),
  clauses: json().$type<Clause[]>().notNull(),
  /** The facts and coverage with their highlight boxes, ready for the policy's detail response. */
  content: json().$type<PolicyContent>().notNull(),
});

export const renewalComparisons = pgTable(
  "renewal_comparisons",
  {
    policyId: uuid()
      .primaryKey()
      .references(() => policies.id, { onDelete: "cascade" }),
    previousPolicyId: uuid()
      .notNull()
      .references(() => policies.id, { onDelete: "cascade" }),
    /** A hash of both versions' inputs. The comparison runs again when it differs. */
    inputHash: text().notNull(),
    result: json().$type<RenewalChanges>().notNull(),
  },
  (table) => [index().on(table.previousPolicyId)],
);

import { inArray } from "drizzle-orm";
import type { PolicyExtraction } from "../../analysis/extraction/extraction.types.ts";
import type { Database } from "../../db/database.ts";
import { extractions } from "../../db/schema/extractions.ts";

/** Returns the stored extractions by policy id, in one query. A policy that is not ready has none. */
export async function loadExtractions(
  db: Database,
  policyIds: string[],
): Promise<Map<string, PolicyExtraction>> {
  const rows = await db
    .select({
      policyId: extractions.policyId,
      facts: extractions.facts,
      coverage: extractions.coverage,
      clauses: extractions.clauses,
    })
    .from(extractions)
    .where(inArray(extractions.policyId, policyIds));
  return new Map(
    rows.map(({ policyId, facts, coverage, clauses }) => [
      policyId,
      { ...facts, ...coverage, clauses },
    ]),
  );
}

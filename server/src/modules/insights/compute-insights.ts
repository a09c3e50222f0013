import { inArray } from "drizzle-orm";
import type { ComparablePolicy, Finding } from "../../analysis/comparison/comparison.types.ts";
import { findInsights } from "../../analysis/comparison/find-insights.ts";
import type { IsoDate } from "../../analysis/policy.types.ts";
import type { Database } from "../../db/database.ts";
import { extractions } from "../../db/schema/extractions.ts";
import type { InsightRow } from "../../db/schema/insights.ts";
import type { PolicyRow } from "../../db/schema/policies.ts";
import { loadSourceResolver, type SourceResolver } from "../documents/sources.ts";
import { findCurrentVersion, isReady, type PolicyChain } from "../policies/policy-chains.ts";
import { compareVersions } from "../renewals/renewals.service.ts";
import type { InsightDetails } from "./insights.schemas.ts";

const RENEWAL_EVIDENCE_COUNT = 3;

interface ComputedInsight extends Pick<
  InsightRow,
  "key" | "kind" | "policyIds" | "title" | "body" | "estSavingYearly" | "currency" | "details"
> {
  involvesEndedPolicy: boolean;
}

async function loadComparablePolicies(
  db: Database,
  policyRows: PolicyRow[],
): Promise<ComparablePolicy[]> {
  const rows = await db
    .select({
      policyId: extractions.policyId,
      facts: extractions.facts,
      coverage: extractions.coverage,
    })
    .from(extractions)
    .where(
      inArray(
        extractions.policyId,
        policyRows.map((policy) => policy.id),
      ),
    );
  return policyRows.flatMap((policy) => {
    const row = rows.find(({ policyId }) => policyId === policy.id);
    return row ? [{ ...policy, facts: row.facts, items: row.coverage.items }] : [];
  });
}

function buildInsightDetails(
  finding: Finding,
  policies: ComparablePolicy[],
  { createSource }: SourceResolver,
): InsightDetails {
  return {
    sides: finding.sides.flatMap((side) => {
      const policy = policies.find(({ id }) => id === side.policyId);
      return policy ? [{ ...side, type: policy.type, subtype: policy.subtype }] : [];
    }),
    evidence: finding.evidence.map(({ title, entries }) => ({
      title,
      entries: entries.map(({ policyId, value, quote }) => ({
        policyId,
        value,
        source: createSource(quote),
      })),
    })),
    calculation: finding.estimate?.calculation ?? [],
    notes: finding.notes,
  };
}

async function computeFindings(
  db: Database,
  chains: PolicyChain[],
  today: IsoDate,
): Promise<ComputedInsight[]> {
  const policies = await loadComparablePolicies(
    db,
    chains.flatMap((chain) => findCurrentVersion(chain, today) ?? []),
  );
  const findings = findInsights(policies, today);
  const quotes = findings
    .flatMap((finding) => finding.evidence)
    .flatMap(({ entries }) => entries.map((entry) => entry.quote));
  const sourceResolver = await loadSourceResolver(db, quotes);
  return findings.map((finding) => ({
    key: finding.key,
    kind: finding.kind,
    policyIds: finding.policyIds,
    title: finding.title,
    body: finding.body,
    estSavingYearly: finding.estimate?.amount ?? null,
    currency: finding.estimate?.currency ?? null,
    details: buildInsightDetails(finding, policies, sourceResolver),
    involvesEndedPolicy: finding.involvesEndedPolicy,
  }));
}

/** Returns the card of the chain's newest renewal, or null when it has none or nothing changed. */
async function computeRenewalInsight(
  db: Database,
  chain: PolicyChain,
): Promise<ComputedInsight | null> {
  const [current, previous] = chain.versions.filter(isReady);
  if (!current || !previous) return null;
  const { summary, scopeNote, changes } = await compareVersions(db, previous, current);
  if (changes.length === 0) return null;

  const evidence = changes.slice(0, RENEWAL_EVIDENCE_COUNT).map((change) => ({
    title: change.field,
    entries: [
      { value: change.oldValue, source: change.oldSource },
      { value: change.newValue, source: change.newSource },
    ].flatMap(({ value, source }) =>
      value && source ? [{ policyId: source.policyId, value, source }] : [],
    ),
  }));
  return {
    key: `renewal:${previous.id}:${current.id}`,
    kind: "renewal_change",
    policyIds: [current.id, previous.id],
    title: `${current.name} has ${changes.length === 1 ? "1 change" : `${changes.length} changes`} at renewal`,
    body: summary,
    estSavingYearly: null,
    currency: null,
    details: { sides: [], evidence, calculation: [], notes: scopeNote ? [scopeNote] : [] },
    involvesEndedPolicy: false,
  };
}

/** Runs the whole analysis on `chains`. The most important insights come first. */
export async function computeInsights(
  db: Database,
  chains: PolicyChain[],
  today: IsoDate,
): Promise<ComputedInsight[]> {
  const computedInsights = await computeFindings(db, chains, today);
  for (const chain of chains) {
    const renewalInsight = await computeRenewalInsight(db, chain);
    if (renewalInsight) computedInsights.push(renewalInsight);
  }
  return computedInsights;
}

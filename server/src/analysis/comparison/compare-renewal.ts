import { capitalize } from "../extraction/items/plain-text.ts";
import type { PolicyVersion, RenewalChange, RenewalComparison } from "./comparison.types.ts";
import { formatCount } from "./phrasing.ts";
import { alignProvisions } from "./renewal/align-provisions.ts";
import { CHANGE_TYPES, type DetectedChange } from "./renewal/detected-change.ts";
import { findFieldChanges } from "./renewal/field-changes.ts";
import { findLikeForLikeChanges } from "./renewal/like-for-like.ts";
import { findPairedChanges } from "./renewal/paired-changes.ts";
import { findUnpairedChanges } from "./renewal/unpaired-changes.ts";
import { classifyRevision } from "./renewal/revision-kind.ts";
import { composeScopeNote } from "./renewal/scope-note.ts";
import { indexVersion, type VersionIndex } from "./renewal/version-index.ts";

const TRAILING_NAME = / \p{Lu}\S*$/u;

/** Lists what changed between two versions of a policy, most important first. */
export function compareRenewal(
  previousVersion: PolicyVersion,
  currentVersion: PolicyVersion,
): RenewalComparison {
  const previous = indexVersion(inheritUnknowns(previousVersion, currentVersion), currentVersion);
  const current = indexVersion(inheritUnknowns(currentVersion, previousVersion), previousVersion);
  const revisionKind = classifyRevision(previous, current);
  const changes = removeDuplicates([
    ...findFieldChanges(previous, current),
    ...(revisionKind === "unrelated"
      ? findLikeForLikeChanges(previous, current)
      : findEdits(previous, current)),
  ]).sort(compareImportance);
  const scopeNote = composeScopeNote(previous, current, revisionKind);
  return {
    summary: composeSummary(changes, scopeNote !== null),
    scopeNote,
    changes: changes.map(toRenewalChange),
  };
}

/** Compares two editions of one wording, provision by provision. */
function findEdits(previous: VersionIndex, current: VersionIndex): DetectedChange[] {
  const { pairs, removed, added } = alignProvisions(previous, current);
  return [
    ...pairs.flatMap((pair) => findPairedChanges(pair, { previous, current })),
    ...findUnpairedChanges("removed", removed, previous, current),
    ...findUnpairedChanges("added", added, current, previous),
  ];
}

/** A tier or currency that only one version states is taken to hold for both. */
function inheritUnknowns(version: PolicyVersion, other: PolicyVersion): PolicyVersion {
  const offeredTiers = version.items.flatMap((item) => item.tiers);
  const inheritedTier = offeredTiers.find((tier) => tier === other.selectedTier) ?? null;
  return {
    ...version,
    currency: version.currency ?? other.currency,
    selectedTier: version.selectedTier ?? inheritedTier,
  };
}

/** A schedule, a table of benefits and the wording often state the same change. */
function removeDuplicates(changes: DetectedChange[]): DetectedChange[] {
  const seenKeys = new Set<string>();
  return changes.filter((change) => {
    const keys = getChangeKeys(change);
    const isDuplicate = keys.some((key) => seenKeys.has(key));
    for (const key of keys) seenKeys.add(key);
    return !isDuplicate;
  });
}

function getChangeKeys({ type, subjects, field, previous, current }: DetectedChange): string[] {
  if (type === "cover") return [field];
  if (type !== "figure") return [`${field}|${previous?.quote?.text}|${current?.quote?.text}`];
  return subjects.map((subject) => `${subject}|${previous?.value}|${current?.value}`);
}

function compareImportance(first: DetectedChange, second: DetectedChange): number {
  const typeOrder = CHANGE_TYPES.indexOf(first.type) - CHANGE_TYPES.indexOf(second.type);
  return typeOrder || second.weight - first.weight;
}

function composeSummary(changes: DetectedChange[], isPartial: boolean): string {
  if (changes.length === 0) {
    return isPartial ? "Nothing changed in what could be compared." : "Nothing changed.";
  }
  const [first, second] = new Set(changes.flatMap((change) => change.summaryPhrase ?? []));
  if (!first) return `The terms changed in ${formatCount(changes.length, "place")}.`;
  if (!second) return `${capitalize(first)}.`;
  // Without a comma, "and" would read as part of an insurer's name.
  const conjunction = TRAILING_NAME.test(first) ? ", and" : " and";
  return `${capitalize(first)}${conjunction} ${second}.`;
}

function toRenewalChange(detected: DetectedChange): RenewalChange {
  const { change, field, difference, previous, current } = detected;
  return { change, field, difference, previous, current };
}

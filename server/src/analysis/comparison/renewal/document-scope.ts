import type { DocumentKind } from "../../extraction/fields/fields.types.ts";
import type { PolicyVersion } from "../comparison.types.ts";

/** The kinds that list cover, with their names in plain words. */
const KIND_NAMES: ReadonlyMap<DocumentKind, string> = new Map([
  ["schedule", "schedule"],
  ["summary", "summary"],
  ["booklet", "policy booklet"],
]);
/** A renewal notice with at least this many items restates the schedule. */
const MIN_SCHEDULE_ITEM_COUNT = 5;

/**
 * Returns the documents of `version` whose every kind `other` also has. Only for these does a
 * provision's absence from `other` mean that it was added or removed.
 */
export function findComparableDocumentIds(
  version: PolicyVersion,
  other: PolicyVersion,
): Set<string> {
  const otherKinds = [...getDocumentKinds(other).values()].flat();
  const documents = [...getDocumentKinds(version)].filter(
    ([, kinds]) => kinds.length > 0 && kinds.every((kind) => otherKinds.includes(kind)),
  );
  return new Set(documents.map(([documentId]) => documentId));
}

export function listMissingDocumentNotes(
  previous: PolicyVersion,
  current: PolicyVersion,
): string[] {
  return [
    ...findUnmatchedKinds(previous, current).map(
      (name) => `Last year's ${name} wasn't compared in full, because this year's isn't here.`,
    ),
    ...findUnmatchedKinds(current, previous).map(
      (name) => `This year's ${name} wasn't compared in full, because last year's isn't here.`,
    ),
  ];
}

function findUnmatchedKinds(version: PolicyVersion, other: PolicyVersion): string[] {
  const kinds = [...getDocumentKinds(version).values()].flat();
  const otherKinds = [...getDocumentKinds(other).values()].flat();
  return [...KIND_NAMES]
    .filter(([kind]) => kinds.includes(kind) && !otherKinds.includes(kind))
    .map(([, name]) => name);
}

/** Returns the cover-listing kinds of each document, by document identifier. */
function getDocumentKinds({ facts, items }: PolicyVersion): Map<string, DocumentKind[]> {
  return new Map(
    facts.documents.map(({ documentId, kinds }) => {
      const itemCount = items.filter(({ quote }) => quote.documentId === documentId).length;
      const isSchedule = kinds.includes("renewal_notice") && itemCount >= MIN_SCHEDULE_ITEM_COUNT;
      const listingKinds = kinds.filter((kind) => KIND_NAMES.has(kind));
      return [documentId, isSchedule ? [...listingKinds, "schedule"] : listingKinds];
    }),
  );
}

import { listMissingDocumentNotes } from "./document-scope.ts";
import { findMissingPageProvisions } from "./missing-pages.ts";
import type { RevisionKind } from "./revision-kind.ts";
import type { VersionIndex } from "./version-index.ts";

const REVISION_NOTES: Record<RevisionKind, string[]> = {
  edited: [],
  rewritten: [
    "Most of the wording is new, so a term shown as removed or added may be there in other words.",
  ],
  unrelated: [
    "The two policies are worded too differently to compare line by line, so this shows only what both state in the same way.",
    "Other cover and exclusions may differ too.",
  ],
};

/** Says what could not be compared, or returns null when everything could. */
export function composeScopeNote(
  previous: VersionIndex,
  current: VersionIndex,
  revisionKind: RevisionKind,
): string | null {
  const notes = [
    ...listMissingDocumentNotes(previous, current),
    ...(revisionKind === "unrelated" ? [] : listMissingPageNotes(previous, current)),
    // A booklet and a summary differ in wording without having been rewritten.
    ...(current.comparableDocumentIds.size > 0 ? REVISION_NOTES[revisionKind] : []),
  ];
  return notes.length > 0 ? notes.join(" ") : null;
}

function listMissingPageNotes(previous: VersionIndex, current: VersionIndex): string[] {
  if (findMissingPageProvisions(previous, current).size > 0) {
    return [
      "Some of last year's pages weren't compared, because this year's documents don't have them.",
    ];
  }
  if (findMissingPageProvisions(current, previous).size > 0) {
    return [
      "Some of this year's pages weren't compared, because last year's documents don't have them.",
    ];
  }
  return [];
}

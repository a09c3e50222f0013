import { hasInsurerChanged } from "./field-changes.ts";
import type { VersionIndex } from "./version-index.ts";

const MIN_EDITED_SHINGLE_RATIO = 0.5;
/** Stock phrases alone make two insurers' wordings share about a tenth of their shingles. */
const MIN_REWRITTEN_SHINGLE_RATIO = 0.3;
/** A shorter text, such as a schedule, is mostly labels and figures, whose ratio says little. */
const MIN_CONCLUSIVE_SHINGLE_COUNT = 200;

export type RevisionKind = "edited" | "rewritten" | "unrelated";

/** Says how one version's text derives from the other's, by the part of the shorter one that both have. */
export function classifyRevision(first: VersionIndex, second: VersionIndex): RevisionKind {
  const shingleCount = Math.min(first.shingles.size, second.shingles.size);
  const sharedCount = [...first.shingles].filter((shingle) => second.shingles.has(shingle)).length;
  if (sharedCount >= MIN_EDITED_SHINGLE_RATIO * shingleCount) return "edited";
  if (shingleCount < MIN_CONCLUSIVE_SHINGLE_COUNT) {
    return hasInsurerChanged(first, second) ? "unrelated" : "edited";
  }
  return sharedCount >= MIN_REWRITTEN_SHINGLE_RATIO * shingleCount ? "rewritten" : "unrelated";
}

import type { TextRange } from "../../quote.types.ts";
import type { ChangeSide, RenewalChange } from "../comparison.types.ts";
import { lowerFirst } from "../phrasing.ts";
import type { CoverStatus, Provision } from "./provisions.ts";

/** What a change affects, most important first. */
export const CHANGE_TYPES = ["summary_field", "cover", "figure", "clause", "wording"] as const;

/** The category weight of a provision without a category. */
const DEFAULT_WEIGHT = 3;

const STATUS_LABELS: Record<CoverStatus, string> = {
  covered: "Covered",
  optional: "Only if you added it",
  excluded: "Not covered",
};

export interface DetectedChange extends RenewalChange {
  type: (typeof CHANGE_TYPES)[number];
  /** The category identifier and the printed name of what changed, for finding duplicates. */
  subjects: string[];
  /** Orders the changes of one type, highest first. */
  weight: number;
  /** The change as a clause of the summary sentence; null when it is too minor for it. */
  summaryPhrase: string | null;
}

export function classifyProvision({
  category,
  clause,
  title,
}: Provision): Pick<DetectedChange, "subjects" | "weight"> {
  return {
    subjects: [category?.id ?? title, clause.label ?? clause.subject ?? title],
    weight: category?.weight ?? DEFAULT_WEIGHT,
  };
}

/** Marks an exclusion as one, since "War" beside "Removed" would read as lost cover. */
export function getFieldName({ status, title }: Provision): string {
  return status === "excluded" ? `Exclusion: ${title}` : title;
}

export function createSide(provision: Provision, value: string, ranges: TextRange[]): ChangeSide {
  const highlights = ranges.map(({ startOffset, endOffset }) => {
    // A run of tokens that opens with an amount starts after its currency sign.
    const figure = provision.figures.find(
      (candidate) => candidate.startOffset < startOffset && startOffset < candidate.endOffset,
    );
    return { startOffset: figure?.startOffset ?? startOffset, endOffset };
  });
  return { value, quote: provision.clause.quote, highlights };
}

/** Returns what the provision gives: "Up to £750", "£50", "Covered" or "Not covered". */
export function describeProvision({ figures, status }: Provision): string {
  if (status === undefined) return figures[0]?.text ?? "Applies";
  const [limit, ...otherLimits] = figures.filter(({ meaning }) => meaning === "limit");
  if (status !== "covered" || !limit || otherLimits.length > 0) return STATUS_LABELS[status];
  return Number.isFinite(limit.value) ? `Up to ${limit.text}` : limit.text;
}

export function composeCoverPhrase(
  { category, title }: Provision,
  change: "added" | "removed",
): string {
  const subject = lowerFirst(category?.title ?? title);
  return `${subject.startsWith("cover ") ? subject : `cover for ${subject}`} was ${change}`;
}

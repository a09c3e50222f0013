import type { TextRange } from "@/api/generated";

interface TextSegment extends TextRange {
  text: string;
}

/** Cuts `text` at both ends of every range, so that no segment lies partly inside a range. */
export function splitAtRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const rangeOffsets = ranges.flatMap((range) => [range.startOffset, range.endOffset]);
  const offsets = [...new Set([0, ...rangeOffsets, text.length])].sort((a, b) => a - b);
  return offsets.slice(1).map((endOffset, index) => {
    const startOffset = offsets[index];
    return { startOffset, endOffset, text: text.slice(startOffset, endOffset) };
  });
}

export function findEnclosingRange<Range extends TextRange>(
  ranges: Range[],
  segment: TextRange,
): Range | undefined {
  return ranges.find(
    (range) => range.startOffset <= segment.startOffset && segment.endOffset <= range.endOffset,
  );
}

/** Returns the range of the last occurrence of `searchText`, or no range. */
export function findLastOccurrence(text: string, searchText: string): TextRange[] {
  const startOffset = text.lastIndexOf(searchText);
  return startOffset < 0 ? [] : [{ startOffset, endOffset: startOffset + searchText.length }];
}

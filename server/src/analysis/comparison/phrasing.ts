const LIST_FORMAT = new Intl.ListFormat("en-GB");

/** Prepares a title for use inside a sentence. */
export function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Joins `phrases` as "a, b and c". Those beyond `maxCount` become "2 more". */
export function formatList(phrases: string[], maxCount = phrases.length): string {
  const remainingCount = phrases.length - maxCount;
  if (remainingCount <= 1) return LIST_FORMAT.format(phrases);
  return LIST_FORMAT.format([...phrases.slice(0, maxCount), `${remainingCount} more`]);
}

/** Returns "1 day" or "2 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

const LIST_FORMAT = new Intl.ListFormat("en-GB");

/** Prepares a title for use inside a sentence. */
export function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Joins `phrases` as "a, b and c", with semicolons when one has a comma. Those beyond `maxCount` become "2 more". */
export function formatList(phrases: string[], maxCount = phrases.length): string {
  const remainingCount = phrases.length - maxCount;
  const entries =
    remainingCount <= 1 ? phrases : [...phrases.slice(0, maxCount), `${remainingCount} more`];
  const isAmbiguous = entries.length > 2 && entries.some((entry) => entry.includes(", "));
  return isAmbiguous
    ? `${entries.slice(0, -1).join("; ")}; and ${entries.at(-1)}`
    : LIST_FORMAT.format(entries);
}

/** Returns "1 day" or "2 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Returns 0 for an empty list. */
export function getQuantile(values: readonly number[], quantile: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.round((values.length - 1) * quantile)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the key whose items have the most characters in total. */
export function findDominantKey<Item extends { text: string }, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Key | undefined {
  const characterCounts = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    characterCounts.set(key, (characterCounts.get(key) ?? 0) + item.text.length);
  }
  return [...characterCounts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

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

/** Returns the key whose items have the greatest total weight. */
export function findDominantKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getWeight: (item: Item) => number,
): Key | undefined {
  const weights = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    weights.set(key, (weights.get(key) ?? 0) + getWeight(item));
  }
  return [...weights].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

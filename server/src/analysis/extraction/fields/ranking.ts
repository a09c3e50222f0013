/** Returns the items that share the highest score, in their order. */
export function filterHighest<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  const scores = items.map(getScore);
  const maxScore = scores.reduce((max, score) => Math.max(max, score), -Infinity);
  return items.filter((_, index) => scores[index] === maxScore);
}

/** Returns each distinct value with its count, most frequent first. */
export function countValues<Value>(values: Value[]): { value: Value; count: number }[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((left, right) => right.count - left.count);
}

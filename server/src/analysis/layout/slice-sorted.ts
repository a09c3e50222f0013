/** Returns the items whose key is at least `minKey` and below `maxKey`. `items` ascend by that key. */
export function sliceSorted<Item>(
  items: Item[],
  getKey: (item: Item) => number,
  minKey: number,
  maxKey: number,
): Item[] {
  const findLowerBound = (key: number): number => {
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const item = items[middle];
      if (item !== undefined && getKey(item) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return items.slice(findLowerBound(minKey), findLowerBound(maxKey));
}

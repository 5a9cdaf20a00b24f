/** For a test that fails up to some item and holds from there on. The length if it never holds. */
export function firstIndexWhere<Item>(
  items: readonly Item[],
  holds: (item: Item) => boolean
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Cuts a list into runs of at most `size`, each with the index at which it starts. */
export function* batches<Item>(
  items: readonly Item[],
  size: number
): Generator<readonly [batch: Item[], start: number]> {
  for (let start = 0; start < items.length; start += size) {
    yield [items.slice(start, start + size), start];
  }
}

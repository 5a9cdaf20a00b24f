type Batch<Item> = readonly [batch: Item[], start: number, following?: Item];

/** Cuts a list into runs of at most `size`, each with its first index and the item after it. */
export function* batches<Item>(items: Iterable<Item>, size: number): Generator<Batch<Item>> {
  let [batch, start]: [Item[], number] = [[], 0];
  for (const item of items) {
    if (batch.length === size) {
      yield [batch, start, item];
      [batch, start] = [[], start + size];
    }
    batch.push(item);
  }
  if (batch.length > 0) yield [batch, start];
}

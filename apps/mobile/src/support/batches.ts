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

const AT_ONCE = 32;

/** Works on a few items at a time. After a failure it waits for those few, and then throws. */
export async function mapInBatches<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [batch] of batches(items, AT_ONCE)) {
    for (const outcome of await Promise.allSettled(batch.map(work))) {
      if (outcome.status === 'rejected') throw outcome.reason;
      results.push(outcome.value);
    }
  }
  return results;
}

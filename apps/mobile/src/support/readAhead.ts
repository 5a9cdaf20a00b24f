const AHEAD_ITEMS = 8;
const AHEAD_BYTES = 4 * 1024 * 1024;

/** Gives what `read` makes of each item, in order. A few small ones are read before their turn. */
export async function* readAhead<Item, Result>(
  items: AsyncIterable<Item>,
  bytesOf: (item: Item) => number,
  read: (item: Item) => Promise<Result>
): AsyncGenerator<Result> {
  const ahead: Readonly<{ result: Promise<Result>; bytes: number }>[] = [];
  const isFull = (): boolean =>
    ahead.length >= AHEAD_ITEMS || ahead.reduce((sum, { bytes }) => sum + bytes, 0) >= AHEAD_BYTES;

  for await (const item of items) {
    const result = read(item);
    // A failure is thrown when its turn comes.
    result.catch(() => undefined);
    ahead.push({ result, bytes: bytesOf(item) });
    while (isFull()) for (const oldest of ahead.splice(0, 1)) yield oldest.result;
  }
  for (const { result } of ahead) yield result;
}

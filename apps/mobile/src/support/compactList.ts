import { utf8toString } from '@exodus/bytes/utf8.js';

import { type Bytes, utf8 } from './bytes';

/** An array, or a list that makes its items as they are read. */
export type List<Item> = Iterable<Item> & Readonly<{ length: number }>;

/**
 * A list of JSON values that is kept as packs of UTF-8 once it grows long. As strings and objects,
 * the text and links of a very large page would take several times as much memory.
 */
export class CompactList<Item> implements List<Item> {
  private readonly packs: Bytes[] = [];
  private loose: Item[] = [];
  private looseSize = 0;
  private count = 0;

  /** A pack is best a few tens of kilobytes. Its size is in items, unless `push` is told another. */
  constructor(private readonly packSize: number) {}

  get length(): number {
    return this.count;
  }

  push(item: Item, size = 1): void {
    this.count++;
    this.loose.push(item);
    if ((this.looseSize += size) < this.packSize) return;
    this.packs.push(utf8(JSON.stringify(this.loose)));
    this.loose = [];
    this.looseSize = 0;
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const pack of this.packs) yield* JSON.parse(utf8toString(pack)) as Item[];
    yield* this.loose;
  }
}

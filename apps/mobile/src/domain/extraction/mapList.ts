import type { List } from '../../support/compactList';

/** A list whose items are made as they are read, so that a packed list stays packed. */
export function mapList<From, To>(
  list: List<From>,
  map: (item: From, index: number) => To
): List<To> {
  return {
    length: list.length,
    *[Symbol.iterator]() {
      let index = 0;
      for (const item of list) yield map(item, index++);
    },
  };
}

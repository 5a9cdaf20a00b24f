import { type ComponentRef, type ReactElement, type RefObject, useLayoutEffect } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

type Props = ViewProps &
  Readonly<{ index: number; ref: RefObject<ComponentRef<typeof View> & Element> }>;

/** The index of each cell that is known to be in order. */
const indexes = new WeakMap<Element, number>();

/** A cell that is in order is left alone, since moving it would lose its focus and selection. */
function putInOrder(cell: Element, index: number): void {
  const cells = Array.from(cell.parentElement?.children ?? []);
  const before = cells.findLastIndex((other) => (indexes.get(other) ?? Infinity) < index);
  const after = cells.findIndex((other) => (indexes.get(other) ?? -1) > index);
  if (before > cells.indexOf(cell)) cells[before]?.after(cell);
  else if (after < cells.indexOf(cell)) cells[after]?.before(cell);
  indexes.set(cell, index);
}

function OrderedCell({ index, ref, ...props }: Props): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current;
    putInOrder(cell, index);
    return () => void indexes.delete(cell);
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}

/**
 * For a virtualised list, which reuses its cells in any order. A phone goes by where they are
 * drawn, but a browser selects, tabs and reads aloud in the order of its elements.
 */
export const ListCell = Platform.OS === 'web' ? OrderedCell : undefined;

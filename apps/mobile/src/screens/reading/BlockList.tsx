import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type List, placeIn, type Row, scrollTo } from './scrolling';
import type { Blocks } from './useBlocks';
import { ListScrollView } from '../../components/KeyboardScrollView';
import { ListCell } from '../../components/ListCell';
import { SPARE_ROWS } from '../../components/Rows';
import { Loading } from '../../components/States';
import type { Place, Target } from '../../domain/reading/target';
import type { PlacedBlock } from '../../domain/search/passage';
import { MARGIN } from '../../theme/metrics';
import { PAGE_MARGIN } from '../../theme/reading';

type Props = Readonly<{
  blocks: Blocks;
  target: Target;
  textSize: number;
  header: ReactElement;
  empty: ReactElement;
  renderBlock: (block: PlacedBlock, previous: PlacedBlock | undefined) => ReactElement;
  onMove: (place: Place | null) => void;
}>;

/** How many screens from an edge of what is loaded the next blocks are asked for. */
const READ_AHEAD = 2;

const keyOf = (row: Row): string => (row === 'header' ? row : String(row.position));
const typeOf = (row: Row): string => (row === 'header' ? row : row.kind);

/** A virtualised stretch of blocks. It goes to each new target, and back there at a new text size. */
export function BlockList(props: Props): ReactElement {
  const { blocks, target, textSize, header, empty, renderBlock, onMove } = props;
  const { rows, isAtStart, error, extend } = blocks;
  const list = useRef<List>(null);
  const data = useMemo<Row[]>(
    () => [...(isAtStart ? (['header'] as const) : []), ...(rows ?? [])],
    [rows, isAtStart]
  );
  const [isDrawn, setDrawn] = useState(false);
  const [arrivedAt, setArrivedAt] = useState<Target>();
  const isReady = isDrawn && rows !== undefined;

  // While it travels the list does not hold its place, so nothing is put in above until it is there.
  function followScroll(hasArrived: boolean): void {
    if (!list.current) return;
    const { getAbsoluteLastScrollOffset, getWindowSize } = list.current;
    const isNearStart = getAbsoluteLastScrollOffset() < READ_AHEAD * getWindowSize().height;
    if (hasArrived && isNearStart) extend('start');
    onMove(placeIn(list.current));
  }

  const arrive = useEffectEvent(() => {
    setArrivedAt(target);
    followScroll(true);
  });
  useEffect(() => {
    if (!isReady || !list.current) return undefined;
    const journey = new AbortController();
    const { signal } = journey;
    void scrollTo(list.current, target, textSize, signal).then(() => signal.aborted || arrive());
    return () => journey.abort();
  }, [isReady, target, textSize]);

  return (
    <FlashList
      ref={list}
      data={data}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => {
        const previous = data[index - 1];
        if (item === 'header') return header;
        return renderBlock(item, previous === 'header' ? undefined : previous);
      }}
      ListFooterComponent={
        !rows || error ? <Loading read={blocks} /> : rows.length === 0 ? empty : null
      }
      onLoad={() => setDrawn(true)}
      onScroll={() => followScroll(arrivedAt === target)}
      onEndReached={() => extend('end')}
      onEndReachedThreshold={READ_AHEAD}
      maxItemsInRecyclePool={SPARE_ROWS}
      CellRendererComponent={ListCell}
      renderScrollComponent={ListScrollView}
      // A browser would take the jump to a match for a drag, and leave the field in mid-word.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      testID="text-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: MARGIN * 3 },
});

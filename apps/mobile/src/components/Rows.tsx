import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ListScrollView } from './KeyboardScrollView';
import { ListCell } from './ListCell';
import { Loading, type Read } from './States';
import { MARGIN } from '../theme/metrics';

export type RowSource<Row> = Read &
  Readonly<{
    rows: readonly Row[] | undefined;
    loadMore?: () => void;
    /** Names what the rows answer. The rows of a new question start from the top. */
    resultOf?: string;
  }>;

type Props<Row> = Pick<FlashListProps<Row>, 'drawDistance' | 'keyExtractor' | 'testID'> &
  Readonly<{
    source: RowSource<Row>;
    renderRow: (row: Row) => ReactElement;
    header?: ReactElement;
    empty?: ReactElement;
  }>;

/** A fling draws hundreds of rows ahead. Without a limit, they all stay mounted for reuse. */
export const SPARE_ROWS = 20;

/** A virtualised list with its loading, empty and error states. */
export function Rows<Row>({ source, renderRow, header, empty, ...list }: Props<Row>): ReactElement {
  const unsettled = !source.rows || Boolean(source.error);
  const ref = useRef<FlashListRef<Row>>(null);
  const renderItem = useCallback(({ item }: { item: Row }) => renderRow(item), [renderRow]);
  useEffect(() => {
    if (source.resultOf) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [source.resultOf]);
  return (
    <FlashList
      ref={ref}
      data={source.rows ?? []}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={unsettled ? null : empty}
      ListFooterComponent={unsettled ? <Loading read={source} /> : null}
      onEndReached={source.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={SPARE_ROWS}
      CellRendererComponent={ListCell}
      renderScrollComponent={ListScrollView}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});

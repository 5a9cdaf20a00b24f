import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangedLine } from './ChangedLine';
import { type ChangeRow, changeRows } from './changeRows';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCell } from '../../components/ListCell';
import type { Section } from '../../domain/comparison/sections';
import { countOf, outOf } from '../../support/display';
import { layout, MARGIN } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ sections: readonly Section[]; header: ReactElement }>;

/** Leaves the line before a change in view. */
const ROOM_ABOVE = 56;
/** An ordinary comparison is drawn whole, so a screen reader can run through it. */
const DRAW_DISTANCE = 3000;

/** The changes with the unchanged text folded away, and buttons that step through them. */
export function ChangeList({ sections, header }: Props): ReactElement {
  const { rule } = usePalette();
  const list = useRef<FlashListRef<ChangeRow>>(null);
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const [current, setCurrent] = useState<number | null>(null);
  const { rows, stops } = useMemo(() => changeRows(sections, opened), [sections, opened]);

  function step(by: 1 | -1): void {
    const next = ((current ?? (by === 1 ? -1 : 0)) + by + stops.length) % stops.length;
    setCurrent(next);
    void list.current?.scrollToIndex({ index: stops[next] ?? 0, viewOffset: -ROOM_ABOVE });
  }

  function renderRow(row: ChangeRow): ReactElement {
    if (row.type === 'line')
      return <ChangedLine line={row.line} isCurrent={row.change === current} />;
    if (row.type === 'title') {
      return (
        <AppText kind="heading" role="heading" style={styles.title}>
          {row.text}
        </AppText>
      );
    }
    return (
      <Button
        label={row.text}
        icon="unfold-more-horizontal"
        onPress={() => setOpened(new Set(opened).add(row.key))}
        testID="change-fold"
      />
    );
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        ref={list}
        data={rows}
        extraData={current}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {stops.length > 0 && (
        <View style={[layout.row, styles.bar, { borderTopColor: rule }]}>
          <AppText kind="strong" role="status" style={layout.fill} testID="change-count">
            {current === null ? countOf(stops.length, 'change') : outOf(current + 1, stops.length)}
          </AppText>
          <Button
            label="Previous change"
            icon="chevron-up"
            iconOnly
            onPress={() => step(-1)}
            testID="change-previous"
          />
          <Button
            label="Next change"
            icon="chevron-down"
            iconOnly
            onPress={() => step(1)}
            testID="change-next"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  title: { marginTop: 20, marginBottom: 4 },
  bar: { borderTopWidth: 1, paddingLeft: MARGIN, paddingRight: 6, paddingVertical: 4 },
});

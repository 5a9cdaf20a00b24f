import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textDirection, viewDirection } from './direction';
import { MarkedText } from './MarkedText';
import type { BodyProps } from './ProseBlock';
import { Sideways } from './Sideways';
import { AppText } from '../../components/AppText';
import { tableOf } from '../../domain/reading/layout';
import { usePalette } from '../../theme/palette';
import { faces, LETTER_WIDTH } from '../../theme/reading';

const CELL_PADDING = 10;

const sum = (widths: readonly number[]): number => widths.reduce((a, b) => a + b, 0);

export function TableBlock(props: BodyProps): ReactElement {
  const { block, marked, size, direction, currentAt, text } = props;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const face = faces.table(size);
  const { rows, columnWidths } = tableOf(block.text);
  const letterWidth = face.fontSize * fontScale * LETTER_WIDTH.table;
  const widths = columnWidths.map(
    (letters) => Math.ceil((letters + 1) * letterWidth) + 2 * CELL_PADDING
  );
  const row = rows.find((cells) => cells.some(({ end }) => end > (currentAt ?? -1))) ?? [];
  const column = row.findIndex(({ end }) => end > (currentAt ?? -1));
  const toItsLeft = direction === 'rtl' ? widths.slice(column + 1) : widths.slice(0, column);
  const { style: flow, ...flowProps } = viewDirection(direction);

  return (
    <View style={[styles.frame, { borderColor: palette.rule }]}>
      <Sideways key={block.text} reveal={sum(toItsLeft)}>
        <View role="table" {...flowProps} style={[styles.table, flow]} testID="text-part">
          {rows.map((cells, index) => {
            const isHeader = index < (block.headerRows ?? 0);
            const look = [
              index > 0 && { borderTopWidth: 1, borderTopColor: palette.rule },
              isHeader && { backgroundColor: palette.panel },
            ];
            return (
              <View key={index} role="row" style={[styles.row, look]}>
                {cells.map(({ start, end }, at) => (
                  <View
                    key={start}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={[styles.cell, { width: widths[at] }]}
                  >
                    <AppText
                      {...text}
                      style={[face, textDirection(direction), isHeader && styles.header]}
                    >
                      <MarkedText
                        marked={marked}
                        start={start}
                        end={end}
                        fontSize={face.fontSize}
                      />
                    </AppText>
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: 8, overflow: 'hidden' },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 8 },
  header: { fontWeight: '600' },
});

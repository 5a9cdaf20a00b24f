import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textDirection, viewDirection } from './direction';
import { MarkedText } from './MarkedText';
import type { BodyProps } from './ProseBlock';
import { Sideways } from './Sideways';
import { AppText } from '../../components/AppText';
import { CELL_PADDING, tableOf, totalWidth } from '../../domain/reading/layout';
import { usePalette } from '../../theme/palette';
import { faces, LETTER_WIDTH, lineLength } from '../../theme/reading';

const BORDER = 1;

export function TableBlock(props: BodyProps): ReactElement {
  const { block, marked, size, direction, current, text } = props;
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const face = faces.table(size);
  const letterWidth = face.fontSize * fontScale * LETTER_WIDTH.table;
  const room = lineLength(width, size) - 2 * BORDER;
  const { rows, columnWidths } = tableOf(block.text, room / letterWidth);
  const widths = columnWidths.map((letters) => letters * letterWidth);
  const [currentAt = -1] = current ?? [];
  const row = rows.find((cells) => cells.some(({ end }) => end > currentAt)) ?? [];
  const column = row.findIndex(({ end }) => end > currentAt);
  const toItsLeft = direction === 'rtl' ? widths.slice(column + 1) : widths.slice(0, column);
  const { style: flow, ...flowProps } = viewDirection(direction);

  return (
    <View style={[styles.frame, { borderColor: palette.rule }]}>
      <Sideways key={block.text} left={totalWidth(toItsLeft)} length={widths[column] ?? 0}>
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
                    style={[
                      styles.cell,
                      { width: widths[at], paddingHorizontal: CELL_PADDING * letterWidth },
                    ]}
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
  frame: { borderWidth: BORDER, borderRadius: 8, overflow: 'hidden' },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { paddingVertical: 8 },
  header: { fontWeight: '600' },
});

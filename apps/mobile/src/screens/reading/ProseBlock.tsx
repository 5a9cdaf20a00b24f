import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { textDirection } from './direction';
import { type Highlight, type Marked, MarkedText } from './MarkedText';
import { AppText } from '../../components/AppText';
import type { Block } from '../../domain/extraction/blocks';
import { shownPart } from '../../domain/reading/layout';
import type { Direction } from '../../domain/reading/script';
import { layout } from '../../theme/metrics';
import { type Colour, usePalette } from '../../theme/palette';
import { faces } from '../../theme/reading';

/** What each kind of block is drawn from. */
export type BodyProps = Readonly<{
  block: Block;
  marked: Marked;
  size: number;
  direction: Direction;
  /** The current highlight, if it is in this block. */
  current?: Highlight;
  text: Readonly<{ colour: Colour; selectable: boolean }>;
}>;

/** Deeper lists are not set further in, since a phone would have no room left for their text. */
const MAX_DEPTH = 4;

/** A heading, paragraph, list item or quotation. */
export function ProseBlock({ block, marked, size, direction, text }: BodyProps): ReactElement {
  const { outline } = usePalette();
  const { kind, level = 1, marker } = block;
  const face = kind === 'heading' ? faces.heading(size, level) : faces.prose(size);
  const { start, end } = shownPart(block.text);
  const body = (
    <AppText
      {...text}
      {...(kind === 'heading' && { role: 'heading', 'aria-level': level })}
      style={[face, textDirection(direction), kind === 'item' && layout.fill]}
      testID="text-part"
    >
      <MarkedText marked={marked} start={start} end={end} fontSize={face.fontSize} />
    </AppText>
  );
  if (kind === 'quotation')
    return <View style={[styles.quotation, { borderColor: outline }]}>{body}</View>;
  if (kind !== 'item') return body;
  const indent = size * 1.5;
  return (
    <View style={[styles.item, { paddingStart: (Math.min(level, MAX_DEPTH) - 1) * indent }]}>
      <AppText
        colour="muted"
        style={[face, styles.marker, textDirection(direction), { minWidth: indent }]}
      >
        {block.continues ? '' : marker}
      </AppText>
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { borderStartWidth: 3, paddingStart: 14 },
  item: { flexDirection: 'row' },
  marker: { paddingEnd: 6 },
});

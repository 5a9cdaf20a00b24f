import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { textDirection, viewDirection } from './direction';
import { AppText } from '../../components/AppText';
import type { Block } from '../../domain/extraction/blocks';
import { directionOf } from '../../domain/reading/script';
import { faces, MEASURE } from '../../theme/reading';

type Props = Readonly<{ title: string; blocks: readonly Block[]; size: number }>;

/** A headline may follow a line or two, such as a section's name. */
const OPENING_BLOCKS = 3;
const MAX_LINES = 5;

/** The page's title, above an article that does not open with a headline of its own. */
export function Headline({ title, blocks, size }: Props): ReactElement | null {
  const hasOwn = blocks
    .slice(0, OPENING_BLOCKS)
    .some(
      ({ kind, level, text }, index) =>
        text === title || (index === 0 && kind === 'heading' && level === 1)
    );
  if (hasOwn || title === '' || blocks.length === 0) return null;
  const direction = directionOf(title);
  return (
    <View style={[styles.headline, { maxWidth: size * MEASURE, paddingTop: size }]}>
      <View {...viewDirection(direction)}>
        <AppText
          role="heading"
          selectable
          numberOfLines={MAX_LINES}
          style={[faces.heading(size, 1), textDirection(direction)]}
          testID="headline"
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { width: '100%', alignSelf: 'center' } });

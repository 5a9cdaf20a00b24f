import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { CodeBlock } from './CodeBlock';
import { viewDirection } from './direction';
import { type Highlight, markUp } from './MarkedText';
import { ProseBlock } from './ProseBlock';
import { TableBlock } from './TableBlock';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Block } from '../../domain/extraction/blocks';
import { directionOf } from '../../domain/reading/script';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { MEASURE } from '../../theme/reading';

type Props = Readonly<{
  block: Block;
  /** The block above it, which decides the space between them. */
  previous?: Block;
  size: number;
  /** Sets text that the page hid apart from the rest. */
  marksHidden?: boolean;
  /** Where they overlap, the later one shows. */
  highlights?: readonly Highlight[];
  onLongPress?: () => void;
}>;

/** In ems. */
function spaceAbove(block: Block, previous: Block | undefined): number {
  if (block.continues) return 0;
  if (!previous) return 1;
  if (block.kind === 'heading') return previous.kind === 'heading' ? 0.7 : 1.6;
  if (block.kind === 'quotation' && previous.kind === 'quotation') return 0.5;
  if (block.kind === 'item' && previous.kind === 'item') return 0.35;
  return previous.kind === 'heading' ? 0.6 : 0.95;
}

function HiddenLabel(): ReactElement {
  return (
    <View style={[layout.row, styles.label]} testID="hidden-label">
      <Icon name="eye-off-outline" size={16} colour="muted" />
      <AppText kind="label" colour="muted">
        Hidden on the page
      </AppText>
    </View>
  );
}

export function BlockView(props: Props): ReactElement {
  const { block, previous, size, marksHidden, highlights = [], onLongPress } = props;
  const { panel } = usePalette();
  const direction = block.kind === 'preformatted' ? 'ltr' : directionOf(block.text);
  const apart = marksHidden && block.hidden;
  const joinsHidden = apart && previous?.hidden;
  const space = Math.round(spaceAbove(block, previous) * size);
  const Body =
    block.kind === 'table' ? TableBlock : block.kind === 'preformatted' ? CodeBlock : ProseBlock;
  // On a phone a long press selects text, so a block can have only one of the two.
  const selectable = Platform.OS === 'web' || !onLongPress;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[styles.block, { maxWidth: size * MEASURE, paddingTop: joinsHidden ? 0 : space }]}
    >
      <View style={apart && [styles.hidden, { backgroundColor: panel }]}>
        {apart && !joinsHidden && <HiddenLabel />}
        <View {...viewDirection(direction)}>
          <Body
            block={block}
            marked={markUp(block, highlights)}
            size={size}
            direction={direction}
            current={highlights.find(([, , kind]) => kind === 'current')}
            text={{ colour: apart ? 'muted' : 'ink', selectable }}
          />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: {
    width: '100%',
    alignSelf: 'center',
    cursor: 'auto',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  hidden: { paddingHorizontal: 12, paddingBottom: 10 },
  label: { gap: 6, paddingTop: 10, paddingBottom: 4 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { type Span, SpannedText } from '../../components/SpannedText';
import {
  type ComparedLine,
  LINE_LABELS,
  type Piece,
  shownPieces,
} from '../../domain/comparison/changes';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ line: ComparedLine; isCurrent: boolean }>;

const ICONS: Readonly<Record<keyof typeof LINE_LABELS, IconName>> = {
  edited: 'pencil-outline',
  added: 'plus',
  removed: 'minus',
  movedAway: 'export',
  movedHere: 'import',
};

const spanOf = ({ kind, text }: Piece): Span =>
  kind === 'same' ? { text } : { text, look: kind, meaning: kind, testID: `change-${kind}` };

export const ChangedLine = memo(function ChangedLine({ line, isCurrent }: Props): ReactElement {
  const palette = usePalette();
  const { kind } = line;
  const isMoved = kind === 'movedAway' || kind === 'movedHere';
  const edge = kind === 'same' ? palette.ground : isCurrent ? palette.ink : palette.rule;
  return (
    <View
      style={[styles.line, { borderLeftColor: edge }]}
      testID={isMoved ? 'change-moved' : undefined}
    >
      {kind !== 'same' && (
        <View style={[layout.row, styles.label]}>
          <Icon name={ICONS[kind]} size={15} colour="muted" />
          <AppText kind="label" colour="muted" testID={isCurrent ? 'change-current' : undefined}>
            {LINE_LABELS[kind]}
          </AppText>
        </View>
      )}
      <SpannedText
        spans={shownPieces(line).map(spanOf)}
        colour={kind === 'same' || kind === 'movedAway' ? 'muted' : 'ink'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { borderLeftWidth: 3, paddingLeft: 10, paddingVertical: 6, gap: 2 },
  label: { gap: 4 },
});

import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { TapGuard } from './TapGuard';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  /** The name of what was removed. */
  removed: string;
  onUndo: () => void;
}>;

/** Stands beside a list after a removal. It has no timer, so a slow reader does not miss it. */
export function UndoBar({ removed, onUndo }: Props): ReactElement {
  const message = `Removed “${removed}”`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[layout.row, styles.bar, { backgroundColor: usePalette().panel }]}>
      <AppText colour="muted" numberOfLines={1} style={layout.fill}>
        {message}
      </AppText>
      <TapGuard layoutKey={removed}>
        <Button label="Undo" icon="undo" onPress={onUndo} testID="undo" />
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 12, paddingHorizontal: 14 } });

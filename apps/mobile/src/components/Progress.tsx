import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { TapGuard } from './TapGuard';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  label: string;
  /** From 0 to 1, where it is known. */
  fraction?: number;
  onCancel?: () => void;
  cancelTestID?: string;
}>;

export function Progress({ label, fraction, onCancel, cancelTestID }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <ActivityIndicator aria-label="Working" color={palette.brand} />
        <AppText style={layout.fill}>{label}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: palette.rule }]}>
        <View style={{ flex: fraction ?? 0, backgroundColor: palette.brand }} />
      </View>
      {onCancel && (
        <TapGuard>
          <Button label="Cancel" look="outline" onPress={onCancel} testID={cancelTestID} />
        </TapGuard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});

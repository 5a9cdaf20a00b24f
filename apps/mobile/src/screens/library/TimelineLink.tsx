import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { dimmed } from '../../components/Tappable';
import { groupDigits } from '../../support/display';
import { TOUCH_SIZE, typeStyles } from '../../theme/metrics';

type Props = Readonly<{ count: number; onPress?: () => void }>;

/** A screen reader cannot reach a control inside a row, so the row offers this as an action too. */
export function TimelineLink({ count, onPress }: Props): ReactElement {
  const label = (
    <AppText kind="label" colour={onPress ? 'brand' : 'muted'}>
      captured {groupDigits(count)}×
    </AppText>
  );
  if (!onPress) return label;
  return (
    <Pressable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && dimmed]}
      testID="row-timeline"
    >
      {label}
    </Pressable>
  );
}

/** Gives a thumb its room without making the row taller. */
const OVERHANG = (TOUCH_SIZE - typeStyles.label.lineHeight) / 2;

const styles = StyleSheet.create({
  target: { paddingVertical: OVERHANG, marginVertical: -OVERHANG },
});

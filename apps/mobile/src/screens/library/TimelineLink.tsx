import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { dimmed } from '../../components/Tappable';
import { groupDigits } from '../../support/display';
import { MARGIN, TOUCH_SIZE } from '../../theme/metrics';

type Props = Readonly<{ count: number; disabled: boolean; onPress: () => void }>;

/** The last line of a row whose address has other captures. */
export function TimelineLink({ count, disabled, onPress }: Props): ReactElement {
  const colour = disabled ? 'muted' : 'brand';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && dimmed]}
      testID="row-timeline"
    >
      <Icon name="history" size={15} colour={colour} />
      <AppText kind="label" colour={colour}>
        captured {groupDigits(count)}×
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: MARGIN,
    // Into the padding of the summary above.
    marginTop: -20,
  },
});

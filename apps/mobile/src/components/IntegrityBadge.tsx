import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Integrity, INTEGRITY_LABELS } from '../domain/capture/capture';
import { layout } from '../theme/metrics';
import { type Colour, usePalette } from '../theme/palette';

const LOOKS: Readonly<Record<Integrity, readonly [IconName, text: Colour, ground: Colour]>> = {
  intact: ['shield-check', 'brand', 'brandWash'],
  altered: ['shield-alert', 'alarm', 'alarmWash'],
  missing: ['file-question', 'caution', 'cautionWash'],
  unreadable: ['file-alert', 'alarm', 'alarmWash'],
  unverified: ['shield-outline', 'ink', 'rule'],
};

type Props = Readonly<{ integrity: Integrity; testID?: string }>;

export function IntegrityBadge({ integrity, testID }: Props): ReactElement {
  const [icon, colour, ground] = LOOKS[integrity];
  return (
    <View style={[layout.row, styles.badge, { backgroundColor: usePalette()[ground] }]}>
      <Icon name={icon} size={15} colour={colour} />
      <AppText kind="label" colour={colour} testID={testID}>
        {INTEGRITY_LABELS[integrity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    gap: 4,
    borderRadius: 999,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 3,
  },
});

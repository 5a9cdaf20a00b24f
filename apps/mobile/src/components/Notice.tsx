import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{ tone: 'alarm' | 'caution'; text: string; testID?: string }>;

export function Notice({ tone, text, testID }: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={tone === 'alarm' ? 'alert-circle-outline' : 'alert-outline'} colour={tone} />
      <AppText colour={tone} style={layout.fill} testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, borderRadius: 12, padding: 12 },
});

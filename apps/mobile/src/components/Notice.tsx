import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Glyph } from './Glyph';
import { Words } from './Words';

type Props = Readonly<{ tone: 'alarm' | 'caution'; text: string; testID?: string }>;

export function Notice({ tone, text, testID }: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Glyph name={tone === 'alarm' ? 'alert-circle-outline' : 'alert-outline'} colour={tone} />
      <Words colour={tone} style={layout.fill} testID={testID}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, borderRadius: 12, padding: 12 },
});

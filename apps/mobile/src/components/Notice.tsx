import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  tone: 'alarm' | 'caution';
  text: string;
  testID?: string;
  /** Buttons that answer the notice. */
  children?: ReactNode;
}>;

export function Notice({ tone, text, testID, children }: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={tone === 'alarm' ? 'alert-circle-outline' : 'alert-outline'} colour={tone} />
      <View style={layout.fill}>
        <AppText colour={tone} testID={testID}>
          {text}
        </AppText>
        {Boolean(children) && <View style={[layout.wrap, styles.actions]}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, borderRadius: 12, padding: 12 },
  actions: { columnGap: 20, marginBottom: -10 },
});

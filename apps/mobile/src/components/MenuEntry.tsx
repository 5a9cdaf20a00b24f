import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

export type MenuItem = Readonly<{
  label: string;
  icon: IconName;
  testID: string;
  destructive?: boolean;
  /** Draws a rule above the item, to set it apart from those before it. */
  startsGroup?: boolean;
  run: () => void;
}>;

type Props = Readonly<{ item: MenuItem; shape: 'row' | 'tile'; onPress: () => void }>;

export function MenuEntry({ item, shape, onPress }: Props): ReactElement {
  const { ground, rule } = usePalette();
  const colour = item.destructive ? 'alarm' : 'ink';
  return (
    <Tappable
      aria-label={item.label}
      testID={item.testID}
      onPress={onPress}
      style={[
        layout.row,
        styles[shape],
        shape === 'tile' && { backgroundColor: ground },
        item.startsGroup && { borderTopWidth: 1, borderTopColor: rule },
      ]}
    >
      <Icon name={item.icon} size={22} colour={colour} />
      <AppText kind={shape === 'tile' ? 'label' : 'strong'} colour={colour} style={layout.fill}>
        {item.label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: 12 },
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 52, borderRadius: 12, paddingHorizontal: 12 },
});

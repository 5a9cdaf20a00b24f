import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { layout } from '../theme/metrics';

type Props = Readonly<{
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}>;

/** A switch whose whole row can be tapped. */
export function Toggle({ label, detail, value, onChange, ...rest }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
      {...rest}
    >
      <View style={[layout.fill, styles.text]}>
        <AppText kind="strong">{label}</AppText>
        {detail !== undefined && (
          <AppText kind="detail" colour="muted">
            {detail}
          </AppText>
        )}
      </View>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={48}
        colour={value ? 'brand' : 'muted'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: 4 } });

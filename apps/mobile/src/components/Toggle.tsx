import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/metrics';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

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
        <Words kind="strong">{label}</Words>
        {detail !== undefined && (
          <Words kind="detail" colour="muted">
            {detail}
          </Words>
        )}
      </View>
      <Glyph
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={48}
        colour={value ? 'brand' : 'muted'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: 4 } });

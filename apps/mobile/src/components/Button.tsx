import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  look?: 'brand' | 'alarm' | 'outline';
  icon?: IconName;
  /** Shows the icon alone. The label is still its accessible name. */
  iconOnly?: boolean;
  disabled?: boolean;
  testID?: string;
}>;

export function Button({ label, look, icon, iconOnly, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const filled = look === 'brand' || look === 'alarm';
  const colour = filled ? 'ground' : iconOnly || look ? 'ink' : 'brand';
  return (
    <Tappable
      aria-label={label}
      style={[
        layout.row,
        styles.pill,
        !iconOnly && look && styles.labelled,
        filled && { backgroundColor: palette[look] },
        look === 'outline' && { borderWidth: 1, borderColor: palette.outline },
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={iconOnly ? 24 : 18} colour={colour} />}
      {!iconOnly && (
        <AppText kind="strong" colour={colour} style={[layout.shrink, layout.centred]}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 999, gap: 6, maxWidth: '100%' },
  labelled: { paddingHorizontal: 18, paddingVertical: 10 },
});

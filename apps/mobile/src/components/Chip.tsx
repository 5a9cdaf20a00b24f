import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { layout, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  /** Makes the chip one of several choices. */
  selected?: boolean;
  /** Colours the chip as a selected one is coloured. */
  emphasised?: boolean;
  icon?: IconName;
  'aria-label'?: string;
  testID?: string;
}>;

/** An outlined chip, inside a full-size touch target. */
export function Chip({
  label,
  selected,
  emphasised = selected,
  icon,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const colour = emphasised ? 'brand' : 'ink';
  const shown = selected ? 'check' : icon;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      style={styles.target}
      {...rest}
    >
      <View
        style={[
          layout.row,
          styles.chip,
          { borderColor: emphasised ? palette.brand : palette.outline },
          emphasised && { backgroundColor: palette.brandWash },
        ]}
      >
        {shown && <Icon name={shown} size={16} colour={colour} />}
        <AppText kind="label" colour={colour} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: { gap: 4, borderWidth: 1, borderRadius: RADIUS, paddingHorizontal: 12, paddingVertical: 6 },
});

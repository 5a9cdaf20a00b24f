import { type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { IgnoresTaps } from './TapGuard';
import { TOUCH_SIZE } from '../theme/metrics';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A control that is large enough for a thumb and shows that it was pressed. */
export function Tappable({ style, disabled, ...rest }: Props): ReactElement {
  const ignoresTaps = useContext(IgnoresTaps);
  return (
    <Pressable
      role="button"
      disabled={disabled || ignoresTaps}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && dimmed]}
      {...rest}
    />
  );
}

export const dimmed = { opacity: 0.5 } as const;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

/** Holds a screen's main action below its list, and rides up on the keyboard. */
export function Footer({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const { ground, rule } = usePalette();
  const colours = { backgroundColor: ground, borderTopColor: rule };
  // The keyboard covers the home bar, so the room left for that is not needed while it is open.
  const offset = { opened: useSafeAreaInsets().bottom };
  return (
    <KeyboardStickyView offset={offset} style={[layout.padded, layout.stack, styles.foot, colours]}>
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ foot: { borderTopWidth: 1 } });

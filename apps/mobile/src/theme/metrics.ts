import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { StyleSheet } from 'react-native';

export const MARGIN = 16;
export const RADIUS = 16;
export const TOUCH_SIZE = 44;
export const MAX_WIDTH = 720;

export const FONTS = { JetBrainsMono_400Regular, ...MaterialCommunityIcons.font };

export const typeStyles = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  // Ligatures would show "<!--" or "!=" as something other than the characters stored.
  mono: {
    fontSize: 13,
    lineHeight: 19,
    fontFamily: 'JetBrainsMono_400Regular',
    fontVariant: ['no-contextual', 'no-common-ligatures'],
  },
});

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  /** A chip's touch target is taller than the chip, which is gap enough between rows. */
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  tight: { gap: 2 },
  stack: { gap: 12 },
  padded: { padding: MARGIN },
  inset: { paddingHorizontal: MARGIN },
  centred: { textAlign: 'center' },
});

import { Platform, type TextStyle } from 'react-native';

import { MARGIN, MAX_WIDTH, typeStyles } from './metrics';

/** The system's own serif, so that every script has a face and nothing is bundled for it. */
const SERIF = Platform.select({
  ios: 'ui-serif',
  android: 'serif',
  default: 'ui-serif, Charter, "Noto Serif", Georgia, serif',
});

const HEADING_SCALES = [1.55, 1.28, 1.12];

/** The longest line, in ems: about 70 letters. */
export const MEASURE = 36;
/** The mean width of a letter, in ems. */
export const LETTER_WIDTH = { prose: 0.5, table: 0.6, code: 0.6 } as const;

export const PAGE_MARGIN = MARGIN + 4;

/** The width of a line of text on a screen, in points. */
export const lineLength = (screenWidth: number, size: number): number =>
  Math.min(Math.min(screenWidth, MAX_WIDTH) - 2 * PAGE_MARGIN, size * MEASURE);

export type Face = TextStyle & Readonly<{ fontSize: number; lineHeight: number }>;

function scaled(size: number, scale: number, leading: number): Face {
  const fontSize = Math.round(size * scale);
  return { fontSize, lineHeight: Math.round(fontSize * leading) };
}

/** The faces of a page's text, at the size that the reader chose. */
export const faces = {
  prose: (size: number): Face => ({ ...scaled(size, 1, 1.6), fontFamily: SERIF }),
  heading: (size: number, level: number): Face => ({
    ...scaled(size, HEADING_SCALES[level - 1] ?? 1, 1.25),
    fontWeight: '700',
  }),
  table: (size: number): Face => ({ ...scaled(size, 0.86, 1.4), fontVariant: ['tabular-nums'] }),
  code: (size: number): Face => ({ ...typeStyles.mono, ...scaled(size, 0.78, 1.55) }),
};

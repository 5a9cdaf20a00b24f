import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const light = {
  ground: '#faf9f6',
  panel: '#f0eee9',
  ink: '#1d1c1a',
  muted: '#605d57',
  rule: '#dedbd4',
  outline: '#8c8880',
  brand: '#066a4b',
  brandWash: '#d9ece3',
  alarm: '#b3261e',
  alarmWash: '#fae2df',
  caution: '#7d4e00',
  cautionWash: '#f9ebcb',
  highlight: '#f7dd8b',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Palette = Readonly<typeof light>;
export type Colour = keyof Palette;
/** The colours that have a wash to stand on. */
export type Tone = 'brand' | 'caution' | 'alarm';

const dark: Palette = {
  ground: '#131312',
  panel: '#242321',
  ink: '#eceae6',
  muted: '#aaa69f',
  rule: '#373532',
  outline: '#7a766f',
  brand: '#52d3a2',
  brandWash: '#173a2d',
  alarm: '#ff9a8f',
  alarmWash: '#46201c',
  caution: '#f0bd62',
  cautionWash: '#3b2d10',
  highlight: '#5f4b0e',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

// Chromium drops the event for a change if the scheme is read just before it, as `useColorScheme`
// does at every drawing. So the scheme is read once, and then taken only from the events.
let isDark = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({ colorScheme }) => (isDark = colorScheme === 'dark'));

function watchScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export const useIsDark = (): boolean => useSyncExternalStore(watchScheme, () => isDark);

export const usePalette = (): Palette => (useIsDark() ? dark : light);

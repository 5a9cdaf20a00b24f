import type { ReactElement } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

import { AppText } from './AppText';
import { type Colour, type Palette, usePalette } from '../theme/palette';

type Look = 'added' | 'removed' | 'differs' | 'omitted' | 'context';

/** `meaning` is what a screen reader says before the text, in place of its look. */
export type Span = Readonly<{ text: string; look?: Look; meaning?: string; testID?: string }>;

type Props = Readonly<{ spans: readonly Span[]; colour?: Colour; testID?: string }>;

/** Each look has a line or a slant of its own, so none rests on colour alone. */
const looksIn = (palette: Palette): Readonly<Record<Look, TextStyle>> => ({
  added: {
    color: palette.ink,
    backgroundColor: palette.brandWash,
    textDecorationLine: 'underline',
  },
  removed: {
    color: palette.alarm,
    backgroundColor: palette.alarmWash,
    textDecorationLine: 'line-through',
  },
  differs: {
    color: palette.alarm,
    backgroundColor: palette.alarmWash,
    textDecorationLine: 'underline',
    fontWeight: '700',
  },
  omitted: { color: palette.caution, backgroundColor: palette.cautionWash, fontStyle: 'italic' },
  context: { color: palette.muted },
});

const WEB_ROLES = { added: 'insertion', removed: 'deletion', differs: 'mark', omitted: 'emphasis' };

/** A browser's screen reader knows such spans by their role. A phone's reads one label for all. */
const isWeb = Platform.OS === 'web';
const roleOf = (look: Look): object =>
  isWeb && look !== 'context' ? { role: WEB_ROLES[look] } : {};
const spoken = ({ text, meaning }: Span): string => (meaning ? ` (${meaning}: ${text}) ` : text);

/** A paragraph in which some words are marked as differing from another text. */
export function SpannedText({ spans, colour, testID }: Props): ReactElement {
  const looks = looksIn(usePalette());
  return (
    <AppText
      colour={colour}
      testID={testID}
      aria-label={isWeb ? undefined : spans.map(spoken).join('')}
    >
      {spans.map(({ text, look, testID: spanID }, index) =>
        look ? (
          <Text key={index} style={looks[look]} testID={spanID} {...roleOf(look)}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import type { Quotable } from '../../domain/quotation/selection';
import { directionOf } from '../../domain/reading/script';
import { usePalette } from '../../theme/palette';
import { viewDirection } from '../reading/direction';

/** `ends` holds the words that were tapped: none, the first, or the first and the last. */
type Props = Readonly<{
  quotable: Quotable;
  ends: readonly number[];
  onTap: (word: number) => void;
}>;

type WordProps = Pick<Props, 'onTap'> &
  Readonly<{ text: string; index: number; isChosen: boolean }>;

const Word = memo(function Word({ text, index, isChosen, onTap }: WordProps): ReactElement {
  const { highlight, ink } = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onTap(index)}
      style={[styles.word, isChosen && { backgroundColor: highlight, borderBottomColor: ink }]}
      testID="quote-word"
    >
      <AppText style={styles.text}>{text}</AppText>
    </Tappable>
  );
});

/** A paragraph whose words are buttons, since a phone's `Text` reports no selection. */
export function WordPicker({ quotable: { text, words }, ends, onTap }: Props): ReactElement {
  const [first, last] = [Math.min(...ends), Math.max(...ends)];
  return (
    <View {...viewDirection(directionOf(text))}>
      <View style={styles.words}>
        {words.map((range, index) => (
          <Word
            key={index}
            index={index}
            text={text.slice(...range)}
            isChosen={index >= first && index <= last}
            onTap={onTap}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  word: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  text: { fontSize: 17, lineHeight: 23, textAlign: 'center' },
});

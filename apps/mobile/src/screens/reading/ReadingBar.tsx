import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_SIZE } from '../../application/preferences';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Tappable } from '../../components/Tappable';
import { type TextView, VIEWS } from '../../domain/extraction/blocks';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{
  view: TextView;
  onView: (view: TextView) => void;
  size: number;
  onSize: (size: number) => void;
  onFind: () => void;
}>;

const VIEW_LABELS = { article: 'Article', whole: 'Whole page' };

export function ReadingBar({ view, onView, size, onSize, onFind }: Props): ReactElement {
  const { brand } = usePalette();

  function sizeButton(step: 1 | -1): ReactElement {
    const next = TEXT_SIZE.choices[TEXT_SIZE.choices.indexOf(size) + step];
    return (
      <Button
        label={step > 0 ? 'Larger text' : 'Smaller text'}
        icon={step > 0 ? 'format-font-size-increase' : 'format-font-size-decrease'}
        iconOnly
        disabled={!next}
        onPress={() => next && onSize(next)}
        testID={step > 0 ? 'text-larger' : 'text-smaller'}
      />
    );
  }

  return (
    <View style={[layout.row, styles.bar]}>
      <View role="radiogroup" aria-label="View" style={[layout.fill, layout.wrap, styles.views]}>
        {VIEWS.map((each) => (
          <Tappable
            key={each}
            role="radio"
            aria-checked={each === view}
            onPress={() => onView(each)}
            testID={`view-${each}`}
          >
            <View
              style={[styles.choice, { borderBottomColor: each === view ? brand : 'transparent' }]}
            >
              <AppText kind="strong" colour={each === view ? 'ink' : 'muted'}>
                {VIEW_LABELS[each]}
              </AppText>
            </View>
          </Tappable>
        ))}
      </View>
      {sizeButton(-1)}
      {sizeButton(1)}
      <Button label="Find in page" icon="magnify" iconOnly onPress={onFind} testID="find-open" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingStart: 16, paddingEnd: 6 },
  views: { columnGap: 18, rowGap: 0 },
  choice: { borderBottomWidth: 2, paddingVertical: 5 },
});

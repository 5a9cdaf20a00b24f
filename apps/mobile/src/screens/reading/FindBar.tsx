import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Find } from './useFind';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import { outOf } from '../../support/display';
import { messageOf } from '../../support/errors';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ find: Find; onShowWhole: () => void }>;

function countText({ matches, index, isCut }: Find): string {
  if (!matches) return '';
  if (matches.length === 0) return 'No matches';
  return `${outOf(index + 1, matches.length)}${isCut ? '+' : ''}`;
}

export function FindBar({ find, onShowWhole }: Props): ReactElement {
  const { typed, matches, wholeCount, step } = find;
  const hasNone = !matches?.length;
  return (
    <View style={styles.bar}>
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>
          <Field
            label="Find in page"
            hideLabel
            placeholder="Find"
            value={typed ?? ''}
            onChangeText={find.type}
            onSubmitEditing={() => step(1)}
            // A Library hit comes with its words, and a keyboard would only cover the passage.
            autoFocus={typed === ''}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="search"
            error={find.error ? messageOf(find.error) : null}
            {...verbatim}
            testID="find-input"
          />
        </View>
        <AppText
          kind="detail"
          colour="muted"
          aria-live="polite"
          style={styles.count}
          testID="find-count"
        >
          {countText(find)}
        </AppText>
        <Button
          label="Previous match"
          icon="chevron-up"
          iconOnly
          disabled={hasNone}
          onPress={() => step(-1)}
          testID="find-previous"
        />
        <Button
          label="Next match"
          icon="chevron-down"
          iconOnly
          disabled={hasNone}
          onPress={() => step(1)}
          testID="find-next"
        />
        <Button label="Close Find" icon="close" iconOnly onPress={find.close} testID="find-close" />
      </View>
      {hasNone && wholeCount > 0 && (
        <View style={layout.row}>
          <Button
            label="Show it in Whole page"
            icon="arrow-right"
            onPress={onShowWhole}
            testID="find-in-whole"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: 16, paddingEnd: 6, paddingBottom: 6 },
  controls: { gap: 0 },
  count: { maxWidth: 68, paddingStart: 8, textAlign: 'center' },
});

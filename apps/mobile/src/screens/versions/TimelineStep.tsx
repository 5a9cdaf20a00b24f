import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { comparisonKey } from './useVersions';
import { VERDICT_LOOKS } from './verdictLooks';
import { compareCaptures } from '../../application/versions/compareCaptures';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { notCompared, VERDICT_LABELS } from '../../domain/comparison/verdict';
import type { ListedCapture } from '../../domain/search/listing';
import type { StackNavigation } from '../../navigation/routes';
import { messageOf } from '../../support/errors';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { FIXED, useRead } from '../shared/reads';

type Props = Readonly<Record<'earlier' | 'later', ListedCapture>>;

/** Stands between two captures and says how they differ. It leads to the changes. */
export function TimelineStep({ earlier, later }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const pair = { earlierId: earlier.id, laterId: later.id };
  const { data, error } = useRead(
    [FIXED, 'verdict', comparisonKey(earlier, later), earlier.integrity, later.integrity],
    async (archive, signal) => (await compareCaptures(archive, pair, signal)).verdict
  );
  const verdict = error ? notCompared(messageOf(error)) : data;
  const [icon, colour] = verdict ? VERDICT_LOOKS[verdict.kind] : (['timer-sand', 'muted'] as const);
  return (
    <Tappable
      onPress={() => navigation.push('Compare', { id: later.id, otherId: earlier.id })}
      style={[layout.row, styles.step, { borderColor: usePalette().outline }]}
      testID="timeline-step"
    >
      <Icon name={icon} colour={colour} />
      <View style={layout.fill}>
        <AppText kind="strong" colour={colour}>
          {verdict ? VERDICT_LABELS[verdict.kind] : 'Comparing…'}
        </AppText>
        <AppText kind="detail" colour="muted">
          {verdict?.detail ?? ' '}
        </AppText>
      </View>
      <Icon name="chevron-right" colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  step: {
    marginLeft: 24,
    marginBottom: 10,
    paddingLeft: 12,
    paddingVertical: 6,
    borderLeftWidth: 2,
  },
});

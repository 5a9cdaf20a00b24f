import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resumeList, retryFailures } from '../../application/lists/captureLists';
import { exportList } from '../../application/lists/exportList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TapGuard } from '../../components/TapGuard';
import { caselessName } from '../../domain/capture/tags';
import { type CaptureList, rowsIn, savedCaptures, STOPPED } from '../../domain/lists/captureList';
import { describeList } from '../../domain/lists/wording';
import type { StackNavigation } from '../../navigation/routes';
import { countOf } from '../../support/display';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { useExport } from '../shared/useExport';

function describeTag(list: CaptureList, tag: string): string {
  const without = savedCaptures(list).filter(
    ({ tags }) => !tags.some((name) => caselessName(name) === caselessName(tag))
  );
  return `Tag: ${tag}${without.length > 0 ? `, not on ${countOf(without.length, 'capture')}` : ''}`;
}

/** How a list that is not running stands, and what can be done with it. */
export function ListSummary({ list }: Readonly<{ list: CaptureList }>): ReactElement {
  const archive = useArchive();
  const navigation = useNavigation<StackNavigation>();
  const csv = useExport();
  const ids = savedCaptures(list).map(({ id }) => id);
  const wasInterrupted = rowsIn(list, ['interrupted']).length > 0;
  return (
    <View style={layout.stack}>
      <AppText
        kind="heading"
        aria-live="polite"
        testID={wasInterrupted ? 'list-interrupted' : 'list-summary'}
      >
        {describeList(list)}
      </AppText>
      {wasInterrupted && (
        <AppText colour="muted">
          The app closed before this list was done. Nothing is requested until you resume it.
        </AppText>
      )}
      {list.tag !== null && <AppText colour="muted">{describeTag(list, list.tag)}</AppText>}
      <TapGuard>
        <View style={[layout.wrap, styles.buttons]}>
          {rowsIn(list, STOPPED).length > 0 && (
            <Button
              label="Resume"
              look="brand"
              onPress={() => void resumeList(archive, list.id)}
              testID="list-resume"
            />
          )}
          {rowsIn(list, ['failed']).length > 0 && (
            <Button
              label="Retry failures"
              look="outline"
              onPress={() => void retryFailures(archive, list.id)}
              testID="list-retry"
            />
          )}
          {ids.length > 0 && (
            <Button
              label="Evidence package"
              look="outline"
              onPress={() =>
                navigation.navigate('Package', { scope: { listing: { sort: 'oldest', ids } } })
              }
              testID="list-package"
            />
          )}
          <Button
            label="Export CSV"
            look="outline"
            disabled={csv.running}
            onPress={() => csv.start(() => exportList(archive, list.id))}
            testID="list-csv"
          />
        </View>
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { rowGap: 8 } });

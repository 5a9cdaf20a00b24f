import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawDistanceFor } from './AddressCard';
import { OtherLists } from './ListBanner';
import { ListSummary } from './ListSummary';
import { OutcomeRow } from './OutcomeRow';
import { useLists } from './useLists';
import {
  answerRow,
  cancelList,
  dismissList,
  refreshLists,
  tryHttps,
} from '../../application/lists/captureLists';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Frame } from '../../components/Frame';
import { Panel } from '../../components/Panel';
import { Progress } from '../../components/Progress';
import { Rows } from '../../components/Rows';
import { TapGuard } from '../../components/TapGuard';
import { isRunning, type Row, rowsIn, UNDER_WAY } from '../../domain/lists/captureList';
import { describeList } from '../../domain/lists/wording';
import type { StackProps } from '../../navigation/routes';
import { messageOf } from '../../support/errors';
import { MARGIN } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

const DISMISS = {
  title: 'Dismiss this list?',
  message:
    'Its outcomes and any pages that wait for an answer will be erased. Saved captures stay in the Library.',
  confirm: 'Dismiss',
  destructive: true,
};

export function CaptureListScreen({ navigation, route }: StackProps<'CaptureList'>): ReactElement {
  const { id } = route.params;
  const archive = useArchive();
  const ask = useAsk();
  const dismissing = useJob('The list was not erased');
  const { lists, ...read } = useLists();
  const list = lists?.find((each) => each.id === id);
  // A row that has been answered shrinks, and brings the next one's buttons under the finger.
  const [answers, setAnswers] = useState(0);
  // A caution may have been dismissed on another screen. If this read fails, the rows stay as they are.
  useFocusEffect(useCallback(() => void refreshLists(archive).catch(() => undefined), [archive]));

  // It stays the same function, so that a running list draws only the rows that change.
  const renderRow = useCallback(
    (row: Row): ReactElement => {
      function answer(work: Promise<void>): void {
        setAnswers((count) => count + 1);
        work.catch((error: unknown) =>
          ask({ title: 'The page was not saved', message: messageOf(error) })
        );
      }
      return (
        <OutcomeRow
          row={row}
          onOpen={(captureId) => navigation.navigate('Detail', { id: captureId })}
          onAnswer={(save) => answer(answerRow(archive, id, row.key, save))}
          onTryHttps={() => answer(tryHttps(archive, id, row.key))}
        />
      );
    },
    [archive, ask, id, navigation]
  );

  function dismiss(): void {
    dismissing.start(async () => {
      if ((await ask(DISMISS)) !== 'confirm') return;
      await dismissList(archive, id);
      navigation.goBack();
    });
  }

  const header = list && (
    <>
      <Panel style={styles.header}>
        {isRunning(list) ? (
          <Progress
            label={describeList(list)}
            fraction={1 - rowsIn(list, UNDER_WAY).length / list.rows.length}
            onCancel={() => void cancelList(archive, id)}
            cancelTestID="list-cancel"
          />
        ) : (
          <ListSummary list={list} />
        )}
      </Panel>
      <OtherLists except={id} />
    </>
  );

  return (
    <Frame
      title="List"
      actions={
        list && (
          <View style={styles.dismiss}>
            <Button label="Dismiss list" onPress={dismiss} testID="list-dismiss" />
          </View>
        )
      }
    >
      <TapGuard layoutKey={answers}>
        <Rows
          source={{ ...read, rows: lists && (list?.rows ?? []) }}
          keyExtractor={({ key }) => key}
          renderRow={renderRow}
          header={header}
          drawDistance={drawDistanceFor(list?.rows ?? [])}
        />
      </TapGuard>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: MARGIN },
  dismiss: { paddingRight: 10 },
});

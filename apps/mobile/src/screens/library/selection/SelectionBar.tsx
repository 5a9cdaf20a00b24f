import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Selection } from './useSelection';
import { useSelectionJobs } from './useSelectionJobs';
import { AppText } from '../../../components/AppText';
import { Footer } from '../../../components/Footer';
import { Icon, type IconName } from '../../../components/Icon';
import { Progress } from '../../../components/Progress';
import { TapGuard } from '../../../components/TapGuard';
import { Tappable } from '../../../components/Tappable';
import type { Sort } from '../../../domain/search/listing';
import type { HomeProps } from '../../../navigation/routes';
import { outOf } from '../../../support/display';
import { layout } from '../../../theme/metrics';
import { ExportMenu } from '../ExportMenu';

type ActionProps = Readonly<{ label: string; icon: IconName; onPress: () => void }>;

function Action({ label, icon, onPress }: ActionProps): ReactElement {
  const colour = label === 'Delete' ? 'alarm' : 'ink';
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[layout.fill, styles.action]}
      testID={`selection-${label.toLowerCase()}`}
    >
      <Icon name={icon} size={24} colour={colour} />
      <AppText kind="label" colour={colour} numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

type Props = Readonly<{ selection: Selection; sort: Sort }>;

/** What can be done with the ticked captures. It stands in the place of the tab bar. */
export function SelectionBar({ selection, sort }: Props): ReactElement {
  const navigation = useNavigation<HomeProps<'Library'>['navigation']>();
  const { running, verify, askToDelete } = useSelectionJobs(selection);
  const [exporting, setExporting] = useState(false);

  if (running) {
    const { done, total } = running.job.progress ?? { done: 0, total: selection.ids.size };
    return (
      <Footer>
        <Progress
          label={`${running.verb} ${outOf(done, total)}`}
          fraction={done / total}
          onCancel={running.job.cancel}
          cancelTestID="selection-cancel"
        />
      </Footer>
    );
  }
  const tag = (): void => navigation.navigate('AddTag', { ids: [...selection.ids] });
  return (
    <Footer>
      <TapGuard>
        <View style={styles.actions}>
          <Action label="Tag" icon="tag-outline" onPress={tag} />
          <Action label="Verify" icon="shield-check-outline" onPress={verify} />
          <Action label="Export" icon="export-variant" onPress={() => setExporting(true)} />
          <Action label="Delete" icon="delete-outline" onPress={askToDelete} />
        </View>
      </TapGuard>
      {exporting && (
        <ExportMenu
          listing={{ sort, ids: [...selection.ids] }}
          onClosed={() => setExporting(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -10 },
  action: { alignItems: 'center', gap: 2 },
});

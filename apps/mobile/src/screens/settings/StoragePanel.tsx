import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listLooseFiles } from '../../application/storage/looseFiles';
import { measureSpace, type SpaceUse } from '../../application/storage/spaceUsed';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/Panel';
import type { StackNavigation } from '../../navigation/routes';
import { countOf, groupDigits, shortSize } from '../../support/display';
import { layout } from '../../theme/metrics';
import { FIXED, useRead } from '../shared/reads';

const USES: Readonly<Record<SpaceUse, string>> = {
  pages: 'Pages',
  records: 'Receipts, notes and history',
  databases: 'Text, lists and search',
  reserve: 'Reserve for a full device',
  other: 'Exports and other files',
};

const exactSize = (bytes: number): string =>
  countOf(bytes, 'byte') + (bytes < 1024 ? '' : ` (${shortSize(bytes)})`);

type Props = Readonly<{ captureCount: number; byteCount: number }>;

export function StoragePanel({ captureCount, byteCount }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  // Both reads walk every file, so they are made at each visit and not at each change.
  const visit = [useIsFocused(), captureCount];
  const space = useRead([FIXED, 'space', ...visit], measureSpace).data;
  const loose = useRead([FIXED, 'loose', ...visit], listLooseFiles).data ?? [];
  const uses = space ? (Object.entries(space) as [SpaceUse, number][]) : [];
  const total = uses.reduce((sum, [, bytes]) => sum + bytes, 0);
  return (
    <Panel heading="Storage">
      <View style={[layout.wrap, styles.totals]}>
        <Fact label="Captures" text={groupDigits(captureCount)} testID="total-captures" />
        {space && <Fact label="Space used" text={shortSize(total)} testID="storage-total" />}
      </View>
      <View style={layout.tight}>
        {uses.map(
          ([use, bytes]) =>
            bytes > 0 && (
              <View key={use} style={layout.row}>
                <AppText kind="detail" colour="muted" style={layout.fill}>
                  {USES[use]}
                </AppText>
                <AppText kind="detail" colour="muted">
                  {shortSize(bytes)}
                </AppText>
              </View>
            )
        )}
      </View>
      <Fact label="Size of all pages" text={exactSize(byteCount)} testID="total-bytes" />
      {loose.length > 0 && (
        <Button
          label={countOf(loose.length, 'loose file')}
          icon="file-alert-outline"
          look="outline"
          onPress={() => navigation.navigate('LooseFiles')}
          testID="loose-files"
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ totals: { columnGap: 32 } });

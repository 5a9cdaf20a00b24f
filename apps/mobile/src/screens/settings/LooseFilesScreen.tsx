import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  deleteLooseFile,
  exportLooseFile,
  listLooseFiles,
  type LooseFile,
} from '../../application/storage/looseFiles';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import { shortSize } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useArchive } from '../shared/archiveContext';
import { LIVE, useRead } from '../shared/reads';
import { useExport } from '../shared/useExport';
import { useJob } from '../shared/useJob';

function LooseFileRow({ file }: Readonly<{ file: LooseFile }>): ReactElement {
  const archive = useArchive();
  const ask = useAsk();
  const exporting = useExport();
  const deleting = useJob('The file was not deleted');

  async function confirmAndDelete(): Promise<void> {
    const answer = await ask({
      title: 'Delete this file?',
      message: `${file.name} will be removed from this device. This cannot be undone.`,
      confirm: 'Delete',
      destructive: true,
    });
    if (answer === 'confirm') await deleteLooseFile(archive, file);
  }

  return (
    <View
      style={[layout.row, styles.file, { borderTopColor: usePalette().rule }]}
      testID="loose-row"
    >
      <View style={[layout.fill, layout.tight]}>
        <AppText kind="mono">{file.name}</AppText>
        <AppText kind="detail" colour="muted">
          {shortSize(file.byteCount)}
        </AppText>
      </View>
      <Button
        label={`Export ${file.name}`}
        icon="export-variant"
        iconOnly
        onPress={() => exporting.start(() => exportLooseFile(archive, file))}
        testID="loose-export"
      />
      <Button
        label={`Delete ${file.name}`}
        icon="delete-outline"
        iconOnly
        onPress={() => deleting.start(confirmAndDelete)}
        testID="loose-delete"
      />
    </View>
  );
}

export function LooseFilesScreen(): ReactElement {
  const { data: rows, error, refetch } = useRead([LIVE, 'loose'], listLooseFiles);
  const header = (
    <AppText colour="muted" style={styles.about}>
      These belong to no capture: pages that have lost their receipt, and damaged or altered files
      that were replaced. They stay until you delete them.
    </AppText>
  );
  return (
    <Frame title="Loose files">
      <Rows
        source={{ rows, error, refetch }}
        header={rows?.length ? header : undefined}
        keyExtractor={(file) => file.path}
        renderRow={(file) => <LooseFileRow file={file} />}
        empty={
          <Empty
            icon="check-circle-outline"
            title="No loose files"
            text="Every file belongs to a capture."
          />
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  about: { paddingBottom: 14 },
  file: { paddingVertical: 8, borderTopWidth: 1 },
});

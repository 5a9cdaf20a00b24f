import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Archive } from '../../application/archive';
import { openArchive } from '../../application/storage/openArchive';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Loading, Empty } from '../../components/States';
import { layout } from '../../theme/metrics';
import { ArchiveContext } from '../shared/archiveContext';
import { createReadCache, refreshLiveReads } from '../shared/reads';

/** Opens the archive and shows its children, or says why it cannot be opened. */
export function ArchiveGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const [cache] = useState(createReadCache);
  const [{ moved, toMove }, setMigration] = useState({ moved: 0, toMove: 0 });
  const open = (): Promise<Archive> =>
    openArchive(
      () => void refreshLiveReads(cache),
      (done, total) => setMigration({ moved: done, toMove: total })
    );
  const opening = useQuery({ queryKey: ['archive'], queryFn: open }, cache);
  if (opening.data) {
    return (
      <QueryClientProvider client={cache}>
        <ArchiveContext value={opening.data}>{children}</ArchiveContext>
      </QueryClientProvider>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {opening.error ? (
        <Empty
          icon="database-alert-outline"
          title="Your archive could not be opened"
          text={opening.error.message}
        >
          <AppText style={layout.centred}>
            Your saved pages have not been touched. Removing the app would delete them.
          </AppText>
          <Button label="Try again" look="outline" onPress={() => opening.refetch()} />
        </Empty>
      ) : toMove > 0 ? (
        <Empty
          icon="database-sync-outline"
          title="Updating your archive"
          text="This happens once. If you close the app, it goes on from there at the next launch."
        >
          <AppText>{`${moved.toLocaleString()} of ${toMove.toLocaleString()}`}</AppText>
        </Empty>
      ) : (
        <Loading read={opening} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });

import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { openArchive } from '../../application/openArchive';
import { Button } from '../../components/Button';
import { Awaiting, Empty } from '../../components/States';
import { Words } from '../../components/Words';
import { layout } from '../../theme/metrics';
import { ArchiveContext } from '../shared/archiveContext';
import { createReadCache, refreshLiveReads } from '../shared/reads';

/** Opens the archive and shows its children, or says why it cannot be opened. */
export function ArchiveGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const [cache] = useState(createReadCache);
  const opening = useQuery(
    { queryKey: ['archive'], queryFn: () => openArchive(() => void refreshLiveReads(cache)) },
    cache
  );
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
          <Words style={layout.centred}>
            Your saved pages have not been touched. Removing the app would delete them.
          </Words>
          <Button label="Try again" look="outline" onPress={() => opening.refetch()} />
        </Empty>
      ) : (
        <Awaiting read={opening} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });

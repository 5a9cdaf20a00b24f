import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NotOpened } from './NotOpened';
import { RecoveryContext, useRecoveries } from './RecoveryNotice';
import { Repairing } from './Repairing';
import type { Archive, Repair } from '../../application/archive';
import { keepingAwake } from '../../application/keepAwake';
import { openArchive } from '../../application/storage/openArchive';
import { Loading } from '../../components/States';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { ArchiveContext } from '../shared/archiveContext';
import { createReadCache, refreshLiveReads } from '../shared/reads';

/** The first screen is drawn before the background work starts. */
const UPKEEP_DELAY_MS = 500;

/** Opens the archive and shows its children, but not while it is being updated or rebuilt. */
export function ArchiveGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const [cache] = useState(createReadCache);
  const [repair, onRepairing] = useState<Repair | null>(null);
  const recoveries = useRecoveries();
  const { ground } = usePalette();
  const open = (): Promise<Archive> =>
    keepingAwake(() =>
      openArchive({
        onChange: (change) => void refreshLiveReads(cache, change),
        onRepairing,
        onRecovered: recoveries.add,
      })
    ).finally(() => onRepairing(null));
  const opening = useQuery({ queryKey: ['archive'], queryFn: open }, cache);
  const { data: archive, error } = opening;

  useEffect(() => {
    const timer = archive && setTimeout(archive.catchUp, UPKEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [archive]);

  return (
    <>
      {archive && (
        <QueryClientProvider client={cache}>
          <ArchiveContext value={archive}>
            <RecoveryContext value={recoveries}>
              <View style={layout.fill} aria-hidden={repair !== null}>
                {children}
              </View>
            </RecoveryContext>
          </ArchiveContext>
        </QueryClientProvider>
      )}
      {(!archive || repair) && (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
          contentContainerStyle={styles.centre}
        >
          {repair ? (
            <Repairing {...repair} />
          ) : error ? (
            <NotOpened reason={error.message} onRetry={() => opening.refetch()} />
          ) : (
            <Loading read={opening} />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TimelineStep } from './TimelineStep';
import { useVersions } from './useVersions';
import { AppText } from '../../components/AppText';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { StackProps } from '../../navigation/routes';
import { readableAddress } from '../../support/urls';
import { CaptureRow } from '../library/CaptureRow';

/** The captures of one address, with how each differs from the one before. */
export function TimelineScreen({ route }: StackProps<'Timeline'>): ReactElement {
  const address = readableAddress(route.params.url);
  const { data, error, refetch } = useVersions(route.params.url);
  const rows = data?.map((capture, index) => ({ capture, earlier: data[index + 1] }));
  return (
    <Frame title="Captures of this address">
      <Rows
        source={{ rows, error, refetch }}
        keyExtractor={({ capture }) => capture.id}
        header={
          <AppText kind="detail" colour="muted" numberOfLines={2} style={styles.address}>
            {address}
          </AppText>
        }
        renderRow={({ capture, earlier }) => (
          <>
            {/* A count of one leaves out the link to this very screen. */}
            <CaptureRow capture={{ ...capture, sameUrlCount: 1 }} />
            {earlier && <TimelineStep earlier={earlier} later={capture} />}
          </>
        )}
        empty={
          <Empty
            icon="archive-outline"
            title="No captures of this address"
            text="Capture it again to start a new timeline."
          />
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ address: { marginBottom: 12 } });

import type { ReactElement } from 'react';

import { ComparedVersions } from './ComparedVersions';
import { useVersions } from './useVersions';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { Empty, Loading } from '../../components/States';
import type { Capture } from '../../domain/capture/capture';
import type { StackProps } from '../../navigation/routes';
import { useRecord } from '../shared/useRecord';

type Props = StackProps<'Compare'>;

function VersionsOf({ capture, route, navigation }: Props & { capture: Capture }): ReactElement {
  const read = useVersions(capture.requestedUrl, capture.finalUrl);
  const versions = read.data ?? [];
  const index = versions.findIndex(({ id }) => id === capture.id);
  // By default the one before it, and for the first capture, the one after.
  const other =
    versions.find(({ id }) => id === route.params.otherId) ??
    versions[index + 1] ??
    versions[index - 1];
  const [later, earlier] = versions.filter(({ id }) => id === capture.id || id === other?.id);
  const pair = earlier && later && { earlierId: earlier.id, laterId: later.id };

  const exportButton = pair && (
    <Button
      label="Export as an evidence package"
      icon="export-variant"
      iconOnly
      onPress={() =>
        navigation.navigate('Package', {
          scope: { listing: { sort: 'oldest', ids: [pair.earlierId, pair.laterId] } },
          comparison: pair,
        })
      }
      testID="compare-export"
    />
  );
  return (
    <Frame title="Compare" actions={exportButton}>
      {!read.data && <Loading read={read} />}
      {read.data && !pair && (
        <Empty
          icon="file-compare"
          title="No other capture of this address"
          text="Choose Capture again in its menu, and then compare the two."
        />
      )}
      {earlier && later && (
        <ComparedVersions
          key={`${earlier.id} ${later.id}`}
          earlier={earlier}
          later={later}
          versions={versions}
          onChoose={(id, otherId) => navigation.setParams({ id, otherId })}
        />
      )}
    </Frame>
  );
}

export function CompareScreen(props: Props): ReactElement {
  const read = useRecord(props.route.params.id);
  if (read.data) return <VersionsOf capture={read.data.capture} {...props} />;
  return (
    <Frame title="Compare">
      <Loading read={read} />
    </Frame>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckedRow } from './CheckedRow';
import { FingerprintCheck } from './FingerprintCheck';
import { Verdict } from './Verdict';
import { describePlan } from './wording';
import type { FileCheck } from '../../application/imports/checkFile';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Rows } from '../../components/Rows';
import { layout } from '../../theme/metrics';

const ORIGINS = {
  package: 'New captures are marked “Received”, since this device did not see the server.',
  backup: 'New captures count as your own, so restore only a backup that you made.',
};

export function CheckedFile({ check }: Readonly<{ check: FileCheck }>): ReactElement {
  const { kind, captures, tally } = check;
  // A package is opened to be checked, and a backup to be restored, so each leads with that.
  const fingerprint = <FingerprintCheck captures={captures} kind={kind} />;
  const header = (
    <View style={layout.stack}>
      <Verdict check={check} />
      {kind === 'package' && fingerprint}
      <Panel heading="An import would">
        <AppText testID="import-plan">{describePlan(tally)}</AppText>
        <AppText kind="detail" colour="muted">
          Nothing is stored until you import. {tally.add > 0 && ORIGINS[kind]}
        </AppText>
      </Panel>
      {kind === 'backup' && fingerprint}
    </View>
  );
  return (
    <Rows
      source={{ rows: captures, error: null, refetch: () => undefined }}
      header={header}
      keyExtractor={(_, index) => String(index)}
      renderRow={(capture) => <CheckedRow capture={capture} />}
    />
  );
}

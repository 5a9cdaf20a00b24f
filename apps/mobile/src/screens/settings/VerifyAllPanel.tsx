import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Tally, verifyAll, type VerifyProgress } from '../../application/verify/verify';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Progress } from '../../components/Progress';
import { countOf, groupDigits } from '../../support/display';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

type Outcome = Readonly<{ tally: Tally; cancelled: boolean }>;

const RESULTS = ['intact', 'altered', 'missing'] as const;

function Summary({ tally, cancelled }: Outcome): ReactElement {
  const checked = countOf(tally.intact + tally.altered + tally.missing, 'capture');
  return (
    <View style={layout.stack} aria-live="polite" testID="verify-summary">
      <AppText kind="strong">
        {cancelled ? `Cancelled after ${checked}` : `Verified ${checked}`}
      </AppText>
      {RESULTS.map((result) => (
        <View key={result} style={layout.row}>
          <View style={layout.fill}>
            <IntegrityBadge integrity={result} />
          </View>
          <AppText kind="strong" testID={`count-${result}`}>
            {groupDigits(tally[result])}
          </AppText>
        </View>
      ))}
      {tally.unreadable > 0 && (
        <Notice
          tone="alarm"
          text={`${countOf(tally.unreadable, 'file')} could not be read, and kept the earlier state.`}
        />
      )}
    </View>
  );
}

export function VerifyAllPanel({ captureCount }: Readonly<{ captureCount: number }>): ReactElement {
  const archive = useArchive();
  const job = useJob<VerifyProgress>('Verification stopped');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { done, total } = job.progress ?? { done: 0, total: captureCount };

  const run = (): void =>
    job.start(async (signal, report) => {
      setOutcome(null);
      setOutcome({ tally: await verifyAll(archive, signal, report), cancelled: signal.aborted });
    });

  return (
    <Panel heading="Integrity">
      <AppText colour="muted">
        Hash every stored file again, and compare it with its recorded SHA-256.
      </AppText>
      {job.running ? (
        <Progress
          label={`Verified ${groupDigits(done)} of ${groupDigits(total)}`}
          fraction={done / Math.max(total, 1)}
          onCancel={job.cancel}
          cancelTestID="verify-cancel"
        />
      ) : (
        <Button
          label="Verify all"
          look="brand"
          disabled={captureCount === 0}
          onPress={run}
          testID="verify-all"
        />
      )}
      {outcome && <Summary {...outcome} />}
    </Panel>
  );
}

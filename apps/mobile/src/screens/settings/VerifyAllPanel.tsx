import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { StateCounts } from './StateCounts';
import type { Progress as Counted } from '../../application/archive';
import { loadStates, verifyAll } from '../../application/verify/verify';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Progress } from '../../components/Progress';
import { countOf, localTime, outOf } from '../../support/display';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { LIVE, useRead } from '../shared/reads';
import { useJob } from '../shared/useJob';

type Run = Readonly<{ count: number; endedAt: number; cancelled: boolean }>;

/** The counts are the Library's own, so a later check or Delete never leaves them behind. */
function Summary({ count, endedAt, cancelled }: Run): ReactElement | null {
  const counts = useRead([LIVE, 'states', endedAt], loadStates).data?.counts;
  if (!counts) return null;
  return (
    <View style={layout.tight} aria-live="polite" testID="verify-summary">
      <AppText kind="strong">
        {cancelled ? 'Cancelled after' : 'Verified'} {countOf(count, 'capture')}
      </AppText>
      <AppText kind="detail" colour="muted">
        {localTime(endedAt)}. The Library now holds:
      </AppText>
      <StateCounts counts={counts} />
    </View>
  );
}

export function VerifyAllPanel({ captureCount }: Readonly<{ captureCount: number }>): ReactElement {
  const archive = useArchive();
  const job = useJob<Counted>('Verification stopped');
  const [lastRun, setLastRun] = useState<Run | null>(null);
  const checkedSince = useRead([LIVE, 'states'], loadStates).data?.checkedSince;
  const { done, total } = job.progress ?? { done: 0, total: captureCount };

  const run = (): void =>
    job.start(async (signal, report) => {
      setLastRun(null);
      const tally = await verifyAll(archive, signal, report);
      const count = Object.values(tally).reduce((sum, each) => sum + each);
      setLastRun({ count, endedAt: Date.now(), cancelled: signal.aborted });
    });

  return (
    <Panel heading="Integrity">
      <AppText colour="muted">
        Hash every page and receipt again, and compare each with the hash made at capture.
        {checkedSince && !lastRun
          ? ` All have been verified since ${localTime(checkedSince)}.`
          : ''}
      </AppText>
      {job.running ? (
        <Progress
          label={`Verified ${outOf(done, total)}`}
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
      {lastRun && <Summary {...lastRun} />}
    </Panel>
  );
}

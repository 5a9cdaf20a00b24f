import { type ReactElement, useState } from 'react';

import { BackupDone } from './BackupDone';
import {
  type BackupPlan,
  type BackupProgress,
  canPickFolder,
  type MadeBackup,
  planBackup,
  saveBackup,
  shareBackup,
} from '../../application/backups/backUp';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Footer } from '../../components/Footer';
import { Frame, Scrolling } from '../../components/Frame';
import { Panel } from '../../components/Panel';
import { Progress } from '../../components/Progress';
import { Loading } from '../../components/States';
import { countOf, shortSize } from '../../support/display';
import { useArchive } from '../shared/archiveContext';
import { LIVE, useRead } from '../shared/reads';
import { useJob } from '../shared/useJob';
import { useStopGuard } from '../shared/useStopGuard';

const STAGES = { packing: 'Writing the backup', checking: 'Reading it back to check it' };

const WAS_IT_KEPT = {
  title: 'Did you save or send the backup?',
  message: 'The app cannot see what became of it. If you only closed the share sheet, tap Cancel.',
  confirm: 'Yes, I did',
};

function Preview({ plan }: Readonly<{ plan: BackupPlan }>): ReactElement {
  const { captureCount, byteCount, parts } = plan;
  return (
    <Scrolling>
      <AppText kind="heading" role="heading" testID="backup-summary">
        {countOf(captureCount, 'capture')}, about {shortSize(byteCount)}
      </AppText>
      <AppText colour="muted">
        {parts.length > 1
          ? `The backup is ${parts.length} ZIP files of at most 2 GB. Each restores by itself, in any order.`
          : 'The backup is one ZIP file.'}{' '}
        Keep a copy somewhere other than this device.
      </AppText>
      <Panel heading="What a backup discloses">
        <AppText colour="muted">
          Every page with its addresses, times and history, and all your notes, tags, quotations and
          citation edits. It also shows this device&apos;s language, time zone and system version.
        </AppText>
        <AppText colour="muted">
          It is not encrypted, so anyone who has the file can read it. To hand captures to someone,
          make an evidence package instead.
        </AppText>
      </Panel>
    </Scrolling>
  );
}

export function BackupScreen(): ReactElement {
  const archive = useArchive();
  const ask = useAsk();
  const plan = useRead([LIVE, 'backup plan'], planBackup);
  const job = useJob<BackupProgress>('The backup was not made');
  const [made, setMade] = useState<MadeBackup | null>(null);
  const start = (backUp: typeof saveBackup): void =>
    job.start(async (signal, onProgress) => setMade(await backUp(archive, { signal, onProgress })));
  const share: typeof saveBackup = (...args) =>
    shareBackup(...args, async () => (await ask(WAS_IT_KEPT)) === 'confirm');
  const download: typeof saveBackup = (...args) => shareBackup(...args, async () => true);
  useStopGuard(job.running, 'Stop the backup?', 'It is not finished, so no file will be kept.');

  if (made || !plan.data) {
    return (
      <Frame title="Back up">{made ? <BackupDone made={made} /> : <Loading read={plan} />}</Frame>
    );
  }
  const { stage, done, total } = job.progress ?? { stage: 'packing', done: 0, total: 1 };
  const disabled = job.running || plan.data.captureCount === 0;
  return (
    <Frame title="Back up">
      <Preview plan={plan.data} />
      <Footer>
        {job.running && (
          <Progress
            label={STAGES[stage]}
            fraction={done / total}
            onCancel={job.cancel}
            cancelTestID="backup-cancel"
          />
        )}
        <Button
          label={canPickFolder ? 'Save to a folder' : 'Download backup'}
          icon={canPickFolder ? 'folder-outline' : 'download'}
          look="brand"
          disabled={disabled}
          onPress={() => start(canPickFolder ? saveBackup : download)}
          testID="backup-save"
        />
        {canPickFolder && (
          <Button
            label="Share backup"
            icon="export-variant"
            look="outline"
            disabled={disabled}
            onPress={() => start(share)}
            testID="backup-share"
          />
        )}
      </Footer>
    </Frame>
  );
}

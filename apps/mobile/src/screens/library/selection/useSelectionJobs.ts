import type { Selection } from './useSelection';
import type { Progress } from '../../../application/archive';
import { deleteCaptures } from '../../../application/library/deleteCaptures';
import { type Tally, verifyCaptures } from '../../../application/verify/verify';
import { useAsk } from '../../../components/Dialogs';
import { batches } from '../../../support/batches';
import { countOf, groupDigits } from '../../../support/display';
import { useArchive } from '../../shared/archiveContext';
import { deleteQuestion } from '../../shared/useDelete';
import { type Job, useJob } from '../../shared/useJob';

type SelectionJobs = Readonly<{
  running: Readonly<{ verb: string; job: Job<Progress> }> | null;
  verify(): void;
  askToDelete(): void;
}>;

type Report = (progress: Progress) => void;

/** Few enough that progress shows and Cancel is soon obeyed. */
const DELETED_AT_ONCE = 100;

function describe(tally: Tally): Readonly<{ title: string; message: string }> {
  const found = Object.entries(tally).filter(([, count]) => count > 0);
  const total = found.reduce((sum, [, count]) => sum + count, 0);
  return {
    title: `Verified ${countOf(total, 'capture')}`,
    message: found.map(([outcome, count]) => `${groupDigits(count)} ${outcome}`).join(', '),
  };
}

export function useSelectionJobs(selection: Selection): SelectionJobs {
  const archive = useArchive();
  const ask = useAsk();
  const verifying = useJob<Progress>('Verification stopped');
  const deleting = useJob<Progress>('The delete did not finish');

  async function verify(signal: AbortSignal, report: Report): Promise<void> {
    const tally = await verifyCaptures(archive, [...selection.ids], signal, report);
    if (!signal.aborted) selection.replace([]);
    void ask(describe(tally));
  }

  /** What a failure or Cancel leaves undeleted stays selected. */
  async function remove(signal: AbortSignal, report: Report): Promise<void> {
    const ids = [...selection.ids];
    let done = 0;
    try {
      for (const [batch] of batches(ids, DELETED_AT_ONCE)) {
        if (signal.aborted) return;
        await deleteCaptures(archive, batch);
        done += batch.length;
        report({ done, total: ids.length });
      }
    } finally {
      selection.untick(ids.slice(0, done));
    }
  }

  const start = (job: Job<Progress>, work: typeof verify): void =>
    job.start((signal, report) => selection.whileLocked(() => work(signal, report)));

  async function askToDelete(): Promise<void> {
    if ((await ask(deleteQuestion(selection.ids.size))) === 'confirm') start(deleting, remove);
  }

  return {
    running: deleting.running
      ? { verb: 'Deleted', job: deleting }
      : verifying.running
        ? { verb: 'Verified', job: verifying }
        : null,
    verify: () => start(verifying, verify),
    askToDelete: () => void askToDelete(),
  };
}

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

/** Few enough that progress shows and Cancel is soon obeyed. */
const DELETED_AT_ONCE = 100;

function describe(tally: Tally): Readonly<{ title: string; message: string }> {
  const found = Object.entries(tally).filter(([, count]) => count > 0);
  const total = found.reduce((sum, [, count]) => sum + count, 0);
  return {
    title: `${countOf(total, 'capture')} checked`,
    message: found.map(([outcome, count]) => `${groupDigits(count)} ${outcome}`).join(', '),
  };
}

export function useSelectionJobs(selection: Selection): SelectionJobs {
  const archive = useArchive();
  const ask = useAsk();
  const verifying = useJob<Progress>('The check did not finish');
  const deleting = useJob<Progress>('The delete did not finish');

  const verify = (): void =>
    verifying.start(async (signal, report) => {
      const tally = await verifyCaptures(archive, [...selection.ids], signal, report);
      if (!signal.aborted) selection.replace([]);
      void ask(describe(tally));
    });

  async function askToDelete(): Promise<void> {
    const ids = [...selection.ids];
    if ((await ask(deleteQuestion(ids.length))) !== 'confirm') return;
    deleting.start(async (signal, report) => {
      let left = ids;
      try {
        for (const [batch, done] of batches(ids, DELETED_AT_ONCE)) {
          if (signal.aborted) break;
          report({ done, total: ids.length });
          await deleteCaptures(archive, batch);
          left = left.slice(batch.length);
        }
      } finally {
        selection.replace(left);
      }
    });
  }

  return {
    running: deleting.running
      ? { verb: 'Deleted', job: deleting }
      : verifying.running
        ? { verb: 'Checked', job: verifying }
        : null,
    verify,
    askToDelete: () => void askToDelete(),
  };
}

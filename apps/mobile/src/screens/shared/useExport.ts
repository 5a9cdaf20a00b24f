import { useArchive } from './archiveContext';
import { describeFindings } from './findings';
import { type Job, useJob } from './useJob';
import {
  discardExport,
  type PreparedExport,
  shareExport,
} from '../../application/exports/exportFolders';
import { verifyCaptures } from '../../application/verify/verify';
import type { Answer } from '../../components/Dialog';
import { useAsk } from '../../components/Dialogs';
import { countOf } from '../../support/display';

/** Writes the files. Null means that the user thought better of it. */
type Prepare<Progress> = (
  signal: AbortSignal,
  report: (progress: Progress) => void
) => Promise<PreparedExport | null>;

type Deliver = (prepared: PreparedExport) => Promise<void>;

export type Export<Progress = never> = Omit<Job<Progress>, 'start'> &
  Readonly<{ start(prepare: Prepare<Progress>, deliver?: Deliver): void }>;

/** Drives any export, from its first file to the share sheet. If it finds a fault, it asks first. */
export function useExport<Progress = never>(
  failureTitle = 'Nothing was exported'
): Export<Progress> {
  const archive = useArchive();
  const ask = useAsk();
  const job = useJob<Progress>(failureTitle);

  async function askAboutFaults({ findings }: PreparedExport): Promise<Answer> {
    if (findings.length === 0) return 'confirm';
    return ask({
      title: `${countOf(findings.length, 'capture')} failed verification`,
      message: describeFindings(findings),
      confirm: 'Share anyway',
      alternative: 'Verify now',
      destructive: true,
    });
  }

  const start: Export<Progress>['start'] = (prepare, deliver = shareExport) =>
    job.start(async (signal, report) => {
      const prepared = await prepare(signal, report);
      if (!prepared) return;
      const answer = signal.aborted ? 'cancel' : await askAboutFaults(prepared);
      if (answer === 'confirm') return deliver(prepared);
      await discardExport(archive, prepared);
      const faulty = prepared.findings.map(({ id }) => id);
      if (answer === 'alternative') await verifyCaptures(archive, faulty, signal);
    });

  return { ...job, start };
}

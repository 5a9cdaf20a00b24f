import { useArchive } from './archiveContext';
import { type Job, useJob } from './useJob';
import { useSharing } from './useSharing';
import { discardExport, type PreparedExport } from '../../application/exports/exportFolders';

/** Writes the files. Null means that the user thought better of it. */
type Prepare<Progress> = (
  signal: AbortSignal,
  report: (progress: Progress) => void
) => Promise<PreparedExport | null>;

export type Export<Progress = never> = Omit<Job<Progress>, 'start'> &
  Readonly<{ start(prepare: Prepare<Progress>): void }>;

/** Drives any export, from its first file to the share sheet. */
export function useExport<Progress = never>(
  failureTitle = 'Nothing was exported'
): Export<Progress> {
  const archive = useArchive();
  const share = useSharing();
  const job = useJob<Progress>(failureTitle);
  return {
    ...job,
    start: (prepare) =>
      job.start(async (signal, report) => {
        const prepared = await prepare(signal, report);
        if (prepared) await (signal.aborted ? discardExport(archive, prepared) : share(prepared));
      }),
  };
}

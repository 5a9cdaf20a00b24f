import { useState } from 'react';

import { capturePage, type CaptureProgress } from '../../application/capture/capturePage';
import { useAsk } from '../../components/Dialogs';
import { askOnce } from '../../domain/http/saveAnyway';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';
import { useArchive } from '../shared/archiveContext';
import { type Job, useJob } from '../shared/useJob';

type Capturing = Omit<Job<CaptureProgress>, 'start'> &
  Readonly<{ failure: string | null; forgetFailure(): void; capture(typed: string): void }>;

export function useCapture(onSaved: (id: string) => void): Capturing {
  const archive = useArchive();
  const ask = useAsk();
  const [failure, setFailure] = useState<string | null>(null);
  const { start, ...job } = useJob<CaptureProgress>((error) =>
    setFailure(
      error instanceof Cancelled ? 'Capture cancelled. Nothing was saved.' : messageOf(error)
    )
  );

  async function acceptWarnings(warnings: readonly string[]): Promise<boolean> {
    return (await ask({ ...askOnce(warnings), confirm: 'Save anyway' })) === 'confirm';
  }

  function capture(typed: string): void {
    start(async (signal, onProgress) => {
      setFailure(null);
      onSaved(await capturePage(archive, typed, { signal, onProgress, acceptWarnings }));
    });
  }

  return { ...job, failure, forgetFailure: () => setFailure(null), capture };
}

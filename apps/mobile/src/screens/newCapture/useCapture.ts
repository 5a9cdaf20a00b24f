import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { capturePage, type CaptureProgress } from '../../application/capture/capturePage';
import { useAsk } from '../../components/Dialogs';
import { CaptureFailure } from '../../domain/http/failures';
import { askOnce } from '../../domain/http/saveAnyway';
import type { StackNavigation } from '../../navigation/routes';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';
import type { AddressCheck } from '../../validation/address';
import { useArchive } from '../shared/archiveContext';
import { type Job, useJob } from '../shared/useJob';

type Failure = Readonly<{ message: string; isOffline: boolean }>;

export type Capturing = Omit<Job<CaptureProgress>, 'start'> &
  Readonly<{
    failure: Failure | null;
    forgetFailure(): void;
    capture(evenIfOffline?: boolean): void;
  }>;

const failureOf = (error: unknown): Failure => ({
  message: error instanceof Cancelled ? 'Capture cancelled. Nothing was saved.' : messageOf(error),
  isOffline: error instanceof CaptureFailure && error.kind === 'offline',
});

/** Captures one address, and then puts its capture in this screen's place. */
export function useCapture(address: AddressCheck): Capturing {
  const archive = useArchive();
  const navigation = useNavigation<StackNavigation>();
  const ask = useAsk();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { start, ...job } = useJob<CaptureProgress>((error) => setFailure(failureOf(error)));
  useEffect(() => {
    if (savedId) navigation.replace('Detail', { id: savedId, justCaptured: true });
  }, [savedId, navigation]);

  async function acceptWarnings(warnings: readonly string[]): Promise<boolean> {
    return (await ask({ ...askOnce(warnings), confirm: 'Save anyway' })) === 'confirm';
  }

  function capture(evenIfOffline = false): void {
    if (!address.ok || savedId) return;
    start(async (signal, onProgress) => {
      setFailure(null);
      const controls = { signal, onProgress, acceptWarnings, evenIfOffline };
      setSavedId(await capturePage(archive, address.requestedUrl, controls));
    });
  }

  return { ...job, failure, forgetFailure: () => setFailure(null), capture };
}

import { useEffect, useRef, useState } from 'react';

import { keepingAwake } from '../../application/keepAwake';
import { useAsk } from '../../components/Dialogs';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';

type Work<Progress> = (signal: AbortSignal, report: (progress: Progress) => void) => Promise<void>;

export type Job<Progress = never> = Readonly<{
  running: boolean;
  progress: Progress | null;
  /** Does nothing while the job is running, so a double tap does the work once. */
  start(work: Work<Progress>): void;
  cancel(): void;
}>;

const REPORT_EVERY_MS = 100;

/**
 * Work that the user starts and may cancel, and that stops when its screen closes. It keeps the
 * screen awake. A failure goes to `onFailure`, or where that is a title, into a dialog.
 */
export function useJob<Progress = never>(
  onFailure: string | ((error: unknown) => void)
): Job<Progress> {
  const ask = useAsk();
  const controller = useRef<AbortController>(null);
  const [running, setRunning] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  const latest = useRef<Progress>(null);
  useEffect(() => () => controller.current?.abort(), []);
  useEffect(() => {
    if (!running) return undefined;
    const reporter = setInterval(() => setProgress(latest.current), REPORT_EVERY_MS);
    return () => clearInterval(reporter);
  }, [running]);

  async function run(work: Work<Progress>): Promise<void> {
    if (controller.current) return;
    controller.current = new AbortController();
    const { signal } = controller.current;
    setRunning(true);
    try {
      await keepingAwake(() => work(signal, (reported) => (latest.current = reported)));
    } catch (error) {
      if (typeof onFailure !== 'string') onFailure(error);
      else if (!(error instanceof Cancelled))
        void ask({ title: onFailure, message: messageOf(error) });
    } finally {
      latest.current = null;
      controller.current = null;
      setRunning(false);
      setProgress(null);
    }
  }

  return {
    running,
    progress,
    start: (work) => void run(work),
    cancel: () => controller.current?.abort(),
  };
}

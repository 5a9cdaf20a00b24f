/** Awaited between slices of long work. It lets the interface run, and throws once cancelled. */
export type Pause = () => Promise<void>;

const SLICE_MS = 20;

/**
 * React Native fires a timer only on a frame, and Android draws none in the background. An idle
 * callback waits for neither. Node and Safari have none, and their timers need no frame.
 */
function afterWaitingTasks(resume: () => void): void {
  if (typeof requestIdleCallback === 'function')
    requestIdleCallback(() => resume(), { timeout: 1 });
  else setTimeout(resume, 0);
}

export function createPause(signal?: AbortSignal): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise<void>(afterWaitingTasks);
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

export class Cancelled extends Error {
  constructor() {
    super('Cancelled.');
  }
}

/** Awaited between slices of long work. It lets the interface run, and throws once cancelled. */
export type Pause = () => Promise<void>;

const SLICE_MS = 20;

export function createPause(signal?: AbortSignal): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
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

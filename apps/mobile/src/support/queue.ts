export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in the order given. A failed job does not stop later ones. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Runs a job on request, never twice at once. All requests during a run share the next one. */
export function createRerunner(job: () => Promise<void>): () => Promise<void> {
  const queue = createQueue();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= queue(() => {
      next = null;
      return job();
    }));
}

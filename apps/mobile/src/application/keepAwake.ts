import { holdScreenAwake } from '../device/screen';

/** A phone that locks itself suspends the app, so long work keeps the screen on until it ends. */
export async function keepingAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const release = holdScreenAwake();
  try {
    return await work();
  } finally {
    release();
  }
}

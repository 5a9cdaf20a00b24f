import type * as Library from '@jest/diff-sequences';

import { findAnchors } from './anchors';
import type { Stretch } from './stretch';
import type { Pause } from '../../support/pacing';

// The library's ES module relies on how Node imports CommonJS, and gives Metro `undefined`.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { default: diffSequences } = require('@jest/diff-sequences') as typeof Library;

/** Items that two sequences share: where they start in each, and how many they are. */
type Run = readonly [earlier: number, later: number, length: number];

/** Comparisons of items that one call of the library may make, beyond two for each item. */
const STEPS_PER_CALL = 50_000;

/** How many neighbouring items make an anchor, at each try. Repetitive text needs longer ones. */
const ANCHOR_WIDTHS = [1, 1, 3, 8];

const OVER_BUDGET = new Error('The sequences differ too much to be aligned in one call.');

/** The longest common subsequence. Its cost is quadratic in the changes, so it may give up. */
function commonRuns(
  earlier: readonly string[],
  later: readonly string[],
  { earlierStart, earlierEnd, laterStart, laterEnd }: Stretch
): Run[] | null {
  const [earlierLength, laterLength] = [earlierEnd - earlierStart, laterEnd - laterStart];
  let steps = STEPS_PER_CALL + 2 * (earlierLength + laterLength);
  const runs: Run[] = [];
  try {
    diffSequences(
      earlierLength,
      laterLength,
      (a, b) => {
        if (--steps < 0) throw OVER_BUDGET;
        return earlier[earlierStart + a] === later[laterStart + b];
      },
      (length, a, b) => runs.push([earlierStart + a, laterStart + b, length])
    );
  } catch (error) {
    if (error === OVER_BUDGET) return null;
    throw error;
  }
  return runs;
}

/** What is left of a stretch around its common runs. */
function between(runs: readonly Run[], whole: Stretch): Stretch[] {
  const stretches: Stretch[] = [];
  let { earlierStart, laterStart } = whole;
  for (const [earlierEnd, laterEnd, length] of [
    ...runs,
    [whole.earlierEnd, whole.laterEnd, 0] as const,
  ]) {
    if (earlierEnd > earlierStart || laterEnd > laterStart) {
      stretches.push({ earlierStart, earlierEnd, laterStart, laterEnd });
    }
    earlierStart = earlierEnd + length;
    laterStart = laterEnd + length;
  }
  return stretches;
}

/**
 * The stretches in which two sequences differ, in order. All that lies between them is the same in
 * both. A stretch with too many changes is cut at anchors, and one with no anchors is given whole,
 * so the time stays near linear and no difference is ever lost.
 */
export async function align(
  earlier: readonly string[],
  later: readonly string[],
  pause: Pause
): Promise<Stretch[]> {
  const differences: Stretch[] = [];

  async function narrow(stretch: Stretch, attempt: number): Promise<void> {
    await pause();
    const runs = commonRuns(earlier, later, stretch);
    const width = ANCHOR_WIDTHS[attempt];
    if (runs || width === undefined) {
      for (const difference of between(runs ?? [], stretch)) differences.push(difference);
      return;
    }
    const anchors = await findAnchors(earlier, later, stretch, width, pause);
    const anchored = anchors.map(([a, b]): Run => [a, b, 1]);
    for (const part of between(anchored, stretch)) await narrow(part, attempt + 1);
  }

  await narrow(
    { earlierStart: 0, earlierEnd: earlier.length, laterStart: 0, laterEnd: later.length },
    0
  );
  return differences;
}

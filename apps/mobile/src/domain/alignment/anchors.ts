import type { Pair, Stretch } from './stretch';
import { firstIndexWhere } from '../../support/binarySearch';
import type { Pause } from '../../support/pacing';

const ITEMS_PER_PAUSE = 4096;
const REPEATED = -1;

/** Where each run of `width` items starts, in order of first appearance. */
async function placesOfRuns(
  items: readonly string[],
  [start, end]: readonly [number, number],
  width: number,
  pause: Pause
): Promise<Map<string, number>> {
  const places = new Map<string, number>();
  for (let at = start; at + width <= end; at++) {
    const run = items.slice(at, at + width).join('\0');
    places.set(run, places.has(run) ? REPEATED : at);
    if (at % ITEMS_PER_PAUSE === 0) await pause();
  }
  return places;
}

/** Of pairs in the order of the earlier sequence, the most that are in order in the later too. */
export function longestInOrder(pairs: readonly Pair[]): Pair[] {
  type Chain = Readonly<{ pair: Pair; rest: Chain | undefined }>;
  // For each length, the chain of that length that ends soonest.
  const chains: Chain[] = [];
  for (const pair of pairs) {
    const shorter = firstIndexWhere(chains, (chain) => chain.pair[1] >= pair[1]);
    chains[shorter] = { pair, rest: chains[shorter - 1] };
  }
  const longest: Pair[] = [];
  for (let chain = chains.at(-1); chain; chain = chain.rest) longest.push(chain.pair);
  return longest.reverse();
}

/** Places that surely belong together: each starts a run that occurs once on either side. */
export async function findAnchors(
  earlier: readonly string[],
  later: readonly string[],
  { earlierStart, earlierEnd, laterStart, laterEnd }: Stretch,
  width: number,
  pause: Pause
): Promise<Pair[]> {
  const inEarlier = await placesOfRuns(earlier, [earlierStart, earlierEnd], width, pause);
  const inLater = await placesOfRuns(later, [laterStart, laterEnd], width, pause);
  const pairs: Pair[] = [];
  inEarlier.forEach((a, run) => {
    const b = inLater.get(run) ?? REPEATED;
    if (a !== REPEATED && b !== REPEATED && earlier[a] === later[b]) pairs.push([a, b]);
  });
  await pause();
  return longestInOrder(pairs);
}

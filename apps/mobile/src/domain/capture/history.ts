import type { Capture, Verification } from './capture';
import type { CaptureEvent } from './details';
import { localSecond } from '../../support/display';

export type HistoryEntry = Readonly<{ at: number } & ({ check: Verification } | CaptureEvent)>;

export const EVENT_WORDS: Readonly<
  Record<CaptureEvent['kind'], readonly [name: string, meaning: string]>
> = {
  restored: ['Restored', 'It came from a backup.'],
  received: ['Received', "It came in someone's evidence package."],
  repaired: ['Repaired', 'An intact copy took the place of a missing or altered file.'],
  recovered: ['Recovered', 'Its details were lost, and were made again from its receipt.'],
};

/** Checks and events together, newest first. */
export function historyOf(
  checks: readonly Verification[],
  events: readonly CaptureEvent[]
): HistoryEntry[] {
  const entries = [...events, ...checks.map((check) => ({ at: check.verifiedAt, check }))];
  return entries.sort((a, b) => a.at - b.at).reverse();
}

/** Says when the state on the badge was found. Opening a capture can find a fault with no check. */
export function describeLastCheck(
  { integrity }: Pick<Capture, 'integrity'>,
  checks: readonly Verification[]
): string {
  const last = checks.filter((check) => !check.bySender).at(-1);
  if (last?.result === integrity) return `Last verified ${localSecond(last.verifiedAt)}`;
  if (integrity === 'missing') return 'Found missing, and not verified since';
  if (integrity === 'unreadable') return 'The last try could not read it';
  return last ? 'Not verified since it changed' : 'Never verified';
}

import type { Capture } from '../capture/capture';

/** Where one address of a list stands. `Saved` differs between the list in memory and its file. */
export type OutcomeWith<Saved> = Readonly<
  /** `interrupted` is what a kill leaves of a row that was queued or working. */
  | { state: 'queued' | 'cancelled' | 'interrupted'; address: string }
  | { state: 'working'; address: string; since: number }
  /** The response came at `since`, and is kept on disk until the user answers. */
  | { state: 'waiting'; address: string; since: number; finalUrl: string; question: string }
  /** The address was never requested. */
  | { state: 'refused'; address: string; reason: string }
  /** The request ended at `since`. `declined` answers "save anyway?". */
  | {
      state: 'failed' | 'declined';
      address: string;
      since: number;
      reason: string;
      finalUrl?: string;
    }
  | ({ state: 'saved' } & Saved)
  | { state: 'deleted' }
>;

export type Outcome = OutcomeWith<{ capture: Capture }>;

export type Row<RowOutcome = Outcome> = Readonly<{
  key: string;
  /** The label of each place where the address stood in the pasted text. */
  labels: readonly string[];
  outcome: RowOutcome;
}>;

export type CaptureList<RowOutcome = Outcome> = Readonly<{
  id: string;
  tag: string | null;
  rows: readonly Row<RowOutcome>[];
}>;

export type RowState = Outcome['state'];

export const UNDER_WAY: readonly RowState[] = ['queued', 'working'];
export const STOPPED: readonly RowState[] = ['cancelled', 'interrupted'];

export const rowsIn = ({ rows }: CaptureList, states: readonly RowState[]): Row[] =>
  rows.filter(({ outcome }) => states.includes(outcome.state));

export const isRunning = (list: CaptureList): boolean => rowsIn(list, UNDER_WAY).length > 0;

export const savedCaptures = ({ rows }: CaptureList): Capture[] =>
  rows.flatMap(({ outcome }) => (outcome.state === 'saved' ? [outcome.capture] : []));

export function addressOf(outcome: Outcome): string {
  if (outcome.state === 'deleted') return '';
  return outcome.state === 'saved' ? outcome.capture.requestedUrl : outcome.address;
}

import { type CaptureList, isRunning, type Outcome, rowsIn, UNDER_WAY } from './captureList';
import { contentCautions } from '../capture/cautions';

export type Verdict = (typeof VERDICTS)[number];

/** In the order of a summary. */
const VERDICTS = [
  'Saved',
  'Saved with a caution',
  'Failed',
  'Waiting for an answer',
  'Not saved',
  'Cancelled',
  'Interrupted',
  'Deleted',
  'Queued',
  'Capturing',
] as const;

const BY_STATE: Readonly<Record<Outcome['state'], Verdict>> = {
  queued: 'Queued',
  working: 'Capturing',
  cancelled: 'Cancelled',
  interrupted: 'Interrupted',
  waiting: 'Waiting for an answer',
  failed: 'Failed',
  refused: 'Failed',
  declined: 'Not saved',
  saved: 'Saved',
  deleted: 'Deleted',
};

/** The caution, reason or question that goes with a verdict. Empty where there is none. */
export function detailOf(outcome: Outcome): string {
  if (outcome.state === 'saved') return contentCautions(outcome.capture).join(' ');
  if (outcome.state === 'waiting') return outcome.question;
  return 'reason' in outcome ? outcome.reason : '';
}

export function verdictOf(outcome: Outcome): Verdict {
  const hasCaution = outcome.state === 'saved' && detailOf(outcome) !== '';
  return hasCaution ? 'Saved with a caution' : BY_STATE[outcome.state];
}

/** "3 of 40 done" while a list runs, and then "36 saved, 4 failed". */
export function describeList(list: CaptureList): string {
  const { length } = list.rows;
  if (isRunning(list)) return `${length - rowsIn(list, UNDER_WAY).length} of ${length} done`;
  const verdicts = list.rows.map(({ outcome }) => verdictOf(outcome));
  return VERDICTS.flatMap((verdict) => {
    const count = verdicts.filter((each) => each === verdict).length;
    return count > 0 ? `${count} ${verdict.toLowerCase()}` : [];
  }).join(', ');
}

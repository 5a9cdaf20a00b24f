import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { utcTime } from '../../support/display';
import type { Receipt } from '../formats/receipt';

/** A label and its text, as both the report and the app show them. */
export type Fact = readonly [label: string, text: string];

const CLOCK_TOLERANCE_MS = 5 * 60_000;

const UNPACKED = {
  yes: 'The server compressed the page. The stored bytes are the unpacked body.',
  no: 'The stored bytes are the body as the server sent it.',
  unknown: 'If the server compressed the page, the stored bytes are the unpacked body.',
} as const;

/** `Date.parse` guesses at any other form, and reads one with no zone as the user's local time. */
const HTTP_DATE = /^\w{3}, \d\d? \w{3} \d{4} \d\d:\d\d:\d\d (GMT|UTC)$/;

function serverTime(receipt: Receipt): number {
  const { date = '' } = receipt.response.headers;
  return HTTP_DATE.test(date) ? Date.parse(date) : NaN;
}

/** A warning where the two clocks differ by more than the time spent in a cache explains. */
export function clockWarning(receipt: Receipt): string | null {
  const ahead = Date.parse(receipt.completedAt) - serverTime(receipt);
  const cached = Math.max(0, Number.parseInt(receipt.response.headers.age ?? '', 10) || 0) * 1000;
  const gap = ahead > 0 ? ahead - cached : -ahead;
  if (!(gap > CLOCK_TOLERANCE_MS)) return null;
  const amount = `about ${formatDistanceStrict(gap, 0)}`;
  return ahead > 0
    ? `The device's clock was ${amount} ahead of the server's, beyond any caching that the server reported.`
    : `The device's clock was ${amount} behind the server's.`;
}

function serverTimeText(receipt: Receipt): string {
  const { date, age } = receipt.response.headers;
  if (!date) return 'Not given';
  const time = serverTime(receipt);
  return (Number.isNaN(time) ? date : utcTime(time)) + (age ? ` (cached, age ${age} s)` : '');
}

export function receiptFacts(receipt: Receipt): Fact[] {
  const { redirects, body, app, operatingSystem, acceptedWarnings } = receipt;
  const length = body.lengthChecked
    ? 'Its length matched the length that the server declared.'
    : 'Its length could not be checked against a declared length.';
  const hops = redirects.map(({ url, status, location }) => `${url} → ${status} → ${location}`);
  const system = `${operatingSystem.name} ${operatingSystem.version ?? ''}`.trim();
  return [
    ["Server's time", serverTimeText(receipt)],
    ['Redirects', hops.join('\n') || 'None'],
    ['Transfer', `${UNPACKED[body.unpacked]} ${length}`],
    ['Accepted warnings', acceptedWarnings.join('\n') || 'None'],
    ['Captured with', `${app.name} ${app.version}, ${system}`],
  ];
}

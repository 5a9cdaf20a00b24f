import { markup, type Markup } from './html';
import { utcTime } from '../../support/display';
import type { CaptureEvent } from '../capture/details';
import { EVENT_WORDS } from '../capture/history';
import type { Exhibit } from '../formats/bag';

/** Something that the reader is told beside the verdict. */
export type Remark = Readonly<{ label: string; text: string }>;

export const eventLines = (events: readonly CaptureEvent[]): Markup[] =>
  events.map(({ at, kind }) => markup`<div>${utcTime(at)}: ${EVENT_WORDS[kind].join('. ')}</div>`);

const utcDay = (time: number): string => utcTime(time).slice(0, 10);

/** Says so where a capture was not made by this install of the app, or cannot be shown to be. */
export function originsOf({ capture, events }: Exhibit): Remark[] {
  if (capture.receivedAt !== null) {
    const text = `Came in an evidence package on ${utcDay(capture.receivedAt)}. The device that made this report did not see the server, so the address and time are the sender's account.`;
    return [{ label: 'Received', text }];
  }
  const restored = events.find(({ kind }) => kind === 'restored');
  if (!restored) return [];
  const text = `Restored from a backup on ${utcDay(restored.at)}. What is stated of earlier times is the backup's account.`;
  return [{ label: 'Restored', text }];
}

import type { Finding } from './finding';
import { countOf, localTime } from '../../support/display';
import { type Capture, displayTitle, INTEGRITY_LABELS } from '../capture/capture';

/** A capture that has the quotation or a near passage, with the state that a check just found. */
export type Source = Finding & Readonly<{ capture: Capture }>;

export type QuotationCheck = Readonly<{
  /** Every capture that has the quotation, up to a limit, or else the one nearest passage. */
  sources: readonly Source[];
  /** Captures that were not checked, since their text has yet to be read. */
  unreadCount: number;
}>;

export type QuotationVerdict = Readonly<{
  label: 'Found' | 'Differs' | 'Not found';
  detail: string;
}>;

/** Words that a page has struck out are not what it says. */
export const isFound = ({ isExact, reliesOn }: Finding): boolean =>
  isExact && reliesOn !== 'deleted';

/** What the user should know before relying on a source. */
export function warningsOf({ capture, reliesOn, negations }: Source): string[] {
  const words = negations.map((word) => `“${word}”`).join(', ');
  return [
    negations.length > 0 &&
      `An ellipsis or a bracket leaves out or puts in ${words}, which may reverse the meaning.`,
    reliesOn === 'hidden' &&
      'These words are in hidden text, which a browser would not have shown.',
    capture.integrity !== 'intact' &&
      `This capture is ${capture.integrity}. The words come from text that the app kept earlier, and the file cannot prove them.`,
  ].filter((warning) => warning !== false);
}

export function quotationVerdict({ sources, unreadCount }: QuotationCheck): QuotationVerdict {
  const [best] = sources;
  if (best && isFound(best)) {
    const { capture } = best;
    const where = best.reliesOn === 'hidden' ? 'only in the hidden text of' : 'in';
    const detail = `It is ${where} “${displayTitle(capture)}”, captured ${localTime(capture.capturedAt)}. ${INTEGRITY_LABELS[capture.integrity]}.`;
    const warning = best.negations.length > 0 ? ' Its meaning may differ: see below.' : '';
    return { label: 'Found', detail: detail + warning };
  }
  const unread =
    unreadCount > 0
      ? ` The app has yet to read ${countOf(unreadCount, 'capture')}, so check again in a while.`
      : '';
  if (!best) return { label: 'Not found', detail: `No passage is close to it.${unread}` };
  const detail = best.isExact
    ? 'It agrees only with words that the page has struck out.'
    : 'The differences from the nearest passage are marked.';
  return { label: 'Differs', detail: detail + unread };
}

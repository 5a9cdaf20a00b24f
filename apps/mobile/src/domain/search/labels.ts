import { toUnicode } from 'punycode/';

import { fold } from './fold';
import { readableAddress } from '../../support/urls';
import type { Capture } from '../capture/capture';

export type Labelled = Pick<Capture, 'title' | 'domain' | 'requestedUrl' | 'finalUrl'>;

/** Screens keep a deceptive host in Punycode, but it is still found as it is written. */
function writtenHost(host: string): string {
  try {
    return toUnicode(host);
  } catch {
    return host;
  }
}

/** What a capture is found by apart from its text and annotations. */
export function labelsOf({ title, domain, requestedUrl, finalUrl }: Labelled): string[] {
  const addresses = [requestedUrl, finalUrl];
  const readable = addresses.map(readableAddress);
  const written = readable.map((address) => address.replace(/xn--[a-z\d-]+/g, writtenHost));
  return [...new Set([title ?? '', ...readable, ...written, ...addresses, domain])];
}

/** No term holds a line feed, so none can match across two labels. */
export const foldLabels = (capture: Labelled): string => labelsOf(capture).map(fold).join('\n');

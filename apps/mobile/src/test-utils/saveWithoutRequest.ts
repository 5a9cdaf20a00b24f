import { NEVER } from './unwatched';
import type { Archive } from '../application/archive';
import { savePage } from '../application/capture/savePage';
import type { Exchange } from '../domain/http/exchange';

/** The capture use case from the point at which a plain response has arrived. */
export function saveWithoutRequest(
  archive: Archive,
  url: string,
  page: string | Uint8Array
): Promise<string> {
  const exchange: Exchange = {
    startedAt: Date.now(),
    completedAt: Date.now(),
    requestHeaders: {},
    finalUrl: url,
    redirects: [],
    status: 200,
    headers: new Map([['content-type', 'text/html']]),
    unpacked: 'no',
    lengthChecked: false,
  };
  const body = new Uint8Array(Buffer.from(page));
  return savePage(archive, { body, exchange, requestedUrl: url, acceptedWarnings: [] }, NEVER);
}

import { http } from '../../device/http';
import { appIdentity, isOffline, preferredLanguage, watchSuspension } from '../../device/system';
import type { HttpResponse } from '../../device/types';
import { checkBody, expectedLength, isPartial, MAX_PAGE_BYTES } from '../../domain/http/body';
import type { Exchange, Redirect } from '../../domain/http/exchange';
import {
  CaptureFailure,
  CAUSED_BY_NO_NETWORK,
  CAUSED_BY_SUSPENSION,
  explainBodyError,
  explainNetworkError,
} from '../../domain/http/failures';
import { isRedirect, MAX_REDIRECTS, redirectTarget } from '../../domain/http/redirects';
import type { Bytes } from '../../support/bytes';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';

export type Download = Readonly<{ exchange: Exchange; body: Bytes }>;
type OnBytes = (received: number, total: number | null) => void;

const TIMEOUT_MS = 30_000;
const FIRST_BUFFER_BYTES = 256 * 1024;

function requestHeaders(): Record<string, string> {
  const app = appIdentity();
  return {
    Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
    'Accept-Encoding': 'identity',
    'Accept-Language': preferredLanguage(),
    'Cache-Control': 'no-cache, no-store',
    'User-Agent': `Mozilla/5.0 (compatible; ${app.name}/${app.version})`,
  };
}

async function readBody({ status, headers, body }: HttpResponse, onBytes: OnBytes): Promise<Bytes> {
  if (isPartial(status, headers)) throw new CaptureFailure('partial');
  const total = expectedLength(status, headers);
  if (total !== null && total > MAX_PAGE_BYTES) throw new CaptureFailure('tooLarge');
  let buffer = new Uint8Array(total ?? FIRST_BUFFER_BYTES);
  let length = 0;
  for (;;) {
    const next = await body
      ?.read()
      .catch((error: unknown) => Promise.reject(explainBodyError(messageOf(error))));
    if (!next || next.done) return buffer.subarray(0, length);
    const needed = length + next.value.length;
    if (needed > MAX_PAGE_BYTES) throw new CaptureFailure('tooLarge');
    if (needed > buffer.length) {
      const larger = new Uint8Array(Math.min(needed * 4, MAX_PAGE_BYTES));
      larger.set(buffer.subarray(0, length));
      buffer = larger;
    }
    buffer.set(next.value, length);
    length = needed;
    onBytes(length, total);
  }
}

async function followToPage(
  firstUrl: string,
  nextHop: (url: string) => AbortSignal,
  onBytes: OnBytes
): Promise<Download> {
  const sent = { startedAt: Date.now(), requestHeaders: requestHeaders() };
  const redirects: Redirect[] = [];
  for (let url = firstUrl; redirects.length <= MAX_REDIRECTS;) {
    const response = await http
      .get(url, sent.requestHeaders, nextHop(url))
      .catch((error: unknown) => Promise.reject(explainNetworkError(messageOf(error), url)));
    const { status, headers } = response;
    const location = headers.get('location');
    if (!isRedirect(status) || !location) {
      const body = await readBody(response, onBytes);
      const checks = checkBody(body, response, http.unpacking);
      const received = { finalUrl: url, redirects, status, headers, completedAt: Date.now() };
      return { body, exchange: { ...sent, ...received, ...checks } };
    }
    redirects.push({ url, status, location });
    url = redirectTarget(location, url);
  }
  throw new CaptureFailure('redirectLoop');
}

/** Requests a page, following its redirects, all within one deadline. */
async function downloadInTime(
  url: string,
  signal: AbortSignal,
  onBytes: OnBytes
): Promise<Download> {
  // Platforms do not say why a transfer was aborted, so the reason is kept here.
  let stoppedBy: Error | undefined = signal.aborted ? new Cancelled() : undefined;
  let hop: AbortController | undefined;
  let redirectedTo: string | undefined;
  const stop = (reason: Error): void => {
    stoppedBy ??= reason;
    hop?.abort();
  };
  const nextHop = (hopUrl: string): AbortSignal => {
    hop?.abort();
    if (stoppedBy) throw stoppedBy;
    if (hop) redirectedTo = hopUrl;
    hop = new AbortController();
    return hop.signal;
  };
  const cancel = (): void => stop(new Cancelled());
  signal.addEventListener('abort', cancel);
  const deadline = setTimeout(() => stop(new CaptureFailure('timeout')), TIMEOUT_MS);
  try {
    const result = await followToPage(url, nextHop, onBytes);
    if (stoppedBy) throw stoppedBy;
    return result;
  } catch (error) {
    hop?.abort();
    const cause = stoppedBy ?? error;
    throw redirectedTo && cause instanceof CaptureFailure
      ? cause.afterRedirectTo(redirectedTo)
      : cause;
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', cancel);
  }
}

/** Downloads a page. Where the device is the cause of a failure, the site is not blamed for it. */
export async function download(
  url: string,
  signal: AbortSignal,
  onBytes: OnBytes,
  evenIfOffline = false
): Promise<Download> {
  if (!evenIfOffline && (await isOffline())) throw new CaptureFailure('offline');

  let wasSuspended = false;
  const stopWatching = watchSuspension(() => (wasSuspended = true));
  try {
    return await downloadInTime(url, signal, onBytes);
  } catch (error) {
    if (!(error instanceof CaptureFailure)) throw error;
    if (CAUSED_BY_NO_NETWORK.includes(error.kind) && (await isOffline()))
      throw new CaptureFailure('offline');
    throw wasSuspended && CAUSED_BY_SUSPENSION.includes(error.kind)
      ? new CaptureFailure('interrupted')
      : error;
  } finally {
    stopWatching();
  }
}

import { download } from './download';
import { type AcceptedPage, savePage } from './savePage';
import { warningsBeforeSaving } from '../../domain/capture/cautions';
import { declinedMessage } from '../../domain/http/saveAnyway';
import { Cancelled } from '../../support/pacing';
import { checkAddress } from '../../validation/address';
import type { Archive } from '../archive';

export type CaptureProgress = Readonly<
  { step: 'connecting' | 'saving' } | { step: 'receiving'; received: number; total: number | null }
>;

type RequestControls = Readonly<{
  signal: AbortSignal;
  onProgress?(progress: CaptureProgress): void;
  /** The user has been told that the device is offline, and thinks otherwise. */
  evenIfOffline?: boolean;
}>;

export type CaptureControls = RequestControls &
  Readonly<{
    /** Puts "save anyway?" to the user. The page has already arrived. */
    acceptWarnings(warnings: readonly string[]): Promise<boolean>;
  }>;

/** Downloads the page at a typed address. It may be saved once its warnings, if any, are accepted. */
export async function requestPage(
  typed: string,
  { signal, onProgress, evenIfOffline }: RequestControls
): Promise<AcceptedPage> {
  const address = checkAddress(typed);
  if (!address.ok) throw new Error(address.message);

  onProgress?.({ step: 'connecting' });
  const { body, exchange } = await download(
    address.urlToFetch,
    signal,
    (received, total) => onProgress?.({ step: 'receiving', received, total }),
    evenIfOffline
  );
  const acceptedWarnings = warningsBeforeSaving({
    httpStatus: exchange.status,
    contentType: exchange.headers.get('content-type') ?? null,
  });
  return { body, exchange, requestedUrl: address.requestedUrl, acceptedWarnings };
}

/** Captures the page at a typed address and gives its id. A failure leaves no row and no file. */
export async function capturePage(
  archive: Archive,
  typed: string,
  controls: CaptureControls
): Promise<string> {
  const { signal, onProgress, acceptWarnings } = controls;
  const page = await requestPage(typed, controls);
  if (page.acceptedWarnings.length > 0 && !(await acceptWarnings(page.acceptedWarnings))) {
    throw new Error(declinedMessage(page.exchange));
  }
  if (signal.aborted) throw new Cancelled();

  onProgress?.({ step: 'saving' });
  return savePage(archive, page, signal);
}

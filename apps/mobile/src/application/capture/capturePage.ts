import { warningsBeforeSaving } from '../../domain/capture/cautions';
import { Cancelled } from '../../support/pacing';
import { checkAddress } from '../../validation/address';
import type { Archive } from '../archive';
import { download } from './download';
import { savePage } from './savePage';

export type CaptureProgress = Readonly<
  { step: 'connecting' | 'saving' } | { step: 'receiving'; received: number; total: number | null }
>;

export type CaptureControls = Readonly<{
  signal: AbortSignal;
  onProgress(progress: CaptureProgress): void;
  /** Puts the "save anyway?" questions to the user. The page has already arrived. */
  acceptWarnings(warnings: readonly string[]): Promise<boolean>;
}>;

/** Captures the page at a typed address and gives its id. A failure leaves no row and no file. */
export async function capturePage(
  archive: Archive,
  typed: string,
  { signal, onProgress, acceptWarnings }: CaptureControls
): Promise<string> {
  const address = checkAddress(typed);
  if (!address.ok) throw new Error(address.message);

  onProgress({ step: 'connecting' });
  const { body, exchange } = await download(address.urlToFetch, signal, (received, total) =>
    onProgress({ step: 'receiving', received, total })
  );

  const acceptedWarnings = warningsBeforeSaving({
    httpStatus: exchange.status,
    contentType: exchange.headers.get('content-type') ?? null,
  });
  if (acceptedWarnings.length > 0 && !(await acceptWarnings(acceptedWarnings))) {
    throw new Error('You chose not to save this page.');
  }
  if (signal.aborted) throw new Cancelled();

  onProgress({ step: 'saving' });
  const page = { body, exchange, requestedUrl: address.requestedUrl, acceptedWarnings };
  return savePage(archive, page, signal);
}

import { utcTime } from '../../support/display';
import { wasRedirected } from '../capture/cautions';
import type { StoredRecord } from '../capture/storedRecord';

/** A few lines to send to someone soon after capturing, as an outside record of the capture. */
export function fingerprintMessage({ capture, receipt }: StoredRecord): string {
  return [
    `Address: ${capture.requestedUrl}`,
    ...(wasRedirected(capture) ? [`Final address: ${capture.finalUrl}`] : []),
    `Captured: ${utcTime(capture.capturedAt)}`,
    `Page SHA-256: ${capture.sha256}`,
    `Fingerprint: ${receipt.fingerprint}`,
  ].join('\n');
}

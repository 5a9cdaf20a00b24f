import { utcTime } from '../../support/display';
import type { StoredRecord } from '../capture/storedRecord';

/** A few lines to send to someone soon after capturing, as an outside record of the capture. */
export function fingerprintMessage({ capture, receipt }: StoredRecord): string {
  return [
    `Address: ${capture.requestedUrl}`,
    `Captured: ${utcTime(capture.capturedAt)}`,
    `Page SHA-256: ${capture.sha256}`,
    `Fingerprint: ${receipt.fingerprint}`,
  ].join('\n');
}

import { utcTime } from '../display';
import type { Dossier } from './dossier';

/** A few lines to send to someone soon after capturing, as an outside record of the capture. */
export function fingerprintMessage({ capture, receipt }: Dossier): string {
  return [
    `Address: ${capture.requestedUrl}`,
    `Captured: ${utcTime(capture.capturedAt)}`,
    `Page SHA-256: ${capture.sha256}`,
    `Fingerprint: ${receipt.fingerprint}`,
  ].join('\n');
}

import { utcTime } from '../../support/display';
import type { CaptureRecord } from '../capture/captureRecord';
import { wasRedirected } from '../capture/cautions';

/** A few lines to send to someone soon after capturing, as an outside record of the capture. */
export function fingerprintMessage({ capture, receipt }: CaptureRecord): string {
  return [
    `Address: ${capture.requestedUrl}`,
    ...(wasRedirected(capture) ? [`Final address: ${capture.finalUrl}`] : []),
    `Captured: ${utcTime(capture.capturedAt)}`,
    ...(capture.receivedAt === null
      ? []
      : [`Received: ${utcTime(capture.receivedAt)}, in someone's evidence package`]),
    `Page SHA-256: ${capture.sha256}`,
    `Fingerprint: ${receipt.fingerprint}`,
  ].join('\n');
}

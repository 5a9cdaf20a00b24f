import { watchIncomingLinks } from '../../device/incomingLinks';
import { addressInCaptureLink } from '../../validation/captureLink';

/** Reports the address in each capture link that opens the app. Nothing is requested. */
export function watchCaptureLinks(onAddress: (address: string) => void): () => void {
  return watchIncomingLinks((link) => {
    const address = addressInCaptureLink(link);
    if (address !== null) onAddress(address);
  });
}

import { watchIncoming } from '../../device/incoming';
import type { Incoming } from '../../device/types';
import { addressInCaptureLink } from '../../validation/captureLink';

/** Text to find addresses in, or a file to check. */
export type Arrival = Exclude<Incoming, { link: string }>;

/** Reports what is shared to the app, and the address in each capture link. Nothing is requested. */
export function watchArrivals(onArrival: (arrival: Arrival) => void): () => void {
  return watchIncoming((incoming) => {
    if (!('link' in incoming)) return onArrival(incoming);
    const text = addressInCaptureLink(incoming.link);
    if (text !== null) onArrival({ text });
  });
}

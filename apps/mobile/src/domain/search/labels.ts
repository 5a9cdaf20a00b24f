import { fold } from './fold';
import type { Capture } from '../capture/capture';

export type Labelled = Pick<Capture, 'title' | 'domain' | 'requestedUrl' | 'finalUrl'>;

/** What a capture is found by apart from its text and annotations. */
export function labelsOf({ title, requestedUrl, finalUrl }: Labelled): string[] {
  return [...new Set([title ?? '', requestedUrl, finalUrl])];
}

/** No term holds a line feed, so none can match across two labels. */
export const foldLabels = (capture: Labelled): string => labelsOf(capture).map(fold).join('\n');

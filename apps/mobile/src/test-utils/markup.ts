import { noPause } from './unwatched';
import type { RawLink } from '../domain/extraction/anchors';
import { type ScannedMarkup, scanMarkup } from '../domain/extraction/scanMarkup';

type WholeScan = ScannedMarkup & Readonly<{ rawLinks: RawLink[] }>;

/** All that a scan finds, with its links unresolved. */
export async function scanWhole(slices: Iterable<string>, isXhtml = false): Promise<WholeScan> {
  const rawLinks: RawLink[] = [];
  const takeLinks = async (links: readonly RawLink[]): Promise<void> =>
    void rawLinks.push(...links);
  const scanned = await scanMarkup(slices, noPause, takeLinks, isXhtml);
  return { ...scanned, rawLinks };
}

import { type RawLink, type ScannedMarkup, scanMarkup } from '../domain/extraction/scanMarkup';
import { createPartCutter } from '../domain/extraction/textParts';
import type { List } from '../support/compactList';

type WholeScan = ScannedMarkup & Readonly<{ textParts: List<string>; rawLinks: RawLink[] }>;

/** All that a scan finds, with its links unresolved. */
export async function scanWhole(slices: Iterable<string>, isXhtml = false): Promise<WholeScan> {
  const cutter = createPartCutter();
  const rawLinks: RawLink[] = [];
  const scanned = await scanMarkup(
    slices,
    async () => undefined,
    { takeText: cutter.push, takeLinks: async (links) => void rawLinks.push(...links) },
    isXhtml
  );
  return { ...scanned, textParts: cutter.finish(), rawLinks };
}

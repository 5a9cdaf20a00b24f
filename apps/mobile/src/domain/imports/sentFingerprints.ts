import type { Capture } from '../capture/capture';

type Held = Pick<Capture, 'fingerprint' | 'sha256' | 'integrity'>;

/** `page` means that the hash is only a page's, which says nothing of its address or time. */
export type FingerprintAnswer<Item> =
  | Readonly<{ hash: string; match: 'none' }>
  | Readonly<{ hash: string; match: 'capture' | 'page'; capture: Item }>;

// A mail program may wrap the line anywhere, and quote it.
const LABELLED = /fingerprint:((?:[\s>]*[0-9a-f]){64})\b/g;
const BARE = /\b([0-9a-f]{64})\b/g;

/** The fingerprints in text that "Copy fingerprint" gave, or else any hashes in it. */
function hashesIn(pasted: string): string[] {
  const text = pasted.toLowerCase();
  const find = (pattern: RegExp): string[] =>
    [...text.matchAll(pattern)].flatMap(([, hash]) => hash?.replace(/[\s>]/g, '') ?? []);
  const labelled = find(LABELLED);
  return [...new Set(labelled.length > 0 ? labelled : find(BARE))];
}

/** Says, for each fingerprint that was sent earlier, whether one of the captures is that one. */
export function lookUpFingerprints<Item extends Held>(
  pasted: string,
  captures: readonly Item[]
): FingerprintAnswer<Item>[] {
  return hashesIn(pasted).map((hash) => {
    const capture = captures.find(({ fingerprint }) => fingerprint === hash);
    if (capture) return { hash, match: 'capture', capture };
    const page = captures.find(
      ({ sha256, integrity }) => sha256 === hash && integrity === 'intact'
    );
    return page ? { hash, match: 'page', capture: page } : { hash, match: 'none' };
  });
}

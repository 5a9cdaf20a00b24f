import type { Exchange, HeaderMap } from './exchange';
import { CaptureFailure } from './failures';
import { isHtml } from '../extraction/mediaType';

export const MAX_PAGE_BYTES = 25 * 1024 * 1024;

/** What a platform does with a compressed body before the app sees it. */
export type Unpacking = 'keeps-headers' | 'strips-headers';

/** Browsers ignore any other `Content-Encoding`, such as "none" or "UTF-8". */
const CODINGS = /\b(gzip|deflate|br|zstd|compress|dcb|dcz)\b/gi;
const UNPACKABLE = /^(gzip|deflate|br|zstd)$/i;
const PACKED_SIGNATURES = [
  [0x1f, 0x8b, 0x08],
  [0x28, 0xb5, 0x2f, 0xfd],
];

const hasNoBody = (status: number): boolean => status === 204 || status === 304;

/** A body of no bytes is not packed, whatever its label. */
function codingsOf(status: number, headers: HeaderMap): string[] {
  if (hasNoBody(status) || headers.get('content-length') === '0') return [];
  return headers.get('content-encoding')?.match(CODINGS) ?? [];
}

/** The length that the body must have, where the server gave one that still applies. */
export function expectedLength(status: number, headers: HeaderMap): number | null {
  const declared = /^\d+/.exec(headers.get('content-length') ?? '');
  const chunked = /chunked/i.test(headers.get('transfer-encoding') ?? '');
  const applies = !chunked && !hasNoBody(status) && codingsOf(status, headers).length === 0;
  return declared && applies ? Number(declared[0]) : null;
}

/** The app never asks for a range. Some caches send one anyway, and a few label it 200. */
export function isPartial(status: number, headers: HeaderMap): boolean {
  const range = /(\d+)-(\d+)\/(\d+)/.exec(headers.get('content-range') ?? '');
  const fallsShort = range !== null && Number(range[2]) - Number(range[1]) + 1 < Number(range[3]);
  return status === 206 || (status === 200 && fallsShort);
}

/** Throws unless the body is whole and unpacked, and says how far that could be checked. */
export function checkBody(
  body: Uint8Array,
  { status, headers }: Pick<Exchange, 'status' | 'headers'>,
  unpacking: Unpacking
): Pick<Exchange, 'unpacked' | 'lengthChecked'> {
  const looksPacked = PACKED_SIGNATURES.some((bytes) => bytes.every((b, i) => body[i] === b));
  const [coding, ...further] = codingsOf(status, headers);
  if (coding) {
    const handled = unpacking === 'keeps-headers' && UNPACKABLE.test(coding) && !further.length;
    if (looksPacked || !handled) throw new CaptureFailure('stillPacked');
    return { unpacked: 'yes', lengthChecked: false };
  }
  const expected = expectedLength(status, headers);
  if (expected !== null && body.length < expected) throw new CaptureFailure('cutShort');
  const mayBeHidden = unpacking === 'strips-headers' && !headers.has('content-length');
  // A page that was packed twice has lost one layer, and the label with it.
  if (mayBeHidden && looksPacked && isHtml(headers.get('content-type') ?? null)) {
    throw new CaptureFailure('stillPacked');
  }
  return { unpacked: mayBeHidden ? 'unknown' : 'no', lengthChecked: expected === body.length };
}

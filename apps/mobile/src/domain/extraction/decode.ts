// Unlike encoding-lite.js, this entry point has the Japanese, Chinese and Korean encodings.
import { TextDecoder as StandardDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

import { contentKind, declaredCharset } from './mediaType';

const SLICE_BYTES = 16_384;
/** Real pages declare their charset far beyond the 1,024 bytes that the standard asks for. */
const PRESCAN_BYTES = 131_072;
const FALLBACK = 'UTF-8';

/** The encoding's standard name, from a byte order mark, the header or a meta tag, else UTF-8. */
export function detectEncoding(bytes: Uint8Array, contentType: string | null): string {
  const encoding = sniffEncoding(bytes.subarray(0, PRESCAN_BYTES), {
    transportLayerEncodingLabel: declaredCharset(contentType),
    defaultEncoding: FALLBACK,
    maxPrescanBytes: contentKind(bytes, contentType) === 'text' ? 0 : PRESCAN_BYTES,
  });
  // The standard's name for retired encodings, such as ISO-2022-KR, that have no decoder.
  return encoding === 'replacement' ? FALLBACK : encoding;
}

/** The bytes as text, a little at a time. No slice is empty or ends inside a character. */
export function decodeInSlices(bytes: Uint8Array, contentType: string | null): Generator<string> {
  return decodeAs(bytes, detectEncoding(bytes, contentType));
}

export function* decodeAs(bytes: Uint8Array, encoding: string): Generator<string> {
  const decoder = new StandardDecoder(encoding);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    const slice = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    if (slice !== '') yield slice;
  }
}

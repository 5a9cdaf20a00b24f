import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

export type Bytes = Uint8Array<ArrayBuffer>;

export const MB = 1024 * 1024;

const encoder = new TextEncoder();

export const utf8 = (text: string): Bytes => encoder.encode(text);
export const fromUtf8 = (bytes: Bytes): string => utf8toStringLoose(bytes);

export function joinBytes(pieces: readonly Uint8Array[]): Bytes {
  const joined = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

export function* slices(bytes: Bytes, size: number): Generator<Bytes> {
  for (let start = 0; start < bytes.length; start += size)
    yield bytes.subarray(start, start + size);
}

import { Inflate } from 'fflate';

import type { ZipEntry } from './directory';
import { type Bytes, joinBytes, slices } from '../../../support/bytes';
import type { Pause } from '../../../support/pacing';
import { clip } from '../../extraction/strings';

const BLOCK_HEADER_BYTES = 5;

/** Deflate unpacks to this many times its size at most, so one slice gives about 8 MB. */
const MAX_GROWTH = 1032;
const SLICE_BYTES = 8 * 1024;

/** An uncompressed block gives nothing until its 64 KB are in. More than that is not Deflate. */
const MAX_IDLE_SLICES = 16;

export const pastItsSize = ({ name }: ZipEntry): Error =>
  new Error(`This ZIP file is unsafe: “${clip(name, 100)}” unpacks past its stated size.`);

/**
 * The app writes Deflate's uncompressed blocks (RFC 1951, 3.2.4), which need only be cut out. Null
 * for anything else, or for more blocks than an entry of this size would be given.
 */
function uncompressedBlocks(packed: Bytes): Bytes[] | null {
  const blocks: Bytes[] = [];
  for (let at = 0; blocks.length < 2 + packed.length / SLICE_BYTES;) {
    const [kind = 2, low = 0, high = 0] = packed.subarray(at, at + 3);
    const start = at + BLOCK_HEADER_BYTES;
    at = start + low + high * 256;
    if (kind > 1 || at > packed.length) return null;
    if (at > start) blocks.push(packed.subarray(start, at));
    if (kind === 1) return blocks;
  }
  return null;
}

async function inflate(entry: ZipEntry, packed: Bytes, pause: Pause): Promise<Bytes | null> {
  const bytes = new Uint8Array(Math.min(entry.size, packed.length * MAX_GROWTH));
  let [length, idleSlices] = [0, 0];
  const inflater = new Inflate((piece) => {
    if (length + piece.length <= bytes.length) bytes.set(piece, length);
    length += piece.length;
    idleSlices = piece.length > 0 ? 0 : idleSlices + 1;
  });
  for (const slice of slices(packed, SLICE_BYTES)) {
    try {
      inflater.push(slice);
    } catch {
      return null;
    }
    if (length > entry.size) throw pastItsSize(entry);
    if (idleSlices > MAX_IDLE_SLICES) return null;
    await pause();
  }
  return bytes.subarray(0, length);
}

/**
 * An entry's bytes, or null if they are damaged. Its CRC is not checked, which would take longer
 * than all else on a phone: a bag's manifests cover every file with SHA-256.
 */
export async function unpack(entry: ZipEntry, packed: Bytes, pause: Pause): Promise<Bytes | null> {
  const blocks = entry.isDeflated ? uncompressedBlocks(packed) : [packed];
  if (!blocks) return inflate(entry, packed, pause);
  const bytes = blocks.length === 1 && blocks[0] ? blocks[0] : joinBytes(blocks);
  if (bytes.length > entry.size) throw pastItsSize(entry);
  return bytes;
}

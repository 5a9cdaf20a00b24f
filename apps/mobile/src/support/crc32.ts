import { buf } from 'crc-32';

import { type Bytes, slices } from './bytes';
import type { Pause } from './pacing';

const SLICE_BYTES = 128 * 1024;

/** The checksum that a ZIP file needs, unsigned. */
export async function crc32(bytes: Bytes, pause: Pause): Promise<number> {
  let crc = 0;
  for (const slice of slices(bytes, SLICE_BYTES)) {
    crc = buf(slice, crc);
    await pause();
  }
  return crc >>> 0;
}

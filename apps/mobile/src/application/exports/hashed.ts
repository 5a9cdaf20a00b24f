import { sha256 } from '../../device/hashing';
import type { Bytes } from '../../support/bytes';

export type Hashed = Readonly<{ bytes: Bytes; sha256: string }>;

/** Every export hashes the very bytes that it is about to write. Null stands for a missing page. */
export const hashed = async (bytes: Bytes | null): Promise<Hashed | null> =>
  bytes && { bytes, sha256: await sha256(bytes) };

import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Bytes } from '../domain/bytes';

export async function sha256(bytes: Bytes): Promise<string> {
  return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

export const newId = customRandom(urlAlphabet, 21, (size) => getRandomValues(new Uint8Array(size)));

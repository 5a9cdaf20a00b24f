import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Bytes } from '../support/bytes';

export async function sha256(bytes: Bytes): Promise<string> {
  return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

const ID_LENGTH = 21;
const ID = new RegExp(`^[\\w-]{${ID_LENGTH}}$`);

export const isId = (text: string): boolean => ID.test(text);

export const newId = customRandom(urlAlphabet, ID_LENGTH, (size) =>
  getRandomValues(new Uint8Array(size))
);

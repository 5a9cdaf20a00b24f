import { createHash, randomFillSync } from 'node:crypto';
import { statSync } from 'node:fs';

import { pathOf } from './fileSystem';
import { phone } from './state';

/** expo-crypto */
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const getRandomValues = (bytes) => randomFillSync(bytes);
export const digest = async (algorithm, bytes) =>
  Uint8Array.from(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer;

/** expo-keep-awake, as in a release build, where nothing else keeps the screen on */
export const awakeTags = new Set();
export const activateKeepAwakeAsync = async (tag) => void awakeTags.add(tag);
export async function deactivateKeepAwake(tag) {
  if (!awakeTags.delete(tag)) throw new Error(`The wake lock ${tag} has not activated yet`);
}

export function openShareSheet(uris) {
  const paths = uris.map(pathOf);
  for (const path of paths) {
    if (!path.startsWith(`${phone.root}/cache/`) || !statSync(path).isFile()) {
      throw new Error(`Not a file in the cache directory: ${path}`);
    }
  }
  phone.shareSheets.push(paths);
}

export default {
  /** react-native-share, with a user who then cancels */
  async open({ urls, failOnCancel = true }) {
    openShareSheet(urls);
    if (failOnCancel) throw new Error('User did not share');
  },
  /** @react-native-async-storage/async-storage */
  getItem: async (key) => phone.preferences.get(key) ?? null,
  setItem: async (key, value) => void phone.preferences.set(key, value),
};

/** expo-sharing. It lacks the two calls that would request a shared address, so using one fails. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { Platform } from 'react-native';

import { openShareSheet } from './smallModules';
import { phone } from './state';

export const shareAsync = async (uri) => openShareSheet([uri]);

/** Only the latest share is held, and it is given again and again until it is cleared. */
let held = { root: '', payloads: [] };
const appGroup = () => join(phone.root, 'app group');

export const getSharedPayloads = () => (held.root === phone.root ? held.payloads : []);

export function clearSharedPayloads() {
  held = { root: '', payloads: [] };
  rmSync(appGroup(), { recursive: true, force: true });
}

/** The other app's side. iOS copies a file into the app group, and Android lends the original. */
export function holdShare(...items) {
  const payloads = items.map(({ url, text, name, bytes, mimeType }) => {
    if (url) return { shareType: 'url', value: url, mimeType: 'text/html' };
    if (text) return { shareType: 'text', value: text, mimeType: 'text/plain' };
    const isIos = Platform.OS === 'ios';
    const path = join(isIos ? appGroup() : join(phone.root, 'other app'), name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    const value = `${isIos ? 'file://' : 'content://provider'}${encodeURI(path)}`;
    return { shareType: 'file', value, mimeType };
  });
  held = { root: phone.root, payloads };
}

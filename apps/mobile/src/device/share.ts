import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { uriOf } from './nativePaths';
import type { SharedFile } from './types';

/** Opens one share sheet. The files must outlive it: Android's receiver may read them later. */
export async function shareFiles(shared: readonly SharedFile[]): Promise<void> {
  const [only, ...others] = shared;
  if (only && others.length === 0) {
    await shareAsync(uriOf(only.path), { mimeType: only.mimeType });
  } else {
    const urls = shared.map((file) => uriOf(file.path));
    await Share.open({ urls, type: '*/*', failOnCancel: false });
  }
}

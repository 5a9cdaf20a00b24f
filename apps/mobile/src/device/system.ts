import { getLocales } from 'expo-localization';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState, Platform } from 'react-native';

// Not from expo-constants, whose copy in a web build can be an earlier release's, out of a cache.
import { version } from '../../../../package.json';
import type { Named } from '../domain/formats/receipt';

export function appIdentity(): Named & Readonly<{ version: string }> {
  return { name: 'PageArchive', version };
}

export function operatingSystem(): Named {
  if (Platform.OS === 'android') return { name: 'Android', version: Platform.constants.Release };
  if (Platform.OS === 'ios') return { name: 'iOS', version: Platform.Version };
  return { name: 'browser preview', version: null };
}

/** Android appends the user's regional preferences, as in `en-US-u-fw-mon`. No site is told those. */
export const preferredLanguage = (): string =>
  getLocales()[0].languageTag.replace(/-[a-z\d]-.*/i, '');

/**
 * True only where the system reports no network at all. `isInternetReachable` is false on some VPNs,
 * and Android's `isConnected` is false on a transport that it has no name for, such as USB.
 */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.type === NetworkStateType.NONE;
}

/** Reports when the app goes where a phone may suspend it. Returns how to stop. */
export function watchSuspension(onSuspended: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // A browser's hidden tab goes on downloading.
    if (state === 'background' && Platform.OS !== 'web') onSuspended();
  });
  return () => subscription.remove();
}

import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import type { Named } from '../domain/formats/receipt';

export function appIdentity(): Named & Readonly<{ version: string }> {
  return { name: 'PageArchive', version: Constants.expoConfig?.version ?? 'unknown' };
}

export function operatingSystem(): Named {
  if (Platform.OS === 'android') return { name: 'Android', version: Platform.constants.Release };
  if (Platform.OS === 'ios') return { name: 'iOS', version: Platform.Version };
  return { name: 'browser preview', version: null };
}

export const preferredLanguage = (): string => getLocales()[0].languageTag;

/** `isInternetReachable` is false on some VPNs, so only a plain "not connected" counts. */
export async function isOffline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected === false;
}

import { Platform } from 'react-native';

import { phone } from './state';

/** expo-network */
export const NetworkStateType = { NONE: 'NONE', UNKNOWN: 'UNKNOWN', VPN: 'VPN' };

/** The least promising state that still works: a VPN on iOS, and USB tethering on Android. */
export async function getNetworkStateAsync() {
  const working = Platform.OS === 'android' ? 'UNKNOWN' : 'VPN';
  const type = phone.online ? working : 'NONE';
  return { type, isConnected: type === 'VPN', isInternetReachable: false };
}

/** expo-localization. Android's tag carries the regional preferences. */
export const getLocales = () => [
  { languageTag: Platform.OS === 'android' ? 'en-GB-u-fw-mon-mu-celsius' : 'en-GB' },
];

import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const IDENTIFIER = 'org.pagearchive.app';

/** An address, text, or the ZIP of a package or backup. */
const SHARE_TARGETS = {
  ios: {
    enabled: true,
    appGroupId: `group.${IDENTIFIER}`,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsFileWithMaxCount: 1,
    },
  },
  android: {
    enabled: true,
    singleShareMimeTypes: ['text/plain', 'application/zip', 'application/x-zip-compressed'],
  },
};

const config: ExpoConfig = {
  name: 'Page Archive',
  slug: 'page-archive',
  scheme: 'pagearchive',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // App Store uploads are refused without it, since react-native-share links the Photos library.
      NSPhotoLibraryUsageDescription: 'Page Archive never asks for your photos.',
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      backgroundColor: '#066a4b',
      foregroundImage: './assets/icon-mark.png',
      monochromeImage: './assets/icon-mark.png',
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png' },
  plugins: [
    './plugins/withAndroidPrivacy.ts',
    './plugins/withIosPrivacy.ts',
    ['expo-sharing', SHARE_TARGETS],
  ],
};

export default config;

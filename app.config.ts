import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ICON_BACKGROUND_COLOR = '#123D31';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

/** Declared by the Expo template or by a dependency, and not used by the app. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'FOREGROUND_SERVICE',
  'SCHEDULE_EXACT_ALARM',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.redolent.dev' : 'app.redolent';

// The development variant needs the network to reach Metro.
const blockedPermissions = isDevelopment
  ? UNUSED_PERMISSIONS
  : [...NETWORK_PERMISSIONS, ...UNUSED_PERMISSIONS];

const config: ExpoConfig = {
  name: isDevelopment ? 'Redolent (Dev)' : 'Redolent',
  slug: 'redolent',
  version,
  platforms: ['android', 'ios'],
  // The date picker does not fit a phone in landscape.
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    // The default, true, uploads the database to Google Drive.
    allowBackup: false,
    blockedPermissions: blockedPermissions.map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      backgroundColor: ICON_BACKGROUND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  plugins: [
    ...(isDevelopment ? [] : ['./plugins/withoutNetworkAccess']),
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    './plugins/withNotificationIcon',
    [
      'expo-build-properties',
      // notifee ships its Android core as a local Maven repository.
      {
        android: {
          extraMavenRepos: [
            '../../node_modules/@notifee/react-native/android/libs',
          ],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;

import { APPLICATION_ID } from './constants/application.js';

const IOS_STRINGS = {
  en: {
    CFBundleDisplayName: 'Duri',
    NSLocationWhenInUseUsageDescription:
      'Duri uses your location to log where you are and to show what is nearby.',
  },
  ko: {
    CFBundleDisplayName: '두리',
    NSLocationWhenInUseUsageDescription:
      '지금 있는 장소를 기록하고 가까운 곳을 보여 드리는 데 위치를 사용해요.',
  },
};

// Expo's template and Notifee declare these, and Duri uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

// Gradle resolves this from android/app.
const NOTIFEE_REPOSITORY = '../../node_modules/@notifee/react-native/android/libs';

/** A development build signs in with test logins, so it may have no Google client id. */
function listGoogleSignInPlugins(iosClientId) {
  if (!iosClientId) {
    return [];
  }
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

export default {
  name: 'Duri',
  slug: 'duri',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: IOS_STRINGS.en },
    ko: { ios: IOS_STRINGS.ko, android: { app_name: '두리' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // Records come back from Firestore; a system backup would copy them to another service.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
    ['expo-localization', { supportedLocales: Object.keys(IOS_STRINGS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_STRINGS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#6246EA',
        dark: { image: './assets/splash.png', backgroundColor: '#281B6B' },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    ...listGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ['./plugins/withAndroidStorageSize.cjs', { megabytes: 200 }],
    ['./plugins/withNotificationIcon.cjs', { image: './assets/notification-icon.png' }],
  ],
};

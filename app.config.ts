import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

/** Also the Android package. The watch app and the widget append their own suffixes. */
const BUNDLE_IDENTIFIER = 'com.turnline.app';
const APP_GROUP_IDENTIFIER = `group.${BUNDLE_IDENTIFIER}`;
/** Both stores require a higher number with each upload. */
const BUILD_NUMBER = 1;

const BACKGROUND_COLOR = '#0E0F12';
const PRIMARY_COLOR = '#FF7A66';

const config: ExpoConfig = {
  name: 'Turnline',
  slug: 'turnline',
  scheme: 'turnline',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Expo's template, expo-file-system and expo-application add these for unused features.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
    // The iOS 27 SDK requires the scene life cycle, which is the default from Expo SDK 58.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withAndroidPrivacy',
    // Must precede @bacons/apple-targets, which copies the app group to the widget.
    ['./plugins/withAppGroup', APP_GROUP_IDENTIFIER],
    '@bacons/apple-targets',
  ],
};

export default config;

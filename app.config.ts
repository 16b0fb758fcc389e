import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

// Expo reads this file without the project's TypeScript modules, so these repeat constants/theme.ts.
const SKY = '#5C94FC';
const PAPER = '#F0F6FF';

const APP_ID = 'org.grammarlearningkids.app';

/** Expo's template and the libraries ask for these. Nothing leaves the device, so the app needs none of them. */
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

/** For a host that serves the web app below its root: `BASE_PATH=/grammar npm run build:web`. */
const baseUrl = process.env.BASE_PATH?.replace(/^\/*/, '/').replace(/\/+$/, '');

const config: ExpoConfig = {
  name: 'Grammar Learning Kids',
  slug: 'grammar-learning-kids',
  version,
  description,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/generated/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/generated/adaptive-icon.png', backgroundColor: SKY },
  },
  web: {
    output: 'single',
    lang: 'en',
    shortName: 'Grammar Kids',
    themeColor: SKY,
    backgroundColor: PAPER,
    favicon: './assets/generated/favicon.png',
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/generated/splash.png', imageWidth: 200, backgroundColor: PAPER }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/with-debug-network',
    './plugins/with-no-android-transfer',
    './plugins/with-no-icloud-backup',
  ],
  experiments: { reactCompiler: true, baseUrl },
};

export default config;

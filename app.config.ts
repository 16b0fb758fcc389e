import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

// Expo reads this file without the project's TypeScript modules, so these repeat constants/theme.ts.
const SKY = '#5C94FC';
const PAPER = '#F0F6FF';

const APP_ID = 'org.grammarlearningkids.app';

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
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  experiments: { reactCompiler: true },
};

export default config;

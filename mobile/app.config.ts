import type { ExpoConfig } from 'expo/config';

const NAVY = '#151D4F';
const APP_ID = 'com.paypercall.console';

// Only the web export sets a base URL. The web app talks to the server that served it.
const API_URL = process.env.API_URL;
const WEB_BASE_URL = process.env.WEB_BASE_URL;
const isRelease = process.env.NODE_ENV === 'production';

if (isRelease && !WEB_BASE_URL && !API_URL?.startsWith('https://')) {
  throw new Error('A release build needs API_URL, the https:// address of your server.');
}

export default {
  name: 'Pay Per Call',
  slug: 'pay-per-call',
  scheme: 'paypercall',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  plugins: [
    'expo-router',
    ['expo-av', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: WEB_BASE_URL },
  extra: { apiUrl: API_URL?.replace(/\/+$/, '') },
} satisfies ExpoConfig;

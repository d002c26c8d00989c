import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#5b3df5';
const APPLICATION_ID = 'com.hirebell.app';

const config: ExpoConfig = {
  name: 'Hirebell',
  slug: 'hirebell',
  description: 'Post a job once, reach every board, and hire as a team.',
  version: '1.0.0',
  scheme: 'hirebell',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The offline cache holds applicants' personal data, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: ACCENT_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'hiring' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Hirebell uses the photo you choose as your company logo or an applicant’s résumé.',
        cameraPermission: 'Hirebell uses the camera to photograph an applicant’s paper résumé.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

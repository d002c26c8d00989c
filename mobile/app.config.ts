import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const ACCENT_COLOR = '#5b3df5';
const APPLICATION_ID = 'com.hirebell.app';

// Emails link to APP_URL. Both systems open such a link in the app only when it uses HTTPS and its host names the app.
const appUrl = process.env.APP_URL ? new URL(process.env.APP_URL) : undefined;
const linkHost = appUrl?.protocol === 'https:' ? appUrl.hostname : undefined;

/** A store refuses a number that it has seen. 1.2.0 gives 1020000, and `buildIndex` counts further uploads of a version. */
function calculateBuildNumber(version: string, buildIndex: string): number {
  const parts = [...version.split('.'), buildIndex];
  if (!parts.every((part) => /^\d{1,2}$/.test(part)))
    throw new Error(`BUILD_INDEX ${buildIndex} and each part of version ${version} must be an integer from 0 to 99`);
  return Number(parts.map((part) => part.padStart(2, '0')).join(''));
}

const buildNumber = calculateBuildNumber(packageJson.version, process.env.BUILD_INDEX || '0');

const config: ExpoConfig = {
  name: 'Hirebell',
  slug: 'hirebell',
  description: 'Post a job once, reach every board, and hire as a team.',
  version: packageJson.version,
  scheme: 'hirebell',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The share sheet offers "Save Image" for a downloaded photo, and iOS ends an app that saves one without this text.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Hirebell saves a résumé photo to your library when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost },
          },
        ]
      : undefined,
    // Expo's template requests it, and the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    // The app is in English only, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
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

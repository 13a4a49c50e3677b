/// <reference types="node" />
import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type english from './src/locales/en.json';

const APPLICATION_ID = 'app.carrel.mobile';
// Both stores refuse an upload whose number is not higher than the last one's.
const BUILD_NUMBER = 1;
const LOCALES_DIRECTORY = path.join(__dirname, 'src/locales');

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  // Apple counts a ping's three decimals as precise.
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'ProductInteraction',
  'OtherDataTypes',
];

const BLOCKED_ANDROID_PERMISSIONS = [
  // The system's own event editor and pickers need none of these four.
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // Expo's template requests it, but the app never draws over other apps.
  'SYSTEM_ALERT_WINDOW',
];

function readPermissionTexts(language: string) {
  const text = readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
  const { permissions } = JSON.parse(text) as typeof english;
  return {
    NSCameraUsageDescription: permissions.camera,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSCalendarsUsageDescription: permissions.calendar,
    NSCalendarsFullAccessUsageDescription: permissions.calendar,
  };
}

const languages = readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

const linkHosts = process.env.APP_URL ? [new URL(process.env.APP_URL).hostname] : [];

const config: ExpoConfig = {
  name: 'Carrel',
  slug: 'carrel',
  // The second scheme receives Google's sign-in redirect.
  scheme: ['carrel', APPLICATION_ID],
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: readPermissionTexts(language) }]),
  ),
  ios: {
    infoPlist: { ...readPermissionTexts('en'), CFBundleAllowMixedLocalizations: true },
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the required-reason APIs that each library declares.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host },
    })),
    // Cached conversations must not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#B04E06' },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    'expo-apple-authentication',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-image-picker',
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but Apple requires a text because the library links Core Motion.
        motionUsagePermission: 'Carrel does not read your motion activity.',
      },
    ],
    ['expo-calendar', { remindersPermission: 'Carrel does not read or change your reminders.' }],
  ],
};

export default config;

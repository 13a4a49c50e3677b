/// <reference types="node" />
import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type english from './src/locales/en.json';

const APPLICATION_ID = 'app.carrel.mobile';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/locales');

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
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Cached conversations must not be copied to a cloud backup.
    allowBackup: false,
    // Events are added through the system's own dialog, which needs no permission.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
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
    'expo-camera',
    'expo-image-picker',
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    'expo-calendar',
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.carrel.mobile';
const CAMERA_PERMISSION =
  'Carrel uses the camera for your photo, your ID check and video calls after a reveal.';
const MICROPHONE_PERMISSION = 'Carrel uses the microphone for calls.';

const config: ExpoConfig = {
  name: 'Carrel',
  slug: 'carrel',
  // The second scheme receives Google's sign-in redirect.
  scheme: ['carrel', APPLICATION_ID],
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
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
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Carrel opens your photos so that you can choose your picture or your ID.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Carrel uses your location to show people and meeting places nearby. Others see only a 500 m area, and only if you allow it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Carrel adds the meetups and office hours that you choose to your calendar.',
      },
    ],
  ],
};

export default config;

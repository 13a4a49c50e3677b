import { LOOPBACK_HOST, type StackAddresses } from '../addresses';

/** Keeps the Firebase and Expo tools off the network. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function getBackendVariables({ appUrl, apiUrl, ports }: StackAddresses) {
  return {
    APP_URL: appUrl,
    API_URL: apiUrl,
    CONTACT_EMAIL: 'help@carrel.example',
    MAIL_FROM: 'hello@carrel.example',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    HASH_KEY: 'hash-key-for-the-local-emulators-only',
  };
}

/** Points firebase-admin in this process at the emulators. */
export function configureAdminSdk({ ports }: StackAddresses): void {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
}

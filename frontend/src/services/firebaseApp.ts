import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import type { AppSettings } from '../types/settings';
import { authPersistence } from './authPersistence';

let appSettings: AppSettings | undefined;

export function initializeFirebase(settings: AppSettings): void {
  appSettings = settings;
  const app = initializeApp({
    apiKey: settings.firebaseApiKey,
    projectId: settings.firebaseProjectId,
  });
  const auth = initializeAuth(app, { persistence: authPersistence });
  // This is the SDK's only way to use another address for Auth.
  if (settings.authUrl) connectAuthEmulator(auth, settings.authUrl, { disableWarnings: true });
}

export function getAppSettings(): AppSettings {
  if (!appSettings) throw new Error('getAppSettings was called before initializeFirebase.');
  return appSettings;
}

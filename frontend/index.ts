import { parseSettings } from '@carrel/common/settings';
import { z } from 'zod';
import { createPlatformSignIn } from './src/services/platformSignIn';
import { startApp } from './src/startApp';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url(),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_AUTH_URL: z.url().optional(),
  EXPO_PUBLIC_FIRESTORE_URL: z.url().optional(),
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_APPLE_CLIENT_ID: z.string().optional(),
});

// Expo inlines a variable only where its full name is spelled out.
const environment = parseSettings(environmentSchema, {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_AUTH_URL: process.env.EXPO_PUBLIC_AUTH_URL,
  EXPO_PUBLIC_FIRESTORE_URL: process.env.EXPO_PUBLIC_FIRESTORE_URL,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  EXPO_PUBLIC_APPLE_CLIENT_ID: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
});

startApp(
  {
    apiUrl: environment.EXPO_PUBLIC_API_URL,
    firebaseApiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    firebaseProjectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    authUrl: environment.EXPO_PUBLIC_AUTH_URL,
    firestoreUrl: environment.EXPO_PUBLIC_FIRESTORE_URL,
  },
  {
    platformSignIn: createPlatformSignIn({
      googleClientId: environment.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
      appleClientId: environment.EXPO_PUBLIC_APPLE_CLIENT_ID,
    }),
  },
);

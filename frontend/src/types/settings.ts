export interface AppSettings {
  apiUrl: string;
  firebaseApiKey: string;
  firebaseProjectId: string;
  /** Overrides Google's address for Firebase Auth. */
  authUrl?: string;
  /** Overrides Google's address for Firestore. */
  firestoreUrl?: string;
}

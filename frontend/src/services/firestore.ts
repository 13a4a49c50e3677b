import { ApiError } from '@carrel/common/api/endpoint';
import { getApp } from 'firebase/app';
import {
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  terminate,
  updateDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { isNetworkOnline, watchResume } from './connectivity';
import { getAppSettings } from './firebaseApp';

const SAVE_TIMEOUT_MS = 20_000;

let database: Firestore | undefined;

export function getDatabase(): Firestore {
  if (database) return database;
  const { firestoreUrl } = getAppSettings();
  const url = firestoreUrl ? new URL(firestoreUrl) : undefined;
  database = initializeFirestore(
    getApp(),
    url ? { host: url.host, ssl: url.protocol === 'https:' } : {},
  );
  return database;
}

/** Returns the function that ends the session, which drops the SDK's cache and queued writes. */
export function startDatabaseSession(): () => void {
  const stopWatching = watchResume(() => {
    // Restarting the streams skips the SDK's reconnect back-off, which can reach a minute.
    void disableNetwork(getDatabase());
    void enableNetwork(getDatabase());
  });
  return () => {
    stopWatching();
    if (database) void terminate(database);
    database = undefined;
  };
}

/** Offline, the SDK leaves a write pending forever; a form needs a result to show. */
export async function saveFields(path: string, fields: DocumentData): Promise<void> {
  if (!isNetworkOnline()) throw new ApiError('offline');
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('offline')), SAVE_TIMEOUT_MS);
    void updateDoc(doc(getDatabase(), path), fields)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

import { ApiError } from '@carrel/common/api/endpoint';
import { getApp } from 'firebase/app';
import {
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  runTransaction,
  terminate,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { isNetworkOnline, watchResume } from './connectivity';
import { getAppSettings } from './firebaseApp';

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

/** A plain write stays queued while offline and applies later; a transaction fails, as a form needs. */
export async function saveFields(path: string, fields: DocumentData): Promise<void> {
  if (!isNetworkOnline()) throw new ApiError('offline');
  await runTransaction(
    getDatabase(),
    (transaction) => Promise.resolve(transaction.update(doc(getDatabase(), path), fields)),
    { maxAttempts: 2 },
  );
}

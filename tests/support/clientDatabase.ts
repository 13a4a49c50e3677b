import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { addresses } from './addresses';
import { backend } from './backend';

setLogLevel('silent');

/** The client SDK as `userId`, under the shipped rules; with null, under no rules at all. */
export function openClientDatabase(userId: string | null) {
  const database = getFirestore(initializeApp({ projectId: backend.projectId }, randomUUID()));
  const mockUserToken = userId === null ? 'owner' : { user_id: userId };
  connectFirestoreEmulator(database, LOOPBACK_HOST, addresses.ports.firestore, { mockUserToken });
  return database;
}

import { buildTextMessage } from '@carrel/common/entities/message';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { addresses } from '../support/addresses';

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: `demo-${randomUUID().slice(0, 13)}`,
  firestore: {
    host: LOOPBACK_HOST,
    port: addresses.ports.firestore,
    rules: readFileSync('../firestore.rules', 'utf8'),
  },
});
afterAll(() => environment.cleanup());

export const databases = {
  signedOut: environment.unauthenticatedContext().firestore(),
  stranger: environment.authenticatedContext('stranger').firestore(),
  partner: environment.authenticatedContext('partner').firestore(),
  owner: environment.authenticatedContext('owner').firestore(),
  moderator: environment.authenticatedContext('moderator', { moderator: true }).firestore(),
};

export const USER = {
  role: 'student',
  status: 'active',
  sendPausedUntil: null,
  editPausedUntil: null,
};
export const CONNECTION = { memberIds: ['owner', 'partner'], state: 'active', messageCount: 0 };
export const PROFILE = {
  role: 'student',
  status: 'active',
  adultFrom: new Date(0),
  avatar: { shape: 'circle', colour: 'red', emoji: '🦉' },
  goals: ['algorithms'],
  about: '',
  language: 'en',
  mapVisible: false,
  verificationMethod: null,
};

// The emulator treats the token "owner" as the project's administrator.
const serverDatabase = getFirestore(initializeApp({ projectId: environment.projectId }));
connectFirestoreEmulator(serverDatabase, LOOPBACK_HOST, addresses.ports.firestore, {
  mockUserToken: 'owner',
});

export function writeAsServer(documentsByPath: Record<string, object>) {
  const batch = writeBatch(serverDatabase);
  for (const [path, data] of Object.entries(documentsByPath))
    batch.set(doc(serverDatabase, path), data);
  return batch.commit();
}

export function deleteAsServer(path: string) {
  return deleteDoc(doc(serverDatabase, path));
}

export function writeAccounts() {
  const entries = ['stranger', 'partner', 'owner', 'moderator'].flatMap((userId) => [
    [`users/${userId}`, { ...USER, role: userId === 'moderator' ? 'moderator' : 'student' }],
    [`profiles/${userId}`, PROFILE],
  ]);
  return writeAsServer({ ...Object.fromEntries(entries), 'connections/chat': CONNECTION });
}

export function buildOwnerMessage(id = randomUUID()) {
  return buildTextMessage(
    { id, connectionId: 'chat', senderId: 'owner', body: 'Hello', language: 'en' },
    serverTimestamp(),
  );
}

export async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

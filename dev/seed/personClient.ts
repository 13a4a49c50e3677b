import { memoize } from '@carrel/backend/utils/memoize';
import { buildTextMessage, getMessagesPath } from '@carrel/common/entities/message';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, type StackAddresses } from '../addresses';
import { createApiCaller } from '../callApi';
import { SEED_PASSWORD, type SeedPerson } from './people';

export type PersonClient = ReturnType<typeof createPersonClient>;

/** Acts as a seeded person, through the same sign-in, API and rules as the app. */
export function createPersonClient(addresses: StackAddresses, person: SeedPerson) {
  const signIn = memoize(async () => {
    const app = initializeApp(
      { apiKey: 'emulator', projectId: addresses.projectId },
      person.userId,
    );
    connectAuthEmulator(getAuth(app), addresses.authUrl, { disableWarnings: true });
    connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, addresses.ports.firestore);
    const { user } = await signInWithEmailAndPassword(getAuth(app), person.email, SEED_PASSWORD);
    return { user, database: getFirestore(app) };
  });

  return {
    ...person,
    call: createApiCaller(addresses.apiUrl, async () => (await signIn()).user.getIdToken()),
    async sendMessage(
      connectionId: string,
      body: string,
      language = person.account.language,
    ): Promise<void> {
      const { database } = await signIn();
      const message = buildTextMessage(
        { id: randomUUID(), connectionId, senderId: person.userId, body, language },
        serverTimestamp(),
      );
      await setDoc(doc(database, getMessagesPath(connectionId), message.id), message);
    },
  };
}

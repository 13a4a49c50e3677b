import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { findCollectionPaths } from '../support/sourceCollections';
import {
  buildOwnerMessage,
  CONNECTION,
  databases,
  deleteAsServer,
  isAllowed,
  PROFILE,
  USER,
  writeAccounts,
  writeAsServer,
} from './environment';

const READ = ['get', 'list'];
const MESSAGE = buildOwnerMessage();
const SHARED = {
  data: CONNECTION,
  getFilter: (userId) =>
    where('memberIds', 'array-contains', userId === 'partner' ? userId : 'owner'),
  allowed: { owner: READ, partner: READ },
};
const PRIVATE = {
  data: { userId: 'owner' },
  getFilter: () => where('userId', '==', 'owner'),
  allowed: { owner: READ },
};

const CLIENT_COLLECTIONS = [
  { path: 'users', data: USER, allowed: { owner: ['get'], bannedOwner: ['get'] } },
  { path: 'profiles', data: PROFILE, allowed: { owner: ['get', 'update'], bannedOwner: ['get'] } },
  {
    path: 'identities',
    data: { realName: 'Ada' },
    allowed: { owner: ['get'], bannedOwner: ['get'] },
  },
  {
    path: 'preferences',
    data: { pushEnabled: true, digestEnabled: false },
    allowed: { owner: ['get', 'update'] },
  },
  { path: 'progress', data: { xp: 1 }, allowed: { owner: ['get'] } },
  {
    path: 'users/owner/readMarkers',
    id: 'chat',
    data: { readCount: 1, readAt: serverTimestamp() },
    allowed: { owner: [...READ, 'update', 'create'] },
  },
  {
    path: 'connections/chat/messages',
    id: MESSAGE.id,
    data: MESSAGE,
    allowed: { owner: [...READ, 'create'], partner: READ },
  },
  {
    path: 'mapStamps/adult/areas',
    data: { version: 1 },
    allowed: { owner: ['get'], partner: ['get'], stranger: ['get'], moderator: ['get'] },
  },
  ...['connections', 'calls', 'meetups', 'areaRequests', 'bookings'].map((path) => ({
    path,
    ...SHARED,
  })),
  { ...PRIVATE, path: 'idRequests', allowed: { moderator: READ } },
  ...['notices', 'meetupCodes', 'coachSessions', 'xpEvents', 'userAchievements'].map((path) => ({
    path,
    ...PRIVATE,
  })),
];

// A collection that the backend gains is expected to be closed until it is listed above.
const SERVER_COLLECTIONS = [...findCollectionPaths(), 'connections/chat/countedMessages']
  .filter((path) => !CLIENT_COLLECTIONS.some((entry) => entry.path === path))
  .map((path) => ({ ...PRIVATE, path, data: { ...CONNECTION, userId: 'owner' }, allowed: {} }));

async function listAllowedOperations(actor: string, { path, id = 'owner', data, getFilter }) {
  const userId = actor === 'bannedOwner' ? 'owner' : actor;
  const reference = doc(databases[userId], path, id);
  const results = {
    get: await isAllowed(getDocFromServer(reference)),
    list: await isAllowed(
      getDocsFromServer(
        query(collection(databases[userId], path), ...(getFilter ? [getFilter(userId)] : [])),
      ),
    ),
    update: await isAllowed(updateDoc(reference, data)),
    delete: await isAllowed(deleteDoc(reference)),
    create: await deleteAsServer(reference.path).then(() => isAllowed(setDoc(reference, data))),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

test("the backend's collections are discovered", () => {
  expect(findCollectionPaths()).toEqual(
    expect.arrayContaining(['blocks', 'goalVectors', 'skips', 'rateLimits']),
  );
});

describe.each([...CLIENT_COLLECTIONS, ...SERVER_COLLECTIONS])('$path', (entry) => {
  test.each([...Object.keys(databases), 'bannedOwner'])('%s', async (actor) => {
    await writeAccounts();
    await writeAsServer({ [`${entry.path}/${entry.id ?? 'owner'}`]: entry.data });
    if (actor === 'bannedOwner') {
      await writeAsServer({
        'users/owner': { ...USER, status: 'banned' },
        'profiles/owner': { ...PROFILE, status: 'banned' },
      });
    }
    expect(await listAllowedOperations(actor, entry)).toEqual(entry.allowed[actor] ?? []);
  });
});

test.each([
  ['claim without the role', 'moderator', 'student'],
  ['role without the claim', 'owner', 'moderator'],
])('the moderator %s opens nothing', async (_name, userId, role) => {
  await writeAsServer({ [`users/${userId}`]: { ...USER, role } });
  expect(await isAllowed(getDocsFromServer(collection(databases[userId], 'idRequests')))).toBe(
    false,
  );
});

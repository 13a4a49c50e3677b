import { PERSONAL_DATA_SOURCES } from '@carrel/backend/features/index';
import { getIdentity } from '@carrel/backend/models/identities';
import { findAuthRecord, findUser } from '@carrel/backend/models/users';
import { purgeAccount } from '@carrel/backend/personalData/purgeAccounts';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { personCardEndpoint } from '@carrel/common/api/profiles';
import { DAY_MS } from '@carrel/common/duration';
import { beforeAll, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { connectMembers, createChat, getConnection, listMessages } from '../support/chats';
import { createParticipants, exerciseEveryEndpoint } from '../support/exercises';
import { getPrivateText } from '../support/exercises/connections';
import { INDEX_CONFIG } from '../support/indexes';
import { createMember } from '../support/members';
import { walkDatabase } from '../support/walkDatabase';

const CONFIRMATION = { isConfirmed: true } as const;

async function runScheduleAfterDays(dayCount: number) {
  backend.advanceTime(dayCount * DAY_MS);
  await backend.runSchedule();
}

describe('for someone who has used every feature', () => {
  let student,
    professor,
    connectionId,
    exportText,
    photoUrl,
    messagesBefore,
    documentsBefore,
    documentsAfter;
  const findPaths = (documents, text: string) =>
    documents.filter((document) => document.text.includes(text)).map(({ path }) => path);

  beforeAll(async () => {
    const participants = await createParticipants({ realName: 'Zenobia Quill' });
    ({ student, professor, connectionId } = participants);
    await exerciseEveryEndpoint(participants);
    exportText = JSON.stringify(await student.call(exportDataEndpoint, {}));
    ({ photoUrl } = await getIdentity(student.userId));
    messagesBefore = await listMessages(connectionId);
    documentsBefore = await walkDatabase();
    await student.call(requestDeletionEndpoint, CONFIRMATION);
    await runScheduleAfterDays(14);
    // Evidence in an open report is kept until day 28.
    await runScheduleAfterDays(14);
    documentsAfter = await walkDatabase();
  }, 300_000);

  test('the export holds their own data', () => {
    for (const text of [student.realName, student.email, photoUrl, getPrivateText(student)])
      expect(exportText).toContain(text);
  });

  test("the export holds nobody else's private data", () => {
    for (const text of [professor.realName, professor.email, getPrivateText(professor)])
      expect(exportText).not.toContain(text);
  });

  test('the purge leaves no trace of their name, photo or words', () => {
    for (const text of [student.realName, photoUrl, `by ${student.pseudonym}`]) {
      expect(findPaths(documentsBefore, text)).not.toEqual([]);
      expect(findPaths(documentsAfter, text)).toEqual([]);
    }
  });

  test('the purge leaves no trace of their address, in Firestore or in Auth', async () => {
    expect(findPaths(documentsAfter, student.email)).toEqual([]);
    expect(await findAuthRecord(student.userId)).toBeUndefined();
  });

  test("the purge leaves no document about them, such as a position, outside a partner's chat", () => {
    expect(
      findPaths(documentsAfter, student.userId).filter((path) => !path.startsWith('connections/')),
    ).toEqual([]);
  });

  test("the purge leaves the partner's own messages whole", async () => {
    const isPartnerText = ({ kind, senderId }) => kind === 'text' && senderId === professor.userId;
    expect((await listMessages(connectionId)).filter(isPartnerText)).toEqual(
      messagesBefore.filter(isPartnerText),
    );
  });

  test('every collection whose documents have expiresAt has a TTL policy', () => {
    const expiringCollections = new Set(
      documentsBefore.filter(({ data }) => data.expiresAt).map(({ collectionId }) => collectionId),
    );
    const policies = INDEX_CONFIG.fieldOverrides.filter(
      ({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt',
    );
    expect(policies.map(({ collectionGroup }) => collectionGroup)).toEqual(
      expect.arrayContaining([...expiringCollections]),
    );
  });
});

test('a deletion request hides the profile at once', async () => {
  const { alice, bob } = await createChat();
  await alice.call(requestDeletionEndpoint, CONFIRMATION);
  await expect(bob.call(personCardEndpoint, { userId: alice.userId })).rejects.toMatchObject({
    code: 'person_unavailable',
  });
});

test('a deletion request ends more connections than one batch holds', async () => {
  const member = await createMember();
  const connectionIds = await Promise.all(
    Array.from({ length: 21 }, async () => connectMembers(await createMember(), member)),
  );
  await member.call(requestDeletionEndpoint, CONFIRMATION);
  const connections = await Promise.all(connectionIds.map(getConnection));
  expect(connections.map(({ state }) => state)).toEqual(Array(21).fill('ended'));
});

test('the purge is not due before day 14', async () => {
  const member = await createMember();
  await member.call(requestDeletionEndpoint, CONFIRMATION);
  await runScheduleAfterDays(13);
  expect(await findUser(member.userId)).toMatchObject({ status: 'deleting' });
});

test('a purge that stops halfway finishes on its next run', async () => {
  const member = await createMember();
  await member.call(requestDeletionEndpoint, CONFIRMATION);
  const failingSource = {
    name: 'failing',
    purgeData: () => Promise.reject(new Error('interrupted')),
  };
  await expect(
    purgeAccount(backend.getContext(), member.userId, [
      ...PERSONAL_DATA_SOURCES.slice(0, 3),
      failingSource,
    ]),
  ).rejects.toThrow('interrupted');
  await runScheduleAfterDays(14);
  expect((await walkDatabase()).filter(({ text }) => text.includes(member.userId))).toEqual([]);
});

import { toPersona, type Connection } from '@carrel/common/entities/connection';
import { buildTextMessage, getMessagesPath } from '@carrel/common/entities/message';
import type { Profile } from '@carrel/common/entities/profile';
import type { User } from '@carrel/common/entities/user';
import { writeDocument } from './fakeFirestore';

const CREATED_AT = new Date('2025-03-03T12:00:00Z');

export const CONNECTION_ID = 'alice_bob';

/** The signed-in member. */
export const ALICE: Profile = {
  userId: 'alice',
  role: 'student',
  status: 'active',
  adultFrom: new Date('2018-01-01'),
  pseudonym: 'Teal Falcon',
  avatar: { shape: 'circle', colour: 'teal', emoji: '🦉' },
  universityId: 'ox.ac.uk',
  universityName: 'University of Oxford',
  goals: ['machine-learning'],
  about: '',
  language: 'en',
  verification: 'verified',
  verificationMethod: 'document',
  mapVisible: false,
  xp: 0,
  level: 1,
  lastActiveAt: CREATED_AT,
  expertise: [],
  interests: '',
  capacity: null,
  isPaused: false,
  activeConnectionCount: 0,
};

export const BOB: Profile = { ...ALICE, userId: 'bob', role: 'mentor', pseudonym: 'Amber Otter' };

export function writeAccount(overrides: Partial<Profile> = {}) {
  const { userId } = ALICE;
  const user: User = {
    id: userId,
    authId: userId,
    role: overrides.role ?? ALICE.role,
    birthYear: 2000,
    status: 'active',
    createdAt: CREATED_AT,
    rulesAcceptedAt: CREATED_AT,
    deletionRequestedAt: null,
    sendPausedUntil: null,
    editPausedUntil: null,
    sanction: null,
  };
  writeDocument(`users/${userId}`, user);
  writeDocument(`profiles/${userId}`, { ...ALICE, ...overrides });
  writeDocument(`identities/${userId}`, { realName: 'Alice Abernathy', photoUrl: null });
  writeDocument(`preferences/${userId}`, { pushEnabled: true, digestEnabled: true });
}

/** An active connection in which Bob has sent "Good morning". */
export function writeChat(overrides: Partial<Connection> = {}) {
  const message = buildTextMessage(
    {
      id: 'message',
      connectionId: CONNECTION_ID,
      senderId: BOB.userId,
      body: 'Good morning',
      language: 'en',
    },
    CREATED_AT,
  );
  const connection: Connection = {
    id: CONNECTION_ID,
    userA: ALICE.userId,
    userB: BOB.userId,
    memberIds: [ALICE.userId, BOB.userId],
    personas: { [ALICE.userId]: toPersona(ALICE), [BOB.userId]: toPersona(BOB) },
    state: 'active',
    closedBy: null,
    matchScore: 80,
    requestNote: '',
    requestExpiresAt: CREATED_AT,
    messageCount: 1,
    sentCounts: { [BOB.userId]: 1 },
    lastMessage: message,
    revealRequestedA: false,
    revealRequestedB: false,
    revealedAt: null,
    createdAt: CREATED_AT,
    acceptedAt: CREATED_AT,
    ...overrides,
  };
  writeDocument(`connections/${CONNECTION_ID}`, connection);
  writeDocument(`${getMessagesPath(CONNECTION_ID)}/${message.id}`, message);
}
